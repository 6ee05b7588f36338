package main

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/images/imagetest"
	"tiledrop/server/internal/resource"
)

func runWithSettingsOf(t *testing.T, server *apptest.Server, arguments ...string) error {
	t.Helper()
	environment := map[string]string{"DATABASE_URL": server.DatabaseURL, "PUBLIC_BASE_URL": server.URL, "LISTEN_ADDRESS": server.Address}
	return runCommand(t.Context(), arguments, environment, io.Discard)
}

func TestRemoveDeletesCachedLinkByURL(t *testing.T) {
	server := apptest.StartServer(t, nil)
	link := server.CreateLink(t, "https://example.org")
	require.Equal(t, http.StatusFound, server.FollowLink(link).Status)

	require.NoError(t, runWithSettingsOf(t, server, "remove", link.Short+"?source=report"))

	server.WaitForStatus(t, "/"+link.Code, http.StatusNotFound)
}

func TestRemoveDeletesImageByURL(t *testing.T) {
	server := apptest.StartServer(t, nil)
	image := server.CreateImage(t, imagetest.CreateNoisePNG(100))

	require.NoError(t, runWithSettingsOf(t, server, "remove", image.URL))

	assert.Equal(t, http.StatusNotFound, server.DownloadImage(image).Status)
}

func TestRemoveReportsUnknownCode(t *testing.T) {
	assert.ErrorIs(t, runWithSettingsOf(t, apptest.StartServer(t, nil), "remove", "Unknown1"), resource.ErrNotFound)
}

func TestServeNamesSettingWhenPortIsTaken(t *testing.T) {
	assert.ErrorContains(t, runWithSettingsOf(t, apptest.StartServer(t, nil)), "LISTEN_ADDRESS")
}

func TestUnknownArgumentsShowUsage(t *testing.T) {
	assert.ErrorContains(t, runCommand(t.Context(), []string{"remove"}, nil, io.Discard), usage)
}

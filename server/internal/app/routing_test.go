package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
)

func TestHealthSucceedsWithDatabase(t *testing.T) {
	assert.Equal(t, http.StatusOK, apptest.StartServer(t, nil).Get("/healthz").Status)
}

func TestHealthFailsWithoutDatabase(t *testing.T) {
	server := apptest.StartServer(t, nil)
	server.Pool.Close()

	assertError(t, server.Get("/healthz"), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestRedirectWithoutDatabaseDoesNotReportLinkAsMissing(t *testing.T) {
	server := apptest.StartServer(t, nil)
	link := server.CreateLink(t, exampleURL)
	server.Pool.Close()

	response := server.FollowLink(link)

	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assert.Contains(t, string(response.Body), "<h1>Back in a moment</h1>")
}

func TestCachedRedirectStopsWithoutDatabase(t *testing.T) {
	server := apptest.StartServer(t, nil)
	link := server.CreateLink(t, exampleURL)
	require.Equal(t, http.StatusFound, server.FollowLink(link).Status)

	server.Pool.Close()

	server.WaitForStatus(t, "/"+link.Code, http.StatusServiceUnavailable)
}

func TestUnknownAddressShowsNotFoundPage(t *testing.T) {
	server := apptest.StartServer(t, nil)
	for _, path := range []string{"/", "/Unknown1", "/favicon.ico", "/abc%00defg", "/100%25", "/a,b", "/a/b", "/i/Unknown000000000000000.png", "/i/%FF"} {
		response := server.Get(path)

		assert.Equal(t, http.StatusNotFound, response.Status, path)
		assert.Contains(t, string(response.Body), "<h1>Nothing here</h1>", path)
	}
}

func TestUnknownAPIRouteAnswersInJSON(t *testing.T) {
	assertError(t, apptest.StartServer(t, nil).Get("/v1/shorten"), http.StatusNotFound, api.ErrorCodeNotFound)
}

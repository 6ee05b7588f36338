package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
)

// createdResource is a link or an image, for rules that hold for both.
type createdResource struct {
	publicPath  string
	deletePath  string
	deleteToken string
}

type resourceKind struct {
	table        string
	servedStatus int
	// create sends the same content each time.
	create func(t *testing.T, client apptest.Client) createdResource
}

func runForEachKind(t *testing.T, test func(t *testing.T, server *apptest.Server, kind resourceKind)) {
	server := apptest.StartServer(t, nil)
	content := createSmallImage()
	for _, kind := range []resourceKind{
		{"links", http.StatusFound, func(t *testing.T, client apptest.Client) createdResource {
			var link api.ShortLink
			assert.NoError(t, client.PostLink(exampleURL).DecodeResult(&link))
			return createdResource{"/" + link.Code, "/v1/links/" + link.Code, link.DeleteToken}
		}},
		{"images", http.StatusOK, func(t *testing.T, client apptest.Client) createdResource {
			var image api.HostedImage
			assert.NoError(t, client.PostImage(content).DecodeResult(&image))
			return createdResource{"/i/" + image.ID + ".png", "/v1/images/" + image.ID, image.DeleteToken}
		}},
	} {
		t.Run(kind.table, func(t *testing.T) { test(t, server, kind) })
	}
}

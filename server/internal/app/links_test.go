package app_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
)

func TestShortenBuildsLinkFromPublicBaseURL(t *testing.T) {
	server := apptest.StartServer(t, map[string]string{"PUBLIC_BASE_URL": "https://short.example/"})

	link := server.CreateLink(t, exampleURL)

	assert.Regexp(t, `^[0-9A-Za-z]{8}$`, link.Code)
	assert.Equal(t, "https://short.example/"+link.Code, link.Short)
}

func TestRedirectLocationIsByteIdentical(t *testing.T) {
	server := apptest.StartServer(t, nil)
	for _, expected := range []string{
		"https://example.org/p?draft&next=a%2Fb#top",
		"https://example.org/wiki/Go_(game)",
		"https://example.org/@51.5,-0.12,14z",
		"https://example.org/a/../b//c?",
		"https://example.org/чек🧾?q='\"<>{}\\",
	} {
		response := server.FollowLink(server.CreateLink(t, expected))

		assert.Equal(t, http.StatusFound, response.Status)
		assert.Equal(t, expected, response.Header.Get("Location"))
	}
}

func TestRedirectAnswersHead(t *testing.T) {
	server := apptest.StartServer(t, nil)

	response := server.Send(http.MethodHead, "/"+server.CreateLink(t, exampleURL).Code, nil)

	assert.Equal(t, exampleURL, response.Header.Get("Location"))
}

func TestRedirectServesCodeThatStartsLikeAnotherRoute(t *testing.T) {
	server := apptest.StartServer(t, nil)
	for _, code := range []string{"i1234567", "v1234567", "healthzz", "health12"} {
		_, err := server.Pool.Exec(t.Context(), `INSERT INTO links VALUES ($1, $2, '')`, code, exampleURL)
		require.NoError(t, err)

		assert.Equal(t, http.StatusFound, server.Get("/"+code).Status, code)
	}
}

func TestConcurrentLinksKeepTheirOwnTargets(t *testing.T) {
	server := apptest.StartServer(t, nil)

	var clients sync.WaitGroup
	for index := range 100 {
		clients.Go(func() {
			expected := fmt.Sprintf("%s/%d", exampleURL, index)
			var link api.ShortLink
			assert.NoError(t, server.PostLink(expected).DecodeResult(&link))
			assert.Equal(t, http.StatusNotFound, server.Get("/Unknown1").Status)
			assert.Equal(t, expected, server.FollowLink(link).Header.Get("Location"))
		})
	}
	clients.Wait()
}

func TestShortenNamesCauseOfInvalidURL(t *testing.T) {
	server := apptest.StartServer(t, nil)
	for targetURL, expected := range map[string]string{
		"javascript:alert(1)":                     "http:// or https://",
		"https://user:secret@example.org":         "password",
		exampleURL + "\r\nSet-Cookie:a":           "line break",
		exampleURL + strings.Repeat("a", 2048):    "2,048",
		exampleURL + strings.Repeat("a", 100_000): "2,048",
	} {
		response := server.PostLink(targetURL)

		assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidURL)
		assert.Contains(t, string(response.Body), expected)
	}
}

func TestShortenRejectsMalformedBody(t *testing.T) {
	server := apptest.StartServer(t, nil)
	for _, body := range []string{"", "url=https://example.org", `{"url": 1}`} {
		assertError(t, server.Send(http.MethodPost, "/v1/shorten", strings.NewReader(body)), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

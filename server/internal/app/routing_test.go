package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
)

const browserOrigin = "http://localhost:8081"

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

func TestCORSIsOffByDefault(t *testing.T) {
	response := apptest.StartServer(t, nil).WithHeader("Origin", browserOrigin).Get("/healthz")

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestCORSPreflightAllowsHeadersOfApp(t *testing.T) {
	server := apptest.StartServer(t, map[string]string{"CORS_ORIGINS": browserOrigin + "/"})

	response := server.WithHeader("Origin", browserOrigin).Send(http.MethodOptions, "/v1/uploads/s3", nil)

	assert.Equal(t, browserOrigin, response.Header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "Authorization,Content-Type,Idempotency-Key,X-File-Name", response.Header.Get("Access-Control-Allow-Headers"))
}

func TestCORSHeadersAccompanyRefusal(t *testing.T) {
	server := apptest.StartServer(t, map[string]string{"CORS_ORIGINS": browserOrigin, "RATE_LIMIT_PER_MINUTE": "1"})
	server.CreateLink(t, exampleURL)

	response := server.WithHeader("Origin", browserOrigin).PostLink(exampleURL)

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
	assert.Equal(t, browserOrigin, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestCORSRefusesOtherOrigin(t *testing.T) {
	server := apptest.StartServer(t, map[string]string{"CORS_ORIGINS": browserOrigin})

	assert.Equal(t, http.StatusForbidden, server.WithHeader("Origin", "https://other.example").PostLink(exampleURL).Status)
}

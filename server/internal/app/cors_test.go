package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tiledrop/server/internal/app/apptest"
)

const browserOrigin = "http://localhost:8081"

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

package app_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/images/imagetest"
)

const (
	exampleURL     = "https://example.org/a"
	idempotencyKey = "0b6c1f0e-7d55-4a0b-9d6e-3f1a2b4c5d6e"
)

func createSmallImage() []byte {
	return imagetest.CreateNoisePNG(1 << 10)
}

func assertError(t *testing.T, response apptest.Response, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	require.NoError(t, response.Err)
	require.Equal(t, expectedStatus, response.Status, "%s", response.Body)
	var actual api.Error
	require.NoError(t, json.Unmarshal(response.Body, &actual))
	assert.Equal(t, expectedCode, actual.Code)
	assert.NotEmpty(t, actual.Message)
}

func queryValue[T any](t *testing.T, server *apptest.Server, query string) T {
	t.Helper()
	var value T
	require.NoError(t, server.Pool.QueryRow(t.Context(), query).Scan(&value))
	return value
}

func countRows(t *testing.T, server *apptest.Server, table string) int {
	t.Helper()
	return queryValue[int](t, server, "SELECT count(*) FROM "+table)
}

func encodeMultipart(content []byte) string {
	return imagetest.MultipartPrefix + string(content) + imagetest.MultipartSuffix
}

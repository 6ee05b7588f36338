package app_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/images/imagetest"
)

const (
	exampleURL     = "https://example.org/a"
	idempotencyKey = "0b6c1f0e-7d55-4a0b-9d6e-3f1a2b4c5d6e"
	waitTimeout    = 20 * time.Second
	pollInterval   = 10 * time.Millisecond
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

// openConnection connects to server and sends text.
func openConnection(t *testing.T, server *apptest.Server, text string) net.Conn {
	t.Helper()
	connection, err := net.Dial("tcp", server.Address)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	writeText(t, connection, text)
	return connection
}

// beginUpload returns once the image handler is waiting for the body.
func beginUpload(t *testing.T, server *apptest.Server, contentLength int) net.Conn {
	t.Helper()
	connection := openConnection(t, server, formatUploadHeaders(contentLength)+"Expect: 100-continue\r\n\r\n")
	const expected = "HTTP/1.1 100 Continue\r\n\r\n"
	actual, err := io.ReadAll(io.LimitReader(connection, int64(len(expected))))
	require.NoError(t, err)
	require.Equal(t, expected, string(actual))
	return connection
}

func formatUploadHeaders(contentLength int) string {
	return fmt.Sprintf("POST /v1/images HTTP/1.1\r\nHost: localhost\r\nContent-Type: %s\r\nContent-Length: %d\r\n", imagetest.MultipartContentType, contentLength)
}

func writeText(t *testing.T, connection net.Conn, text string) {
	t.Helper()
	_, err := io.WriteString(connection, text)
	require.NoError(t, err)
}

// readUntilClosed fails the test unless the server closes connection.
func readUntilClosed(t *testing.T, connection net.Conn) string {
	t.Helper()
	received, err := io.ReadAll(connection)
	require.NotErrorIs(t, err, os.ErrDeadlineExceeded)
	return string(received)
}

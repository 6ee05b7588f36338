package app_test

import (
	"fmt"
	"io"
	"net"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/images/imagetest"
)

// openConnection connects to server and sends text.
func openConnection(t *testing.T, server *apptest.Server, text string) net.Conn {
	t.Helper()
	connection, err := net.Dial("tcp", server.Address)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetDeadline(time.Now().Add(apptest.WaitTimeout)))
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

package httpapi_test

import (
	"bufio"
	"fmt"
	"io"
	"maps"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/relay/relaytest"
)

const (
	uploadKey = "8d3f0c52-1b7a-4e69-9c04-5a2e7f61d8b3"
	// streamedSize is larger than the part of a file that the relay keeps in memory.
	streamedSize = 3 << 20
)

type remoteFiles interface {
	ReadFiles(t testing.TB) map[string]string
	WriteFile(t testing.TB, remotePath, content string)
}

// relayFixture is a Tiledrop server and one destination.
type relayFixture struct {
	remoteFiles
	server        *apptest.Server
	remoteAddress string
	destination   any
	proxy         *relaytest.Proxy
}

func startRelayServer(t *testing.T, environment map[string]string) *apptest.Server {
	t.Helper()
	variables := map[string]string{"RELAY_ALLOWED_CIDRS": "127.0.0.1/32"}
	maps.Copy(variables, environment)
	return apptest.StartServer(t, variables)
}

func newS3Fixture(server *apptest.Server, remote *relaytest.S3Server) *relayFixture {
	return &relayFixture{remoteFiles: remote, server: server, remoteAddress: remote.Address, destination: remote.Destination}
}

func newSFTPFixture(server *apptest.Server, remote *relaytest.SFTPServer) *relayFixture {
	return &relayFixture{remoteFiles: remote, server: server, remoteAddress: remote.Address, destination: remote.Destination}
}

// runForEachProtocol runs test against a bucket and against an SFTP server.
func runForEachProtocol(t *testing.T, environment map[string]string, test func(*testing.T, *relayFixture)) {
	t.Helper()
	runForEachDestination(t, startRelayServer(t, environment), test)
}

func runForEachDestination(t *testing.T, server *apptest.Server, test func(*testing.T, *relayFixture)) {
	t.Helper()
	t.Run("s3", func(t *testing.T) { test(t, newS3Fixture(server, relaytest.StartS3(t, nil))) })
	t.Run("sftp", func(t *testing.T) { test(t, newSFTPFixture(server, relaytest.StartSFTP(t, relaytest.SFTPOptions{}))) })
}

func (f *relayFixture) setLocation(pathPrefix, urlBase string) {
	switch destination := f.destination.(type) {
	case api.S3Destination:
		destination.PathPrefix, destination.URLBase = pathPrefix, urlBase
		f.destination = destination
	case api.SFTPDestination:
		destination.PathPrefix, destination.URLBase = pathPrefix, urlBase
		f.destination = destination
	}
}

// invalidateLogin changes the login so that it is refused but still contains the secret.
func (f *relayFixture) invalidateLogin() {
	switch destination := f.destination.(type) {
	case api.S3Destination:
		destination.AccessKeyID += "-wrong"
		f.destination = destination
	case api.SFTPDestination:
		destination.Password += "-wrong"
		f.destination = destination
	}
}

// insertProxy puts a proxy between the relay and the destination.
func (f *relayFixture) insertProxy(t *testing.T, options relaytest.ProxyOptions) {
	t.Helper()
	proxy, err := relaytest.StartProxy(t.Context(), f.remoteAddress, options)
	require.NoError(t, err)
	f.proxy, f.destination = proxy, proxy.RedirectDestination(f.destination)
}

func (f *relayFixture) sendRequest(t *testing.T, request relaytest.Request) relaytest.Response {
	t.Helper()
	request.Destination = f.destination
	return relaytest.SendRequest(t, f.server.URL, request)
}

func (f *relayFixture) uploadText(t *testing.T, fileName, content string) relaytest.Response {
	t.Helper()
	return f.sendRequest(t, newTextRequest(fileName, content, ""))
}

func newTextRequest(fileName, content, idempotencyKey string) relaytest.Request {
	return relaytest.Request{FileName: fileName, Body: strings.NewReader(content), Size: int64(len(content)), IdempotencyKey: idempotencyKey}
}

func checkDestination(t *testing.T, server *apptest.Server, destination any) relaytest.Response {
	t.Helper()
	return relaytest.SendRequest(t, server.URL, relaytest.Request{Destination: destination, Query: "check=true"})
}

func createStreamedContent(t *testing.T) string {
	t.Helper()
	content, err := io.ReadAll(relaytest.NewContent(streamedSize))
	require.NoError(t, err)
	return string(content)
}

// manualUpload is a request whose body the test writes step by step.
type manualUpload struct {
	net.Conn
}

// beginUpload sends only the headers of request.
func (f *relayFixture) beginUpload(t *testing.T, request relaytest.Request) manualUpload {
	t.Helper()
	request.Destination = f.destination
	httpRequest, err := request.NewHTTPRequest(t.Context(), f.server.URL)
	require.NoError(t, err)
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", f.server.Address)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetDeadline(time.Now().Add(time.Minute)))

	var headers strings.Builder
	require.NoError(t, httpRequest.Header.Write(&headers))
	upload := manualUpload{connection}
	upload.writeText(t, fmt.Sprintf("POST %s HTTP/1.1\r\nHost: %s\r\nContent-Length: %d\r\n%s\r\n",
		httpRequest.URL.RequestURI(), f.server.Address, request.Size, &headers))
	return upload
}

func (u manualUpload) writeText(t *testing.T, text string) {
	t.Helper()
	_, err := io.WriteString(u, text)
	require.NoError(t, err)
}

func (u manualUpload) readResponse(t *testing.T) relaytest.Response {
	t.Helper()
	httpResponse, err := http.ReadResponse(bufio.NewReader(u), nil)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	response, err := relaytest.DecodeResponse(httpResponse)
	require.NoError(t, err)
	return response
}

package app_test

import (
	"crypto/rand"
	"io"
	"net/http"
	"net/http/httputil"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/images"
	"tiledrop/server/internal/images/imagetest"
)

// startLeakCheckedServer starts a server with a short idle timeout. The
// returned function waits until no goroutine, database connection or upload
// permit remains in use.
func startLeakCheckedServer(t *testing.T) (server *apptest.Server, assertNoLeak func()) {
	t.Helper()
	server = apptest.StartServer(t, map[string]string{"IDLE_TIMEOUT": "1s", "MAX_CONCURRENT_UPLOADS": "1"})
	require.Equal(t, http.StatusOK, server.Get("/healthz").Status)
	waitForNewGoroutines := apptest.RecordGoroutines(t)
	return server, func() {
		t.Helper()
		waitForNewGoroutines()
		apptest.WaitUntil(t, func() bool { return server.Pool.Stat().AcquiredConns() == 0 })
		assert.Equal(t, http.StatusOK, server.PostImage(createSmallImage()).Status)
	}
}

func TestStalledHeadersAreCutOff(t *testing.T) {
	server, assertNoLeak := startLeakCheckedServer(t)

	readUntilClosed(t, openConnection(t, server, "GET /healthz HTTP/1.1\r\nHost: localhost\r\n"))

	assertNoLeak()
}

func TestStalledShortenBodyIsCutOff(t *testing.T) {
	server, assertNoLeak := startLeakCheckedServer(t)

	connection := openConnection(t, server, "POST /v1/shorten HTTP/1.1\r\nHost: localhost\r\nContent-Length: 50\r\n\r\n{")

	assert.Contains(t, readUntilClosed(t, connection), "upload_interrupted")
	assertNoLeak()
}

func TestStalledBodyThatNoHandlerReadsIsCutOff(t *testing.T) {
	server, assertNoLeak := startLeakCheckedServer(t)

	readUntilClosed(t, openConnection(t, server, "GET /healthz HTTP/1.1\r\nHost: localhost\r\nContent-Length: 50\r\n\r\n"))

	assertNoLeak()
}

func TestStalledUploadIsCutOffAndStoresNothing(t *testing.T) {
	server, assertNoLeak := startLeakCheckedServer(t)
	body := encodeMultipart(createSmallImage())
	connection := beginUpload(t, server, len(body))

	writeText(t, connection, strings.TrimSuffix(body, imagetest.MultipartSuffix))

	assert.Contains(t, readUntilClosed(t, connection), "upload_interrupted")
	assert.Zero(t, countRows(t, server, "images"))
	assertNoLeak()
}

func TestUploadBelowMinimumRateIsCutOff(t *testing.T) {
	server, assertNoLeak := startLeakCheckedServer(t)
	connection := beginUpload(t, server, 1<<20)
	writeText(t, connection, imagetest.MultipartPrefix+string(createSmallImage()))

	var err error
	for ticks := time.Tick(10 * time.Millisecond); err == nil; <-ticks {
		_, err = connection.Write([]byte{0})
	}

	require.NotErrorIs(t, err, os.ErrDeadlineExceeded)
	assertNoLeak()
}

func TestMovingUploadOutlastsIdleTimeout(t *testing.T) {
	const partCount, partInterval = 30, 100 * time.Millisecond
	server := apptest.StartServer(t, map[string]string{"IDLE_TIMEOUT": "2s"})
	body := encodeMultipart(imagetest.CreateNoisePNG(256 << 10))
	connection := openConnection(t, server, formatUploadHeaders(len(body))+"Connection: close\r\n\r\n")

	ticks := time.Tick(partInterval)
	for index := range partCount {
		<-ticks
		writeText(t, connection, body[index*len(body)/partCount:(index+1)*len(body)/partCount])
	}

	assert.Contains(t, readUntilClosed(t, connection), "200 OK")
}

func TestStalledDownloadIsCutOff(t *testing.T) {
	server, assertNoLeak := startLeakCheckedServer(t)
	content := imagetest.CreateNoisePNG(19 << 20)
	image := server.CreateImage(t, content)

	connection := openConnection(t, server, "GET /i/"+image.ID+".png HTTP/1.1\r\nHost: localhost\r\n\r\n")
	_, err := connection.Read(make([]byte, 1))
	require.NoError(t, err)

	assertNoLeak()
	assert.Less(t, len(readUntilClosed(t, connection)), len(content))
}

func TestOversizedUploadIsRefusedBeforeItsBody(t *testing.T) {
	server, assertNoLeak := startLeakCheckedServer(t)

	connection := openConnection(t, server, formatUploadHeaders(1<<30)+"\r\n")

	assert.Contains(t, readUntilClosed(t, connection), "too_large")
	assertNoLeak()
}

func TestOversizedChunkedUploadIsCutOff(t *testing.T) {
	server, assertNoLeak := startLeakCheckedServer(t)
	headers := strings.Replace(formatUploadHeaders(0), "Content-Length: 0", "Transfer-Encoding: chunked", 1)
	connection := openConnection(t, server, headers+"\r\n")
	body := io.MultiReader(strings.NewReader(imagetest.MultipartPrefix+string(createSmallImage())), rand.Reader)
	writeResult := make(chan error, 1)

	go func() {
		_, err := io.CopyN(httputil.NewChunkedWriter(connection), body, 5*images.MaxSizeBytes)
		writeResult <- err
	}()

	assert.Contains(t, readUntilClosed(t, connection), "too_large")
	require.Error(t, <-writeResult)
	assertNoLeak()
}

func TestRefusalReachesClientThatWritesWholeBodyFirst(t *testing.T) {
	server := apptest.StartServer(t, nil)
	body := encodeMultipart(make([]byte, images.MaxSizeBytes))

	connection := openConnection(t, server, formatUploadHeaders(len(body))+"\r\n"+body)

	assert.Contains(t, readUntilClosed(t, connection), "unsupported_image")
}

func TestShutdownLetsRunningUploadFinish(t *testing.T) {
	server := apptest.StartServer(t, nil)
	body := encodeMultipart(createSmallImage())
	upload := beginUpload(t, server, len(body))
	idleConnection := openConnection(t, server, "GET /healthz HTTP/1.1\r\nHost: localhost\r\n\r\n")
	var shutdown sync.WaitGroup
	defer shutdown.Wait()
	shutdown.Go(server.Stop)
	readUntilClosed(t, idleConnection)

	writeText(t, upload, body)

	assert.Contains(t, readUntilClosed(t, upload), "200 OK")
}

func TestShutdownCutsOffUploadAfterTimeout(t *testing.T) {
	server := apptest.StartServer(t, map[string]string{"SHUTDOWN_TIMEOUT": "100ms"})
	upload := beginUpload(t, server, 1000)

	server.Stop()

	assert.Empty(t, readUntilClosed(t, upload))
}

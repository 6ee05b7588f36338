package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/relay/relaytest"
)

var shortIdleTimeout = map[string]string{"IDLE_TIMEOUT": "3s"}

// runWithLeakCheck runs test for each protocol, and asserts that the running
// server keeps no goroutine and no connection to the proxy that test has inserted.
func runWithLeakCheck(t *testing.T, environment map[string]string, test func(*testing.T, *relayFixture)) {
	t.Helper()
	server := startRelayServer(t, environment)
	// Once the server has answered, all of its permanent goroutines exist.
	require.Equal(t, api.ErrorCodeInvalidDestination, checkDestination(t, server, nil).Code)
	waitForNewGoroutines := apptest.RecordGoroutines(t)

	runForEachDestination(t, server, func(t *testing.T, f *relayFixture) {
		test(t, f)
		f.proxy.DiscardStalledBytes()
		apptest.WaitUntil(t, func() bool { return f.proxy.OpenConnectionCount.Load() == 0 })
	})

	http.DefaultClient.CloseIdleConnections()
	waitForNewGoroutines()
}

func TestCancelledUploadLeavesNoFile(t *testing.T) {
	runWithLeakCheck(t, nil, func(t *testing.T, f *relayFixture) {
		upload := f.sendFirstHalf(t, "video.mp4", createStreamedContent(t))
		earlierLog := f.server.ReadLog(t)

		require.NoError(t, upload.Close())

		// The server logs a request when its handler has returned.
		apptest.WaitUntil(t, func() bool { return f.server.ReadLog(t) != earlierLog })
		assert.Empty(t, f.ReadFiles(t))
	})
}

func TestStalledClientIsCutOff(t *testing.T) {
	runWithLeakCheck(t, shortIdleTimeout, func(t *testing.T, f *relayFixture) {
		upload := f.sendFirstHalf(t, "video.mp4", createStreamedContent(t))

		assert.Equal(t, api.ErrorCodeUploadInterrupted, upload.readResponse(t).Code)
		assert.Empty(t, f.ReadFiles(t))
	})
}

func TestSlowUploadThatMovesOutlastsIdleTimeout(t *testing.T) {
	const chunkCount, chunkSize = 35, 32 << 10
	runForEachProtocol(t, shortIdleTimeout, func(t *testing.T, f *relayFixture) {
		upload := f.beginUpload(t, relaytest.Request{FileName: "video.mp4", Size: chunkCount * chunkSize})

		ticks := time.Tick(100 * time.Millisecond)
		for range chunkCount {
			<-ticks
			upload.writeText(t, strings.Repeat("a", chunkSize))
		}

		assert.Equal(t, http.StatusOK, upload.readResponse(t).Status)
	})
}

func TestSilentDestinationIsCutOff(t *testing.T) {
	runWithLeakCheck(t, shortIdleTimeout, func(t *testing.T, f *relayFixture) {
		f.insertProxy(t, relaytest.ProxyOptions{StallAfterBytes: 1})

		response := f.uploadText(t, "a.txt", "content")

		assert.Equal(t, api.ErrorCodeDestinationTimeout, response.Code)
	})
}

func TestDestinationThatStallsMidFileIsCutOff(t *testing.T) {
	const size = 64 << 20
	runWithLeakCheck(t, shortIdleTimeout, func(t *testing.T, f *relayFixture) {
		f.insertProxy(t, relaytest.ProxyOptions{StallAfterBytes: 1 << 20})
		upload := f.beginUpload(t, relaytest.Request{FileName: "video.mp4", Size: size})

		go func() { _, _ = io.Copy(upload, relaytest.NewContent(size)) }()

		assert.Equal(t, api.ErrorCodeDestinationTimeout, upload.readResponse(t).Code)
		assert.Empty(t, f.ReadFiles(t))
	})
}

func TestDroppedConnectionIsRetryable(t *testing.T) {
	f := startS3Fixture(t, func(http.ResponseWriter, *http.Request, http.Handler) { panic(http.ErrAbortHandler) })

	assert.Equal(t, http.StatusBadGateway, f.uploadText(t, "a.txt", "content").Status)
}

package httpapi

import (
	"errors"
	"io"
	"net/http"
	"sync"
	"time"
)

const (
	// minProgressBytes must arrive within each idle timeout, so that a client
	// cannot hold an upload permit by sending single bytes.
	minProgressBytes = 4 << 10
	maxDiscardBytes  = 32 << 20
)

// errBodyInterrupted replaces the network's error, which names the client
// address. It does not match io.ErrUnexpectedEOF, so no reader mistakes it for
// the end of a file.
var errBodyInterrupted = errors.New("request body timed out or was truncated")

// guardRequestBody applies idleTimeout to the request body. After an early
// refusal it discards the rest, up to maxDiscardBytes, because Android reads a
// response only once it has written the whole body.
func guardRequestBody(next http.Handler, idleTimeout time.Duration) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.ContentLength == 0 {
			next.ServeHTTP(writer, request)
			return
		}
		controller := http.NewResponseController(writer)
		// This deadline covers the reads that net/http makes by itself.
		_ = controller.SetReadDeadline(time.Now().Add(idleTimeout))
		guardedRequest := *request
		guardedRequest.Body = &idleTimeoutBody{ReadCloser: request.Body, controller: controller, timeout: idleTimeout}

		next.ServeHTTP(writer, &guardedRequest)

		if writer.Header().Get("Connection") == "close" && request.ContentLength <= maxDiscardBytes {
			_ = controller.Flush()
			_, _ = io.CopyN(io.Discard, guardedRequest.Body, maxDiscardBytes)
		}
	})
}

// idleTimeoutBody counts only the time that it spends waiting for the client,
// so a slow destination or database does not use up the client's timeout.
type idleTimeoutBody struct {
	io.ReadCloser
	controller *http.ResponseController
	timeout    time.Duration

	// An http.Transport may still be reading after the handler has returned.
	mutex         sync.Mutex
	waitTime      time.Duration
	receivedBytes int
	err           error
}

func (b *idleTimeoutBody) Read(buffer []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.err != nil {
		return 0, b.err
	}
	startTime := time.Now()
	_ = b.controller.SetReadDeadline(startTime.Add(b.timeout - b.waitTime))
	count, err := b.ReadCloser.Read(buffer)

	b.waitTime += time.Since(startTime)
	b.receivedBytes += count
	if b.receivedBytes >= minProgressBytes {
		b.waitTime, b.receivedBytes = 0, 0
	}
	if err != nil && !errors.Is(err, io.EOF) {
		err = errBodyInterrupted
	}
	b.err = err
	return count, err
}

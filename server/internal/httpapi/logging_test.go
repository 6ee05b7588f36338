package httpapi_test

import (
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/config"
	"tiledrop/server/internal/httpapi"
)

const clientAddress = "192.0.2.1"

// disconnectedWriter fails as a connection does after its client has left.
type disconnectedWriter struct {
	http.ResponseWriter
}

func (disconnectedWriter) Write([]byte) (int, error) {
	return 0, errors.New("write tcp " + clientAddress + ": broken pipe")
}

// serveWithoutServices returns the log of a router whose services are nil.
func serveWithoutServices(t *testing.T, writer http.ResponseWriter, request *http.Request) string {
	t.Helper()
	var log strings.Builder
	router, err := httpapi.NewRouter(config.Config{RateLimitPerMinute: 1}, httpapi.Dependencies{Logger: slog.New(slog.NewTextHandler(&log, nil))})
	require.NoError(t, err)
	router.ServeHTTP(writer, request)
	return log.String()
}

func TestLogOfFailedWriteHoldsNoClientAddress(t *testing.T) {
	log := serveWithoutServices(t, disconnectedWriter{httptest.NewRecorder()}, httptest.NewRequest(http.MethodPost, "/v1/shorten", nil))

	require.Contains(t, log, "route=/v1/shorten")
	assert.NotContains(t, log, clientAddress)
}

func TestLogOfPanicHoldsNoHeader(t *testing.T) {
	request := httptest.NewRequest(http.MethodGet, "/healthz", nil)
	request.Header.Set("X-File-Name", "payslip.pdf")

	log := serveWithoutServices(t, httptest.NewRecorder(), request)

	require.Contains(t, log, "panic: ")
	assert.NotContains(t, log, "payslip")
}

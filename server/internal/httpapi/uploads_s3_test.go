package httpapi_test

import (
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/relay/relaytest"
)

func allowOnlyPut(writer http.ResponseWriter, request *http.Request, next http.Handler) {
	if request.Method != http.MethodPut {
		writer.Header().Set("Server", "AmazonS3")
		relaytest.WriteS3Error(writer, http.StatusForbidden, "AccessDenied")
		return
	}
	next.ServeHTTP(writer, request)
}

func allowOnlyReads(writer http.ResponseWriter, request *http.Request, next http.Handler) {
	if request.Method != http.MethodGet && request.Method != http.MethodHead {
		relaytest.WriteS3Error(writer, http.StatusForbidden, "AccessDenied")
		return
	}
	next.ServeHTTP(writer, request)
}

func ignoreConditions(writer http.ResponseWriter, request *http.Request, next http.Handler) {
	request.Header.Del("If-None-Match")
	next.ServeHTTP(writer, request)
}

func rejectConditions(writer http.ResponseWriter, request *http.Request, next http.Handler) {
	if request.Header.Get("If-None-Match") != "" {
		relaytest.WriteS3Error(writer, http.StatusNotImplemented, "NotImplemented")
		return
	}
	next.ServeHTTP(writer, request)
}

func startS3Fixture(t *testing.T, interceptor relaytest.S3Interceptor) *relayFixture {
	t.Helper()
	return newS3Fixture(startRelayServer(t, nil), relaytest.StartS3(t, interceptor))
}

func TestS3UploadSetsContentType(t *testing.T) {
	remote := relaytest.StartS3(t, nil)
	f := newS3Fixture(startRelayServer(t, nil), remote)
	cases := []struct{ fileName, content, expected string }{
		{"Screenshot.png", "content", "image/png"},
		{"PHOTO.JPG", "content", "image/jpeg"},
		{"capture", "\x89PNG\r\n\x1a\n", "image/png"},
		{"firmware", "\x00\x01\x02\x03", "application/octet-stream"},
	}

	for _, testCase := range cases {
		f.uploadText(t, testCase.fileName, testCase.content)

		assert.Equal(t, testCase.expected, remote.GetContentType(t, testCase.fileName))
	}
}

func TestS3CheckReportsMissingBucket(t *testing.T) {
	destination := relaytest.StartS3(t, nil).Destination
	destination.Bucket = "missing"

	assert.Equal(t, api.ErrorCodeBucketNotFound, checkDestination(t, startRelayServer(t, nil), destination).Code)
}

func TestS3CheckWritesNothing(t *testing.T) {
	f := startS3Fixture(t, allowOnlyReads)

	assert.Equal(t, http.StatusNoContent, checkDestination(t, f.server, f.destination).Status)
}

func TestS3ProbeRefusesReadOnlyKey(t *testing.T) {
	response := startS3Fixture(t, allowOnlyReads).sendRequest(t, relaytest.Request{Query: "probe=true"})

	assert.Contains(t, response.Message, "isn't allowed to upload")
}

func TestS3CheckAndProbeAcceptWriteOnlyKey(t *testing.T) {
	f := startS3Fixture(t, allowOnlyPut)

	for _, query := range []string{"check=true", "probe=true"} {
		assert.Equal(t, http.StatusNoContent, f.sendRequest(t, relaytest.Request{Query: query}).Status, query)
	}
}

func TestS3WriteOnlyKeyDoesNotOverwrite(t *testing.T) {
	f := startS3Fixture(t, allowOnlyPut)
	f.uploadText(t, "a.txt", "first")

	response := f.uploadText(t, "a.txt", "second")

	assert.Regexp(t, `^a \(\d{9}\)\.txt$`, response.Path)
	assert.Equal(t, map[string]string{"a.txt": "first", response.Path: "second"}, f.ReadFiles(t))
}

func TestS3RetrySucceedsAfterConflictAtEndOfBody(t *testing.T) {
	f := startS3Fixture(t, allowOnlyPut)
	f.WriteFile(t, "a.txt", "first")
	content := createStreamedContent(t)
	require.Equal(t, http.StatusServiceUnavailable, f.sendRequest(t, newTextRequest("a.txt", content, uploadKey)).Status)

	response := f.sendRequest(t, newTextRequest("a.txt", content, uploadKey))

	assert.True(t, maps.Equal(map[string]string{"a.txt": "first", response.Path: content}, f.ReadFiles(t)))
}

func TestS3WriteOnlyKeyDoesNotOverwriteWithoutConditionalWrites(t *testing.T) {
	for name, handlePut := range map[string]relaytest.S3Interceptor{"ignored": ignoreConditions, "rejected": rejectConditions} {
		t.Run(name, func(t *testing.T) {
			f := startS3Fixture(t, func(writer http.ResponseWriter, request *http.Request, next http.Handler) {
				if request.Method == http.MethodPut {
					handlePut(writer, request, next)
				} else {
					relaytest.WriteS3Error(writer, http.StatusForbidden, "AccessDenied")
				}
			})
			f.WriteFile(t, "a.txt", "first")

			response := f.uploadText(t, "a.txt", "second")

			assert.Equal(t, map[string]string{"a.txt": "first", response.Path: "second"}, f.ReadFiles(t))
			assert.NotEqual(t, "a.txt", response.Path)
		})
	}
}

func TestS3EndpointThatAnswersEveryPathIsRefusedAfterFewRequests(t *testing.T) {
	var requestCount atomic.Int64
	f := startS3Fixture(t, func(http.ResponseWriter, *http.Request, http.Handler) { requestCount.Add(1) })

	response := f.uploadText(t, "a.txt", "content")

	assert.Equal(t, api.ErrorCodeDestinationRefused, response.Code)
	assert.Less(t, requestCount.Load(), int64(30))
}

func TestS3ParallelUploadsAreKeptWithoutConditionalWrites(t *testing.T) {
	assertParallelUploadsAreKept(t, startS3Fixture(t, ignoreConditions))
}

func TestS3UploadOmitsConditionThatProviderRejects(t *testing.T) {
	f := startS3Fixture(t, rejectConditions)
	content := createStreamedContent(t)

	response := f.uploadText(t, "a.txt", content)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.True(t, maps.Equal(map[string]string{"a.txt": content}, f.ReadFiles(t)))
}

func TestS3RetryOmitsConditionThatProviderRejectedAfterBody(t *testing.T) {
	f := startS3Fixture(t, func(writer http.ResponseWriter, request *http.Request, next http.Handler) {
		if request.Header.Get("If-None-Match") != "" {
			_, _ = io.Copy(io.Discard, request.Body)
		}
		rejectConditions(writer, request, next)
	})
	content := createStreamedContent(t)
	require.Equal(t, http.StatusServiceUnavailable, f.sendRequest(t, newTextRequest("a.txt", content, uploadKey)).Status)

	assert.Equal(t, "a.txt", f.sendRequest(t, newTextRequest("a.txt", content, uploadKey)).Path)
}

func TestS3ErrorIsTranslatedWithoutRemoteText(t *testing.T) {
	server := startRelayServer(t, nil)
	cases := map[string]struct {
		remoteStatus, expectedStatus int
		expectedText                 string
	}{
		"SignatureDoesNotMatch":        {http.StatusForbidden, http.StatusUnprocessableEntity, "secret key"},
		"Unauthorized":                 {http.StatusUnauthorized, http.StatusUnprocessableEntity, "access key"},
		"PermanentRedirect":            {http.StatusMovedPermanently, http.StatusUnprocessableEntity, "region"},
		"AuthorizationHeaderMalformed": {http.StatusBadRequest, http.StatusUnprocessableEntity, "region"},
		"MethodNotAllowed":             {http.StatusMethodNotAllowed, http.StatusUnprocessableEntity, "S3 API address"},
		"TooManyRequests":              {http.StatusTooManyRequests, http.StatusBadGateway, "Try again"},
		"SlowDown":                     {http.StatusServiceUnavailable, http.StatusBadGateway, "Try again"},
	}
	for code, testCase := range cases {
		t.Run(code, func(t *testing.T) {
			remote := relaytest.StartS3(t, func(writer http.ResponseWriter, _ *http.Request, _ http.Handler) {
				relaytest.WriteS3Error(writer, testCase.remoteStatus, code)
			})

			response := newS3Fixture(server, remote).uploadText(t, "a.txt", "content")

			assert.Equal(t, testCase.expectedStatus, response.Status)
			assert.Contains(t, response.Message, testCase.expectedText)
			assert.NotContains(t, response.Message, "remote text")
		})
	}
}

func TestS3RedirectIsNotFollowed(t *testing.T) {
	var requestCount atomic.Int64
	redirectTarget := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { requestCount.Add(1) }))
	defer redirectTarget.Close()
	f := startS3Fixture(t, func(writer http.ResponseWriter, request *http.Request, _ http.Handler) {
		http.Redirect(writer, request, redirectTarget.URL, http.StatusTemporaryRedirect)
	})

	response := f.uploadText(t, "a.txt", "content")

	assert.Equal(t, api.ErrorCodeDestinationRefused, response.Code)
	assert.Zero(t, requestCount.Load())
}

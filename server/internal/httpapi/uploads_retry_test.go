package httpapi_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/relay/relaytest"
)

// clearCompletionFlags leaves the database as a server does that is killed just
// after the destination has stored a file.
func (f *relayFixture) clearCompletionFlags(t *testing.T) {
	t.Helper()
	_, err := f.server.Pool.Exec(t.Context(), "UPDATE relay_uploads SET is_complete = false")
	require.NoError(t, err)
}

// sendFirstHalf returns an upload whose first bytes have reached the destination.
func (f *relayFixture) sendFirstHalf(t *testing.T, fileName, content string) manualUpload {
	t.Helper()
	f.insertProxy(t, relaytest.ProxyOptions{})
	upload := f.beginUpload(t, newTextRequest(fileName, content, uploadKey))
	upload.writeText(t, content[:len(content)/2])
	apptest.WaitUntil(t, func() bool { return f.proxy.ForwardedBytes.Load() > int64(len(content)/4) })
	return upload
}

func TestRetryReturnsFirstResult(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		f.WriteFile(t, "a.txt", "earlier")
		content := createStreamedContent(t)
		expected := f.sendRequest(t, newTextRequest("a.txt", content, uploadKey))

		actual := f.sendRequest(t, newTextRequest("a.txt", content, uploadKey))

		assert.Equal(t, expected, actual)
		assert.Len(t, f.ReadFiles(t), 2)
	})
}

func TestRetryAfterCrashMakesNoSecondCopy(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		content := createStreamedContent(t)
		f.sendRequest(t, newTextRequest("a.txt", content, uploadKey))
		f.clearCompletionFlags(t)

		response := f.sendRequest(t, newTextRequest("a.txt", content, uploadKey))

		assert.Equal(t, "a.txt", response.Path)
		assert.Len(t, f.ReadFiles(t), 1)
	})
}

func TestRetryDoesNotMistakeAnotherFileOfSameSizeForItsOwn(t *testing.T) {
	server := startRelayServer(t, nil)
	f := newSFTPFixture(server, relaytest.StartSFTP(t, relaytest.SFTPOptions{}))
	f.sendRequest(t, newTextRequest("a.txt", "first", uploadKey))
	f.clearCompletionFlags(t)
	f.WriteFile(t, "a.txt", "other")

	f.sendRequest(t, newTextRequest("a.txt", "first", uploadKey))

	assert.Equal(t, map[string]string{"a.txt": "other", "a (2).txt": "first"}, f.ReadFiles(t))
}

func TestRetrySucceedsAfterComparisonConsumedBody(t *testing.T) {
	f := newSFTPFixture(startRelayServer(t, nil), relaytest.StartSFTP(t, relaytest.SFTPOptions{}))
	commonPrefix := createStreamedContent(t)
	content, otherContent := commonPrefix+"first", commonPrefix+"other"
	f.sendRequest(t, newTextRequest("a.txt", content, uploadKey))
	f.clearCompletionFlags(t)
	f.WriteFile(t, "a.txt", otherContent)
	require.Equal(t, http.StatusServiceUnavailable, f.sendRequest(t, newTextRequest("a.txt", content, uploadKey)).Status)

	f.sendRequest(t, newTextRequest("a.txt", content, uploadKey))

	assert.True(t, maps.Equal(map[string]string{"a.txt": otherContent, "a (2).txt": content}, f.ReadFiles(t)))
}

func TestRetryWithCorrectedLoginKeepsPlainName(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		validDestination := f.destination
		f.invalidateLogin()
		require.Equal(t, http.StatusUnprocessableEntity, f.sendRequest(t, newTextRequest("a.txt", "content", uploadKey)).Status)
		f.destination = validDestination

		assert.Equal(t, "a.txt", f.sendRequest(t, newTextRequest("a.txt", "content", uploadKey)).Path)
	})
}

func TestRetryKeepsFileThatTookItsName(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		content := createStreamedContent(t)
		require.NoError(t, f.sendFirstHalf(t, "a.txt", content).Close())
		f.WriteFile(t, "a.txt", "other")

		f.sendRequest(t, newTextRequest("a.txt", content, uploadKey))

		assert.True(t, maps.Equal(map[string]string{"a.txt": "other", "a (2).txt": content}, f.ReadFiles(t)))
	})
}

func TestRetryDuringFirstAttemptMakesNoSecondCopy(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		content := createStreamedContent(t)
		firstAttempt := f.sendFirstHalf(t, "a.txt", content)

		response := f.sendRequest(t, newTextRequest("a.txt", content, uploadKey))
		firstAttempt.writeText(t, content[len(content)/2:])
		firstAttempt.readResponse(t)

		assert.Equal(t, http.StatusOK, response.Status)
		assert.True(t, maps.Equal(map[string]string{"a.txt": content}, f.ReadFiles(t)))
	})
}

func TestKeyReusedForAnotherFileStoresThatFile(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		f.sendRequest(t, newTextRequest("a.txt", "a", uploadKey))

		f.sendRequest(t, newTextRequest("b.txt", "b", uploadKey))

		assert.Equal(t, map[string]string{"a.txt": "a", "b.txt": "b"}, f.ReadFiles(t))
	})
}

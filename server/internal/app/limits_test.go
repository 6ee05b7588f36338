package app_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/images/imagetest"
)

// createImageOverHalfMiB returns an image of which only one fits in 1 MiB.
func createImageOverHalfMiB() []byte {
	return imagetest.CreateNoisePNG(600 << 10)
}

func TestDefaultLimitsPassDropOf200Photos(t *testing.T) {
	server := apptest.StartServer(t, nil)

	for range 200 {
		server.CreateLink(t, server.CreateImage(t, createSmallImage()).URL)
	}

	assert.Equal(t, 200, countRows(t, server, "links"))
}

func TestRateLimitRefusesExcessWrites(t *testing.T) {
	server := apptest.StartServer(t, map[string]string{"RATE_LIMIT_PER_MINUTE": "1"})
	server.CreateLink(t, exampleURL)

	response := server.PostLink(exampleURL)

	assertError(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestRateLimitDoesNotApplyToRedirects(t *testing.T) {
	server := apptest.StartServer(t, map[string]string{"RATE_LIMIT_PER_MINUTE": "1"})

	assert.Equal(t, http.StatusFound, server.FollowLink(server.CreateLink(t, exampleURL)).Status)
}

func TestRateLimitIdentifiesClient(t *testing.T) {
	for name, testCase := range map[string]struct {
		trustedProxies, firstAddress, secondAddress string
		expected                                    int
	}{
		"by forwarded address behind a trusted proxy": {"127.0.0.1", "192.0.2.1", "192.0.2.2", http.StatusOK},
		"by the address that the proxy appended":      {"127.0.0.1", "192.0.2.1", "192.0.2.2, 192.0.2.1", http.StatusTooManyRequests},
		"by peer address otherwise":                   {"", "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		"by IPv6 network":                             {"127.0.0.1", "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
	} {
		t.Run(name, func(t *testing.T) {
			server := apptest.StartServer(t, map[string]string{"RATE_LIMIT_PER_MINUTE": "1", "TRUSTED_PROXIES": testCase.trustedProxies})
			server.WithHeader("X-Forwarded-For", testCase.firstAddress).CreateLink(t, exampleURL)

			response := server.WithHeader("X-Forwarded-For", testCase.secondAddress).PostLink(exampleURL)

			assert.Equal(t, testCase.expected, response.Status)
		})
	}
}

func TestDailyQuotaRefusesExcessBytes(t *testing.T) {
	server := apptest.StartServer(t, map[string]string{"IMAGE_DAILY_QUOTA_MIB": "1"})
	server.CreateImage(t, createImageOverHalfMiB())

	assertError(t, server.PostImage(createImageOverHalfMiB()), http.StatusTooManyRequests, api.ErrorCodeQuotaExceeded)
}

func TestRepeatUsesNoQuotaOrStorage(t *testing.T) {
	client := createIdempotentClient(apptest.StartServer(t, map[string]string{"IMAGE_DAILY_QUOTA_MIB": "1", "IMAGE_STORAGE_LIMIT_MIB": "1"}))
	content := createImageOverHalfMiB()
	client.CreateImage(t, content)

	assert.Equal(t, http.StatusOK, client.PostImage(content).Status)
}

func TestStorageLimitRefusesExcessBytes(t *testing.T) {
	server := apptest.StartServer(t, map[string]string{"IMAGE_STORAGE_LIMIT_MIB": "1"})
	server.CreateImage(t, createImageOverHalfMiB())

	assertError(t, server.PostImage(createImageOverHalfMiB()), http.StatusInsufficientStorage, api.ErrorCodeStorageFull)
}

func TestStorageLimitHoldsUnderConcurrentUploads(t *testing.T) {
	server := apptest.StartServer(t, map[string]string{"IMAGE_STORAGE_LIMIT_MIB": "1"})
	content := createImageOverHalfMiB()

	var clients sync.WaitGroup
	for range 8 {
		clients.Go(func() { server.PostImage(content) })
	}
	clients.Wait()

	assert.Equal(t, 1, countRows(t, server, "images"))
}

func TestDeleteFreesStorageOnce(t *testing.T) {
	server := apptest.StartServer(t, nil)
	image := server.CreateImage(t, createSmallImage())

	server.Delete("/v1/images/"+image.ID, image.DeleteToken)
	server.Delete("/v1/images/"+image.ID, image.DeleteToken)

	assert.Zero(t, queryValue[int](t, server, "SELECT used_bytes FROM image_storage"))
}

func TestUploadBeyondConcurrencyLimitIsRefused(t *testing.T) {
	server := apptest.StartServer(t, map[string]string{"MAX_CONCURRENT_UPLOADS": "1"})
	beginUpload(t, server, 1000)

	response := server.PostImage(createSmallImage())

	assertError(t, response, http.StatusServiceUnavailable, api.ErrorCodeServerBusy)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

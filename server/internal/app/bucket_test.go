package app_test

import (
	"crypto/sha256"
	"maps"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/images"
	"tiledrop/server/internal/images/imagetest"
	"tiledrop/server/internal/relay/relaytest"
)

func startServerWithBucket(t *testing.T, interceptor relaytest.S3Interceptor) (*apptest.Server, *relaytest.S3Server) {
	t.Helper()
	bucket := relaytest.StartS3(t, interceptor)
	return apptest.StartServer(t, apptest.CreateBucketEnvironment(bucket.Destination)), bucket
}

func refuseFirstRequest(method string) relaytest.S3Interceptor {
	var hasRefused atomic.Bool
	return func(writer http.ResponseWriter, request *http.Request, next http.Handler) {
		if request.Method == method && !hasRefused.Swap(true) {
			relaytest.WriteS3Error(writer, http.StatusForbidden, "AccessDenied")
			return
		}
		next.ServeHTTP(writer, request)
	}
}

func TestBucketHoldsContentInsteadOfDatabase(t *testing.T) {
	server, bucket := startServerWithBucket(t, nil)
	content := createSmallImage()

	server.CreateImage(t, content)

	assert.Equal(t, []string{string(content)}, slices.Collect(maps.Values(bucket.ReadFiles(t))))
	assert.Zero(t, countRows(t, server, "image_chunks"))
}

func TestBucketImageOfSeveralChunksDownloadsIntact(t *testing.T) {
	server, _ := startServerWithBucket(t, nil)
	content := imagetest.CreateNoisePNG(3 * images.ChunkSize)

	response := server.DownloadImage(server.CreateImage(t, content))

	assert.Equal(t, sha256.Sum256(content), sha256.Sum256(response.Body))
}

func TestEarlierImageIsServedAfterBucketIsConfigured(t *testing.T) {
	earlierServer := apptest.StartServer(t, nil)
	content := createSmallImage()
	image := earlierServer.CreateImage(t, content)
	environment := apptest.CreateBucketEnvironment(relaytest.StartS3(t, nil).Destination)
	environment["DATABASE_URL"] = earlierServer.DatabaseURL

	assert.Equal(t, content, apptest.StartServer(t, environment).DownloadImage(image).Body)
}

func TestBucketImageIsUnavailableWithoutBucketSettings(t *testing.T) {
	server, _ := startServerWithBucket(t, nil)
	replica := apptest.StartServer(t, map[string]string{"DATABASE_URL": server.DatabaseURL})

	response := replica.DownloadImage(server.CreateImage(t, createSmallImage()))

	replica.Stop()
	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assert.Contains(t, replica.ReadLog(t), "IMAGE_S3_BUCKET")
}

func TestConcurrentRepeatsLeaveOneObject(t *testing.T) {
	server, bucket := startServerWithBucket(t, nil)
	client, content := createIdempotentClient(server), createSmallImage()

	var clients sync.WaitGroup
	for range 8 {
		clients.Go(func() { client.PostImage(content) })
	}
	clients.Wait()

	expected := []string{queryValue[string](t, server, "SELECT object_key FROM images")}
	assert.Equal(t, expected, slices.Collect(maps.Keys(bucket.ReadFiles(t))))
}

func TestFailedBucketWriteRecordsNoImage(t *testing.T) {
	server, _ := startServerWithBucket(t, refuseFirstRequest(http.MethodPut))

	assertError(t, server.PostImage(createSmallImage()), http.StatusInternalServerError, api.ErrorCodeInternalError)
	assert.Zero(t, countRows(t, server, "images"))
}

func TestFailedBucketReadShowsErrorPage(t *testing.T) {
	server, _ := startServerWithBucket(t, refuseFirstRequest(http.MethodGet))

	response := server.DownloadImage(server.CreateImage(t, createSmallImage()))

	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assert.Equal(t, "text/html; charset=utf-8", response.Header.Get("Content-Type"))
}

func TestRepeatedDeleteRemovesObjectAfterBucketFailure(t *testing.T) {
	server, bucket := startServerWithBucket(t, refuseFirstRequest(http.MethodDelete))
	image := server.CreateImage(t, createSmallImage())
	require.Equal(t, http.StatusInternalServerError, server.Delete("/v1/images/"+image.ID, image.DeleteToken).Status)

	assert.Equal(t, http.StatusNoContent, server.Delete("/v1/images/"+image.ID, image.DeleteToken).Status)
	assert.Empty(t, bucket.ReadFiles(t))
}

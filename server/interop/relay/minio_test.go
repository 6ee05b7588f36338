//go:build interop

package relay_test

import (
	"net/http"
	"testing"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/relay/realserver"
	"tiledrop/server/internal/relay/relaytest"
)

func startMinIO(t *testing.T) *realserver.MinIO {
	t.Helper()
	minio, err := realserver.StartMinIO(t.Context(), t.TempDir())
	require.NoError(t, err)
	t.Cleanup(minio.Stop)
	return minio
}

func getObject(t *testing.T, minio *realserver.MinIO, key string) *s3.GetObjectOutput {
	t.Helper()
	object, err := minio.Client.GetObject(t.Context(), &s3.GetObjectInput{Bucket: &minio.Destination.Bucket, Key: &key})
	require.NoError(t, err)
	t.Cleanup(func() { _ = object.Body.Close() })
	return object
}

func countObjects(t *testing.T, minio *realserver.MinIO) int {
	t.Helper()
	listing, err := minio.Client.ListObjectsV2(t.Context(), &s3.ListObjectsV2Input{Bucket: &minio.Destination.Bucket})
	require.NoError(t, err)
	return len(listing.Contents)
}

func TestMinIOStoresSameBytes(t *testing.T) {
	serverURL, minio := startServer(t), startMinIO(t)
	minio.Destination.PathPrefix = "/shots/"

	for fileName, size := range sizesByFileName {
		uploadFile(t, serverURL, minio.Destination, fileName, size)

		actual := computeDigest(t, getObject(t, minio, "shots/"+fileName).Body)
		assert.Equal(t, computeDigest(t, relaytest.NewContent(size)), actual, fileName)
	}
}

func TestMinIOKeepsFirstObjectOfSameName(t *testing.T) {
	serverURL, minio := startServer(t), startMinIO(t)

	uploadFile(t, serverURL, minio.Destination, "Screenshot.png", 1)
	uploadFile(t, serverURL, minio.Destination, "Screenshot.png", 2)

	first, second := getObject(t, minio, "Screenshot.png"), getObject(t, minio, "Screenshot (2).png")
	assert.Equal(t, []int64{1, 2}, []int64{*first.ContentLength, *second.ContentLength})
	assert.Equal(t, "image/png", *second.ContentType)
}

func TestMinIOCheckAndProbeLeaveNoObject(t *testing.T) {
	serverURL, minio := startServer(t), startMinIO(t)

	for _, query := range []string{"check=true", "probe=true"} {
		assert.Equal(t, http.StatusNoContent, sendQuery(t, serverURL, minio.Destination, query).Status, query)
	}

	assert.Zero(t, countObjects(t, minio))
}

func TestMinIORefusalNamesWrongField(t *testing.T) {
	serverURL, minio := startServer(t), startMinIO(t)
	for expectedText, corruptField := range map[string]func(*api.S3Destination){
		"accept this access key":   func(d *api.S3Destination) { d.AccessKeyID = "wrong" },
		"secret key doesn't match": func(d *api.S3Destination) { d.SecretAccessKey = "wrong" },
		"No bucket":                func(d *api.S3Destination) { d.Bucket = "wrong" },
		"another region":           func(d *api.S3Destination) { d.Region = "wrong" },
	} {
		destination := minio.Destination
		corruptField(&destination)

		assert.Contains(t, sendQuery(t, serverURL, destination, "check=true").Message, expectedText)
		assert.Contains(t, relaytest.SendRequest(t, serverURL, newUploadRequest(destination, "a", 200<<20)).Message, expectedText)
	}
}

func TestMinIOHasNoObjectAfterCancellation(t *testing.T) {
	server, minio := apptest.StartServer(t, loopbackSettings), startMinIO(t)
	upload := sendFirstHalf(t, server.URL, newUploadRequest(minio.Destination, "video.mp4", largeSize))

	require.NoError(t, upload.Close())
	server.Stop()

	assert.Zero(t, countObjects(t, minio))
}

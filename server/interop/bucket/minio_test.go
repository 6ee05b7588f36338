//go:build interop

package bucket_test

import (
	"crypto/sha256"
	"testing"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/images/imagetest"
	"tiledrop/server/internal/relay/realserver"
)

func startServerOnMinIO(t *testing.T) (*apptest.Server, *realserver.MinIO) {
	t.Helper()
	minio, err := realserver.StartMinIO(t.Context(), t.TempDir())
	require.NoError(t, err)
	t.Cleanup(minio.Stop)
	return apptest.StartServer(t, apptest.CreateBucketEnvironment(minio.Destination)), minio
}

func countObjects(t *testing.T, minio *realserver.MinIO) int {
	t.Helper()
	listing, err := minio.Client.ListObjectsV2(t.Context(), &s3.ListObjectsV2Input{Bucket: &minio.Destination.Bucket})
	require.NoError(t, err)
	return len(listing.Contents)
}

func TestImageInMinIODownloadsIntact(t *testing.T) {
	server, _ := startServerOnMinIO(t)
	content := imagetest.CreateNoisePNG(19 << 20)

	response := server.DownloadImage(server.CreateImage(t, content))

	assert.Equal(t, sha256.Sum256(content), sha256.Sum256(response.Body))
}

func TestDeleteRemovesObjectFromMinIO(t *testing.T) {
	server, minio := startServerOnMinIO(t)
	image := server.CreateImage(t, imagetest.CreateNoisePNG(100))
	require.Equal(t, 1, countObjects(t, minio))

	server.Delete("/v1/images/"+image.ID, image.DeleteToken)

	assert.Zero(t, countObjects(t, minio))
}

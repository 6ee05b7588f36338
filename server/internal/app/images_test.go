package app_test

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/images"
	"tiledrop/server/internal/images/imagetest"
)

func createPaddedImage(sizeBytes int) []byte {
	content := make([]byte, sizeBytes)
	copy(content, createSmallImage())
	return content
}

func TestImageOfSeveralChunksDownloadsIntact(t *testing.T) {
	server := apptest.StartServer(t, nil)
	content := imagetest.CreateNoisePNG(3 * images.ChunkSize)

	response := server.DownloadImage(server.CreateImage(t, content))

	assert.Equal(t, sha256.Sum256(content), sha256.Sum256(response.Body))
}

func TestImageTypeComesFromContent(t *testing.T) {
	server := apptest.StartServer(t, nil)

	hosted := server.CreateImage(t, createSmallImage())

	assert.Equal(t, server.URL+"/i/"+hosted.ID+".png", hosted.URL)
	assert.Equal(t, "image/png", server.DownloadImage(hosted).Header.Get("Content-Type"))
}

func TestGeotaggedPhotoDownloadsWithOrientationOnly(t *testing.T) {
	const (
		location         = "51.5007N 0.1246W"
		orientationEntry = "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
		gpsEntry         = "\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26"
		exif             = "Exif\x00\x00MM\x00*\x00\x00\x00\x08\x00\x02" + orientationEntry + gpsEntry + "\x00\x00\x00\x00" + location
	)
	server := apptest.StartServer(t, nil)
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	segment := append([]byte{0xFF, 0xE1, 0, byte(len(exif) + 2)}, exif...)

	response := server.DownloadImage(server.CreateImage(t, slices.Insert(photo.Bytes(), 2, segment...)))

	assert.NotContains(t, string(response.Body), location)
	assert.Contains(t, string(response.Body), orientationEntry)
}

func TestImageIsServedInSandbox(t *testing.T) {
	server := apptest.StartServer(t, nil)

	response := server.DownloadImage(server.CreateImage(t, createSmallImage()))

	assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), "sandbox")
}

func TestImageWithMatchingETagIsNotSentAgain(t *testing.T) {
	server := apptest.StartServer(t, nil)
	hosted := server.CreateImage(t, createSmallImage())
	etag := server.DownloadImage(hosted).Header.Get("ETag")

	assert.Equal(t, http.StatusNotModified, server.WithHeader("If-None-Match", etag).DownloadImage(hosted).Status)
}

func TestImageRangeMaySpanChunks(t *testing.T) {
	const start, end = images.ChunkSize - 5, images.ChunkSize + 5
	server := apptest.StartServer(t, nil)
	content := imagetest.CreateNoisePNG(2 * images.ChunkSize)

	response := server.WithHeader("Range", fmt.Sprintf("bytes=%d-%d", start, end-1)).DownloadImage(server.CreateImage(t, content))

	require.Equal(t, http.StatusPartialContent, response.Status)
	assert.Equal(t, content[start:end], response.Body)
}

func TestImageIgnoresMultipleRanges(t *testing.T) {
	server := apptest.StartServer(t, nil)
	content := createSmallImage()

	response := server.WithHeader("Range", "bytes=0-0,9-9").DownloadImage(server.CreateImage(t, content))

	assert.Equal(t, content, response.Body)
}

func TestImageIsNotServedUnderAnotherExtension(t *testing.T) {
	server := apptest.StartServer(t, nil)
	hosted := server.CreateImage(t, createSmallImage())

	assert.Equal(t, http.StatusNotFound, server.Get("/i/"+hosted.ID+".html").Status)
}

func TestUploadAcceptsFileOfMaxSize(t *testing.T) {
	server := apptest.StartServer(t, nil)

	assert.Equal(t, http.StatusOK, server.PostImage(createPaddedImage(images.MaxSizeBytes)).Status)
}

func TestUploadRejectsFileOneByteOverMaxSize(t *testing.T) {
	server := apptest.StartServer(t, nil)

	assertError(t, server.PostImage(createPaddedImage(images.MaxSizeBytes+1)), http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestUploadAcceptsBodyOfUnknownLength(t *testing.T) {
	server := apptest.StartServer(t, nil)
	body := io.MultiReader(strings.NewReader(encodeMultipart(createSmallImage())))

	response := server.WithHeader("Content-Type", imagetest.MultipartContentType).Send(http.MethodPost, "/v1/images", body)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestUploadRejectsUnsupportedFormat(t *testing.T) {
	server := apptest.StartServer(t, nil)

	assertError(t, server.PostImage([]byte("<svg onload='alert(1)'/>")), http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedImage)
}

func TestUploadRejectsTruncatedImage(t *testing.T) {
	server := apptest.StartServer(t, nil)

	assertError(t, server.PostImage(createSmallImage()[:500]), http.StatusUnprocessableEntity, api.ErrorCodeInvalidImage)
}

func TestUploadRejectsBodyWithoutFileField(t *testing.T) {
	server := apptest.StartServer(t, nil)
	for contentType, body := range map[string]string{
		"image/png":                    string(createSmallImage()),
		imagetest.MultipartContentType: strings.Replace(encodeMultipart(createSmallImage()), `"file"`, `"photo"`, 1),
	} {
		response := server.WithHeader("Content-Type", contentType).Send(http.MethodPost, "/v1/images", strings.NewReader(body))

		assertError(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

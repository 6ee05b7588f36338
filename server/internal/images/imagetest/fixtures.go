// Package imagetest creates images and upload requests for tests and benchmarks.
package imagetest

import (
	"bytes"
	"context"
	"crypto/rand"
	"image"
	"image/png"
	"io"
	"math"
	"net/http"
	"strings"
)

// The parts of a multipart body around the content of its file field.
const (
	MultipartContentType = "multipart/form-data; boundary=" + boundary
	MultipartPrefix      = "--" + boundary + "\r\n" +
		"Content-Disposition: form-data; name=\"file\"; filename=\"" + FileName + "\"\r\n" +
		"Content-Type: application/octet-stream\r\n\r\n"
	MultipartSuffix = "\r\n--" + boundary + "--\r\n"
	FileName        = "capture"

	boundary = "tiledrop-test-boundary"
)

// CreateNoisePNG returns a unique, incompressible PNG without metadata. Its
// size is that of its pixels, at most pixelBytes, plus a little framing.
func CreateNoisePNG(pixelBytes int) []byte {
	sideLength := int(math.Sqrt(float64(pixelBytes)))
	pixels := image.NewGray(image.Rect(0, 0, sideLength, sideLength))
	_, _ = rand.Read(pixels.Pix)
	var file bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.NoCompression}
	if err := encoder.Encode(&file, pixels); err != nil {
		panic(err)
	}
	return file.Bytes()
}

// NewUploadRequest returns a request that uploads content to the server at
// baseURL, under a name and a type that do not reveal its format.
func NewUploadRequest(ctx context.Context, baseURL string, content []byte) (*http.Request, error) {
	body := io.MultiReader(strings.NewReader(MultipartPrefix), bytes.NewReader(content), strings.NewReader(MultipartSuffix))
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, baseURL+"/v1/images", body)
	if err != nil {
		return nil, err
	}
	request.ContentLength = int64(len(MultipartPrefix) + len(content) + len(MultipartSuffix))
	request.Header.Set("Content-Type", MultipartContentType)
	return request, nil
}

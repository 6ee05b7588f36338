// Package relaytest provides a client for the upload routes, and destinations
// that run on loopback inside the test's process.
package relaytest

import (
	"cmp"
	"context"
	"encoding/base64"
	"encoding/json"
	"io"
	"math/rand/v2"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
)

// Request is a call of an upload route.
type Request struct {
	// Destination is an api.S3Destination or an api.SFTPDestination.
	Destination    any
	Query          string
	FileName       string
	IdempotencyKey string
	Body           io.Reader
	Size           int64
}

// Response holds a result or an error, depending on Status.
type Response struct {
	Status int
	api.UploadResult
	api.Error
}

// EncodeAuthorization returns the Authorization header that carries destination.
func EncodeAuthorization(destination any) string {
	document, _ := json.Marshal(destination)
	return "Destination " + base64.RawURLEncoding.EncodeToString(document)
}

// NewHTTPRequest returns the request as the app sends it to serverURL.
func (r Request) NewHTTPRequest(ctx context.Context, serverURL string) (*http.Request, error) {
	route := "/v1/uploads/sftp"
	if _, isS3 := r.Destination.(api.S3Destination); isS3 {
		route = "/v1/uploads/s3"
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, serverURL+route+"?"+r.Query, cmp.Or[io.Reader](r.Body, http.NoBody))
	if err != nil {
		return nil, err
	}
	request.ContentLength = r.Size
	request.Header.Set("Authorization", EncodeAuthorization(r.Destination))
	if r.FileName != "" {
		request.Header.Set("X-File-Name", url.PathEscape(r.FileName))
	}
	if r.IdempotencyKey != "" {
		request.Header.Set("Idempotency-Key", r.IdempotencyKey)
	}
	return request, nil
}

// Send sends the request to serverURL and decodes the response.
func (r Request) Send(ctx context.Context, serverURL string) (Response, error) {
	request, err := r.NewHTTPRequest(ctx, serverURL)
	if err != nil {
		return Response{}, err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	return DecodeResponse(response)
}

// SendRequest sends request to serverURL and fails the test if no response arrives.
func SendRequest(t testing.TB, serverURL string, request Request) Response {
	t.Helper()
	response, err := request.Send(t.Context(), serverURL)
	require.NoError(t, err)
	return response
}

// DecodeResponse reads the response of an upload route.
func DecodeResponse(response *http.Response) (Response, error) {
	decoded := Response{Status: response.StatusCode}
	if response.StatusCode == http.StatusNoContent {
		return decoded, nil
	}
	err := json.NewDecoder(response.Body).Decode(&decoded)
	return decoded, err
}

// NewContent returns size incompressible bytes, the same on every call.
func NewContent(size int64) io.Reader {
	return io.LimitReader(rand.NewChaCha8([32]byte{}), size)
}

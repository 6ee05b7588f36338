package apptest

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/images/imagetest"
)

// httpClient follows no redirect, so it never contacts the target of a link.
// It keeps no idle connection, which would look like a leak.
var httpClient = &http.Client{
	Timeout:       time.Minute,
	Transport:     &http.Transport{DisableKeepAlives: true},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Client calls the link and image routes of one server.
type Client struct {
	BaseURL string
	header  http.Header
}

// Response is a whole response, or the error that prevented it.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	Err    error
}

// WithHeader returns a Client that adds a header to its requests.
func (c Client) WithHeader(name, value string) Client {
	header := http.Header{}
	maps.Copy(header, c.header)
	header.Set(name, value)
	return Client{BaseURL: c.BaseURL, header: header}
}

// Send makes a request for path.
func (c Client) Send(method, path string, body io.Reader) Response {
	return c.executeRequest(http.NewRequestWithContext(context.Background(), method, c.BaseURL+path, body))
}

// Get makes a GET request for path.
func (c Client) Get(path string) Response {
	return c.Send(http.MethodGet, path, nil)
}

// WaitForStatus fails the test unless a GET request for path gets
// expectedStatus within WaitTimeout.
func (c Client) WaitForStatus(t testing.TB, path string, expectedStatus int) {
	t.Helper()
	WaitUntil(t, func() bool { return c.Get(path).Status == expectedStatus })
}

// Delete makes a DELETE request for path with deleteToken.
func (c Client) Delete(path, deleteToken string) Response {
	return c.WithHeader("Authorization", "Bearer "+deleteToken).Send(http.MethodDelete, path, nil)
}

// PostLink asks the server to shorten targetURL.
func (c Client) PostLink(targetURL string) Response {
	body, _ := json.Marshal(api.ShortenRequest{URL: targetURL})
	return c.WithHeader("Content-Type", "application/json").Send(http.MethodPost, "/v1/shorten", bytes.NewReader(body))
}

// PostImage asks the server to host content.
func (c Client) PostImage(content []byte) Response {
	return c.executeRequest(imagetest.NewUploadRequest(context.Background(), c.BaseURL, content))
}

// CreateLink is PostLink for a request that must succeed.
func (c Client) CreateLink(t testing.TB, targetURL string) api.ShortLink {
	t.Helper()
	var link api.ShortLink
	require.NoError(t, c.PostLink(targetURL).DecodeResult(&link))
	return link
}

// CreateImage is PostImage for a request that must succeed.
func (c Client) CreateImage(t testing.TB, content []byte) api.HostedImage {
	t.Helper()
	var image api.HostedImage
	require.NoError(t, c.PostImage(content).DecodeResult(&image))
	return image
}

// FollowLink requests link from this server, whichever server created it.
func (c Client) FollowLink(link api.ShortLink) Response {
	return c.Get("/" + link.Code)
}

// DownloadImage requests image from this server, whichever server created it.
func (c Client) DownloadImage(image api.HostedImage) Response {
	_, fileName, _ := strings.Cut(image.URL, "/i/")
	return c.Get("/i/" + fileName)
}

func (c Client) executeRequest(request *http.Request, err error) Response {
	if err != nil {
		return Response{Err: err}
	}
	maps.Copy(request.Header, c.header)
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{Err: err}
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body, Err: err}
}

// DecodeResult parses the body into result. Any status but 200 is an error.
func (r Response) DecodeResult(result any) error {
	if r.Err != nil {
		return r.Err
	}
	if r.Status != http.StatusOK {
		return fmt.Errorf("status %d: %s", r.Status, r.Body)
	}
	return json.Unmarshal(r.Body, result)
}

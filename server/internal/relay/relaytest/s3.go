package relaytest

import (
	"crypto/tls"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
)

const (
	bucketName  = "uploads"
	accessKeyID = "test-access-key"
)

// S3Interceptor handles a request in place of next, to imitate a provider or a fault.
type S3Interceptor func(writer http.ResponseWriter, request *http.Request, next http.Handler)

// S3Server is an in-memory bucket. It checks the access key but not the signature.
type S3Server struct {
	Address     string
	Destination api.S3Destination

	backend *s3mem.Backend
}

// StartS3 starts a server that stops when the test ends. interceptor may be nil.
func StartS3(t testing.TB, interceptor S3Interceptor) *S3Server {
	t.Helper()
	return startS3(t, interceptor, nil)
}

// StartS3WithTLS starts a server with an https endpoint that presents certificate.
func StartS3WithTLS(t testing.TB, certificate tls.Certificate) *S3Server {
	t.Helper()
	return startS3(t, nil, &tls.Config{Certificates: []tls.Certificate{certificate}})
}

func startS3(t testing.TB, interceptor S3Interceptor, tlsConfig *tls.Config) *S3Server {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(bucketName))
	bucketHandler := gofakes3.New(backend).Server()

	server := httptest.NewUnstartedServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		switch {
		case !strings.Contains(request.Header.Get("Authorization"), "Credential="+accessKeyID+"/"):
			WriteS3Error(writer, http.StatusForbidden, "InvalidAccessKeyId")
		case interceptor != nil:
			interceptor(writer, request, bucketHandler)
		default:
			bucketHandler.ServeHTTP(writer, request)
		}
	}))
	if tlsConfig == nil {
		server.Start()
	} else {
		server.TLS = tlsConfig
		server.StartTLS()
	}
	t.Cleanup(server.Close)
	return &S3Server{
		Address: server.Listener.Addr().String(),
		Destination: api.S3Destination{
			Endpoint:        server.URL,
			Region:          "us-east-1",
			Bucket:          bucketName,
			AccessKeyID:     accessKeyID,
			SecretAccessKey: Secret,
		},
		backend: backend,
	}
}

// WriteS3Error writes an error document whose message is "remote text".
func WriteS3Error(writer http.ResponseWriter, status int, code string) {
	http.Error(writer, fmt.Sprintf("<Error><Code>%s</Code><Message>remote text</Message></Error>", code), status)
}

// ReadFiles returns the content of every object by its key.
func (s *S3Server) ReadFiles(t testing.TB) map[string]string {
	t.Helper()
	listing, err := s.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	require.NoError(t, err)
	files := map[string]string{}
	for _, entry := range listing.Contents {
		object, err := s.backend.GetObject(bucketName, entry.Key, nil)
		require.NoError(t, err)
		content, err := io.ReadAll(object.Contents)
		require.NoError(t, err)
		files[entry.Key] = string(content)
	}
	return files
}

// WriteFile stores an object as another client of the bucket would.
func (s *S3Server) WriteFile(t testing.TB, key, content string) {
	t.Helper()
	_, err := s.backend.PutObject(bucketName, key, map[string]string{}, strings.NewReader(content), int64(len(content)), nil)
	require.NoError(t, err)
}

// GetContentType returns the Content-Type with which key was stored.
func (s *S3Server) GetContentType(t testing.TB, key string) string {
	t.Helper()
	object, err := s.backend.HeadObject(bucketName, key)
	require.NoError(t, err)
	return object.Metadata["Content-Type"]
}

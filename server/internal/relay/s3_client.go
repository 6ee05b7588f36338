package relay

import (
	"net/http"
	"net/netip"
	"strings"
	"sync"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	v4 "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/smithy-go/middleware"
)

const (
	// maxResponseBytes bounds the headers and the body of a response, which the SDK buffers.
	maxResponseBytes            = 64 << 10
	maxUnconditionalBucketCount = 1024

	// Connections stay open between the files of one drop.
	idleConnectionTimeout  = 10 * time.Second
	maxIdleConnectionCount = 64
)

// s3ClientFactory builds the S3 client of each request on shared connections.
type s3ClientFactory struct {
	httpsTransport *http.Transport
	httpTransport  *http.Transport

	mutex sync.Mutex
	// unconditionalBuckets holds the identities of buckets that reject If-None-Match.
	unconditionalBuckets map[string]bool
}

func newS3ClientFactory(allowedPrefixes []netip.Prefix) *s3ClientFactory {
	return &s3ClientFactory{
		httpsTransport:       newTransport(addressPolicy{allowedPrefixes: allowedPrefixes}),
		httpTransport:        newTransport(addressPolicy{allowedPrefixes: allowedPrefixes, isPlaintext: true}),
		unconditionalBuckets: map[string]bool{},
	}
}

// newTransport returns a transport that ignores the proxy environment variables.
func newTransport(policy addressPolicy) *http.Transport {
	return &http.Transport{
		DialContext:            newDialer(policy).DialContext,
		TLSHandshakeTimeout:    connectTimeout,
		ExpectContinueTimeout:  time.Second,
		IdleConnTimeout:        idleConnectionTimeout,
		MaxIdleConns:           maxIdleConnectionCount,
		MaxIdleConnsPerHost:    maxIdleConnectionCount,
		MaxResponseHeaderBytes: maxResponseBytes,
		DisableCompression:     true,
	}
}

// newClient returns a client that takes nothing from the server's environment.
func (f *s3ClientFactory) newClient(destination *s3Destination) *s3.Client {
	options := s3.Options{
		Region:      destination.region,
		Credentials: credentials.NewStaticCredentialsProvider(destination.accessKeyID, destination.secretAccessKey, ""),
		HTTPClient:  f,
		// A streamed body can be read only once, so it is not hashed or resent.
		Retryer:                    aws.NopRetryer{},
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
		APIOptions: []func(*middleware.Stack) error{
			v4.SwapComputePayloadSHA256ForUnsignedPayloadMiddleware,
			removeAcceptEncoding,
		},
		// "Expect: 100-continue" lets a refusal arrive while the body can still be reopened.
		ContinueHeaderThresholdBytes: headBytes + 1,
	}
	if destination.endpoint != "" {
		options.BaseEndpoint = &destination.endpoint
		options.UsePathStyle = true
	}
	return s3.New(options)
}

// Do implements s3.HTTPClient. Unlike http.Client, it follows no redirect.
func (f *s3ClientFactory) Do(request *http.Request) (*http.Response, error) {
	transport := f.httpTransport
	if request.URL.Scheme == "https" {
		transport = f.httpsTransport
	}
	// The SDK leaves the version at 0.0, for which the transport does not wait for 100 Continue.
	request.ProtoMajor, request.ProtoMinor = 1, 1
	response, err := transport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	response.Body = http.MaxBytesReader(nil, response.Body, maxResponseBytes)
	return response, nil
}

func (f *s3ClientFactory) supportsConditionalWrites(destination *s3Destination) bool {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return !f.unconditionalBuckets[destination.getIdentity()] && !strings.HasSuffix(destination.endpoint, ".backblazeb2.com")
}

func (f *s3ClientFactory) disableConditionalWrites(destination *s3Destination) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if len(f.unconditionalBuckets) >= maxUnconditionalBucketCount {
		clear(f.unconditionalBuckets)
	}
	f.unconditionalBuckets[destination.getIdentity()] = true
}

func (f *s3ClientFactory) closeIdleConnections() {
	f.httpsTransport.CloseIdleConnections()
	f.httpTransport.CloseIdleConnections()
}

// removeAcceptEncoding drops a header that Google Cloud Storage and some
// proxies rewrite, which invalidates the signature.
func removeAcceptEncoding(stack *middleware.Stack) error {
	_, err := stack.Finalize.Remove("DisableAcceptEncodingGzip")
	return err
}

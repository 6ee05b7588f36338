// The roots that TestMain sets replace the system's.
//
//go:debug x509usefallbackroots=1

package httpapi_test

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"log"
	"maps"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/relay/relaytest"
)

var trustedCertificate tls.Certificate

func TestMain(m *testing.M) {
	var err error
	if trustedCertificate, err = generateLoopbackCertificate(); err != nil {
		log.Fatal(err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(trustedCertificate.Leaf)
	x509.SetFallbackRoots(roots)
	m.Run()
}

func generateLoopbackCertificate() (tls.Certificate, error) {
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	if err != nil {
		return tls.Certificate{}, err
	}
	template := &x509.Certificate{IPAddresses: []net.IP{net.IPv4(127, 0, 0, 1)}, NotAfter: time.Now().AddDate(0, 0, 1)}
	encoded, err := x509.CreateCertificate(rand.Reader, template, template, publicKey, privateKey)
	if err != nil {
		return tls.Certificate{}, err
	}
	leaf, err := x509.ParseCertificate(encoded)
	return tls.Certificate{Certificate: [][]byte{encoded}, PrivateKey: privateKey, Leaf: leaf}, err
}

func TestS3UploadOverTLSStoresStreamedFile(t *testing.T) {
	f := newS3Fixture(startRelayServer(t, nil), relaytest.StartS3WithTLS(t, trustedCertificate))
	content := createStreamedContent(t)

	response := f.uploadText(t, "video.mp4", content)

	require.Equal(t, "video.mp4", response.Path, response.Message)
	assert.True(t, maps.Equal(map[string]string{"video.mp4": content}, f.ReadFiles(t)))
}

func TestS3UntrustedCertificateIsRefused(t *testing.T) {
	certificate, err := generateLoopbackCertificate()
	require.NoError(t, err)
	f := newS3Fixture(startRelayServer(t, nil), relaytest.StartS3WithTLS(t, certificate))

	assert.Contains(t, f.uploadText(t, "a.txt", "content").Message, "certificate")
}

func TestS3PrivateAddressIsRefusedOverTLS(t *testing.T) {
	server := startRelayServer(t, map[string]string{"RELAY_ALLOWED_CIDRS": ""})
	f := newS3Fixture(server, relaytest.StartS3WithTLS(t, trustedCertificate))

	assert.Equal(t, api.ErrorCodeAddressNotAllowed, f.uploadText(t, "a.txt", "content").Code)
}

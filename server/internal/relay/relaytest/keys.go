package relaytest

import (
	"crypto"
	"crypto/ed25519"
	"encoding/pem"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/ssh"

	"tiledrop/server/internal/api"
)

// Secret is the secret access key of an S3Server and the password of an SFTPServer.
const Secret = "test-secret-4f9c1b7e"

// Key is an SSH key pair.
type Key struct {
	ssh.Signer
	privateKey crypto.Signer
}

// GenerateKey returns a new Ed25519 key.
func GenerateKey(t testing.TB) Key {
	t.Helper()
	_, privateKey, err := ed25519.GenerateKey(nil)
	require.NoError(t, err)
	return NewKey(t, privateKey)
}

// NewKey returns the SSH key pair of privateKey.
func NewKey(t testing.TB, privateKey crypto.Signer) Key {
	t.Helper()
	signer, err := ssh.NewSignerFromSigner(privateKey)
	require.NoError(t, err)
	return Key{Signer: signer, privateKey: privateKey}
}

// Encode returns the private key in OpenSSH format, encrypted unless passphrase is empty.
func (k Key) Encode(t testing.TB, passphrase string) string {
	t.Helper()
	block, err := ssh.MarshalPrivateKey(k.privateKey, "")
	if passphrase != "" {
		block, err = ssh.MarshalPrivateKeyWithPassphrase(k.privateKey, "", []byte(passphrase))
	}
	require.NoError(t, err)
	return string(pem.EncodeToMemory(block))
}

// DescribeHostKey returns publicKey as the API presents it.
func DescribeHostKey(publicKey ssh.PublicKey) *api.HostKey {
	return &api.HostKey{Type: publicKey.Type(), Fingerprint: ssh.FingerprintSHA256(publicKey)}
}

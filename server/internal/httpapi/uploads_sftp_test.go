package httpapi_test

import (
	"crypto/rand"
	"crypto/rsa"
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/ssh"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/relay/relaytest"
)

func generateRSAKey(t *testing.T) relaytest.Key {
	t.Helper()
	privateKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return relaytest.NewKey(t, privateKey)
}

func TestSFTPUploadUsesAbsolutePrefix(t *testing.T) {
	remote := relaytest.StartSFTP(t, relaytest.SFTPOptions{})
	f := newSFTPFixture(startRelayServer(t, nil), remote)
	directory := t.TempDir()
	f.setLocation(directory+"/shots/", "")

	response := f.uploadText(t, "a.txt", "content")

	assert.Equal(t, filepath.Join(directory, "shots", "a.txt"), response.Path)
	assert.FileExists(t, response.Path)
}

func TestSFTPAcceptsHostTypedAsURL(t *testing.T) {
	remote := relaytest.StartSFTP(t, relaytest.SFTPOptions{})
	remote.Destination.Host = " sftp://" + remote.Address + "/ "

	assert.Equal(t, http.StatusNoContent, checkDestination(t, startRelayServer(t, nil), remote.Destination).Status)
}

func TestSFTPLogsInWithKeyboardInteractive(t *testing.T) {
	remote := relaytest.StartSFTP(t, relaytest.SFTPOptions{IsKeyboardInteractive: true})

	assert.Equal(t, http.StatusNoContent, checkDestination(t, startRelayServer(t, nil), remote.Destination).Status)
}

func TestSFTPLogsInWithPrivateKey(t *testing.T) {
	server, key := startRelayServer(t, nil), relaytest.GenerateKey(t)
	destination := relaytest.StartSFTP(t, relaytest.SFTPOptions{AuthorizedKey: key.PublicKey()}).Destination
	cases := map[string]struct{ privateKey, passphrase string }{
		"plain":               {key.Encode(t, ""), ""},
		"encrypted":           {key.Encode(t, "passphrase"), "passphrase"},
		"needless passphrase": {key.Encode(t, ""), "passphrase"},
		"CRLF":                {strings.ReplaceAll(key.Encode(t, ""), "\n", "\r\n"), ""},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			destination.Password, destination.PrivateKey, destination.Passphrase = "", testCase.privateKey, testCase.passphrase

			assert.Equal(t, http.StatusNoContent, checkDestination(t, server, destination).Status)
		})
	}
}

func TestSFTPExplainsUnusableKey(t *testing.T) {
	server, key := startRelayServer(t, nil), relaytest.GenerateKey(t)
	destination := relaytest.StartSFTP(t, relaytest.SFTPOptions{AuthorizedKey: key.PublicKey()}).Destination
	encryptedKey := key.Encode(t, "passphrase")
	cases := map[string]struct {
		privateKey, passphrase string
		expectedCode           api.ErrorCode
		expectedText           string
	}{
		"no passphrase":    {encryptedKey, "", api.ErrorCodePassphraseRequired, "Enter its passphrase"},
		"wrong passphrase": {encryptedKey, "wrong", api.ErrorCodePassphraseIncorrect, "doesn't unlock"},
		"PuTTY key":        {"PuTTY-User-Key-File-3: ssh-ed25519\r\nEncryption: none", "", api.ErrorCodeInvalidPrivateKey, "PuTTYgen"},
		"public key":       {string(ssh.MarshalAuthorizedKey(key.PublicKey())), "", api.ErrorCodeInvalidPrivateKey, "without .pub"},
		"truncated key":    {encryptedKey[:200], "", api.ErrorCodeInvalidPrivateKey, "BEGIN and END lines"},
		"unauthorized key": {relaytest.GenerateKey(t).Encode(t, ""), "", api.ErrorCodeAuthenticationFailed, "authorized keys"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			destination.Password, destination.PrivateKey, destination.Passphrase = "", testCase.privateKey, testCase.passphrase

			response := checkDestination(t, server, destination)

			assert.Equal(t, testCase.expectedCode, response.Code)
			assert.Contains(t, response.Message, testCase.expectedText)
		})
	}
}

func TestSFTPFirstContactReturnsHostKeyBeforeLogin(t *testing.T) {
	remote := relaytest.StartSFTP(t, relaytest.SFTPOptions{})
	destination := remote.Destination
	destination.HostKey = nil

	response := checkDestination(t, startRelayServer(t, nil), destination)

	assert.Equal(t, api.ErrorCodeHostKeyUnknown, response.Code)
	assert.Equal(t, remote.Destination.HostKey, response.HostKey)
	assert.Zero(t, remote.CredentialCount.Load())
}

func TestSFTPChangedHostKeyStopsBeforeLogin(t *testing.T) {
	server, remote := startRelayServer(t, nil), relaytest.StartSFTP(t, relaytest.SFTPOptions{})
	for name, earlierKey := range map[string]relaytest.Key{"same type": relaytest.GenerateKey(t), "other type": generateRSAKey(t)} {
		t.Run(name, func(t *testing.T) {
			destination := remote.Destination
			destination.HostKey = relaytest.DescribeHostKey(earlierKey.PublicKey())

			response := checkDestination(t, server, destination)

			assert.Equal(t, api.ErrorCodeHostKeyChanged, response.Code)
			assert.Equal(t, remote.Destination.HostKey, response.HostKey)
			assert.Contains(t, response.Message, destination.HostKey.Fingerprint+" to "+remote.Destination.HostKey.Fingerprint)
			assert.Zero(t, remote.CredentialCount.Load())
		})
	}
}

func TestSFTPPinnedKeyStillMatchesAfterServerAddsAnotherType(t *testing.T) {
	remote := relaytest.StartSFTP(t, relaytest.SFTPOptions{HostKeys: []relaytest.Key{generateRSAKey(t), relaytest.GenerateKey(t)}})

	assert.Equal(t, http.StatusNoContent, checkDestination(t, startRelayServer(t, nil), remote.Destination).Status)
}

func TestSFTPCheckCreatesNoDirectory(t *testing.T) {
	remote := relaytest.StartSFTP(t, relaytest.SFTPOptions{})
	remote.Destination.PathPrefix = "shots"

	response := checkDestination(t, startRelayServer(t, nil), remote.Destination)

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.NoDirExists(t, filepath.Join(remote.LoginDirectory, "shots"))
}

func TestSFTPProbeRefusesReadOnlyDirectory(t *testing.T) {
	f := newSFTPFixture(startRelayServer(t, nil), relaytest.StartSFTP(t, relaytest.SFTPOptions{IsReadOnly: true}))

	response := f.sendRequest(t, relaytest.Request{Query: "probe=true"})

	assert.Contains(t, response.Message, "isn't allowed to write")
}

func TestSFTPUploadsOfOneDropShareOneLogin(t *testing.T) {
	remote := relaytest.StartSFTP(t, relaytest.SFTPOptions{})
	f := newSFTPFixture(startRelayServer(t, nil), remote)

	for range 5 {
		require.Equal(t, http.StatusOK, f.uploadText(t, "a.txt", "content").Status)
	}

	assert.EqualValues(t, 1, remote.CredentialCount.Load())
}

func TestSFTPConnectionIsNotReusedForWrongPassword(t *testing.T) {
	f := newSFTPFixture(startRelayServer(t, nil), relaytest.StartSFTP(t, relaytest.SFTPOptions{}))
	require.Equal(t, http.StatusOK, f.uploadText(t, "a.txt", "content").Status)

	f.invalidateLogin()

	assert.Equal(t, api.ErrorCodeAuthenticationFailed, f.uploadText(t, "b.txt", "content").Code)
}

//go:build interop

package relay_test

import (
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/ssh"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/relay/realserver"
	"tiledrop/server/internal/relay/relaytest"
	"tiledrop/server/internal/testprocess"
)

func startOpenSSH(t *testing.T) *realserver.OpenSSH {
	t.Helper()
	sshd, err := realserver.StartOpenSSH(t.Context())
	require.NoError(t, err)
	t.Cleanup(sshd.Stop)
	return sshd
}

func listFiles(t *testing.T, sshd *realserver.OpenSSH) []string {
	t.Helper()
	return slices.Sorted(maps.Keys(relaytest.ReadDirectory(t, sshd.LoginDirectory)))
}

func TestOpenSSHStoresSameBytes(t *testing.T) {
	serverURL, sshd := startServer(t), startOpenSSH(t)
	sshd.Destination.PathPrefix = "~/shots"

	for fileName, size := range sizesByFileName {
		uploadFile(t, serverURL, sshd.Destination, fileName, size)
	}

	files := relaytest.ReadDirectory(t, sshd.LoginDirectory)
	require.Len(t, slices.Collect(maps.Keys(files)), len(sizesByFileName))
	for fileName, size := range sizesByFileName {
		actual := computeDigest(t, strings.NewReader(files["shots/"+fileName]))
		assert.Equal(t, computeDigest(t, relaytest.NewContent(size)), actual, fileName)
	}
}

func TestOpenSSHKeepsFirstFileOfSameName(t *testing.T) {
	serverURL, sshd := startServer(t), startOpenSSH(t)
	sshd.Destination.PathPrefix = sshd.LoginDirectory

	uploadFile(t, serverURL, sshd.Destination, "Screenshot.png", 1)
	uploadFile(t, serverURL, sshd.Destination, "Screenshot.png", 2)

	files := relaytest.ReadDirectory(t, sshd.LoginDirectory)
	assert.Equal(t, []int{1, 2}, []int{len(files["Screenshot.png"]), len(files["Screenshot (2).png"])})
}

func TestOpenSSHAcceptsKeysFromSSHKeygen(t *testing.T) {
	serverURL, sshd := startServer(t), startOpenSSH(t)
	cases := map[string]struct{ arguments, passphrase string }{
		"Ed25519":           {"-t ed25519", ""},
		"encrypted Ed25519": {"-t ed25519", "passphrase"},
		"ECDSA in PKCS8":    {"-t ecdsa -m PKCS8", ""},
		"RSA":               {"-t rsa -b 2048", ""},
		"encrypted RSA PEM": {"-t rsa -b 2048 -m PEM", "passphrase"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			keyPath := filepath.Join(t.TempDir(), "key")
			publicKey, err := realserver.GenerateKeyFile(t.Context(), keyPath, append(strings.Fields(testCase.arguments), "-N", testCase.passphrase)...)
			require.NoError(t, err)
			require.NoError(t, os.WriteFile(sshd.AuthorizedKeysPath, ssh.MarshalAuthorizedKey(publicKey), 0o600))
			privateKey, err := os.ReadFile(keyPath)
			require.NoError(t, err)
			destination := sshd.Destination
			destination.Password, destination.PrivateKey, destination.Passphrase = "", string(privateKey), testCase.passphrase

			response := sendQuery(t, serverURL, destination, "probe=true")

			assert.Equal(t, http.StatusNoContent, response.Status, response.Message)
		})
	}
}

func TestOpenSSHRefusesWrongPasswordWith200MBFile(t *testing.T) {
	serverURL, sshd := startServer(t), startOpenSSH(t)
	sshd.Destination.Password = "wrong"

	response := relaytest.SendRequest(t, serverURL, newUploadRequest(sshd.Destination, "video.mp4", 200<<20))

	assert.Equal(t, api.ErrorCodeAuthenticationFailed, response.Code)
}

func TestOpenSSHRefusalNamesUnusableDirectory(t *testing.T) {
	serverURL, sshd := startServer(t), startOpenSSH(t)
	uploadFile(t, serverURL, sshd.Destination, "file", 1)
	require.NoError(t, os.Mkdir(filepath.Join(sshd.LoginDirectory, "read-only"), 0o500))

	for pathPrefix, expectedText := range map[string]string{"file": "isn't a folder", "read-only": "isn't allowed to write"} {
		sshd.Destination.PathPrefix = pathPrefix

		assert.Contains(t, sendQuery(t, serverURL, sshd.Destination, "probe=true").Message, expectedText)
	}
}

func TestOpenSSHHasNoFileAfterCancellation(t *testing.T) {
	server, sshd := apptest.StartServer(t, loopbackSettings), startOpenSSH(t)
	upload := sendFirstHalf(t, server.URL, newUploadRequest(sshd.Destination, "video.mp4", largeSize))
	waitForPartialFile(t, sshd)

	require.NoError(t, upload.Close())
	server.Stop()

	assert.Empty(t, listFiles(t, sshd))
}

func TestOpenSSHHasOneFileAfterServerIsKilledAndUploadIsRetried(t *testing.T) {
	secondReplica, sshd := apptest.StartServer(t, loopbackSettings), startOpenSSH(t)
	binaryPath, err := testprocess.BuildServer(t.Context(), t.TempDir())
	require.NoError(t, err)
	firstReplica, err := testprocess.StartServer(t.Context(), binaryPath, secondReplica.DatabaseURL, "RELAY_ALLOWED_CIDRS=127.0.0.1/32")
	require.NoError(t, err)
	request := newUploadRequest(sshd.Destination, "video.mp4", largeSize)
	request.IdempotencyKey = "3c1e5b0a-7d42-4f8e-a6b9-0e2d4c6f8a17"
	defer sendFirstHalf(t, firstReplica.URL(), request).Close()
	waitForPartialFile(t, sshd)
	firstReplica.Kill()

	request.Body = relaytest.NewContent(largeSize)
	relaytest.SendRequest(t, secondReplica.URL, request)

	assert.Equal(t, []string{"video.mp4"}, listFiles(t, sshd))
}

func waitForPartialFile(t *testing.T, sshd *realserver.OpenSSH) {
	t.Helper()
	apptest.WaitUntil(t, func() bool {
		entries, err := os.ReadDir(sshd.LoginDirectory)
		return err == nil && len(entries) == 1
	})
}

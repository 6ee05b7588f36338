package relaytest

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"slices"
	"sync/atomic"
	"testing"

	sshserver "github.com/gliderlabs/ssh"
	"github.com/pkg/sftp"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/ssh"

	"tiledrop/server/internal/api"
)

// SFTPOptions configures an SFTPServer. By default it has a new host key and
// accepts Secret as a password.
type SFTPOptions struct {
	// HostKeys are the server's keys. Destination pins the first.
	HostKeys []Key
	// AuthorizedKey, if set, is the only accepted login.
	AuthorizedKey ssh.PublicKey
	// IsKeyboardInteractive makes the server ask for the password as PAM does.
	IsKeyboardInteractive bool
	IsReadOnly            bool
}

// SFTPServer serves the local file system, with a temporary login directory.
// Unlike OpenSSH, it replaces an existing file on rename.
type SFTPServer struct {
	Address        string
	Destination    api.SFTPDestination
	LoginDirectory string
	// CredentialCount counts the passwords and keys that clients have offered.
	CredentialCount atomic.Int64
}

// StartSFTP starts a server that stops when the test ends.
func StartSFTP(t testing.TB, options SFTPOptions) *SFTPServer {
	t.Helper()
	if options.HostKeys == nil {
		options.HostKeys = []Key{GenerateKey(t)}
	}
	listener, address, err := listenOnLoopback()
	require.NoError(t, err)
	server := &SFTPServer{
		Address:        address.String(),
		LoginDirectory: t.TempDir(),
		Destination: api.SFTPDestination{
			Host:     address.Addr().String(),
			Port:     int(address.Port()),
			User:     "test-user",
			Password: Secret,
			HostKey:  DescribeHostKey(options.HostKeys[0].PublicKey()),
		},
	}

	sftpOptions := []sftp.ServerOption{sftp.WithServerWorkingDirectory(server.LoginDirectory)}
	if options.IsReadOnly {
		sftpOptions = append(sftpOptions, sftp.ReadOnly())
	}
	sshServer := &sshserver.Server{SubsystemHandlers: map[string]sshserver.SubsystemHandler{
		"sftp": func(session sshserver.Session) {
			if subsystem, err := sftp.NewServer(session, sftpOptions...); err == nil {
				_ = subsystem.Serve()
			}
		},
	}}
	for _, hostKey := range options.HostKeys {
		sshServer.AddHostKey(hostKey.Signer)
	}
	server.configureLogin(sshServer, options)
	go func() { _ = sshServer.Serve(listener) }()
	t.Cleanup(func() { _ = errors.Join(sshServer.Close(), listener.Close()) })
	return server
}

func (s *SFTPServer) configureLogin(sshServer *sshserver.Server, options SFTPOptions) {
	switch {
	case options.AuthorizedKey != nil:
		sshServer.PublicKeyHandler = func(_ sshserver.Context, key sshserver.PublicKey) bool {
			s.CredentialCount.Add(1)
			return sshserver.KeysEqual(key, options.AuthorizedKey)
		}
	case options.IsKeyboardInteractive:
		sshServer.KeyboardInteractiveHandler = func(_ sshserver.Context, challenge ssh.KeyboardInteractiveChallenge) bool {
			s.CredentialCount.Add(1)
			answers, err := challenge("", "", []string{"Password: "}, []bool{false})
			return err == nil && slices.Equal(answers, []string{Secret})
		}
	default:
		sshServer.PasswordHandler = func(_ sshserver.Context, password string) bool {
			s.CredentialCount.Add(1)
			return password == Secret
		}
	}
}

// ReadFiles returns the content of every file by its path below LoginDirectory.
func (s *SFTPServer) ReadFiles(t testing.TB) map[string]string {
	t.Helper()
	return ReadDirectory(t, s.LoginDirectory)
}

// WriteFile stores a file as another user of the server would.
func (s *SFTPServer) WriteFile(t testing.TB, relativePath, content string) {
	t.Helper()
	require.NoError(t, os.WriteFile(filepath.Join(s.LoginDirectory, relativePath), []byte(content), 0o600))
}

// ReadDirectory returns the content of every file by its path below directory.
func ReadDirectory(t testing.TB, directory string) map[string]string {
	t.Helper()
	files := map[string]string{}
	root := os.DirFS(directory)
	require.NoError(t, fs.WalkDir(root, ".", func(relativePath string, _ fs.DirEntry, err error) error {
		// Reading fails for a directory, and for a file that an upload has just removed.
		if content, err := fs.ReadFile(root, relativePath); err == nil {
			files[relativePath] = string(content)
		}
		return err
	}))
	return files
}

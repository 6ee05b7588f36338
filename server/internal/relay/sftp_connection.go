package relay

import (
	"context"
	"errors"
	"io"
	"net"
	"slices"
	"sync/atomic"
	"time"

	"github.com/pkg/sftp"
	"golang.org/x/crypto/ssh"

	"tiledrop/server/internal/api"
)

// maxPendingWriteCount writes of 32 KiB exceed OpenSSH's 2 MiB channel window,
// so the window stays full however long a round trip takes.
const maxPendingWriteCount = 96

var (
	errLoginRejected = newError(api.ErrorCodeAuthenticationFailed,
		"The server didn't accept the user name or password. Check both and try again.")
	errKeyRejected = newError(api.ErrorCodeAuthenticationFailed,
		"The server didn't accept this key for that user. Check the user name and the server's authorized keys.")
	errSSHHandshake = newError(api.ErrorCodeDestinationUnavailable,
		"The server didn't answer as an SFTP server. Check the host and the port.")
	errSSHAlgorithms = newError(api.ErrorCodeDestinationRefused,
		"The server offers no encryption method that Tiledrop supports. Its SSH software may need an update.")
	errSFTPDisabled = newError(api.ErrorCodeDestinationRefused,
		"The login worked, but the server doesn't offer SFTP to this user.")
)

// sftpConnection is an authenticated SFTP client and the socket below it.
type sftpConnection struct {
	loginDigest string
	socket      net.Conn
	client      *sftp.Client
	openedAt    time.Time
	isClosed    atomic.Bool
}

// dialSFTP connects and logs in. ctx has no effect after dialSFTP returns.
func dialSFTP(ctx context.Context, dialer *net.Dialer, login sshLogin) (*sftpConnection, error) {
	authMethods, err := listAuthMethods(login)
	if err != nil {
		return nil, err
	}
	socket, err := dialer.DialContext(ctx, "tcp", login.address)
	if err != nil {
		return nil, classifyNetworkError(err)
	}

	connection := &sftpConnection{loginDigest: login.computeDigest(), socket: socket, openedAt: time.Now()}
	stopCancellation := context.AfterFunc(ctx, connection.close)
	defer stopCancellation()
	if err := connection.startClient(login, authMethods); err != nil {
		connection.close()
		return nil, err
	}
	go func() {
		_ = connection.client.Wait()
		connection.close()
	}()
	return connection, nil
}

func (c *sftpConnection) startClient(login sshLogin, authMethods []ssh.AuthMethod) error {
	var isHostVerified atomic.Bool
	sshConnection, channels, requests, err := ssh.NewClientConn(c.socket, login.address, &ssh.ClientConfig{
		User:              login.user,
		Auth:              authMethods,
		HostKeyAlgorithms: listHostKeyAlgorithms(login.hostKey.Type),
		// The key exchange calls this before any credential is sent.
		HostKeyCallback: func(_ string, _ net.Addr, presentedKey ssh.PublicKey) error {
			err := verifyHostKey(login.hostKey, presentedKey)
			isHostVerified.Store(err == nil)
			return err
		},
	})
	if err != nil && isHostVerified.Load() {
		return classifyLoginError(err, login)
	}
	if err != nil {
		return classifyKeyExchangeError(err)
	}

	sshClient := ssh.NewClient(sshConnection, channels, requests)
	c.client, err = sftp.NewClient(sshClient, sftp.MaxConcurrentRequestsPerFile(maxPendingWriteCount))
	switch {
	case err == nil:
		return nil
	case isConnectionError(err):
		return errDestinationFailed
	default:
		return errSFTPDisabled
	}
}

// close closes the socket, which fails every pending call and never blocks.
func (c *sftpConnection) close() {
	c.isClosed.Store(true)
	_ = c.socket.Close()
}

func listAuthMethods(login sshLogin) ([]ssh.AuthMethod, error) {
	var methods []ssh.AuthMethod
	if login.privateKey != "" {
		signer, err := parsePrivateKey(login.privateKey, login.passphrase)
		if err != nil {
			return nil, err
		}
		methods = append(methods, ssh.PublicKeys(signer))
	}
	if login.password != "" {
		answerQuestions := func(_, _ string, questions []string, _ []bool) ([]string, error) {
			return slices.Repeat([]string{login.password}, len(questions)), nil
		}
		methods = append(methods, ssh.Password(login.password), ssh.KeyboardInteractive(answerQuestions))
	}
	return methods, nil
}

func classifyKeyExchangeError(err error) error {
	if hostKeyError, ok := errors.AsType[*Error](err); ok {
		return hostKeyError
	}
	if _, ok := errors.AsType[*ssh.AlgorithmNegotiationError](err); ok {
		return errSSHAlgorithms
	}
	return errSSHHandshake
}

// classifyLoginError decides by exclusion, because the ssh package has no
// error type for a rejected login.
func classifyLoginError(err error, login sshLogin) error {
	switch {
	case isConnectionError(err):
		return errDestinationFailed
	case login.privateKey != "":
		return errKeyRejected
	default:
		return errLoginRejected
	}
}

func isConnectionError(err error) bool {
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF)
}

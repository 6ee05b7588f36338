package main

import (
	"encoding/json"
	"io"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	v4 "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
	"github.com/pkg/sftp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/ssh"
)

type fixture struct {
	logins        testLogins
	dataDirectory string
	httpURL       string
	sftpAddress   string
}

func startDestinations(t *testing.T) fixture {
	t.Helper()
	s3Listener, sftpListener := listenOnLoopback(t), listenOnLoopback(t)
	f := fixture{dataDirectory: t.TempDir(), httpURL: "http://" + s3Listener.Addr().String(), sftpAddress: sftpListener.Addr().String()}
	require.NoError(t, json.Unmarshal(loginsJSON, &f.logins))
	go func() { _ = serveDestinations(s3Listener, sftpListener, f.dataDirectory) }()
	return f
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

func (f fixture) putObject(t *testing.T, secretAccessKey, content string) string {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPut, f.httpURL+"/tiledrop/notes.txt", strings.NewReader(content))
	require.NoError(t, err)
	request.Header.Set("X-Amz-Content-Sha256", "UNSIGNED-PAYLOAD")
	credentials := aws.Credentials{AccessKeyID: f.logins.S3.AccessKeyID, SecretAccessKey: secretAccessKey}
	require.NoError(t, v4.NewSigner().SignHTTP(t.Context(), credentials, request, "UNSIGNED-PAYLOAD", "s3", f.logins.S3.Region, time.Now()))
	return sendRequest(t, request)
}

func (f fixture) downloadFile(t *testing.T, urlPath string) string {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, f.httpURL+urlPath, nil)
	require.NoError(t, err)
	return sendRequest(t, request)
}

func sendRequest(t *testing.T, request *http.Request) string {
	t.Helper()
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}

func (f fixture) dialSSH(password string) (*ssh.Client, error) {
	return ssh.Dial("tcp", f.sftpAddress, &ssh.ClientConfig{
		User:            f.logins.SFTP.User,
		Auth:            []ssh.AuthMethod{ssh.Password(password)},
		HostKeyCallback: ssh.InsecureIgnoreHostKey(),
	})
}

func (f fixture) writeSFTPFile(t *testing.T, remotePath, content string) {
	t.Helper()
	connection, err := f.dialSSH(f.logins.SFTP.Password)
	require.NoError(t, err)
	defer connection.Close()
	client, err := sftp.NewClient(connection)
	require.NoError(t, err)
	remoteFile, err := client.OpenFile(remotePath, os.O_WRONLY|os.O_CREATE)
	require.NoError(t, err)
	_, err = io.WriteString(remoteFile, content)
	require.NoError(t, err)
	require.NoError(t, remoteFile.Close())
}

func TestBucketServesUploadedObjectWithoutLogin(t *testing.T) {
	f := startDestinations(t)

	f.putObject(t, f.logins.S3.SecretAccessKey, "content")

	assert.Equal(t, "content", f.downloadFile(t, "/tiledrop/notes.txt"))
}

func TestBucketRefusesWrongSecret(t *testing.T) {
	f := startDestinations(t)

	assert.Contains(t, f.putObject(t, "wrong", "content"), "SignatureDoesNotMatch")
}

func TestSFTPFileIsServedOverHTTP(t *testing.T) {
	f := startDestinations(t)

	f.writeSFTPFile(t, "notes.txt", "content")

	assert.Equal(t, "content", f.downloadFile(t, "/sftp/notes.txt"))
}

func TestSFTPPathStaysInsideItsDirectory(t *testing.T) {
	f := startDestinations(t)

	f.writeSFTPFile(t, "../notes.txt", "content")

	assert.FileExists(t, filepath.Join(f.dataDirectory, "sftp", "notes.txt"))
}

func TestSFTPRefusesWrongPassword(t *testing.T) {
	_, err := startDestinations(t).dialSSH("wrong")

	assert.ErrorContains(t, err, "unable to authenticate")
}

func TestHostKeyPersists(t *testing.T) {
	keyPath := filepath.Join(t.TempDir(), "host_key")
	expected, err := loadOrCreateHostKey(keyPath)
	require.NoError(t, err)

	actual, err := loadOrCreateHostKey(keyPath)

	require.NoError(t, err)
	assert.Equal(t, expected.PublicKey(), actual.PublicKey())
}

package main

import (
	"crypto/ed25519"
	"encoding/pem"
	"errors"
	"io/fs"
	"os"

	sshserver "github.com/gliderlabs/ssh"
	"github.com/pkg/sftp"
	"golang.org/x/crypto/ssh"
)

type sftpLogin struct {
	User     string `json:"user"`
	Password string `json:"password"`
}

// newSFTPServer returns a server on which root is both "/" and the login directory.
func newSFTPServer(root *os.Root, login sftpLogin, hostKey ssh.Signer) *sshserver.Server {
	files := rootHandler{root: root}
	handlers := sftp.Handlers{FileGet: files, FilePut: files, FileCmd: files, FileList: files}
	return &sshserver.Server{
		HostSigners: []sshserver.Signer{hostKey},
		PasswordHandler: func(ctx sshserver.Context, password string) bool {
			return ctx.User() == login.User && password == login.Password
		},
		SubsystemHandlers: map[string]sshserver.SubsystemHandler{
			"sftp": func(session sshserver.Session) {
				// Serve returns an error for every disconnect, including a normal one.
				_ = sftp.NewRequestServer(session, handlers).Serve()
			},
		},
	}
}

// loadOrCreateHostKey keeps the key across restarts, because the app pins it.
func loadOrCreateHostKey(keyPath string) (ssh.Signer, error) {
	pemBytes, err := os.ReadFile(keyPath)
	if errors.Is(err, fs.ErrNotExist) {
		pemBytes, err = createHostKey(keyPath)
	}
	if err != nil {
		return nil, err
	}
	return ssh.ParsePrivateKey(pemBytes)
}

func createHostKey(keyPath string) ([]byte, error) {
	_, privateKey, err := ed25519.GenerateKey(nil)
	if err != nil {
		return nil, err
	}
	block, err := ssh.MarshalPrivateKey(privateKey, "")
	if err != nil {
		return nil, err
	}
	pemBytes := pem.EncodeToMemory(block)
	return pemBytes, os.WriteFile(keyPath, pemBytes, 0o600)
}

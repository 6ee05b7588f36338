package realserver

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"net/netip"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/crypto/ssh"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/relay/relaytest"
	"tiledrop/server/internal/testprocess"
)

const (
	userName = "tiledrop"
	nobodyID = 65534

	sshdConfigFormat = `ListenAddress %[1]s
HostKey %[2]s/host_key
AuthorizedKeysFile %[2]s/authorized_keys
PidFile none
StrictModes no
UsePAM no
PasswordAuthentication yes
DisableForwarding yes
Subsystem sftp internal-sftp
ForceCommand internal-sftp
`
)

// OpenSSH is a running sshd with one account that may use only SFTP.
type OpenSSH struct {
	Address string
	// Destination logs in with a password.
	Destination    api.SFTPDestination
	LoginDirectory string
	// AuthorizedKeysPath names a file that is empty at the start.
	AuthorizedKeysPath string

	directory string
	process   *testprocess.Process
}

// StartOpenSSH runs sshd as the current user, or as nobody in place of root.
// nss_wrapper supplies the account, so the system's accounts are not touched.
func StartOpenSSH(ctx context.Context) (*OpenSSH, error) {
	address, err := testprocess.FindFreeAddress()
	if err != nil {
		return nil, err
	}
	directory, err := os.MkdirTemp("", "tiledrop-sshd-")
	if err != nil {
		return nil, err
	}
	addressPort := netip.MustParseAddrPort(address)
	server := &OpenSSH{
		Address:            address,
		Destination:        api.SFTPDestination{Host: addressPort.Addr().String(), Port: int(addressPort.Port()), User: userName, Password: rand.Text()},
		LoginDirectory:     filepath.Join(directory, "home"),
		AuthorizedKeysPath: filepath.Join(directory, "authorized_keys"),
		directory:          directory,
	}
	if err := server.startProcess(ctx); err != nil {
		return nil, errors.Join(err, os.RemoveAll(directory))
	}
	return server, nil
}

// Stop ends sshd and deletes its files.
func (s *OpenSSH) Stop() {
	s.process.Stop()
	_ = os.RemoveAll(s.directory)
}

func (s *OpenSSH) startProcess(ctx context.Context) (err error) {
	sshdPath, err := exec.LookPath("sshd")
	if err != nil {
		// A normal user's PATH often lacks the sbin directories.
		sshdPath = "/usr/sbin/sshd"
	}
	command := exec.CommandContext(ctx, sshdPath, "-D", "-e", "-f", filepath.Join(s.directory, "sshd_config"))
	command.Env = []string{
		"LD_PRELOAD=libnss_wrapper.so",
		"NSS_WRAPPER_PASSWD=" + filepath.Join(s.directory, "passwd"),
		"NSS_WRAPPER_GROUP=" + filepath.Join(s.directory, "group"),
	}
	userID, groupID := os.Getuid(), os.Getgid()
	if userID == 0 {
		userID, groupID = nobodyID, nobodyID
		command.SysProcAttr = &syscall.SysProcAttr{Credential: &syscall.Credential{Uid: nobodyID, Gid: nobodyID}}
	}

	hostKey, err := GenerateKeyFile(ctx, filepath.Join(s.directory, "host_key"), "-t", "ed25519", "-N", "")
	if err != nil {
		return err
	}
	s.Destination.HostKey = relaytest.DescribeHostKey(hostKey)
	if err := s.writeConfiguration(userID, groupID); err != nil {
		return err
	}
	s.process, err = testprocess.Start(ctx, command, s.Address)
	return err
}

func (s *OpenSSH) writeConfiguration(userID, groupID int) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(s.Destination.Password), bcrypt.MinCost)
	if err != nil {
		return err
	}
	for name, content := range map[string]string{
		"sshd_config":     fmt.Sprintf(sshdConfigFormat, s.Address, s.directory),
		"passwd":          fmt.Sprintf("%s:%s:%d:%d::%s:/bin/sh\n", userName, passwordHash, userID, groupID, s.LoginDirectory),
		"group":           fmt.Sprintf("%s:x:%d:\n", userName, groupID),
		"authorized_keys": "",
	} {
		if err := os.WriteFile(filepath.Join(s.directory, name), []byte(content), 0o600); err != nil {
			return err
		}
	}
	if err := os.Mkdir(s.LoginDirectory, 0o700); err != nil {
		return err
	}
	return filepath.WalkDir(s.directory, func(entryPath string, _ fs.DirEntry, err error) error {
		return errors.Join(err, os.Lchown(entryPath, userID, groupID))
	})
}

// GenerateKeyFile runs ssh-keygen with arguments to write a private key to
// keyPath, and returns its public key.
func GenerateKeyFile(ctx context.Context, keyPath string, arguments ...string) (ssh.PublicKey, error) {
	output, err := exec.CommandContext(ctx, "ssh-keygen", append([]string{"-q", "-f", keyPath}, arguments...)...).CombinedOutput()
	if err != nil {
		return nil, fmt.Errorf("run ssh-keygen: %w\n%s", err, output)
	}
	authorizedKey, err := os.ReadFile(keyPath + ".pub")
	if err != nil {
		return nil, err
	}
	publicKey, _, _, _, err := ssh.ParseAuthorizedKey(authorizedKey)
	return publicKey, err
}

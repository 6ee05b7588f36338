package relay

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path"
	"time"

	"github.com/pkg/sftp"
)

// maxRecoveredAttemptCount bounds the earlier attempts whose temporary files a retry removes.
const maxRecoveredAttemptCount = 8

// sftpSession writes to a temporary file and renames it when it is whole.
type sftpSession struct {
	pool           *sftpPool
	destination    *sftpDestination
	connection     *sftpConnection
	client         *sftp.Client
	cleanupTimeout time.Duration
	// stopCancellation detaches the connection from the request's context.
	stopCancellation func() bool
	// temporaryPath is not empty while a temporary file may exist.
	temporaryPath string
}

func (d *sftpDestination) openSession(ctx context.Context, service *Service) (session, error) {
	connection, err := service.sftpPool.acquireConnection(ctx, d.login)
	if err != nil {
		return nil, err
	}
	return &sftpSession{
		pool:           service.sftpPool,
		destination:    d,
		connection:     connection,
		client:         connection.client,
		cleanupTimeout: min(cleanupTimeout, service.idleTimeout),
		// The sftp package takes no context; closing the socket interrupts it.
		stopCancellation: context.AfterFunc(ctx, connection.close),
	}, nil
}

// checkCredentials has nothing to do, because opening the session logs in.
func (s *sftpSession) checkCredentials(context.Context) error {
	return nil
}

func (s *sftpSession) recoverAttempts(_ context.Context, file *outgoingFile) (bool, error) {
	// Without its temporary file, an attempt that is still running cannot publish.
	for number := max(1, file.attempt.Number-maxRecoveredAttemptCount); number < file.attempt.Number; number++ {
		_ = s.client.Remove(s.buildTemporaryPath(file, number))
	}
	if file.attempt.NameSuffix == noSuffix {
		return false, nil
	}

	err := s.compareContent(s.destination.resolvePath(file.name.formatPath(file.attempt.NameSuffix)), file.body)
	if errors.Is(err, errContentDiffers) || errors.Is(err, fs.ErrNotExist) || errors.Is(err, fs.ErrPermission) {
		return false, nil
	}
	return err == nil, classifySFTPError(err)
}

func (s *sftpSession) stageFile(_ context.Context, file *outgoingFile) error {
	content, err := file.body.open()
	if err != nil {
		return err
	}
	s.temporaryPath = s.buildTemporaryPath(file, file.attempt.Number)
	remoteFile, err := s.createFile(s.temporaryPath)
	if err != nil {
		return classifySFTPError(err)
	}

	byteCount, writeError := remoteFile.ReadFromWithConcurrency(content, maxPendingWriteCount)
	if err := cmp.Or(writeError, remoteFile.Close()); err != nil {
		return classifySFTPError(err)
	}
	if byteCount != file.body.size {
		return errDestinationFailed
	}
	return nil
}

func (s *sftpSession) inspectPath(_ context.Context, _ *outgoingFile, remotePath string) (pathState, error) {
	switch _, err := s.client.Lstat(remotePath); {
	case err == nil:
		return pathTaken, nil
	case errors.Is(err, fs.ErrNotExist):
		return pathFree, nil
	case errors.Is(err, fs.ErrPermission):
		return pathUnknown, nil
	default:
		return pathUnknown, classifySFTPError(err)
	}
}

func (s *sftpSession) publishFile(_ context.Context, _ *outgoingFile, remotePath string) error {
	// Rename fails if remotePath exists, whereas PosixRename replaces it.
	renameError := s.client.Rename(s.temporaryPath, remotePath)
	if renameError == nil {
		s.temporaryPath = ""
		return nil
	}
	// Version 3 of the protocol has no status code for an existing file.
	if _, err := s.client.Lstat(remotePath); err == nil {
		return errPathTaken
	}
	return classifySFTPError(renameError)
}

func (s *sftpSession) removeFile(_ context.Context, remotePath string) error {
	return classifySFTPError(s.client.Remove(remotePath))
}

func (s *sftpSession) close(ctx context.Context) {
	if s.temporaryPath != "" && errors.Is(s.removeFile(ctx, s.temporaryPath), errDestinationFailed) {
		s.connection.close()
		s.removeOnNewConnection(ctx, s.temporaryPath)
	}
	if s.stopCancellation() {
		s.pool.releaseConnection(s.connection)
	}
}

// removeOnNewConnection ignores failure, because the next attempt removes the file too.
func (s *sftpSession) removeOnNewConnection(ctx context.Context, remotePath string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), s.cleanupTimeout)
	defer cancel()
	connection, err := dialSFTP(ctx, s.pool.dialer, s.destination.login)
	if err != nil {
		return
	}
	context.AfterFunc(ctx, connection.close)
	_ = connection.client.Remove(remotePath)
}

func (s *sftpSession) buildTemporaryPath(file *outgoingFile, attemptNumber int) string {
	name := fmt.Sprintf(".tiledrop-%s-%d.part", file.getToken(), attemptNumber)
	return s.destination.resolvePath(path.Join(file.name.directory, name))
}

// createFile creates remotePath and its missing parent directories.
func (s *sftpSession) createFile(remotePath string) (*sftp.File, error) {
	const flags = os.O_WRONLY | os.O_CREATE | os.O_EXCL
	remoteFile, err := s.client.OpenFile(remotePath, flags)
	if !errors.Is(err, fs.ErrNotExist) {
		return remoteFile, err
	}
	if err := s.client.MkdirAll(path.Dir(remotePath)); err != nil {
		return nil, err
	}
	return s.client.OpenFile(remotePath, flags)
}

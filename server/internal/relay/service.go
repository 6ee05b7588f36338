// Package relay streams files from a client to the client's own S3-compatible
// bucket or SFTP server. Neither files nor credentials reach the disk.
package relay

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/netip"
	"strconv"
	"time"

	"tiledrop/server/internal/api"
)

const (
	// MaxFileBytes is the largest file that a single S3 PutObject request accepts.
	MaxFileBytes = 5 << 30
	// cleanupTimeout bounds each step that runs after a request has ended.
	cleanupTimeout = 5 * time.Second
)

// Options configures a Service.
type Options struct {
	// AllowedPrefixes are non-public ranges that relays may reach, also over plain HTTP.
	AllowedPrefixes []netip.Prefix
	// IdleTimeout is how long a destination may make no progress.
	IdleTimeout time.Duration
}

// Upload is a file that a client is sending.
type Upload struct {
	Name FileName
	Size int64
	Body io.Reader
	// IdempotencyKey, if not empty, makes a repeat of the upload store no second copy.
	IdempotencyKey string
}

// Service relays uploads. Its methods return an *Error for a refusal or a
// failure of the destination, and otherwise the error of the body, the context
// or the Store.
type Service struct {
	store       Store
	idleTimeout time.Duration
	s3Clients   *s3ClientFactory
	sftpPool    *sftpPool
}

// NewService returns a Service, which the caller must close.
func NewService(store Store, options Options) *Service {
	return &Service{
		store:       store,
		idleTimeout: options.IdleTimeout,
		s3Clients:   newS3ClientFactory(options.AllowedPrefixes),
		sftpPool:    newSFTPPool(newDialer(addressPolicy{allowedPrefixes: options.AllowedPrefixes})),
	}
}

// Close closes the idle connections to destinations.
func (s *Service) Close() {
	s.s3Clients.closeIdleConnections()
	s.sftpPool.closeIdleConnections()
}

// CheckCredentials logs in to destination and writes nothing.
func (s *Service) CheckCredentials(ctx context.Context, destination Destination) error {
	return s.runSession(ctx, destination, &uploadBody{}, func(ctx context.Context, session session) error {
		return session.checkCredentials(ctx)
	})
}

// ProbeDestination uploads and deletes a 0-byte file.
func (s *Service) ProbeDestination(ctx context.Context, destination Destination) error {
	file := &outgoingFile{
		name:    FileName{stem: ".tiledrop-probe-" + rand.Text()},
		body:    &uploadBody{source: http.NoBody},
		attempt: Attempt{UploadID: hashValues(rand.Text()), Number: 1},
	}
	remotePath := destination.resolvePath(file.name.formatPath(firstSuffix))

	return s.runSession(ctx, destination, file.body, func(ctx context.Context, session session) error {
		if err := session.stageFile(ctx, file); err != nil {
			return err
		}
		if err := session.publishFile(ctx, file, remotePath); errors.Is(err, errPathTaken) {
			return errDestinationFailed
		} else if err != nil {
			return err
		}
		// Uploads never delete a file, so a write-only login passes the probe.
		err := session.removeFile(ctx, remotePath)
		if errors.Is(err, errBucketAccessDenied) || errors.Is(err, errDirectoryAccessDenied) {
			return nil
		}
		return err
	})
}

// UploadFile stores upload at destination without replacing an existing file.
// It leaves upload.Body unread if an earlier attempt has stored the file.
func (s *Service) UploadFile(ctx context.Context, destination Destination, upload Upload) (api.UploadResult, error) {
	attempt, err := s.store.BeginAttempt(ctx, hashValues(
		cmp.Or(upload.IdempotencyKey, rand.Text()),
		destination.getIdentity(),
		destination.resolvePath(upload.Name.formatPath(firstSuffix)),
		strconv.FormatInt(upload.Size, 10),
	))
	if err != nil {
		return api.UploadResult{}, err
	}

	suffix := attempt.NameSuffix
	if !attempt.IsComplete {
		file := &outgoingFile{name: upload.Name, body: &uploadBody{source: upload.Body, size: upload.Size}, attempt: attempt}
		if suffix, err = s.runAttempt(ctx, destination, file); err != nil {
			return api.UploadResult{}, err
		}
	}
	relativePath := upload.Name.formatPath(suffix)
	return api.UploadResult{Path: destination.resolvePath(relativePath), URL: destination.buildURL(relativePath)}, nil
}

// runAttempt returns the suffix under which file is stored.
func (s *Service) runAttempt(ctx context.Context, destination Destination, file *outgoingFile) (int, error) {
	var suffix int
	transferError := s.runSession(ctx, destination, file.body, func(ctx context.Context, session session) (err error) {
		suffix, err = transfer{store: s.store, destination: destination, session: session, file: file}.storeFile(ctx)
		return err
	})

	cleanupContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()
	storeError := s.store.EndAttempt(cleanupContext, file.attempt, transferError == nil)
	return suffix, cmp.Or(transferError, storeError)
}

// runSession calls operation with a session that is cancelled when the
// destination makes no progress for idleTimeout.
func (s *Service) runSession(
	ctx context.Context, destination Destination, body *uploadBody, operation func(context.Context, session) error,
) error {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	timer := time.AfterFunc(s.idleTimeout, func() { cancel(errDestinationTimeout) })
	defer timer.Stop()
	body.idleTimer = idleTimer{timer: timer, timeout: s.idleTimeout}

	session, err := destination.openSession(ctx, s)
	if err == nil {
		defer session.close(ctx)
		err = operation(ctx, session)
	}

	// A session sees a failed body or a cancellation only as a broken connection.
	switch {
	case err == nil:
		return nil
	case body.readError != nil:
		return fmt.Errorf("read upload body: %w", body.readError)
	default:
		return cmp.Or(context.Cause(ctx), err)
	}
}

package relay

import (
	"context"
	"errors"
)

var (
	// ErrPathReserved reports that a running upload has reserved the path.
	ErrPathReserved = errors.New("path is reserved by another upload")
	// ErrAttemptSuperseded reports that a later attempt of the upload has begun.
	ErrAttemptSuperseded = errors.New("attempt is superseded")
)

// Attempt is one request of an upload that the client may repeat.
type Attempt struct {
	UploadID []byte
	// Number counts the attempts of the upload from 1.
	Number int
	// NameSuffix is the last suffix that an earlier attempt reserved, or 0.
	NameSuffix int
	// IsComplete reports that an earlier attempt stored the file.
	IsComplete bool
}

// Store coordinates uploads across retries and replicas. It receives only
// hashes and numbers.
type Store interface {
	// BeginAttempt supersedes the upload's earlier attempts.
	BeginAttempt(ctx context.Context, uploadID []byte) (Attempt, error)
	// ReservePath records nameSuffix and replaces the upload's reservation with
	// pathHash, which may be nil. It returns ErrPathReserved or
	// ErrAttemptSuperseded if it cannot.
	ReservePath(ctx context.Context, attempt Attempt, nameSuffix int, pathHash []byte) error
	// EndAttempt releases the reservation, unless attempt is superseded.
	EndAttempt(ctx context.Context, attempt Attempt, isComplete bool) error
}

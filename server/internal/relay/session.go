package relay

import (
	"context"
	"errors"
)

type pathState int

const (
	pathFree pathState = iota
	pathTaken
	// pathUnknown means that the login may not read, and that a write might overwrite.
	pathUnknown
)

// errPathTaken reports that publishFile found a file at its remotePath.
var errPathTaken = errors.New("remote path exists")

// session is one request's access to a destination. A failure of the
// destination is returned as an *Error.
type session interface {
	checkCredentials(ctx context.Context) error
	// recoverAttempts removes the partial files of earlier attempts, and
	// reports whether one of them stored the file under attempt.NameSuffix.
	recoverAttempts(ctx context.Context, file *outgoingFile) (bool, error)
	// stageFile sends whatever can be sent before the name is chosen.
	stageFile(ctx context.Context, file *outgoingFile) error
	inspectPath(ctx context.Context, file *outgoingFile, remotePath string) (pathState, error)
	// publishFile makes the whole file appear at remotePath, or nothing.
	publishFile(ctx context.Context, file *outgoingFile, remotePath string) error
	removeFile(ctx context.Context, remotePath string) error
	// close removes a staged file that was not published, even if ctx is cancelled.
	close(ctx context.Context)
}

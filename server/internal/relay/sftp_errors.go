package relay

import (
	"errors"
	"io/fs"
	"syscall"

	"github.com/pkg/sftp"

	"tiledrop/server/internal/api"
)

var (
	errDirectoryAccessDenied = newError(api.ErrorCodeDestinationRefused,
		"This user isn't allowed to write to that folder. Check the remote path; without a leading / it starts at the home folder.")
	errNotDirectory = newError(api.ErrorCodeDestinationRefused,
		"The remote path isn't a folder, and couldn't be created as one.")
	errSFTPRefused = newError(api.ErrorCodeDestinationRefused,
		"The server couldn't save the file. Its disk may be full or read-only.")
)

// classifySFTPError maps an error of the sftp package to an Error, and nil to nil.
func classifySFTPError(err error) error {
	_, isStatusError := errors.AsType[*sftp.StatusError](err)
	switch {
	case err == nil:
		return nil
	case errors.Is(err, fs.ErrPermission):
		return errDirectoryAccessDenied
	case errors.Is(err, fs.ErrNotExist), errors.Is(err, syscall.ENOTDIR):
		return errNotDirectory
	case isStatusError:
		return errSFTPRefused
	default:
		return classifyNetworkError(err)
	}
}

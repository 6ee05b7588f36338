package main

import (
	"io"
	"io/fs"
	"os"

	"github.com/pkg/sftp"
)

func createRoot(directory string) (*os.Root, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, err
	}
	return os.OpenRoot(directory)
}

// rootHandler confines SFTP requests to root, because the login is public.
// The paths of requests are absolute; a leading "." makes them relative to root.
type rootHandler struct {
	root *os.Root
}

func (h rootHandler) Fileread(request *sftp.Request) (io.ReaderAt, error) {
	return h.root.Open("." + request.Filepath)
}

func (h rootHandler) Filewrite(request *sftp.Request) (io.WriterAt, error) {
	flags := os.O_WRONLY | os.O_CREATE
	if request.Pflags().Excl {
		flags |= os.O_EXCL
	}
	if request.Pflags().Trunc {
		flags |= os.O_TRUNC
	}
	return h.root.OpenFile("."+request.Filepath, flags, 0o644)
}

func (h rootHandler) Filecmd(request *sftp.Request) error {
	switch request.Method {
	case "Mkdir":
		return h.root.Mkdir("."+request.Filepath, 0o755)
	case "Remove", "Rmdir":
		return h.root.Remove("." + request.Filepath)
	case "Rename":
		// Like OpenSSH, this fails if the target exists.
		if err := h.root.Link("."+request.Filepath, "."+request.Target); err != nil {
			return err
		}
		return h.root.Remove("." + request.Filepath)
	default:
		return sftp.ErrSSHFxOpUnsupported
	}
}

func (h rootHandler) Filelist(request *sftp.Request) (sftp.ListerAt, error) {
	if request.Method != "Stat" {
		return nil, sftp.ErrSSHFxOpUnsupported
	}
	info, err := h.root.Stat("." + request.Filepath)
	return statResult{info: info}, err
}

type statResult struct {
	info fs.FileInfo
}

func (r statResult) ListAt(entries []fs.FileInfo, _ int64) (int, error) {
	return copy(entries, []fs.FileInfo{r.info}), io.EOF
}

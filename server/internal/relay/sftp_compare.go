package relay

import (
	"bytes"
	"cmp"
	"errors"
	"io"
)

var errContentDiffers = errors.New("remote content differs from the upload body")

// compareContent returns errContentDiffers unless remotePath holds exactly body.
func (s *sftpSession) compareContent(remotePath string, body *uploadBody) error {
	info, err := s.client.Lstat(remotePath)
	if err != nil {
		return err
	}
	if !info.Mode().IsRegular() || info.Size() != body.size {
		return errContentDiffers
	}
	content, err := body.open()
	if err != nil {
		return err
	}
	remoteFile, err := s.client.Open(remotePath)
	if err != nil {
		return err
	}
	_, compareError := remoteFile.WriteTo(comparingWriter{expected: content})
	return cmp.Or(compareError, remoteFile.Close())
}

// comparingWriter fails at the first bytes that are not the next bytes of expected.
type comparingWriter struct {
	expected io.Reader
}

func (w comparingWriter) Write(actual []byte) (int, error) {
	expected := make([]byte, len(actual))
	if _, err := io.ReadFull(w.expected, expected); err != nil {
		return 0, err
	}
	if !bytes.Equal(expected, actual) {
		return 0, errContentDiffers
	}
	return len(actual), nil
}

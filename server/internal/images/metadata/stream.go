package metadata

import (
	"bufio"
	"errors"
	"io"
)

const bufferSize = 64 << 10

// stream moves bytes from a source to a destination. After its first error,
// reads return zeros and writes do nothing, so a parser needs to check err only
// in its loop conditions.
type stream struct {
	reader      *bufio.Reader
	writer      *bufio.Writer
	destination io.WriterAt
	err         error
}

func newStream(destination Destination, source io.Reader) *stream {
	return &stream{
		reader:      bufio.NewReaderSize(source, bufferSize),
		writer:      bufio.NewWriterSize(destination, bufferSize),
		destination: destination,
	}
}

func isEndOfInput(err error) bool {
	return errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF)
}

// recordError keeps the first error that is not nil.
func (s *stream) recordError(err error) {
	if s.err != nil || err == nil {
		return
	}
	if isEndOfInput(err) {
		err = ErrMalformed
	}
	s.err = err
}

// requireValid records ErrMalformed unless isValid.
func (s *stream) requireValid(isValid bool) {
	if !isValid {
		s.recordError(ErrMalformed)
	}
}

func (s *stream) checkDimensions(width, height int64) {
	s.requireValid(width > 0 && height > 0)
	if width > MaxSideLength || height > MaxSideLength || width*height > MaxPixelCount {
		s.recordError(ErrTooManyPixels)
	}
}

func (s *stream) isAtEnd() bool {
	_, err := s.reader.Peek(1)
	if !errors.Is(err, io.EOF) {
		s.recordError(err)
	}
	return err != nil
}

func (s *stream) readByte() byte {
	if s.err != nil {
		return 0
	}
	value, err := s.reader.ReadByte()
	s.recordError(err)
	return value
}

// readBytes always returns count bytes. The caller bounds count.
func (s *stream) readBytes(count int64) []byte {
	data := make([]byte, count)
	if s.err == nil {
		_, err := io.ReadFull(s.reader, data)
		s.recordError(err)
	}
	return data
}

func (s *stream) writeBytes(data ...byte) {
	if s.err == nil {
		_, err := s.writer.Write(data)
		s.recordError(err)
	}
}

// overwriteBytes replaces bytes that were written earlier.
func (s *stream) overwriteBytes(offset int64, data ...byte) {
	s.recordError(s.writer.Flush())
	if s.err == nil {
		_, err := s.destination.WriteAt(data, offset)
		s.recordError(err)
	}
}

// copyHeader copies count bytes and returns them. The caller bounds count.
func (s *stream) copyHeader(count int64) []byte {
	header := s.readBytes(count)
	s.writeBytes(header...)
	return header
}

func (s *stream) copyBytes(count int64) {
	s.transferBytes(s.writer, count)
}

func (s *stream) skipBytes(count int64) {
	s.transferBytes(io.Discard, count)
}

// transferBytes is io.CopyN without its buffer allocation, which would dominate
// on a file of many small blocks.
func (s *stream) transferBytes(writer io.Writer, count int64) {
	s.requireValid(count >= 0)
	for s.err == nil && count > 0 {
		data, err := s.reader.Peek(int(min(count, bufferSize)))
		s.recordError(err)
		_, err = writer.Write(data)
		s.recordError(err)
		_, _ = s.reader.Discard(len(data))
		count -= int64(len(data))
	}
}

// finish discards the rest of the source and returns the first error.
func (s *stream) finish() error {
	if s.err == nil {
		_, err := io.Copy(io.Discard, s.reader)
		s.recordError(err)
		s.recordError(s.writer.Flush())
	}
	return s.err
}

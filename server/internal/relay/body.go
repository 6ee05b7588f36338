package relay

import (
	"bytes"
	"errors"
	"io"
	"time"
)

// headBytes is the size of the start of a body that is kept in memory.
const headBytes = 256 << 10

// idleTimer expires when the destination has made no progress for timeout.
type idleTimer struct {
	timer   *time.Timer
	timeout time.Duration
}

func (t idleTimer) pause()   { t.timer.Stop() }
func (t idleTimer) restart() { t.timer.Reset(t.timeout) }

// uploadBody is the content of a file, which arrives once from the client.
type uploadBody struct {
	source    io.Reader
	size      int64
	idleTimer idleTimer

	head      []byte
	readCount int64
	readError error
}

// Read reads from the client. A session reads only after the destination has
// accepted the previous bytes, so each call counts as progress. Time spent
// waiting for the client does not count against the destination.
func (b *uploadBody) Read(buffer []byte) (int, error) {
	b.idleTimer.pause()
	defer b.idleTimer.restart()

	count, err := b.source.Read(buffer)
	b.readCount += int64(count)
	if errors.Is(err, io.EOF) && b.readCount < b.size {
		err = io.ErrUnexpectedEOF
	}
	if err != nil && !errors.Is(err, io.EOF) {
		b.readError = err
	}
	return count, err
}

// open returns a reader of the whole content. It can be called again as long
// as nothing beyond the head has been read; after that the client must resend.
func (b *uploadBody) open() (io.Reader, error) {
	if b.head == nil {
		b.head = make([]byte, min(b.size, headBytes))
		if _, err := io.ReadFull(b, b.head); err != nil {
			return nil, err
		}
	}
	if !b.canReopen() {
		return nil, errRetryRequired
	}
	return io.LimitReader(io.MultiReader(bytes.NewReader(b.head), b), b.size), nil
}

func (b *uploadBody) canReopen() bool {
	return b.readCount <= int64(len(b.head))
}

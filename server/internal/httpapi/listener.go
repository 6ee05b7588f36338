package httpapi

import (
	"errors"
	"net"
	"os"
	"time"
)

// writeTimeoutListener disconnects clients that stop reading. The WriteTimeout
// of http.Server cannot do that: it limits the whole request, however long the
// upload or download legitimately takes.
type writeTimeoutListener struct {
	*net.TCPListener
	timeout time.Duration
}

func (l writeTimeoutListener) Accept() (net.Conn, error) {
	connection, err := l.AcceptTCP()
	if err != nil {
		return nil, err
	}
	return &writeTimeoutConn{halfClosableConn: connection, timeout: l.timeout}, nil
}

// halfClosableConn leaves out the ReadFrom of net.TCPConn, through which
// net/http would bypass Write.
type halfClosableConn interface {
	net.Conn
	CloseWrite() error
}

type writeTimeoutConn struct {
	halfClosableConn
	timeout time.Duration
}

func (c *writeTimeoutConn) Write(data []byte) (int, error) {
	writtenBytes := 0
	for {
		if err := c.SetWriteDeadline(time.Now().Add(c.timeout)); err != nil {
			return writtenBytes, err
		}
		count, err := c.halfClosableConn.Write(data[writtenBytes:])
		writtenBytes += count
		if count == 0 || !errors.Is(err, os.ErrDeadlineExceeded) {
			return writtenBytes, err
		}
	}
}

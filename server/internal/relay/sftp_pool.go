package relay

import (
	"context"
	"net"
	"sync"
	"time"
)

// maxConnectionAge bounds how long a revoked login keeps working.
const maxConnectionAge = 5 * time.Minute

// sftpPool reuses connections between the files of one drop. A login costs
// about ten round trips, and firewalls block clients that connect too often.
type sftpPool struct {
	dialer *net.Dialer

	mutex sync.Mutex
	// idleTimers holds the idle connections, each with the timer that closes it.
	idleTimers map[*sftpConnection]*time.Timer
}

func newSFTPPool(dialer *net.Dialer) *sftpPool {
	return &sftpPool{dialer: dialer, idleTimers: map[*sftpConnection]*time.Timer{}}
}

// acquireConnection returns a connection for the caller's exclusive use.
func (p *sftpPool) acquireConnection(ctx context.Context, login sshLogin) (*sftpConnection, error) {
	if connection := p.takeIdleConnection(login.computeDigest()); connection != nil {
		return connection, nil
	}
	return dialSFTP(ctx, p.dialer, login)
}

func (p *sftpPool) takeIdleConnection(loginDigest string) *sftpConnection {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for connection, timer := range p.idleTimers {
		if connection.loginDigest == loginDigest && !connection.isClosed.Load() && timer.Stop() {
			delete(p.idleTimers, connection)
			return connection
		}
	}
	return nil
}

func (p *sftpPool) releaseConnection(connection *sftpConnection) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if connection.isClosed.Load() || time.Since(connection.openedAt) > maxConnectionAge || len(p.idleTimers) >= maxIdleConnectionCount {
		connection.close()
		return
	}
	p.idleTimers[connection] = time.AfterFunc(idleConnectionTimeout, func() {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		delete(p.idleTimers, connection)
		connection.close()
	})
}

func (p *sftpPool) closeIdleConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for connection, timer := range p.idleTimers {
		timer.Stop()
		connection.close()
	}
	clear(p.idleTimers)
}

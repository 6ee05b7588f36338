package relaytest

import (
	"bytes"
	"context"
	"io"
	"net"
	"net/netip"
	"sync"
	"sync/atomic"
	"time"

	"tiledrop/server/internal/api"
)

const (
	proxyBufferBytes = 256 << 10
	proxyQueueLength = 1024
)

// ProxyOptions describes the network that a Proxy imitates.
type ProxyOptions struct {
	RoundTripTime time.Duration
	// StallAfterBytes, if not 0, is the number of bytes after which a direction stops forwarding.
	StallAfterBytes int
}

// Proxy forwards loopback TCP connections.
type Proxy struct {
	Address netip.AddrPort
	// OpenConnectionCount counts the connections that neither side has closed.
	OpenConnectionCount atomic.Int64
	ForwardedBytes      atomic.Int64

	options        ProxyOptions
	discardStarted chan struct{}
}

type delayedChunk struct {
	content      []byte
	deliveryTime time.Time
}

// StartProxy forwards connections to targetAddress until ctx is cancelled.
func StartProxy(ctx context.Context, targetAddress string, options ProxyOptions) (*Proxy, error) {
	listener, address, err := listenOnLoopback()
	if err != nil {
		return nil, err
	}
	context.AfterFunc(ctx, func() { _ = listener.Close() })
	proxy := &Proxy{Address: address, options: options, discardStarted: make(chan struct{})}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.serveConnection(ctx, client, targetAddress)
		}
	}()
	return proxy, nil
}

// RedirectDestination returns an S3 or SFTP destination with the proxy's address.
func (p *Proxy) RedirectDestination(destination any) any {
	switch redirected := destination.(type) {
	case api.S3Destination:
		redirected.Endpoint = "http://" + p.Address.String()
		return redirected
	case api.SFTPDestination:
		redirected.Host, redirected.Port = p.Address.Addr().String(), int(p.Address.Port())
		return redirected
	default:
		return nil
	}
}

// DiscardStalledBytes resumes reading without forwarding, so that the proxy
// notices which stalled connections are closed.
func (p *Proxy) DiscardStalledBytes() {
	close(p.discardStarted)
}

func (p *Proxy) serveConnection(ctx context.Context, client net.Conn, targetAddress string) {
	p.OpenConnectionCount.Add(1)
	defer p.OpenConnectionCount.Add(-1)
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	context.AfterFunc(ctx, func() { _ = client.Close() })
	target, err := new(net.Dialer).DialContext(ctx, "tcp", targetAddress)
	if err != nil {
		return
	}
	context.AfterFunc(ctx, func() { _ = target.Close() })

	var directions sync.WaitGroup
	for source, destination := range map[net.Conn]net.Conn{client: target, target: client} {
		chunks := make(chan delayedChunk, proxyQueueLength)
		go p.readChunks(ctx, source, chunks)
		directions.Go(func() {
			defer cancel()
			for chunk := range chunks {
				time.Sleep(time.Until(chunk.deliveryTime))
				if _, err := destination.Write(chunk.content); err != nil {
					cancel()
				}
			}
		})
	}
	directions.Wait()
}

func (p *Proxy) readChunks(ctx context.Context, source net.Conn, chunks chan<- delayedChunk) {
	defer close(chunks)
	buffer := make([]byte, proxyBufferBytes)
	for totalBytes := 0; ; {
		count, err := source.Read(buffer)
		if err != nil {
			return
		}
		totalBytes += count
		if p.options.StallAfterBytes != 0 && totalBytes > p.options.StallAfterBytes {
			select {
			case <-ctx.Done():
			case <-p.discardStarted:
				_, _ = io.Copy(io.Discard, source)
			}
			return
		}
		p.ForwardedBytes.Add(int64(count))
		chunks <- delayedChunk{content: bytes.Clone(buffer[:count]), deliveryTime: time.Now().Add(p.options.RoundTripTime / 2)}
	}
}

func listenOnLoopback() (net.Listener, netip.AddrPort, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, netip.AddrPort{}, err
	}
	return listener, netip.MustParseAddrPort(listener.Addr().String()), nil
}

package httpapi

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"sync"
	"time"

	"tiledrop/server/internal/config"
)

const (
	// maxHeaderBytes leaves room for a destination with a large private key.
	maxHeaderBytes = 64 << 10
	// keepAliveTimeout exceeds the 60 s of common reverse proxies, so that the
	// proxy is the side that closes an idle connection.
	keepAliveTimeout = 90 * time.Second
)

// Serve answers requests until ctx is cancelled. Running requests then have
// ShutdownTimeout to finish; after that they are cancelled. Serve returns when
// every handler has cleaned up and returned.
func Serve(ctx context.Context, listener *net.TCPListener, handler http.Handler, settings config.Config) error {
	requestContext, cancelRequests := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelRequests()
	var connections sync.WaitGroup
	server := &http.Server{
		Handler:           guardRequestBody(handler, settings.IdleTimeout),
		ReadHeaderTimeout: settings.IdleTimeout,
		IdleTimeout:       keepAliveTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		BaseContext:       func(net.Listener) context.Context { return requestContext },
		ConnState: func(_ net.Conn, state http.ConnState) {
			switch state {
			case http.StateNew:
				connections.Add(1)
			case http.StateClosed, http.StateHijacked:
				connections.Done()
			}
		},
	}
	serveResult := make(chan error, 1)
	go func() {
		serveResult <- server.Serve(writeTimeoutListener{TCPListener: listener, timeout: settings.IdleTimeout})
	}()
	select {
	case err := <-serveResult:
		return fmt.Errorf("accept connections: %w", err)
	case <-ctx.Done():
	}

	shutdownContext, cancelShutdown := context.WithTimeout(requestContext, settings.ShutdownTimeout)
	defer cancelShutdown()
	defer connections.Wait()
	if err := server.Shutdown(shutdownContext); err != nil {
		cancelRequests()
		return server.Close()
	}
	return nil
}

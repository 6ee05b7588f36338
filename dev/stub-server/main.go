// Command stub-server stands in for the Tiledrop server in fault tests. It
// returns one fixed short link and one fixed image URL, and can be told to
// delay, refuse or drop requests. It listens on loopback only.
//
//	LISTEN_ADDRESS=127.0.0.1:8090 go -C dev/stub-server run .
//
// PUT /control sets the fault for requests under /v1/:
//
//	{"mode": "delay", "delayMs": 5000}
//	{"mode": "refuse", "status": 503, "code": "server_busy", "message": "Busy."}
//	{"mode": "drop", "count": 2}
//
// With count, the fault applies to that many requests. Without it, the fault
// applies until it is replaced or reset. A refusal's code and message are
// optional.
//
// DELETE /control clears the fault and the counts, and ends every delay.
//
// GET /control reports the requests under /v1/, and how many of them are still
// being delayed:
//
//	{"requestCount": 3, "pendingCount": 1, "routeCounts": {"POST /v1/shorten": 3}}
package main

import (
	"cmp"
	"fmt"
	"log"
	"net"
	"net/http"
	"os"
	"time"
)

const defaultListenAddress = "127.0.0.1:8090"

func main() {
	address, err := resolveLoopbackAddress(cmp.Or(os.Getenv("LISTEN_ADDRESS"), defaultListenAddress))
	if err != nil {
		log.Fatal(err)
	}
	listener, err := net.ListenTCP("tcp", address)
	if err != nil {
		log.Fatal(err)
	}
	log.Printf("listening on http://%s", listener.Addr())
	server := &http.Server{Handler: newHandler(), ReadHeaderTimeout: time.Minute}
	// Clients silently repeat a request that is dropped on a reused connection,
	// which would distort the counts.
	server.SetKeepAlivesEnabled(false)
	log.Fatal(server.Serve(listener))
}

func resolveLoopbackAddress(address string) (*net.TCPAddr, error) {
	resolved, err := net.ResolveTCPAddr("tcp", address)
	if err != nil {
		return nil, fmt.Errorf("parse LISTEN_ADDRESS: %w", err)
	}
	if !resolved.IP.IsLoopback() {
		return nil, fmt.Errorf("LISTEN_ADDRESS must be a loopback address such as %s, but is %q", defaultListenAddress, address)
	}
	return resolved, nil
}

// Command local-destinations serves an S3 bucket and an SFTP server for
// development, with the test logins in logins.json.
package main

import (
	_ "embed"
	"encoding/json"
	"flag"
	"fmt"
	"log"
	"net"
	"net/http"
	"path/filepath"
	"time"

	"golang.org/x/crypto/ssh"
)

//go:embed logins.json
var loginsJSON []byte

type testLogins struct {
	S3   s3Login   `json:"s3"`
	SFTP sftpLogin `json:"sftp"`
}

func main() {
	s3Address := flag.String("s3-address", "127.0.0.1:9000", "address of the S3 API and of the uploaded files")
	sftpAddress := flag.String("sftp-address", "127.0.0.1:2222", "address of the SFTP server")
	dataDirectory := flag.String("data-directory", "../.data/destinations", "directory for uploaded files and the host key")
	flag.Parse()
	log.SetFlags(0)

	s3Listener, err := net.Listen("tcp", *s3Address)
	if err != nil {
		log.Fatalf("%v; free the port or pass another -s3-address", err)
	}
	sftpListener, err := net.Listen("tcp", *sftpAddress)
	if err != nil {
		log.Fatalf("%v; free the port or pass another -sftp-address", err)
	}
	log.Fatal(serveDestinations(s3Listener, sftpListener, *dataDirectory))
}

// serveDestinations runs until one of the listeners fails.
func serveDestinations(s3Listener, sftpListener net.Listener, dataDirectory string) error {
	var logins testLogins
	if err := json.Unmarshal(loginsJSON, &logins); err != nil {
		return fmt.Errorf("parse logins.json: %w", err)
	}
	bucketHandler, err := newBucketHandler(filepath.Join(dataDirectory, "s3"), logins.S3)
	if err != nil {
		return fmt.Errorf("open bucket: %w", err)
	}
	sftpRoot, err := createRoot(filepath.Join(dataDirectory, "sftp"))
	if err != nil {
		return fmt.Errorf("open SFTP directory: %w", err)
	}
	defer sftpRoot.Close()
	hostKey, err := loadOrCreateHostKey(filepath.Join(dataDirectory, "host_key"))
	if err != nil {
		return fmt.Errorf("load host key: %w", err)
	}

	router := http.NewServeMux()
	router.Handle("/", bucketHandler)
	router.Handle("GET /sftp/", http.StripPrefix("/sftp", http.FileServerFS(sftpRoot.FS())))
	httpServer := &http.Server{Handler: router, ReadHeaderTimeout: time.Minute}

	printLogins(logins, s3Listener.Addr(), sftpListener.Addr(), hostKey.PublicKey())
	serveErrors := make(chan error, 2)
	go func() { serveErrors <- httpServer.Serve(s3Listener) }()
	go func() { serveErrors <- newSFTPServer(sftpRoot, logins.SFTP, hostKey).Serve(sftpListener) }()
	return <-serveErrors
}

func printLogins(logins testLogins, s3Address, sftpAddress net.Addr, hostKey ssh.PublicKey) {
	fmt.Printf(`Local cloud storage
  Endpoint    http://%[1]s
  Bucket      %[2]s
  Region      %[3]s
  Access key  %[4]s
  Secret key  %[5]s
  Public URL  http://%[1]s/%[2]s
`, s3Address, logins.S3.Bucket, logins.S3.Region, logins.S3.AccessKeyID, logins.S3.SecretAccessKey)
	fmt.Printf(`Local SFTP server
  Host        %s
  User        %s
  Password    %s
  Host key    %s
  Public URL  http://%s/sftp (followed by the remote path, if you set one)
`, sftpAddress, logins.SFTP.User, logins.SFTP.Password, ssh.FingerprintSHA256(hostKey), s3Address)
}

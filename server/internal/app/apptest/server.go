// Package apptest runs the whole server on loopback for tests.
package apptest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app"
	"tiledrop/server/internal/config"
	"tiledrop/server/internal/postgres"
	"tiledrop/server/internal/postgres/postgrestest"
)

// Server runs inside the test's process.
type Server struct {
	Client
	// Address is the listener's host and port.
	Address     string
	URL         string
	DatabaseURL string
	Pool        *pgxpool.Pool
	// Stop shuts the server down gracefully and waits until it has stopped.
	Stop func()

	logPath string
}

// StartServer starts a server that stops when the test ends. environment
// overrides its settings; without DATABASE_URL it gets an empty database.
func StartServer(t testing.TB, environment map[string]string) *Server {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	address := listener.Addr().String()

	variables := map[string]string{"PUBLIC_BASE_URL": "http://" + address}
	maps.Copy(variables, environment)
	if variables["DATABASE_URL"] == "" {
		variables["DATABASE_URL"] = postgrestest.NewDatabaseURL(t)
	}
	settings, err := config.Parse(variables)
	require.NoError(t, err)
	pool, err := postgres.Open(t.Context(), settings.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() {
		defer logFile.Close()
		defer listener.Close()
		assert.NoError(t, app.Run(ctx, listener, pool, settings, slog.New(slog.NewTextHandler(logFile, nil))))
	})
	stop := func() {
		cancel()
		running.Wait()
	}
	t.Cleanup(stop)
	return &Server{
		Client:      Client{BaseURL: "http://" + address},
		Address:     address,
		URL:         "http://" + address,
		DatabaseURL: settings.DatabaseURL,
		Pool:        pool,
		Stop:        stop,
		logPath:     logFile.Name(),
	}
}

// ReadLog returns everything that the server has logged.
func (s *Server) ReadLog(t testing.TB) string {
	t.Helper()
	content, err := os.ReadFile(s.logPath)
	require.NoError(t, err)
	return string(content)
}

// CreateBucketEnvironment returns the settings that store images in bucket.
func CreateBucketEnvironment(bucket api.S3Destination) map[string]string {
	return map[string]string{
		"IMAGE_S3_ENDPOINT":          bucket.Endpoint,
		"IMAGE_S3_REGION":            bucket.Region,
		"IMAGE_S3_BUCKET":            bucket.Bucket,
		"IMAGE_S3_ACCESS_KEY_ID":     bucket.AccessKeyID,
		"IMAGE_S3_SECRET_ACCESS_KEY": bucket.SecretAccessKey,
	}
}

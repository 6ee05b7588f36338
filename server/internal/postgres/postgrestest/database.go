// Package postgrestest creates temporary databases for tests and benchmarks.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/postgres"
)

const (
	defaultDatabaseURL = "postgres://postgres:postgres@127.0.0.1:5432/tiledrop_dev?sslmode=disable"
	connectTimeout     = 10 * time.Second
)

// Database is an empty database on the server that DATABASE_URL names.
type Database struct {
	URL      string
	name     string
	adminURL url.URL
}

// CreateDatabase creates a database with a random name. The caller drops it.
func CreateDatabase(ctx context.Context) (Database, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil || serverURL.Scheme == "" {
		return Database{}, errors.New("DATABASE_URL must be a URL such as " + defaultDatabaseURL)
	}
	database := Database{name: "tiledrop_test_" + strings.ToLower(rand.Text()), adminURL: *serverURL}
	database.adminURL.Path = "/postgres"
	serverURL.Path = "/" + database.name
	database.URL = serverURL.String()
	return database, database.executeAsAdmin(ctx, "CREATE DATABASE "+database.name)
}

// Drop disconnects the database's clients and deletes it.
func (d Database) Drop() error {
	return d.executeAsAdmin(context.Background(), "DROP DATABASE IF EXISTS "+d.name+" WITH (FORCE)")
}

func (d Database) executeAsAdmin(ctx context.Context, statement string) error {
	connectContext, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectContext, d.adminURL.String())
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL at %s (start it, or set DATABASE_URL to a login that may create databases): %w", d.adminURL.Host, err)
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

// NewDatabaseURL returns the URL of an empty database that is dropped when the
// test ends. Without PostgreSQL it ends the test binary, so that the cause is
// printed once instead of once for each test.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	database, err := CreateDatabase(t.Context())
	if err != nil {
		log.Fatal(err)
	}
	t.Cleanup(func() { require.NoError(t, database.Drop()) })
	return database.URL
}

// NewPool returns a pool on a migrated database that is dropped when the test
// ends.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := postgres.Open(t.Context(), NewDatabaseURL(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

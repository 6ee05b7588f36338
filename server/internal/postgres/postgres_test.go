package postgres_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tiledrop/server/internal/postgres"
	"tiledrop/server/internal/postgres/postgrestest"
)

func TestOpenMigratesOnceWhenReplicasStartTogether(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)

	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error {
			pool, err := postgres.Open(t.Context(), databaseURL)
			if err == nil {
				pool.Close()
			}
			return err
		})
	}

	assert.NoError(t, replicas.Wait())
}

func TestOpenNamesAddressAndSettingWhenConnectionFails(t *testing.T) {
	databaseURL, err := url.Parse(postgrestest.NewDatabaseURL(t))
	require.NoError(t, err)
	databaseURL.Path += "_missing"

	_, err = postgres.Open(t.Context(), databaseURL.String())

	require.ErrorContains(t, err, "PostgreSQL at "+databaseURL.Hostname())
	assert.ErrorContains(t, err, "DATABASE_URL")
}

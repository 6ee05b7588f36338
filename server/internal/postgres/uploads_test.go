package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/postgres"
	"tiledrop/server/internal/postgres/postgrestest"
	"tiledrop/server/internal/relay"
)

var pathHash = []byte("path")

func beginAttempt(t *testing.T, store *postgres.UploadStore, uploadID string) relay.Attempt {
	t.Helper()
	attempt, err := store.BeginAttempt(t.Context(), []byte(uploadID))
	require.NoError(t, err)
	return attempt
}

func TestUploadStoreReservesPathUntilAttemptEnds(t *testing.T) {
	store := postgres.NewUploadStore(postgrestest.NewPool(t))
	first, second := beginAttempt(t, store, "first"), beginAttempt(t, store, "second")
	require.NoError(t, store.ReservePath(t.Context(), first, 1, pathHash))
	require.ErrorIs(t, store.ReservePath(t.Context(), second, 1, pathHash), relay.ErrPathReserved)

	require.NoError(t, store.EndAttempt(t.Context(), first, false))

	assert.NoError(t, store.ReservePath(t.Context(), second, 1, pathHash))
}

func TestUploadStoreRefusesSupersededAttempt(t *testing.T) {
	store := postgres.NewUploadStore(postgrestest.NewPool(t))
	firstAttempt := beginAttempt(t, store, "upload")

	beginAttempt(t, store, "upload")

	assert.ErrorIs(t, store.ReservePath(t.Context(), firstAttempt, 1, pathHash), relay.ErrAttemptSuperseded)
}

func TestUploadStoreForgetsUploadAfter30Days(t *testing.T) {
	pool := postgrestest.NewPool(t)
	store := postgres.NewUploadStore(pool)
	_, err := pool.Exec(t.Context(), `
		INSERT INTO relay_uploads (id, attempted_at)
		VALUES ('expired', now() - interval '31 days'), ('recent', now() - interval '29 days')`)
	require.NoError(t, err)

	beginAttempt(t, store, "other")

	assert.Equal(t, 1, beginAttempt(t, store, "expired").Number)
	assert.Equal(t, 2, beginAttempt(t, store, "recent").Number)
}

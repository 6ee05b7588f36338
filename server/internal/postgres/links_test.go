package postgres_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/postgres"
	"tiledrop/server/internal/postgres/postgrestest"
)

func TestLinkStoreListsOnlyRecentlyDeletedCodes(t *testing.T) {
	pool := postgrestest.NewPool(t)
	store := postgres.NewLinkStore(pool)
	defer store.Close()
	_, err := pool.Exec(t.Context(), `
		INSERT INTO links (code, delete_token_digest, deleted_at)
		VALUES ('active', '', NULL), ('recent', '', now()), ('old', '', now() - interval '2 hours')`)
	require.NoError(t, err)

	codes, err := store.ListDeletedCodes(t.Context(), time.Hour)

	require.NoError(t, err)
	assert.Equal(t, []string{"recent"}, codes)
}

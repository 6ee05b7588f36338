package postgres

import (
	"bytes"
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"

	"tiledrop/server/internal/links"
	"tiledrop/server/internal/resource"
)

const (
	// One batch of inserts runs while the other waits for its commit.
	insertWorkerCount = 2
	// More workers make smaller batches, which cost more CPU for each lookup.
	lookupWorkerCount = 1
)

// LinkStore implements links.Store.
type LinkStore struct {
	pool    *pgxpool.Pool
	inserts *batcher[links.Link, bool]
	lookups *batcher[string, pgtype.Text]
}

// NewLinkStore returns a LinkStore, which the caller closes.
func NewLinkStore(pool *pgxpool.Pool) *LinkStore {
	store := &LinkStore{pool: pool}
	store.inserts = startBatcher(insertWorkerCount, store.insertLinks)
	store.lookups = startBatcher(lookupWorkerCount, store.findTargetURLs)
	return store
}

// Close stops the store's goroutines. No call may be running or follow.
func (s *LinkStore) Close() {
	s.inserts.close()
	s.lookups.close()
}

// InsertLink commits link, or returns false if its code is in use.
func (s *LinkStore) InsertLink(ctx context.Context, link links.Link) (bool, error) {
	isInserted, err := s.inserts.submit(ctx, link)
	return isInserted, wrapQueryError("insert link", err)
}

func (s *LinkStore) insertLinks(ctx context.Context, batch []links.Link) ([]bool, error) {
	codes, targetURLs, digests := make([]string, len(batch)), make([]string, len(batch)), make([][]byte, len(batch))
	for index, link := range batch {
		codes[index], targetURLs[index], digests[index] = link.Code, link.TargetURL, link.DeleteTokenDigest
	}
	// The order keeps two batches with the same codes from deadlocking.
	rows, _ := s.pool.Query(ctx, `
		INSERT INTO links (code, target_url, delete_token_digest)
		SELECT * FROM unnest($1::text[], $2::text[], $3::bytea[]) ORDER BY 1
		ON CONFLICT (code) DO NOTHING
		RETURNING code, delete_token_digest`, codes, targetURLs, digests)
	insertedDigests := make(map[string][]byte, len(batch))
	var code string
	var digest []byte
	_, err := pgx.ForEachRow(rows, []any{&code, &digest}, func() error {
		insertedDigests[code] = digest
		return nil
	})
	// The digest tells apart two links of this batch that have the same code.
	isInserted := make([]bool, len(batch))
	for index, link := range batch {
		isInserted[index] = bytes.Equal(insertedDigests[link.Code], link.DeleteTokenDigest)
	}
	return isInserted, err
}

// FindTargetURL returns the target of a link that is not deleted.
func (s *LinkStore) FindTargetURL(ctx context.Context, code string) (string, error) {
	targetURL, err := s.lookups.submit(ctx, code)
	if err == nil && !targetURL.Valid {
		return "", resource.ErrNotFound
	}
	return targetURL.String, wrapQueryError("select link target", err)
}

func (s *LinkStore) findTargetURLs(ctx context.Context, codes []string) ([]pgtype.Text, error) {
	// The subquery around $1 hides the length of the array. PostgreSQL would
	// otherwise plan every batch of fewer than ten codes again.
	rows, _ := s.pool.Query(ctx, `
		SELECT (SELECT target_url FROM links WHERE links.code = requested.code)
		FROM unnest((SELECT $1::text[])) WITH ORDINALITY AS requested (code, position)
		ORDER BY position`, codes)
	return pgx.CollectRows(rows, pgx.RowTo[pgtype.Text])
}

// FindDeleteTokenDigest returns the digest of a link, deleted or not.
func (s *LinkStore) FindDeleteTokenDigest(ctx context.Context, code string) ([]byte, error) {
	var digest []byte
	err := s.pool.QueryRow(ctx, `SELECT delete_token_digest FROM links WHERE code = $1`, code).Scan(&digest)
	return digest, wrapQueryError("select link token digest", err)
}

// DeleteLink erases the target of a link and keeps its code reserved.
func (s *LinkStore) DeleteLink(ctx context.Context, code string) error {
	result, err := s.pool.Exec(ctx, `UPDATE links SET target_url = NULL, deleted_at = clock_timestamp() WHERE code = $1`, code)
	if err == nil && result.RowsAffected() == 0 {
		return resource.ErrNotFound
	}
	return wrapQueryError("delete link", err)
}

// ListDeletedCodes returns the codes of the links deleted within maxAge.
func (s *LinkStore) ListDeletedCodes(ctx context.Context, maxAge time.Duration) ([]string, error) {
	rows, _ := s.pool.Query(ctx, `SELECT code FROM links WHERE deleted_at > now() - $1::interval`, maxAge)
	codes, err := pgx.CollectRows(rows, pgx.RowTo[string])
	return codes, wrapQueryError("select deleted links", err)
}

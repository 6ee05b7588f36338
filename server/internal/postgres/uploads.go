package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"tiledrop/server/internal/relay"
)

// UploadStore implements relay.Store.
type UploadStore struct {
	pool *pgxpool.Pool
}

// NewUploadStore returns an UploadStore on pool.
func NewUploadStore(pool *pgxpool.Pool) *UploadStore {
	return &UploadStore{pool: pool}
}

// BeginAttempt also deletes up to ten expired rows, more than it adds, so the
// table needs no scheduled job.
func (s *UploadStore) BeginAttempt(ctx context.Context, uploadID []byte) (relay.Attempt, error) {
	attempt := relay.Attempt{UploadID: uploadID}
	batch := newAsynchronousCommitBatch()
	batch.Queue(`
		WITH expired AS (
			DELETE FROM relay_uploads WHERE id IN (
				SELECT id FROM relay_uploads
				WHERE attempted_at < now() - interval '30 days' AND id <> $1
				ORDER BY attempted_at LIMIT 10 FOR UPDATE SKIP LOCKED
			)
		)
		INSERT INTO relay_uploads (id) VALUES ($1)
		ON CONFLICT (id) DO UPDATE SET attempt_number = relay_uploads.attempt_number + 1, attempted_at = now()
		RETURNING attempt_number, name_suffix, is_complete`,
		uploadID,
	).QueryRow(func(row pgx.Row) error {
		return row.Scan(&attempt.Number, &attempt.NameSuffix, &attempt.IsComplete)
	})
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil {
		return relay.Attempt{}, fmt.Errorf("begin upload attempt: %w", err)
	}
	return attempt, nil
}

// ReservePath records nameSuffix and pathHash for the latest attempt.
func (s *UploadStore) ReservePath(ctx context.Context, attempt relay.Attempt, nameSuffix int, pathHash []byte) error {
	result, err := s.pool.Exec(ctx, `
		UPDATE relay_uploads SET name_suffix = $3, reserved_path_hash = $4
		WHERE id = $1 AND attempt_number = $2`,
		attempt.UploadID, attempt.Number, nameSuffix, pathHash)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.ConstraintName == "relay_uploads_reserved_path_hash_key" {
		return relay.ErrPathReserved
	}
	if err != nil {
		return fmt.Errorf("reserve path with name suffix %d: %w", nameSuffix, err)
	}
	if result.RowsAffected() == 0 {
		return relay.ErrAttemptSuperseded
	}
	return nil
}

// EndAttempt releases the reservation of the latest attempt and records its outcome.
func (s *UploadStore) EndAttempt(ctx context.Context, attempt relay.Attempt, isComplete bool) error {
	batch := newAsynchronousCommitBatch()
	batch.Queue(`
		UPDATE relay_uploads SET reserved_path_hash = NULL, is_complete = $3
		WHERE id = $1 AND attempt_number = $2`,
		attempt.UploadID, attempt.Number, isComplete)
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("end upload attempt %d: %w", attempt.Number, err)
	}
	return nil
}

// newAsynchronousCommitBatch returns a batch whose commit does not wait for the
// disk. Only ReservePath must survive a database crash, because a retry can
// find the file at the destination from the name suffix alone.
func newAsynchronousCommitBatch() *pgx.Batch {
	batch := &pgx.Batch{}
	batch.Queue("SELECT set_config('synchronous_commit', 'off', true)")
	return batch
}

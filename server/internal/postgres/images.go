package postgres

import (
	"context"
	"io"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"tiledrop/server/internal/images"
)

// Image inserts hold a connection for long, so they get only this fraction of
// the pool and cannot starve redirects.
const imageInsertPoolDivisor = 4

// ImageStore implements images.Store.
type ImageStore struct {
	pool          *pgxpool.Pool
	insertPermits *semaphore.Weighted
}

// NewImageStore returns an ImageStore on pool.
func NewImageStore(pool *pgxpool.Pool) *ImageStore {
	permitCount := max(1, pool.Config().MaxConns/imageInsertPoolDivisor)
	return &ImageStore{pool: pool, insertPermits: semaphore.NewWeighted(int64(permitCount))}
}

// InsertImage commits the row, the chunks and the storage total together.
func (s *ImageStore) InsertImage(ctx context.Context, image images.Image, content io.ReaderAt, storageLimitBytes int64) (bool, error) {
	if err := s.insertPermits.Acquire(ctx, 1); err != nil {
		return false, err
	}
	defer s.insertPermits.Release(1)

	isNew := false
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx, `
			INSERT INTO images (id, format, size_bytes, object_key, delete_token_digest)
			VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (id) DO NOTHING`,
			image.ID, image.Format, image.SizeBytes, image.ObjectKey, image.DeleteTokenDigest)
		isNew = result.RowsAffected() == 1
		if err != nil || !isNew {
			return err
		}
		if !image.IsInBucket() {
			if err := insertChunks(ctx, tx, image, content); err != nil {
				return err
			}
		}
		// This comes last because it locks the one row that every insert needs.
		return addUsedBytes(ctx, tx, image.SizeBytes, storageLimitBytes)
	})
	return isNew && err == nil, wrapQueryError("insert image", err)
}

func insertChunks(ctx context.Context, tx pgx.Tx, image images.Image, content io.ReaderAt) error {
	buffer := make([]byte, image.GetChunkSize(0))
	for index := range image.CountChunks() {
		chunk := buffer[:image.GetChunkSize(index)]
		if _, err := content.ReadAt(chunk, index*images.ChunkSize); err != nil {
			return err
		}
		if _, err := tx.Exec(ctx, `INSERT INTO image_chunks (image_id, chunk_index, content) VALUES ($1, $2, $3)`, image.ID, index, chunk); err != nil {
			return err
		}
	}
	return nil
}

func addUsedBytes(ctx context.Context, tx pgx.Tx, sizeBytes, limitBytes int64) error {
	result, err := tx.Exec(ctx, `UPDATE image_storage SET used_bytes = used_bytes + $1 WHERE used_bytes + $1 <= $2`, sizeBytes, limitBytes)
	if err == nil && result.RowsAffected() == 0 {
		return images.ErrStorageFull
	}
	return err
}

// GetUsedBytes returns the size of all stored images.
func (s *ImageStore) GetUsedBytes(ctx context.Context) (int64, error) {
	var usedBytes int64
	err := s.pool.QueryRow(ctx, `SELECT used_bytes FROM image_storage`).Scan(&usedBytes)
	return usedBytes, wrapQueryError("select used image storage", err)
}

// FindImage returns an image, deleted or not.
func (s *ImageStore) FindImage(ctx context.Context, id string) (images.Image, error) {
	image := images.Image{ID: id}
	err := s.pool.QueryRow(ctx, `SELECT format, size_bytes, object_key, delete_token_digest, is_deleted FROM images WHERE id = $1`, id).
		Scan(&image.Format, &image.SizeBytes, &image.ObjectKey, &image.DeleteTokenDigest, &image.IsDeleted)
	return image, wrapQueryError("select image", err)
}

// ReadChunk returns one chunk of an image that is not in the bucket.
func (s *ImageStore) ReadChunk(ctx context.Context, id string, index int64) ([]byte, error) {
	var content []byte
	err := s.pool.QueryRow(ctx, `SELECT content FROM image_chunks WHERE image_id = $1 AND chunk_index = $2`, id, index).Scan(&content)
	return content, wrapQueryError("select image chunk", err)
}

// DeleteImage marks an image as deleted, erases its chunks and frees its share
// of the storage limit.
func (s *ImageStore) DeleteImage(ctx context.Context, id string) error {
	_, err := s.pool.Exec(ctx, `
		WITH deleted_image AS (
			UPDATE images SET is_deleted = true WHERE id = $1 AND NOT is_deleted RETURNING id, size_bytes
		), deleted_chunks AS (
			DELETE FROM image_chunks USING deleted_image WHERE image_id = deleted_image.id
		)
		UPDATE image_storage SET used_bytes = used_bytes - deleted_image.size_bytes FROM deleted_image`, id)
	return wrapQueryError("delete image", err)
}

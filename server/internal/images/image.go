package images

import (
	"context"
	"io"

	"tiledrop/server/internal/images/metadata"
)

const (
	// MaxSizeBytes is the size of the largest file that is accepted.
	MaxSizeBytes = 20 << 20
	// IDLength is the number of base62 digits in an ID, which makes 130 bits.
	IDLength = 22
	// ChunkSize is the unit in which images are stored, read and cached. It is
	// part of the stored format.
	ChunkSize = 512 << 10
)

// Image describes a stored image. Its content never changes.
type Image struct {
	ID        string
	Format    metadata.Format
	SizeBytes int64
	// ObjectKey is empty if the Store holds the content.
	ObjectKey         string
	DeleteTokenDigest []byte
	IsDeleted         bool
}

// FileName returns the last segment of the image's URL.
func (i Image) FileName() string {
	return i.ID + i.Format.Extension()
}

// IsInBucket reports whether the Bucket holds the content.
func (i Image) IsInBucket() bool {
	return i.ObjectKey != ""
}

// CountChunks returns the number of chunks in the content.
func (i Image) CountChunks() int64 {
	return (i.SizeBytes + ChunkSize - 1) / ChunkSize
}

// GetChunkSize returns ChunkSize for every index but the last.
func (i Image) GetChunkSize(index int64) int64 {
	return min(ChunkSize, i.SizeBytes-index*ChunkSize)
}

// Store persists images. It returns resource.ErrNotFound for an unknown ID.
type Store interface {
	// InsertImage returns once image, and content unless it is in the bucket,
	// are durable. It changes nothing and returns false if the ID is in use,
	// or ErrStorageFull if all images would exceed storageLimitBytes.
	InsertImage(ctx context.Context, image Image, content io.ReaderAt, storageLimitBytes int64) (bool, error)
	GetUsedBytes(ctx context.Context) (int64, error)
	// FindImage also finds a deleted image.
	FindImage(ctx context.Context, id string) (Image, error)
	ReadChunk(ctx context.Context, id string, index int64) ([]byte, error)
	DeleteImage(ctx context.Context, id string) error
}

// Bucket holds image content outside the Store.
type Bucket interface {
	PutObject(ctx context.Context, key, contentType string, content *io.SectionReader) error
	ReadRange(ctx context.Context, key string, offset, length int64) ([]byte, error)
	DeleteObject(ctx context.Context, key string) error
}

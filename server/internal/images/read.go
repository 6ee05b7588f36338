package images

import (
	"context"
	"io"
	"strings"
	"time"

	"github.com/maypok86/otter/v2"

	"tiledrop/server/internal/resource"
)

const (
	chunkCacheBytes         = 64 << 20
	chunkCacheOverheadBytes = 256
	chunkLoadTimeout        = 30 * time.Second
)

type chunkKey struct {
	imageID string
	index   int64
}

func newChunkCache() *otter.Cache[chunkKey, []byte] {
	return otter.Must(&otter.Options[chunkKey, []byte]{
		MaximumWeight: chunkCacheBytes,
		Weigher: func(_ chunkKey, chunk []byte) uint32 {
			return uint32(len(chunk) + chunkCacheOverheadBytes)
		},
	})
}

// OpenImage returns the image named fileName and a reader that loads its
// content on demand. Only content is cached: every call asks the store whether
// the image exists, so a delete takes effect at once on every replica.
func (s *Service) OpenImage(ctx context.Context, fileName string) (Image, io.ReadSeeker, error) {
	id, _, _ := strings.Cut(fileName, ".")
	image, err := s.findImage(ctx, id)
	if err != nil {
		return Image{}, nil, err
	}
	if image.IsDeleted || image.FileName() != fileName {
		return Image{}, nil, resource.ErrNotFound
	}
	reader := chunkReader(func(index int64) ([]byte, error) { return s.getChunk(ctx, image, index) })
	return image, io.NewSectionReader(reader, 0, image.SizeBytes), nil
}

func (s *Service) getChunk(ctx context.Context, image Image, index int64) ([]byte, error) {
	loader := otter.LoaderFunc[chunkKey, []byte](func(ctx context.Context, _ chunkKey) ([]byte, error) {
		ctx, cancel := context.WithTimeout(ctx, chunkLoadTimeout)
		defer cancel()
		return s.loadChunk(ctx, image, index)
	})
	return s.chunkCache.Get(ctx, chunkKey{imageID: image.ID, index: index}, loader)
}

func (s *Service) loadChunk(ctx context.Context, image Image, index int64) ([]byte, error) {
	if !image.IsInBucket() {
		return s.store.ReadChunk(ctx, image.ID, index)
	}
	if s.bucket == nil {
		return nil, errBucketNotConfigured
	}
	return s.bucket.ReadRange(ctx, image.ObjectKey, index*ChunkSize, image.GetChunkSize(index))
}

// chunkReader adapts a source of chunks to io.ReaderAt. The io.SectionReader
// around it keeps every read inside the image.
type chunkReader func(index int64) ([]byte, error)

func (getChunk chunkReader) ReadAt(buffer []byte, offset int64) (int, error) {
	count := 0
	for count < len(buffer) {
		position := offset + int64(count)
		chunk, err := getChunk(position / ChunkSize)
		if err != nil {
			return count, err
		}
		chunkOffset := int(position % ChunkSize)
		if chunkOffset >= len(chunk) {
			return count, io.ErrUnexpectedEOF
		}
		count += copy(buffer[count:], chunk[chunkOffset:])
	}
	return count, nil
}

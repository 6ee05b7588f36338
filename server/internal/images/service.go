// Package images hosts images without their metadata.
package images

import (
	"context"
	"errors"
	"time"

	"github.com/maypok86/otter/v2"

	"tiledrop/server/internal/ratelimit"
	"tiledrop/server/internal/resource"
)

const quotaPeriod = 24 * time.Hour

var errBucketNotConfigured = errors.New("image content is in a bucket, but IMAGE_S3_BUCKET is not set")

// Options configures a Service.
type Options struct {
	// Bucket receives the content of new images. If it is nil, the Store does.
	Bucket            Bucket
	DailyQuotaBytes   int
	StorageLimitBytes int64
}

// Service creates, reads and deletes images.
type Service struct {
	store             Store
	bucket            Bucket
	quota             *ratelimit.Limiter
	storageLimitBytes int64
	chunkCache        *otter.Cache[chunkKey, []byte]
}

// NewService returns a Service on store.
func NewService(store Store, options Options) *Service {
	return &Service{
		store:             store,
		bucket:            options.Bucket,
		quota:             ratelimit.NewLimiter(options.DailyQuotaBytes, quotaPeriod, time.Now),
		storageLimitBytes: options.StorageLimitBytes,
		chunkCache:        newChunkCache(),
	}
}

// DeleteImage deletes an image for the holder of its deleteToken. A repeat
// succeeds.
func (s *Service) DeleteImage(ctx context.Context, id, deleteToken string) error {
	image, err := s.findImage(ctx, id)
	if err != nil {
		return err
	}
	if !resource.MatchesToken(image.DeleteTokenDigest, deleteToken) {
		return resource.ErrInvalidToken
	}
	return s.eraseImage(ctx, image)
}

// ForceDeleteImage deletes an image without its token, for an operator.
func (s *Service) ForceDeleteImage(ctx context.Context, id string) error {
	image, err := s.findImage(ctx, id)
	if err != nil {
		return err
	}
	return s.eraseImage(ctx, image)
}

func (s *Service) findImage(ctx context.Context, id string) (Image, error) {
	if !resource.IsValidID(id, IDLength) {
		return Image{}, resource.ErrNotFound
	}
	return s.store.FindImage(ctx, id)
}

// eraseImage updates the store first, so the image stops being served even if
// the bucket fails. A repeat then deletes the object.
func (s *Service) eraseImage(ctx context.Context, image Image) error {
	if err := s.store.DeleteImage(ctx, image.ID); err != nil {
		return err
	}
	if !image.IsInBucket() {
		return nil
	}
	if s.bucket == nil {
		return errBucketNotConfigured
	}
	return s.bucket.DeleteObject(ctx, image.ObjectKey)
}

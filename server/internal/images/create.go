package images

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"tiledrop/server/internal/images/metadata"
	"tiledrop/server/internal/resource"
)

// ErrStorageFull means that the image would exceed the storage limit.
var ErrStorageFull = errors.New("stored images have reached IMAGE_STORAGE_LIMIT_MIB")

// QuotaError means that the image would exceed the client's daily quota.
type QuotaError struct {
	RetryAfter time.Duration
}

func (e QuotaError) Error() string {
	return fmt.Sprintf("daily image quota exceeded for the next %s", e.RetryAfter)
}

// Upload is a request to host an image.
type Upload struct {
	// Content is read to its end. The caller limits it to MaxSizeBytes.
	Content        io.Reader
	ClientID       string
	IdempotencyKey string
}

// CreateImage stores upload without its metadata. With the idempotency key and
// content of an earlier call, it returns that call's result and stores nothing.
func (s *Service) CreateImage(ctx context.Context, upload Upload) (image Image, deleteToken string, err error) {
	// Buffering on disk keeps a slow client from holding memory or a database
	// connection.
	file, err := createAnonymousFile()
	if err != nil {
		return Image{}, "", err
	}
	defer file.Close()

	format, err := metadata.Strip(file, upload.Content)
	if err != nil {
		return Image{}, "", err
	}
	digest, sizeBytes, err := hashFile(file)
	if err != nil {
		return Image{}, "", err
	}
	identity := resource.DeriveIdentity(upload.IdempotencyKey, fmt.Appendf(nil, "image %x", digest), IDLength)
	image = Image{ID: identity.ID, Format: format, SizeBytes: sizeBytes, DeleteTokenDigest: resource.HashToken(identity.DeleteToken)}

	_, err = s.store.FindImage(ctx, image.ID)
	if errors.Is(err, resource.ErrNotFound) {
		err = s.saveImage(ctx, image, file, upload.ClientID)
	}
	return image, identity.DeleteToken, err
}

func (s *Service) saveImage(ctx context.Context, image Image, content io.ReaderAt, clientID string) error {
	// The store enforces the limit too, but only after the content is written.
	usedBytes, err := s.store.GetUsedBytes(ctx)
	if err != nil {
		return err
	}
	if usedBytes+image.SizeBytes > s.storageLimitBytes {
		return ErrStorageFull
	}
	if retryAfter, ok := s.quota.TakeTokens(clientID, int(image.SizeBytes)); !ok {
		return QuotaError{RetryAfter: retryAfter}
	}
	if s.bucket != nil {
		return s.saveImageInBucket(ctx, image, content)
	}
	_, err = s.store.InsertImage(ctx, image, content, s.storageLimitBytes)
	return err
}

// saveImageInBucket writes the object first, so no row refers to a missing one.
func (s *Service) saveImageInBucket(ctx context.Context, image Image, content io.ReaderAt) error {
	// Concurrent repeats share the ID. With a key of its own, each can delete
	// its object without touching the one that was recorded.
	image.ObjectKey = image.ID + "-" + rand.Text()
	if err := s.bucket.PutObject(ctx, image.ObjectKey, image.Format.ContentType(), io.NewSectionReader(content, 0, image.SizeBytes)); err != nil {
		return err
	}
	isInserted, err := s.store.InsertImage(ctx, image, content, s.storageLimitBytes)
	// After any other error the commit may have succeeded, so the object stays.
	isUnreferenced := errors.Is(err, ErrStorageFull) || (err == nil && !isInserted)
	if isUnreferenced {
		return errors.Join(err, s.bucket.DeleteObject(ctx, image.ObjectKey))
	}
	return err
}

// createAnonymousFile returns a file without a name, so that not even a crash
// leaves it behind.
func createAnonymousFile() (*os.File, error) {
	file, err := os.CreateTemp("", "tiledrop-image-")
	if err != nil {
		return nil, err
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

func hashFile(file io.ReadSeeker) (digest []byte, sizeBytes int64, err error) {
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return nil, 0, err
	}
	hash := sha256.New()
	sizeBytes, err = io.Copy(hash, file)
	return hash.Sum(nil), sizeBytes, err
}

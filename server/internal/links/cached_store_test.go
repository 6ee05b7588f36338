package links_test

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/links"
	"tiledrop/server/internal/resource"
)

const (
	storedCode       = "aB3dE5fG"
	maxStaleDuration = 5 * time.Second
)

// fakeStore holds the one link with storedCode.
type fakeStore struct {
	links.Store
	lookupDuration time.Duration
	lookupCount    atomic.Int64
	isDeleted      atomic.Bool
	isPollStalled  atomic.Bool
}

func (s *fakeStore) FindTargetURL(context.Context, string) (string, error) {
	s.lookupCount.Add(1)
	if s.isDeleted.Load() {
		return "", resource.ErrNotFound
	}
	advanceClock(s.lookupDuration)
	return "https://example.org/a", nil
}

func (s *fakeStore) DeleteLink(context.Context, string) error {
	s.isDeleted.Store(true)
	return nil
}

func (s *fakeStore) ListDeletedCodes(ctx context.Context, _ time.Duration) ([]string, error) {
	if s.isPollStalled.Load() {
		<-ctx.Done()
		return nil, ctx.Err()
	}
	if s.isDeleted.Load() {
		return []string{storedCode}, nil
	}
	return nil, nil
}

// advanceClock takes no real time, because the tests run on synctest's clock.
func advanceClock(duration time.Duration) {
	time.Sleep(duration)
}

func runWithCache(t *testing.T, test func(*testing.T, *links.CachedStore, *fakeStore)) {
	synctest.Test(t, func(t *testing.T) {
		store := &fakeStore{}
		cache := links.NewCachedStore(store)
		defer cache.Close()
		test(t, cache, store)
	})
}

func followLink(t *testing.T, cache *links.CachedStore) error {
	_, err := cache.FindTargetURL(t.Context(), storedCode)
	return err
}

func TestCacheLooksUpUnchangedLinkOnce(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *links.CachedStore, store *fakeStore) {
		require.NoError(t, followLink(t, cache))
		advanceClock(time.Hour)

		require.NoError(t, followLink(t, cache))

		assert.EqualValues(t, 1, store.lookupCount.Load())
	})
}

func TestCacheDoesNotKeepMissingLink(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *links.CachedStore, store *fakeStore) {
		store.isDeleted.Store(true)
		require.ErrorIs(t, followLink(t, cache), resource.ErrNotFound)

		store.isDeleted.Store(false)

		assert.NoError(t, followLink(t, cache))
	})
}

func TestCacheEvictsLinkDeletedElsewhereWithin5Seconds(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *links.CachedStore, store *fakeStore) {
		require.NoError(t, followLink(t, cache))

		store.isDeleted.Store(true)
		advanceClock(maxStaleDuration)

		assert.ErrorIs(t, followLink(t, cache), resource.ErrNotFound)
	})
}

func TestCacheEvictsLinkWithin5SecondsWhenPollStalls(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *links.CachedStore, store *fakeStore) {
		require.NoError(t, followLink(t, cache))

		store.isPollStalled.Store(true)
		store.isDeleted.Store(true)
		advanceClock(maxStaleDuration)

		assert.ErrorIs(t, followLink(t, cache), resource.ErrNotFound)
	})
}

func TestCacheDiscardsLookupThatOverlapsDelete(t *testing.T) {
	runWithCache(t, func(t *testing.T, cache *links.CachedStore, store *fakeStore) {
		store.lookupDuration = time.Millisecond
		lookupResult := make(chan error)
		go func() { lookupResult <- followLink(t, cache) }()
		synctest.Wait()

		require.NoError(t, cache.DeleteLink(t.Context(), storedCode))
		<-lookupResult

		assert.ErrorIs(t, followLink(t, cache), resource.ErrNotFound)
	})
}

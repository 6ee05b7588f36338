package links

import (
	"context"
	"sync"
	"time"
)

const (
	// Two polls bound how long a replica serves a link that was deleted
	// elsewhere, so together they must take less than 5 s.
	deletionPollInterval = time.Second
	deletionPollTimeout  = 2 * time.Second
	// deletionPollOverlap covers the delay between the timestamp of a deletion
	// and its commit.
	deletionPollOverlap = time.Minute
)

// CachedStore keeps the targets of followed links in memory, and polls
// its Store for the links that other processes delete.
type CachedStore struct {
	Store
	cache       *targetCache
	stopPolling context.CancelFunc
	poller      sync.WaitGroup
}

// NewCachedStore returns a cache in front of store, which the caller closes.
func NewCachedStore(store Store) *CachedStore {
	ctx, cancel := context.WithCancel(context.Background())
	cachedStore := &CachedStore{Store: store, cache: newTargetCache(), stopPolling: cancel}
	cachedStore.poller.Go(func() { cachedStore.pollDeletions(ctx) })
	return cachedStore
}

// Close stops the polling. No call may follow.
func (s *CachedStore) Close() {
	s.stopPolling()
	s.poller.Wait()
}

// FindTargetURL does not cache a missing link, because any replica may create it.
func (s *CachedStore) FindTargetURL(ctx context.Context, code string) (string, error) {
	return s.cache.getOrLoad(code, func() (string, error) { return s.Store.FindTargetURL(ctx, code) })
}

// DeleteLink evicts the link even after an error, because the delete may have
// been committed.
func (s *CachedStore) DeleteLink(ctx context.Context, code string) error {
	defer s.cache.invalidateCode(code)
	return s.Store.DeleteLink(ctx, code)
}

func (s *CachedStore) pollDeletions(ctx context.Context) {
	ticks := time.Tick(deletionPollInterval)
	previousPollTime := time.Now()
	for {
		select {
		case <-ctx.Done():
			return
		case pollTime := <-ticks:
			s.evictDeletedLinks(ctx, time.Since(previousPollTime)+deletionPollOverlap)
			previousPollTime = pollTime
		}
	}
}

func (s *CachedStore) evictDeletedLinks(ctx context.Context, maxAge time.Duration) {
	ctx, cancel := context.WithTimeout(ctx, deletionPollTimeout)
	defer cancel()
	codes, err := s.ListDeletedCodes(ctx, maxAge)
	if err != nil {
		// Without an answer from the store, any link may have been deleted.
		s.cache.invalidateAll()
		return
	}
	for _, code := range codes {
		s.cache.invalidateCode(code)
	}
}

package links

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

const fittingEntryCount = 100

func overfillCache(cache *targetCache) {
	targetURL := strings.Repeat("a", maxCacheBytes/fittingEntryCount-cacheEntryOverheadBytes)
	for index := range 3 * fittingEntryCount {
		_, _ = cache.getOrLoad(strconv.Itoa(index), func() (string, error) { return targetURL, nil })
	}
}

func TestCacheEvictsBeyondItsSizeLimit(t *testing.T) {
	cache := newTargetCache()

	overfillCache(cache)

	assert.Equal(t, fittingEntryCount, len(cache.targetURLs))
}

func TestCacheRegainsItsCapacityAfterInvalidation(t *testing.T) {
	cache := newTargetCache()
	overfillCache(cache)
	cache.invalidateAll()

	overfillCache(cache)

	assert.Equal(t, fittingEntryCount, len(cache.targetURLs))
}

package links

import (
	"strings"
	"sync"
)

const (
	maxCacheBytes           = 20 << 20
	cacheEntryOverheadBytes = 128
)

// targetCache maps codes to target URLs, and evicts at random when it is full.
// The bookkeeping of a cache library would slow the redirects that miss.
type targetCache struct {
	mutex      sync.RWMutex
	targetURLs map[string]string
	sizeBytes  int
	// version changes with every invalidation.
	version uint64
}

func newTargetCache() *targetCache {
	return &targetCache{targetURLs: map[string]string{}}
}

// getOrLoad caches the result of load, unless it is an error.
func (c *targetCache) getOrLoad(code string, load func() (string, error)) (string, error) {
	c.mutex.RLock()
	targetURL, isCached := c.targetURLs[code]
	versionBeforeLoad := c.version
	c.mutex.RUnlock()
	if isCached {
		return targetURL, nil
	}
	targetURL, err := load()
	if err != nil {
		return "", err
	}

	c.mutex.Lock()
	defer c.mutex.Unlock()
	// A load that overlaps an invalidation may have read a link that is now deleted.
	if c.version == versionBeforeLoad {
		c.addEntry(code, targetURL)
	}
	return targetURL, nil
}

func (c *targetCache) invalidateCode(code string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.version++
	c.removeEntry(code)
}

func (c *targetCache) invalidateAll() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.version++
	c.sizeBytes = 0
	clear(c.targetURLs)
}

// addEntry requires the mutex.
func (c *targetCache) addEntry(code, targetURL string) {
	c.removeEntry(code)
	c.sizeBytes += len(targetURL) + cacheEntryOverheadBytes
	// The iteration of a map starts at a random entry.
	for evictedCode := range c.targetURLs {
		if c.sizeBytes <= maxCacheBytes {
			break
		}
		c.removeEntry(evictedCode)
	}
	// The clone keeps the map from retaining the request line around code.
	c.targetURLs[strings.Clone(code)] = targetURL
}

// removeEntry requires the mutex.
func (c *targetCache) removeEntry(code string) {
	if targetURL, isCached := c.targetURLs[code]; isCached {
		c.sizeBytes -= len(targetURL) + cacheEntryOverheadBytes
		delete(c.targetURLs, code)
	}
}

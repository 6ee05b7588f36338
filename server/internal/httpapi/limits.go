package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/ratelimit"
)

const (
	minIdempotencyKeyLength = 16
	maxIdempotencyKeyLength = 255

	ipv6SubscriberPrefixBits = 64
	busyRetryDelay           = 5 * time.Second

	// maxConcurrentDownloads bounds memory: each download may hold one chunk.
	maxConcurrentDownloads = 1024
)

// getClientID returns the key under which a client is limited: its IPv4
// address, or its IPv6 network, because one subscriber holds a whole /64.
func getClientID(c *gin.Context) string {
	address, _ := netip.ParseAddr(c.ClientIP())
	address = address.Unmap()
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
	}
	return address.String()
}

func isWriteRequest(request *http.Request) bool {
	return request.Method == http.MethodPost || request.Method == http.MethodDelete
}

func limitWriteRate(limiter *ratelimit.Limiter) gin.HandlerFunc {
	return func(c *gin.Context) {
		if !isWriteRequest(c.Request) {
			return
		}
		if retryAfter, ok := limiter.TakeTokens(getClientID(c), 1); !ok {
			setRetryAfter(c, retryAfter)
			writeError(c, http.StatusTooManyRequests, api.ErrorCodeRateLimited, "Too many requests. Wait a minute and try again.")
		}
	}
}

// limitConcurrency lets routes share maxCount requests at a time.
func limitConcurrency(maxCount int, routes ...string) gin.HandlerFunc {
	semaphore := ratelimit.NewSemaphore(maxCount)
	return func(c *gin.Context) {
		if !slices.Contains(routes, c.FullPath()) {
			return
		}
		clientID := getClientID(c)
		if !semaphore.TryAcquire(clientID) {
			setRetryAfter(c, busyRetryDelay)
			writeError(c, http.StatusServiceUnavailable, api.ErrorCodeServerBusy, "The server is busy. Try again in a moment.")
			return
		}
		defer semaphore.Release(clientID)
		c.Next()
	}
}

// validateIdempotencyKey refuses a key that is short enough to be guessed or
// to be chosen by two clients.
func validateIdempotencyKey(c *gin.Context) {
	length := len(c.GetHeader("Idempotency-Key"))
	if length > 0 && (length < minIdempotencyKeyLength || length > maxIdempotencyKeyLength) {
		writeError(c, http.StatusBadRequest, api.ErrorCodeInvalidRequest, "Idempotency-Key must have 16 to 255 characters, such as a random UUID.")
	}
}

package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tiledrop/server/internal/ratelimit"
)

func createDrainedLimiter(now *time.Time) *ratelimit.Limiter {
	limiter := ratelimit.NewLimiter(60, time.Minute, func() time.Time { return *now })
	limiter.TakeTokens("client", 60)
	return limiter
}

func TestLimiterReportsTimeUntilEnoughTokens(t *testing.T) {
	now := time.Now()

	retryAfter, ok := createDrainedLimiter(&now).TakeTokens("client", 5)

	assert.False(t, ok)
	assert.Equal(t, 5*time.Second, retryAfter)
}

func TestLimiterAllowsRetryAfterReportedDelay(t *testing.T) {
	now := time.Now()
	limiter := createDrainedLimiter(&now)
	retryAfter, _ := limiter.TakeTokens("client", 5)
	now = now.Add(retryAfter)

	_, ok := limiter.TakeTokens("client", 5)

	assert.True(t, ok)
}

func TestLimiterChargesForcedTokensToEmptyBucket(t *testing.T) {
	now := time.Now()
	limiter := createDrainedLimiter(&now)

	limiter.ForceTakeTokens("client", 9)

	assert.Equal(t, 10*time.Second, limiter.GetDelay("client", 1))
}

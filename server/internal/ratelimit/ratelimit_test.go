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

func TestSemaphoreGivesOneClientHalfOfPermits(t *testing.T) {
	semaphore := ratelimit.NewSemaphore(4)

	actual := []bool{semaphore.TryAcquire("a"), semaphore.TryAcquire("a"), semaphore.TryAcquire("a"), semaphore.TryAcquire("b")}

	assert.Equal(t, []bool{true, true, false, true}, actual)
}

func TestSemaphoreRefusesBeyondCapacity(t *testing.T) {
	semaphore := ratelimit.NewSemaphore(2)

	actual := []bool{semaphore.TryAcquire("a"), semaphore.TryAcquire("b"), semaphore.TryAcquire("c")}

	assert.Equal(t, []bool{true, true, false}, actual)
}

func TestSemaphoreReusesReleasedPermit(t *testing.T) {
	semaphore := ratelimit.NewSemaphore(1)
	semaphore.TryAcquire("a")

	semaphore.Release("a")

	assert.True(t, semaphore.TryAcquire("a"))
}

package ratelimit_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tiledrop/server/internal/ratelimit"
)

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

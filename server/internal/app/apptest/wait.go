package apptest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"
)

const (
	// WaitTimeout is below the default IDLE_TIMEOUT, so that a test cannot pass
	// through that timeout by accident.
	WaitTimeout  = 25 * time.Second
	pollInterval = 10 * time.Millisecond
)

// WaitUntil fails the test unless condition becomes true within WaitTimeout.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, WaitTimeout, pollInterval)
}

// RecordGoroutines returns a function that fails the test unless all goroutines
// started after this call end within WaitTimeout.
func RecordGoroutines(t testing.TB) (waitForNewGoroutines func()) {
	ignoreExisting := goleak.IgnoreCurrent()
	return func() {
		t.Helper()
		require.EventuallyWithT(t, func(collect *assert.CollectT) {
			assert.NoError(collect, goleak.Find(ignoreExisting))
		}, WaitTimeout, pollInterval)
	}
}

// Package ratelimit bounds what each client may use. Its state lives in the
// memory of one replica, so no client address is ever stored.
package ratelimit

import (
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/time/rate"
)

const maxClientCount = 100_000

// Limiter keeps one token bucket for each client.
type Limiter struct {
	capacity   int
	refillRate rate.Limit
	now        func() time.Time
	buckets    *otter.Cache[string, *rate.Limiter]
}

// NewLimiter returns a Limiter whose buckets hold capacity tokens and refill
// completely within period.
func NewLimiter(capacity int, period time.Duration, now func() time.Time) *Limiter {
	return &Limiter{
		capacity:   capacity,
		refillRate: rate.Limit(float64(capacity) / period.Seconds()),
		now:        now,
		buckets:    otter.Must(&otter.Options[string, *rate.Limiter]{MaximumSize: maxClientCount}),
	}
}

// TakeTokens removes count tokens from the bucket of clientID. If it holds too
// few, it removes none and returns the time until it holds enough.
func (l *Limiter) TakeTokens(clientID string, count int) (retryAfter time.Duration, ok bool) {
	if l.getBucket(clientID).AllowN(l.now(), count) {
		return 0, true
	}
	return l.GetDelay(clientID, count), false
}

// ForceTakeTokens removes count tokens from the bucket of clientID, even if that
// leaves a negative number. It charges for work that has already been done.
func (l *Limiter) ForceTakeTokens(clientID string, count int) {
	l.getBucket(clientID).ReserveN(l.now(), count)
}

// GetDelay returns the time until the bucket of clientID holds count tokens,
// which is zero if it does now. It removes none.
func (l *Limiter) GetDelay(clientID string, count int) time.Duration {
	missingTokens := max(0, float64(count)-l.getBucket(clientID).TokensAt(l.now()))
	return time.Duration(missingTokens / float64(l.refillRate) * float64(time.Second))
}

func (l *Limiter) getBucket(clientID string) *rate.Limiter {
	bucket, _ := l.buckets.ComputeIfAbsent(clientID, func() (*rate.Limiter, bool) {
		return rate.NewLimiter(l.refillRate, l.capacity), false
	})
	return bucket
}

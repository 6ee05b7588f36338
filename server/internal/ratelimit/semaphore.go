package ratelimit

import "sync"

// Semaphore bounds concurrent operations. One client may hold at most half of
// the permits, so that it cannot starve the others.
type Semaphore struct {
	capacity int

	mutex        sync.Mutex
	totalCount   int
	clientCounts map[string]int
}

// NewSemaphore returns a Semaphore with capacity permits.
func NewSemaphore(capacity int) *Semaphore {
	return &Semaphore{capacity: capacity, clientCounts: map[string]int{}}
}

// TryAcquire takes a permit for clientID, or returns false without waiting.
func (s *Semaphore) TryAcquire(clientID string) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.totalCount >= s.capacity || s.clientCounts[clientID] >= max(1, s.capacity/2) {
		return false
	}
	s.totalCount++
	s.clientCounts[clientID]++
	return true
}

// Release returns a permit that clientID acquired.
func (s *Semaphore) Release(clientID string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.totalCount--
	s.clientCounts[clientID]--
	if s.clientCounts[clientID] == 0 {
		delete(s.clientCounts, clientID)
	}
}

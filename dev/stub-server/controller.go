package main

import (
	"context"
	"io"
	"net/http"
	"sync"
	"time"
)

// counts is the body of GET /control.
type counts struct {
	RequestCount int            `json:"requestCount"`
	PendingCount int            `json:"pendingCount"`
	RouteCounts  map[string]int `json:"routeCounts"`
}

type controller struct {
	mutex  sync.Mutex
	fault  fault
	counts counts
	// resetSignal is closed and replaced by each reset.
	resetSignal chan struct{}
}

func newController() *controller {
	return &controller{counts: counts{RouteCounts: map[string]int{}}, resetSignal: make(chan struct{})}
}

func (c *controller) setFault(writer http.ResponseWriter, request *http.Request) {
	parsed, err := parseFault(request.Body)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.fault = parsed
	writer.WriteHeader(http.StatusNoContent)
}

func (c *controller) resetState(writer http.ResponseWriter, _ *http.Request) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.fault = fault{}
	c.counts.RequestCount = 0
	clear(c.counts.RouteCounts)
	close(c.resetSignal)
	c.resetSignal = make(chan struct{})
	writer.WriteHeader(http.StatusNoContent)
}

func (c *controller) reportCounts(writer http.ResponseWriter, _ *http.Request) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	writeJSON(writer, http.StatusOK, c.counts)
}

func (c *controller) injectFault(next http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		active, resetSignal := c.recordRequest(request.Pattern)
		// Browsers and Android read a response only after sending the body.
		_, _ = io.Copy(io.Discard, request.Body)
		switch active.Mode {
		case modeDrop:
			panic(http.ErrAbortHandler)
		case modeRefuse:
			writeJSON(writer, active.Status, map[string]string{"code": active.Code, "message": active.Message})
			return
		case modeDelay:
			c.delayRequest(request.Context(), time.Duration(active.DelayMs)*time.Millisecond, resetSignal)
		}
		next(writer, request)
	}
}

// recordRequest counts a request and returns the fault that applies to it.
func (c *controller) recordRequest(route string) (fault, <-chan struct{}) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.counts.RequestCount++
	c.counts.RouteCounts[route]++
	active := c.fault
	if active.Count == 1 {
		c.fault = fault{}
	} else if active.Count > 1 {
		c.fault.Count--
	}
	return active, c.resetSignal
}

func (c *controller) delayRequest(ctx context.Context, delay time.Duration, resetSignal <-chan struct{}) {
	c.addPendingCount(1)
	defer c.addPendingCount(-1)
	select {
	case <-time.After(delay):
	case <-resetSignal:
	case <-ctx.Done():
	}
}

func (c *controller) addPendingCount(delta int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.counts.PendingCount += delta
}

package main

import (
	"os"
	"runtime/debug"
)

const (
	// Serving links needs so small a heap that the runtime's default of 100
	// collects many times a second.
	defaultGCPercent = 200
	// This soft limit keeps that percentage from tripling a full image cache.
	defaultMemoryLimitBytes = 224 << 20
)

// configureGarbageCollector applies the defaults unless the operator set others.
func configureGarbageCollector() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
}

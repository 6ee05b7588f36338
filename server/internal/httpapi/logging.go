package httpapi

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
)

type recordedErrorKey struct{}

// recordError adds err to the request's log line, unless the client has left.
// err must hold no secret, target URL or file name. c.Errors is never logged,
// because Gin adds failed writes to it, which name the client address.
func recordError(c *gin.Context, err error) {
	if c.Request.Context().Err() == nil {
		c.Set(recordedErrorKey{}, err.Error())
	}
}

// logRequests logs writes and failures. It records the route pattern, because
// the path, the headers and the client address are private.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		errorText := c.GetString(recordedErrorKey{})
		if errorText == "" && !isWriteRequest(c.Request) {
			return
		}
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startTime)),
		}
		if errorText != "" {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", errorText))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics gives Gin no writer, because Gin would print the headers.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		writeUnexpectedError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tiledrop/server/internal/api"
)

const healthTimeout = 2 * time.Second

// Pinger reports whether the database answers.
type Pinger interface {
	Ping(ctx context.Context) error
}

func (h *handlers) GetHealth(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), healthTimeout)
	defer cancel()
	if err := h.Database.Ping(ctx); err != nil {
		recordError(c, err)
		setRetryAfter(c, busyRetryDelay)
		writeError(c, http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "The server cannot reach its database.")
		return
	}
	c.String(http.StatusOK, "ok\n")
}

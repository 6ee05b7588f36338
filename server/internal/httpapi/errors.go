package httpapi

import (
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"tiledrop/server/internal/api"
)

// writeError ends the request with a message that the app shows to the user.
func writeError(c *gin.Context, status int, code api.ErrorCode, message string) {
	writeErrorBody(c, status, api.Error{Code: code, Message: message})
}

func writeErrorBody(c *gin.Context, status int, body api.Error) {
	if c.Request.ContentLength != 0 {
		// Without this header net/http waits for the unread request body
		// before it sends the response.
		c.Header("Connection", "close")
	}
	// Unlike c.JSON, c.Data sets Content-Length, so the client has the whole
	// response while the request body is still being discarded.
	encoded, _ := json.Marshal(body)
	c.Data(status, "application/json; charset=utf-8", encoded)
	c.Abort()
}

// writeUnexpectedError logs err and ends the request with a status that the app
// retries.
func writeUnexpectedError(c *gin.Context, err error) {
	if errors.Is(err, errBodyInterrupted) || c.Request.Context().Err() != nil {
		setRetryAfter(c, time.Second)
		writeError(c, http.StatusServiceUnavailable, api.ErrorCodeUploadInterrupted, "The upload was interrupted. Check your connection and try again.")
		return
	}
	recordError(c, err)
	writeError(c, http.StatusInternalServerError, api.ErrorCodeInternalError, "Something went wrong on the server. Try again in a moment.")
}

func setRetryAfter(c *gin.Context, delay time.Duration) {
	c.Header("Retry-After", strconv.Itoa(max(1, int(math.Ceil(delay.Seconds())))))
}

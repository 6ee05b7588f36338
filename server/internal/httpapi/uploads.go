package httpapi

import (
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/ratelimit"
	"tiledrop/server/internal/relay"
)

const (
	maxFailedLoginCount = 20
	failedLoginPeriod   = 10 * time.Minute
)

func newFailedLoginLimiter() *ratelimit.Limiter {
	return ratelimit.NewLimiter(maxFailedLoginCount, failedLoginPeriod, time.Now)
}

func (h *handlers) UploadToS3(c *gin.Context, params api.UploadToS3Params) {
	if err := h.relayRequest(c, params, relay.ParseS3Destination); err != nil {
		h.writeRelayError(c, err)
	}
}

func (h *handlers) UploadToSFTP(c *gin.Context, params api.UploadToSFTPParams) {
	if err := h.relayRequest(c, api.UploadToS3Params(params), relay.ParseSFTPDestination); err != nil {
		h.writeRelayError(c, err)
	}
}

// relayRequest writes the response, unless it returns an error.
func (h *handlers) relayRequest(
	c *gin.Context, params api.UploadToS3Params, parseDestination func(authorization string) (relay.Destination, error),
) error {
	if delay := h.failedLogins.GetDelay(getClientID(c), 1); delay > 0 {
		setRetryAfter(c, delay)
		return &relay.Error{
			Code:    api.ErrorCodeTooManyFailedLogins,
			Message: "Too many logins were refused. Check the destination's password or key, and try again in a few minutes.",
		}
	}
	destination, err := parseDestination(c.GetHeader("Authorization"))
	if err != nil {
		return err
	}

	switch {
	case !params.Probe && !params.Check:
		return h.relayFile(c, params, destination)
	case c.Request.ContentLength > 0:
		return &relay.Error{Code: api.ErrorCodeInvalidRequest, Message: "A connection test can't carry a file."}
	case params.Probe:
		err = h.Relay.ProbeDestination(c.Request.Context(), destination)
	default:
		err = h.Relay.CheckCredentials(c.Request.Context(), destination)
	}
	if err == nil {
		c.Status(http.StatusNoContent)
	}
	return err
}

func (h *handlers) relayFile(c *gin.Context, params api.UploadToS3Params, destination relay.Destination) error {
	size := c.Request.ContentLength
	if size < 0 {
		return &relay.Error{Code: api.ErrorCodeLengthRequired, Message: "The upload must state the file's size."}
	}
	if size > relay.MaxFileBytes {
		return &relay.Error{Code: api.ErrorCodeTooLarge, Message: "Files over 5 GB can't be uploaded."}
	}
	name, err := relay.ParseFileName(params.XFileName)
	if err != nil {
		return err
	}

	result, err := h.Relay.UploadFile(c.Request.Context(), destination, relay.Upload{
		Name:           name,
		Size:           size,
		Body:           c.Request.Body,
		IdempotencyKey: params.IdempotencyKey,
	})
	if err != nil {
		return err
	}
	discardUnreadFile(c)
	c.JSON(http.StatusOK, result)
	return nil
}

func (h *handlers) writeRelayError(c *gin.Context, err error) {
	relayError, ok := errors.AsType[*relay.Error](err)
	if !ok {
		writeUnexpectedError(c, err)
		return
	}
	if relayError.Code == api.ErrorCodeAuthenticationFailed || relayError.Code == api.ErrorCodePassphraseIncorrect {
		h.failedLogins.ForceTakeTokens(getClientID(c), 1)
	}

	status := getRelayStatus(relayError.Code)
	writeErrorBody(c, status, api.Error{Code: relayError.Code, Message: relayError.Message, HostKey: relayError.HostKey})
	if status == http.StatusUnprocessableEntity {
		c.Writer.Flush()
		discardUnreadFile(c)
	}
}

// discardUnreadFile lets a client that reads the response only after it has
// written the whole body, as Android does, receive a final answer.
func discardUnreadFile(c *gin.Context) {
	_, _ = io.CopyN(io.Discard, c.Request.Body, c.Request.ContentLength)
}

func getRelayStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeInvalidRequest, api.ErrorCodeInvalidDestination, api.ErrorCodeInvalidFileName:
		return http.StatusBadRequest
	case api.ErrorCodeLengthRequired:
		return http.StatusLengthRequired
	case api.ErrorCodeTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeTooManyFailedLogins:
		return http.StatusTooManyRequests
	case api.ErrorCodeDestinationUnavailable:
		return http.StatusBadGateway
	case api.ErrorCodeUploadConflict:
		return http.StatusServiceUnavailable
	case api.ErrorCodeDestinationTimeout:
		return http.StatusGatewayTimeout
	default:
		return http.StatusUnprocessableEntity
	}
}

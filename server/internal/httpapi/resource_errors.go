package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/images"
	"tiledrop/server/internal/images/metadata"
	"tiledrop/server/internal/links"
	"tiledrop/server/internal/resource"
)

var resourceErrorResponses = []struct {
	cause   error
	status  int
	code    api.ErrorCode
	message string
}{
	{resource.ErrNotFound, http.StatusNotFound, api.ErrorCodeNotFound, "This link doesn’t exist."},
	{resource.ErrInvalidToken, http.StatusForbidden, api.ErrorCodeInvalidToken, "Only the device that created this link can delete it."},

	{errInvalidShortenBody, http.StatusBadRequest, api.ErrorCodeInvalidRequest, `Send the link as JSON, such as {"url": "https://example.org"}.`},
	{links.ErrTargetNotHTTP, http.StatusBadRequest, api.ErrorCodeInvalidURL, "This isn’t a valid web link. It must start with http:// or https:// and name a site."},
	{links.ErrTargetTooLong, http.StatusBadRequest, api.ErrorCodeInvalidURL, "This link is longer than 2,048 characters."},
	{links.ErrTargetHasCredentials, http.StatusBadRequest, api.ErrorCodeInvalidURL, "This link contains a user name or password. Remove it and try again."},
	{links.ErrTargetCharacter, http.StatusBadRequest, api.ErrorCodeInvalidURL, "This link contains a space, a line break or an invisible character."},

	{errFilePartMissing, http.StatusBadRequest, api.ErrorCodeInvalidRequest, `Send the image as multipart/form-data in a field named "file".`},
	{errImageTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge, "This image is larger than 20 MB. Resize it and try again."},
	{metadata.ErrUnsupportedFormat, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedImage, "Only JPEG, PNG, WebP and GIF images can be hosted."},
	{metadata.ErrMalformed, http.StatusUnprocessableEntity, api.ErrorCodeInvalidImage, "This image is damaged or incomplete."},
	{metadata.ErrTooManyPixels, http.StatusUnprocessableEntity, api.ErrorCodeTooLarge, "This image has more than 250 megapixels, or more than 65,535 pixels on a side. Resize it and try again."},
	{images.ErrStorageFull, http.StatusInsufficientStorage, api.ErrorCodeStorageFull, "The image host is full. Try again later."},
}

// writeResourceError ends a failed request about a link or an image.
func writeResourceError(c *gin.Context, err error) {
	if quotaError, ok := errors.AsType[images.QuotaError](err); ok {
		setRetryAfter(c, quotaError.RetryAfter)
		writeError(c, http.StatusTooManyRequests, api.ErrorCodeQuotaExceeded, "You’ve reached the daily limit for hosted images. Try again later.")
		return
	}
	for _, response := range resourceErrorResponses {
		if !errors.Is(err, response.cause) {
			continue
		}
		if response.status >= http.StatusInternalServerError {
			recordError(c, err)
		}
		writeError(c, response.status, response.code, response.message)
		return
	}
	writeUnexpectedError(c, err)
}

func isMaxBytesError(err error) bool {
	_, ok := errors.AsType[*http.MaxBytesError](err)
	return ok
}

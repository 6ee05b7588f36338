package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/links"
)

// maxShortenBodyBytes holds the longest URL with every character escaped.
const maxShortenBodyBytes = 32 << 10

var errInvalidShortenBody = errors.New("request body is not a ShortenRequest")

func (h *handlers) CreateLink(c *gin.Context, params api.CreateLinkParams) {
	request, err := readShortenRequest(c)
	if err != nil {
		writeResourceError(c, err)
		return
	}
	link, err := h.Links.CreateLink(c.Request.Context(), request.URL, params.IdempotencyKey)
	if err != nil {
		writeResourceError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.ShortLink{
		Short:       h.settings.PublicBaseURL + "/" + link.ID,
		Code:        link.ID,
		DeleteToken: link.DeleteToken,
	})
}

func readShortenRequest(c *gin.Context) (api.ShortenRequest, error) {
	var request api.ShortenRequest
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxShortenBodyBytes))
	if isMaxBytesError(err) {
		return request, links.ErrTargetTooLong
	}
	if err != nil {
		return request, err
	}
	if err := json.Unmarshal(body, &request); err != nil {
		return request, errInvalidShortenBody
	}
	return request, nil
}

func (h *handlers) FollowLink(c *gin.Context, code string) {
	targetURL, err := h.Links.FindTargetURL(c.Request.Context(), code)
	if err != nil {
		writeErrorPage(c, err)
		return
	}
	// c.Redirect would percent-encode parts of the target.
	c.Header("Location", targetURL)
	c.Status(http.StatusFound)
}

func (h *handlers) DeleteLink(c *gin.Context, code string) {
	deleteResource(c, code, h.Links.DeleteLink)
}

package httpapi

import (
	_ "embed"
	"errors"
	"html/template"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/resource"
)

//go:embed error_page.html
var errorPageSource string

var errorPageTemplate = template.Must(template.New("error").Parse(errorPageSource))

// writeErrorPage ends a failed request that a person made by opening a link.
func writeErrorPage(c *gin.Context, err error) {
	if errors.Is(err, resource.ErrNotFound) {
		renderPage(c, http.StatusNotFound, "Nothing here",
			"This link or image was deleted, or its address is mistyped. Check the address, or ask the person who sent it for a new one.")
		return
	}
	recordError(c, err)
	setRetryAfter(c, busyRetryDelay)
	renderPage(c, http.StatusServiceUnavailable, "Back in a moment",
		"Tiledrop can’t open this link right now. Wait a few seconds, then reload the page.")
}

func renderPage(c *gin.Context, status int, title, message string) {
	setSandboxHeaders(c)
	c.Header("Cache-Control", "no-store")
	c.Render(status, render.HTML{Template: errorPageTemplate, Data: gin.H{"Title": title, "Message": message}})
}

// setSandboxHeaders keeps a response from running scripts and from being indexed.
func setSandboxHeaders(c *gin.Context) {
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; sandbox")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("X-Robots-Tag", "noindex")
}

func handleUnknownRoute(c *gin.Context) {
	if strings.HasPrefix(c.Request.URL.Path, "/v1/") || isWriteRequest(c.Request) {
		writeError(c, http.StatusNotFound, api.ErrorCodeNotFound, "The server has no route for this method and path.")
		return
	}
	writeErrorPage(c, resource.ErrNotFound)
}

package httpapi

import (
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
)

func (h *handlers) GetImage(c *gin.Context, name string) {
	image, content, err := h.Images.OpenImage(c.Request.Context(), name)
	if err != nil {
		writeErrorPage(c, err)
		return
	}
	// Thousands of one-byte ranges would each cost the load of a whole chunk.
	if strings.Contains(c.GetHeader("Range"), ",") {
		c.Request.Header.Del("Range")
	}
	setSandboxHeaders(c)
	c.Header("Content-Type", image.Format.ContentType())
	c.Header("ETag", `"`+image.ID+`"`)
	// Caches must revalidate, so that they stop serving a deleted image.
	c.Header("Cache-Control", "public, no-cache")

	reader := &errorRecordingReader{ReadSeeker: content}
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, reader)
	switch {
	case reader.err == nil:
	case c.Writer.Written():
		// The client notices that the body is shorter than Content-Length.
		recordError(c, reader.err)
	default:
		for _, header := range []string{"Content-Length", "Content-Range", "Content-Type", "ETag"} {
			c.Writer.Header().Del(header)
		}
		writeErrorPage(c, reader.err)
	}
}

// errorRecordingReader keeps the read error that http.ServeContent ignores.
type errorRecordingReader struct {
	io.ReadSeeker
	err error
}

func (r *errorRecordingReader) Read(buffer []byte) (int, error) {
	count, err := r.ReadSeeker.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		r.err = err
	}
	return count, err
}

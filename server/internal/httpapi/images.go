package httpapi

import (
	"errors"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/images"
)

// maxImageBodyBytes leaves room for the multipart boundaries and headers.
const maxImageBodyBytes = images.MaxSizeBytes + 64<<10

var (
	errFilePartMissing = errors.New(`request body is not multipart with a part named "file"`)
	errImageTooLarge   = errors.New("file exceeds images.MaxSizeBytes")
)

func (h *handlers) CreateImage(c *gin.Context, params api.CreateImageParams) {
	result, err := h.receiveImage(c, params.IdempotencyKey)
	if isMaxBytesError(err) {
		err = errImageTooLarge
	}
	if err != nil {
		writeResourceError(c, err)
		return
	}
	c.JSON(http.StatusOK, result)
}

func (h *handlers) receiveImage(c *gin.Context, idempotencyKey string) (api.HostedImage, error) {
	if c.Request.ContentLength > maxImageBodyBytes {
		return api.HostedImage{}, errImageTooLarge
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxImageBodyBytes)
	part, err := findFilePart(c.Request)
	if err != nil {
		return api.HostedImage{}, err
	}
	image, deleteToken, err := h.Images.CreateImage(c.Request.Context(), images.Upload{
		Content:        http.MaxBytesReader(c.Writer, part, images.MaxSizeBytes),
		ClientID:       getClientID(c),
		IdempotencyKey: idempotencyKey,
	})
	if err != nil {
		return api.HostedImage{}, err
	}
	return api.HostedImage{URL: h.settings.PublicBaseURL + "/i/" + image.FileName(), ID: image.ID, DeleteToken: deleteToken}, nil
}

// findFilePart streams, whereas FormFile would buffer the file with its metadata.
func findFilePart(request *http.Request) (io.ReadCloser, error) {
	parts, err := request.MultipartReader()
	if err != nil {
		return nil, errFilePartMissing
	}
	for {
		part, err := parts.NextRawPart()
		if errors.Is(err, errBodyInterrupted) || isMaxBytesError(err) {
			return nil, err
		}
		if err != nil {
			return nil, errFilePartMissing
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

func (h *handlers) DeleteImage(c *gin.Context, id string) {
	deleteResource(c, id, h.Images.DeleteImage)
}

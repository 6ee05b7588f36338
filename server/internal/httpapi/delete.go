package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"tiledrop/server/internal/api"
)

// deleteResource passes the request's bearer token to deleteByID.
func deleteResource(c *gin.Context, id string, deleteByID func(ctx context.Context, id, deleteToken string) error) {
	scheme, deleteToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		c.Header("WWW-Authenticate", "Bearer")
		writeError(c, http.StatusUnauthorized, api.ErrorCodeInvalidToken, "Send the delete token as a bearer token in the Authorization header.")
		return
	}
	if err := deleteByID(c.Request.Context(), id, strings.TrimSpace(deleteToken)); err != nil {
		writeResourceError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

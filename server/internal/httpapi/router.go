// Package httpapi implements the routes of openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/config"
	"tiledrop/server/internal/images"
	"tiledrop/server/internal/links"
	"tiledrop/server/internal/ratelimit"
	"tiledrop/server/internal/relay"
)

// Dependencies holds what the routes call.
type Dependencies struct {
	Logger   *slog.Logger
	Database Pinger
	Links    *links.Service
	Images   *images.Service
	Relay    *relay.Service
}

// handlers implements api.ServerInterface.
type handlers struct {
	Dependencies
	settings     config.Config
	failedLogins *ratelimit.Limiter
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler for every route.
func NewRouter(settings config.Config, dependencies Dependencies) (http.Handler, error) {
	router := gin.New()
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(dependencies.Logger), recoverPanics())
	if len(settings.CORSOrigins) > 0 {
		corsConfig := createCORSConfig(settings.CORSOrigins)
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("parse CORS_ORIGINS: %w", err)
		}
		router.Use(cors.New(corsConfig))
	}
	router.Use(
		limitWriteRate(ratelimit.NewLimiter(settings.RateLimitPerMinute, time.Minute, time.Now)),
		validateIdempotencyKey,
		limitConcurrency(settings.MaxConcurrentUploads, "/v1/images", "/v1/uploads/s3", "/v1/uploads/sftp"),
		limitConcurrency(maxConcurrentDownloads, "/i/:name"),
	)

	routes := &handlers{Dependencies: dependencies, settings: settings, failedLogins: newFailedLoginLimiter()}
	api.RegisterHandlersWithOptions(router, routes, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, status int) {
			writeError(c, status, api.ErrorCodeInvalidRequest, err.Error())
		},
	})
	// Link previews and checkers send HEAD, which Gin does not derive from GET.
	router.HEAD("/healthz", routes.GetHealth)
	router.HEAD("/:code", func(c *gin.Context) { routes.FollowLink(c, c.Param("code")) })
	router.HEAD("/i/:name", func(c *gin.Context) { routes.GetImage(c, c.Param("name")) })
	router.NoRoute(handleUnknownRoute)
	return router, nil
}

func createCORSConfig(origins []string) cors.Config {
	return cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "Idempotency-Key", "X-File-Name"},
		ExposeHeaders: []string{"Retry-After"},
		MaxAge:        time.Hour,
	}
}

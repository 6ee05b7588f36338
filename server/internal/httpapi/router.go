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
	"tiledrop/server/internal/ratelimit"
)

// Dependencies holds what the routes call.
type Dependencies struct {
	Logger   *slog.Logger
	Database Pinger
}

// handlers implements api.ServerInterface.
type handlers struct {
	api.ServerInterface
	Dependencies
	settings config.Config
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
		limitConcurrentUploads(ratelimit.NewSemaphore(settings.MaxConcurrentUploads)),
	)

	routes := &handlers{Dependencies: dependencies, settings: settings}
	api.RegisterHandlersWithOptions(router, routes, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, status int) {
			writeError(c, status, api.ErrorCodeInvalidRequest, err.Error())
		},
	})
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

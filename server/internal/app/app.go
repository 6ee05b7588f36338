// Package app assembles the server from its packages.
package app

import (
	"context"
	"log/slog"
	"net"

	"github.com/jackc/pgx/v5/pgxpool"

	"tiledrop/server/internal/config"
	"tiledrop/server/internal/httpapi"
)

// Run serves the API on listener until ctx is cancelled and the running
// requests have ended.
func Run(ctx context.Context, listener *net.TCPListener, pool *pgxpool.Pool, settings config.Config, logger *slog.Logger) error {
	router, err := httpapi.NewRouter(settings, httpapi.Dependencies{
		Logger:   logger,
		Database: pool,
	})
	if err != nil {
		return err
	}
	logger.Info("listening", "address", settings.ListenAddress)
	return httpapi.Serve(ctx, listener, router, settings)
}

// Package app assembles the server from its packages.
package app

import (
	"context"
	"log/slog"
	"net"

	"github.com/jackc/pgx/v5/pgxpool"

	"tiledrop/server/internal/bucket"
	"tiledrop/server/internal/config"
	"tiledrop/server/internal/httpapi"
	"tiledrop/server/internal/images"
	"tiledrop/server/internal/links"
	"tiledrop/server/internal/postgres"
	"tiledrop/server/internal/relay"
)

// Run serves the API on listener until ctx is cancelled and the running
// requests have ended.
func Run(ctx context.Context, listener *net.TCPListener, pool *pgxpool.Pool, settings config.Config, logger *slog.Logger) error {
	relayService := relay.NewService(postgres.NewUploadStore(pool), relay.Options{
		AllowedPrefixes: settings.RelayAllowedCIDRs,
		// A stalled destination must time out before the app does, so that the app learns the cause.
		IdleTimeout: settings.IdleTimeout * 2 / 3,
	})
	defer relayService.Close()
	linkStore := postgres.NewLinkStore(pool)
	defer linkStore.Close()
	cachedLinkStore := links.NewCachedStore(linkStore)
	defer cachedLinkStore.Close()

	router, err := httpapi.NewRouter(settings, httpapi.Dependencies{
		Logger:   logger,
		Database: pool,
		Links:    links.NewService(cachedLinkStore),
		Images:   newImageService(pool, settings),
		Relay:    relayService,
	})
	if err != nil {
		return err
	}
	logger.Info("listening", "address", settings.ListenAddress)
	return httpapi.Serve(ctx, listener, router, settings)
}

func newImageService(pool *pgxpool.Pool, settings config.Config) *images.Service {
	const bytesPerMiB = 1 << 20
	options := images.Options{
		DailyQuotaBytes:   settings.ImageDailyQuotaMiB * bytesPerMiB,
		StorageLimitBytes: settings.ImageStorageLimitMiB * bytesPerMiB,
	}
	if settings.ImageBucket.Name != "" {
		options.Bucket = bucket.NewClient(settings.ImageBucket)
	}
	return images.NewService(postgres.NewImageStore(pool), options)
}

package app

import (
	"context"
	"fmt"
	"net/url"
	"path"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"

	"tiledrop/server/internal/config"
	"tiledrop/server/internal/images"
	"tiledrop/server/internal/links"
	"tiledrop/server/internal/postgres"
	"tiledrop/server/internal/resource"
)

// RemoveResource deletes a link or an image without its delete token.
// reference is its public URL, or just its code or ID.
func RemoveResource(ctx context.Context, pool *pgxpool.Pool, settings config.Config, reference string) error {
	parsed, err := url.Parse(strings.TrimSpace(reference))
	if err != nil {
		return err
	}
	id, _, _ := strings.Cut(path.Base(parsed.Path), ".")
	switch {
	case resource.IsValidID(id, images.IDLength):
		return newImageService(pool, settings).ForceDeleteImage(ctx, id)
	case resource.IsValidID(id, links.CodeLength):
		store := postgres.NewLinkStore(pool)
		defer store.Close()
		return links.NewService(store).ForceDeleteLink(ctx, id)
	default:
		return fmt.Errorf("%q is neither a link code nor an image ID", id)
	}
}

package main

import (
	"context"
	"fmt"
	"io"

	"tiledrop/server/internal/app"
	"tiledrop/server/internal/config"
	"tiledrop/server/internal/postgres"
)

func removeResource(ctx context.Context, reference string, environment map[string]string, output io.Writer) error {
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	pool, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	if err := app.RemoveResource(ctx, pool, settings, reference); err != nil {
		return fmt.Errorf("remove %s: %w", reference, err)
	}
	_, err = fmt.Fprintln(output, "Removed", reference)
	return err
}

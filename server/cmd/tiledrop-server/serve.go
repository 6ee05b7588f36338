package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"

	"tiledrop/server/internal/app"
	"tiledrop/server/internal/config"
	"tiledrop/server/internal/postgres"
)

func serveAPI(ctx context.Context, environment map[string]string, output io.Writer) error {
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	address, err := net.ResolveTCPAddr("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("parse LISTEN_ADDRESS: %w", err)
	}
	pool, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	listener, err := net.ListenTCP("tcp", address)
	if err != nil {
		return fmt.Errorf("%w (free the port, or set LISTEN_ADDRESS to another)", err)
	}
	defer listener.Close()
	return app.Run(ctx, listener, pool, settings, slog.New(slog.NewTextHandler(output, nil)))
}

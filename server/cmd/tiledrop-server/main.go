// Command tiledrop-server serves the Tiledrop API.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

const usage = `Usage:
  tiledrop-server              Serve the API.
  tiledrop-server remove URL   Delete a short link or a hosted image.

Settings are environment variables. DATABASE_URL and PUBLIC_BASE_URL are required.`

func main() {
	configureGarbageCollector()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end the process.
	context.AfterFunc(ctx, stop)
	if err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "tiledrop-server:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) error {
	switch {
	case len(arguments) == 0:
		return serveAPI(ctx, environment, output)
	case arguments[0] == "remove" && len(arguments) == 2:
		return removeResource(ctx, arguments[1], environment, output)
	case arguments[0] == "help", arguments[0] == "-h", arguments[0] == "--help":
		_, err := fmt.Fprintln(output, usage)
		return err
	default:
		return fmt.Errorf("unexpected arguments %q\n\n%s", arguments, usage)
	}
}

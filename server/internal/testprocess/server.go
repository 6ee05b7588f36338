package testprocess

import (
	"context"
	"fmt"
	"os/exec"
	"path/filepath"
)

// BuildServer compiles tiledrop-server into directory and returns its path.
func BuildServer(ctx context.Context, directory string) (string, error) {
	binaryPath := filepath.Join(directory, "tiledrop-server")
	output, err := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "tiledrop/server/cmd/tiledrop-server").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build tiledrop-server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// StartServer runs the server at binaryPath on a free port. environment holds
// further settings as NAME=value.
func StartServer(ctx context.Context, binaryPath, databaseURL string, environment ...string) (*Process, error) {
	address, err := FindFreeAddress()
	if err != nil {
		return nil, err
	}
	command := exec.CommandContext(ctx, binaryPath)
	command.Env = append([]string{
		"DATABASE_URL=" + databaseURL,
		"LISTEN_ADDRESS=" + address,
		"PUBLIC_BASE_URL=http://" + address,
	}, environment...)
	return Start(ctx, command, address)
}

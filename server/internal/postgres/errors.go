package postgres

import (
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tiledrop/server/internal/resource"
)

// wrapQueryError leaves out codes and IDs: errors are logged, and whoever reads
// a code can follow it.
func wrapQueryError(operation string, err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, pgx.ErrNoRows):
		return resource.ErrNotFound
	default:
		return fmt.Errorf("%s: %w", operation, err)
	}
}

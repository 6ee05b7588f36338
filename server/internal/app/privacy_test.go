package app_test

import (
	"encoding/hex"
	"path"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/images/imagetest"
)

func TestDatabaseHoldsNeitherTokenNorIdempotencyKey(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		created := kind.create(t, createIdempotentClient(server))

		row := queryValue[string](t, server, "SELECT stored::text FROM "+kind.table+" AS stored")

		for _, secret := range []string{created.deleteToken, idempotencyKey} {
			assert.NotContains(t, row, secret)
			assert.NotContains(t, row, hex.EncodeToString([]byte(secret)))
		}
	})
}

func TestLogHoldsNothingPrivate(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		created := kind.create(t, createIdempotentClient(server))
		server.Get(created.publicPath)
		server.Delete(created.deletePath, created.deleteToken)

		log := server.ReadLog(t)

		require.Contains(t, log, "method=DELETE")
		for _, private := range []string{exampleURL, imagetest.FileName, path.Base(created.deletePath), created.deleteToken, idempotencyKey, "127.0.0.1"} {
			assert.NotContains(t, log, private)
		}
	})
}

func TestLogOfFailedInsertHoldsNoTargetURL(t *testing.T) {
	server := apptest.StartServer(t, nil)
	_, err := server.Pool.Exec(t.Context(), `ALTER TABLE links ADD CONSTRAINT always_fails CHECK (false)`)
	require.NoError(t, err)

	server.PostLink(exampleURL)

	require.Contains(t, server.ReadLog(t), "always_fails")
	assert.NotContains(t, server.ReadLog(t), exampleURL)
}

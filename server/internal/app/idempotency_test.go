package app_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
)

func createIdempotentClient(server *apptest.Server) apptest.Client {
	return server.WithHeader("Idempotency-Key", idempotencyKey)
}

func TestRepeatOnAnotherReplicaReturnsFirstResult(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		replica := apptest.StartServer(t, map[string]string{"DATABASE_URL": server.DatabaseURL})
		expected := kind.create(t, createIdempotentClient(server))

		assert.Equal(t, expected, kind.create(t, createIdempotentClient(replica)))
	})
}

func TestRepeatReturnsWorkingDeleteToken(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		client := createIdempotentClient(server)
		first, repeated := kind.create(t, client), kind.create(t, client)

		assert.Equal(t, http.StatusNoContent, server.Delete(first.deletePath, repeated.deleteToken).Status)
	})
}

func TestConcurrentRepeatsCreateOneResource(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		results := make([]createdResource, 20)
		var clients sync.WaitGroup
		for index := range results {
			clients.Go(func() { results[index] = kind.create(t, createIdempotentClient(server)) })
		}
		clients.Wait()

		assert.Len(t, slices.Compact(results), 1)
		assert.Equal(t, 1, countRows(t, server, kind.table))
	})
}

func TestRepeatDoesNotRestoreDeletedResource(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		created := kind.create(t, createIdempotentClient(server))
		server.Delete(created.deletePath, created.deleteToken)

		repeated := kind.create(t, createIdempotentClient(server))

		assert.Equal(t, http.StatusNotFound, server.Get(repeated.publicPath).Status)
	})
}

func TestRequestsWithoutKeyCreateSeparateResources(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		first, second := kind.create(t, server.Client), kind.create(t, server.Client)

		assert.NotEqual(t, first.publicPath, second.publicPath)
	})
}

func TestReusedKeyWithAnotherURLCreatesAnotherLink(t *testing.T) {
	client := createIdempotentClient(apptest.StartServer(t, nil))
	client.CreateLink(t, exampleURL)

	link := client.CreateLink(t, "https://example.org/b")

	assert.Equal(t, "https://example.org/b", client.FollowLink(link).Header.Get("Location"))
}

func TestReusedKeyWithAnotherFileCreatesAnotherImage(t *testing.T) {
	client := createIdempotentClient(apptest.StartServer(t, nil))
	client.CreateImage(t, createSmallImage())
	expected := createSmallImage()

	assert.Equal(t, expected, client.DownloadImage(client.CreateImage(t, expected)).Body)
}

func TestShortenChoosesAnotherCodeAfterCollision(t *testing.T) {
	server := apptest.StartServer(t, nil)
	client := createIdempotentClient(server)
	colliding := client.CreateLink(t, exampleURL)
	_, err := server.Pool.Exec(t.Context(), `UPDATE links SET target_url = 'https://other.example', delete_token_digest = 'other'`)
	require.NoError(t, err)

	link := client.CreateLink(t, exampleURL)

	assert.Equal(t, exampleURL, server.FollowLink(link).Header.Get("Location"))
	assert.Equal(t, "https://other.example", server.FollowLink(colliding).Header.Get("Location"))
}

func TestShortIdempotencyKeyIsRejected(t *testing.T) {
	server := apptest.StartServer(t, nil)

	assertError(t, server.WithHeader("Idempotency-Key", "1").PostLink(exampleURL), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
)

func TestDeleteTakesEffectAtOnceOnItsReplica(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		created := kind.create(t, server.Client)
		require.Equal(t, kind.servedStatus, server.Get(created.publicPath).Status)

		require.Equal(t, http.StatusNoContent, server.Delete(created.deletePath, created.deleteToken).Status)

		assert.Equal(t, http.StatusNotFound, server.Get(created.publicPath).Status)
	})
}

func TestDeleteReachesOtherReplica(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		replica := apptest.StartServer(t, map[string]string{"DATABASE_URL": server.DatabaseURL})
		created := kind.create(t, server.Client)
		require.Equal(t, kind.servedStatus, replica.Get(created.publicPath).Status)

		require.Equal(t, http.StatusNoContent, server.Delete(created.deletePath, created.deleteToken).Status)

		replica.WaitForStatus(t, created.publicPath, http.StatusNotFound)
	})
}

func TestDeleteCanBeRepeated(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		created := kind.create(t, server.Client)
		server.Delete(created.deletePath, created.deleteToken)

		assert.Equal(t, http.StatusNoContent, server.Delete(created.deletePath, created.deleteToken).Status)
	})
}

func TestDeleteRejectsTokenOfAnotherResource(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		created, other := kind.create(t, server.Client), kind.create(t, server.Client)

		assertError(t, server.Delete(created.deletePath, other.deleteToken), http.StatusForbidden, api.ErrorCodeInvalidToken)
		assert.Equal(t, kind.servedStatus, server.Get(created.publicPath).Status)
	})
}

func TestDeleteRequiresToken(t *testing.T) {
	runForEachKind(t, func(t *testing.T, server *apptest.Server, kind resourceKind) {
		response := server.Send(http.MethodDelete, kind.create(t, server.Client).deletePath, nil)

		assertError(t, response, http.StatusUnauthorized, api.ErrorCodeInvalidToken)
	})
}

func TestDeleteReportsUnknownResource(t *testing.T) {
	server := apptest.StartServer(t, nil)
	for _, path := range []string{"/v1/links/Unknown1", "/v1/links/%00", "/v1/images/Unknown000000000000000", "/v1/images/%FF"} {
		assertError(t, server.Delete(path, "token"), http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestDeleteErasesTargetURL(t *testing.T) {
	server := apptest.StartServer(t, nil)
	link := server.CreateLink(t, exampleURL)

	server.Delete("/v1/links/"+link.Code, link.DeleteToken)

	assert.NotContains(t, queryValue[string](t, server, "SELECT links::text FROM links"), exampleURL)
}

func TestDeleteErasesOnlyChunksOfItsImage(t *testing.T) {
	server := apptest.StartServer(t, nil)
	deleted, kept := server.CreateImage(t, createSmallImage()), server.CreateImage(t, createSmallImage())

	server.Delete("/v1/images/"+deleted.ID, deleted.DeleteToken)

	assert.Equal(t, []string{kept.ID}, queryValue[[]string](t, server, "SELECT array_agg(image_id) FROM image_chunks"))
}

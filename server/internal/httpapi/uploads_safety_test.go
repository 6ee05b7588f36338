package httpapi_test

import (
	"encoding/hex"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/relay/relaytest"
)

func TestPrivateAddressIsRefusedByDefault(t *testing.T) {
	runForEachProtocol(t, map[string]string{"RELAY_ALLOWED_CIDRS": ""}, func(t *testing.T, f *relayFixture) {
		f.insertProxy(t, relaytest.ProxyOptions{})

		response := f.uploadText(t, "a.txt", "content")

		assert.Equal(t, api.ErrorCodeAddressNotAllowed, response.Code)
		assert.Zero(t, f.proxy.ForwardedBytes.Load())
	})
}

func TestCheckAndProbeRefuseWrongLogin(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		f.invalidateLogin()

		for _, query := range []string{"check=true", "probe=true"} {
			assert.Equal(t, api.ErrorCodeAuthenticationFailed, f.sendRequest(t, relaytest.Request{Query: query}).Code, query)
		}
	})
}

func TestWrongLoginReachesClientThatWrites200MBBeforeReading(t *testing.T) {
	const size = 200 << 20
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		f.invalidateLogin()
		upload := f.beginUpload(t, relaytest.Request{FileName: "video.mp4", Size: size})

		_, err := io.Copy(upload, relaytest.NewContent(size))

		require.NoError(t, err)
		response := upload.readResponse(t)
		assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
		assert.Equal(t, api.ErrorCodeAuthenticationFailed, response.Code)
	})
}

func TestWrongLoginIsReportedBeforeBodyEnds(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		f.invalidateLogin()
		upload := f.beginUpload(t, relaytest.Request{FileName: "video.mp4", Size: 200 << 20})

		upload.writeText(t, createStreamedContent(t))

		assert.Equal(t, api.ErrorCodeAuthenticationFailed, upload.readResponse(t).Code)
	})
}

func TestFailedLoginsAreLimited(t *testing.T) {
	remote := relaytest.StartSFTP(t, relaytest.SFTPOptions{})
	f := newSFTPFixture(startRelayServer(t, nil), remote)
	f.invalidateLogin()
	for range 20 {
		require.Equal(t, api.ErrorCodeAuthenticationFailed, checkDestination(t, f.server, f.destination).Code)
	}

	response := checkDestination(t, f.server, f.destination)

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
	assert.EqualValues(t, 20, remote.CredentialCount.Load())
}

func TestDatabaseAndLogHoldNoSecretNameOrAddress(t *testing.T) {
	runForEachProtocol(t, nil, func(t *testing.T, f *relayFixture) {
		encodedDestination := strings.TrimPrefix(relaytest.EncodeAuthorization(f.destination), "Destination ")
		require.Equal(t, http.StatusOK, f.sendRequest(t, newTextRequest("payslip.pdf", "salary", uploadKey)).Status)
		f.invalidateLogin()
		require.Equal(t, http.StatusUnprocessableEntity, f.uploadText(t, "payslip.pdf", "salary").Status)

		storedText := f.server.ReadLog(t) + dumpDatabase(t, f.server)

		require.Contains(t, storedText, "route=/v1/uploads/")
		require.Contains(t, storedText, "name_suffix")
		for _, privateText := range []string{relaytest.Secret, encodedDestination, "payslip", "salary", f.remoteAddress, uploadKey} {
			assert.NotContains(t, storedText, privateText)
			assert.NotContains(t, storedText, hex.EncodeToString([]byte(privateText)))
		}
	})
}

// dumpDatabase returns every row of every table as JSON, with bytea in hexadecimal.
func dumpDatabase(t *testing.T, server *apptest.Server) string {
	t.Helper()
	rows, err := server.Pool.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = current_schema()")
	require.NoError(t, err)
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)

	var dump strings.Builder
	for _, tableName := range tableNames {
		var document string
		query := "SELECT coalesce(json_agg(t)::text, '') FROM " + pgx.Identifier{tableName}.Sanitize() + " t"
		require.NoError(t, server.Pool.QueryRow(t.Context(), query).Scan(&document))
		dump.WriteString(document)
	}
	return dump.String()
}

//go:build interop

package replicas_test

import (
	"crypto/sha256"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/testprocess"
)

func startReplica(t *testing.T, binaryPath string, database *cluster) (*testprocess.Process, apptest.Client) {
	t.Helper()
	process, err := testprocess.StartServer(t.Context(), binaryPath, database.url, "RATE_LIMIT_PER_MINUTE=1000000")
	require.NoError(t, err)
	t.Cleanup(process.Stop)
	return process, apptest.Client{BaseURL: process.URL()}
}

func countRows(t *testing.T, database *cluster, table string) int {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), database.url)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	var rowCount int
	require.NoError(t, connection.QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

func TestAcknowledgedWritesExistExactlyOnceAfterReplicaAndDatabaseCrash(t *testing.T) {
	database := startCluster(t)
	binaryPath, err := testprocess.BuildServer(t.Context(), t.TempDir())
	require.NoError(t, err)
	firstProcess, firstReplica := startReplica(t, binaryPath, database)
	_, secondReplica := startReplica(t, binaryPath, database)
	load := startLoad(t, firstReplica, secondReplica)

	load.waitForProgress(t)
	firstProcess.Kill()
	load.waitForProgress(t)
	database.crashAndRestart(t)
	load.waitForProgress(t)
	jobs := load.finishJobs(t)

	require.Positive(t, load.retryCount.Load())
	for _, job := range jobs {
		require.Equal(t, job.targetURL, secondReplica.FollowLink(job.link).Header.Get("Location"))
		require.Equal(t, job.imageDigest, sha256.Sum256(secondReplica.DownloadImage(job.image).Body))
	}
	assert.Len(t, jobs, countRows(t, database, "links"))
	assert.Len(t, jobs, countRows(t, database, "images"))
}

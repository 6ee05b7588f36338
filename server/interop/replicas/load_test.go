//go:build interop

package replicas_test

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tiledrop/server/internal/api"
	"tiledrop/server/internal/app/apptest"
	"tiledrop/server/internal/images"
	"tiledrop/server/internal/images/imagetest"
)

const (
	clientCount       = 8
	maxJobsPerClient  = 200
	loadTimeout       = 3 * time.Minute
	retryInterval     = 20 * time.Millisecond
	jobsBetweenFaults = 40
)

// job is one image and one link that a server has acknowledged.
type job struct {
	image       api.HostedImage
	imageDigest [sha256.Size]byte
	link        api.ShortLink
	targetURL   string
}

// loadGenerator writes as the app does: it repeats a failed request under the
// same idempotency key.
type loadGenerator struct {
	replicas   []apptest.Client
	clients    errgroup.Group
	isStopping atomic.Bool
	retryCount atomic.Int64

	mutex sync.Mutex
	jobs  []job
}

func startLoad(t *testing.T, replicas ...apptest.Client) *loadGenerator {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), loadTimeout)
	t.Cleanup(cancel)
	load := &loadGenerator{replicas: replicas}
	for clientIndex := range clientCount {
		load.clients.Go(func() error {
			for count := 0; count < maxJobsPerClient && !load.isStopping.Load(); count++ {
				if err := load.runJob(ctx, clientIndex); err != nil {
					return err
				}
			}
			return nil
		})
	}
	return load
}

func (l *loadGenerator) runJob(ctx context.Context, clientIndex int) error {
	content := imagetest.CreateNoisePNG(images.ChunkSize * 5 / 4)
	result := job{imageDigest: sha256.Sum256(content), targetURL: "https://example.org/" + rand.Text()}
	postImage := func(client apptest.Client) error { return client.PostImage(content).DecodeResult(&result.image) }
	postLink := func(client apptest.Client) error { return client.PostLink(result.targetURL).DecodeResult(&result.link) }
	if err := l.sendUntilAcknowledged(ctx, clientIndex, postImage); err != nil {
		return err
	}
	if err := l.sendUntilAcknowledged(ctx, clientIndex, postLink); err != nil {
		return err
	}
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.jobs = append(l.jobs, result)
	return nil
}

func (l *loadGenerator) sendUntilAcknowledged(ctx context.Context, replicaIndex int, send func(apptest.Client) error) error {
	idempotencyKey := rand.Text()
	for ; ; replicaIndex++ {
		err := send(l.replicas[replicaIndex%len(l.replicas)].WithHeader("Idempotency-Key", idempotencyKey))
		if err == nil {
			return nil
		}
		l.retryCount.Add(1)
		select {
		case <-ctx.Done():
			return err
		case <-time.After(retryInterval):
		}
	}
}

func (l *loadGenerator) countJobs() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.jobs)
}

func (l *loadGenerator) waitForProgress(t *testing.T) {
	t.Helper()
	expected := l.countJobs() + jobsBetweenFaults
	require.Eventually(t, func() bool { return l.countJobs() >= expected }, loadTimeout, retryInterval)
}

// finishJobs lets the running jobs end and returns all that were acknowledged.
func (l *loadGenerator) finishJobs(t *testing.T) []job {
	t.Helper()
	l.isStopping.Store(true)
	require.NoError(t, l.clients.Wait())
	return l.jobs
}

package postgres

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

func TestBatcherCombinesCallsThatArriveDuringQuery(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		batches := make(chan []int)
		subject := startBatcher(1, func(_ context.Context, inputs []int) ([]int, error) {
			batches <- inputs
			return inputs, nil
		})
		defer subject.close()

		for input := range 4 {
			go func() { _, _ = subject.submit(t.Context(), input) }()
			synctest.Wait()
		}

		assert.Equal(t, [][]int{{0}, {1, 2, 3}}, [][]int{<-batches, <-batches})
	})
}

func TestBatcherReturnsErrorOfQuery(t *testing.T) {
	expected := errors.New("connection reset")
	subject := startBatcher(1, func(context.Context, []int) ([]int, error) { return nil, expected })
	defer subject.close()

	_, err := subject.submit(t.Context(), 1)

	assert.ErrorIs(t, err, expected)
}

func TestBatcherTimesOutStalledQuery(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		subject := startBatcher(1, func(ctx context.Context, _ []int) ([]int, error) {
			<-ctx.Done()
			return nil, ctx.Err()
		})
		defer subject.close()

		_, err := subject.submit(t.Context(), 1)

		assert.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

package postgres

import (
	"context"
	"runtime"
	"sync"
	"time"
)

const (
	maxBatchSize = 256
	batchTimeout = 10 * time.Second
)

// batcher combines concurrent calls into one query. A round trip costs far more
// than one more row, so this multiplies throughput under load. It never waits
// for a batch to fill, so it adds no latency on an idle server.
type batcher[Input, Output any] struct {
	// execute returns one output for each input, in the same order.
	execute func(ctx context.Context, inputs []Input) ([]Output, error)
	calls   chan *batchCall[Input, Output]
	closed  chan struct{}
	workers sync.WaitGroup
}

type batchCall[Input, Output any] struct {
	input  Input
	output Output
	err    error
	done   chan struct{}
}

func startBatcher[Input, Output any](workerCount int, execute func(context.Context, []Input) ([]Output, error)) *batcher[Input, Output] {
	b := &batcher[Input, Output]{
		execute: execute,
		calls:   make(chan *batchCall[Input, Output], maxBatchSize),
		closed:  make(chan struct{}),
	}
	for range workerCount {
		b.workers.Go(b.runWorker)
	}
	return b
}

// submit returns the output for input once its batch has been executed.
func (b *batcher[Input, Output]) submit(ctx context.Context, input Input) (Output, error) {
	var zero Output
	call := &batchCall[Input, Output]{input: input, done: make(chan struct{})}
	select {
	case b.calls <- call:
	case <-ctx.Done():
		return zero, ctx.Err()
	}
	select {
	case <-call.done:
		return call.output, call.err
	case <-ctx.Done():
		return zero, ctx.Err()
	}
}

// close stops the workers. No submit may be running or follow.
func (b *batcher[Input, Output]) close() {
	close(b.closed)
	b.workers.Wait()
}

func (b *batcher[Input, Output]) runWorker() {
	for {
		select {
		case first := <-b.calls:
			b.executeBatch(b.collectBatch(first))
		case <-b.closed:
			return
		}
	}
}

func (b *batcher[Input, Output]) collectBatch(first *batchCall[Input, Output]) []*batchCall[Input, Output] {
	// Yielding lets the requests that are already runnable join this batch.
	runtime.Gosched()
	batch := []*batchCall[Input, Output]{first}
	for len(batch) < maxBatchSize {
		select {
		case call := <-b.calls:
			batch = append(batch, call)
		default:
			return batch
		}
	}
	return batch
}

func (b *batcher[Input, Output]) executeBatch(batch []*batchCall[Input, Output]) {
	// One caller's cancellation must not fail the other calls of its batch.
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	inputs := make([]Input, len(batch))
	for index, call := range batch {
		inputs[index] = call.input
	}
	outputs, err := b.execute(ctx, inputs)
	for index, call := range batch {
		call.err = err
		if err == nil {
			call.output = outputs[index]
		}
		close(call.done)
	}
}

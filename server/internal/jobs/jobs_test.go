package jobs

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/database/databasetest"
)

var logger = slog.New(slog.DiscardHandler)

func TestWorkerRunsAnEnqueuedTask(t *testing.T) {
	const task Task[int] = "test"
	client, namespace := databasetest.OpenRedis(t)
	runner := NewRunner(client, namespace, logger, prometheus.NewRegistry())
	payloads := make(chan int, 1)
	task.Handle(runner, func(_ context.Context, payload int) error {
		payloads <- payload
		return nil
	})
	var worker sync.WaitGroup
	worker.Go(func() { runner.RunWorker(t.Context()) })
	t.Cleanup(worker.Wait)

	require.NoError(t, task.Enqueue(t.Context(), runner, 7))

	assert.Equal(t, 7, <-payloads)
}

func TestTwoNodesEnqueueAScheduledTaskOncePerPeriod(t *testing.T) {
	client, namespace := databasetest.OpenRedis(t)
	periodStart := time.Now().Truncate(time.Hour)

	for range 2 {
		runner := NewRunner(client, namespace, logger, prometheus.NewRegistry())
		runner.Schedule("test", time.Hour, func(context.Context) error { return nil })
		for _, offset := range []time.Duration{time.Minute, 59 * time.Minute, 61 * time.Minute} {
			require.NoError(t, runner.enqueueDueTasks(t.Context(), periodStart.Add(offset)))
		}
	}

	tasks, err := asynq.NewInspectorFromRedisClient(client).ListPendingTasks(namespace)
	require.NoError(t, err)
	assert.Len(t, tasks, 2)
}

// Package jobs runs background tasks on asynq, each on one node.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount     = 4
	pollInterval    = 250 * time.Millisecond
	shutdownTimeout = 5 * time.Second
)

// Task names a kind of job whose payload is a T, encoded as JSON.
type Task[T any] string

// Runner enqueues and processes tasks. Register every handler and schedule before RunWorker.
type Runner struct {
	redis     *redis.Client
	client    *asynq.Client
	queue     string
	mux       *asynq.ServeMux
	schedules []schedule
	logger    *slog.Logger
	results   *prometheus.CounterVec
}

// NewRunner returns a Runner whose queue is shared by the nodes that use the same namespace.
func NewRunner(client *redis.Client, namespace string, logger *slog.Logger, metrics prometheus.Registerer) *Runner {
	runner := &Runner{
		redis:  client,
		client: asynq.NewClientFromRedisClient(client),
		queue:  namespace,
		mux:    asynq.NewServeMux(),
		logger: logger,
		results: promauto.With(metrics).NewCounterVec(prometheus.CounterOpts{
			Name: "yamabiko_jobs_total",
			Help: "Job attempts by task and result.",
		}, []string{"task", "result"}),
	}
	runner.mux.Use(runner.recordResult)
	return runner
}

// Handle registers the task's handler. asynq retries a handler that returns an error, with backoff.
func (t Task[T]) Handle(runner *Runner, handle func(ctx context.Context, payload T) error) {
	runner.mux.HandleFunc(string(t), func(ctx context.Context, task *asynq.Task) error {
		var payload T
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, payload)
	})
}

// Enqueue adds the task to the queue.
func (t Task[T]) Enqueue(ctx context.Context, runner *Runner, payload T, options ...asynq.Option) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of task %s: %w", string(t), err)
	}
	task := asynq.NewTask(string(t), encoded, asynq.Queue(runner.queue))
	if _, err := runner.client.EnqueueContext(ctx, task, options...); err != nil {
		return fmt.Errorf("enqueue task %s: %w", string(t), err)
	}
	return nil
}

// RunWorker processes tasks until ctx ends.
func (r *Runner) RunWorker(ctx context.Context) {
	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{r.queue: 1},
		TaskCheckInterval: pollInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            asynqLogger{r.logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(r.mux); err != nil {
		r.logger.Error("start job worker", "error", err)
		return
	}
	<-ctx.Done()
	server.Shutdown()
}

func (r *Runner) recordResult(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		if err := next.ProcessTask(ctx, task); err != nil {
			r.results.WithLabelValues(task.Type(), "failure").Inc()
			r.logger.Error("job failed", "task", task.Type(), "error", err)
			return err
		}
		r.results.WithLabelValues(task.Type(), "success").Inc()
		return nil
	})
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }

package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

const (
	scheduleCheckInterval = time.Second
	scheduledTaskRetries  = 2
)

type schedule struct {
	name     string
	interval time.Duration
	// enqueuedPeriod is the start of the last period for which some node has enqueued the task.
	enqueuedPeriod time.Time
}

// Schedule runs handle once in each interval, on one node. Periods are aligned to UTC, and a period in which
// the task has not yet run gets its run at startup.
func (r *Runner) Schedule(name string, interval time.Duration, handle func(ctx context.Context) error) {
	Task[struct{}](name).Handle(r, func(ctx context.Context, _ struct{}) error { return handle(ctx) })
	r.schedules = append(r.schedules, schedule{name: name, interval: interval})
}

// RunScheduledTask runs the handler of a schedule on the calling goroutine.
func (r *Runner) RunScheduledTask(ctx context.Context, name string) error {
	return r.mux.ProcessTask(ctx, asynq.NewTask(name, []byte("{}")))
}

// RunScheduler enqueues the scheduled tasks until ctx ends. It replaces asynq.Scheduler, which enqueues once
// per node: here the task ID names the period, so asynq rejects every node's copy but the first.
func (r *Runner) RunScheduler(ctx context.Context) {
	ticker := time.NewTicker(scheduleCheckInterval)
	defer ticker.Stop()
	for {
		if err := r.enqueueDueTasks(ctx, time.Now()); err != nil && ctx.Err() == nil {
			r.logger.Warn("enqueue scheduled task", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (r *Runner) enqueueDueTasks(ctx context.Context, now time.Time) error {
	for index, due := range r.schedules {
		period := now.Truncate(due.interval)
		if period.Equal(due.enqueuedPeriod) {
			continue
		}
		err := Task[struct{}](due.name).Enqueue(ctx, r, struct{}{},
			asynq.TaskID(fmt.Sprintf("%s:%d", due.name, period.Unix())),
			asynq.Retention(due.interval),
			asynq.MaxRetry(scheduledTaskRetries))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return err
		}
		r.schedules[index].enqueuedPeriod = period
	}
	return nil
}

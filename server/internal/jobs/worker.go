package jobs

import (
	"context"
	"fmt"

	"github.com/hibiken/asynq"
)

const workerConcurrency = 4

// RunWorker runs each job at start, at its interval and when triggered, until ctx ends.
func (q *Queue) RunWorker(ctx context.Context, jobs []Job) error {
	handlers := asynq.NewServeMux()
	scheduler := asynq.NewSchedulerFromRedisClient(q.redis, &asynq.SchedulerOpts{LogLevel: asynq.FatalLevel})
	for _, job := range jobs {
		handlers.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
		task := asynq.NewTask(job.Name, nil, asynq.Queue(q.name), asynq.MaxRetry(0), asynq.Unique(job.Interval))
		if _, err := scheduler.Register("@every "+job.Interval.String(), task); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
		q.Trigger(ctx, job.Name)
	}
	worker := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency: workerConcurrency,
		Queues:      map[string]int{q.name: 1},
		LogLevel:    asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			q.logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}),
	})
	if err := worker.Start(handlers); err != nil {
		return fmt.Errorf("start worker: %w", err)
	}
	defer worker.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start scheduler: %w", err)
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

// Package jobs runs background work through asynq.
//
// A task carries no payload: a job reads what is due from PostgreSQL, so losing Redis only delays it.
package jobs

import (
	"context"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"jalon.app/server/internal/database"
)

const enqueueTimeout = 500 * time.Millisecond

// Job is work that runs every Interval, and also when triggered. Run must be idempotent and safe in parallel.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Queue schedules and runs jobs on one asynq queue.
type Queue struct {
	redis  redis.UniversalClient
	client *asynq.Client
	name   string
	logger *slog.Logger
}

// NewQueue returns the queue with the given name.
func NewQueue(redisClient redis.UniversalClient, name string, logger *slog.Logger) *Queue {
	return &Queue{redis: redisClient, client: asynq.NewClientFromRedisClient(redisClient), name: name, logger: logger}
}

// Trigger asks for a run of jobName once the transaction of ctx has committed.
// A failure is only logged, because the next periodic run does the same work.
func (q *Queue) Trigger(ctx context.Context, jobName string) {
	database.AfterCommit(ctx, func(ctx context.Context) {
		ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
		defer cancel()
		if _, err := q.client.EnqueueContext(ctx, asynq.NewTask(jobName, nil), asynq.Queue(q.name), asynq.MaxRetry(3)); err != nil {
			q.logger.WarnContext(ctx, "enqueue failed", "job", jobName, "error", err)
		}
	})
}

package jobs_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jalon.app/server/internal/apptest"
	"jalon.app/server/internal/jobs"
)

func TestWorkerRunsAJobAtStartAndWhenTriggered(t *testing.T) {
	server := apptest.NewServer(t)
	runs := make(chan struct{}, 10)
	job := jobs.Job{Name: "example", Interval: time.Hour, Run: func(context.Context) error {
		runs <- struct{}{}
		return nil
	}}
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	stopped := make(chan error, 1)
	go func() { stopped <- server.Queue.RunWorker(ctx, []jobs.Job{job}) }()

	server.Queue.Trigger(t.Context(), job.Name)

	require.Eventually(t, func() bool { return len(runs) == 2 }, 30*time.Second, 10*time.Millisecond)
	cancel()
	assert.NoError(t, <-stopped)
}

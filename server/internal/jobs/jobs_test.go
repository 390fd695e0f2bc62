package jobs_test

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jaeda/internal/clock"
	"jaeda/internal/clock/clocktest"
	"jaeda/internal/database/databasetest"
	"jaeda/internal/jobs"
	"jaeda/internal/telemetry"
)

func newScheduler(db *gorm.DB, clock clock.Clock) *jobs.Scheduler {
	return jobs.NewScheduler(db, clock, slog.New(slog.DiscardHandler), telemetry.New(nil))
}

func TestJobRunsOncePerPeriodAcrossInstances(t *testing.T) {
	clock := clocktest.New(time.Date(2027, time.January, 13, 3, 0, 0, 0, time.UTC))
	db := databasetest.Open(t, clock)
	var runCount atomic.Int64
	job := jobs.Job{Name: "count", Interval: time.Hour, Run: func(context.Context) error {
		runCount.Add(1)
		return nil
	}}
	runOnFourInstances := func() int64 {
		var group sync.WaitGroup
		for range 4 {
			group.Go(func() { assert.NoError(t, newScheduler(db, clock).RunIfDue(t.Context(), job)) })
		}
		group.Wait()
		return runCount.Load()
	}

	assert.EqualValues(t, 1, runOnFourInstances())
	clock.Advance(59 * time.Minute)
	assert.EqualValues(t, 1, runOnFourInstances())
	clock.Advance(time.Minute)
	assert.EqualValues(t, 2, runOnFourInstances())
}

func TestSchedulerKeepsRunningAJobThatFailedOrPanicked(t *testing.T) {
	scheduler := newScheduler(databasetest.Open(t, clock.System{}), clock.System{})
	ctx, stop := context.WithTimeout(t.Context(), 30*time.Second)
	defer stop()
	var runCount atomic.Int64

	scheduler.Run(ctx, []jobs.Job{{Name: "fail", Interval: 100 * time.Millisecond, Run: func(context.Context) error {
		switch runCount.Add(1) {
		case 1:
			return assert.AnError
		case 2:
			panic("second run")
		default:
			stop()
			return nil
		}
	}}})

	require.ErrorIs(t, ctx.Err(), context.Canceled)
}

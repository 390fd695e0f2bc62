// Package jobs runs periodic work on one instance per period.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"

	"jaeda/internal/clock"
	"jaeda/internal/telemetry"
)

// Job is work that runs once per Interval across all instances.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Scheduler runs jobs.
type Scheduler struct {
	db      *gorm.DB
	clock   clock.Clock
	logger  *slog.Logger
	metrics *telemetry.Metrics
}

// NewScheduler returns a Scheduler.
func NewScheduler(db *gorm.DB, clock clock.Clock, logger *slog.Logger, metrics *telemetry.Metrics) *Scheduler {
	return &Scheduler{db: db, clock: clock, logger: logger, metrics: metrics}
}

// Run runs the jobs that are due and then follows their schedule, so that a restart skips no period.
// When ctx ends, it waits for the jobs in progress.
func (s *Scheduler) Run(ctx context.Context, jobs []Job) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	runner := cron.New(cron.WithChain(cron.Recover(cronLogger)))
	var firstRuns sync.WaitGroup
	for _, job := range jobs {
		entryID := runner.Schedule(periodSchedule(job.Interval), cron.FuncJob(func() {
			if err := s.RunIfDue(ctx, job); err != nil && ctx.Err() == nil {
				s.logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		}))
		firstRuns.Go(runner.Entry(entryID).WrappedJob.Run)
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
	firstRuns.Wait()
}

// RunIfDue runs job unless an instance has already started it in the current
// period. The run is cancelled when the period ends, so runs never overlap.
func (s *Scheduler) RunIfDue(ctx context.Context, job Job) error {
	now := s.clock.Now()
	periodStart := now.Truncate(job.Interval)
	ctx, cancel := context.WithTimeout(ctx, periodStart.Add(job.Interval).Sub(now))
	defer cancel()

	claim := s.db.WithContext(ctx).Exec(`
		INSERT INTO job_runs (name, period_start) VALUES (?, ?)
		ON CONFLICT (name) DO UPDATE SET period_start = excluded.period_start
		WHERE job_runs.period_start < excluded.period_start`, job.Name, periodStart)
	if claim.Error != nil {
		return fmt.Errorf("claim the period: %w", claim.Error)
	}
	if claim.RowsAffected == 0 {
		s.logger.DebugContext(ctx, "job skipped", "job", job.Name, "period_start", periodStart)
		return nil
	}
	s.logger.InfoContext(ctx, "job started", "job", job.Name, "period_start", periodStart)
	err := job.Run(ctx)
	s.metrics.RecordJobRun(job.Name, err)
	return err
}

// periodSchedule fires at each multiple of its duration. cron.Every counts from
// process start instead, which would differ between instances.
type periodSchedule time.Duration

func (p periodSchedule) Next(after time.Time) time.Time {
	return after.Truncate(time.Duration(p)).Add(time.Duration(p))
}

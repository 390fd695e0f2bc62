package app

import (
	"context"
	"time"

	"jaeda/internal/jobs"
	"jaeda/internal/ratelimit"
)

// ListJobs returns the periodic jobs.
func (a *App) ListJobs() []jobs.Job {
	services := a.Services
	return []jobs.Job{
		{Name: "delete-expired-member-codes", Interval: 10 * time.Minute, Run: services.Stations.DeleteExpiredCredentials},
		{Name: "remove-queued-files", Interval: 5 * time.Minute, Run: services.Files.RemoveQueuedFiles},
		{Name: "delete-expired-auth-sessions", Interval: time.Hour, Run: services.AuthSessions.DeleteExpired},
		{Name: "delete-expired-email-codes", Interval: 10 * time.Minute, Run: services.EmailCodes.DeleteExpired},
		{Name: "delete-expired-passkey-challenges", Interval: 10 * time.Minute, Run: services.Passkeys.DeleteExpiredChallenges},
		{Name: "delete-expired-reports", Interval: time.Hour, Run: services.Reports.DeleteExpired},
		{Name: "retry-undelivered-events", Interval: time.Minute, Run: services.Events.RetryUndeliveredEvents},
		{Name: "delete-old-events", Interval: time.Hour, Run: services.Events.DeleteOldEvents},
		{Name: "delete-old-device-samples", Interval: 24 * time.Hour, Run: services.Activity.DeleteOldSamples},
		{Name: "delete-old-mission-taps", Interval: 24 * time.Hour, Run: services.Missions.DeleteOldTaps},
		{Name: "delete-expired-rate-limit-counters", Interval: 10 * time.Minute, Run: func(ctx context.Context) error {
			return ratelimit.DeleteExpired(a.DB.WithContext(ctx), a.Clock.Now())
		}},
	}
}

package activity

import (
	"time"

	"jaeda/internal/account"
	"jaeda/internal/calendar"
	"jaeda/internal/database"
)

// overviewDays is how many dates back a heart rate or a night's sleep is still shown as the latest.
const overviewDays = 7

// Overview is the activity that Home shows. A nil field means that there is no data.
type Overview struct {
	StepCount    *int
	HeartRate    *int
	HeartRateAt  *time.Time
	SleepDate    *calendar.Date
	SleepMinutes *int
	LastSyncAt   *time.Time
}

// The heart rate has no upper date bound: after a move west, the latest one is on a date after today.
const overviewQuery = `
SELECT
	(SELECT step_count FROM daily_summaries WHERE user_id = input.user_id AND local_date = input.today),
	heart_rate.heart_rate_latest, heart_rate.heart_rate_latest_at,
	sleep.local_date, sleep.sleep_minutes,
	GREATEST(
		(SELECT last_sync_at FROM activity_states WHERE user_id = input.user_id),
		(SELECT max(last_sync_at) FROM devices WHERE user_id = input.user_id))
FROM (SELECT ?::uuid, ?::date, ?::date) AS input (user_id, today, oldest_date)
LEFT JOIN LATERAL (
	SELECT heart_rate_latest, heart_rate_latest_at FROM daily_summaries
	WHERE user_id = input.user_id AND local_date >= input.oldest_date AND heart_rate_latest IS NOT NULL
	ORDER BY heart_rate_latest_at DESC LIMIT 1
) AS heart_rate ON true
LEFT JOIN LATERAL (
	SELECT local_date, sleep_minutes FROM daily_summaries
	WHERE user_id = input.user_id AND local_date BETWEEN input.oldest_date AND input.today AND sleep_minutes IS NOT NULL
	ORDER BY local_date DESC LIMIT 1
) AS sleep ON true`

// PrepareOverview returns the read of today's steps and the latest heart rate, sleep and sync.
func (s *Service) PrepareOverview(user account.User) database.Read[Overview] {
	today := user.GetLocalDate(s.clock.Now())
	var overview Overview
	return database.Read[Overview]{
		RowQuery: database.RowQuery{
			SQL:       overviewQuery,
			Arguments: []any{user.ID, today, today - overviewDays},
			Targets: []any{
				&overview.StepCount, &overview.HeartRate, &overview.HeartRateAt,
				&overview.SleepDate, &overview.SleepMinutes, &overview.LastSyncAt,
			},
		},
		Finish: func() (Overview, error) { return overview, nil },
	}
}

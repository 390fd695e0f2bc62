// Package ratelimit counts actions in PostgreSQL, so that limits hold across instances.
package ratelimit

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"jaeda/internal/apperror"
)

// Limit allows MaxCount actions per subject in a window that starts at the subject's first action.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

type counter struct {
	Count     int
	ExpiresAt time.Time
}

// BuildKey returns the key of subject's row in rate_limit_counters. Rows
// outlive a deleted account, so hash a subject that is personal data.
func (l Limit) BuildKey(subject string) string {
	return l.Name + ":" + subject
}

// Consume counts one action and returns rate_limited if it exceeds the limit.
func (l Limit) Consume(db *gorm.DB, now time.Time, subject string) error {
	var current counter
	err := db.Raw(`
		INSERT INTO rate_limit_counters AS counters (key, count, expires_at) VALUES (@key, 1, @expires_at)
		ON CONFLICT (key) DO UPDATE SET
			count = CASE WHEN counters.expires_at > @now THEN counters.count + 1 ELSE 1 END,
			expires_at = CASE WHEN counters.expires_at > @now THEN counters.expires_at ELSE excluded.expires_at END
		RETURNING count, expires_at`,
		map[string]any{"key": l.BuildKey(subject), "now": now, "expires_at": now.Add(l.Window)},
	).Scan(&current).Error
	if err != nil {
		return fmt.Errorf("count %s: %w", l.Name, err)
	}
	if current.Count > l.MaxCount {
		return l.newError(current.ExpiresAt.Sub(now))
	}
	return nil
}

// Check returns rate_limited if subject has reached the limit. It counts nothing.
func (l Limit) Check(db *gorm.DB, now time.Time, subject string) error {
	var current counter
	err := db.Raw(`SELECT count, expires_at FROM rate_limit_counters WHERE key = ? AND expires_at > ?`,
		l.BuildKey(subject), now).Scan(&current).Error
	if err != nil {
		return fmt.Errorf("read the count of %s: %w", l.Name, err)
	}
	if current.Count >= l.MaxCount {
		return l.newError(current.ExpiresAt.Sub(now))
	}
	return nil
}

func (l Limit) newError(retryAfter time.Duration) error {
	return apperror.New(apperror.RateLimited, "limit %s of %d per %s is reached", l.Name, l.MaxCount, l.Window).
		WithRetryAfter(retryAfter)
}

// DeleteExpired removes the counters whose window has ended.
func DeleteExpired(db *gorm.DB, now time.Time) error {
	return db.Exec(`DELETE FROM rate_limit_counters WHERE expires_at <= ?`, now).Error
}

package report

import (
	"context"
	"fmt"
	"time"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/measurement"
)

// Content is the data on a report's page. Its period ends when the page is opened.
type Content struct {
	User       account.User
	MonthCount int
	From, To   time.Time
	ExpiresAt  time.Time
	// LatestSessions hold the latest value of each type, even one from before the period.
	LatestSessions []measurement.Session
	// Sessions are those of the period. Both lists are newest first.
	Sessions []measurement.Session
}

// LoadContent returns the data of the report with token, or not_found if it is unknown, expired or revoked.
func (s *Service) LoadContent(ctx context.Context, token string) (Content, error) {
	now := s.clock.Now()
	var row struct {
		User       account.User `gorm:"embedded"`
		MonthCount int
		ExpiresAt  time.Time
	}
	result := s.db.WithContext(ctx).Raw(`
		SELECT users.*, month_count, expires_at FROM reports JOIN users ON users.id = reports.user_id
		WHERE token_hash = @token_hash AND expires_at > @now`,
		map[string]any{"token_hash": s.hashKey.ComputeMAC(token), "now": now}).Find(&row)
	if result.Error != nil {
		return Content{}, fmt.Errorf("look up report token: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Content{}, apperror.New(apperror.NotFound, "the report token is unknown, expired or revoked")
	}

	latestSessions, err := s.measurements.ListLatestSessions(ctx, row.User)
	if err != nil {
		return Content{}, err
	}
	content := Content{
		User: row.User, MonthCount: row.MonthCount, ExpiresAt: row.ExpiresAt, LatestSessions: latestSessions,
		From: measurement.ComputePeriodStart(now, row.User.GetLocation(), row.MonthCount), To: now,
	}
	for session, err := range s.measurements.IterateSessions(ctx, row.User, content.From) {
		if err != nil {
			return Content{}, err
		}
		content.Sessions = append(content.Sessions, session)
	}
	return content, nil
}

package measurement

import (
	"context"
	"fmt"
	"time"

	"jaeda/internal/account"
	"jaeda/internal/metric"
	"jaeda/internal/pagination"
	"jaeda/internal/score"
)

// ListSessions returns a page of the member's sessions measured at or after since, newest first.
func (s *Service) ListSessions(ctx context.Context, user account.User, since time.Time, request pagination.Request) (pagination.Page[Session], error) {
	var rows []sessionRow
	err := selectSessions(s.db.WithContext(ctx), user.ID, sessionColumns).Where("sessions.measured_at >= ?", since).
		Scopes(request.OrderNewestFirst("sessions.measured_at", "sessions.id")).Find(&rows).Error
	if err != nil {
		return pagination.Page[Session]{}, fmt.Errorf("list the measurement sessions of user %s: %w", user.ID, err)
	}
	return pagination.BuildPage(request, toSessions(rows, user), func(session Session) pagination.Cursor {
		return pagination.Cursor{Time: session.MeasuredAt, ID: session.ID}
	}), nil
}

// ListLatestSessions returns the sessions that hold the latest value of at least one type, newest
// first, so the first item of each type is its latest.
func (s *Service) ListLatestSessions(ctx context.Context, user account.User) ([]Session, error) {
	var rows []sessionRow
	err := selectSessions(s.db.WithContext(ctx), user.ID, sessionColumns).
		Where(`sessions.id = ANY (ARRAY(
			SELECT (SELECT session_id FROM measurements WHERE user_id = ? AND type = types.name
			        ORDER BY measured_at DESC, session_id DESC LIMIT 1)
			FROM json_array_elements_text(?) AS types (name)))`, user.ID, jsonValue{metric.Types}).
		Order("sessions.measured_at DESC, sessions.id DESC").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list the latest measurement sessions of user %s: %w", user.ID, err)
	}
	return toSessions(rows, user), nil
}

// Overview is the part of the Home screen that comes from measurements.
type Overview struct {
	Score score.Score
	// LatestSession is nil for a member without sessions.
	LatestSession *Session
}

const selectOverviewSQL = `
	SELECT latest.*, (SELECT to_json(health_scores) FROM health_scores WHERE user_id = member.id) AS score
	FROM (SELECT CAST(? AS uuid) AS id) AS member
	LEFT JOIN LATERAL (
		SELECT ` + sessionColumns + ` FROM measurement_sessions AS sessions
		WHERE user_id = member.id AND deleted_at IS NULL ORDER BY measured_at DESC, id DESC LIMIT 1
	) AS latest ON true`

// GetOverview reads the score and the latest session in one statement.
func (s *Service) GetOverview(ctx context.Context, user account.User) (Overview, error) {
	var row struct {
		Session sessionRow   `gorm:"embedded"`
		Score   score.Record `gorm:"serializer:json"`
	}
	err := s.db.WithContext(ctx).Raw(selectOverviewSQL, user.ID).Find(&row).Error
	if err != nil {
		return Overview{}, fmt.Errorf("read the measurement overview of user %s: %w", user.ID, err)
	}
	var overview Overview
	if len(row.Session.Values) > 0 {
		overview.LatestSession = new(row.Session.toSession(user))
	}
	overview.Score, err = s.scores.ResolveRecord(ctx, user, row.Score)
	return overview, err
}

func toSessions(rows []sessionRow, user account.User) []Session {
	sessions := make([]Session, len(rows))
	for index, row := range rows {
		sessions[index] = row.toSession(user)
	}
	return sessions
}

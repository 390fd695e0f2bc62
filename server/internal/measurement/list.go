package measurement

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/database"
	"jaeda/internal/metric"
	"jaeda/internal/pagination"
)

// ListSessions returns a page of the member's sessions measured at or after since, newest first.
func (s *Service) ListSessions(ctx context.Context, user account.User, since time.Time, request pagination.Request) (pagination.Page[Session], error) {
	query := selectSessions(s.db.WithContext(ctx), user.ID, sessionColumns).Where("sessions.measured_at >= ?", since).
		Scopes(request.OrderNewestFirst("sessions.measured_at", "sessions.id"))
	sessions, err := scanSessions(query, user)
	if err != nil {
		return pagination.Page[Session]{}, fmt.Errorf("list the measurement sessions of user %s: %w", user.ID, err)
	}
	return pagination.BuildPage(request, sessions, func(session Session) pagination.Cursor {
		return pagination.Cursor{Time: session.MeasuredAt, ID: session.ID}
	}), nil
}

// ListLatestSessions returns the sessions that hold the latest value of at least one type, newest
// first, so the first item of each type is its latest.
func (s *Service) ListLatestSessions(ctx context.Context, user account.User) ([]Session, error) {
	query := selectSessions(s.db.WithContext(ctx), user.ID, sessionColumns).
		Where(`sessions.id = ANY (ARRAY(
			SELECT (SELECT session_id FROM measurements WHERE user_id = ? AND type = types.name
			        ORDER BY measured_at DESC, session_id DESC LIMIT 1)
			FROM json_array_elements_text(?) AS types (name)))`, user.ID, jsonValue{metric.Types}).
		Order("sessions.measured_at DESC, sessions.id DESC")
	sessions, err := scanSessions(query, user)
	if err != nil {
		return nil, fmt.Errorf("list the latest measurement sessions of user %s: %w", user.ID, err)
	}
	return sessions, nil
}

// The join returns a row of NULLs for a member without sessions.
const selectLatestSessionSQL = `
	SELECT latest.* FROM (SELECT) AS one_row LEFT JOIN (
		SELECT ` + sessionColumns + ` FROM measurement_sessions AS sessions
		WHERE user_id = ? AND deleted_at IS NULL ORDER BY measured_at DESC, id DESC LIMIT 1
	) AS latest ON true`

// PrepareLatestSession returns the read of the member's newest session, which is nil when there is none.
func (s *Service) PrepareLatestSession(user account.User) database.Read[*Session] {
	var row sessionRow
	return database.Read[*Session]{
		RowQuery: database.RowQuery{SQL: selectLatestSessionSQL, Arguments: []any{user.ID}, Targets: row.listTargets()},
		Finish: func() (*Session, error) {
			if len(row.Values) == 0 {
				return nil, nil
			}
			return new(row.toSession(user)), nil
		},
	}
}

// scanSessions runs a query for sessionColumns.
func scanSessions(query *gorm.DB, user account.User) ([]Session, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var sessions []Session
	for rows.Next() {
		var row sessionRow
		if err := rows.Scan(row.listTargets()...); err != nil {
			return nil, err
		}
		sessions = append(sessions, row.toSession(user))
	}
	return sessions, rows.Err()
}

package measurement

import (
	"context"
	"iter"
	"time"

	"jaeda/internal/account"
	"jaeda/internal/metric"
	"jaeda/internal/pagination"
)

// IterateSessions yields every session of the member measured at or after since, newest first.
func (s *Service) IterateSessions(ctx context.Context, user account.User, since time.Time) iter.Seq2[Session, error] {
	return pagination.IterateRows(func(request pagination.Request) (pagination.Page[Session], error) {
		return s.ListSessions(ctx, user, since, request)
	})
}

// GetValues returns the values of the session's items.
func (s Session) GetValues() metric.Values {
	values := make(metric.Values, len(s.Items))
	for _, item := range s.Items {
		values[item.Type] = item.Value
	}
	return values
}

package push

import (
	"context"
	"time"
)

const (
	// An older undelivered event belongs to a closed app, which reads it when it connects.
	retryWindow    = 10 * time.Minute
	eventRetention = 7 * 24 * time.Hour
)

// RetryUndeliveredEvents announces recent events again that no connection has received.
func (h *Hub) RetryUndeliveredEvents(ctx context.Context) error {
	return h.db.WithContext(ctx).Exec(`
		SELECT pg_notify('event_stored', user_id::text)
		FROM events WHERE created_at > ? AND delivered_at IS NULL GROUP BY user_id`,
		h.clock.Now().Add(-retryWindow)).Error
}

// DeleteOldEvents removes the events that are past their retention.
func (h *Hub) DeleteOldEvents(ctx context.Context) error {
	return h.db.WithContext(ctx).Exec(`DELETE FROM events WHERE created_at <= ?`, h.clock.Now().Add(-eventRetention)).Error
}

package push

import (
	"context"
	"time"

	"github.com/google/uuid"
)

const eventBatchSize = 100

// subscriber is one connection's position in its user's events.
type subscriber struct {
	userID             uuid.UUID
	sessionID          uuid.UUID
	lastSequenceNumber int64
	// changes holds at most one signal, so a slow client never blocks the hub or grows a queue.
	changes chan struct{}
}

// event is a server message.
type event struct {
	ID             uuid.UUID `json:"id"`
	Type           EventType `json:"type"`
	RefID          uuid.UUID `json:"refId"`
	SequenceNumber int64     `json:"-"`
}

func (s *subscriber) signalChange() {
	select {
	case s.changes <- struct{}{}:
	default:
	}
}

// createSubscriber starts after lastEventId, or without one, after the last event that
// any connection had received at openedAt. An unknown id has expired, so all events follow it.
func (h *Hub) createSubscriber(ctx context.Context, request subscription, openedAt time.Time) (*subscriber, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	identity, err := h.sessions.Authenticate(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	created := &subscriber{userID: identity.User.ID, sessionID: identity.SessionID, changes: make(chan struct{}, 1)}

	received := h.db.WithContext(ctx).Table("events").Select("coalesce(max(sequence_number), 0)").Where("user_id = ?", created.userID)
	if request.LastEventID != nil {
		received = received.Where("id = ?", *request.LastEventID)
	} else {
		received = received.Where("delivered_at <= ?", openedAt)
	}
	return created, received.Scan(&created.lastSequenceNumber).Error
}

// readPendingEvents reads the next batch, and in the same statement whether the auth session still exists.
func (h *Hub) readPendingEvents(ctx context.Context, subscriber *subscriber) (events []event, isSessionActive bool, err error) {
	select {
	case h.readSemaphore <- struct{}{}:
		defer func() { <-h.readSemaphore }()
	case <-ctx.Done():
		return nil, false, ctx.Err()
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()

	err = h.db.WithContext(ctx).Raw(`
		SELECT events.id, events.type, events.ref_id, events.sequence_number
		FROM auth_sessions
		LEFT JOIN events ON events.user_id = auth_sessions.user_id AND events.sequence_number > ?
		WHERE auth_sessions.id = ?
		ORDER BY events.sequence_number
		LIMIT ?`, subscriber.lastSequenceNumber, subscriber.sessionID, eventBatchSize).Find(&events).Error
	if err != nil || len(events) == 0 {
		return nil, false, err
	}
	// A session without pending events yields one row of nulls.
	if events[0].ID == uuid.Nil {
		return nil, true, nil
	}
	return events, true, nil
}

// recordDelivery moves the subscriber past events. If the update fails, they
// stay undelivered and are sent again to a connection without lastEventId.
func (h *Hub) recordDelivery(ctx context.Context, subscriber *subscriber, events []event) {
	if len(events) == 0 {
		return
	}
	subscriber.lastSequenceNumber = events[len(events)-1].SequenceNumber
	if len(events) == eventBatchSize {
		subscriber.signalChange()
	}
	// The client has the events, even if it has disconnected since.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), queryTimeout)
	defer cancel()
	h.db.WithContext(ctx).Exec(`
		UPDATE events SET delivered_at = ?
		WHERE user_id = ? AND sequence_number BETWEEN ? AND ? AND delivered_at IS NULL`,
		h.clock.Now(), subscriber.userID, events[0].SequenceNumber, subscriber.lastSequenceNumber)
}

// Package push stores events and delivers them to members' WebSockets.
package push

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// EventType names what happened to the resource that an event refers to.
type EventType string

// The values of EventType.
const (
	MeasurementSessionCreated EventType = "measurement_session.created"
	RedemptionUpdated         EventType = "redemption.updated"
)

// StoreEvent adds an event to tx and announces it to every instance on
// commit. The caller holds the member's lock, so that events commit in order.
func StoreEvent(tx *gorm.DB, now time.Time, userID uuid.UUID, eventType EventType, refID uuid.UUID) error {
	err := tx.Exec(`INSERT INTO events (user_id, type, ref_id, created_at) VALUES (?, ?, ?, ?)`,
		userID, eventType, refID, now).Error
	if err != nil {
		return fmt.Errorf("store event %s: %w", eventType, err)
	}
	return AnnounceEvents(tx, userID)
}

// AnnounceEvents makes every instance deliver the member's stored events. Frequent writers call it
// after their commit: PostgreSQL commits notifying transactions one at a time, each with its own fsync.
func AnnounceEvents(db *gorm.DB, userID uuid.UUID) error {
	if err := db.Exec(`SELECT pg_notify('event_stored', ?)`, userID.String()).Error; err != nil {
		return fmt.Errorf("announce the events of user %s: %w", userID, err)
	}
	return nil
}

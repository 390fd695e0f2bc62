// Package audit records and lists the writes of operators.
package audit

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/database"
	"jaeda/internal/pagination"
)

// Action names a kind of operator write.
type Action string

// The values of Action.
const (
	StationCreated      Action = "station.created"
	StationUpdated      Action = "station.updated"
	StationKeyRotated   Action = "station.key_rotated"
	MissionCreated      Action = "mission.created"
	MissionUpdated      Action = "mission.updated"
	GiftCreated         Action = "gift.created"
	GiftUpdated         Action = "gift.updated"
	RedemptionFulfilled Action = "redemption.fulfilled"
	RedemptionCancelled Action = "redemption.cancelled"
)

// Target is the resource that was written, with the name of its station,
// mission or gift. Entries outlive accounts, so it holds no personal data.
type Target struct {
	ID     uuid.UUID
	NameKo string
	NameEn string
}

// Entry is one recorded write. OperatorEmail is nil once the operator's account is deleted.
type Entry struct {
	ID            uuid.UUID
	OperatorEmail *string
	Action        Action
	Target        Target `gorm:"embedded;embeddedPrefix:target_"`
	CreatedAt     time.Time
}

// RecordWrite adds an entry to the transaction of the write.
func RecordWrite(tx *gorm.DB, now time.Time, operatorID uuid.UUID, action Action, target Target) error {
	err := tx.Exec(`
		INSERT INTO audit_entries (id, operator_id, action, target_id, target_name_ko, target_name_en, created_at)
		VALUES (?, ?, ?, ?, ?, ?, ?)`,
		database.NewID(), operatorID, action, target.ID, target.NameKo, target.NameEn, now).Error
	if err != nil {
		return fmt.Errorf("record %s: %w", action, err)
	}
	return nil
}

// Service reads the audit log.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListEntries returns one page of the log, newest first. A query that is not
// blank must occur in the operator's email, the action or the target's name.
func (s *Service) ListEntries(ctx context.Context, query string, request pagination.Request) (pagination.Page[Entry], error) {
	statement := s.db.WithContext(ctx).
		Table("audit_entries").
		Select("audit_entries.*, users.email AS operator_email").
		Joins("LEFT JOIN users ON users.id = audit_entries.operator_id").
		Scopes(request.OrderNewestFirst("audit_entries.created_at", "audit_entries.id"))
	if query = strings.TrimSpace(query); query != "" {
		statement = statement.Where(`concat_ws(E'\n', users.email, action, target_name_ko, target_name_en) ILIKE ?`,
			database.BuildContainsPattern(query))
	}
	var entries []Entry
	if err := statement.Find(&entries).Error; err != nil {
		return pagination.Page[Entry]{}, fmt.Errorf("list audit entries: %w", err)
	}
	return pagination.BuildPage(request, entries, func(entry Entry) pagination.Cursor {
		return pagination.Cursor{Time: entry.CreatedAt, ID: entry.ID}
	}), nil
}

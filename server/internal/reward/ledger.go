package reward

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/calendar"
	"jaeda/internal/database"
	"jaeda/internal/localized"
	"jaeda/internal/pagination"
)

// Reason is the cause of a ledger entry.
type Reason string

// The reasons.
const (
	ReasonMission    Reason = "mission"
	ReasonRedemption Reason = "redemption"
	ReasonRefund     Reason = "refund"
)

// PointEntry is one change of a member's balance.
type PointEntry struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Delta  int
	Reason Reason
	// RefID is the mission for ReasonMission, otherwise the redemption.
	RefID uuid.UUID
	// PeriodStart is set only for ReasonMission.
	PeriodStart *calendar.Date
	// Title is the mission's title or the gift's name at the time of the entry.
	Title     localized.Text `gorm:"embedded;embeddedPrefix:title_"`
	CreatedAt time.Time
}

// Ledger is one page of a member's entries, with their totals.
type Ledger struct {
	pagination.Page[PointEntry]
	PointsBalance int
	// EarnedThisWeek is the sum of the claims since local Monday.
	EarnedThisWeek int
}

// AddPointEntry appends entry to the ledger and applies it to the balance. Nothing else changes a
// balance, which keeps it equal to the ledger's sum. The caller holds the member's lock.
func AddPointEntry(tx *gorm.DB, entry PointEntry) error {
	entry.ID = database.NewID()
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("add %s entry: %w", entry.Reason, err)
	}
	if err := tx.Exec(`UPDATE users SET points_balance = points_balance + ? WHERE id = ?`, entry.Delta, entry.UserID).Error; err != nil {
		return fmt.Errorf("apply %s entry: %w", entry.Reason, err)
	}
	return nil
}

// GetLedger returns one page of the member's entries, newest first.
func (s *Service) GetLedger(ctx context.Context, user account.User, request pagination.Request) (Ledger, error) {
	db := s.db.WithContext(ctx)
	var entries []PointEntry
	err := db.Select("id, delta, reason, ref_id, title_ko, title_en, created_at").
		Where("user_id = ?", user.ID).
		Scopes(request.OrderNewestFirst("created_at", "id")).
		Find(&entries).Error
	if err != nil {
		return Ledger{}, fmt.Errorf("list point entries: %w", err)
	}
	ledger := Ledger{PointsBalance: user.PointsBalance}
	ledger.Page = pagination.BuildPage(request, entries, func(entry PointEntry) pagination.Cursor {
		return pagination.Cursor{Time: entry.CreatedAt, ID: entry.ID}
	})

	weekStart := user.GetLocalDate(s.clock.Now()).WeekStart().StartIn(user.GetLocation())
	err = db.Raw(`SELECT COALESCE(sum(delta), 0) FROM point_entries WHERE user_id = ? AND created_at >= ? AND reason = ?`,
		user.ID, weekStart, ReasonMission).Row().Scan(&ledger.EarnedThisWeek)
	if err != nil {
		return Ledger{}, fmt.Errorf("sum this week's claims: %w", err)
	}
	return ledger, nil
}

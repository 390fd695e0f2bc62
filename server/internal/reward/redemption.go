package reward

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/apperror"
	"jaeda/internal/database"
	"jaeda/internal/localized"
	"jaeda/internal/pagination"
)

// Status is the state of a redemption. StatusRequested changes once, to either of the others.
type Status string

// The statuses.
const (
	StatusRequested Status = "requested"
	StatusFulfilled Status = "fulfilled"
	StatusCancelled Status = "cancelled"
)

// Redemption is one exchange of points for a gift.
type Redemption struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	GiftID          uuid.UUID
	Cost            int
	Status          Status
	FulfillmentNote *string
	CreatedAt       time.Time
	FulfilledAt     *time.Time
	CancelledAt     *time.Time
}

// RedemptionDetail is a redemption with its gift. MemberNo is loaded only for operators.
type RedemptionDetail struct {
	Redemption
	GiftName     localized.Text `gorm:"embedded;embeddedPrefix:name_"`
	GiftCategory Category       `gorm:"column:category"`
	MemberNo     string
}

// RedemptionFilter selects redemptions for operators. A zero field matches all.
type RedemptionFilter struct {
	Status Status
	// Query is part of a member number or of a gift's name.
	Query string
}

const redemptionDetailColumns = "redemptions.*, gifts.name_ko, gifts.name_en, gifts.category"

// ListRedemptions returns one page of the member's redemptions, newest first.
func (s *Service) ListRedemptions(ctx context.Context, userID uuid.UUID, request pagination.Request) (pagination.Page[RedemptionDetail], error) {
	db := selectForMember(s.db.WithContext(ctx), userID).Scopes(request.OrderNewestFirst("redemptions.created_at", "redemptions.id"))
	return findRedemptionPage(db, request)
}

// GetRedemption returns one of the member's redemptions.
func (s *Service) GetRedemption(ctx context.Context, userID, redemptionID uuid.UUID) (RedemptionDetail, error) {
	return findRedemption(selectForMember(s.db.WithContext(ctx), userID), redemptionID)
}

// SearchRedemptions returns one page of all members' redemptions: oldest first for the queue of
// requested ones, otherwise newest first.
func (s *Service) SearchRedemptions(ctx context.Context, filter RedemptionFilter, request pagination.Request) (pagination.Page[RedemptionDetail], error) {
	db := selectForOperator(s.db.WithContext(ctx))
	if filter.Status != "" {
		db = db.Where("redemptions.status = ?", filter.Status)
	}
	if query := strings.TrimSpace(filter.Query); query != "" {
		pattern := database.BuildContainsPattern(query)
		db = db.Where("users.member_no LIKE ? OR gifts.name_ko ILIKE ? OR gifts.name_en ILIKE ?", pattern, pattern, pattern)
	}
	order := request.OrderNewestFirst
	if filter.Status == StatusRequested {
		order = request.OrderOldestFirst
	}
	return findRedemptionPage(db.Scopes(order("redemptions.created_at", "redemptions.id")), request)
}

func selectForMember(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Table("redemptions").Select(redemptionDetailColumns).
		Joins("JOIN gifts ON gifts.id = redemptions.gift_id").
		Where("redemptions.user_id = ?", userID)
}

func selectForOperator(db *gorm.DB) *gorm.DB {
	return db.Table("redemptions").Select(redemptionDetailColumns + ", users.member_no").
		Joins("JOIN gifts ON gifts.id = redemptions.gift_id").
		Joins("JOIN users ON users.id = redemptions.user_id")
}

func findRedemption(db *gorm.DB, redemptionID uuid.UUID) (RedemptionDetail, error) {
	var detail RedemptionDetail
	err := db.Where("redemptions.id = ?", redemptionID).Take(&detail).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return RedemptionDetail{}, newRedemptionNotFoundError(redemptionID)
	}
	if err != nil {
		return RedemptionDetail{}, fmt.Errorf("load redemption %s: %w", redemptionID, err)
	}
	return detail, nil
}

func findRedemptionPage(db *gorm.DB, request pagination.Request) (pagination.Page[RedemptionDetail], error) {
	var details []RedemptionDetail
	if err := db.Find(&details).Error; err != nil {
		return pagination.Page[RedemptionDetail]{}, fmt.Errorf("list redemptions: %w", err)
	}
	return pagination.BuildPage(request, details, func(detail RedemptionDetail) pagination.Cursor {
		return pagination.Cursor{Time: detail.CreatedAt, ID: detail.ID}
	}), nil
}

func newRedemptionNotFoundError(redemptionID uuid.UUID) error {
	return apperror.New(apperror.NotFound, "redemption %s does not exist", redemptionID)
}

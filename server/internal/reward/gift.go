package reward

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/apperror"
	"jaeda/internal/audit"
	"jaeda/internal/database"
	"jaeda/internal/idempotency"
	"jaeda/internal/localized"
	"jaeda/internal/pagination"
)

const maxStock = 1_000_000

// Category selects a gift's illustration. The OpenAPI file lists its values.
type Category string

// Gift is an entry of the catalog. It is deactivated, never deleted.
type Gift struct {
	ID        uuid.UUID
	Name      localized.Text `gorm:"embedded;embeddedPrefix:name_"`
	Category  Category
	Cost      int
	Stock     int
	Active    bool
	CreatedAt time.Time
}

// GiftPatch holds the editable fields of a gift. A nil field is left unchanged.
type GiftPatch struct {
	Name     *localized.Text
	Category *Category
	Cost     *int
	// StockDelta is relative, so that an edit cannot overwrite a concurrent redemption.
	StockDelta *int
	Active     *bool
}

// ListActiveGifts returns one page of the gifts on offer, cheapest first.
func (s *Service) ListActiveGifts(ctx context.Context, request pagination.Request) (pagination.Page[Gift], error) {
	db := s.db.WithContext(ctx).Where("active").Order("cost, id").Limit(request.Limit + 1)
	if request.After != nil {
		db = db.Where("(cost, id) > (SELECT cost, id FROM gifts WHERE id = ?)", request.After.ID)
	}
	return findGiftPage(db, request)
}

// SearchGifts returns one page of the gifts whose name contains query, newest first.
func (s *Service) SearchGifts(ctx context.Context, query string, request pagination.Request) (pagination.Page[Gift], error) {
	pattern := database.BuildContainsPattern(strings.TrimSpace(query))
	db := s.db.WithContext(ctx).
		Where("name_ko ILIKE ? OR name_en ILIKE ?", pattern, pattern).
		Scopes(request.OrderNewestFirst("created_at", "id"))
	return findGiftPage(db, request)
}

// CreateGift adds gift to the catalog, and assigns its id and creation time. A repeat returns the stored gift.
func (s *Service) CreateGift(ctx context.Context, operatorID uuid.UUID, request idempotency.Request, gift Gift) (Gift, error) {
	name, err := gift.Name.Normalize("name")
	if err != nil {
		return Gift{}, err
	}
	gift.ID, gift.Name, gift.CreatedAt = database.NewID(), name, s.clock.Now()
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		giftID, isRepeat, err := request.ClaimKey(tx, gift.ID)
		if err != nil {
			return err
		}
		if isRepeat {
			gift, err = lockGift(tx, giftID)
			return err
		}
		if err := tx.Create(&gift).Error; err != nil {
			return fmt.Errorf("create gift: %w", err)
		}
		return audit.RecordWrite(tx, gift.CreatedAt, operatorID, audit.GiftCreated, toAuditTarget(gift.ID, gift.Name))
	})
	return gift, err
}

// UpdateGift applies patch, unless request is a repeat. Existing redemptions keep the cost that was paid.
func (s *Service) UpdateGift(ctx context.Context, operatorID, giftID uuid.UUID, request idempotency.Request, patch GiftPatch) (Gift, error) {
	var gift Gift
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, isRepeat, err := request.ClaimKey(tx, giftID)
		if err != nil {
			return err
		}
		if gift, err = lockGift(tx, giftID); err != nil || isRepeat {
			return err
		}
		if err := gift.applyPatch(patch); err != nil {
			return err
		}
		if err := tx.Save(&gift).Error; err != nil {
			return fmt.Errorf("update gift %s: %w", giftID, err)
		}
		return audit.RecordWrite(tx, s.clock.Now(), operatorID, audit.GiftUpdated, toAuditTarget(gift.ID, gift.Name))
	})
	return gift, err
}

func (g *Gift) applyPatch(patch GiftPatch) (err error) {
	if delta := patch.StockDelta; delta != nil {
		if stock := g.Stock + *delta; stock < 0 || (*delta > 0 && stock > maxStock) {
			return apperror.New(apperror.ValueOutOfRange, "stockDelta %d takes stock %d outside 0 to %d",
				*delta, g.Stock, maxStock).WithField("stockDelta")
		}
		g.Stock += *delta
	}
	if patch.Category != nil {
		g.Category = *patch.Category
	}
	if patch.Cost != nil {
		g.Cost = *patch.Cost
	}
	if patch.Active != nil {
		g.Active = *patch.Active
	}
	if patch.Name != nil {
		g.Name, err = patch.Name.Normalize("name")
	}
	return err
}

func findGiftPage(db *gorm.DB, request pagination.Request) (pagination.Page[Gift], error) {
	var gifts []Gift
	if err := db.Find(&gifts).Error; err != nil {
		return pagination.Page[Gift]{}, fmt.Errorf("list gifts: %w", err)
	}
	return pagination.BuildPage(request, gifts, func(gift Gift) pagination.Cursor {
		return pagination.Cursor{Time: gift.CreatedAt, ID: gift.ID}
	}), nil
}

func lockGift(tx *gorm.DB, giftID uuid.UUID) (Gift, error) {
	var gift Gift
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", giftID).Take(&gift).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Gift{}, apperror.New(apperror.NotFound, "gift %s does not exist", giftID)
	}
	if err != nil {
		return Gift{}, fmt.Errorf("lock gift %s: %w", giftID, err)
	}
	return gift, nil
}

func toAuditTarget(id uuid.UUID, giftName localized.Text) audit.Target {
	return audit.Target{ID: id, NameKo: giftName.Ko, NameEn: giftName.En}
}

func changeStock(tx *gorm.DB, giftID uuid.UUID, delta int) error {
	if err := tx.Exec(`UPDATE gifts SET stock = stock + ? WHERE id = ?`, delta, giftID).Error; err != nil {
		return fmt.Errorf("change stock of gift %s by %d: %w", giftID, delta, err)
	}
	return nil
}

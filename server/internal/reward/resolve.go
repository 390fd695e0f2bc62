package reward

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/audit"
	"jaeda/internal/push"
)

// CancelRedemption cancels one of the member's requested redemptions and refunds it.
func (s *Service) CancelRedemption(ctx context.Context, userID, redemptionID uuid.UUID) (RedemptionDetail, error) {
	var detail RedemptionDetail
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		if detail, err = findRedemption(selectForMember(tx, userID), redemptionID); err != nil {
			return err
		}
		return cancelRedemption(tx, &detail, s.clock.Now())
	})
	return detail, err
}

// CancelRedemptionAsOperator cancels any member's requested redemption and refunds it.
func (s *Service) CancelRedemptionAsOperator(ctx context.Context, operatorID, redemptionID uuid.UUID) (RedemptionDetail, error) {
	now := s.clock.Now()
	var detail RedemptionDetail
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if detail, err = lockRedemptionOwner(tx, redemptionID); err != nil {
			return err
		}
		if err := cancelRedemption(tx, &detail, now); err != nil {
			return err
		}
		return audit.RecordWrite(tx, now, operatorID, audit.RedemptionCancelled, toAuditTarget(redemptionID, detail.GiftName))
	})
	return detail, err
}

// FulfillRedemption marks a requested redemption as fulfilled, with the note that its member sees.
func (s *Service) FulfillRedemption(ctx context.Context, operatorID, redemptionID uuid.UUID, note string) (RedemptionDetail, error) {
	if note = strings.TrimSpace(note); note == "" {
		return RedemptionDetail{}, apperror.New(apperror.RequestInvalid, "fulfillmentNote is blank").WithField("fulfillmentNote")
	}
	now := s.clock.Now()
	var detail RedemptionDetail
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if detail, err = lockRedemptionOwner(tx, redemptionID); err != nil {
			return err
		}
		detail.FulfillmentNote, detail.FulfilledAt = &note, &now
		if err := resolveRedemption(tx, &detail.Redemption, StatusFulfilled, now); err != nil {
			return err
		}
		return audit.RecordWrite(tx, now, operatorID, audit.RedemptionFulfilled, toAuditTarget(redemptionID, detail.GiftName))
	})
	return detail, err
}

// CancelRequestedRedemptions cancels and refunds all of a member's requested redemptions before
// the account is deleted. The caller holds the member's lock; gifts are locked in id order.
func CancelRequestedRedemptions(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	var details []RedemptionDetail
	err := selectForMember(tx, userID).Where("redemptions.status = ?", StatusRequested).Order("redemptions.gift_id").Find(&details).Error
	if err != nil {
		return fmt.Errorf("list requested redemptions: %w", err)
	}
	for index := range details {
		if err := cancelRedemption(tx, &details[index], now); err != nil {
			return err
		}
	}
	return nil
}

// lockRedemptionOwner takes the lock of the redemption's member, and returns the redemption as it is under that lock.
func lockRedemptionOwner(tx *gorm.DB, redemptionID uuid.UUID) (RedemptionDetail, error) {
	detail, err := findRedemption(selectForOperator(tx), redemptionID)
	if err != nil {
		return RedemptionDetail{}, err
	}
	_, err = account.LockUser(tx, detail.UserID)
	if apperror.GetCode(err) == apperror.TokenInvalid {
		// The member's account was just deleted; token_invalid would sign the operator out.
		return RedemptionDetail{}, newRedemptionNotFoundError(redemptionID)
	}
	if err != nil {
		return RedemptionDetail{}, err
	}
	return findRedemption(selectForOperator(tx), redemptionID)
}

func cancelRedemption(tx *gorm.DB, detail *RedemptionDetail, now time.Time) error {
	detail.CancelledAt = &now
	if err := resolveRedemption(tx, &detail.Redemption, StatusCancelled, now); err != nil {
		return err
	}
	if err := changeStock(tx, detail.GiftID, 1); err != nil {
		return err
	}
	return AddPointEntry(tx, PointEntry{
		UserID: detail.UserID, Delta: detail.Cost, Reason: ReasonRefund, RefID: detail.ID, Title: detail.GiftName, CreatedAt: now,
	})
}

// resolveRedemption stores a requested redemption with its final status, and the event that announces it.
func resolveRedemption(tx *gorm.DB, redemption *Redemption, status Status, now time.Time) error {
	if redemption.Status != StatusRequested {
		return apperror.New(apperror.RedemptionNotPending, "redemption %s has status %s", redemption.ID, redemption.Status)
	}
	redemption.Status = status
	err := tx.Model(&Redemption{}).Where("id = ?", redemption.ID).
		Select("status", "fulfillment_note", "fulfilled_at", "cancelled_at").
		Updates(redemption).Error
	if err != nil {
		return fmt.Errorf("mark redemption %s as %s: %w", redemption.ID, status, err)
	}
	return push.StoreEvent(tx, now, redemption.UserID, push.RedemptionUpdated, redemption.ID)
}

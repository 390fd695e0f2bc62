package mission

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/calendar"
	"jaeda/internal/clock"
)

// WaterTapLimit is the number of water taps that count on one local date.
const WaterTapLimit = 20

const (
	maxTapAge = 7 * 24 * time.Hour
	// tapRetention exceeds a weekly period plus maxTapAge, after which no progress is computed from a tap.
	tapRetention = 30 * 24 * time.Hour
)

// Tap is a water tap or a check-in. The client generates ID, so that a retry counts once.
type Tap struct {
	ID       uuid.UUID
	TappedAt time.Time
}

// missionTap is a stored tap. MissionID is nil for a water tap.
type missionTap struct {
	UserID    uuid.UUID
	ID        uuid.UUID
	MissionID *uuid.UUID
	TappedAt  time.Time
	LocalDate calendar.Date
}

// RecordWaterTap counts tap toward every active water mission, on the local date of TappedAt.
func (s *Service) RecordWaterTap(ctx context.Context, userID uuid.UUID, tap Tap) error {
	return s.recordOnce(ctx, userID, tap, func(update ProgressUpdate, row missionTap) error {
		tx := update.tx
		var tapCount int64
		err := tx.Model(&missionTap{}).
			Where("user_id = ? AND local_date = ? AND mission_id IS NULL", userID, row.LocalDate).
			Count(&tapCount).Error
		if err != nil {
			return fmt.Errorf("count water taps: %w", err)
		}
		if tapCount >= WaterTapLimit {
			return apperror.New(apperror.WaterLimitReached, "%s already has %d water taps", row.LocalDate, WaterTapLimit)
		}
		if err := tx.Create(&row).Error; err != nil {
			return fmt.Errorf("store water tap: %w", err)
		}
		return update.RefreshProgress(KindWater, row.LocalDate)
	})
}

// RecordCheckIn advances a custom mission by one. Past the target it has no effect.
func (s *Service) RecordCheckIn(ctx context.Context, userID, missionID uuid.UUID, tap Tap) error {
	return s.recordOnce(ctx, userID, tap, func(update ProgressUpdate, row missionTap) error {
		tx := update.tx
		mission, err := findMission(tx, missionID)
		if err != nil {
			return err
		}
		periods := mission.listPeriods(update.user, row.LocalDate)
		if !mission.Active && len(periods) == 0 {
			return apperror.New(apperror.NotFound, "mission %s is not active", missionID)
		}
		if mission.Kind != KindCustom {
			return apperror.New(apperror.RequestInvalid, "mission %s has kind %s; only kind custom takes check-ins", missionID, mission.Kind).WithField("id")
		}
		progress, err := findProgress(tx, userID, missionID, mission.Period.FindStart(row.LocalDate))
		if err != nil {
			return err
		}
		if progress.Status != StatusOpen || len(periods) == 0 {
			return nil
		}
		row.MissionID = &missionID
		if err := tx.Create(&row).Error; err != nil {
			return fmt.Errorf("store check-in: %w", err)
		}
		return refreshProgress(tx, userID, periods)
	})
}

// recordOnce calls record under the member's lock, unless tap is already stored. A retry
// succeeds even when the limit was reached or the tap became too old in the meantime.
func (s *Service) recordOnce(ctx context.Context, userID uuid.UUID, tap Tap, record func(ProgressUpdate, missionTap) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		var storedCount int64
		if err := tx.Model(&missionTap{}).Where("user_id = ? AND id = ?", userID, tap.ID).Count(&storedCount).Error; err != nil {
			return fmt.Errorf("find tap %s: %w", tap.ID, err)
		}
		if storedCount > 0 {
			return nil
		}
		now := s.clock.Now()
		if tap.TappedAt.Before(now.Add(-maxTapAge)) || tap.TappedAt.After(now.Add(clock.MaxSkew)) {
			return apperror.New(apperror.ValueOutOfRange, "tappedAt %s is more than %s before or %s after the server clock",
				tap.TappedAt.Format(time.RFC3339), maxTapAge, clock.MaxSkew).WithField("tappedAt")
		}
		update, err := BeginProgressUpdate(tx, user, user.GetLocalDate(now))
		if err != nil {
			return err
		}
		return record(update, missionTap{UserID: userID, ID: tap.ID, TappedAt: tap.TappedAt, LocalDate: user.GetLocalDate(tap.TappedAt)})
	})
}

// DeleteOldTaps removes the taps that are past their retention. Progress and streaks stay.
func (s *Service) DeleteOldTaps(ctx context.Context) error {
	return s.db.WithContext(ctx).Where("tapped_at < ?", s.clock.Now().Add(-tapRetention)).Delete(&missionTap{}).Error
}

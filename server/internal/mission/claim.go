package mission

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/calendar"
	"jaeda/internal/reward"
)

// ClaimMission pays the points of a completed period once and returns the new balance.
func (s *Service) ClaimMission(ctx context.Context, userID, missionID uuid.UUID, periodStart calendar.Date) (int, error) {
	now := s.clock.Now()
	var balance int
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		mission, err := findMission(tx, missionID)
		if err != nil {
			return err
		}
		today := user.GetLocalDate(now)
		if _, err := BeginProgressUpdate(tx, user, today); err != nil {
			return err
		}
		progress, err := findProgress(tx, userID, missionID, periodStart)
		if err != nil {
			return err
		}
		if err := validateClaim(mission, progress, today); err != nil {
			return err
		}

		err = tx.Model(&periodProgress{}).
			Where("user_id = ? AND period_start = ? AND mission_id = ?", userID, periodStart, missionID).
			Update("status", StatusClaimed).Error
		if err != nil {
			return fmt.Errorf("mark mission %s as claimed: %w", missionID, err)
		}
		balance = user.PointsBalance + progress.Points
		return reward.AddPointEntry(tx, reward.PointEntry{
			UserID:      userID,
			Delta:       progress.Points,
			Reason:      reward.ReasonMission,
			RefID:       missionID,
			PeriodStart: &periodStart,
			Title:       mission.Title,
			CreatedAt:   now,
		})
	})
	return balance, err
}

func validateClaim(mission Mission, progress periodProgress, today calendar.Date) error {
	switch {
	case progress.Status == StatusOpen:
		return apperror.New(apperror.MissionNotCompleted, "mission %s is not completed for periodStart %s", mission.ID, progress.PeriodStart)
	case progress.Status == StatusClaimed:
		return apperror.New(apperror.MissionAlreadyClaimed, "mission %s is already claimed for periodStart %s", mission.ID, progress.PeriodStart)
	case !mission.Period.isClaimable(progress.PeriodStart, today):
		return apperror.New(apperror.ClaimExpired, "the period with periodStart %s ended more than %d days ago", progress.PeriodStart, claimWindowDays)
	}
	return nil
}

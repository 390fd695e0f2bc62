package mission

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/calendar"
)

type progressKey struct {
	missionID uuid.UUID
	start     calendar.Date
}

type progressByKey map[progressKey]periodProgress

func (p progressByKey) getOrOpen(userID, missionID uuid.UUID, start calendar.Date) periodProgress {
	if progress, found := p[progressKey{missionID, start}]; found {
		return progress
	}
	return periodProgress{UserID: userID, PeriodStart: start, MissionID: missionID, Status: StatusOpen}
}

// findProgress returns the stored progress, or an open one when the period has none.
func findProgress(tx *gorm.DB, userID, missionID uuid.UUID, periodStart calendar.Date) (periodProgress, error) {
	stored, err := loadProgress(tx, userID, periodStart, periodStart+1)
	if err != nil {
		return periodProgress{}, err
	}
	return stored.getOrOpen(userID, missionID, periodStart), nil
}

// loadDailyAmounts returns the steps and taps of the dates in [first, end).
func loadDailyAmounts(tx *gorm.DB, userID uuid.UUID, first, end calendar.Date) ([]dailyAmount, error) {
	var amounts []dailyAmount
	err := tx.Raw(`
		SELECT local_date, 'steps' AS kind, NULL::uuid AS mission_id, step_count AS amount
		FROM daily_summaries
		WHERE user_id = @user AND local_date >= @first AND local_date < @end AND step_count IS NOT NULL
		UNION ALL
		SELECT local_date, CASE WHEN mission_id IS NULL THEN 'water' ELSE 'custom' END, mission_id, count(*)
		FROM mission_taps
		WHERE user_id = @user AND local_date >= @first AND local_date < @end
		GROUP BY local_date, mission_id`,
		map[string]any{"user": userID, "first": first, "end": end}).Scan(&amounts).Error
	if err != nil {
		return nil, fmt.Errorf("load daily amounts: %w", err)
	}
	return amounts, nil
}

// loadProgress returns the progress of the periods that start in [first, end).
func loadProgress(tx *gorm.DB, userID uuid.UUID, first, end calendar.Date) (progressByKey, error) {
	var rows []periodProgress
	if err := tx.Where("user_id = ? AND period_start >= ? AND period_start < ?", userID, first, end).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load mission progress: %w", err)
	}
	byKey := make(progressByKey, len(rows))
	for _, row := range rows {
		byKey[progressKey{row.MissionID, row.PeriodStart}] = row
	}
	return byKey, nil
}

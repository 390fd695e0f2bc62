package mission

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/calendar"
)

// progressBatchSize keeps an insert below PostgreSQL's limit of 65,535 parameters.
const progressBatchSize = 1000

// refreshProgress recomputes periods from the stored steps and taps, and extends the streaks.
// A period may occur with several revisions, oldest first.
func refreshProgress(tx *gorm.DB, userID uuid.UUID, periods []missionPeriod) error {
	if len(periods) == 0 {
		return nil
	}
	first, end := periods[0].start, periods[0].start
	for _, period := range periods {
		first, end = min(first, period.start), max(end, period.mission.Period.findNextStart(period.start))
	}
	amounts, err := loadDailyAmounts(tx, userID, first, end)
	if err != nil {
		return err
	}
	stored, err := loadProgress(tx, userID, first, end)
	if err != nil {
		return err
	}

	changed := progressByKey{}
	var completedDates []calendar.Date
	for _, period := range periods {
		mission := period.mission
		previous := stored.getOrOpen(userID, mission.ID, period.start)
		next := previous.applyAmount(mission, mission.sumAmounts(amounts, period.start))
		if next.Progress != previous.Progress || next.Status != previous.Status {
			key := progressKey{mission.ID, period.start}
			stored[key], changed[key] = next, next
		}
		if next.Status != previous.Status && mission.Period == PeriodDaily {
			completedDates = append(completedDates, period.start)
		}
	}
	for batch := range slices.Chunk(slices.Collect(maps.Values(changed)), progressBatchSize) {
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(batch).Error; err != nil {
			return fmt.Errorf("store mission progress: %w", err)
		}
	}
	return extendStreaks(tx, userID, completedDates)
}

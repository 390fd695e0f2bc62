package mission

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/account"
	"jaeda/internal/calendar"
)

// progressBatchSize keeps an insert below PostgreSQL's limit of 65,535 parameters.
const progressBatchSize = 1000

// missionPeriod names one period of one mission.
type missionPeriod struct {
	mission Mission
	start   calendar.Date
}

// missionState records the revision of each active mission that a member's progress reflects.
type missionState struct {
	UserID           uuid.UUID         `gorm:"primaryKey"`
	MissionRevisions map[uuid.UUID]int `gorm:"serializer:json"`
}

// RefreshStepProgress updates the step missions after the step counts of dates changed.
// The caller holds the member's lock.
func RefreshStepProgress(tx *gorm.DB, user account.User, dates []calendar.Date) error {
	return refreshKindProgress(tx, user, KindSteps, dates)
}

func refreshKindProgress(tx *gorm.DB, user account.User, kind Kind, dates []calendar.Date) error {
	missions, err := listActiveMissions(tx, kind)
	if err != nil {
		return err
	}
	var periods []missionPeriod
	for _, mission := range missions {
		periods = append(periods, mission.listPeriods(user, dates...)...)
	}
	return refreshProgress(tx, user.ID, periods)
}

// applyCatalogChanges counts earlier steps and taps toward the missions that were created,
// activated or given another target since the member's last visit. Doing so here, for one member,
// spares an operator's edit from writing a row for every member.
func applyCatalogChanges(tx *gorm.DB, user account.User, today calendar.Date) error {
	missions, err := listActiveMissions(tx, KindSteps, KindWater, KindCustom)
	if err != nil {
		return err
	}
	var previous missionState
	if err := tx.Where("user_id = ?", user.ID).Find(&previous).Error; err != nil {
		return fmt.Errorf("load mission revisions: %w", err)
	}

	state := missionState{UserID: user.ID, MissionRevisions: map[uuid.UUID]int{}}
	var periods []missionPeriod
	for _, mission := range missions {
		state.MissionRevisions[mission.ID] = mission.Revision
		if previous.MissionRevisions[mission.ID] == mission.Revision {
			continue
		}
		first := max(calendar.DateOf(mission.EffectiveAt.In(user.GetLocation())), findOldestClaimableStart(today))
		var dates []calendar.Date
		// Tomorrow has data after a move west, or from a phone whose clock is ahead.
		for date := min(first, today); date <= today+1; date++ {
			dates = append(dates, date)
		}
		periods = append(periods, mission.listPeriods(user, dates...)...)
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&state).Error; err != nil {
		return fmt.Errorf("store mission revisions: %w", err)
	}
	return refreshProgress(tx, user.ID, periods)
}

// listPeriods returns the distinct eligible periods that contain dates.
func (m Mission) listPeriods(user account.User, dates ...calendar.Date) []missionPeriod {
	starts := make([]calendar.Date, len(dates))
	for index, date := range dates {
		starts[index] = m.Period.FindStart(date)
	}
	slices.Sort(starts)

	var periods []missionPeriod
	for _, start := range slices.Compact(starts) {
		if m.isPeriodEligible(user, start) {
			periods = append(periods, missionPeriod{m, start})
		}
	}
	return periods
}

// refreshProgress recomputes periods from the stored steps and taps, and extends the streaks.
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

	var (
		changed        []periodProgress
		completedDates []calendar.Date
	)
	for _, period := range periods {
		mission := period.mission
		previous := stored.getOrOpen(userID, mission.ID, period.start)
		next := previous.applyAmount(mission, mission.sumAmounts(amounts, period.start))
		if next.Progress != previous.Progress || next.Status != previous.Status {
			changed = append(changed, next)
		}
		if next.Status != previous.Status && mission.Period == PeriodDaily {
			completedDates = append(completedDates, period.start)
		}
	}
	for batch := range slices.Chunk(changed, progressBatchSize) {
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(batch).Error; err != nil {
			return fmt.Errorf("store mission progress: %w", err)
		}
	}
	return extendStreaks(tx, userID, completedDates)
}

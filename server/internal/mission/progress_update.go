package mission

import (
	"fmt"
	"maps"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/account"
	"jaeda/internal/calendar"
)

// missionState records the revision of each mission that a member's progress reflects.
type missionState struct {
	UserID           uuid.UUID         `gorm:"primaryKey"`
	MissionRevisions map[uuid.UUID]int `gorm:"serializer:json"`
}

// ProgressUpdate changes one member's progress, in a transaction that holds the member's lock.
type ProgressUpdate struct {
	tx       *gorm.DB
	user     account.User
	missions []Mission
}

// BeginProgressUpdate applies the revisions that are new to the member, so that an operator's edit
// need not write a row for every member. Call it before storing steps or taps: each revision then
// counts exactly those that were stored when it took effect.
func BeginProgressUpdate(tx *gorm.DB, user account.User, today calendar.Date) (ProgressUpdate, error) {
	update := ProgressUpdate{tx: tx, user: user}
	// overviewQuery has the same condition. The extra day covers every time zone.
	err := tx.Where("active OR effective_at >= ?::date - 1", findOldestClaimableStart(today)).Find(&update.missions).Error
	if err != nil {
		return ProgressUpdate{}, fmt.Errorf("list claimable missions: %w", err)
	}
	return update, update.applyNewRevisions(today)
}

func (u ProgressUpdate) applyNewRevisions(today calendar.Date) error {
	var previous missionState
	if err := u.tx.Where("user_id = ?", u.user.ID).Find(&previous).Error; err != nil {
		return fmt.Errorf("load mission revisions: %w", err)
	}
	state := missionState{UserID: u.user.ID, MissionRevisions: map[uuid.UUID]int{}}
	var periods []missionPeriod
	for _, mission := range u.missions {
		state.MissionRevisions[mission.ID] = mission.Revision
		periods = append(periods, mission.listUnappliedPeriods(u.user, previous.MissionRevisions[mission.ID], today)...)
	}
	if maps.Equal(state.MissionRevisions, previous.MissionRevisions) {
		return nil
	}
	if err := u.tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&state).Error; err != nil {
		return fmt.Errorf("store mission revisions: %w", err)
	}
	return refreshProgress(u.tx, u.user.ID, periods)
}

// RefreshProgress updates the missions of kind after the steps or taps of dates changed.
func (u ProgressUpdate) RefreshProgress(kind Kind, dates ...calendar.Date) error {
	var periods []missionPeriod
	for _, mission := range u.missions {
		if mission.Kind == kind {
			periods = append(periods, mission.listPeriods(u.user, dates...)...)
		}
	}
	return refreshProgress(u.tx, u.user.ID, periods)
}

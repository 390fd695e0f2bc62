package activity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/account"
	"jaeda/internal/calendar"
	"jaeda/internal/mission"
	"jaeda/internal/score"
)

// UploadResult reports what became of each sample of a batch.
type UploadResult struct {
	AcceptedCount int
	Rejections    []Rejection
}

type activityState struct {
	UserID     uuid.UUID `gorm:"primaryKey"`
	Timeline   Timeline  `gorm:"serializer:json"`
	LastSyncAt time.Time
}

// UploadSamples stores the valid samples of a batch. The same transaction updates the daily
// summaries, the step missions and the score.
func (s *Service) UploadSamples(ctx context.Context, userID uuid.UUID, inputs []SampleInput) (UploadResult, error) {
	now := s.clock.Now()
	samples, rejections := ValidateSamples(inputs, now)
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		return storeSamples(tx, user, deduplicateSamples(samples), now)
	})
	if err != nil {
		return UploadResult{}, fmt.Errorf("upload %d samples: %w", len(inputs), err)
	}
	return UploadResult{AcceptedCount: len(samples), Rejections: rejections}, nil
}

func storeSamples(tx *gorm.DB, user account.User, samples []Sample, now time.Time) error {
	timeline, err := recordSync(tx, user, samples, now)
	if err != nil {
		return err
	}
	changes, err := upsertSamples(tx, user.ID, samples)
	if err != nil || len(changes) == 0 {
		return err
	}
	missions, err := mission.BeginProgressUpdate(tx, user, user.GetLocalDate(now))
	if err != nil {
		return err
	}

	changedDates := map[SampleType][]calendar.Date{}
	for _, change := range changes {
		dates, err := refreshSummaries(tx, user.ID, timeline, change)
		if err != nil {
			return err
		}
		changedDates[change.Type] = append(changedDates[change.Type], dates...)
	}

	if err := missions.RefreshProgress(mission.KindSteps, changedDates[TypeSteps]...); err != nil {
		return err
	}
	if len(changedDates[TypeSteps]) > 0 || len(changedDates[TypeSleepStage]) > 0 {
		_, err = score.Recompute(tx, user, now)
	}
	return err
}

// recordSync stores the sync time and returns the member's timeline, extended over samples.
func recordSync(tx *gorm.DB, user account.User, samples []Sample, now time.Time) (Timeline, error) {
	state := activityState{UserID: user.ID, Timeline: Timeline{}}
	if err := tx.Where("user_id = ?", user.ID).Find(&state).Error; err != nil {
		return nil, fmt.Errorf("load timeline: %w", err)
	}
	var bounds Interval
	for _, sample := range samples {
		bounds = bounds.extendTo(sample.getMergeInterval())
	}
	if !bounds.isEmpty() {
		state.Timeline = state.Timeline.Extend(bounds, user.GetLocation())
	}
	state.LastSyncAt = now
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&state).Error; err != nil {
		return nil, fmt.Errorf("store timeline: %w", err)
	}
	return state.Timeline, nil
}

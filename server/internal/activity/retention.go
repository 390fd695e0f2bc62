package activity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

const (
	// sampleRetention adds a week to the age of the oldest accepted sample, which is merged with those around it.
	sampleRetention    = (maxSampleAgeDays + 7) * 24 * time.Hour
	retentionBatchSize = 500
)

// DeleteOldSamples removes the samples that no upload can be merged with. Their summaries stay.
// It names the members and types, so that it probes the primary key instead of scanning the table.
func (s *Service) DeleteOldSamples(ctx context.Context) error {
	db, cutoff := s.db.WithContext(ctx), s.clock.Now().Add(-sampleRetention)
	for lastUserID := uuid.Nil; ; {
		var userIDs []uuid.UUID
		err := db.Model(&activityState{}).Where("user_id > ?", lastUserID).
			Order("user_id").Limit(retentionBatchSize).Pluck("user_id", &userIDs).Error
		if err != nil {
			return fmt.Errorf("list the members with samples: %w", err)
		}
		if len(userIDs) == 0 {
			return nil
		}
		err = db.Exec(`DELETE FROM device_samples WHERE user_id IN ? AND type = ANY (enum_range(NULL::sample_type)) AND start_at < ?`,
			userIDs, cutoff).Error
		if err != nil {
			return fmt.Errorf("delete old samples: %w", err)
		}
		lastUserID = userIDs[len(userIDs)-1]
	}
}

package activity

import (
	"context"
	"fmt"

	"jaeda/internal/account"
)

// ListStoredDays returns every summary of the member that has data, newest first, without the
// hourly fields and the sleep segments.
func (s *Service) ListStoredDays(ctx context.Context, user account.User) ([]DailySummary, error) {
	var days []DailySummary
	err := s.db.WithContext(ctx).Select(dailyColumns).
		Where("user_id = ? AND num_nonnulls(step_count, sleep_minutes, heart_rate_average) > 0", user.ID).
		Order("local_date DESC").Find(&days).Error
	if err != nil {
		return nil, fmt.Errorf("list the daily summaries of user %s: %w", user.ID, err)
	}
	return days, nil
}

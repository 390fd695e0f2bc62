package measurement

import (
	"context"
	"fmt"
	"time"

	"jaeda/internal/account"
	"jaeda/internal/calendar"
	"jaeda/internal/metric"
)

// Trend holds the values of one type between From and To, oldest first.
type Trend struct {
	From, To time.Time
	Points   []TrendPoint
}

// TrendPoint is one value of a trend.
type TrendPoint struct {
	MeasuredAt time.Time
	Value      float64
	Band       metric.Band
}

// The CASE expressions skip the look-ups that the type's band does not need.
const selectTrendSQL = `
	SELECT measured_at, value,
		CASE WHEN @counterpart <> ''
			THEN (SELECT value FROM measurements WHERE session_id = points.session_id AND type = @counterpart) END AS counterpart_value,
		CASE WHEN type = 'muscleKg'
			THEN (SELECT reference_height_cm FROM measurement_sessions WHERE id = points.session_id) END AS reference_height_cm
	FROM measurements AS points
	WHERE user_id = @user_id AND type = @type AND measured_at >= @from
	ORDER BY measured_at, session_id`

// GetTrend returns the member's values of one type over the last monthCount months.
func (s *Service) GetTrend(ctx context.Context, user account.User, measurementType metric.Type, monthCount int) (Trend, error) {
	now := s.clock.Now()
	trend := Trend{From: ComputePeriodStart(now, user.GetLocation(), monthCount), To: now}
	var rows []struct {
		MeasuredAt                                 time.Time
		Value, CounterpartValue, ReferenceHeightCm float64
	}
	err := s.db.WithContext(ctx).Raw(selectTrendSQL, map[string]any{
		"user_id": user.ID, "type": measurementType, "counterpart": measurementType.Counterpart(), "from": trend.From,
	}).Find(&rows).Error
	if err != nil {
		return Trend{}, fmt.Errorf("read the %s trend of user %s: %w", measurementType, user.ID, err)
	}
	for _, row := range rows {
		values := metric.Values{measurementType: row.Value, measurementType.Counterpart(): row.CounterpartValue}
		band := metric.ClassifyItem(measurementType, values, buildBody(user, row.ReferenceHeightCm))
		trend.Points = append(trend.Points, TrendPoint{row.MeasuredAt, row.Value, band})
		// A station's clock may run a few minutes ahead of the server's.
		if row.MeasuredAt.After(trend.To) {
			trend.To = row.MeasuredAt
		}
	}
	return trend, nil
}

// ComputePeriodStart returns the local midnight monthCount months before now. When that month is
// too short for today's day of the month, its last day is used.
func ComputePeriodStart(now time.Time, location *time.Location, monthCount int) time.Time {
	year, month, day := now.In(location).Date()
	firstMonth := month - time.Month(monthCount)
	lastDayOfMonth := time.Date(year, firstMonth+1, 0, 0, 0, 0, 0, time.UTC).Day()
	return calendar.NewDate(year, firstMonth, min(day, lastDayOfMonth)).StartIn(location).UTC()
}

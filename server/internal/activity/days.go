package activity

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/calendar"
)

const maxDayCount = 31

// Within these dates, every local hour is an instant that RFC 3339 can express.
var (
	minDate = calendar.NewDate(1970, time.January, 1)
	maxDate = calendar.NewDate(9998, time.December, 31)
)

const dailyColumns = `local_date, step_count, heart_rate_minimum, heart_rate_maximum, heart_rate_average,
	sleep_minutes, sleep_awake_minutes, sleep_light_minutes, sleep_deep_minutes, sleep_rem_minutes`

// Hour is one local hour of a day. HeartRate is nil without heart rate data.
type Hour struct {
	Start     time.Time
	StepCount int
	HeartRate *HeartRateRange
}

// ListDays returns one summary for each date from first to last, oldest first. The hourly fields
// and the sleep segments are loaded only for a single date.
func (s *Service) ListDays(ctx context.Context, user account.User, first, last calendar.Date) ([]DailySummary, error) {
	dayCount := int(last-first) + 1
	if dayCount < 1 || dayCount > maxDayCount {
		return nil, apperror.New(apperror.RequestInvalid, "from %s and to %s must span 1 to %d dates", first, last, maxDayCount).WithField("to")
	}
	if first < minDate || last > maxDate {
		return nil, apperror.New(apperror.ValueOutOfRange, "from %s and to %s must lie within %s to %s", first, last, minDate, maxDate).WithField("from")
	}
	columns := dailyColumns
	if dayCount == 1 {
		columns += ", hourly_steps, hourly_heart_rates, sleep_segments"
	}
	var stored []DailySummary
	err := s.db.WithContext(ctx).
		Raw("SELECT "+columns+" FROM daily_summaries WHERE user_id = ? AND local_date BETWEEN ? AND ?", user.ID, first, last).
		Find(&stored).Error
	if err != nil {
		return nil, fmt.Errorf("list daily summaries: %w", err)
	}

	days := make([]DailySummary, dayCount)
	for index := range days {
		days[index].LocalDate = first + calendar.Date(index)
	}
	for _, summary := range stored {
		days[summary.LocalDate-first] = summary
	}
	return days, nil
}

// ListHours returns every hour of the date in location, in order. For a date that was counted in
// another zone, it returns the hours from its first data to its last instead.
func (s DailySummary) ListHours(location *time.Location) []Hour {
	hours := map[int64]Hour{}
	for _, steps := range s.HourlySteps {
		hours[steps.Start.Unix()] = Hour{Start: steps.Start, StepCount: steps.StepCount}
	}
	for _, heartRate := range s.HourlyHeartRates {
		key := heartRate.Start.Unix()
		hours[key] = Hour{Start: heartRate.Start, StepCount: hours[key].StepCount, HeartRate: &heartRate.HeartRateRange}
	}

	var counted Interval
	for _, hour := range hours {
		counted = counted.extendTo(Interval{hour.Start, hour.Start.Add(time.Hour)})
	}
	bounds := Interval{s.LocalDate.StartIn(location), (s.LocalDate + 1).StartIn(location)}
	if len(hours) > 0 && (!bounds.contains(counted) || counted.Start.Sub(bounds.Start)%time.Hour != 0) {
		bounds = counted
	}
	for start := bounds.Start.UTC(); start.Before(bounds.End); start = start.Add(time.Hour) {
		if _, found := hours[start.Unix()]; !found {
			hours[start.Unix()] = Hour{Start: start}
		}
	}
	return slices.SortedFunc(maps.Values(hours), func(a, b Hour) int { return a.Start.Compare(b.Start) })
}

package activity

import (
	"time"

	"github.com/google/uuid"

	"jaeda/internal/calendar"
)

// DailySummary holds the merged samples of one local date. A nil field means that there is no data.
type DailySummary struct {
	UserID    uuid.UUID     `gorm:"primaryKey"`
	LocalDate calendar.Date `gorm:"primaryKey;autoIncrement:false"`

	StepCount   *int
	HourlySteps []HourlySteps `gorm:"serializer:json"`

	HeartRateMinimum  *int
	HeartRateMaximum  *int
	HeartRateAverage  *int
	HeartRateLatest   *int
	HeartRateLatestAt *time.Time
	HourlyHeartRates  []HourlyHeartRate `gorm:"serializer:json"`

	SleepMinutes      *int
	SleepAwakeMinutes *int
	SleepLightMinutes *int
	SleepDeepMinutes  *int
	SleepREMMinutes   *int           `gorm:"column:sleep_rem_minutes"`
	SleepSegments     []SleepSegment `gorm:"serializer:json"`
}

type summariesByDate map[calendar.Date]*DailySummary

func (s summariesByDate) getOrCreate(date calendar.Date) *DailySummary {
	if s[date] == nil {
		s[date] = &DailySummary{LocalDate: date}
	}
	return s[date]
}

// summarizer describes how the samples of one type become columns of daily_summaries.
type summarizer struct {
	dayStart  dayStartHour
	summarize func([]Sample, Timeline, summariesByDate)
	columns   []string
}

var summarizers = map[SampleType]summarizer{
	TypeSteps: {calendarDayStart, summarizeSteps, []string{"step_count", "hourly_steps"}},
	TypeHeartRate: {calendarDayStart, summarizeHeartRates, []string{
		"heart_rate_minimum", "heart_rate_maximum", "heart_rate_average",
		"heart_rate_latest", "heart_rate_latest_at", "hourly_heart_rates",
	}},
	TypeSleepStage: {sleepDayStart, summarizeSleep, []string{
		"sleep_minutes", "sleep_awake_minutes", "sleep_light_minutes",
		"sleep_deep_minutes", "sleep_rem_minutes", "sleep_segments",
	}},
}

package mission

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"jaeda/internal/calendar"
	"jaeda/internal/clock"
)

var (
	monday    = calendar.NewDate(2027, time.January, 11)
	wednesday = monday + 2
)

func TestFindStart(t *testing.T) {
	assert.Equal(t, "2027-01-13", PeriodDaily.FindStart(wednesday).String())
	assert.Equal(t, "2027-01-11", PeriodWeekly.FindStart(wednesday).String())
}

func TestFindEndIsLocalMidnightAcrossAClockChange(t *testing.T) {
	newYork, err := clock.LoadLocation("America/New_York")
	require.NoError(t, err)

	dailyEnd := PeriodDaily.FindEnd(calendar.NewDate(2026, time.November, 1), newYork)
	weeklyEnd := PeriodWeekly.FindEnd(calendar.NewDate(2026, time.October, 26), newYork)

	assert.Equal(t, "2026-11-02T00:00:00-05:00", dailyEnd.Format(time.RFC3339))
	assert.Equal(t, "2026-11-02T00:00:00-05:00", weeklyEnd.Format(time.RFC3339))
}

func TestAPeriodIsClaimableUntilSevenDaysAfterItsEnd(t *testing.T) {
	assert.True(t, PeriodDaily.isClaimable(monday, calendar.NewDate(2027, time.January, 18)))
	assert.False(t, PeriodDaily.isClaimable(monday, calendar.NewDate(2027, time.January, 19)))
	assert.True(t, PeriodWeekly.isClaimable(monday, calendar.NewDate(2027, time.January, 24)))
	assert.False(t, PeriodWeekly.isClaimable(monday, calendar.NewDate(2027, time.January, 25)))
}

func TestNoClaimablePeriodStartsBeforeTheOldestClaimableStart(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		period := rapid.SampledFrom([]Period{PeriodDaily, PeriodWeekly}).Draw(t, "period")
		today := monday + calendar.Date(rapid.IntRange(0, 6).Draw(t, "weekday"))
		start := period.FindStart(today - calendar.Date(rapid.IntRange(0, 30).Draw(t, "ageInDays")))

		if period.isClaimable(start, today) {
			assert.GreaterOrEqual(t, start, findOldestClaimableStart(today))
		}
	})
}

package calendar

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDateOfUsesTheLocationOfTheInstant(t *testing.T) {
	instant := time.Date(2027, 1, 9, 15, 30, 0, 0, time.UTC)

	assert.Equal(t, "2027-01-09", DateOf(instant).String())
	assert.Equal(t, "2027-01-10", DateOf(instant.In(time.FixedZone("KST", 9*60*60))).String())
}

func TestStartIn(t *testing.T) {
	cases := []struct {
		name, timeZone string
		date           Date
		expected       string
	}{
		{"ordinary day", "Asia/Seoul", NewDate(2027, 1, 10), "2027-01-09T15:00:00Z"},
		{"day after a 25-hour day", "America/New_York", NewDate(2026, 11, 2), "2026-11-02T05:00:00Z"},
		{"skipped midnight west of UTC", "America/Santiago", NewDate(2026, 9, 6), "2026-09-06T04:00:00Z"},
		{"skipped midnight east of UTC", "Asia/Beirut", NewDate(2026, 3, 29), "2026-03-28T22:00:00Z"},
		{"repeated midnight", "America/Havana", NewDate(2026, 11, 1), "2026-11-01T04:00:00Z"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			location, err := time.LoadLocation(testCase.timeZone)
			require.NoError(t, err)

			assert.Equal(t, testCase.expected, testCase.date.StartIn(location).UTC().Format(time.RFC3339))
		})
	}
}

func TestWeekStartIsMonday(t *testing.T) {
	assert.Equal(t, "2027-01-04", NewDate(2027, 1, 4).WeekStart().String())
	assert.Equal(t, "2027-01-04", NewDate(2027, 1, 10).WeekStart().String())
	assert.Equal(t, "2026-12-28", NewDate(2027, 1, 1).WeekStart().String())
}

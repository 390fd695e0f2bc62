package mission

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"jaeda/internal/calendar"
)

func TestStreakDayCount(t *testing.T) {
	cases := []struct {
		name     string
		streaks  []streak
		expected int
	}{
		{"no completed day", nil, 0},
		{"ends today", []streak{{FirstDate: wednesday - 4, LastDate: wednesday}}, 5},
		{"ends yesterday", []streak{{FirstDate: wednesday - 4, LastDate: wednesday - 1}}, 4},
		{"ended two days ago", []streak{{FirstDate: wednesday - 4, LastDate: wednesday - 2}}, 0},
		{"includes tomorrow after a move west", []streak{{FirstDate: wednesday - 1, LastDate: wednesday + 1}}, 3},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, summarizeStreaks(testCase.streaks, wednesday).DayCount)
		})
	}
}

func TestStreakWeekRunsFromMondayToSunday(t *testing.T) {
	streaks := []streak{{FirstDate: monday - 3, LastDate: monday}, {FirstDate: wednesday, LastDate: wednesday}}

	assert.Equal(t, []StreakDay{
		{monday, true}, {monday + 1, false}, {monday + 2, true}, {monday + 3, false},
		{monday + 4, false}, {monday + 5, false}, {monday + 6, false},
	}, summarizeStreaks(streaks, wednesday).Week)
}

func TestStreakEqualsCountingBackWhateverTheOrderOfCompletion(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		agesInDays := rapid.SliceOf(rapid.IntRange(0, 12)).Draw(t, "agesInDays")
		var streaks []streak
		for _, age := range agesInDays {
			date := wednesday - calendar.Date(age)
			streaks = mergeStreaks(append(streaks, streak{FirstDate: date, LastDate: date}))
		}

		expected := 0
		for slices.Contains(agesInDays, expected+1) {
			expected++
		}
		if slices.Contains(agesInDays, 0) {
			expected++
		}
		assert.Equal(t, expected, summarizeStreaks(streaks, wednesday).DayCount)
	})
}

package mission

import (
	"slices"
	"time"

	"jaeda/internal/calendar"
)

// Period is how often a mission's progress resets.
type Period string

// The periods. A daily one starts at local midnight, a weekly one on Monday.
const (
	PeriodDaily  Period = "daily"
	PeriodWeekly Period = "weekly"
)

// claimWindowDays is how long after its period a completed mission can be claimed.
const claimWindowDays = 7

// FindStart returns the first date of the period that contains date.
func (p Period) FindStart(date calendar.Date) calendar.Date {
	if p == PeriodWeekly {
		return date.WeekStart()
	}
	return date
}

// FindEnd returns the instant at which the period that begins on start ends.
func (p Period) FindEnd(start calendar.Date, location *time.Location) time.Time {
	return p.findNextStart(start).StartIn(location)
}

// listStarts returns the distinct starts of the periods that contain dates, in ascending order.
func (p Period) listStarts(dates []calendar.Date) []calendar.Date {
	starts := make([]calendar.Date, len(dates))
	for index, date := range dates {
		starts[index] = p.FindStart(date)
	}
	slices.Sort(starts)
	return slices.Compact(starts)
}

func (p Period) countDays() int {
	if p == PeriodWeekly {
		return calendar.DaysPerWeek
	}
	return 1
}

func (p Period) findNextStart(start calendar.Date) calendar.Date {
	return start + calendar.Date(p.countDays())
}

func (p Period) isClaimable(start, today calendar.Date) bool {
	return today < p.findNextStart(start)+claimWindowDays
}

// findOldestClaimableStart returns the earliest start of any period that is claimable today.
func findOldestClaimableStart(today calendar.Date) calendar.Date {
	return PeriodWeekly.FindStart(today - claimWindowDays)
}

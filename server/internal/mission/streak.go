package mission

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/calendar"
)

// streak is a maximal run of consecutive dates with a completed daily mission.
type streak struct {
	UserID    uuid.UUID     `json:"-"`
	FirstDate calendar.Date `json:"first_date"`
	LastDate  calendar.Date `json:"last_date"`
}

// StreakSummary is the current streak and the days of the current week.
type StreakSummary struct {
	// DayCount is the length of the streak that ends today or yesterday.
	DayCount int
	Week     []StreakDay
}

// StreakDay tells whether a daily mission was completed on a date.
type StreakDay struct {
	Date      calendar.Date
	Completed bool
}

// extendStreaks adds dates, which a late sync or tap may place anywhere, to the member's streaks.
func extendStreaks(tx *gorm.DB, userID uuid.UUID, dates []calendar.Date) error {
	if len(dates) == 0 {
		return nil
	}
	var streaks []streak
	err := tx.Clauses(clause.Returning{}).
		Where("user_id = ? AND last_date >= ? AND first_date <= ?", userID, slices.Min(dates)-1, slices.Max(dates)+1).
		Delete(&streaks).Error
	if err != nil {
		return fmt.Errorf("remove adjacent streaks: %w", err)
	}
	for _, date := range dates {
		streaks = append(streaks, streak{UserID: userID, FirstDate: date, LastDate: date})
	}
	if err := tx.Create(mergeStreaks(streaks)).Error; err != nil {
		return fmt.Errorf("store streaks: %w", err)
	}
	return nil
}

// mergeStreaks joins streaks that overlap or are adjacent.
func mergeStreaks(streaks []streak) []streak {
	sorted := slices.SortedFunc(slices.Values(streaks), func(a, b streak) int { return cmp.Compare(a.FirstDate, b.FirstDate) })
	var merged []streak
	for _, next := range sorted {
		if last := len(merged) - 1; last >= 0 && next.FirstDate <= merged[last].LastDate+1 {
			merged[last].LastDate = max(merged[last].LastDate, next.LastDate)
		} else {
			merged = append(merged, next)
		}
	}
	return merged
}

func summarizeStreaks(streaks []streak, today calendar.Date) StreakSummary {
	summary := StreakSummary{Week: make([]StreakDay, calendar.DaysPerWeek)}
	for _, run := range streaks {
		if run.FirstDate <= today && run.LastDate >= today-1 {
			summary.DayCount = int(run.LastDate-run.FirstDate) + 1
		}
	}
	for index := range summary.Week {
		date := today.WeekStart() + calendar.Date(index)
		completed := slices.ContainsFunc(streaks, func(run streak) bool { return run.FirstDate <= date && date <= run.LastDate })
		summary.Week[index] = StreakDay{Date: date, Completed: completed}
	}
	return summary
}

package activity

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/calendar"
)

// initialLoadMargin contains the hourly aggregates that cross midnight in a zone such as Asia/Kolkata.
const initialLoadMargin = time.Hour

// refreshSummaries recomputes one type's columns on every date that change can affect, and returns those dates.
func refreshSummaries(tx *gorm.DB, userID uuid.UUID, timeline Timeline, change sampleChange) ([]calendar.Date, error) {
	if change.isEmpty() {
		return nil, nil
	}
	summarizer := summarizers[change.Type]
	samples, dates, err := loadAffectedSamples(tx, userID, timeline, change)
	if err != nil {
		return nil, err
	}
	summaries := summariesByDate{}
	summarizer.summarize(samples, timeline, summaries)

	// Summaries outside dates come from the margin and are incomplete.
	var (
		rows         []*DailySummary
		changedDates []calendar.Date
	)
	for date := dates.first; date <= dates.last; date++ {
		if summary := summaries[date]; summary != nil {
			summary.UserID = userID
			rows, changedDates = append(rows, summary), append(changedDates, date)
		}
	}
	if len(rows) == 0 {
		return nil, nil
	}
	err = tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}, {Name: "local_date"}},
		DoUpdates: clause.AssignmentColumns(summarizer.columns),
	}).Create(rows).Error
	if err != nil {
		return nil, fmt.Errorf("store %s summaries: %w", change.Type, err)
	}
	return changedDates, nil
}

// loadAffectedSamples returns the dates that change can affect and every sample that they depend on.
// What a sample adds depends on those that overlap it, and so on, so the margin grows until it
// contains each such chain.
func loadAffectedSamples(tx *gorm.DB, userID uuid.UUID, timeline Timeline, change sampleChange) ([]Sample, dateRange, error) {
	dayStart := summarizers[change.Type].dayStart
	changedDays := timeline.findDateBounds(timeline.findDates(change.Interval, dayStart), dayStart)
	for margin := initialLoadMargin; ; margin *= 4 {
		loaded := changedDays.pad(margin)
		samples, err := loadSamples(tx, userID, change.Type, loaded)
		if err != nil {
			return nil, dateRange{}, err
		}
		dates := timeline.findDates(extendOverChains(change.Interval, samples), dayStart)
		if loaded.contains(extendOverChains(timeline.findDateBounds(dates, dayStart), samples)) {
			return samples, dates, nil
		}
	}
}

// extendOverChains extends interval over each chain of overlapping samples that overlaps it.
// samples are ordered by start.
func extendOverChains(interval Interval, samples []Sample) Interval {
	extended := interval
	var chain Interval
	for _, sample := range samples {
		if next := sample.getMergeInterval(); next.Start.Before(chain.End) {
			chain = chain.extendTo(next)
		} else {
			chain = next
		}
		if chain.overlaps(interval) {
			extended = extended.extendTo(chain)
		}
	}
	return extended
}

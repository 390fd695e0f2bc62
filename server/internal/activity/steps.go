package activity

import (
	"math"
	"slices"
	"time"

	"jaeda/internal/calendar"
)

// StepSpan is a number of steps spread evenly over an interval.
type StepSpan struct {
	Interval
	StepCount float64
}

// HourlySteps is the step count of one local hour.
type HourlySteps struct {
	Start     time.Time `json:"start"`
	StepCount int       `json:"stepCount"`
}

// MergeStepSamples counts each step once and returns ascending, disjoint spans. In priority order,
// a sample adds its value minus all that overlapping samples added, over its uncovered time.
func MergeStepSamples(samples []Sample) []StepSpan {
	var (
		spans         []StepSpan
		covered       intervalSet
		contributions stepContributions
	)
	for _, sample := range sortByPriority(samples) {
		uncovered := covered.add(sample.Interval)
		if len(uncovered) == 0 {
			continue
		}
		addedCount := max(0, sample.Value-contributions.sumOverlapping(sample.Interval))
		contributions.add(sample.Interval, addedCount)

		var uncoveredDuration time.Duration
		for _, part := range uncovered {
			uncoveredDuration += part.duration()
		}
		for _, part := range uncovered {
			spans = append(spans, StepSpan{part, prorate(float64(addedCount), part.duration(), uncoveredDuration)})
		}
	}
	slices.SortFunc(spans, func(a, b StepSpan) int { return a.Start.Compare(b.Start) })
	return spans
}

// stepContributions holds what each sample added, ordered by start for overlap queries.
type stepContributions struct {
	entries         []stepContribution
	longestDuration time.Duration
}

type stepContribution struct {
	Interval
	addedCount int
}

func (c *stepContributions) add(interval Interval, addedCount int) {
	if addedCount > 0 {
		c.entries = slices.Insert(c.entries, c.findIndex(interval.Start), stepContribution{interval, addedCount})
		c.longestDuration = max(c.longestDuration, interval.duration())
	}
}

func (c *stepContributions) sumOverlapping(interval Interval) int {
	sum := 0
	for _, entry := range c.entries[c.findIndex(interval.Start.Add(-c.longestDuration)):c.findIndex(interval.End)] {
		if entry.overlaps(interval) {
			sum += entry.addedCount
		}
	}
	return sum
}

// findIndex returns the index of the first entry that starts at or after instant.
func (c *stepContributions) findIndex(instant time.Time) int {
	index, _ := slices.BinarySearchFunc(c.entries, instant, func(entry stepContribution, target time.Time) int {
		return entry.Start.Compare(target)
	})
	return index
}

// summarizeSteps sets the step fields of every date that samples cover.
func summarizeSteps(samples []Sample, timeline Timeline, summaries summariesByDate) {
	exactTotals := map[calendar.Date]float64{}
	for _, span := range MergeStepSamples(samples) {
		for hour := range timeline.splitByHour(span.Interval) {
			date := calendar.DateOf(hour.hourStart)
			// An hour takes the growth of the rounded total, so that the hours add up to the day.
			previousTotal := roundHalfUp(exactTotals[date])
			exactTotals[date] += prorate(span.StepCount, hour.duration(), span.duration())
			total := roundHalfUp(exactTotals[date])

			summary := summaries.getOrCreate(date)
			summary.StepCount = &total
			if count := len(summary.HourlySteps); count == 0 || !summary.HourlySteps[count-1].Start.Equal(hour.hourStart) {
				summary.HourlySteps = append(summary.HourlySteps, HourlySteps{Start: hour.hourStart.UTC()})
			}
			summary.HourlySteps[len(summary.HourlySteps)-1].StepCount += total - previousTotal
		}
	}
}

func prorate(amount float64, part, whole time.Duration) float64 {
	return amount * (float64(part) / float64(whole))
}

// roundHalfUp tolerates floating-point error, so that a sum of fractions that is exactly x.5 rounds up.
func roundHalfUp(value float64) int {
	const tolerance = 1e-7
	return int(math.Floor(value + 0.5 + tolerance))
}

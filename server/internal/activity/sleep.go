package activity

import (
	"slices"
	"time"
)

// SleepStage is the value of a sleepStage sample.
type SleepStage int

// The sleep stages.
const (
	StageAwake SleepStage = iota
	StageLight
	StageDeep
	StageREM
)

// SleepSegment is an uninterrupted interval in one stage.
type SleepSegment struct {
	Interval
	Stage SleepStage `json:"stage"`
}

// MergeSleepSamples gives each instant the stage of its highest-priority sample and returns
// ascending, disjoint segments.
func MergeSleepSamples(samples []Sample) []SleepSegment {
	var (
		segments []SleepSegment
		covered  intervalSet
	)
	for _, sample := range sortByPriority(samples) {
		for _, part := range covered.add(sample.Interval) {
			segments = append(segments, SleepSegment{part, SleepStage(sample.Value)})
		}
	}
	slices.SortFunc(segments, func(a, b SleepSegment) int { return a.Start.Compare(b.Start) })
	return segments
}

// summarizeSleep sets the sleep fields of every sleep date that samples cover.
func summarizeSleep(samples []Sample, timeline Timeline, summaries summariesByDate) {
	for _, segment := range MergeSleepSamples(samples) {
		for hour := range timeline.splitByHour(segment.Interval) {
			summary := summaries.getOrCreate(sleepDayStart.findDate(hour.hourStart))
			summary.SleepSegments = appendSegment(summary.SleepSegments, SleepSegment{hour.Interval, segment.Stage})
		}
	}
	for _, summary := range summaries {
		setSleepMinutes(summary)
	}
}

// appendSegment joins segment to the last one when it continues the same stage.
func appendSegment(segments []SleepSegment, segment SleepSegment) []SleepSegment {
	if last := len(segments) - 1; last >= 0 && segments[last].Stage == segment.Stage && segments[last].End.Equal(segment.Start) {
		segments[last].End = segment.End
		return segments
	}
	return append(segments, segment)
}

// setSleepMinutes leaves a date with only awake time without sleep data, rather than at 0 minutes.
func setSleepMinutes(summary *DailySummary) {
	durations := map[SleepStage]time.Duration{}
	for _, segment := range summary.SleepSegments {
		durations[segment.Stage] += segment.duration()
	}
	// Rounding cumulative sums makes the stages add up to the total.
	light := roundHalfUp(durations[StageLight].Minutes())
	lightAndDeep := roundHalfUp((durations[StageLight] + durations[StageDeep]).Minutes())
	total := roundHalfUp((durations[StageLight] + durations[StageDeep] + durations[StageREM]).Minutes())
	if total == 0 {
		summary.SleepSegments = nil
		return
	}
	summary.SleepMinutes = &total
	summary.SleepAwakeMinutes = new(roundHalfUp(durations[StageAwake].Minutes()))
	summary.SleepLightMinutes = &light
	summary.SleepDeepMinutes = new(lightAndDeep - light)
	summary.SleepREMMinutes = new(total - lightAndDeep)
}

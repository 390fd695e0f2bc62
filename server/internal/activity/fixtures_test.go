package activity

import (
	"fmt"
	"time"

	"pgregory.net/rapid"

	"jaeda/internal/clock"
)

var (
	seoul   = mustLoadLocation("Asia/Seoul")
	newYork = mustLoadLocation("America/New_York")
	kolkata = mustLoadLocation("Asia/Kolkata")

	// midnight is the start of 10 January 2027 in Seoul.
	midnight = time.Date(2027, time.January, 10, 0, 0, 0, 0, seoul).UTC()
)

func mustLoadLocation(name string) *time.Location {
	location, err := clock.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// parseOffset returns midnight plus a duration such as "9h30m".
func parseOffset(offset string) time.Time {
	duration, err := time.ParseDuration(offset)
	if err != nil {
		panic(err)
	}
	return midnight.Add(duration)
}

func newInterval(start, end string) Interval {
	return Interval{parseOffset(start), parseOffset(end)}
}

func newSteps(origin Origin, start, end string, stepCount int) Sample {
	return Sample{Type: TypeSteps, Origin: origin, Interval: newInterval(start, end), Value: stepCount}
}

func newSleep(origin Origin, start, end string, stage SleepStage) Sample {
	return Sample{Type: TypeSleepStage, Origin: origin, Interval: newInterval(start, end), Value: int(stage)}
}

func newHeartRate(origin Origin, start string, bpm int) Sample {
	return Sample{Type: TypeHeartRate, Origin: origin, Interval: newInterval(start, start), Value: bpm}
}

func newTimeline(location *time.Location) Timeline {
	return Timeline{}.Extend(newInterval("-2400h", "2400h"), location)
}

// summarizeSamples returns the summaries of samples of one type, by formatted date.
func summarizeSamples(timeline Timeline, samples ...Sample) map[string]*DailySummary {
	summaries := summariesByDate{}
	summarizers[samples[0].Type].summarize(samples, timeline, summaries)
	byDate := map[string]*DailySummary{}
	for date, summary := range summaries {
		byDate[date.String()] = summary
	}
	return byDate
}

func countStepsByDate(timeline Timeline, samples ...Sample) map[string]int {
	counts := map[string]int{}
	for date, summary := range summarizeSamples(timeline, samples...) {
		counts[date] = *summary.StepCount
	}
	return counts
}

// generateSamples draws samples on a 10-minute grid around midnight, so that many overlap or share an identity.
func generateSamples(sampleType SampleType, maxValue int) *rapid.Generator[[]Sample] {
	return rapid.SliceOfN(rapid.Custom(func(t *rapid.T) Sample {
		startMinute := 10 * rapid.IntRange(-18, 18).Draw(t, "start")
		endMinute := startMinute + 10*rapid.IntRange(1, 12).Draw(t, "length")
		return Sample{
			Type:     sampleType,
			Origin:   rapid.SampledFrom([]Origin{OriginBand, OriginHealthStore}).Draw(t, "origin"),
			Interval: newInterval(fmt.Sprintf("%dm", startMinute), fmt.Sprintf("%dm", endMinute)),
			Value:    rapid.IntRange(0, maxValue).Draw(t, "value"),
		}
	}), 1, 25)
}

package activity

import (
	"slices"
	"time"

	"jaeda/internal/calendar"
)

// HeartRateRange summarizes the heart rates of a day or an hour, in beats per minute.
type HeartRateRange struct {
	Minimum int `json:"minimum"`
	Maximum int `json:"maximum"`
	Average int `json:"average"`
}

// HourlyHeartRate is the heart rate range of one local hour.
type HourlyHeartRate struct {
	Start time.Time `json:"start"`
	HeartRateRange
}

// MergeHeartRateSamples drops health-store values from every minute that has a band value and
// returns the rest in ascending order. A sample belongs to the minute of its start.
func MergeHeartRateSamples(samples []Sample) []Sample {
	findMinute := func(sample Sample) int64 { return sample.getMergeInterval().Start.Unix() }
	bandMinutes := make(map[int64]bool, len(samples))
	for _, sample := range samples {
		if sample.Origin == OriginBand {
			bandMinutes[findMinute(sample)] = true
		}
	}
	merged := slices.DeleteFunc(slices.Clone(samples), func(sample Sample) bool {
		return sample.Origin != OriginBand && bandMinutes[findMinute(sample)]
	})
	slices.SortFunc(merged, func(a, b Sample) int { return a.Start.Compare(b.Start) })
	return merged
}

// summarizeHeartRates sets the heart rate fields of every date that has a sample.
func summarizeHeartRates(samples []Sample, timeline Timeline, summaries summariesByDate) {
	remaining := MergeHeartRateSamples(samples)
	if len(remaining) == 0 {
		return
	}
	samplesByDate := map[calendar.Date][]Sample{}
	bounds := Interval{remaining[0].Start, remaining[len(remaining)-1].Start.Add(timestampPrecision)}
	for hour := range timeline.splitByHour(bounds) {
		count, _ := slices.BinarySearchFunc(remaining, hour.End, func(sample Sample, end time.Time) int {
			return sample.Start.Compare(end)
		})
		if count == 0 {
			continue
		}
		date := calendar.DateOf(hour.hourStart)
		summary := summaries.getOrCreate(date)
		summary.HourlyHeartRates = append(summary.HourlyHeartRates,
			HourlyHeartRate{hour.hourStart.UTC(), computeHeartRateRange(remaining[:count])})
		samplesByDate[date] = append(samplesByDate[date], remaining[:count]...)
		remaining = remaining[count:]
	}

	for date, daySamples := range samplesByDate {
		summary, dayRange, latest := summaries[date], computeHeartRateRange(daySamples), daySamples[len(daySamples)-1]
		summary.HeartRateMinimum = &dayRange.Minimum
		summary.HeartRateMaximum = &dayRange.Maximum
		summary.HeartRateAverage = &dayRange.Average
		summary.HeartRateLatest = &latest.Value
		summary.HeartRateLatestAt = &latest.Start
	}
}

func computeHeartRateRange(samples []Sample) HeartRateRange {
	minimum, maximum, sum := samples[0].Value, samples[0].Value, 0
	for _, sample := range samples {
		minimum, maximum, sum = min(minimum, sample.Value), max(maximum, sample.Value), sum+sample.Value
	}
	return HeartRateRange{Minimum: minimum, Maximum: maximum, Average: roundHalfUp(float64(sum) / float64(len(samples)))}
}

package activity

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestStepsOfOneDay(t *testing.T) {
	const band, store = OriginBand, OriginHealthStore
	cases := []struct {
		name     string
		samples  []Sample
		expected int
	}{
		{"the band wins the same hour", []Sample{newSteps(band, "9h", "10h", 4000), newSteps(store, "9h", "10h", 4500)}, 4000},
		{"the band has all steps of a longer aggregate", []Sample{newSteps(band, "9h", "9h30m", 3000), newSteps(store, "9h", "10h", 3000)}, 3000},
		{"the aggregate adds what the band missed", []Sample{newSteps(band, "9h", "9h30m", 1000), newSteps(store, "9h", "10h", 3000)}, 3000},
		{"a partial overlap is subtracted in full", []Sample{newSteps(band, "9h55m", "10h10m", 500), newSteps(store, "9h", "10h", 500)}, 500},
		{"the health store alone", []Sample{newSteps(store, "9h", "10h", 2000)}, 2000},
		{"an aggregate never subtracts", []Sample{newSteps(band, "9h", "9h30m", 3000), newSteps(store, "9h", "10h", 100)}, 3000},
		{"a worn band at rest covers its time", []Sample{newSteps(band, "9h", "10h", 0), newSteps(store, "9h", "10h", 800)}, 0},
		{"adjacent samples do not overlap", []Sample{newSteps(band, "9h", "10h", 100), newSteps(store, "10h", "11h", 200)}, 300},
		{"shorter samples come first", []Sample{newSteps(store, "8h", "10h", 5000), newSteps(store, "8h30m", "9h", 700)}, 5000},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, map[string]int{"2027-01-10": testCase.expected}, countStepsByDate(newTimeline(seoul), testCase.samples...))
		})
	}
}

func TestStepsAcrossMidnightAreSplitByTimeAndRoundedHalfUp(t *testing.T) {
	counts := countStepsByDate(newTimeline(seoul), newSteps(OriginBand, "-15m", "45m", 1002))

	assert.Equal(t, map[string]int{"2027-01-09": 251, "2027-01-10": 752}, counts)
}

func TestAnAggregateSpreadsOverItsUncoveredTimeOnly(t *testing.T) {
	counts := countStepsByDate(newTimeline(seoul), newSteps(OriginBand, "-30m", "0h", 100), newSteps(OriginHealthStore, "-30m", "30m", 1000))

	assert.Equal(t, map[string]int{"2027-01-09": 100, "2027-01-10": 900}, counts)
}

func TestHourlyStepsFollowLocalHoursInAHalfHourZone(t *testing.T) {
	summary := summarizeSamples(newTimeline(kolkata), newSteps(OriginHealthStore, "12h", "13h", 600))["2027-01-10"]

	assert.Equal(t, []HourlySteps{{parseOffset("11h30m"), 300}, {parseOffset("12h30m"), 300}}, summary.HourlySteps)
}

func TestStepTotalsDoNotDependOnOrderOrRepeats(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		samples := generateSamples(TypeSteps, 5000).Draw(t, "samples")
		repeated := rapid.Permutation(slices.Concat(samples, samples)).Draw(t, "repeated")

		assert.Equal(t,
			summarizeSamples(newTimeline(seoul), deduplicateSamples(samples)...),
			summarizeSamples(newTimeline(seoul), deduplicateSamples(repeated)...))
	})
}

func TestHourlyStepsAddUpToTheDay(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		samples := deduplicateSamples(generateSamples(TypeSteps, 5000).Draw(t, "samples"))

		for _, summary := range summarizeSamples(newTimeline(seoul), samples...) {
			sum := 0
			for _, hour := range summary.HourlySteps {
				sum += hour.StepCount
			}
			assert.Equal(t, *summary.StepCount, sum)
		}
	})
}

func TestMergeStepSamplesEqualsTheRuleAppliedMinuteByMinute(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		samples := deduplicateSamples(generateSamples(TypeSteps, 5000).Draw(t, "samples"))

		actual := map[time.Time]float64{}
		for _, span := range MergeStepSamples(samples) {
			for _, minute := range listMinutes(span.Interval) {
				actual[minute] += span.StepCount / span.duration().Minutes()
			}
		}

		assert.InDeltaMapValues(t, mergeStepsByMinute(samples), actual, 1e-6)
	})
}

// mergeStepsByMinute is the merge rule in its most literal form.
func mergeStepsByMinute(samples []Sample) map[time.Time]float64 {
	stepsByMinute := map[time.Time]float64{}
	sorted := sortByPriority(samples)
	addedCounts := make([]int, len(sorted))
	for index, sample := range sorted {
		uncovered := slices.DeleteFunc(listMinutes(sample.Interval), func(minute time.Time) bool {
			_, isCovered := stepsByMinute[minute]
			return isCovered
		})
		if len(uncovered) == 0 {
			continue
		}
		remainder := sample.Value
		for earlierIndex, earlier := range sorted[:index] {
			if earlier.overlaps(sample.Interval) {
				remainder -= addedCounts[earlierIndex]
			}
		}
		addedCounts[index] = max(0, remainder)
		for _, minute := range uncovered {
			stepsByMinute[minute] = float64(addedCounts[index]) / float64(len(uncovered))
		}
	}
	return stepsByMinute
}

func listMinutes(interval Interval) []time.Time {
	var minutes []time.Time
	for minute := interval.Start; minute.Before(interval.End); minute = minute.Add(time.Minute) {
		minutes = append(minutes, minute)
	}
	return minutes
}

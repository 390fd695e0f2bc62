package activity

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func TestSleepMinutesByDate(t *testing.T) {
	const band, store = OriginBand, OriginHealthStore
	cases := []struct {
		name     string
		samples  []Sample
		expected map[string]int
	}{
		{"a night belongs to the day of waking", []Sample{newSleep(band, "-30m", "8h16m", StageLight)}, map[string]int{"2027-01-10": 526}},
		{"the sleep date changes at 18:00", []Sample{newSleep(band, "17h", "18h20m", StageLight)}, map[string]int{"2027-01-10": 60, "2027-01-11": 20}},
		{"overlaps count once", []Sample{newSleep(band, "0h", "4h", StageDeep), newSleep(store, "2h", "7h", StageLight)}, map[string]int{"2027-01-10": 420}},
		{"awake time is not sleep", []Sample{newSleep(band, "3h", "3h30m", StageAwake), newSleep(store, "0h", "7h", StageLight)}, map[string]int{"2027-01-10": 390}},
		{"awake time alone is no sleep data", []Sample{newSleep(band, "3h", "4h", StageAwake)}, map[string]int{}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			minutes := map[string]int{}
			for date, summary := range summarizeSamples(newTimeline(seoul), testCase.samples...) {
				if summary.SleepMinutes != nil {
					minutes[date] = *summary.SleepMinutes
				}
			}
			assert.Equal(t, testCase.expected, minutes)
		})
	}
}

func TestSleepSegmentsJoinConsecutiveSamplesOfOneStage(t *testing.T) {
	summary := summarizeSamples(newTimeline(seoul),
		newSleep(OriginBand, "0h", "1h30m", StageLight),
		newSleep(OriginBand, "1h30m", "2h", StageLight),
		newSleep(OriginBand, "2h", "3h", StageREM),
	)["2027-01-10"]

	assert.Equal(t, []SleepSegment{{newInterval("0h", "2h"), StageLight}, {newInterval("2h", "3h"), StageREM}}, summary.SleepSegments)
}

func TestSleepStageMinutesAddUpToTheTotal(t *testing.T) {
	summary := summarizeSamples(newTimeline(seoul),
		newSleep(OriginBand, "0s", "90s", StageLight),
		newSleep(OriginBand, "90s", "180s", StageDeep),
		newSleep(OriginBand, "180s", "240s", StageREM),
	)["2027-01-10"]

	assert.Equal(t, 4, *summary.SleepMinutes)
	assert.Equal(t, []int{2, 1, 1}, []int{*summary.SleepLightMinutes, *summary.SleepDeepMinutes, *summary.SleepREMMinutes})
}

func TestEachSampledMinuteHasTheStageOfItsFirstSampleByPriority(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		samples := deduplicateSamples(generateSamples(TypeSleepStage, int(StageREM)).Draw(t, "samples"))
		expected := map[time.Time][]SleepStage{}
		for _, sample := range sortByPriority(samples) {
			for _, minute := range listMinutes(sample.Interval) {
				if expected[minute] == nil {
					expected[minute] = []SleepStage{SleepStage(sample.Value)}
				}
			}
		}

		actual := map[time.Time][]SleepStage{}
		for _, segment := range MergeSleepSamples(rapid.Permutation(samples).Draw(t, "shuffled")) {
			for _, minute := range listMinutes(segment.Interval) {
				actual[minute] = append(actual[minute], segment.Stage)
			}
		}

		assert.Equal(t, expected, actual)
	})
}

package activity

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestHealthStoreHeartRatesAreIgnoredInAMinuteWithABandValue(t *testing.T) {
	merged := MergeHeartRateSamples([]Sample{
		newHeartRate(OriginHealthStore, "9h1m", 80),
		newHeartRate(OriginHealthStore, "9h0m5s", 150),
		newHeartRate(OriginBand, "9h0m50s", 70),
	})

	assert.Equal(t, []Sample{newHeartRate(OriginBand, "9h0m50s", 70), newHeartRate(OriginHealthStore, "9h1m", 80)}, merged)
}

func TestHeartRateSummaryOfADay(t *testing.T) {
	summary := summarizeSamples(newTimeline(seoul),
		newHeartRate(OriginBand, "-1s", 200),
		newHeartRate(OriginBand, "0h", 60),
		newHeartRate(OriginBand, "30m", 65),
		newHeartRate(OriginBand, "9h", 120),
		newHeartRate(OriginBand, "9h59m", 88),
	)["2027-01-10"]

	assert.Equal(t, []int{60, 120, 83, 88},
		[]int{*summary.HeartRateMinimum, *summary.HeartRateMaximum, *summary.HeartRateAverage, *summary.HeartRateLatest})
	assert.Equal(t, []HourlyHeartRate{
		{parseOffset("0h"), HeartRateRange{Minimum: 60, Maximum: 65, Average: 63}},
		{parseOffset("9h"), HeartRateRange{Minimum: 88, Maximum: 120, Average: 104}},
	}, summary.HourlyHeartRates)
}

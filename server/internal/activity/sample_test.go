package activity

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestValidateSamples(t *testing.T) {
	cases := []struct {
		name       string
		sampleType SampleType
		start, end string
		value      float64
		// expectedMessage is empty for a valid sample.
		expectedMessage string
	}{
		{"24 hours", TypeSteps, "-24h", "0h", 1, ""},
		{"over 24 hours", TypeSteps, "-24h1s", "0h", 1, "duration 24h0m1s exceeds 24h0m0s"},
		{"400 days old", TypeSteps, "-9600h", "-9599h", 1, ""},
		{"over 400 days old", TypeSteps, "-9600h1s", "-9599h", 1, "more than 400 days old"},
		{"10 minutes ahead", TypeSteps, "0h", "10m", 1, ""},
		{"over 10 minutes ahead", TypeSteps, "0h", "10m1s", 1, "ahead of the server clock"},
		{"end before start", TypeHeartRate, "-1h", "-2h", 60, "is before start"},
		{"no steps", TypeSteps, "-1h", "0h", 0, ""},
		{"100,000 steps", TypeSteps, "-1h", "0h", 100_000, ""},
		{"100,001 steps", TypeSteps, "-1h", "0h", 100_001, "steps value 100001 is outside 0 to 100000"},
		{"negative steps", TypeSteps, "-1h", "0h", -1, "steps value -1 is outside"},
		{"steps without a duration", TypeSteps, "0h", "0h", 1, "steps need a duration"},
		{"steps shorter than the stored precision", TypeSteps, "0h", "999ns", 1, "steps need a duration"},
		{"25 bpm at an instant", TypeHeartRate, "0h", "0h", 25, ""},
		{"250 bpm", TypeHeartRate, "0h", "0h", 250, ""},
		{"24 bpm", TypeHeartRate, "0h", "0h", 24, "heartRate value 24 is outside 25 to 250"},
		{"251 bpm", TypeHeartRate, "0h", "0h", 251, "heartRate value 251 is outside"},
		{"REM stage", TypeSleepStage, "-1h", "0h", 3, ""},
		{"unknown stage", TypeSleepStage, "-1h", "0h", 4, "sleepStage value 4 is not"},
		{"fractional stage", TypeSleepStage, "-1h", "0h", 1.5, "sleepStage value 1.5 is not"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			input := SampleInput{Type: testCase.sampleType, Interval: newInterval(testCase.start, testCase.end), Value: testCase.value}

			samples, rejections := ValidateSamples([]SampleInput{input}, midnight)

			if testCase.expectedMessage == "" {
				assert.Len(t, samples, 1)
				assert.Empty(t, rejections)
			} else {
				assert.Empty(t, samples)
				require.Len(t, rejections, 1)
				assert.Contains(t, rejections[0].Message, testCase.expectedMessage)
			}
		})
	}
}

func TestValidateSamplesRoundsAFractionalAggregate(t *testing.T) {
	samples, _ := ValidateSamples([]SampleInput{{Type: TypeSteps, Interval: newInterval("-1h", "0h"), Value: 120.6}}, midnight)

	assert.Equal(t, 121, samples[0].Value)
}

func TestDeduplicateSamples(t *testing.T) {
	cases := []struct {
		name          string
		first, second Sample
		expectedValue int
	}{
		{"the later end wins over more steps", newSteps(OriginBand, "9h", "10h", 100), newSteps(OriginBand, "9h", "9h30m", 900), 100},
		{"with equal ends more steps win", newSteps(OriginBand, "9h", "10h", 900), newSteps(OriginBand, "9h", "10h", 0), 900},
		{"with equal ends the later heart rate wins", newHeartRate(OriginBand, "9h", 90), newHeartRate(OriginBand, "9h", 60), 60},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			unique := deduplicateSamples([]Sample{testCase.first, testCase.second})

			require.Len(t, unique, 1)
			assert.Equal(t, testCase.expectedValue, unique[0].Value)
		})
	}
}

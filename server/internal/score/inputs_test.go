package score

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/metric"
)

func TestStepsComponentAtEveryLimit(t *testing.T) {
	expectedComponents := map[float64]Component{
		0:       {Type: Steps, Band: "high", Value: 0, Deviation: "below"},
		3_999.9: {Type: Steps, Band: "high", Value: 3_999, Deviation: "below"},
		4_000:   {Type: Steps, Band: "borderline", Value: 4_000, Deviation: "below"},
		6_999.9: {Type: Steps, Band: "borderline", Value: 6_999, Deviation: "below"},
		7_000:   {Type: Steps, Band: "normal", Value: 7_000},
	}
	for meanStepCount, expected := range expectedComponents {
		assert.Equal(t, expected, newStepsComponent(meanStepCount))
	}
}

func TestSleepComponentAtEveryLimit(t *testing.T) {
	expectedComponents := map[float64]Component{
		359.9: {Type: Sleep, Band: "high", Value: 359, Deviation: "below"},
		360:   {Type: Sleep, Band: "borderline", Value: 360, Deviation: "below"},
		419.9: {Type: Sleep, Band: "borderline", Value: 419, Deviation: "below"},
		420:   {Type: Sleep, Band: "normal", Value: 420},
		540:   {Type: Sleep, Band: "normal", Value: 540},
		540.1: {Type: Sleep, Band: "borderline", Value: 541, Deviation: "above"},
		600:   {Type: Sleep, Band: "borderline", Value: 600, Deviation: "above"},
		600.1: {Type: Sleep, Band: "high", Value: 601, Deviation: "above"},
	}
	for meanMinutes, expected := range expectedComponents {
		assert.Equal(t, expected, newSleepComponent(meanMinutes))
	}
}

func TestActivityAverages(t *testing.T) {
	cases := map[string]struct {
		days     []activityDay
		expected []Component
	}{
		"steps leave out today and days without data": {
			[]activityDay{{0, new(100), nil}, {1, new(9_000), nil}, {2, nil, nil}, {7, new(7_000), nil}},
			[]Component{{Type: Steps, Band: "normal", Value: 8_000}},
		},
		"a day of zero steps counts": {
			[]activityDay{{1, new(9_000), nil}, {2, new(0), nil}},
			[]Component{{Type: Steps, Band: "borderline", Value: 4_500, Deviation: "below"}},
		},
		"steps use today when no earlier day has data": {
			[]activityDay{{0, new(7_200), nil}, {1, nil, nil}},
			[]Component{{Type: Steps, Band: "normal", Value: 7_200}},
		},
		"sleep covers today and the six dates before it": {
			[]activityDay{{0, nil, new(480)}, {3, nil, new(0)}, {6, nil, new(420)}, {7, nil, new(60)}},
			[]Component{{Type: Sleep, Band: "normal", Value: 450}},
		},
		"no data gives no component": {[]activityDay{{1, nil, nil}}, []Component{}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, inputs{Days: testCase.days}.buildComponents())
		})
	}
}

func TestBloodPressureIsOneComponent(t *testing.T) {
	latestValues := []latestValue{{Type: metric.Systolic, Value: 118}, {Type: metric.Diastolic, Value: 92}}

	components := inputs{LatestValues: latestValues}.buildComponents()

	assert.Len(t, components, 1)
	assert.Equal(t, metric.BandHigh, components[0].Band)
	assert.Equal(t, new(92.0), components[0].Diastolic)
}

package score

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/metric"
)

type bands = []metric.Band

func buildComponents(componentBands bands) []Component {
	components := make([]Component, len(componentBands))
	for index, band := range componentBands {
		components[index] = Component{Type: ComponentTypes[index], Band: band}
	}
	return components
}

func TestComputeScoreAtAge40(t *testing.T) {
	cases := map[string]struct {
		bands                          bands
		expectedIndex, expectedBodyAge int
	}{
		"three normal":                   {bands{"normal", "normal", "normal"}, 100, 37},
		"low and borderline add no year": {bands{"low", "borderline", "low"}, 40, 40},
		"mean rounds down":               {bands{"normal", "borderline", "high"}, 63, 41},
		"half rounds up":                 {bands{"normal", "normal", "borderline", "high"}, 73, 40},
		"six high":                       {bands{"high", "high", "high", "high", "high", "high"}, 30, 52},
		"six high and one low":           {bands{"low", "high", "high", "high", "high", "high", "high"}, 30, 52},
		"seven high reach the limit":     {bands{"high", "high", "high", "high", "high", "high", "high"}, 30, 55},
		"seven normal":                   {bands{"normal", "normal", "normal", "normal", "normal", "normal", "normal"}, 100, 33},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			result := ComputeScore(buildComponents(testCase.bands), 40)

			assert.Equal(t, &testCase.expectedIndex, result.Index)
			assert.Equal(t, &testCase.expectedBodyAge, result.BodyAge)
		})
	}
}

func TestTwoComponentsGiveNoIndex(t *testing.T) {
	result := ComputeScore(buildComponents(bands{"high", "normal"}), 40)

	assert.Nil(t, result.Index)
	assert.Nil(t, result.BodyAge)
	assert.Nil(t, result.Improvement)
	assert.Equal(t, []ComponentType{Glucose, TotalChol, Stress, Steps, Sleep}, result.MissingComponents)
}

func TestTenThousandStepsSubtractTwoMoreYears(t *testing.T) {
	assert.Equal(t, -1, newStepsComponent(9_999.9).BodyAgeEffect())
	assert.Equal(t, -3, newStepsComponent(10_000).BodyAgeEffect())
}

func TestImprovement(t *testing.T) {
	cases := map[string]struct {
		bands    bands
		expected *Improvement
	}{
		"raises the index most":       {bands{"borderline", "high", "normal"}, &Improvement{BloodPressure, 87, 38}},
		"tie goes to lower body age":  {bands{"low", "normal", "high"}, &Improvement{Glucose, 77, 38}},
		"full tie keeps the order":    {bands{"high", "high", "normal"}, &Improvement{BMI, 77, 40}},
		"absent when all are healthy": {bands{"normal", "normal", "normal"}, nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, ComputeScore(buildComponents(testCase.bands), 40).Improvement)
		})
	}
}

func TestRandomScoresStayWithinTheirLimits(t *testing.T) {
	random := rand.New(rand.NewPCG(3, 4))
	allBands := bands{"low", "normal", "borderline", "high"}
	for range 20_000 {
		var components []Component
		for _, typeIndex := range random.Perm(7)[:3+random.IntN(5)] {
			component := Component{Type: ComponentTypes[typeIndex], Band: allBands[random.IntN(4)]}
			if component.Type == Steps {
				component = newStepsComponent(random.Float64() * 15_000)
			}
			components = append(components, component)
		}
		realAge := 19 + random.IntN(102)

		result := ComputeScore(components, realAge)

		require.GreaterOrEqual(t, *result.Index, 0)
		require.LessOrEqual(t, *result.Index, 100)
		require.InDelta(t, realAge, *result.BodyAge, 15)
		if result.Improvement != nil {
			require.Greater(t, result.Improvement.Index, *result.Index)
			require.Less(t, result.Improvement.BodyAge, *result.BodyAge)
		}
	}
}

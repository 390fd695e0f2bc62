package metric

import (
	"fmt"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	man   = Body{HeightCm: 200}
	woman = Body{IsFemale: true, HeightCm: 200}
)

func TestClassifyItemAtEveryLimit(t *testing.T) {
	cases := []struct {
		measurementType Type
		body            Body
		expectedBands   map[float64]Band
	}{
		{BMI, man, map[float64]Band{18.4: "low", 18.5: "normal", 22.9: "normal", 23: "borderline", 24.9: "borderline", 25: "high"}},
		{Glucose, man, map[float64]Band{69: "low", 70: "normal", 99: "normal", 100: "borderline", 125: "borderline", 126: "high"}},
		{TotalChol, man, map[float64]Band{50: "normal", 199: "normal", 200: "borderline", 239: "borderline", 240: "high"}},
		{Stress, man, map[float64]Band{0: "normal", 50: "normal", 51: "borderline", 75: "borderline", 76: "high"}},
		{WaistCm, man, map[float64]Band{89.9: "normal", 90: "high"}},
		{WaistCm, woman, map[float64]Band{84.9: "normal", 85: "high"}},
		{BodyFatPct, man, map[float64]Band{9.9: "low", 10: "normal", 20: "normal", 20.1: "borderline", 24.9: "borderline", 25: "high"}},
		{BodyFatPct, woman, map[float64]Band{17.9: "low", 18: "normal", 28: "normal", 28.1: "borderline", 32.9: "borderline", 33: "high"}},
		{MuscleKg, man, map[float64]Band{34: "low", 34.1: "normal"}},
		{MuscleKg, woman, map[float64]Band{23: "low", 23.1: "normal"}},
		{MuscleKg, Body{HeightCm: 170}, map[float64]Band{24.5: "low", 24.6: "normal"}},
		{Height, man, map[float64]Band{170: BandNone}},
	}
	for _, testCase := range cases {
		for value, expected := range testCase.expectedBands {
			band := ClassifyItem(testCase.measurementType, Values{testCase.measurementType: value}, testCase.body)

			assert.Equal(t, expected, band, "%s %g of %+v", testCase.measurementType, value, testCase.body)
		}
	}
}

func TestClassifyBloodPressureAtEveryLimit(t *testing.T) {
	expectedBands := map[[2]float64]Band{
		{89, 79}: "low", {89, 80}: "borderline", {90, 40}: "normal", {119, 79}: "normal",
		{120, 79}: "borderline", {119, 80}: "borderline", {139, 89}: "borderline",
		{140, 60}: "high", {140, 85}: "high", {100, 90}: "high", {130, 90}: "high",
	}
	for pair, expected := range expectedBands {
		assert.Equal(t, expected, ClassifyBloodPressure(pair[0], pair[1]), "%v", pair)
	}
}

func TestClassifyValuesSharesBandsWithinASession(t *testing.T) {
	items := ClassifyValues(Values{Diastolic: 70, Systolic: 150, BMI: 23.5, Weight: 60}, man)

	assert.Equal(t, []Item{
		{Weight, 60, BandBorderline}, {BMI, 23.5, BandBorderline}, {Systolic, 150, BandHigh}, {Diastolic, 70, BandHigh},
	}, items)
}

func TestWeightRangesAreTheBMIRangesInKilograms(t *testing.T) {
	ranges := ListBandRanges(Weight, Values{Weight: 70, BMI: 24.2}, Body{HeightCm: 170})

	assert.Equal(t, []BandRange{{BandLow, 0}, {BandNormal, 53.4}, {BandBorderline, 66.4}, {BandHigh, 72.2}}, ranges)
}

func TestWeightAlwaysLiesInTheRangeOfItsBand(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 20_000 {
		body := Body{HeightCm: float64(1_000+random.IntN(1_301)) / 10}
		values := Values{Weight: float64(200+random.IntN(1_200)) / 10}
		if isReported := random.IntN(2) == 0; isReported {
			values[BMI] = float64(170+random.IntN(100)) / 10
		}
		values.DeriveBMI(body.HeightCm)

		bandOfRange := findBand(ListBandRanges(Weight, values, body), values[Weight])

		require.Equal(t, ClassifyItem(Weight, values, body), bandOfRange, "%v of %+v", values, body)
	}
}

func TestComputeAdvice(t *testing.T) {
	cases := []struct {
		values   Values
		expected Advice
	}{
		{Values{Systolic: 139, Diastolic: 89, Glucose: 125}, AdviceNone},
		{Values{Weight: 40, BMI: 15, MuscleKg: 10, BodyFatPct: 5}, AdviceNone},
		{Values{Systolic: 179, Diastolic: 119}, AdviceConsult},
		{Values{Systolic: 89, Diastolic: 60}, AdviceConsult},
		{Values{Glucose: 69}, AdviceConsult},
		{Values{Glucose: 54}, AdviceConsult},
		{Values{WaistCm: 90}, AdviceConsult},
		{Values{Systolic: 180, Diastolic: 70}, AdviceUrgent},
		{Values{Systolic: 150, Diastolic: 120, Stress: 90}, AdviceUrgent},
		{Values{Glucose: 53}, AdviceUrgent},
	}
	for _, testCase := range cases {
		t.Run(fmt.Sprint(testCase.values), func(t *testing.T) {
			assert.Equal(t, testCase.expected, ComputeAdvice(ClassifyValues(testCase.values, man)))
		})
	}
}

package metric

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apperror"
)

func TestParseInputsConvertsAndRounds(t *testing.T) {
	cases := []struct {
		input    Input
		expected float64
	}{
		{Input{Weight, 72.35, "kg"}, 72.4},
		{Input{Weight, 72.34, " KG "}, 72.3},
		{Input{Weight, 154, "lb"}, 69.9},
		{Input{Weight, 19.95, "kg"}, 20},
		{Input{MuscleKg, 66, "LB"}, 29.9},
		{Input{BodyFatPct, 20.05, "%"}, 20.1},
		{Input{BMI, 22.95, "kg/m²"}, 23},
		{Input{BMI, 22, ""}, 22},
		{Input{Glucose, 5.5, "mmol/L"}, 99},
		{Input{Glucose, 99.5, "MG/DL"}, 100},
		{Input{TotalChol, 5.2, "mmol/l"}, 201},
		{Input{Height, 68, "in"}, 172.7},
		{Input{WaistCm, 34, "in"}, 86.4},
		{Input{Stress, 50.4, ""}, 50},
	}
	for _, testCase := range cases {
		t.Run(fmt.Sprint(testCase.input), func(t *testing.T) {
			values, err := ParseInputs([]Input{testCase.input})

			require.NoError(t, err)
			assert.Equal(t, Values{testCase.input.Type: testCase.expected}, values)
		})
	}
}

func TestValidRangesAreInclusive(t *testing.T) {
	cases := []struct {
		measurementType                Type
		below, minimum, maximum, above float64
	}{
		{Weight, 19.9, 20, 300, 300.1},
		{BodyFatPct, 1.9, 2, 75, 75.1},
		{MuscleKg, 4.9, 5, 150, 150.1},
		{BMI, 7.9, 8, 90, 90.1},
		{Systolic, 59, 60, 260, 261},
		{Diastolic, 29, 30, 160, 161},
		{Glucose, 19, 20, 600, 601},
		{TotalChol, 49, 50, 500, 501},
		{Height, 99.9, 100, 230, 230.1},
		{WaistCm, 39.9, 40, 200, 200.1},
		{Stress, -1, 0, 100, 101},
	}
	for _, testCase := range cases {
		t.Run(string(testCase.measurementType), func(t *testing.T) {
			isAccepted := func(value float64) bool {
				_, err := parseInput(0, Input{testCase.measurementType, value, testCase.measurementType.Unit()})
				return err == nil
			}

			assert.False(t, isAccepted(testCase.below))
			assert.True(t, isAccepted(testCase.minimum))
			assert.True(t, isAccepted(testCase.maximum))
			assert.False(t, isAccepted(testCase.above))
		})
	}
}

func TestParseInputsNamesTheInvalidItem(t *testing.T) {
	weight := Input{Weight, 70, "kg"}
	cases := map[string]struct {
		inputs        []Input
		expectedCode  apperror.Code
		expectedField string
	}{
		"out of range":       {[]Input{weight, {Glucose, 601, "mg/dL"}}, apperror.ValueOutOfRange, "items[1].value"},
		"overflow":           {[]Input{{Weight, 1e308, "lb"}}, apperror.ValueOutOfRange, "items[0].value"},
		"unknown unit":       {[]Input{weight, {Height, 1.7, "m"}}, apperror.UnitUnsupported, "items[1].unit"},
		"empty unit":         {[]Input{{Weight, 70, ""}}, apperror.UnitUnsupported, "items[0].unit"},
		"unknown type":       {[]Input{{"pulse", 70, ""}}, apperror.RequestInvalid, "items[0].type"},
		"repeated type":      {[]Input{weight, weight}, apperror.RequestInvalid, "items[1].type"},
		"systolic alone":     {[]Input{weight, {Systolic, 120, "mmHg"}}, apperror.RequestInvalid, "items[1].type"},
		"diastolic alone":    {[]Input{{Diastolic, 80, "mmHg"}}, apperror.RequestInvalid, "items[0].type"},
		"equal once rounded": {[]Input{{Diastolic, 90, "mmHg"}, {Systolic, 90.4, "mmHg"}}, apperror.ValueOutOfRange, "items[1].value"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := ParseInputs(testCase.inputs)

			var codedError *apperror.Error
			require.ErrorAs(t, err, &codedError)
			assert.Equal(t, testCase.expectedCode, codedError.Code)
			assert.Equal(t, testCase.expectedField, codedError.Field)
		})
	}
}

func TestDeriveBMI(t *testing.T) {
	cases := map[string]struct{ values, expected Values }{
		"adds a missing BMI":      {Values{Weight: 70}, Values{Weight: 70, BMI: 24.2}},
		"keeps a reported BMI":    {Values{Weight: 70, BMI: 22}, Values{Weight: 70, BMI: 22}},
		"ignores the valid range": {Values{Weight: 300}, Values{Weight: 300, BMI: 103.8}},
		"needs a weight":          {Values{Stress: 10}, Values{Stress: 10}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			testCase.values.DeriveBMI(170)

			assert.Equal(t, testCase.expected, testCase.values)
		})
	}
}

package report

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/account"
	"jaeda/internal/measurement"
	"jaeda/internal/metric"
)

var quarter = Content{
	MonthCount: 3,
	From:       time.Date(2026, time.October, 13, 0, 0, 0, 0, time.UTC),
	To:         time.Date(2027, time.January, 13, 0, 0, 0, 0, time.UTC),
}

func newGlucoseReading(source measurement.Source, measuredAt time.Time, value float64) reading {
	return reading{kind: kind{metric.Glucose}, values: []float64{value}, session: measurement.Session{Source: source, MeasuredAt: measuredAt}}
}

func buildQuarterChart(readings ...reading) chart {
	return buildChart(readings, quarter, formatter{text: pageTextByLanguage[account.LanguageEnglish], location: time.UTC})
}

func TestAxisEnclosesItsValuesInRoundSteps(t *testing.T) {
	assert.Equal(t, axis{40, 160, 40}, newAxis(76, 150))
	assert.Equal(t, axis{69.5, 70.5, 0.5}, newAxis(70, 70))
	assert.Equal(t, axis{0, 80, 20}, newAxis(0, 70))
}

func TestChartPlotsEachValueAndMarksTheManualOnes(t *testing.T) {
	result := buildQuarterChart(
		newGlucoseReading(measurement.SourceManual, quarter.To, 110),
		newGlucoseReading(measurement.SourceStation, quarter.From, 90),
	)

	assert.Equal(t, []series{{
		Line: "M282.0 34.0L6.0 86.0", Dots: "M282.0 34.0h0M6.0 86.0h0", ManualDots: "M282.0 34.0h0",
	}}, result.Series)
}

func TestNormalAreaIsClippedToThePlot(t *testing.T) {
	result := buildQuarterChart(
		newGlucoseReading(measurement.SourceStation, quarter.To, 110),
		newGlucoseReading(measurement.SourceStation, quarter.From, 90),
	)

	assert.Equal(t, "M6 60.0H282V112.0H6Z", result.NormalArea)
}

func TestValueAheadOfTheServerClockStaysInThePlot(t *testing.T) {
	assert.InDelta(t, 282.0, computeX(quarter.To.Add(10*time.Minute), quarter.From, quarter.To), 0.0001)
}

package report

import (
	"fmt"
	"math"
	"strings"
	"time"

	"jaeda/internal/account"
	"jaeda/internal/label"
	"jaeda/internal/metric"
)

// formatter writes values in the page's language and the member's time zone.
type formatter struct {
	language account.Language
	text     pageText
	location *time.Location
}

func (f formatter) formatDate(instant time.Time) string {
	return instant.In(f.location).Format(f.text.DateLayout)
}

func (f formatter) formatDateTime(instant time.Time) string {
	return instant.In(f.location).Format(f.text.DateLayout + " 15:04")
}

func (f formatter) formatName(kind kind) string {
	if kind[0] == metric.Systolic {
		return label.Translate(label.BloodPressure, f.language)
	}
	return label.Translate(label.Types[kind[0]], f.language)
}

func (f formatter) formatUnit(kind kind) string {
	if kind[0] == metric.Stress {
		return f.text.ScoreUnit
	}
	return strings.ReplaceAll(kind[0].Unit(), "m2", "m²")
}

// formatNormalRange shows a pair by its upper limits, as blood pressure targets are written.
func (f formatter) formatNormalRange(reading reading) string {
	ranges := reading.listNormalRanges()
	measurementType := reading.kind[0]
	switch {
	case len(ranges) == 0:
		return ""
	case len(ranges) == 2:
		return fmt.Sprintf(f.text.BelowFormat, formatValues(reading.kind, []float64{ranges[0].to, ranges[1].to}))
	case ranges[0].from == 0:
		return fmt.Sprintf(f.text.BelowFormat, label.FormatValue(measurementType, ranges[0].to))
	case math.IsInf(ranges[0].to, 1):
		return fmt.Sprintf(f.text.AtLeastFormat, label.FormatValue(measurementType, ranges[0].from))
	default:
		lastValue := ranges[0].to - math.Pow10(-measurementType.Decimals())
		return label.FormatValue(measurementType, ranges[0].from) + "–" + label.FormatValue(measurementType, lastValue)
	}
}

// valueView is a value as the templates show it.
type valueView struct {
	Name, Value, Unit string
	Band              metric.Band
	BandName          string
}

func (f formatter) buildValueView(kind kind, values []float64, band metric.Band) valueView {
	return valueView{
		Name: f.formatName(kind), Value: formatValues(kind, values), Unit: f.formatUnit(kind),
		Band: band, BandName: label.Translate(label.Bands[band], f.language),
	}
}

func formatValues(kind kind, values []float64) string {
	parts := make([]string, len(values))
	for index, value := range values {
		parts[index] = label.FormatValue(kind[index], value)
	}
	return strings.Join(parts, "/")
}

// formatSpread returns the lowest and highest value of each type, such as "118–150 / 76–95".
func formatSpread(kind kind, summary statistics) string {
	parts := make([]string, len(kind))
	for index, measurementType := range kind {
		parts[index] = label.FormatValue(measurementType, summary.minimum[index])
		if summary.maximum[index] > summary.minimum[index] {
			parts[index] += "–" + label.FormatValue(measurementType, summary.maximum[index])
		}
	}
	return strings.Join(parts, " / ")
}

package report

import (
	"math"
	"slices"

	"jaeda/internal/measurement"
	"jaeda/internal/metric"
)

// kind lists the types that are shown as one value: two for blood pressure, otherwise one.
type kind []metric.Type

var bloodPressure = kind{metric.Systolic, metric.Diastolic}

// kinds is in display order, with cardiovascular values first.
var kinds = []kind{
	bloodPressure, {metric.Glucose}, {metric.TotalChol}, {metric.Weight}, {metric.BMI},
	{metric.WaistCm}, {metric.BodyFatPct}, {metric.MuscleKg}, {metric.Height}, {metric.Stress},
}

// reading is the value of one kind in one measurement session.
type reading struct {
	kind kind
	// values has one element for each type of kind.
	values  []float64
	band    metric.Band
	session measurement.Session
}

func findReading(session measurement.Session, kind kind) (result reading, isFound bool) {
	result = reading{kind: kind, session: session}
	for _, item := range session.Items {
		if slices.Contains(kind, item.Type) {
			result.values, result.band = append(result.values, item.Value), item.Band
		}
	}
	return result, len(result.values) > 0
}

// listReadings keeps the order of sessions.
func listReadings(sessions []measurement.Session, kind kind) []reading {
	var readings []reading
	for _, session := range sessions {
		if found, isFound := findReading(session, kind); isFound {
			readings = append(readings, found)
		}
	}
	return readings
}

// valueRange includes from and excludes to. An open end is 0 or +Inf.
type valueRange struct{ from, to float64 }

// listNormalRanges returns one range for each type of the reading, or none for height.
func (r reading) listNormalRanges() []valueRange {
	var normalRanges []valueRange
	for _, measurementType := range r.kind {
		ranges := metric.ListBandRanges(measurementType, r.session.GetValues(), r.session.Body)
		index := slices.IndexFunc(ranges, func(bandRange metric.BandRange) bool { return bandRange.Band == metric.BandNormal })
		if index < 0 {
			return nil
		}
		normal := valueRange{from: ranges[index].From, to: math.Inf(1)}
		if index+1 < len(ranges) {
			normal.to = ranges[index+1].From
		}
		normalRanges = append(normalRanges, normal)
	}
	return normalRanges
}

// statistics has one element in each field for each type of a kind.
type statistics struct{ minimum, maximum, mean []float64 }

// computeStatistics requires at least one reading. The means are rounded like stored values.
func computeStatistics(readings []reading) statistics {
	var result statistics
	for index, measurementType := range readings[0].kind {
		minimum, maximum, sum := math.Inf(1), math.Inf(-1), 0.0
		for _, reading := range readings {
			value := reading.values[index]
			minimum, maximum, sum = min(minimum, value), max(maximum, value), sum+value
		}
		scale := math.Pow10(measurementType.Decimals())
		result.minimum = append(result.minimum, minimum)
		result.maximum = append(result.maximum, maximum)
		result.mean = append(result.mean, math.Round(sum*scale/float64(len(readings)))/scale)
	}
	return result
}

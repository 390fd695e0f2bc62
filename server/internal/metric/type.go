// Package metric holds the pure rules of measured values: units, valid ranges, bands and advice.
package metric

import (
	"math"
	"slices"
)

// Type is a kind of measured value.
type Type string

// The measurement types, named as in the API.
const (
	Weight     Type = "weight"
	BodyFatPct Type = "bodyFatPct"
	MuscleKg   Type = "muscleKg"
	BMI        Type = "bmi"
	Systolic   Type = "systolic"
	Diastolic  Type = "diastolic"
	Glucose    Type = "glucose"
	TotalChol  Type = "totalChol"
	Height     Type = "height"
	WaistCm    Type = "waistCm"
	Stress     Type = "stress"
)

// Types lists every type in display order.
var Types = []Type{
	Weight, BodyFatPct, MuscleKg, BMI, Systolic, Diastolic, Glucose, TotalChol, Height, WaistCm, Stress,
}

// Values holds the values of one measurement session, each in the stored unit of its type.
type Values map[Type]float64

const (
	kilogramsPerPound  = 0.45359237
	centimetersPerInch = 2.54
)

type definition struct {
	unit             string
	decimals         int
	minimum, maximum float64
	// otherUnits maps each further accepted unit to its size in the stored unit.
	otherUnits map[string]float64
}

var definitions = map[Type]definition{
	Weight:     {"kg", 1, 20, 300, map[string]float64{"lb": kilogramsPerPound}},
	BodyFatPct: {"%", 1, 2, 75, nil},
	MuscleKg:   {"kg", 1, 5, 150, map[string]float64{"lb": kilogramsPerPound}},
	BMI:        {"kg/m2", 1, 8, 90, map[string]float64{"kg/m²": 1, "": 1}},
	Systolic:   {"mmHg", 0, 60, 260, nil},
	Diastolic:  {"mmHg", 0, 30, 160, nil},
	Glucose:    {"mg/dL", 0, 20, 600, map[string]float64{"mmol/L": 18.016}},
	TotalChol:  {"mg/dL", 0, 50, 500, map[string]float64{"mmol/L": 38.67}},
	Height:     {"cm", 1, 100, 230, map[string]float64{"in": centimetersPerInch}},
	WaistCm:    {"cm", 1, 40, 200, map[string]float64{"in": centimetersPerInch}},
	Stress:     {"score", 0, 0, 100, map[string]float64{"": 1}},
}

// IsValid reports whether t is one of Types.
func (t Type) IsValid() bool { return slices.Contains(Types, t) }

// Unit returns the unit in which values of t are stored and served.
func (t Type) Unit() string { return definitions[t].unit }

// Decimals returns the number of decimals to which values of t are rounded.
func (t Type) Decimals() int { return definitions[t].decimals }

// ValidRange returns the inclusive limits of an accepted value, in the stored unit.
func (t Type) ValidRange() (minimum, maximum float64) {
	return definitions[t].minimum, definitions[t].maximum
}

// roundingTolerance keeps a decimal limit such as 22.95 on its side despite binary representation.
const roundingTolerance = 1e-9

func roundHalfUp(value float64, decimals int) float64 {
	scale := math.Pow10(decimals)
	return math.Floor(value*scale+0.5+roundingTolerance) / scale
}

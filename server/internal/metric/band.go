package metric

import "math"

// Band is the position of a value relative to its reference range.
type Band string

// The bands. BandNone belongs to height, which has no reference range.
const (
	BandNone       Band = ""
	BandLow        Band = "low"
	BandNormal     Band = "normal"
	BandBorderline Band = "borderline"
	BandHigh       Band = "high"
)

// BandRange starts at From, inclusive, and ends where the next range starts.
// The lowest range of a type has a From of 0.
type BandRange struct {
	Band Band
	From float64
}

// Body holds the member's properties on which bands depend.
type Body struct {
	IsFemale bool
	// HeightCm may be 0 for values that do not need a height.
	HeightCm float64
}

// Item is a stored value with its band.
type Item struct {
	Type  Type
	Value float64
	Band  Band
}

// Values are rounded before they are classified, so "above 20.0" is written as "from 20.1".
var (
	sharedRanges = map[Type][]BandRange{
		BMI:       {{BandLow, 0}, {BandNormal, 18.5}, {BandBorderline, 23}, {BandHigh, 25}},
		Systolic:  {{BandLow, 0}, {BandNormal, 90}, {BandBorderline, 120}, {BandHigh, 140}},
		Diastolic: {{BandNormal, 0}, {BandBorderline, 80}, {BandHigh, 90}},
		Glucose:   {{BandLow, 0}, {BandNormal, 70}, {BandBorderline, 100}, {BandHigh, 126}},
		TotalChol: {{BandNormal, 0}, {BandBorderline, 200}, {BandHigh, 240}},
		Stress:    {{BandNormal, 0}, {BandBorderline, 51}, {BandHigh, 76}},
	}
	maleRanges = map[Type][]BandRange{
		WaistCm:    {{BandNormal, 0}, {BandHigh, 90}},
		BodyFatPct: {{BandLow, 0}, {BandNormal, 10}, {BandBorderline, 20.1}, {BandHigh, 25}},
	}
	femaleRanges = map[Type][]BandRange{
		WaistCm:    {{BandNormal, 0}, {BandHigh, 85}},
		BodyFatPct: {{BandLow, 0}, {BandNormal, 18}, {BandBorderline, 28.1}, {BandHigh, 33}},
	}
)

// The highest skeletal muscle index, in kg/m2, that is still low.
const (
	maleLowMuscleIndex   = 8.5
	femaleLowMuscleIndex = 5.75
)

// ClassifyValues returns the values of one measurement session with their bands, in display order.
func ClassifyValues(values Values, body Body) []Item {
	items := make([]Item, 0, len(values))
	for _, measurementType := range Types {
		if value, isPresent := values[measurementType]; isPresent {
			items = append(items, Item{measurementType, value, ClassifyItem(measurementType, values, body)})
		}
	}
	return items
}

// ClassifyItem returns the band of one of the values of a measurement session.
func ClassifyItem(measurementType Type, values Values, body Body) Band {
	switch measurementType {
	case Systolic, Diastolic:
		return ClassifyBloodPressure(values[Systolic], values[Diastolic])
	case Weight:
		return findBand(sharedRanges[BMI], values[BMI])
	default:
		return findBand(ListBandRanges(measurementType, values, body), values[measurementType])
	}
}

// ClassifyBloodPressure returns the band of the pair: an elevated diastolic value overrides a
// lower systolic band.
func ClassifyBloodPressure(systolic, diastolic float64) Band {
	systolicBand := findBand(sharedRanges[Systolic], systolic)
	diastolicBand := findBand(sharedRanges[Diastolic], diastolic)
	if systolicBand == BandHigh || diastolicBand == BandNormal {
		return systolicBand
	}
	return diastolicBand
}

// ListBandRanges returns the ascending ranges of a type, in its stored unit. Height has none.
func ListBandRanges(measurementType Type, values Values, body Body) []BandRange {
	switch measurementType {
	case Weight:
		return listWeightRanges(values, body)
	case MuscleKg:
		return listMuscleRanges(body)
	case WaistCm, BodyFatPct:
		if body.IsFemale {
			return femaleRanges[measurementType]
		}
		return maleRanges[measurementType]
	default:
		return sharedRanges[measurementType]
	}
}

func findBand(ranges []BandRange, value float64) Band {
	band := BandNone
	for _, bandRange := range ranges {
		if value >= bandRange.From {
			band = bandRange.Band
		}
	}
	return band
}

// listWeightRanges converts the BMI ranges to kilograms. A BMI that a device reported may rest on
// another height than body.HeightCm; the height it implies keeps the weight inside its own band.
func listWeightRanges(values Values, body Body) []BandRange {
	squareMeters := values[Weight] / values[BMI]
	if body.HeightCm > 0 && computeBMI(values[Weight], body.HeightCm) == values[BMI] {
		squareMeters = computeSquareMeters(body.HeightCm)
	}
	ranges := []BandRange{sharedRanges[BMI][0]}
	for _, bmiRange := range sharedRanges[BMI][1:] {
		lowestUnroundedBMI := bmiRange.From - 0.05
		from := math.Ceil(lowestUnroundedBMI*squareMeters*10-roundingTolerance) / 10
		ranges = append(ranges, BandRange{bmiRange.Band, from})
	}
	return ranges
}

func listMuscleRanges(body Body) []BandRange {
	lowIndex := maleLowMuscleIndex
	if body.IsFemale {
		lowIndex = femaleLowMuscleIndex
	}
	highestLowTenths := math.Floor(lowIndex*computeSquareMeters(body.HeightCm)*10 + roundingTolerance)
	return []BandRange{{BandLow, 0}, {BandNormal, (highestLowTenths + 1) / 10}}
}

// Counterpart returns the other type that the band of t depends on, or "" if there is none.
func (t Type) Counterpart() Type {
	switch t {
	case Systolic:
		return Diastolic
	case Diastolic:
		return Systolic
	case Weight:
		return BMI
	default:
		return ""
	}
}

package metric

func (v Values) has(measurementType Type) bool {
	_, isPresent := v[measurementType]
	return isPresent
}

func (v Values) needsDerivedBMI() bool { return v.has(Weight) && !v.has(BMI) }

// NeedsHeight reports whether a derived BMI or a muscle band depends on the member's height.
func (v Values) NeedsHeight() bool { return v.needsDerivedBMI() || v.has(MuscleKg) }

// DeriveBMI adds the BMI when v has a weight and no BMI. The valid range does not apply to it.
func (v Values) DeriveBMI(heightCm float64) {
	if v.needsDerivedBMI() {
		v[BMI] = computeBMI(v[Weight], heightCm)
	}
}

func computeBMI(weightKg, heightCm float64) float64 {
	return roundHalfUp(weightKg/computeSquareMeters(heightCm), BMI.Decimals())
}

func computeSquareMeters(heightCm float64) float64 { return heightCm * heightCm / 10_000 }

package metric

// Advice tells the member how soon to act on a measurement session. It is never a diagnosis.
type Advice string

// The advice levels.
const (
	AdviceNone    Advice = "none"
	AdviceConsult Advice = "consult"
	AdviceUrgent  Advice = "urgent"
)

const (
	urgentSystolicFrom  = 180
	urgentDiastolicFrom = 120
	urgentGlucoseBelow  = 54
)

// ComputeAdvice returns the most serious advice that any of the items calls for.
func ComputeAdvice(items []Item) Advice {
	advice := AdviceNone
	for _, item := range items {
		if item.isUrgent() {
			return AdviceUrgent
		}
		if item.needsConsultation() {
			advice = AdviceConsult
		}
	}
	return advice
}

func (i Item) isUrgent() bool {
	return (i.Type == Systolic && i.Value >= urgentSystolicFrom) ||
		(i.Type == Diastolic && i.Value >= urgentDiastolicFrom) ||
		(i.Type == Glucose && i.Value < urgentGlucoseBelow)
}

func (i Item) needsConsultation() bool {
	return i.Band == BandHigh || (i.Band == BandLow && (i.Type == Systolic || i.Type == Glucose))
}

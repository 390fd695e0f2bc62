// Package score computes and stores the health index and the body age.
package score

import (
	"math"
	"time"

	"github.com/google/uuid"

	"jaeda/internal/metric"
)

// ComponentType is one of the seven inputs of the health index.
type ComponentType string

// The component types, named as in the API.
const (
	BMI           ComponentType = "bmi"
	BloodPressure ComponentType = "bloodPressure"
	Glucose       ComponentType = "glucose"
	TotalChol     ComponentType = "totalChol"
	Stress        ComponentType = "stress"
	Steps         ComponentType = "steps"
	Sleep         ComponentType = "sleep"
)

// ComponentTypes lists every component type in display order.
var ComponentTypes = []ComponentType{BMI, BloodPressure, Glucose, TotalChol, Stress, Steps, Sleep}

// Deviation is the side of the normal range on which average steps or sleep lie.
type Deviation string

// The deviations.
const (
	DeviationBelow Deviation = "below"
	DeviationAbove Deviation = "above"
)

// StepGoal is the lowest daily step count that is normal.
const StepGoal = 7_000

const (
	borderlineStepCount = 4_000
	bonusStepCount      = 10_000
	minutesPerHour      = 60
)

// The effects on the body age, in years.
const (
	normalEffect    = -1
	highEffect      = 2
	stepBonusEffect = -2
)

// Component is the classified latest value of one component type. It is stored as JSON.
type Component struct {
	Type ComponentType `json:"type"`
	Band metric.Band   `json:"band"`
	// Value is systolic for blood pressure, the daily mean for steps and mean minutes for sleep.
	Value      float64    `json:"value"`
	Diastolic  *float64   `json:"diastolic,omitempty"`
	Deviation  Deviation  `json:"deviation,omitempty"`
	MeasuredAt *time.Time `json:"measuredAt,omitempty"`
	SessionID  *uuid.UUID `json:"sessionId,omitempty"`
}

// Points returns the component's contribution to the index.
func (c Component) Points() int {
	switch c.Band {
	case metric.BandNormal:
		return 100
	case metric.BandBorderline:
		return 60
	default:
		return 30
	}
}

// BodyAgeEffect returns the years that the component adds to the real age.
func (c Component) BodyAgeEffect() int {
	switch {
	case c.Type == Steps && c.Value >= bonusStepCount:
		return normalEffect + stepBonusEffect
	case c.Band == metric.BandNormal:
		return normalEffect
	case c.Band == metric.BandHigh:
		return highEffect
	default:
		return 0
	}
}

// ClassifySleep returns the band of a sleep duration. High means risk, too short or too long.
func ClassifySleep(minutes float64) metric.Band {
	switch hours := minutes / minutesPerHour; {
	case hours >= 7 && hours <= 9:
		return metric.BandNormal
	case hours >= 6 && hours <= 10:
		return metric.BandBorderline
	default:
		return metric.BandHigh
	}
}

// newSleepComponent rounds away from the normal range, so that the shown value lies in its band.
func newSleepComponent(meanMinutes float64) Component {
	component := Component{Type: Sleep, Band: ClassifySleep(meanMinutes)}
	switch {
	case component.Band == metric.BandNormal:
		component.Value = math.Round(meanMinutes)
	case meanMinutes < 7*minutesPerHour:
		component.Value, component.Deviation = math.Floor(meanMinutes), DeviationBelow
	default:
		component.Value, component.Deviation = math.Ceil(meanMinutes), DeviationAbove
	}
	return component
}

// newStepsComponent rounds down, so that the shown value lies in its band.
func newStepsComponent(meanStepCount float64) Component {
	component := Component{Type: Steps, Value: math.Floor(meanStepCount)}
	switch {
	case meanStepCount >= StepGoal:
		component.Band = metric.BandNormal
	case meanStepCount >= borderlineStepCount:
		component.Band, component.Deviation = metric.BandBorderline, DeviationBelow
	default:
		component.Band, component.Deviation = metric.BandHigh, DeviationBelow
	}
	return component
}

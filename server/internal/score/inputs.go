package score

import (
	"time"

	"github.com/google/uuid"

	"jaeda/internal/metric"
)

// averagedDayCount is the number of days over which steps and sleep are averaged.
const averagedDayCount = 7

// inputs is all that the components are computed from.
type inputs struct {
	LatestValues []latestValue `gorm:"serializer:json"`
	Days         []activityDay `gorm:"serializer:json"`
}

type latestValue struct {
	Type       metric.Type `json:"type"`
	Value      float64     `json:"value"`
	MeasuredAt time.Time   `json:"measured_at"`
	SessionID  uuid.UUID   `json:"session_id"`
}

// activityDay is the daily summary of today or of one of the averagedDayCount days before it.
type activityDay struct {
	DaysAgo      int  `json:"days_ago"`
	StepCount    *int `json:"step_count"`
	SleepMinutes *int `json:"sleep_minutes"`
}

var measuredComponents = []struct {
	componentType   ComponentType
	measurementType metric.Type
}{
	{BMI, metric.BMI},
	{BloodPressure, metric.Systolic},
	{Glucose, metric.Glucose},
	{TotalChol, metric.TotalChol},
	{Stress, metric.Stress},
}

// buildComponents returns the components that have data, in the order of ComponentTypes.
func (i inputs) buildComponents() []Component {
	values := metric.Values{}
	latestByType := map[metric.Type]latestValue{}
	for _, latest := range i.LatestValues {
		values[latest.Type] = latest.Value
		latestByType[latest.Type] = latest
	}

	components := []Component{}
	for _, measured := range measuredComponents {
		latest, isMeasured := latestByType[measured.measurementType]
		if !isMeasured {
			continue
		}
		component := Component{
			Type:       measured.componentType,
			Band:       metric.ClassifyItem(latest.Type, values, metric.Body{}),
			Value:      latest.Value,
			MeasuredAt: new(latest.MeasuredAt.UTC()),
			SessionID:  &latest.SessionID,
		}
		if component.Type == BloodPressure {
			component.Diastolic = new(values[metric.Diastolic])
		}
		components = append(components, component)
	}
	if stepCounts := selectStepCounts(i.Days); len(stepCounts) > 0 {
		components = append(components, newStepsComponent(computeMean(stepCounts)))
	}
	if sleepMinutes := selectSleepMinutes(i.Days); len(sleepMinutes) > 0 {
		components = append(components, newSleepComponent(computeMean(sleepMinutes)))
	}
	return components
}

// selectStepCounts leaves out today, which is incomplete, unless no earlier day has step data.
func selectStepCounts(days []activityDay) []int {
	var earlierCounts, todayCounts []int
	for _, day := range days {
		switch {
		case day.StepCount == nil:
		case day.DaysAgo == 0:
			todayCounts = append(todayCounts, *day.StepCount)
		default:
			earlierCounts = append(earlierCounts, *day.StepCount)
		}
	}
	if len(earlierCounts) == 0 {
		return todayCounts
	}
	return earlierCounts
}

// selectSleepMinutes includes today. A date with awake time alone has no sleep data.
func selectSleepMinutes(days []activityDay) []int {
	var minutes []int
	for _, day := range days {
		if day.DaysAgo < averagedDayCount && day.SleepMinutes != nil && *day.SleepMinutes > 0 {
			minutes = append(minutes, *day.SleepMinutes)
		}
	}
	return minutes
}

func computeMean(numbers []int) float64 {
	sum := 0
	for _, number := range numbers {
		sum += number
	}
	return float64(sum) / float64(len(numbers))
}

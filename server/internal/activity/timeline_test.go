package activity

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"jaeda/internal/calendar"
)

func TestExtendAssignsOnlyUncoveredTimeToTheNewZone(t *testing.T) {
	timeline := Timeline{}.Extend(newInterval("0h", "12h"), seoul).Extend(newInterval("-5h", "20h"), newYork)

	assert.Equal(t, Timeline{
		{newInterval("-5h", "0h"), timeZone{newYork}},
		{newInterval("0h", "12h"), timeZone{seoul}},
		{newInterval("12h", "20h"), timeZone{newYork}},
	}, timeline)
}

func TestExtendKeepsOneSpanWhileTheZoneIsUnchanged(t *testing.T) {
	timeline := Timeline{}.Extend(newInterval("0h", "1h"), seoul).Extend(newInterval("-48h", "48h"), seoul)

	assert.Equal(t, Timeline{{newInterval("-48h", "48h"), timeZone{seoul}}}, timeline)
}

func TestADayWithAClockChangeHas25Hours(t *testing.T) {
	summary := DailySummary{LocalDate: calendar.NewDate(2026, time.November, 1)}

	assert.Len(t, summary.ListHours(newYork), 25)
}

func TestHoursOfADayCountedInAnotherZoneSpanItsData(t *testing.T) {
	summary := summarizeSamples(newTimeline(seoul), newSteps(OriginBand, "9h", "10h", 100), newSteps(OriginBand, "11h", "12h", 300))["2027-01-10"]

	assert.Equal(t, []Hour{
		{Start: parseOffset("9h"), StepCount: 100}, {Start: parseOffset("10h")}, {Start: parseOffset("11h"), StepCount: 300},
	}, summary.ListHours(newYork))
}

func TestEveryInstantStaysOnOneDateWithinThatDatesBounds(t *testing.T) {
	locations := []*time.Location{
		seoul, newYork, kolkata, mustLoadLocation("Pacific/Kiritimati"), mustLoadLocation("Pacific/Pago_Pago"),
	}
	rapid.Check(t, func(t *rapid.T) {
		dayStart := rapid.SampledFrom([]dayStartHour{calendarDayStart, sleepDayStart}).Draw(t, "dayStart")
		var timeline Timeline
		firstDates := map[time.Time]dateRange{}
		for range rapid.IntRange(1, 6).Draw(t, "uploadCount") {
			// The range includes New York's clock change on 1 November 2026.
			startMinute := 20 * rapid.IntRange(-5100, -4900).Draw(t, "start")
			interval := newInterval(fmt.Sprintf("%dm", startMinute), fmt.Sprintf("%dm", startMinute+20))
			timeline = timeline.Extend(interval, rapid.SampledFrom(locations).Draw(t, "location"))
			if _, isCounted := firstDates[interval.Start]; !isCounted {
				firstDates[interval.Start] = timeline.findDates(Interval{interval.Start, interval.Start.Add(time.Minute)}, dayStart)
			}
		}

		for start, expected := range firstDates {
			minute := Interval{start, start.Add(time.Minute)}
			assert.Equal(t, expected, timeline.findDates(minute, dayStart))
			assert.True(t, timeline.findDateBounds(expected, dayStart).contains(minute))
		}
	})
}

package activity

import (
	"iter"
	"slices"
	"time"

	"jaeda/internal/calendar"
	"jaeda/internal/clock"
)

// Timeline records the time zone in which each span of time was first counted, so that a later
// change of zone moves no sample to another date. Its spans are ascending and contiguous.
type Timeline []zoneSpan

type zoneSpan struct {
	Interval
	Zone timeZone `json:"timeZone"`
}

// timeZone is a location that is encoded as its IANA name.
type timeZone struct{ *time.Location }

func (z timeZone) MarshalText() ([]byte, error) {
	return []byte(z.String()), nil
}

func (z *timeZone) UnmarshalText(name []byte) (err error) {
	z.Location, err = clock.LoadLocation(string(name))
	return err
}

// localHour is the part of an interval that lies in one hour of the member's clock.
type localHour struct {
	Interval
	// hourStart is the start of that hour, in the zone of its span.
	hourStart time.Time
}

// Extend returns the timeline with the time of interval that it does not cover assigned to location.
func (t Timeline) Extend(interval Interval, location *time.Location) Timeline {
	zone := timeZone{location}
	if len(t) == 0 {
		return Timeline{{interval, zone}}
	}
	extended := slices.Clone(t)
	if first := &extended[0]; interval.Start.Before(first.Start) {
		if first.Zone.String() == zone.String() {
			first.Start = interval.Start
		} else {
			extended = slices.Insert(extended, 0, zoneSpan{Interval{interval.Start, first.Start}, zone})
		}
	}
	if last := &extended[len(extended)-1]; interval.End.After(last.End) {
		if last.Zone.String() == zone.String() {
			last.End = interval.End
		} else {
			extended = append(extended, zoneSpan{Interval{last.End, interval.End}, zone})
		}
	}
	return extended
}

// splitByHour yields the covered part of interval, cut at local hours and at changes of zone.
func (t Timeline) splitByHour(interval Interval) iter.Seq[localHour] {
	return func(yield func(localHour) bool) {
		for _, span := range t {
			for remainder := interval.intersect(span.Interval); !remainder.isEmpty(); {
				start := truncateToHour(remainder.Start.In(span.Zone.Location))
				part := remainder.intersect(Interval{start, start.Add(time.Hour)})
				if !yield(localHour{part, start}) {
					return
				}
				remainder.Start = part.End
			}
		}
	}
}

// dateRange is the inclusive range of dates from first to last.
type dateRange struct{ first, last calendar.Date }

// findDates returns the dates on which interval, which is covered and not empty, is counted.
func (t Timeline) findDates(interval Interval, dayStart dayStartHour) dateRange {
	var dates []calendar.Date
	for hour := range t.splitByHour(interval) {
		dates = append(dates, dayStart.findDate(hour.hourStart))
	}
	return dateRange{slices.Min(dates), slices.Max(dates)}
}

// findDateBounds returns the smallest interval that contains all covered time of dates.
func (t Timeline) findDateBounds(dates dateRange, dayStart dayStartHour) Interval {
	var bounds Interval
	for _, span := range t {
		days := Interval{dayStart.findStart(dates.first, span.Zone.Location), dayStart.findStart(dates.last+1, span.Zone.Location)}
		if covered := days.intersect(span.Interval); !covered.isEmpty() {
			bounds = bounds.extendTo(covered)
		}
	}
	return bounds
}

// truncateToHour differs from Time.Truncate in zones whose offset is not a whole number of hours.
func truncateToHour(local time.Time) time.Time {
	_, offsetSeconds := local.Zone()
	offset := time.Duration(offsetSeconds) * time.Second
	return local.Add(offset).Truncate(time.Hour).Add(-offset)
}

// dayStartHour is the local hour, on the previous date, at which a date's data begins.
type dayStartHour int

const (
	calendarDayStart dayStartHour = 24
	sleepDayStart    dayStartHour = 18
)

func (h dayStartHour) findDate(local time.Time) calendar.Date {
	if local.Hour() >= int(h) {
		return calendar.DateOf(local) + 1
	}
	return calendar.DateOf(local)
}

func (h dayStartHour) findStart(date calendar.Date, location *time.Location) time.Time {
	if h == calendarDayStart {
		return date.StartIn(location)
	}
	year, month, day := (date - 1).Time().Date()
	return time.Date(year, month, day, int(h), 0, 0, 0, location)
}

package activity

import (
	"slices"
	"sort"
	"time"
)

// Interval is the half-open span of time [Start, End).
type Interval struct {
	Start time.Time `json:"start"`
	End   time.Time `json:"end"`
}

func (i Interval) duration() time.Duration {
	return i.End.Sub(i.Start)
}

func (i Interval) isEmpty() bool {
	return !i.Start.Before(i.End)
}

func (i Interval) overlaps(other Interval) bool {
	return i.Start.Before(other.End) && other.Start.Before(i.End)
}

func (i Interval) contains(other Interval) bool {
	return !other.Start.Before(i.Start) && !other.End.After(i.End)
}

// intersect returns the common part of both intervals, which may be empty.
func (i Interval) intersect(other Interval) Interval {
	if other.Start.After(i.Start) {
		i.Start = other.Start
	}
	if other.End.Before(i.End) {
		i.End = other.End
	}
	return i
}

// extendTo returns the smallest interval that contains both. The zero Interval contains nothing.
func (i Interval) extendTo(other Interval) Interval {
	if i.End.IsZero() {
		return other
	}
	if other.Start.Before(i.Start) {
		i.Start = other.Start
	}
	if other.End.After(i.End) {
		i.End = other.End
	}
	return i
}

func (i Interval) pad(margin time.Duration) Interval {
	return Interval{Start: i.Start.Add(-margin), End: i.End.Add(margin)}
}

// intervalSet is a union of intervals, stored in ascending order with a gap between neighbours.
type intervalSet []Interval

// add inserts interval and returns the parts of it that the set did not contain.
func (s *intervalSet) add(interval Interval) []Interval {
	members := *s
	first := sort.Search(len(members), func(index int) bool { return !members[index].End.Before(interval.Start) })

	var uncovered []Interval
	merged, position, last := interval, interval.Start, first
	for ; last < len(members) && !members[last].Start.After(interval.End); last++ {
		if position.Before(members[last].Start) {
			uncovered = append(uncovered, Interval{Start: position, End: members[last].Start})
		}
		position = members[last].End
		merged = merged.extendTo(members[last])
	}
	if position.Before(interval.End) {
		uncovered = append(uncovered, Interval{Start: position, End: interval.End})
	}
	*s = slices.Replace(members, first, last, merged)
	return uncovered
}

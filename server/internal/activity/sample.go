// Package activity stores devices and their samples, and merges the samples into daily summaries.
package activity

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"jaeda/internal/clock"
)

// SampleType is the quantity that a sample measures.
type SampleType string

// The sample types.
const (
	TypeSteps      SampleType = "steps"
	TypeHeartRate  SampleType = "heartRate"
	TypeSleepStage SampleType = "sleepStage"
)

// Origin is the source of a sample.
type Origin string

// The origins, in priority order.
const (
	OriginBand        Origin = "band"
	OriginHealthStore Origin = "healthStore"
)

const (
	maxSampleDuration = 24 * time.Hour
	maxSampleAgeDays  = 400
	maxStepCount      = 100_000
	minHeartRate      = 25
	maxHeartRate      = 250
	// timestampPrecision is the resolution of PostgreSQL's timestamptz.
	timestampPrecision = time.Microsecond
)

// SampleInput is a sample as a client sent it.
type SampleInput struct {
	Interval
	Type     SampleType
	Origin   Origin
	Value    float64
	DeviceID *uuid.UUID
}

// Sample is a valid sample. Its identity is its type, origin and start.
type Sample struct {
	Interval
	Type     SampleType
	Origin   Origin
	Value    int
	DeviceID *uuid.UUID
}

// Rejection names an invalid sample of a batch.
type Rejection struct {
	Index   int
	Message string
}

// ValidateSamples splits a batch into its valid samples and the rejections of the others.
func ValidateSamples(inputs []SampleInput, now time.Time) ([]Sample, []Rejection) {
	samples := make([]Sample, 0, len(inputs))
	var rejections []Rejection
	for index, input := range inputs {
		input.Start = input.Start.Truncate(timestampPrecision).UTC()
		input.End = input.End.Truncate(timestampPrecision).UTC()
		if err := cmp.Or(validateInterval(input.Interval, now), validateValue(input)); err != nil {
			rejections = append(rejections, Rejection{Index: index, Message: fmt.Sprintf("samples[%d]: %v", index, err)})
			continue
		}
		samples = append(samples, Sample{
			Interval: input.Interval,
			Type:     input.Type,
			Origin:   input.Origin,
			Value:    int(math.Round(input.Value)),
			DeviceID: input.DeviceID,
		})
	}
	return samples, rejections
}

func validateInterval(interval Interval, now time.Time) error {
	switch {
	case interval.End.Before(interval.Start):
		return fmt.Errorf("end %s is before start %s", interval.End.Format(time.RFC3339), interval.Start.Format(time.RFC3339))
	case interval.duration() > maxSampleDuration:
		return fmt.Errorf("duration %s exceeds %s", interval.duration(), maxSampleDuration)
	case now.Sub(interval.Start) > maxSampleAgeDays*24*time.Hour:
		return fmt.Errorf("start %s is more than %d days old", interval.Start.Format(time.RFC3339), maxSampleAgeDays)
	case interval.End.Sub(now) > clock.MaxSkew:
		return fmt.Errorf("end %s is more than %s ahead of the server clock", interval.End.Format(time.RFC3339), clock.MaxSkew)
	}
	return nil
}

func validateValue(input SampleInput) error {
	switch input.Type {
	case TypeSteps:
		if input.Value < 0 || input.Value > maxStepCount {
			return fmt.Errorf("steps value %.15g is outside 0 to %d", input.Value, maxStepCount)
		}
		if input.isEmpty() {
			return fmt.Errorf("steps need a duration, but start and end are both %s", input.Start.Format(time.RFC3339))
		}
	case TypeHeartRate:
		if input.Value < minHeartRate || input.Value > maxHeartRate {
			return fmt.Errorf("heartRate value %.15g is outside %d to %d", input.Value, minHeartRate, maxHeartRate)
		}
	case TypeSleepStage:
		if input.Value != math.Trunc(input.Value) || input.Value < float64(StageAwake) || input.Value > float64(StageREM) {
			return fmt.Errorf("sleepStage value %.15g is not 0, 1, 2 or 3", input.Value)
		}
	}
	return nil
}

// deduplicateSamples keeps one sample per identity, because an upsert may not affect a row twice.
// upsertSamplesQuery applies the same precedence against stored rows.
func deduplicateSamples(samples []Sample) []Sample {
	type identity struct {
		sampleType SampleType
		origin     Origin
		start      int64
	}
	unique := make([]Sample, 0, len(samples))
	indexes := make(map[identity]int, len(samples))
	for _, sample := range samples {
		key := identity{sample.Type, sample.Origin, sample.Start.UnixMicro()}
		index, found := indexes[key]
		if !found {
			indexes[key] = len(unique)
			unique = append(unique, sample)
		} else if sample.supersedes(unique[index]) {
			unique[index] = sample
		}
	}
	return unique
}

func (s Sample) supersedes(previous Sample) bool {
	if !s.End.Equal(previous.End) {
		return s.End.After(previous.End)
	}
	return s.Type != TypeSteps || s.Value > previous.Value
}

// sortByPriority returns a copy ordered band first, then shorter, then earlier.
func sortByPriority(samples []Sample) []Sample {
	sorted := slices.Clone(samples)
	slices.SortFunc(sorted, func(a, b Sample) int {
		switch a.Origin {
		case b.Origin:
			return cmp.Or(cmp.Compare(a.duration(), b.duration()), a.Start.Compare(b.Start))
		case OriginBand:
			return -1
		default:
			return 1
		}
	})
	return sorted
}

// getMergeInterval returns the time in which the sample competes with others of its type.
func (s Sample) getMergeInterval() Interval {
	if s.Type == TypeHeartRate {
		minute := s.Start.Truncate(time.Minute)
		return Interval{minute, minute.Add(time.Minute)}
	}
	return s.Interval
}

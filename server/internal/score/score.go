package score

import (
	"slices"

	"jaeda/internal/metric"
)

const (
	minComponentCount    = 3
	maxBodyAgeAdjustment = 15
)

// Score is a member's health index and body age with their explanation.
type Score struct {
	// Index and BodyAge are nil with fewer than three components.
	Index             *int
	BodyAge           *int
	RealAge           int
	Components        []Component
	MissingComponents []ComponentType
	// Improvement is nil without an index, and when every component is normal.
	Improvement *Improvement
}

// Improvement is the score that results when one component returns to normal.
type Improvement struct {
	Type    ComponentType
	Index   int
	BodyAge int
}

// ComputeScore derives the score from the components that have data.
func ComputeScore(components []Component, realAge int) Score {
	result := Score{RealAge: realAge, Components: components, MissingComponents: listMissingTypes(components)}
	if len(components) >= minComponentCount {
		result.Index = new(computeIndex(components))
		result.BodyAge = new(computeBodyAge(components, realAge))
		result.Improvement = findBestImprovement(components, realAge)
	}
	return result
}

// computeIndex returns the mean of the components' points, rounded half up.
func computeIndex(components []Component) int {
	sum := 0
	for _, component := range components {
		sum += component.Points()
	}
	return (2*sum + len(components)) / (2 * len(components))
}

func computeBodyAge(components []Component, realAge int) int {
	adjustment, highCount := 0, 0
	for _, component := range components {
		adjustment += component.BodyAgeEffect()
		if component.Band == metric.BandHigh {
			highCount++
		}
	}
	// The product requires the full limit for the worst case, although its effects sum to 14.
	if highCount == len(ComponentTypes) {
		return realAge + maxBodyAgeAdjustment
	}
	return realAge + min(max(adjustment, -maxBodyAgeAdjustment), maxBodyAgeAdjustment)
}

// findBestImprovement breaks a tie in the index by the lower body age, then by display order.
func findBestImprovement(components []Component, realAge int) *Improvement {
	var best *Improvement
	for index, component := range components {
		if component.Band == metric.BandNormal {
			continue
		}
		improved := slices.Clone(components)
		improved[index].Band = metric.BandNormal
		candidate := Improvement{component.Type, computeIndex(improved), computeBodyAge(improved, realAge)}
		if best == nil || candidate.Index > best.Index ||
			(candidate.Index == best.Index && candidate.BodyAge < best.BodyAge) {
			best = &candidate
		}
	}
	return best
}

func listMissingTypes(components []Component) []ComponentType {
	return slices.DeleteFunc(slices.Clone(ComponentTypes), func(componentType ComponentType) bool {
		return slices.ContainsFunc(components, func(component Component) bool { return component.Type == componentType })
	})
}

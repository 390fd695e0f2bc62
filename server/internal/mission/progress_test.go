package mission

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestApplyAmount(t *testing.T) {
	steps := Mission{Kind: KindSteps, Target: 7000, Points: 100}
	open := periodProgress{Status: StatusOpen}
	completed := periodProgress{Status: StatusCompleted, Progress: 5200, Target: 5000, Points: 50}
	cases := []struct {
		name     string
		mission  Mission
		previous periodProgress
		amount   int
		expected periodProgress
	}{
		{"below the target", steps, open, 6999, periodProgress{Status: StatusOpen, Progress: 6999, Target: 7000, Points: 100}},
		{"at the target", steps, open, 7000, periodProgress{Status: StatusCompleted, Progress: 7000, Target: 7000, Points: 100}},
		{"completed keeps its terms", steps, completed, 6000, periodProgress{Status: StatusCompleted, Progress: 6000, Target: 5000, Points: 50}},
		{"completed survives a lower amount", steps, completed, 4000, periodProgress{Status: StatusCompleted, Progress: 5000, Target: 5000, Points: 50}},
		{"custom stops at the target", Mission{Kind: KindCustom, Target: 3, Points: 10}, open, 4, periodProgress{Status: StatusCompleted, Progress: 3, Target: 3, Points: 10}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.previous.applyAmount(testCase.mission, testCase.amount))
		})
	}
}

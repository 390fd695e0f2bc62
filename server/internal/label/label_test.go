package label

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/metric"
)

func TestEveryMeasurementTypeHasAName(t *testing.T) {
	assert.ElementsMatch(t, metric.Types, slices.Collect(maps.Keys(Types)))
}

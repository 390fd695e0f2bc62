package report

import (
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"jaeda/internal/measurement"
)

// The plot area, in the units of the viewBox in templates/chart.html.
const (
	plotLeft   = 6.0
	plotRight  = 282.0
	plotTop    = 8.0
	plotBottom = 112.0

	maxTickIntervalCount = 4
	// A line through more points than this hides them.
	maxConnectedPointCount = 60
)

// chart is the geometry of one trend.
type chart struct {
	ValueTicks, DateTicks []tick
	// NormalArea and NormalLimits are SVG path data. A pair has limits, since two areas would merge.
	NormalArea, NormalLimits string
	Series                   []series
	IsDense                  bool
}

type tick struct {
	Position float64
	Label    string
}

// series holds SVG path data. A dot is a zero-length segment with a round cap.
type series struct{ Line, Dots, ManualDots string }

// axis maps values linearly to y coordinates. Both limits are multiples of step.
type axis struct{ minimum, maximum, step float64 }

func newAxis(minimum, maximum float64) axis {
	padding := max((maximum-minimum)*0.05, 0.5)
	minimum, maximum = max(minimum-padding, 0), maximum+padding
	var result axis
	for _, step := range []float64{0.5, 1, 2, 5, 10, 20, 25, 40, 50, 100, 200, 500} {
		result = axis{math.Floor(minimum/step) * step, math.Ceil(maximum/step) * step, step}
		if result.maximum-result.minimum <= step*maxTickIntervalCount {
			break
		}
	}
	return result
}

// computeY limits its result to the plot area.
func (a axis) computeY(value float64) float64 {
	fraction := (min(max(value, a.minimum), a.maximum) - a.minimum) / (a.maximum - a.minimum)
	return plotBottom - fraction*(plotBottom-plotTop)
}

// computeX limits its result to the plot area, since a station's clock may be ahead of to.
func computeX(instant, from, to time.Time) float64 {
	return plotLeft + min(instant.Sub(from).Seconds()/to.Sub(from).Seconds(), 1)*(plotRight-plotLeft)
}

// buildChart requires at least one reading. The normal range is that of the first, which is the newest.
func buildChart(readings []reading, content Content, format formatter) chart {
	normalRanges, summary := readings[0].listNormalRanges(), computeStatistics(readings)
	visibleValues := slices.Concat(summary.minimum, summary.maximum)
	for _, normal := range normalRanges {
		if math.IsInf(normal.to, 1) {
			visibleValues = append(visibleValues, normal.from)
		} else {
			visibleValues = append(visibleValues, normal.to)
		}
	}
	valueAxis := newAxis(slices.Min(visibleValues), slices.Max(visibleValues))

	result := chart{DateTicks: listDateTicks(content, format), IsDense: len(readings) > maxConnectedPointCount}
	for value := valueAxis.minimum; value <= valueAxis.maximum; value += valueAxis.step {
		result.ValueTicks = append(result.ValueTicks, tick{valueAxis.computeY(value), strconv.FormatFloat(value, 'f', -1, 64)})
	}
	for _, normal := range normalRanges {
		topEdge := fmt.Sprintf("M%g %.1fH%g", plotLeft, valueAxis.computeY(normal.to), plotRight)
		if len(normalRanges) > 1 {
			result.NormalLimits += topEdge
		} else {
			result.NormalArea = fmt.Sprintf("%sV%.1fH%gZ", topEdge, valueAxis.computeY(normal.from), plotLeft)
		}
	}
	for typeIndex := range readings[0].kind {
		result.Series = append(result.Series, buildSeries(readings, typeIndex, valueAxis, content))
	}
	return result
}

func buildSeries(readings []reading, typeIndex int, valueAxis axis, content Content) series {
	var points []string
	var dots, manualDots strings.Builder
	for _, reading := range readings {
		point := fmt.Sprintf("%.1f %.1f",
			computeX(reading.session.MeasuredAt, content.From, content.To), valueAxis.computeY(reading.values[typeIndex]))
		points = append(points, point)
		dots.WriteString("M" + point + "h0")
		if reading.session.Source == measurement.SourceManual {
			manualDots.WriteString("M" + point + "h0")
		}
	}
	return series{Line: "M" + strings.Join(points, "L"), Dots: dots.String(), ManualDots: manualDots.String()}
}

// listDateTicks marks the first day of each month, or of every other month in a year.
func listDateTicks(content Content, format formatter) []tick {
	monthStep := 1
	if content.MonthCount > 6 {
		monthStep = 2
	}
	year, month, _ := content.From.In(format.location).Date()
	var ticks []tick
	for date := time.Date(year, month+1, 1, 0, 0, 0, 0, format.location); !date.After(content.To); date = date.AddDate(0, monthStep, 0) {
		ticks = append(ticks, tick{computeX(date, content.From, content.To), date.Format(format.text.MonthLayout)})
	}
	return ticks
}

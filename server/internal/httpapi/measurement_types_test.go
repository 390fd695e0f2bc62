package httpapi_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func getTrend(member *apitest.Client, measurementType string, monthCount int) httpapi.Trend {
	return apitest.Decode[httpapi.Trend](member.Get(fmt.Sprintf("/trends/%s?months=%d", measurementType, monthCount)))
}

func TestMeasurementTypesListTheirUnitsAndRanges(t *testing.T) {
	_, _, member := startStationTest(t)

	rules := apitest.Decode[httpapi.MeasurementTypeList](member.Get("/measurement-types")).Items

	require.Len(t, rules, 11)
	assert.Equal(t, httpapi.MeasurementTypeRule{Type: "weight", Unit: "kg", Decimals: 1, Minimum: 20, Maximum: 300}, rules[0])
}

func TestTrendStartsAtLocalMidnightAndIsOldestFirst(t *testing.T) {
	_, _, member := startStationTest(t)
	periodStart := time.Date(2026, time.October, 12, 15, 0, 0, 0, time.UTC)
	enterReading(member, apitest.StartTime, apitest.Values{"glucose": 130})
	enterReading(member, periodStart, apitest.Values{"glucose": 90})
	enterReading(member, periodStart.Add(-time.Second), apitest.Values{"glucose": 60})

	assert.Equal(t, httpapi.Trend{From: periodStart, To: apitest.StartTime, Unit: "mg/dL", Points: []httpapi.TrendPoint{
		{MeasuredAt: periodStart, Value: 90, Band: new(httpapi.BandNormal)},
		{MeasuredAt: apitest.StartTime, Value: 130, Band: new(httpapi.BandHigh)},
	}}, getTrend(member, "glucose", 3))
	assert.Len(t, getTrend(member, "glucose", 6).Points, 3)
}

func TestTrendFromTheEndOfMayStartsAtTheEndOfFebruary(t *testing.T) {
	server, _, member := startStationTest(t)
	server.Clock.Set(time.Date(2027, time.May, 31, 3, 0, 0, 0, time.UTC))

	trend := getTrend(server.SignIn(member.User), "weight", 3)

	assert.Equal(t, time.Date(2027, time.February, 27, 15, 0, 0, 0, time.UTC), trend.From)
}

func TestTrendEndsAtAPointAheadOfTheServerClock(t *testing.T) {
	_, _, member := startStationTest(t)
	measuredAt := apitest.StartTime.Add(5 * time.Minute)
	enterReading(member, measuredAt, apitest.Values{"stress": 10})

	assert.Equal(t, measuredAt, getTrend(member, "stress", 12).To)
}

func TestTrendPointsCarryTheBandOfTheirSession(t *testing.T) {
	_, _, member := startStationTest(t)
	enterReading(member, apitest.StartTime, apitest.Values{"systolic": 110, "diastolic": 92, "weight": 72, "muscleKg": 26, "height": 175})

	assert.Equal(t, new(httpapi.BandHigh), getTrend(member, "systolic", 3).Points[0].Band)
	assert.Equal(t, new(httpapi.BandBorderline), getTrend(member, "weight", 3).Points[0].Band)
	assert.Equal(t, new(httpapi.BandLow), getTrend(member, "muscleKg", 3).Points[0].Band)
	assert.Nil(t, getTrend(member, "height", 3).Points[0].Band)
}

func TestTrendRefusesAnUnknownTypeOrPeriod(t *testing.T) {
	_, _, member := startStationTest(t)

	member.Get("/trends/pulse?months=3").RequireError(400, "request_invalid")
	member.Get("/trends/weight?months=4").RequireError(400, "request_invalid")
}

package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func TestActivityListsEveryDateAndDistinguishesNoDataFromZeroSteps(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	uploadSamples(t, member, newBandSteps("01-12 09:00", "01-12 10:00", 0), newBandSteps("01-13 09:00", "01-13 10:00", 700))

	assert.JSONEq(t, `{"stepGoal": 7000, "days": [
		{"date": "2027-01-11", "stepCount": null, "sleepMinutes": null},
		{"date": "2027-01-12", "stepCount": 0, "sleepMinutes": null},
		{"date": "2027-01-13", "stepCount": 700, "sleepMinutes": null}
	]}`, string(member.Get("/activity?from=2027-01-11&to=2027-01-13").Body))
}

func TestASingleDayHasAllItsHours(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	uploadSamples(t, member,
		newBandSteps("01-13 08:30", "01-13 09:30", 1000),
		newHeartRateSample("band", parseSeoulTime("01-13 09:10"), 70),
		newHeartRateSample("band", parseSeoulTime("01-13 09:20"), 90),
	)

	hours := *getActivityDay(member, "2027-01-13").Hours

	require.Len(t, hours, 24)
	assert.Equal(t, []httpapi.ActivityHour{
		{Start: parseSeoulTime("01-13 07:00")},
		{Start: parseSeoulTime("01-13 08:00"), StepCount: 500},
		{Start: parseSeoulTime("01-13 09:00"), StepCount: 500, HeartRate: &httpapi.HeartRateSummary{Minimum: 70, Maximum: 90, Average: 80}},
	}, hours[7:10])
}

func TestASingleDayHasItsSleepStages(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	uploadSamples(t, member,
		newBandSleep("01-12 23:00", "01-13 03:00", 2),
		newBandSleep("01-13 03:00", "01-13 03:15", 0),
		newBandSleep("01-13 03:15", "01-13 06:45", 3),
	)

	day := getActivityDay(member, "2027-01-13")

	assert.Equal(t, new(450), day.SleepMinutes)
	assert.Equal(t, new(httpapi.BandNormal), day.SleepBand)
	assert.Equal(t, &httpapi.SleepStageMinutes{Awake: 15, Deep: 240, Rem: 210}, day.SleepStages)
	assert.Equal(t, []httpapi.SleepSegment{
		{Stage: "deep", Start: parseSeoulTime("01-12 23:00"), End: parseSeoulTime("01-13 03:00")},
		{Stage: "awake", Start: parseSeoulTime("01-13 03:00"), End: parseSeoulTime("01-13 03:15")},
		{Stage: "rem", Start: parseSeoulTime("01-13 03:15"), End: parseSeoulTime("01-13 06:45")},
	}, *day.SleepSegments)
}

func TestActivityRefusesAReversedOrTooLongRange(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.Get("/activity?from=2027-01-13&to=2027-01-12").RequireError(400, "request_invalid")
	member.Get("/activity?from=2027-01-01&to=2027-02-01").RequireError(400, "request_invalid")
}

func TestLastSleepExcludesThePreviousMorning(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	uploadSamples(t, member, newBandSleep("01-12 01:00", "01-12 08:40", 1), newBandSleep("01-12 23:30", "01-13 08:16", 1))

	lastSleep := apitest.Decode[httpapi.Home](member.Get("/home")).LastSleep
	require.NotNil(t, lastSleep)
	assert.Equal(t, "2027-01-13", lastSleep.Date.String())
	assert.Equal(t, 8*60+46, lastSleep.Minutes)
}

func TestHomeShowsTheNewestOf1001HeartRates(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	samples := []apitest.JSON{newHeartRateSample("healthStore", apitest.StartTime, 88)}
	for ageInMinutes := 1; ageInMinutes <= 1000; ageInMinutes++ {
		samples = append(samples, newHeartRateSample("healthStore", apitest.StartTime.Add(-time.Duration(ageInMinutes)*time.Minute), 60))
	}

	uploadSamples(t, member, samples...)

	assert.Equal(t, &httpapi.HeartRateReading{Bpm: 88, MeasuredAt: apitest.StartTime}, apitest.Decode[httpapi.Home](member.Get("/home")).HeartRate)
}

func TestHomeStartsANewDayWithoutStepsAndKeepsTheSyncTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 700))
	require.Equal(t, new(700), apitest.Decode[httpapi.Home](member.Get("/home")).StepCount)

	server.Clock.Set(parseSeoulTime("01-14 00:00"))

	home := apitest.Decode[httpapi.Home](member.Get("/home"))
	assert.Nil(t, home.StepCount)
	assert.Equal(t, new(apitest.StartTime), home.LastSyncAt)
}

package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/clock"
	"jaeda/internal/httpapi"
)

// parseLocalTime parses "2027-01-13 09:00" in timeZone.
func parseLocalTime(timeZone, text string) time.Time {
	location, err := clock.LoadLocation(timeZone)
	if err != nil {
		panic(err)
	}
	instant, err := time.ParseInLocation("2006-01-02 15:04", text, location)
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}

// parseSeoulTime parses "01-13 09:00" as a time of 2027 in Seoul.
func parseSeoulTime(text string) time.Time {
	return parseLocalTime("Asia/Seoul", "2027-"+text)
}

func newSample(sampleType, origin string, start, end time.Time, value float64) apitest.JSON {
	return apitest.JSON{"type": sampleType, "origin": origin, "start": start, "end": end, "value": value}
}

func newBandSteps(start, end string, stepCount float64) apitest.JSON {
	return newSample("steps", "band", parseSeoulTime(start), parseSeoulTime(end), stepCount)
}

func newHealthStoreSteps(start, end string, stepCount float64) apitest.JSON {
	return newSample("steps", "healthStore", parseSeoulTime(start), parseSeoulTime(end), stepCount)
}

func newBandSleep(start, end string, stage float64) apitest.JSON {
	return newSample("sleepStage", "band", parseSeoulTime(start), parseSeoulTime(end), stage)
}

func newHeartRateSample(origin string, instant time.Time, bpm float64) apitest.JSON {
	return newSample("heartRate", origin, instant, instant, bpm)
}

func postSamples(member *apitest.Client, samples ...apitest.JSON) *apitest.Response {
	return member.Post("/device-samples", apitest.JSON{"samples": append([]apitest.JSON{}, samples...)})
}

// uploadSamples ends the test unless every sample is accepted.
func uploadSamples(t *testing.T, member *apitest.Client, samples ...apitest.JSON) {
	t.Helper()
	require.Empty(t, apitest.Decode[httpapi.DeviceSampleResult](postSamples(member, samples...)).Rejected)
}

func listActivityDays(member *apitest.Client, from, to string) []httpapi.ActivityDay {
	return apitest.Decode[httpapi.Activity](member.Get("/activity?from=" + from + "&to=" + to)).Days
}

func getActivityDay(member *apitest.Client, date string) httpapi.ActivityDay {
	return listActivityDays(member, date, date)[0]
}

// getStepCounts returns the step count of each date in January 2027 that has one, by "01-13".
func getStepCounts(member *apitest.Client) map[string]int {
	counts := map[string]int{}
	for _, day := range listActivityDays(member, "2027-01-01", "2027-01-31") {
		if day.StepCount != nil {
			counts[day.Date.Format("01-02")] = *day.StepCount
		}
	}
	return counts
}

func changeTimeZone(member *apitest.Client, timeZone string) {
	member.Put("/me/profile", apitest.JSON{
		"birthDate": "1986-06-15", "sex": "m", "heightCm": 175, "language": "ko", "timeZone": timeZone,
	}).RequireStatus(200)
}

package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

var threeNormalComponents = apitest.Values{"glucose": 90, "totalChol": 180, "stress": 20}

func getScore(member *apitest.Client) httpapi.Score {
	return apitest.Decode[httpapi.Score](member.Get("/score"))
}

// syncStepsAndSleep stores steps from 10:00 and light sleep until 07:00 on the date of StartTime.
func syncStepsAndSleep(member *apitest.Client, stepCount int, sleepDuration time.Duration) {
	wokeAt, walkedAt := apitest.StartTime.Add(-5*time.Hour), apitest.StartTime.Add(-2*time.Hour)
	member.Post("/device-samples", apitest.JSON{"samples": []apitest.JSON{
		{"type": "steps", "start": walkedAt, "end": walkedAt.Add(time.Hour), "value": stepCount, "origin": "band"},
		{"type": "sleepStage", "start": wokeAt.Add(-sleepDuration), "end": wokeAt, "value": 1, "origin": "band"},
	}}).RequireStatus(200)
}

func TestAcceptanceCheck4IndexNeedsThreeComponents(t *testing.T) {
	_, station, member := startStationTest(t)
	station.UploadFor(member, getTimeDaysAgo(1), apitest.Values{"weight": 68, "height": 175})
	before := getScore(member)
	require.Nil(t, before.Index)
	require.Nil(t, before.BodyAge)

	station.UploadFor(member, apitest.StartTime, apitest.Values{"systolic": 125, "diastolic": 78, "glucose": 92})

	assert.Equal(t, new(87), getScore(member).Index)
}

func TestAcceptanceCheck5BodyAgeLimit(t *testing.T) {
	_, station, member := startStationTest(t)
	station.UploadFor(member, apitest.StartTime, apitest.Values{
		"weight": 95, "systolic": 150, "diastolic": 95, "glucose": 140, "totalChol": 260, "stress": 90,
	})
	syncStepsAndSleep(member, 1_000, 4*time.Hour)

	result := getScore(member)

	assert.Equal(t, 40, result.RealAge)
	assert.Equal(t, new(55), result.BodyAge)
}

func TestScoreExplainsItsComponents(t *testing.T) {
	_, station, member := startStationTest(t)
	sessionID := station.UploadFor(member, apitest.StartTime, highBloodPressure)
	syncStepsAndSleep(member, 12_000, 6*time.Hour)

	assert.Equal(t, httpapi.Score{
		Index: new(63), BodyAge: new(39), RealAge: 40,
		Components: []httpapi.ScoreComponent{
			{
				Type: "bloodPressure", Band: "high", Score: 30, Value: 150, Diastolic: new(95.0), BodyAgeEffect: 2,
				MeasuredAt: &apitest.StartTime, SessionID: &sessionID,
			},
			{Type: "steps", Band: "normal", Score: 100, Value: 12_000, BodyAgeEffect: -3},
			{Type: "sleep", Band: "borderline", Score: 60, Value: 360, Deviation: new(httpapi.DeviationBelow)},
		},
		MissingComponents: []httpapi.ScoreComponentType{"bmi", "glucose", "totalChol", "stress"},
		Improvement:       &httpapi.ScoreImprovement{Type: "bloodPressure", Index: 87, BodyAge: 36},
	}, getScore(member))
}

func TestLateUploadOfAnOlderResultDoesNotReplaceANewerValue(t *testing.T) {
	_, station, member := startStationTest(t)
	station.UploadFor(member, getTimeDaysAgo(1), threeNormalComponents)

	station.UploadFor(member, getTimeDaysAgo(2), apitest.Values{"glucose": 200})

	assert.Equal(t, new(100), getScore(member).Index)
}

func TestManualEntryAndItsDeletionUpdateTheScore(t *testing.T) {
	_, _, member := startStationTest(t)
	enterReading(member, getTimeDaysAgo(1), threeNormalComponents)

	mistake := enterReading(member, apitest.StartTime, apitest.Values{"glucose": 200})
	assert.Equal(t, new(77), getScore(member).Index)

	member.Delete("/measurement-sessions/" + mistake.ID.String()).RequireStatus(204)
	assert.Equal(t, new(100), getScore(member).Index)
}

func TestConcurrentReadingsAllReachTheScore(t *testing.T) {
	_, station, member := startStationTest(t)
	code := member.IssueMemberCode()
	readings := []apitest.Values{{"bmi": 21}, highBloodPressure, {"glucose": 90}, {"totalChol": 180}, {"stress": 20}}

	apitest.SendConcurrently(len(readings), func(index int) *apitest.Response {
		return station.Upload(code, getTimeDaysAgo(index), readings[index])
	})

	assert.Len(t, getScore(member).Components, 5)
}

func TestScoreOfAnEarlierLocalDayIsRecomputed(t *testing.T) {
	server, _, member := startStationTest(t)
	syncStepsAndSleep(member, 8_000, 8*time.Hour)
	countComponentsAt := func(day, hour, minute int) int {
		server.Clock.Set(time.Date(2027, time.January, day, hour, minute, 0, 0, member.User.GetLocation()))
		return len(getScore(member).Components)
	}

	assert.Equal(t, 2, countComponentsAt(19, 23, 59))
	assert.Equal(t, 1, countComponentsAt(20, 0, 0), "the sleep date has left its window")
	assert.Equal(t, 0, countComponentsAt(21, 0, 0), "the steps have left their window")
}

func TestScoreFollowsACorrectedBirthDate(t *testing.T) {
	_, _, member := startStationTest(t)
	enterReading(member, apitest.StartTime, threeNormalComponents)

	member.Put("/me/profile", apitest.JSON{"birthDate": "1977-01-13", "sex": "m", "heightCm": 175, "language": "ko"}).RequireStatus(200)

	result := getScore(member)
	assert.Equal(t, 50, result.RealAge)
	assert.Equal(t, new(47), result.BodyAge)
}

package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func getHome(member *apitest.Client) httpapi.Home {
	return apitest.Decode[httpapi.Home](member.Get("/home"))
}

func TestHomeOfANewMemberIsEmpty(t *testing.T) {
	_, _, member := startStationTest(t)

	home := getHome(member)

	assert.Equal(t, "2027-01-13", home.Date.String())
	assert.Equal(t, 40, home.Score.RealAge)
	assert.Len(t, home.Score.MissingComponents, 7)
	assert.Nil(t, home.Score.Index)
	assert.Nil(t, home.LatestSession)
	assert.Nil(t, home.StepCount)
	assert.Nil(t, home.HeartRate)
	assert.Nil(t, home.LastSleep)
	assert.Nil(t, home.LastSyncAt)
}

func TestHomeCombinesScoreLatestResultActivityAndMissions(t *testing.T) {
	server, _, member := startStationTest(t)
	server.CreateOperator().Post("/operator/missions", apitest.JSON{
		"title": apitest.JSON{"ko": "걷기", "en": "Walk"}, "kind": "steps", "target": 7_000, "points": 50, "period": "daily", "active": true,
	}).RequireStatus(201)
	latest := enterReading(member, getTimeDaysAgo(1), threeNormalComponents)
	enterReading(member, getTimeDaysAgo(2), highBloodPressure)
	syncStepsAndSleep(member, 5_000, 8*time.Hour)
	member.Post("/device-samples", apitest.JSON{"samples": []apitest.JSON{
		{"type": "heartRate", "start": apitest.StartTime, "end": apitest.StartTime, "value": 88, "origin": "band"},
	}}).RequireStatus(200)

	home := getHome(member)

	assert.Equal(t, new(82), home.Score.Index)
	assert.Equal(t, getScore(member), home.Score)
	assert.Equal(t, &latest, home.LatestSession)
	assert.Equal(t, new(5_000), home.StepCount)
	assert.Equal(t, &httpapi.HeartRateReading{Bpm: 88, MeasuredAt: apitest.StartTime}, home.HeartRate)
	assert.Equal(t, 480, home.LastSleep.Minutes)
	assert.Equal(t, &apitest.StartTime, home.LastSyncAt)
	require.Len(t, home.Missions.Items, 1)
	assert.Equal(t, 5_000, home.Missions.Items[0].Progress)
}

func TestHomeSkipsADeletedSession(t *testing.T) {
	_, _, member := startStationTest(t)
	kept := enterReading(member, getTimeDaysAgo(1), threeNormalComponents)
	deleted := enterReading(member, apitest.StartTime, highBloodPressure)

	member.Delete("/measurement-sessions/" + deleted.ID.String()).RequireStatus(204)

	assert.Equal(t, &kept, getHome(member).LatestSession)
}

func TestHomeWritesTheScoreOncePerLocalDay(t *testing.T) {
	server, _, member := startStationTest(t)
	enterReading(member, apitest.StartTime, threeNormalComponents)
	getComputedAtAfter := func(delay time.Duration) (computedAt time.Time) {
		server.Clock.Advance(delay)
		getHome(member)
		require.NoError(t, server.DB.Raw(`SELECT computed_at FROM health_scores`).Scan(&computedAt).Error)
		return computedAt
	}

	assert.Equal(t, apitest.StartTime, getComputedAtAfter(11*time.Hour))
	assert.Equal(t, apitest.StartTime.Add(12*time.Hour), getComputedAtAfter(time.Hour))
}

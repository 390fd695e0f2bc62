package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
)

func TestMissionListShowsTheCurrentPeriodsDailyFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	createMission(operator, "steps", "weekly", 50_000, 300)
	createMission(operator, "water", "daily", 8, 50)
	patchMission(operator, createMission(operator, "custom", "daily", 1, 10), apitest.JSON{"active": false}).RequireStatus(200)

	list := getMissionList(member)

	assert.Equal(t, []string{"2027-01-13 0/8 open", "2027-01-11 0/50000 open"}, describeMissions(member))
	assert.Equal(t, parseSeoulTime("01-14 00:00"), list.DayEndsAt)
	assert.Equal(t, parseSeoulTime("01-14 00:00"), list.Items[0].PeriodEndsAt)
	assert.Equal(t, parseSeoulTime("01-18 00:00"), list.Items[1].PeriodEndsAt)
}

func TestProgressResetsAtLocalMidnightAndTheCompletedPeriodStaysListed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	createMission(server.CreateOperator(), "steps", "daily", 7000, 100)
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 7200))

	server.Clock.Set(parseSeoulTime("01-14 00:00"))

	items := getMissionList(member).Items
	assert.Equal(t, []string{"2027-01-14 0/7000 open", "2027-01-13 7200/7000 completed"}, describeMissions(member))
	assert.Equal(t, []bool{true, false}, []bool{items[0].IsCurrent, items[1].IsCurrent})
}

func TestAWeeklyMissionCountsTheStepsSinceMonday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	createMission(server.CreateOperator(), "steps", "weekly", 10_000, 300)

	uploadSamples(t, member, newBandSteps("01-10 23:00", "01-11 01:00", 2000), newBandSteps("01-12 09:00", "01-12 10:00", 4000))
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 3000))

	assert.Equal(t, []string{"2027-01-11 8000/10000 open"}, describeMissions(member))
}

func TestStepsSyncedBeforeAMissionWasCreatedCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 7200))

	createMission(server.CreateOperator(), "steps", "daily", 7000, 100)
	server.Clock.Advance(48 * time.Hour)

	assert.Equal(t, []string{"2027-01-15 0/7000 open", "2027-01-13 7200/7000 completed"}, describeMissions(member))
}

func TestStepsSyncedLateCompleteTheirOwnPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	createMission(server.CreateOperator(), "steps", "daily", 7000, 100)
	server.Clock.Advance(72 * time.Hour)

	uploadSamples(t, member, newBandSteps("01-14 09:00", "01-14 10:00", 7000))

	assert.Equal(t, []string{"2027-01-16 0/7000 open", "2027-01-14 7000/7000 completed"}, describeMissions(member))
}

func TestAPeriodThatEndedBeforeTheMissionWasCreatedDoesNotCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	server.Clock.Advance(24 * time.Hour)
	mission := createMission(server.CreateOperator(), "steps", "daily", 7000, 100)

	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 7200))

	postClaim(member, mission, "2027-01-13").RequireError(409, "mission_not_completed")
}

func TestAPeriodThatEndedBeforeTheAccountWasCreatedDoesNotCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mission := createMission(server.CreateOperator(), "steps", "daily", 7000, 100)
	server.Clock.Advance(24 * time.Hour)
	member := server.CreateMember()

	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 7200))

	postClaim(member, mission, "2027-01-13").RequireError(409, "mission_not_completed")
}

func TestACompletedMissionStaysCompletedWhenTheBandLowersTheSteps(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	createMission(server.CreateOperator(), "steps", "daily", 7000, 100)
	uploadSamples(t, member, newHealthStoreSteps("01-13 09:00", "01-13 10:00", 7200))

	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 6500))

	assert.Equal(t, []string{"2027-01-13 7000/7000 completed"}, describeMissions(member))
}

func TestALowerTargetCompletesTheCurrentPeriodOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	mission := createMission(operator, "steps", "daily", 7000, 100)
	server.Clock.Advance(24 * time.Hour)
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 6000), newBandSteps("01-14 09:00", "01-14 10:00", 6000))
	require.Equal(t, []string{"2027-01-14 6000/7000 open"}, describeMissions(member))

	patchMission(operator, mission, apitest.JSON{"target": 5000}).RequireStatus(200)

	assert.Equal(t, []string{"2027-01-14 6000/5000 completed"}, describeMissions(member))
}

func TestAReactivatedMissionCountsTheStepsSyncedWhileItWasInactive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	mission := createMission(operator, "steps", "daily", 7000, 100)
	require.Len(t, describeMissions(member), 1)
	patchMission(operator, mission, apitest.JSON{"active": false}).RequireStatus(200)
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 3000))

	patchMission(operator, mission, apitest.JSON{"active": true}).RequireStatus(200)

	assert.Equal(t, []string{"2027-01-13 3000/7000 open"}, describeMissions(member))
}

func TestALateSyncJoinsTwoStreaks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	createMission(server.CreateOperator(), "steps", "daily", 1000, 100)
	server.Clock.Set(parseSeoulTime("01-19 12:00"))
	for _, date := range []string{"01-14", "01-15", "01-17", "01-18"} {
		uploadSamples(t, member, newBandSteps(date+" 09:00", date+" 10:00", 1000))
	}
	require.Equal(t, 2, getMissionList(member).Streak.DayCount)

	uploadSamples(t, member, newBandSteps("01-16 09:00", "01-16 10:00", 1000))

	streak := getMissionList(member).Streak
	assert.Equal(t, 5, streak.DayCount)
	assert.Equal(t, "2027-01-18", streak.Week[0].Date.String())
	assert.Equal(t, []bool{true, false}, []bool{streak.Week[0].Completed, streak.Week[1].Completed})
}

func TestAWeeklyMissionStartsNoStreak(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Clock.Set(parseSeoulTime("01-18 12:00"))
	member := server.CreateMember()
	createMission(server.CreateOperator(), "water", "weekly", 1, 100)

	postWaterTap(member, server.Clock.Now()).RequireStatus(200)

	assert.Equal(t, 0, getMissionList(member).Streak.DayCount)
}

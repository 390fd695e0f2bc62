package httpapi_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/account"
	"jaeda/internal/apitest"
)

// Seoul is 14 hours ahead of New York in January: the tests start at 22:00 on the 12th there.

func createNewYorkMember(server *apitest.Server) *apitest.Client {
	return server.CreateMember(func(user *account.User) { user.TimeZone = "America/New_York" })
}

func TestMovingWestKeepsCountedStepsOnTheirDayAndAddsNewOnesToToday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	inSeoul := []apitest.JSON{newBandSteps("01-12 09:00", "01-12 10:00", 1000), newBandSteps("01-13 09:00", "01-13 10:00", 2000)}
	uploadSamples(t, member, inSeoul...)

	changeTimeZone(member, "America/New_York")
	server.Clock.Advance(12 * time.Hour)
	uploadSamples(t, member, append(inSeoul,
		newHealthStoreSteps("01-13 09:00", "01-13 10:00", 2100),
		newBandSteps("01-13 12:00", "01-13 13:00", 30),
		newBandSteps("01-13 22:00", "01-13 23:00", 400),
	)...)

	assert.Equal(t, map[string]int{"01-12": 1030, "01-13": 2400}, getStepCounts(member))
}

func TestMovingEastKeepsCountedStepsOnTheirDayAndAddsNewOnesToToday(t *testing.T) {
	t.Parallel()
	member := createNewYorkMember(apitest.NewServer(t))
	inNewYork := newBandSteps("01-13 09:00", "01-13 10:00", 2000)
	uploadSamples(t, member, inNewYork)

	changeTimeZone(member, "Asia/Seoul")
	uploadSamples(t, member, inNewYork, newHealthStoreSteps("01-13 09:00", "01-13 10:00", 2100), newBandSteps("01-13 11:00", "01-13 12:00", 30))

	assert.Equal(t, map[string]int{"01-12": 2000, "01-13": 30}, getStepCounts(member))
}

func TestAnAggregateThatGrowsAfterAMoveIsSplitBetweenBothDays(t *testing.T) {
	t.Parallel()
	member := createNewYorkMember(apitest.NewServer(t))
	uploadSamples(t, member, newHealthStoreSteps("01-13 11:00", "01-13 11:30", 300))

	changeTimeZone(member, "Asia/Seoul")
	uploadSamples(t, member, newHealthStoreSteps("01-13 11:00", "01-13 12:00", 600))

	assert.Equal(t, map[string]int{"01-12": 300, "01-13": 300}, getStepCounts(member))
}

func TestRandomMovesNeitherLoseNorRepeatSteps(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	timeZones := []string{"Asia/Seoul", "America/New_York", "Asia/Kolkata", "Pacific/Kiritimati", "Pacific/Pago_Pago"}
	random := rand.New(rand.NewPCG(1, 0))
	var samples []apitest.JSON

	for index := range 30 {
		start := parseSeoulTime("01-06 00:00").Add(time.Duration(index) * 5 * time.Hour)
		samples = append(samples, newSample("steps", "healthStore", start, start.Add(4*time.Hour), 800))
		changeTimeZone(member, drawElement(random, timeZones))
		uploadSamples(t, member, samples...)
	}

	total := 0
	for _, stepCount := range getStepCounts(member) {
		total += stepCount
	}
	assert.Equal(t, 24_000, total)
}

func TestSleepStaysOnItsDateAfterAMove(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	uploadSamples(t, member, newBandSleep("01-12 23:00", "01-13 07:00", 1))

	changeTimeZone(member, "America/New_York")
	uploadSamples(t, member, newBandSleep("01-13 02:00", "01-13 03:00", 0))

	days := listActivityDays(member, "2027-01-12", "2027-01-13")
	assert.Nil(t, days[0].SleepMinutes)
	assert.Equal(t, new(420), days[1].SleepMinutes)
}

func TestMovingWestDoesNotReopenAClaimedPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	mission := createMission(server.CreateOperator(), "steps", "daily", 7000, 100)
	steps := newBandSteps("01-13 09:00", "01-13 10:00", 7200)
	uploadSamples(t, member, steps)
	postClaim(member, mission, "2027-01-13").RequireStatus(200)

	changeTimeZone(member, "America/New_York")
	uploadSamples(t, member, steps, newHealthStoreSteps("01-13 09:00", "01-13 10:00", 7300))
	postClaim(member, mission, "2027-01-12").RequireError(409, "mission_not_completed")

	server.Clock.Advance(3 * time.Hour)
	assert.Equal(t, []string{"2027-01-13 7200/7000 claimed"}, describeMissions(member))
	postClaim(member, mission, "2027-01-13").RequireError(409, "mission_already_claimed")
}

func TestMovingWestKeepsACompletedPeriodClaimable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	mission := createMission(server.CreateOperator(), "steps", "daily", 7000, 100)
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 7200))

	changeTimeZone(member, "America/New_York")

	assert.Equal(t, []string{"2027-01-12 0/7000 open", "2027-01-13 7200/7000 completed"}, describeMissions(member))
	postClaim(member, mission, "2027-01-13").RequireStatus(200)
}

func TestMovingEastDoesNotCountClaimedStepsTowardTheNextDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createNewYorkMember(server)
	mission := createMission(server.CreateOperator(), "steps", "daily", 7000, 100)
	steps := newBandSteps("01-13 09:00", "01-13 10:00", 7200)
	uploadSamples(t, member, steps)
	postClaim(member, mission, "2027-01-12").RequireStatus(200)

	changeTimeZone(member, "Asia/Seoul")
	uploadSamples(t, member, steps, newHealthStoreSteps("01-13 09:00", "01-13 10:00", 7300))

	assert.Equal(t, []string{"2027-01-13 0/7000 open"}, describeMissions(member))
}

func TestAClaimBeforeAndAfterNewYorksClockChangePaysOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	claimTime := parseLocalTime("America/New_York", "2026-11-01 00:30")
	server.Clock.Set(claimTime)
	member := createNewYorkMember(server)
	mission := createMission(server.CreateOperator(), "water", "daily", 1, 50)
	postWaterTap(member, claimTime).RequireStatus(200)
	postClaim(member, mission, "2026-11-01").RequireStatus(200)

	// 23:45 on the same 25-hour day.
	server.Clock.Advance(24*time.Hour + 15*time.Minute)
	postWaterTap(member, server.Clock.Now()).RequireStatus(200)

	assert.Equal(t, []string{"2026-11-01 2/1 claimed"}, describeMissions(member))
	postClaim(member, mission, "2026-11-01").RequireError(409, "mission_already_claimed")
	assert.Len(t, getLedger(member).Items, 1)
}

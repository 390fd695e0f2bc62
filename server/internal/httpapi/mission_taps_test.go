package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func TestAWaterTapCountsTowardEveryActiveWaterMission(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	createMission(operator, "water", "daily", 1, 50)
	createMission(operator, "custom", "daily", 3, 50)
	createMission(operator, "water", "weekly", 40, 200)
	tap := newTap(apitest.StartTime)

	list := apitest.Decode[httpapi.MissionList](member.Post("/water-taps", tap))

	assert.Equal(t, 1, list.WaterTapCount)
	assert.Equal(t, []uuid.UUID{tap["id"].(uuid.UUID)}, list.CountedTapIds)
	assert.Equal(t, []string{"2027-01-13 1/1 completed", "2027-01-13 0/3 open", "2027-01-11 1/40 open"}, describeMissions(member))
}

func TestAQueuedWaterTapCountsOnTheDayOfTappedAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	createMission(server.CreateOperator(), "water", "daily", 1, 50)
	server.Clock.Set(parseSeoulTime("01-14 00:05"))

	list := apitest.Decode[httpapi.MissionList](postWaterTap(member, parseSeoulTime("01-13 23:59")))

	assert.Equal(t, 0, list.WaterTapCount)
	assert.Equal(t, []string{"2027-01-14 0/1 open", "2027-01-13 1/1 completed"}, describeMissions(member))
}

func TestTwoWaterTapsRetriedAfterLostResponsesAddTwo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	createMission(server.CreateOperator(), "water", "daily", 8, 50)
	first, second := newTap(apitest.StartTime), newTap(apitest.StartTime)

	for _, tap := range []apitest.JSON{first, second, first, second} {
		member.Post("/water-taps", tap).RequireStatus(200)
	}

	assert.Equal(t, []string{"2027-01-13 2/8 open"}, describeMissions(member))
}

func TestThe21stWaterTapIsRefusedAndLaterSamplesUpload(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	for range 20 {
		postWaterTap(member, apitest.StartTime).RequireStatus(200)
	}

	postWaterTap(member, apitest.StartTime).RequireError(409, "water_limit_reached")
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 700))

	assert.Equal(t, 20, getMissionList(member).WaterTapCount)
	assert.Equal(t, map[string]int{"01-13": 700}, getStepCounts(member))
}

func TestTheWaterLimitDoesNotApplyToARetryOrAnotherDay(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	var lastTap apitest.JSON
	for range 20 {
		lastTap = newTap(apitest.StartTime)
		member.Post("/water-taps", lastTap).RequireStatus(200)
	}

	member.Post("/water-taps", lastTap).RequireStatus(200)
	postWaterTap(member, parseSeoulTime("01-12 23:59")).RequireStatus(200)
}

func TestFortyConcurrentWaterTapsLeaveTwenty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	createMission(server.CreateOperator(), "water", "daily", 8, 50)

	responses := apitest.SendConcurrently(40, func(int) *apitest.Response { return postWaterTap(member, apitest.StartTime) })

	assert.Equal(t, map[string]int{"": 20, "water_limit_reached": 20}, countErrorCodes(responses))
	assert.Equal(t, []string{"2027-01-13 20/8 completed"}, describeMissions(member))
}

func TestATapMayBeSevenDaysOldOrTenMinutesAhead(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	oldest, newest := apitest.StartTime.Add(-7*24*time.Hour), apitest.StartTime.Add(10*time.Minute)

	postWaterTap(member, oldest).RequireStatus(200)
	postWaterTap(member, newest).RequireStatus(200)
	postWaterTap(member, oldest.Add(-time.Second)).RequireError(422, "value_out_of_range")
	postWaterTap(member, newest.Add(time.Second)).RequireError(422, "value_out_of_range")
}

func TestACheckInAdvancesOnlyItsMissionAndARetryCountsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	mission := createMission(operator, "custom", "daily", 3, 50)
	createMission(operator, "custom", "daily", 5, 50)
	createMission(operator, "water", "daily", 8, 50)
	tap := newTap(apitest.StartTime)

	postCheckIn(member, mission, tap).RequireStatus(200)
	postCheckIn(member, mission, tap).RequireStatus(200)

	assert.Equal(t, []string{"2027-01-13 1/3 open", "2027-01-13 0/5 open", "2027-01-13 0/8 open"}, describeMissions(member))
	assert.Equal(t, []uuid.UUID{tap["id"].(uuid.UUID)}, getMissionList(member).CountedTapIds)
}

func TestCheckInsStopAtTheTarget(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	mission := createMission(server.CreateOperator(), "custom", "weekly", 3, 50)

	responses := apitest.SendConcurrently(6, func(int) *apitest.Response { return postCheckIn(member, mission, newTap(apitest.StartTime)) })

	assert.Equal(t, map[int]int{200: 6}, apitest.CountStatuses(responses))
	assert.Equal(t, []string{"2027-01-11 3/3 completed"}, describeMissions(member))
}

func TestACheckInNeedsAnActiveCustomMission(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	steps, inactive := createMission(operator, "steps", "daily", 1, 50), createMission(operator, "custom", "daily", 1, 50)
	patchMission(operator, inactive, apitest.JSON{"active": false}).RequireStatus(200)

	postCheckIn(member, steps, newTap(apitest.StartTime)).RequireError(400, "request_invalid")
	postCheckIn(member, inactive, newTap(apitest.StartTime)).RequireError(404, "not_found")
}

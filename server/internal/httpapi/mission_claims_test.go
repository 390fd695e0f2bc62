package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

// completeStepMission creates a daily mission of 7,000 steps and 100 points, and syncs 7,200 steps.
func completeStepMission(t *testing.T, operator, member *apitest.Client) httpapi.OperatorMission {
	t.Helper()
	mission := createMission(operator, "steps", "daily", 7000, 100)
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 7200))
	return mission
}

func TestAClaimAddsThePointsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	mission := completeStepMission(t, server.CreateOperator(), member)

	result := apitest.Decode[httpapi.PointsBalance](postClaim(member, mission, "2027-01-13"))
	postClaim(member, mission, "2027-01-13").RequireError(409, "mission_already_claimed")

	assert.Equal(t, 100, result.PointsBalance)
	assert.Equal(t, []string{"mission +100"}, describeLedger(member))
	assert.Equal(t, []string{"2027-01-13 7200/7000 claimed"}, describeMissions(member))
}

func TestAClaimNeedsTheMembersOwnCompletedPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	mission := completeStepMission(t, server.CreateOperator(), member)

	postClaim(server.CreateMember(), mission, "2027-01-13").RequireError(409, "mission_not_completed")
	postClaim(member, mission, "2027-01-14").RequireError(409, "mission_not_completed")
	postClaim(member, httpapi.OperatorMission{ID: uuid.New()}, "2027-01-13").RequireError(404, "not_found")
}

func TestAWeeklyMissionIsClaimedByItsMondayOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 7200))
	mission := createMission(server.CreateOperator(), "steps", "weekly", 7000, 100)

	postClaim(member, mission, "2027-01-12").RequireError(409, "mission_not_completed")
	postClaim(member, mission, "2027-01-11").RequireStatus(200)
}

func TestAClaimExpiresSevenDaysAfterItsPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	punctualMember, lateMember := server.CreateMember(), server.CreateMember()
	mission := completeStepMission(t, server.CreateOperator(), punctualMember)
	uploadSamples(t, lateMember, newBandSteps("01-13 09:00", "01-13 10:00", 7200))

	server.Clock.Set(parseSeoulTime("01-20 23:59"))
	postClaim(punctualMember, mission, "2027-01-13").RequireStatus(200)
	server.Clock.Advance(time.Minute)

	postClaim(lateMember, mission, "2027-01-13").RequireError(409, "claim_expired")
	assert.Equal(t, []string{"2027-01-21 0/7000 open"}, describeMissions(lateMember))
}

func TestACompletedPeriodKeepsItsPointsAfterAnEditAndDeactivation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	mission := completeStepMission(t, operator, member)

	patchMission(operator, mission, apitest.JSON{"target": 10_000, "points": 5, "active": false}).RequireStatus(200)

	assert.Equal(t, []string{"2027-01-13 7200/7000 completed"}, describeMissions(member))
	assert.Equal(t, 100, apitest.Decode[httpapi.PointsBalance](postClaim(member, mission, "2027-01-13")).PointsBalance)
}

package httpapi_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func TestAMissionDeactivatedBeforeTheMembersNextRequestIsStillCompleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 7200))
	mission := createMission(operator, "steps", "daily", 7000, 100)

	patchMission(operator, mission, apitest.JSON{"active": false}).RequireStatus(200)

	assert.Equal(t, []string{"2027-01-13 7200/7000 completed"}, describeMissions(member))
}

func TestAMissionEditedBeforeTheMembersNextRequestPaysItsEarlierPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	postWaterTap(member, apitest.StartTime).RequireStatus(200)
	mission := createMission(operator, "water", "daily", 1, 100)

	patchMission(operator, mission, apitest.JSON{"target": 8, "points": 5}).RequireStatus(200)

	postClaim(member, mission, "2027-01-13").RequireStatus(200)
	assert.Equal(t, []string{"mission +100"}, describeLedger(member))
}

func TestStepsSyncedAfterAnEditDoNotCountTowardTheEarlierTarget(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	mission := createMission(operator, "steps", "daily", 700, 100)
	patchMission(operator, mission, apitest.JSON{"target": 7000}).RequireStatus(200)

	uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", 3000))

	assert.Equal(t, []string{"2027-01-13 3000/7000 open"}, describeMissions(member))
}

func TestALateSyncIsEvaluatedAgainstTheMissionAtTheEndOfItsPeriod(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		patch     apitest.JSON
		stepCount float64
		expected  []string
	}{
		"higher target": {apitest.JSON{"target": 10_000}, 7200, []string{"2027-01-14 0/10000 open", "2027-01-13 7200/7000 completed"}},
		"lower target":  {apitest.JSON{"target": 5000}, 6000, []string{"2027-01-14 0/5000 open"}},
		"deactivation":  {apitest.JSON{"active": false}, 7200, []string{"2027-01-13 7200/7000 completed"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			member, operator := server.CreateMember(), server.CreateOperator()
			mission := createMission(operator, "steps", "daily", 7000, 100)
			server.Clock.Advance(24 * time.Hour)
			patchMission(operator, mission, testCase.patch).RequireStatus(200)

			uploadSamples(t, member, newBandSteps("01-13 09:00", "01-13 10:00", testCase.stepCount))

			assert.Equal(t, testCase.expected, describeMissions(member))
		})
	}
}

func TestALateSyncDoesNotCompleteAPeriodInWhichTheMissionWasInactive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	mission := createMission(operator, "steps", "daily", 7000, 100)
	patchMission(operator, mission, apitest.JSON{"active": false}).RequireStatus(200)
	server.Clock.Advance(48 * time.Hour)
	patchMission(operator, mission, apitest.JSON{"active": true}).RequireStatus(200)

	uploadSamples(t, member, newBandSteps("01-14 09:00", "01-14 10:00", 7200))

	assert.Equal(t, []string{"2027-01-15 0/7000 open"}, describeMissions(member))
}

func TestAQueuedCheckInCountsWhenTheMissionWasDeactivatedAfterItsPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	mission := createMission(operator, "custom", "daily", 1, 100)
	server.Clock.Advance(24 * time.Hour)
	patchMission(operator, mission, apitest.JSON{"active": false}).RequireStatus(200)

	postCheckIn(member, mission, newTap(apitest.StartTime)).RequireStatus(200)

	assert.Equal(t, []string{"2027-01-13 1/1 completed"}, describeMissions(member))
}

func TestMissionResultsDoNotDependOnWhenTheMemberReadsThem(t *testing.T) {
	t.Parallel()
	for seed := range uint64(4) {
		random := rand.New(rand.NewPCG(seed, 0))
		server := apitest.NewServer(t)
		pollingMember, idleMember, operator := server.CreateMember(), server.CreateMember(), server.CreateOperator()
		missions := []httpapi.OperatorMission{
			createMission(operator, "steps", "daily", 9000, 10),
			createMission(operator, "steps", "weekly", 9000, 10),
		}
		for range 12 {
			server.Clock.Advance(time.Duration(1+random.IntN(12)) * time.Hour)
			start := server.Clock.Now().Add(-time.Duration(1+random.IntN(30)) * time.Hour)
			sample := newSample("steps", "band", start, start.Add(time.Hour), float64(random.IntN(3000)))
			uploadSamples(t, pollingMember, sample)
			uploadSamples(t, idleMember, sample)
			for range 3 {
				server.Clock.Advance(time.Duration(1+random.IntN(3)) * time.Hour)
				patch := apitest.JSON{"target": 1000 + random.IntN(12_000), "points": 1 + random.IntN(100), "active": random.IntN(3) > 0}
				patchMission(operator, missions[random.IntN(2)], patch).RequireStatus(200)
				getMissionList(pollingMember)
			}
		}

		assert.Equal(t, getMissionList(pollingMember), getMissionList(idleMember), "seed %d", seed)
	}
}

package httpapi_test

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

const initialGiftStock = 6

func TestRandomOperationsKeepBalancesAndStockConsistent(t *testing.T) {
	t.Parallel()
	for seed := range uint64(3) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			server := apitest.NewServer(t)
			generator := newOperationGenerator(server, seed)

			for range 80 {
				operations := make([]func() *apitest.Response, 4)
				for index := range operations {
					operations[index] = generator.generateOperation()
				}
				for _, response := range apitest.SendConcurrently(4, func(index int) *apitest.Response { return operations[index]() }) {
					require.Contains(t, []int{200, 404, 409}, response.Status, "body: %s", response.Body)
				}
				requireConsistentPoints(t, server)
				server.Clock.Advance(time.Duration(generator.random.IntN(120)) * time.Minute)
			}

			var reasons []string
			require.NoError(t, server.DB.Raw(`SELECT DISTINCT reason FROM point_entries`).Scan(&reasons).Error)
			assert.ElementsMatch(t, []string{"mission", "redemption", "refund"}, reasons)
		})
	}
}

func requireConsistentPoints(t *testing.T, server *apitest.Server) {
	t.Helper()
	var violations []string
	require.NoError(t, server.DB.Raw(`
		SELECT 'balance differs from the ledger of user ' || id FROM users
		WHERE points_balance <> (SELECT COALESCE(sum(delta), 0) FROM point_entries WHERE user_id = users.id)
		UNION ALL
		SELECT 'stock differs from the redemptions of gift ' || id FROM gifts
		WHERE stock <> ? - (SELECT count(*) FROM redemptions WHERE gift_id = gifts.id AND status <> 'cancelled')
		UNION ALL
		SELECT 'ledger differs from the claims and redemptions of user ' || id FROM users
		WHERE points_balance <>
			(SELECT COALESCE(sum(points), 0) FROM mission_progress WHERE user_id = users.id AND status = 'claimed') -
			(SELECT COALESCE(sum(cost), 0) FROM redemptions WHERE user_id = users.id AND status <> 'cancelled')`,
		initialGiftStock).Scan(&violations).Error)
	require.Empty(t, violations)
}

// operationGenerator draws requests from a seeded source, before they are sent concurrently.
type operationGenerator struct {
	server      *apitest.Server
	random      *rand.Rand
	operator    *apitest.Client
	members     []*apitest.Client
	missions    []httpapi.OperatorMission
	gifts       []httpapi.Gift
	redemptions []generatedRedemption
}

type generatedRedemption struct {
	member *apitest.Client
	body   apitest.JSON
}

func newOperationGenerator(server *apitest.Server, seed uint64) *operationGenerator {
	operator := server.CreateOperator()
	return &operationGenerator{
		server:   server,
		random:   rand.New(rand.NewPCG(seed, 0)),
		operator: operator,
		members:  createMembersWithPoints(server, 2, 500),
		missions: []httpapi.OperatorMission{
			createMission(operator, "custom", "daily", 1, 70),
			createMission(operator, "water", "daily", 2, 50),
			createMission(operator, "steps", "daily", 5000, 100),
			createMission(operator, "steps", "weekly", 20_000, 300),
		},
		gifts: []httpapi.Gift{createGift(operator, "Coffee", 100, initialGiftStock), createGift(operator, "Ticket", 250, initialGiftStock)},
	}
}

func (g *operationGenerator) generateOperation() func() *apitest.Response {
	now := g.server.Clock.Now()
	member, mission := drawElement(g.random, g.members), drawElement(g.random, g.missions)
	gift, amount := drawElement(g.random, g.gifts), 1+g.random.IntN(2)
	if len(g.redemptions) == 0 || g.random.IntN(5) == 0 {
		redemption := generatedRedemption{member, newRedemptionBody(gift)}
		g.redemptions = append(g.redemptions, redemption)
		return func() *apitest.Response { return member.Post("/redemptions", redemption.body) }
	}
	earlier := drawElement(g.random, g.redemptions)
	earlierID := earlier.body["id"].(uuid.UUID)
	claimMission := func() *apitest.Response {
		if mission.Period == httpapi.MissionPeriodWeekly {
			return postClaim(member, mission, "2027-01-11")
		}
		return postClaim(member, mission, now.Format(time.DateOnly))
	}
	return drawElement(g.random, []func() *apitest.Response{
		claimMission, claimMission, claimMission,
		func() *apitest.Response { return postWaterTap(member, now) },
		func() *apitest.Response { return postCheckIn(member, g.missions[0], newTap(now)) },
		func() *apitest.Response {
			return postSamples(member, newSample("steps", "band", now.Add(-time.Hour), now, float64(3000*amount)))
		},
		func() *apitest.Response { return earlier.member.Post("/redemptions", earlier.body) },
		func() *apitest.Response { return postCancellation(earlier.member, earlierID) },
		func() *apitest.Response { return postOperatorCancellation(g.operator, earlierID) },
		func() *apitest.Response { return postFulfillment(g.operator, earlierID, "CODE") },
		func() *apitest.Response {
			return patchMission(g.operator, mission, apitest.JSON{"points": 40 * amount})
		},
		func() *apitest.Response { return patchGift(g.operator, gift, apitest.JSON{"cost": gift.Cost * amount}) },
	})
}

func drawElement[T any](random *rand.Rand, elements []T) T {
	return elements[random.IntN(len(elements))]
}

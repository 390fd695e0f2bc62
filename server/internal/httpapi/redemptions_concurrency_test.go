package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func TestTwentyMembersRacingForTheLastGiftGetOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	members, operator := createMembersWithPoints(server, 20, 1000), server.CreateOperator()
	gift := createGift(operator, "Coffee", 300, 1)

	responses := apitest.SendConcurrently(20, func(index int) *apitest.Response { return postRedemption(members[index], gift) })

	assert.Equal(t, map[string]int{"": 1, "gift_out_of_stock": 19}, countErrorCodes(responses))
	assert.Equal(t, map[string]int{"Coffee": 0}, getGiftStocks(operator))
	assert.Equal(t, 1, server.CountRows("redemptions"))
}

func TestParallelRedemptionsNeverOverdraw(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()
	gifts := []httpapi.Gift{createGift(operator, "Coffee", 300, 50), createGift(operator, "Tea", 300, 50)}

	responses := apitest.SendConcurrently(20, func(index int) *apitest.Response { return postRedemption(member, gifts[index%2]) })

	assert.Equal(t, map[string]int{"": 3, "balance_insufficient": 17}, countErrorCodes(responses))
	assert.Equal(t, 100, getLedger(member).PointsBalance)
}

func TestARetryThatOverlapsTheTimedOutRedemptionIsChargedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()
	body := newRedemptionBody(createGift(operator, "Coffee", 300, 5))

	responses := apitest.SendConcurrently(10, func(int) *apitest.Response { return member.Post("/redemptions", body) })

	assert.Equal(t, map[int]int{200: 10}, apitest.CountStatuses(responses))
	assert.Equal(t, []string{"redemption -300", "mission +1000"}, describeLedger(member))
	assert.Equal(t, map[string]int{"Coffee": 4}, getGiftStocks(operator))
}

func TestCancelRacingFulfilHasOneWinner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateOperator()
	gift := createGift(operator, "Coffee", 300, 10)
	expectedBalances := map[httpapi.RedemptionStatus]int{"cancelled": 1000, "fulfilled": 700}

	for _, member := range createMembersWithPoints(server, 10, 1000) {
		id := redeemGift(member, gift).ID
		requests := []func() *apitest.Response{
			func() *apitest.Response { return postCancellation(member, id) },
			func() *apitest.Response { return postOperatorCancellation(operator, id) },
			func() *apitest.Response { return postFulfillment(operator, id, "CODE-1") },
		}

		responses := apitest.SendConcurrently(3, func(index int) *apitest.Response { return requests[index]() })

		require.Equal(t, map[string]int{"": 1, "redemption_not_pending": 2}, countErrorCodes(responses))
		status := apitest.Decode[httpapi.Redemption](member.Get("/redemptions/" + id.String())).Status
		assert.Equal(t, expectedBalances[status], getLedger(member).PointsBalance)
	}
}

func TestConcurrentAccountDeletionsRestoreSharedGiftsWithoutDeadlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	members, operator := createMembersWithPoints(server, 8, 1000), server.CreateOperator()
	gifts := []httpapi.Gift{createGift(operator, "Coffee", 100, 8), createGift(operator, "Tea", 100, 8)}
	for index, member := range members {
		redeemGift(member, gifts[index%2])
		redeemGift(member, gifts[1-index%2])
	}

	responses := apitest.SendConcurrently(8, func(index int) *apitest.Response { return members[index].Delete("/me") })

	assert.Equal(t, map[int]int{204: 8}, apitest.CountStatuses(responses))
	assert.Equal(t, map[string]int{"Coffee": 8, "Tea": 8}, getGiftStocks(operator))
}

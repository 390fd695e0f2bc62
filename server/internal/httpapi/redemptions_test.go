package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func TestRedeemingDeductsPointsAndStock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()

	redemption := redeemGift(member, createGift(operator, "Coffee", 1000, 5))

	assert.Equal(t, httpapi.RedemptionStatusRequested, redemption.Status)
	assert.Equal(t, redemption, apitest.Decode[httpapi.Redemption](member.Get("/redemptions/"+redemption.ID.String())))
	assert.Equal(t, []string{"redemption -1000", "mission +1000"}, describeLedger(member))
	assert.Equal(t, 0, getLedger(member).PointsBalance)
	assert.Equal(t, map[string]int{"Coffee": 4}, getGiftStocks(operator))
}

func TestARefusedRedemptionChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 500), server.CreateOperator()
	repriced, inactive := createGift(operator, "Repriced", 100, 1), createGift(operator, "Inactive", 100, 1)
	patchGift(operator, repriced, apitest.JSON{"cost": 200}).RequireStatus(200)
	patchGift(operator, inactive, apitest.JSON{"active": false}).RequireStatus(200)

	postRedemption(member, createGift(operator, "Expensive", 1000, 1)).RequireError(409, "balance_insufficient")
	postRedemption(member, createGift(operator, "Sold out", 100, 0)).RequireError(409, "gift_out_of_stock")
	postRedemption(member, repriced).RequireError(409, "gift_cost_changed")
	postRedemption(member, inactive).RequireError(404, "not_found")

	assert.Equal(t, 500, getLedger(member).PointsBalance)
	assert.Equal(t, map[string]int{"Expensive": 1, "Sold out": 0, "Repriced": 1, "Inactive": 1}, getGiftStocks(operator))
}

func TestARetriedRedemptionSucceedsAlthoughItTookTheLastGiftAndPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createMemberWithPoints(server, 1000)
	body := newRedemptionBody(createGift(server.CreateOperator(), "Coffee", 1000, 1))
	first := apitest.Decode[httpapi.Redemption](member.Post("/redemptions", body))
	server.Clock.Advance(15 * time.Second)

	assert.Equal(t, first, apitest.Decode[httpapi.Redemption](member.Post("/redemptions", body)))
}

func TestCancellingRefundsThePaidCostOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()
	gift := createGift(operator, "Coffee", 300, 1)
	redemption := redeemGift(member, gift)
	patchGift(operator, gift, apitest.JSON{"cost": 900}).RequireStatus(200)

	cancelled := apitest.Decode[httpapi.Redemption](postCancellation(member, redemption.ID))
	postCancellation(member, redemption.ID).RequireError(409, "redemption_not_pending")

	assert.Equal(t, httpapi.RedemptionStatusCancelled, cancelled.Status)
	assert.Equal(t, []string{"refund +300", "redemption -300", "mission +1000"}, describeLedger(member))
	assert.Equal(t, map[string]int{"Coffee": 1}, getGiftStocks(operator))
}

func TestRedemptionsAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createMemberWithPoints(server, 1000)
	gift := createGift(server.CreateOperator(), "Coffee", 300, 5)
	older := redeemGift(member, gift)
	server.Clock.Advance(time.Minute)
	newer := redeemGift(member, gift)

	first := apitest.Decode[httpapi.RedemptionList](member.Get("/redemptions?limit=1"))
	require.NotNil(t, first.NextCursor)
	second := apitest.Decode[httpapi.RedemptionList](member.Get("/redemptions?cursor=" + *first.NextCursor))

	assert.Equal(t, []httpapi.Redemption{newer}, first.Items)
	assert.Equal(t, []httpapi.Redemption{older}, second.Items)
}

func TestAnotherMembersRedemptionIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	members := createMembersWithPoints(server, 2, 1000)
	owner, other := members[0], members[1]
	body := newRedemptionBody(createGift(server.CreateOperator(), "Coffee", 300, 5))
	redemption := apitest.Decode[httpapi.Redemption](owner.Post("/redemptions", body))

	other.Get("/redemptions/"+redemption.ID.String()).RequireError(404, "not_found")
	postCancellation(other, redemption.ID).RequireError(404, "not_found")
	other.Post("/redemptions", body).RequireError(404, "not_found")

	assert.Empty(t, apitest.Decode[httpapi.RedemptionList](other.Get("/redemptions")).Items)
	assert.Equal(t, 1000, getLedger(other).PointsBalance)
}

func TestAccountDeletionRestoresTheStockOfRequestedRedemptionsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()
	gift := createGift(operator, "Coffee", 100, 10)
	redeemGift(member, gift)
	redeemGift(member, gift)
	postCancellation(member, redeemGift(member, gift).ID).RequireStatus(200)
	postFulfillment(operator, redeemGift(member, gift).ID, "CODE-1").RequireStatus(200)

	member.Delete("/me").RequireStatus(204)

	assert.Equal(t, map[string]int{"Coffee": 9}, getGiftStocks(operator))
	assert.Equal(t, 0, server.CountRows("redemptions"))
}

package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func TestAnOperatorsCancellationRefundsPointsAndStock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()
	redemption := redeemGift(member, createGift(operator, "Coffee", 300, 1))

	cancelled := apitest.Decode[httpapi.OperatorRedemption](postOperatorCancellation(operator, redemption.ID))

	assert.Equal(t, member.User.MemberNo, cancelled.MemberNo)
	assert.Equal(t, []string{"refund +300", "redemption -300", "mission +1000"}, describeLedger(member))
	assert.Equal(t, 1000, getLedger(member).PointsBalance)
	assert.Equal(t, map[string]int{"Coffee": 1}, getGiftStocks(operator))
}

func TestFulfillingShowsTheNoteToTheMemberAndIsFinal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()
	redemption := redeemGift(member, createGift(operator, "Coffee", 300, 1))

	postFulfillment(operator, redemption.ID, " CODE-1 ").RequireStatus(200)
	postFulfillment(operator, redemption.ID, "CODE-2").RequireError(409, "redemption_not_pending")
	postCancellation(member, redemption.ID).RequireError(409, "redemption_not_pending")

	fulfilled := apitest.Decode[httpapi.Redemption](member.Get("/redemptions/" + redemption.ID.String()))
	assert.Equal(t, httpapi.RedemptionStatusFulfilled, fulfilled.Status)
	assert.Equal(t, new("CODE-1"), fulfilled.FulfillmentNote)
	assert.Equal(t, new(apitest.StartTime), fulfilled.FulfilledAt)
}

func TestFulfillingNeedsANoteAndAKnownRedemption(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()
	redemption := redeemGift(member, createGift(operator, "Coffee", 300, 1))

	postFulfillment(operator, redemption.ID, "  ").RequireError(400, "request_invalid")
	postFulfillment(operator, uuid.New(), "CODE-1").RequireError(404, "not_found")
}

func TestFulfillingAndCancellingStoreAnEventForTheMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()
	gift := createGift(operator, "Coffee", 300, 5)
	fulfilled, cancelled := redeemGift(member, gift), redeemGift(member, gift)

	postFulfillment(operator, fulfilled.ID, "CODE-1").RequireStatus(200)
	postOperatorCancellation(operator, cancelled.ID).RequireStatus(200)

	var refIDs []uuid.UUID
	require.NoError(t, server.DB.Table("events").Where("user_id = ? AND type = 'redemption.updated'", member.User.ID).
		Order("sequence_number").Pluck("ref_id", &refIDs).Error)
	assert.Equal(t, []uuid.UUID{fulfilled.ID, cancelled.ID}, refIDs)
}

func TestOperatorRedemptionsAreFilteredAndOrdered(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	members, operator := createMembersWithPoints(server, 3, 1000), server.CreateOperator()
	var ids []uuid.UUID
	for index, name := range []string{"Coffee", "Ticket", "Towel"} {
		ids = append(ids, redeemGift(members[index], createGift(operator, name, 300, 1)).ID)
		server.Clock.Advance(time.Minute)
	}
	postFulfillment(operator, ids[1], "CODE-1").RequireStatus(200)

	for query, expected := range map[string][]string{
		"":                                  {"Towel", "Ticket", "Coffee"},
		"status=requested":                  {"Coffee", "Towel"},
		"status=fulfilled":                  {"Ticket"},
		"status=requested&query=t":          {"Towel"},
		"query=" + members[0].User.MemberNo: {"Coffee"},
	} {
		var names []string
		for _, item := range apitest.Decode[httpapi.OperatorRedemptionList](operator.Get("/operator/redemptions?" + query)).Items {
			names = append(names, item.GiftName.En)
		}
		assert.Equal(t, expected, names, query)
	}
}

func TestEveryMissionGiftAndRedemptionWriteOfAnOperatorIsAudited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()

	patchMission(operator, createMission(operator, "steps", "daily", 7000, 100), apitest.JSON{"points": 50}).RequireStatus(200)
	gift := createGift(operator, "Coffee", 300, 5)
	patchGift(operator, gift, apitest.JSON{"stockDelta": 1}).RequireStatus(200)
	postFulfillment(operator, redeemGift(member, gift).ID, "CODE-1").RequireStatus(200)
	postOperatorCancellation(operator, redeemGift(member, gift).ID).RequireStatus(200)

	var entries []string
	require.NoError(t, server.DB.Raw(`SELECT action || ' ' || target_name_en FROM audit_entries WHERE operator_id = ? ORDER BY id`,
		operator.User.ID).Scan(&entries).Error)
	assert.Equal(t, []string{
		"mission.created Mission", "mission.updated Mission", "gift.created Coffee", "gift.updated Coffee",
		"redemption.fulfilled Coffee", "redemption.cancelled Coffee",
	}, entries)
}

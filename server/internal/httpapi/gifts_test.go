package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func TestMembersSeeActiveGiftsCheapestFirstAcrossPages(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()
	ticket, coffee, tea := createGift(operator, "Ticket", 6000, 1), createGift(operator, "Coffee", 1500, 0), createGift(operator, "Tea", 1500, 1)
	patchGift(operator, createGift(operator, "Retired", 100, 1), apitest.JSON{"active": false}).RequireStatus(200)

	first := apitest.Decode[httpapi.GiftList](member.Get("/gifts?limit=1"))
	require.NotNil(t, first.NextCursor)
	second := apitest.Decode[httpapi.GiftList](member.Get("/gifts?cursor=" + *first.NextCursor))

	assert.Equal(t, []httpapi.Gift{coffee}, first.Items)
	assert.Equal(t, httpapi.GiftList{Items: []httpapi.Gift{tea, ticket}}, second)
}

func TestOperatorsFindAGiftThatWasCreatedInactive(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).CreateOperator()
	createGift(operator, "Ticket", 6000, 1)
	operator.Post("/operator/gifts", apitest.JSON{
		"name": apitest.JSON{"ko": "커피", "en": "Coffee"}, "category": "cafe", "cost": 1500, "stock": 0, "active": false,
	}).RequireStatus(201)

	gifts := apitest.Decode[httpapi.GiftList](operator.Get("/operator/gifts?query=COFF")).Items

	require.Len(t, gifts, 1)
	assert.False(t, gifts[0].Active)
}

func TestStockDeltaMayReachZeroButNotGoBelow(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).CreateOperator()
	gift := createGift(operator, "Coffee", 1500, 3)

	refusal := patchGift(operator, gift, apitest.JSON{"stockDelta": -4}).RequireError(422, "value_out_of_range")
	patchGift(operator, gift, apitest.JSON{"stockDelta": -3}).RequireStatus(200)

	assert.Equal(t, "stockDelta", refusal.Field)
	assert.Equal(t, map[string]int{"Coffee": 0}, getGiftStocks(operator))
}

func TestAGiftEditDoesNotOverwriteConcurrentRedemptions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := createMemberWithPoints(server, 1000), server.CreateOperator()
	gift := createGift(operator, "Coffee", 100, 10)

	responses := apitest.SendConcurrently(20, func(index int) *apitest.Response {
		if index%2 == 0 {
			return postRedemption(member, gift)
		}
		return patchGift(operator, gift, apitest.JSON{"stockDelta": 3, "category": "store"})
	})

	assert.Equal(t, map[int]int{200: 20}, apitest.CountStatuses(responses))
	assert.Equal(t, map[string]int{"Coffee": 30}, getGiftStocks(operator))
}

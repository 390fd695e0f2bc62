package httpapi_test

import (
	"fmt"

	"github.com/google/uuid"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

// createMembersWithPoints returns members who have each claimed one mission worth points.
func createMembersWithPoints(server *apitest.Server, memberCount, points int) []*apitest.Client {
	mission := createMission(server.CreateOperator(), "custom", "daily", 1, points)
	members := make([]*apitest.Client, memberCount)
	for index := range members {
		members[index] = server.CreateMember()
		list := apitest.Decode[httpapi.MissionList](postCheckIn(members[index], mission, newTap(server.Clock.Now())))
		postClaim(members[index], mission, list.Date.String()).RequireStatus(200)
	}
	return members
}

func createMemberWithPoints(server *apitest.Server, points int) *apitest.Client {
	return createMembersWithPoints(server, 1, points)[0]
}

func createGift(operator *apitest.Client, name string, cost, stock int) httpapi.Gift {
	return apitest.Decode[httpapi.Gift](operator.Post("/operator/gifts", apitest.JSON{
		"name": apitest.JSON{"ko": "선물", "en": name}, "category": "cafe", "cost": cost, "stock": stock, "active": true,
	}))
}

func patchGift(operator *apitest.Client, gift httpapi.Gift, patch apitest.JSON) *apitest.Response {
	return operator.Patch("/operator/gifts/"+gift.ID.String(), patch)
}

// getGiftStocks returns the stock of each gift by its English name.
func getGiftStocks(operator *apitest.Client) map[string]int {
	stocks := map[string]int{}
	for _, gift := range apitest.Decode[httpapi.GiftList](operator.Get("/operator/gifts")).Items {
		stocks[gift.Name.En] = gift.Stock
	}
	return stocks
}

func newRedemptionBody(gift httpapi.Gift) apitest.JSON {
	return apitest.JSON{"id": uuid.New(), "giftId": gift.ID, "expectedCost": gift.Cost}
}

func postRedemption(member *apitest.Client, gift httpapi.Gift) *apitest.Response {
	return member.Post("/redemptions", newRedemptionBody(gift))
}

func redeemGift(member *apitest.Client, gift httpapi.Gift) httpapi.Redemption {
	return apitest.Decode[httpapi.Redemption](postRedemption(member, gift))
}

func postCancellation(member *apitest.Client, redemptionID uuid.UUID) *apitest.Response {
	return member.Post("/redemptions/"+redemptionID.String()+"/cancel", nil)
}

func postOperatorCancellation(operator *apitest.Client, redemptionID uuid.UUID) *apitest.Response {
	return operator.Post("/operator/redemptions/"+redemptionID.String()+"/cancel", nil)
}

func postFulfillment(operator *apitest.Client, redemptionID uuid.UUID, note string) *apitest.Response {
	return operator.Post("/operator/redemptions/"+redemptionID.String()+"/fulfill", apitest.JSON{"fulfillmentNote": note})
}

func getLedger(member *apitest.Client) httpapi.PointEntryList {
	return apitest.Decode[httpapi.PointEntryList](member.Get("/point-entries"))
}

// describeLedger returns "reason delta" for each entry, newest first.
func describeLedger(member *apitest.Client) []string {
	var descriptions []string
	for _, entry := range getLedger(member).Items {
		descriptions = append(descriptions, fmt.Sprintf("%s %+d", entry.Reason, entry.Delta))
	}
	return descriptions
}

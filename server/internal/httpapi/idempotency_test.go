package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func addIdempotencyKey(body apitest.JSON) apitest.JSON {
	body["idempotencyKey"] = uuid.New()
	return body
}

func TestConcurrentRetriesOfACreateGiveOneRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateOperator()

	for tableName, body := range map[string]apitest.JSON{
		"stations": apitest.BuildStation(),
		"missions": newMissionBody("steps", "daily", 7000, 100),
		"gifts":    {"name": apitest.JSON{"ko": "커피", "en": "Coffee"}, "category": "cafe", "cost": 1500, "stock": 3, "active": true},
	} {
		addIdempotencyKey(body)

		responses := apitest.SendConcurrently(5, func(int) *apitest.Response { return operator.Post("/operator/"+tableName, body) })

		recordIDs := map[string]bool{}
		for _, response := range responses {
			recordIDs[apitest.Decode[struct{ ID string }](response).ID] = true
		}
		assert.Len(t, recordIDs, 1, tableName)
		assert.Equal(t, 1, server.CountRows(tableName), tableName)
	}
}

func TestRetriedStationCreateReplacesTheKeyOfTheLostResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator, body := server.CreateOperator(), addIdempotencyKey(apitest.BuildStation())
	checkIn := func(station httpapi.OperatorStation) *apitest.Response {
		return server.NewClient().WithHeader("X-Station-Key", *station.APIKey).
			Post("/station/check-in", apitest.JSON{"stationId": station.ID, "memberCode": operator.IssueMemberCode()})
	}

	first := apitest.Decode[httpapi.OperatorStation](operator.Post("/operator/stations", body))
	retried := apitest.Decode[httpapi.OperatorStation](operator.Post("/operator/stations", body))

	checkIn(first).RequireError(401, "station_key_invalid")
	checkIn(retried).RequireStatus(200)
}

func TestConcurrentRetriesOfAStockDeltaApplyItOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateOperator()
	gift, patch := createGift(operator, "Coffee", 1500, 3), addIdempotencyKey(apitest.JSON{"stockDelta": -3})

	responses := apitest.SendConcurrently(5, func(int) *apitest.Response { return patchGift(operator, gift, patch) })

	assert.Equal(t, map[int]int{200: 5}, apitest.CountStatuses(responses))
	assert.Equal(t, map[string]int{"Coffee": 0}, getGiftStocks(operator))
	assert.Equal(t, 2, server.CountRows("audit_entries"))
}

func TestAppliedIdempotencyKeyIsRefusedWithAnotherBodyOrGift(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).CreateOperator()
	coffee, tea, key := createGift(operator, "Coffee", 1500, 3), createGift(operator, "Tea", 1500, 3), uuid.New()
	patchGift(operator, coffee, apitest.JSON{"idempotencyKey": key, "stockDelta": 5}).RequireStatus(200)

	patchGift(operator, coffee, apitest.JSON{"idempotencyKey": key, "stockDelta": 6}).RequireError(409, "idempotency_key_reused")
	patchGift(operator, tea, apitest.JSON{"idempotencyKey": key, "stockDelta": 5}).RequireError(409, "idempotency_key_reused")

	assert.Equal(t, map[string]int{"Coffee": 8, "Tea": 3}, getGiftStocks(operator))
}

func TestRefusedRequestDoesNotConsumeItsIdempotencyKey(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).CreateOperator()
	gift, key := createGift(operator, "Coffee", 1500, 3), uuid.New()
	patchGift(operator, gift, apitest.JSON{"idempotencyKey": key, "stockDelta": -4}).RequireError(422, "value_out_of_range")

	patchGift(operator, gift, apitest.JSON{"idempotencyKey": key, "stockDelta": -2}).RequireStatus(200)

	assert.Equal(t, map[string]int{"Coffee": 1}, getGiftStocks(operator))
}

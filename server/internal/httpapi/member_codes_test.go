package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func checkInWithCode(station *apitest.Station, memberCode string) *apitest.Response {
	return station.Post("/station/check-in", apitest.JSON{"memberCode": memberCode, "stationId": station.ID})
}

func issueUploadToken(station *apitest.Station, member *apitest.Client) string {
	return apitest.Decode[httpapi.StationCheckIn](checkInWithCode(station, member.IssueMemberCode())).UploadToken
}

func uploadWithToken(station *apitest.Station, uploadToken string, measuredAt time.Time) *apitest.Response {
	return station.Post("/station/upload", apitest.JSON{
		"uploadToken": uploadToken, "stationId": station.ID, "measuredAt": measuredAt, "items": highBloodPressure.ToItems(),
	})
}

func TestMemberCodeIsEightDigitsForFiveMinutes(t *testing.T) {
	_, _, member := startStationTest(t)

	issued := apitest.Decode[httpapi.MemberCode](member.Post("/member-codes", nil))

	assert.Regexp(t, `^\d{8}$`, issued.Code)
	assert.Equal(t, time.Date(2027, time.January, 13, 3, 5, 0, 0, time.UTC), issued.ExpiresAt)
	assert.Equal(t, 300, issued.ValidForSeconds)
}

func TestEarlierMemberCodeServesSeveralUploadsUntilItExpires(t *testing.T) {
	server, station, member := startStationTest(t)
	earlierCode := member.IssueMemberCode()
	member.IssueMemberCode()

	station.Upload(earlierCode, server.Clock.Now(), highBloodPressure).RequireStatus(200)
	server.Clock.Advance(5*time.Minute - time.Second)
	station.Upload(earlierCode, server.Clock.Now(), highBloodPressure).RequireStatus(200)
	server.Clock.Advance(time.Second)
	station.Upload(earlierCode, server.Clock.Now(), highBloodPressure).RequireError(401, "code_invalid")
}

func TestMemberGetsAtMostTwentyCodesInFiveMinutes(t *testing.T) {
	server, _, member := startStationTest(t)

	responses := apitest.SendConcurrently(25, func(int) *apitest.Response { return member.Post("/member-codes", nil) })

	assert.Equal(t, map[int]int{201: 20, 429: 5}, apitest.CountStatuses(responses))
	server.Clock.Advance(5 * time.Minute)
	member.Post("/member-codes", nil).RequireStatus(201)
}

func TestCleanupDeletesCodesAndTokensADayAfterTheyExpire(t *testing.T) {
	server, station, member := startStationTest(t)
	issueUploadToken(station, member)
	server.Clock.Advance(time.Hour)
	issueUploadToken(station, member)
	server.Clock.Advance(24 * time.Hour)

	server.RunJob("delete-expired-member-codes")

	assert.Equal(t, 1, server.CountRows("member_codes"))
	assert.Equal(t, 1, server.CountRows("upload_tokens"))
}

func TestCheckInReturnsTheProfileAndATokenForThirtyMinutes(t *testing.T) {
	server, station, member := startStationTest(t)

	checkIn := apitest.Decode[httpapi.StationCheckIn](checkInWithCode(station, member.IssueMemberCode()))

	assert.Equal(t, httpapi.StationCheckIn{
		UploadToken: checkIn.UploadToken, ExpiresAt: time.Date(2027, time.January, 13, 3, 30, 0, 0, time.UTC),
		Sex: "m", Age: 40, HeightCm: 175,
	}, checkIn)
	server.Clock.Advance(30*time.Minute - time.Second)
	uploadWithToken(station, checkIn.UploadToken, server.Clock.Now()).RequireStatus(200)
	server.Clock.Advance(time.Second)
	uploadWithToken(station, checkIn.UploadToken, server.Clock.Now()).RequireError(401, "code_invalid")
	assert.Len(t, listSessions(member), 1)
}

func TestExpiredUploadTokenRepeatsItsOwnUpload(t *testing.T) {
	server, station, member := startStationTest(t)
	uploadToken := issueUploadToken(station, member)
	sessionID := decodeSessionID(uploadWithToken(station, uploadToken, apitest.StartTime))
	server.Clock.Advance(time.Hour)

	assert.Equal(t, sessionID, decodeSessionID(uploadWithToken(station, uploadToken, apitest.StartTime)))
}

func TestUploadTokenIsValidAtItsOwnStationOnly(t *testing.T) {
	server, station, member := startStationTest(t)

	failure := uploadWithToken(server.CreateStation(), issueUploadToken(station, member), apitest.StartTime).RequireError(401, "code_invalid")

	assert.Equal(t, "uploadToken", failure.Field)
}

func TestUploadTokenCannotBeExchangedForAnother(t *testing.T) {
	_, station, member := startStationTest(t)

	checkInWithCode(station, issueUploadToken(station, member)).RequireError(401, "code_invalid")
}

func TestCheckInRefusesAnExpiredCodeAndAnotherStationID(t *testing.T) {
	server, station, member := startStationTest(t)
	code := member.IssueMemberCode()

	station.Post("/station/check-in", apitest.JSON{"memberCode": code, "stationId": server.CreateStation().ID}).
		RequireError(401, "station_key_invalid")
	server.Clock.Advance(5 * time.Minute)
	checkInWithCode(station, code).RequireError(401, "code_invalid")
}

func TestCheckInSharesTheLimitOnUnknownCodes(t *testing.T) {
	_, station, member := startStationTest(t)

	responses := apitest.SendConcurrently(40, func(int) *apitest.Response { return checkInWithCode(station, unknownCode) })

	assert.Equal(t, map[int]int{401: 30, 429: 10}, apitest.CountStatuses(responses))
	station.Upload(member.IssueMemberCode(), apitest.StartTime, highBloodPressure).RequireError(429, "rate_limited")
}

package httpapi_test

import (
	"fmt"
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

var highBloodPressure = apitest.Values{"systolic": 150, "diastolic": 95}

// unknownCode cannot collide with an issued code, which has digits only.
const unknownCode = "0000000x"

func startStationTest(t *testing.T) (*apitest.Server, *apitest.Station, *apitest.Client) {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	return server, server.CreateStation(), server.CreateMember()
}

func decodeSessionID(response *apitest.Response) uuid.UUID {
	return apitest.Decode[httpapi.StationUploadResult](response).SessionID
}

func listSessions(member *apitest.Client) []httpapi.MeasurementSession {
	return apitest.Decode[httpapi.MeasurementSessionList](member.Get("/measurement-sessions")).Items
}

func TestUploadAppearsInResultsMarkedHigh(t *testing.T) {
	server, station, member := startStationTest(t)

	sessionID := station.UploadFor(member, apitest.StartTime, highBloodPressure)

	assert.Equal(t, []httpapi.MeasurementSession{{
		ID: sessionID, Source: "station", StationID: &station.ID, StationName: new("City Hall Station"),
		MeasuredAt: apitest.StartTime, Advice: "consult", Files: []httpapi.MeasurementFile{},
		Items: []httpapi.MeasurementItem{
			{Type: "systolic", Value: 150, Unit: "mmHg", Band: new(httpapi.BandHigh)},
			{Type: "diastolic", Value: 95, Unit: "mmHg", Band: new(httpapi.BandHigh)},
		},
	}}, listSessions(member))
	assert.Equal(t, 1, server.CountRows("events"))
}

func TestAcceptanceCheck3ExpiredCode(t *testing.T) {
	server, station, member := startStationTest(t)
	code := member.IssueMemberCode()
	server.Clock.Advance(5*time.Minute + time.Second)

	station.Upload(code, server.Clock.Now(), highBloodPressure).RequireError(401, "code_invalid")

	assert.Empty(t, listSessions(member))
}

func TestTwentyConcurrentIdenticalUploadsGiveOneSession(t *testing.T) {
	server, station, member := startStationTest(t)
	code := member.IssueMemberCode()

	responses := apitest.SendConcurrently(20, func(int) *apitest.Response {
		return station.Upload(code, apitest.StartTime, highBloodPressure)
	})

	sessions := listSessions(member)
	require.Len(t, sessions, 1)
	for _, response := range responses {
		assert.Equal(t, sessions[0].ID, decodeSessionID(response))
	}
	assert.Equal(t, 1, server.CountRows("events"))
}

func TestConcurrentUploadsOfSeveralMembersAtOneTimeHaveOneWinner(t *testing.T) {
	server, station, _ := startStationTest(t)
	var codes []string
	for range 6 {
		codes = append(codes, server.CreateMember().IssueMemberCode())
	}

	responses := apitest.SendConcurrently(6, func(index int) *apitest.Response {
		return station.Upload(codes[index], apitest.StartTime, highBloodPressure)
	})

	assert.Equal(t, map[int]int{200: 1, 409: 5}, apitest.CountStatuses(responses))
}

func TestRepeatedUpload(t *testing.T) {
	server, station, member := startStationTest(t)
	measuredAt := apitest.StartTime.Add(-time.Minute + 123_456_789*time.Nanosecond)
	firstCode, unusedCode := member.IssueMemberCode(), member.IssueMemberCode()
	sessionID := decodeSessionID(station.Upload(firstCode, measuredAt, highBloodPressure))
	server.Clock.Advance(48 * time.Hour)
	server.RunJob("delete-expired-member-codes")
	repeatUpload := func(code string) *apitest.Response {
		return station.Upload(code, measuredAt.In(time.FixedZone("KST", 9*60*60)), apitest.Values{"stress": 10})
	}

	assert.Equal(t, sessionID, decodeSessionID(repeatUpload(firstCode)), "the first code, now expired")
	assert.Equal(t, sessionID, decodeSessionID(repeatUpload(member.IssueMemberCode())), "another valid code of the member")
	repeatUpload(server.CreateMember().IssueMemberCode()).RequireError(409, "measurement_session_conflict")
	repeatUpload(unusedCode).RequireError(401, "code_invalid")
	assert.Equal(t, 2, server.CountRows("measurements"))
}

func TestRepeatedUploadDoesNotRestoreADeletedSession(t *testing.T) {
	_, station, member := startStationTest(t)
	sessionID := station.UploadFor(member, apitest.StartTime, highBloodPressure)
	member.Delete("/measurement-sessions/" + sessionID.String()).RequireStatus(204)

	assert.Equal(t, sessionID, station.UploadFor(member, apitest.StartTime, highBloodPressure))

	assert.Empty(t, listSessions(member))
}

func TestTwoStationsMayUploadTheSameMeasuredAt(t *testing.T) {
	server, station, member := startStationTest(t)

	station.UploadFor(member, apitest.StartTime, highBloodPressure)
	server.CreateStation().UploadFor(member, apitest.StartTime, highBloodPressure)

	assert.Len(t, listSessions(member), 2)
}

func TestInvalidUploadGetsItsOwnErrorAndStoresNothing(t *testing.T) {
	server, station, member := startStationTest(t)
	code := member.IssueMemberCode()
	withSecondItem := func(measurementType string, value any, unit string) apitest.JSON {
		return apitest.JSON{"items": []apitest.JSON{
			{"type": "stress", "value": 10, "unit": ""}, {"type": measurementType, "value": value, "unit": unit},
		}}
	}
	cases := []struct {
		override                    apitest.JSON
		expectedStatus              int
		expectedCode, expectedField string
	}{
		{apitest.JSON{"memberCode": unknownCode}, 401, "code_invalid", "memberCode"},
		{apitest.JSON{"memberCode": member.User.MemberNo}, 401, "code_invalid", "memberCode"},
		{apitest.JSON{"uploadToken": "both"}, 400, "request_invalid", "memberCode"},
		{apitest.JSON{"stationId": server.CreateStation().ID}, 401, "station_key_invalid", "stationId"},
		{apitest.JSON{"measuredAt": "2027-01-13T12:00:00"}, 400, "request_invalid", "measuredAt"},
		{apitest.JSON{"measuredAt": "2009-12-31T23:59:59+09:00"}, 422, "value_out_of_range", "measuredAt"},
		{apitest.JSON{"measuredAt": "2027-01-13T12:10:01+09:00"}, 422, "value_out_of_range", "measuredAt"},
		{apitest.JSON{"items": []any{}}, 400, "request_invalid", "items"},
		{withSecondItem("weight", 70, "stone"), 422, "unit_unsupported", "items[1].unit"},
		{withSecondItem("glucose", 601, "mg/dL"), 422, "value_out_of_range", "items[1].value"},
		{withSecondItem("glucose", "90", "mg/dL"), 400, "request_invalid", "items[1].value"},
		{withSecondItem("systolic", 120, "mmHg"), 400, "request_invalid", "items[1].type"},
	}
	for _, testCase := range cases {
		body := station.BuildUpload(code, apitest.StartTime, highBloodPressure)
		maps.Copy(body, testCase.override)

		failure := station.Post("/station/upload", body).RequireError(testCase.expectedStatus, testCase.expectedCode)

		assert.Equal(t, testCase.expectedField, failure.Field, "%v", testCase.override)
	}
	station.Send("POST", "/station/upload", "application/json", []byte(`{"memberCode":`)).RequireError(400, "request_invalid")
	assert.Zero(t, server.CountRows("measurement_sessions"))
	assert.Zero(t, server.CountRows("events"))
}

func TestUploadAcceptsTheLimitsOfMeasuredAt(t *testing.T) {
	_, station, member := startStationTest(t)

	station.UploadFor(member, time.Date(2009, time.December, 31, 15, 0, 0, 0, time.UTC), highBloodPressure)
	station.UploadFor(member, apitest.StartTime.Add(10*time.Minute), highBloodPressure)

	assert.Len(t, listSessions(member), 2)
}

func TestUploadNeedsTheKeyOfAnActiveStation(t *testing.T) {
	server, station, member := startStationTest(t)
	code := member.IssueMemberCode()
	body := station.BuildUpload(code, apitest.StartTime, highBloodPressure)

	server.NewClient().Post("/station/upload", body).RequireError(401, "station_key_invalid")
	member.WithHeader("X-Station-Key", "jsk_WRONG").Post("/station/upload", body).RequireError(401, "station_key_invalid")
	server.CreateStation(apitest.JSON{"active": false}).Upload(code, apitest.StartTime, highBloodPressure).RequireError(403, "station_inactive")

	assert.Empty(t, listSessions(member))
}

func TestThirtyUnknownCodesLimitTheStationForTheRestOfTheMinute(t *testing.T) {
	server, station, member := startStationTest(t)
	code := member.IssueMemberCode()
	for index := range 30 {
		station.Upload(fmt.Sprint(unknownCode, index), apitest.StartTime, highBloodPressure).RequireError(401, "code_invalid")
	}
	server.Clock.Advance(20 * time.Second)

	station.Upload(unknownCode, apitest.StartTime, highBloodPressure).RequireError(429, "rate_limited")
	limited := station.Upload(code, apitest.StartTime, highBloodPressure)
	limited.RequireError(429, "rate_limited")
	assert.Equal(t, "40", limited.Header.Get("Retry-After"))
	server.CreateStation().Upload(code, apitest.StartTime, highBloodPressure).RequireStatus(200)

	server.Clock.Advance(40 * time.Second)
	station.Upload(code, apitest.StartTime, highBloodPressure).RequireStatus(200)
}

func TestRepeatsAndRecentlyExpiredCodesDoNotCountAsUnknown(t *testing.T) {
	server, station, member := startStationTest(t)
	oldCode := member.IssueMemberCode()
	station.Upload(oldCode, apitest.StartTime, highBloodPressure).RequireStatus(200)
	server.Clock.Advance(48 * time.Hour)
	expiredCode := member.IssueMemberCode()
	server.Clock.Advance(24 * time.Hour)
	server.RunJob("delete-expired-member-codes")

	for range 31 {
		station.Upload(oldCode, apitest.StartTime, highBloodPressure).RequireStatus(200)
		station.Upload(expiredCode, server.Clock.Now(), highBloodPressure).RequireError(401, "code_invalid")
	}
}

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

func getTimeDaysAgo(dayCount int) time.Time {
	return apitest.StartTime.AddDate(0, 0, -dayCount)
}

func postReading(member *apitest.Client, id uuid.UUID, source string, measuredAt time.Time, values apitest.Values) *apitest.Response {
	return member.Post("/measurement-sessions", apitest.JSON{"id": id, "source": source, "measuredAt": measuredAt, "items": values.ToItems()})
}

func enterReading(member *apitest.Client, measuredAt time.Time, values apitest.Values) httpapi.MeasurementSession {
	return apitest.Decode[httpapi.MeasurementSession](postReading(member, uuid.New(), "manual", measuredAt, values))
}

func getSessionDetail(member *apitest.Client, sessionID uuid.UUID) httpapi.MeasurementSession {
	return apitest.Decode[httpapi.MeasurementSession](member.Get("/measurement-sessions/" + sessionID.String()))
}

func TestManualReadingIsConvertedAndClassified(t *testing.T) {
	server, _, member := startStationTest(t)
	sessionID := uuid.New()

	response := member.Post("/measurement-sessions", apitest.JSON{
		"id": sessionID, "source": "manual", "measuredAt": "2027-01-10T00:30:00+09:00",
		"items": []apitest.JSON{{"type": "height", "value": 68, "unit": "in"}, {"type": "glucose", "value": 2.9, "unit": " MMOL/L"}},
	})

	assert.Equal(t, httpapi.MeasurementSession{
		ID: sessionID, Source: "manual", MeasuredAt: time.Date(2027, time.January, 9, 15, 30, 0, 0, time.UTC),
		Advice: "urgent", Files: []httpapi.MeasurementFile{},
		Items: []httpapi.MeasurementItem{
			{Type: "glucose", Value: 52, Unit: "mg/dL", Band: new(httpapi.BandLow)},
			{Type: "height", Value: 172.7, Unit: "cm"},
		},
	}, apitest.Decode[httpapi.MeasurementSession](response))
	assert.Zero(t, server.CountRows("events"))
}

func TestMemberCannotClaimTheStationSource(t *testing.T) {
	_, _, member := startStationTest(t)

	failure := postReading(member, uuid.New(), "station", apitest.StartTime, highBloodPressure).RequireError(400, "request_invalid")

	assert.Equal(t, "source", failure.Field)
}

func TestRetriedReadingIsStoredOnce(t *testing.T) {
	_, _, member := startStationTest(t)
	sessionID := uuid.New()

	responses := apitest.SendConcurrently(5, func(int) *apitest.Response {
		return postReading(member, sessionID, "manual", apitest.StartTime, highBloodPressure)
	})

	assert.Equal(t, map[int]int{200: 5}, apitest.CountStatuses(responses))
	assert.Len(t, listSessions(member), 1)
}

func TestSameWeighInUnderTwoIDsIsOneSession(t *testing.T) {
	_, _, member := startStationTest(t)
	firstID := uuid.New()
	postReading(member, firstID, "scale", apitest.StartTime, apitest.Values{"weight": 70}).RequireStatus(200)

	repeat := postReading(member, uuid.New(), "scale", apitest.StartTime, apitest.Values{"weight": 70})

	assert.Equal(t, firstID, apitest.Decode[httpapi.MeasurementSession](repeat).ID)
	assert.Len(t, listSessions(member), 1)
}

func TestRetriedReadingDoesNotRestoreADeletedSession(t *testing.T) {
	server, _, member := startStationTest(t)
	session := enterReading(member, apitest.StartTime, highBloodPressure)
	path := "/measurement-sessions/" + session.ID.String()
	member.Delete(path).RequireStatus(204)

	postReading(member, session.ID, "manual", apitest.StartTime, highBloodPressure).RequireError(409, "measurement_session_conflict")

	member.Get(path).RequireError(404, "not_found")
	member.Delete(path).RequireError(404, "not_found")
	assert.Zero(t, server.CountRows("measurements"))
}

func TestMemberCannotReachAnotherMembersSession(t *testing.T) {
	server, _, owner := startStationTest(t)
	session, other := enterReading(owner, apitest.StartTime, highBloodPressure), server.CreateOperator()
	path := "/measurement-sessions/" + session.ID.String()

	other.Get(path).RequireError(404, "not_found")
	other.Delete(path).RequireError(404, "not_found")
	postReading(other, session.ID, "manual", apitest.StartTime, highBloodPressure).RequireError(409, "measurement_session_conflict")

	assert.Empty(t, listSessions(other))
	assert.Empty(t, getTrend(other, "systolic", 3).Points)
	assert.Equal(t, []httpapi.MeasurementSession{session}, listSessions(owner))
}

func TestDerivedBMIUsesTheSessionsHeightThenAnEarlierOneThenTheProfiles(t *testing.T) {
	_, _, member := startStationTest(t)
	enterReading(member, getTimeDaysAgo(10), apitest.Values{"height": 160})
	enterReading(member, getTimeDaysAgo(1), apitest.Values{"height": 190})
	deriveBMI := func(daysAgo int, values apitest.Values) float64 {
		return enterReading(member, getTimeDaysAgo(daysAgo), values).Items[1].Value
	}

	assert.InDelta(t, 22.9, deriveBMI(20, apitest.Values{"weight": 70}), 0)
	assert.InDelta(t, 27.3, deriveBMI(5, apitest.Values{"weight": 70}), 0)
	assert.InDelta(t, 17.5, deriveBMI(3, apitest.Values{"weight": 70, "height": 200}), 0)
}

func TestSessionsArePagedNewestFirstByMeasuredAt(t *testing.T) {
	_, _, member := startStationTest(t)
	for _, daysAgo := range []int{2, 0, 2, 3, 1} {
		enterReading(member, getTimeDaysAgo(daysAgo), highBloodPressure)
	}

	first := apitest.Decode[httpapi.MeasurementSessionList](member.Get("/measurement-sessions?limit=3"))
	second := apitest.Decode[httpapi.MeasurementSessionList](member.Get("/measurement-sessions?limit=3&cursor=" + *first.NextCursor))

	var days []int
	for _, session := range append(first.Items, second.Items...) {
		days = append(days, session.MeasuredAt.Day())
	}
	assert.Equal(t, []int{13, 12, 11, 11, 10}, days)
	assert.Nil(t, second.NextCursor)
}

func TestDetailAddsBandRangesAndThePreviousValue(t *testing.T) {
	_, _, member := startStationTest(t)
	session := enterReading(member, getTimeDaysAgo(2), apitest.Values{"totalChol": 210, "height": 175})
	enterReading(member, getTimeDaysAgo(1), apitest.Values{"totalChol": 190, "height": 175})
	enterReading(member, getTimeDaysAgo(3), apitest.Values{"stress": 10})
	enterReading(member, getTimeDaysAgo(4), apitest.Values{"totalChol": 230})
	enterReading(member, getTimeDaysAgo(5), apitest.Values{"totalChol": 250})

	assert.Equal(t, []httpapi.MeasurementItem{
		{
			Type: "totalChol", Value: 210, Unit: "mg/dL", Band: new(httpapi.BandBorderline),
			Previous: &httpapi.PreviousValue{Value: 230, MeasuredAt: getTimeDaysAgo(4)},
			BandRanges: &[]httpapi.BandRange{
				{Band: "normal", To: new(200.0)},
				{Band: "borderline", From: new(200.0), To: new(240.0)},
				{Band: "high", From: new(240.0)},
			},
		},
		{Type: "height", Value: 175, Unit: "cm", BandRanges: &[]httpapi.BandRange{}},
	}, getSessionDetail(member, session.ID).Items)
}

func TestBandsFollowACorrectedSex(t *testing.T) {
	_, _, member := startStationTest(t)
	session := enterReading(member, apitest.StartTime, apitest.Values{"waistCm": 87})
	require.Equal(t, httpapi.BandNormal, *session.Items[0].Band)

	member.Put("/me/profile", apitest.JSON{"birthDate": "1986-06-15", "sex": "f", "heightCm": 175, "language": "ko"}).RequireStatus(200)

	assert.Equal(t, httpapi.BandHigh, *getSessionDetail(member, session.ID).Items[0].Band)
}

func TestLatestSessionsHoldTheLatestValueOfEachType(t *testing.T) {
	server, _, member := startStationTest(t)
	enterReading(member, getTimeDaysAgo(3), apitest.Values{"glucose": 90})
	older := enterReading(member, getTimeDaysAgo(2), apitest.Values{"glucose": 91, "stress": 10})
	newer := enterReading(member, getTimeDaysAgo(1), apitest.Values{"stress": 20})

	sessions, err := server.App.Services.Measurements.ListLatestSessions(t.Context(), member.User)

	require.NoError(t, err)
	require.Len(t, sessions, 2)
	assert.Equal(t, []uuid.UUID{newer.ID, older.ID}, []uuid.UUID{sessions[0].ID, sessions[1].ID})
}

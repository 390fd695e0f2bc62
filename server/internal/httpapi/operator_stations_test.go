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

func listOperatorStations(operator *apitest.Client, query string) httpapi.OperatorStationList {
	return apitest.Decode[httpapi.OperatorStationList](operator.Get("/operator/stations?" + query))
}

func TestStationKeyIsShownOnceAndStoredHashed(t *testing.T) {
	server, station, _ := startStationTest(t)

	listed := listOperatorStations(server.CreateOperator(), "").Items[0]

	assert.True(t, listed.HasKey)
	assert.Nil(t, listed.APIKey)
	var isHashed bool
	require.NoError(t, server.DB.Raw(`SELECT key_hash = sha256(convert_to(?, 'UTF8')) FROM stations`, station.Key).Scan(&isHashed).Error)
	assert.True(t, isHashed)
}

func TestRotationRevokesThePreviousStationKey(t *testing.T) {
	server, station, member := startStationTest(t)
	body := station.BuildUpload(member.IssueMemberCode(), apitest.StartTime, highBloodPressure)

	rotated := apitest.Decode[httpapi.OperatorStation](server.CreateOperator().Post("/operator/stations/"+station.ID.String()+"/key", nil))

	station.Post("/station/upload", body).RequireError(401, "station_key_invalid")
	station.WithHeader("X-Station-Key", *rotated.APIKey).Post("/station/upload", body).RequireStatus(200)
}

func TestStationPatchWritesZeroValuesAndKeepsOmittedFields(t *testing.T) {
	server, station, _ := startStationTest(t)
	operator := server.CreateOperator()

	operator.Patch("/operator/stations/"+station.ID.String(), apitest.JSON{
		"name": "  New   name ", "hours": "", "lat": 0, "active": false, "metrics": []string{"stress"},
	}).RequireStatus(200)

	assert.Equal(t, []httpapi.OperatorStation{{
		ID: station.ID, Name: "New name", Address: "110 Sejong-daero, Seoul", Lng: 126.9779,
		Metrics: []httpapi.MeasurementType{"stress"}, HasKey: true,
	}}, listOperatorStations(operator, "").Items)
}

func TestReactivatedStationUploadsWithItsKey(t *testing.T) {
	server, _, member := startStationTest(t)
	station := server.CreateStation(apitest.JSON{"active": false})

	server.CreateOperator().Patch("/operator/stations/"+station.ID.String(), apitest.JSON{"active": true}).RequireStatus(200)

	station.Upload(member.IssueMemberCode(), apitest.StartTime, highBloodPressure).RequireStatus(200)
}

func TestStationWritesRefuseBlankTextAndUnknownIDs(t *testing.T) {
	server, station, _ := startStationTest(t)
	operator := server.CreateOperator()

	blankName := operator.Post("/operator/stations", apitest.BuildStation(apitest.JSON{"name": " \u200b"})).RequireError(400, "request_invalid")
	blankAddress := operator.Patch("/operator/stations/"+station.ID.String(), apitest.JSON{"address": " "}).RequireError(400, "request_invalid")
	operator.Patch("/operator/stations/"+uuid.NewString(), apitest.JSON{"active": false}).RequireError(404, "not_found")
	operator.Post("/operator/stations/"+uuid.NewString()+"/key", nil).RequireError(404, "not_found")

	assert.Equal(t, "name", blankName.Field)
	assert.Equal(t, "address", blankAddress.Field)
}

func TestOperatorStationListIsSearchableAndPagedNewestFirst(t *testing.T) {
	server, _, _ := startStationTest(t)
	older := server.CreateStation(apitest.JSON{"name": "North Library", "active": false})
	newer := server.CreateStation(apitest.JSON{"name": "South Library"})
	operator := server.CreateOperator()

	first := listOperatorStations(operator, "query=library&limit=1")
	second := listOperatorStations(operator, "query=library&limit=1&cursor="+*first.NextCursor)

	assert.Equal(t, newer.ID, first.Items[0].ID)
	assert.Equal(t, older.ID, second.Items[0].ID)
	assert.Nil(t, second.NextCursor)
}

func TestOperatorSeesTheTimeOfAStationsLastUpload(t *testing.T) {
	server, station, member := startStationTest(t)
	station.UploadFor(member, getTimeDaysAgo(1), highBloodPressure)
	server.Clock.Advance(time.Minute)

	station.UploadFor(member, getTimeDaysAgo(2), highBloodPressure)

	assert.Equal(t, new(server.Clock.Now()), listOperatorStations(server.CreateOperator(), "").Items[0].LastUploadAt)
}

func TestStationWritesAreAudited(t *testing.T) {
	server, station, _ := startStationTest(t)
	operator := server.CreateOperator()
	operator.Patch("/operator/stations/"+station.ID.String(), apitest.JSON{"name": "Renamed"}).RequireStatus(200)
	operator.Post("/operator/stations/"+station.ID.String()+"/key", nil).RequireStatus(200)

	var entries []string
	for _, entry := range apitest.Decode[httpapi.AuditEntryList](operator.Get("/operator/audit-log")).Items {
		entries = append(entries, string(entry.Action)+" "+entry.TargetName.En)
	}

	assert.Equal(t, []string{"station.key_rotated Renamed", "station.updated Renamed", "station.created City Hall Station"}, entries)
}

package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"fmt"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
	stations "jaeda/internal/station"
)

func searchStationNames(member *apitest.Client, query string) []string {
	var names []string
	for _, station := range apitest.Decode[httpapi.StationList](member.Get("/stations?query=" + url.QueryEscape(query))).Items {
		names = append(names, station.Name)
	}
	return names
}

func TestStationListHoldsTheActiveStations(t *testing.T) {
	server, station, member := startStationTest(t)
	server.CreateStation(apitest.JSON{"name": "Closed", "active": false})

	list := apitest.Decode[httpapi.StationList](member.WithHeader("Accept-Encoding", "identity").Get("/stations"))

	assert.Equal(t, []httpapi.Station{{
		ID: station.ID, Name: "City Hall Station", Address: "110 Sejong-daero, Seoul", Lat: 37.5663, Lng: 126.9779,
		Hours: "09:00–18:00", Metrics: []httpapi.MeasurementType{"systolic", "diastolic"},
	}}, list.Items)
}

func TestStationSearch(t *testing.T) {
	server, _, member := startStationTest(t)
	server.CreateStation(apitest.JSON{"name": norm.NFD.String("한빛 도서관"), "address": "부산광역시 중구"})
	server.CreateStation(apitest.JSON{"name": `100% O'Neil_"Gym"\`, "address": "Daegu"})
	cityHall, library, gym := []string{"City Hall Station"}, []string{"한빛 도서관"}, []string{`100% O'Neil_"Gym"\`}

	expectedNames := map[string][]string{
		"CITY hall": cityHall, "cityhall": cityHall, "ｃｉｔｙ": cityHall, "seoul hall": cityHall,
		"한빛도서관": library, " 한 빛\u3000도서 관 ": library, norm.NFD.String("한빛"): library, "부산": library,
		"%": gym, "_": gym, "'": gym, `"`: gym, `\`: gym,
		"c%y": nil, "' OR '1'='1": nil, "?": nil, "@name": nil, "도서관부산": nil,
	}
	for query, expected := range expectedNames {
		assert.Equal(t, expected, searchStationNames(member, query), "query %q", query)
	}
}

func TestStationListETagChangesWithAnEditOnAnyInstanceButNotWithAnUpload(t *testing.T) {
	server, station, member := startStationTest(t)
	cachingClient := member.WithHeader("If-None-Match", member.Get("/stations").Header.Get("ETag"))

	station.UploadFor(member, apitest.StartTime, highBloodPressure)
	assert.Empty(t, cachingClient.Get("/stations").RequireStatus(304).Body)

	server.StartInstance().CreateOperator().Patch("/operator/stations/"+station.ID.String(), apitest.JSON{"name": "Renamed"}).RequireStatus(200)
	assert.Equal(t, []string{"Renamed"}, searchStationNames(cachingClient, ""))
}

func TestThirtyThousandStationsArriveInOneCompressedResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	rows := make([]stations.ImportRow, 30_000)
	for index := range rows {
		rows[index] = stations.ImportRow{Name: fmt.Sprintf("Station %05d", index), Address: "Seoul", Lat: 37.5, Lng: 127}
	}
	_, err := server.App.Services.Stations.ImportStations(t.Context(), rows, stations.ImportOptions{})
	require.NoError(t, err)

	response := server.CreateMember().WithHeader("Accept-Encoding", "gzip").Get("/stations").RequireStatus(200)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.Less(t, len(response.Body), 1<<20)
	body, err := gzip.NewReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	var list httpapi.StationList
	require.NoError(t, json.NewDecoder(body).Decode(&list))
	assert.Len(t, list.Items, 30_000)
}

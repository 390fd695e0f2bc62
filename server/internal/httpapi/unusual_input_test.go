package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func TestEmptyQueryParametersCountAsOmitted(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).CreateOperator()

	operator.Get("/operator/redemptions?status=&query=&cursor=&limit=").RequireStatus(200)
}

func TestUnescapedSemicolonInTheQueryIsRefused(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.Get("/stations?query=a;b").RequireError(400, "request_invalid")
}

func TestMalformedTimeIsAnsweredWithItsExpectedFormat(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	tap := newTap(apitest.StartTime)
	tap["tappedAt"] = "2027-01-13 12:00"

	refusal := member.Post("/water-taps", tap).RequireError(400, "request_invalid")

	assert.Equal(t, `tappedAt: must be an RFC 3339 time such as 2027-01-13T12:00:00+09:00, got "2027-01-13 12:00"`, refusal.Message)
}

func TestUploadAcceptsANullUploadToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	station := server.CreateStation()
	upload := station.BuildUpload(server.CreateMember().IssueMemberCode(), apitest.StartTime, apitest.Values{"stress": 40})
	upload["uploadToken"] = nil

	station.Post("/station/upload", upload).RequireStatus(200)
}

func TestSampleAcceptsANullDeviceID(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	sample := newHealthStoreSteps("01-13 09:00", "01-13 10:00", 700)
	sample["deviceId"] = nil

	uploadSamples(t, member, sample)

	assert.Equal(t, map[string]int{"01-13": 700}, getStepCounts(member))
}

func TestDeviceSyncTimeBefore1970IsRefused(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	device := apitest.Decode[httpapi.Device](member.Post("/devices", apitest.JSON{"kind": "band", "bleId": "1", "name": "Band"}))

	response := member.Patch("/devices/"+device.ID.String(), apitest.JSON{"lastSyncAt": "0000-01-01T00:00:00+09:00"})

	assert.Equal(t, "lastSyncAt", response.RequireError(422, "value_out_of_range").Field)
}

func TestActivityRefusesTheFirstAndLastDateOfTheCalendar(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.Get("/activity?from=0000-01-01&to=0000-01-01").RequireError(422, "value_out_of_range")
	member.Get("/activity?from=9999-12-31&to=9999-12-31").RequireError(422, "value_out_of_range")
}

package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

func pairDevice(member *apitest.Client, kind, bleID string) httpapi.Device {
	return apitest.Decode[httpapi.Device](member.Post("/devices", apitest.JSON{"kind": kind, "bleId": bleID, "name": "Jaeda " + kind}))
}

func listDevices(member *apitest.Client) []httpapi.Device {
	return apitest.Decode[httpapi.DeviceList](member.Get("/devices")).Items
}

func TestPairingReplacesThePreviousDeviceOfThatKind(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	scale := pairDevice(member, "scale", "scale-1")
	pairDevice(member, "band", "band-1")

	band := pairDevice(member, "band", "band-2")

	assert.Equal(t, []httpapi.Device{band, scale}, listDevices(member))
	assert.Equal(t, "band-2", band.BleID)
}

func TestPairingTheSameDeviceAgainKeepsItsIDAndPairingTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	first := pairDevice(member, "band", "band-1")
	server.Clock.Advance(time.Hour)

	assert.Equal(t, first, pairDevice(member, "band", "band-1"))
}

func TestDevicePatchChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	path := "/devices/" + pairDevice(member, "band", "band-1").ID.String()
	member.Patch(path, apitest.JSON{"battery": 80, "lastSyncAt": parseSeoulTime("01-13 11:00")}).RequireStatus(200)

	device := apitest.Decode[httpapi.Device](member.Patch(path, apitest.JSON{"battery": 0}))

	assert.Equal(t, new(0), device.Battery)
	assert.Equal(t, new(parseSeoulTime("01-13 11:00")), device.LastSyncAt)
}

func TestDeviceSyncTimeIsLimitedToTheServerClock(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	path := "/devices/" + pairDevice(member, "band", "band-1").ID.String()

	device := apitest.Decode[httpapi.Device](member.Patch(path, apitest.JSON{"lastSyncAt": "2030-01-01T00:00:00Z"}))

	assert.Equal(t, new(apitest.StartTime), device.LastSyncAt)
}

func TestUnpairingKeepsTheDataAndAcceptsQueuedSamples(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	band := pairDevice(member, "band", "band-1")
	synced, queued := newBandSteps("01-13 09:00", "01-13 10:00", 1000), newBandSteps("01-13 10:00", "01-13 11:00", 500)
	synced["deviceId"], queued["deviceId"] = band.ID, band.ID
	uploadSamples(t, member, synced)

	member.Delete("/devices/" + band.ID.String()).RequireStatus(204)
	uploadSamples(t, member, queued)

	assert.Empty(t, listDevices(member))
	assert.Equal(t, map[string]int{"01-13": 1500}, getStepCounts(member))
}

func TestAnotherMembersDeviceIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.CreateMember(), server.CreateMember()
	band := pairDevice(owner, "band", "band-1")

	other.Patch("/devices/"+band.ID.String(), apitest.JSON{"battery": 1}).RequireError(404, "not_found")
	other.Delete("/devices/"+band.ID.String()).RequireError(404, "not_found")

	assert.Empty(t, listDevices(other))
	assert.Equal(t, []httpapi.Device{band}, listDevices(owner))
}

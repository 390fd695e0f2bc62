package httpapi_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
)

func TestSamplesAreDeletedAfter407DaysAndTheirSummariesStay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	uploadSamples(t, member, newBandSteps("01-12 09:00", "01-12 10:00", 700), newBandSteps("01-13 12:00", "01-13 12:05", 300))
	server.Clock.Advance(407 * 24 * time.Hour)

	server.RunJob("delete-old-device-samples")

	assert.Equal(t, 1, server.CountRows("device_samples"))
	assert.Equal(t, map[string]int{"01-12": 700, "01-13": 300}, getStepCounts(server.SignIn(member.User)))
}

func TestTapsAreDeletedAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	postWaterTap(member, apitest.StartTime.Add(-time.Second)).RequireStatus(200)
	postWaterTap(member, apitest.StartTime).RequireStatus(200)
	server.Clock.Advance(30 * 24 * time.Hour)

	server.RunJob("delete-old-mission-taps")

	assert.Equal(t, 1, server.CountRows("mission_taps"))
}

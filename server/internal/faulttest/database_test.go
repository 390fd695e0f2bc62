package faulttest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
)

// waitForRecovery accepts 503 meanwhile, because each pooled connection may fail once before it is replaced.
func waitForRecovery(t *testing.T, member *apitest.Client) {
	t.Helper()
	waitUntil(t, "GET /me succeeds", func() bool {
		status := member.Get("/me").Status
		require.Contains(t, []int{http.StatusOK, http.StatusServiceUnavailable}, status)
		return status == http.StatusOK
	})
}

func TestDatabaseOutageGives503AndEndsWithoutARestart(t *testing.T) {
	d := newDeployment(t)
	proxy, environment := d.startDatabaseProxy()
	member := d.startProcess(environment).CreateMember()
	member.Get("/me").RequireStatus(http.StatusOK)

	proxy.setFault(closeConnections)
	for range 6 {
		failure := member.Get("/me").RequireError(http.StatusServiceUnavailable, "service_unavailable")
		// The message tells this apart from a request that waited for its timeout.
		assert.Equal(t, "the database is unavailable", failure.Message)
	}
	member.Get("/readyz").RequireError(http.StatusServiceUnavailable, "service_unavailable")
	member.Get("/healthz").RequireStatus(http.StatusOK)

	proxy.setFault(noFault)
	waitForRecovery(t, member)
}

func TestSilentDatabaseGives503AndEndsWithoutARestart(t *testing.T) {
	d := newDeployment(t)
	proxy, environment := d.startDatabaseProxy()
	member := d.startProcess(environment, apitest.Environment{"REQUEST_TIMEOUT": "500ms"}).CreateMember()
	waitForRecovery(t, member)

	proxy.setFault(discardTraffic)
	member.Get("/me").RequireError(http.StatusServiceUnavailable, "service_unavailable")

	proxy.setFault(noFault)
	waitForRecovery(t, member)
}

func TestConnectionLostInATransactionGives503AndTheRetryPaysOnce(t *testing.T) {
	for name, dropConnections := range map[string]func(*deployment, *tcpProxy){
		"closed by the network": func(_ *deployment, proxy *tcpProxy) { proxy.setFault(closeConnections) },
		"terminated by PostgreSQL": func(d *deployment, _ *tcpProxy) {
			require.NoError(d.t, d.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
				WHERE datname = current_database() AND wait_event_type = 'Lock'`).Error)
		},
	} {
		t.Run(name, func(t *testing.T) {
			d := newDeployment(t)
			proxy, environment := d.startDatabaseProxy()
			p := d.startProcess(environment)
			member := p.CreateMember()
			claim := buildClaimRequest(t, p.CreateOperator(), member)
			unlock := d.lockTables("point_entries", "SHARE")
			responses := claim.sendInBackground()
			d.waitForBlockedStatements("point_entries", 1)

			dropConnections(d, proxy)

			(<-responses).RequireError(http.StatusServiceUnavailable, "service_unavailable")
			unlock()
			proxy.setFault(noFault)
			waitUntil(t, "the claim succeeds", func() bool { return claim.send().Status == http.StatusOK })
			assert.Equal(t, 1, d.CountRows("point_entries"))
		})
	}
}

func TestEventDeliveryResumesAfterADatabaseOutage(t *testing.T) {
	d := newDeployment(t)
	proxy, environment := d.startDatabaseProxy()
	affected, healthy := d.startProcess(environment), d.startProcess()
	member, station := healthy.CreateMember(), healthy.CreateStation()
	stream, _ := openLiveStream(station, affected.SignIn(member.User))

	proxy.setFault(closeConnections)
	sessionIDDuringOutage := uploadWeight(station, member)
	proxy.setFault(noFault)

	assert.Equal(t, sessionIDDuringOutage, stream.ReadEvent().RefID)
	sessionIDAfterOutage := uploadWeight(station, member)
	assert.Equal(t, sessionIDAfterOutage, stream.ReadEvent().RefID)
}

func TestUploadWithAFileGives503WhenTheDatabaseFallsSilent(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	proxy, environment := d.startDatabaseProxy()
	p := d.startProcess(environment, apitest.Environment{"TRANSFER_TIMEOUT": "8s"})
	upload := buildUploadRequest(t, p.CreateStation(), p.CreateMember().IssueMemberCode(), time.Now())
	d.lockTables("events", "SHARE")
	responses := upload.sendInBackground()
	d.waitForBlockedStatements("INSERT INTO events", 1)

	proxy.setFault(discardTraffic)

	(<-responses).RequireError(http.StatusServiceUnavailable, "service_unavailable")
}

func TestMigrationThatAddsAColumnCausesNo500OnARunningInstance(t *testing.T) {
	d := newDeployment(t)
	member := d.startProcess().CreateMember()
	requestMemberCodes := func() map[int]int {
		return apitest.CountStatuses(apitest.SendConcurrently(8, func(int) *apitest.Response { return member.Post("/member-codes", nil) }))
	}
	require.Equal(t, map[int]int{201: 8}, requestMemberCodes())

	require.NoError(t, d.DB.Exec("ALTER TABLE users ADD COLUMN added text").Error)

	assert.NotContains(t, requestMemberCodes(), http.StatusInternalServerError)
	waitForRecovery(t, member)
}

func TestRequestTimeoutRollsBackItsTransaction(t *testing.T) {
	d := newDeployment(t)
	p := d.startProcess()
	member := p.CreateMember()
	claim := buildClaimRequest(t, p.CreateOperator(), member)
	timedOutClaim := claim
	timedOutClaim.client = d.startProcess(apitest.Environment{"REQUEST_TIMEOUT": "500ms"}).SignIn(member.User)
	unlock := d.lockTables("point_entries", "SHARE")

	timedOutClaim.send().RequireError(http.StatusServiceUnavailable, "service_unavailable")

	unlock()
	claim.send().RequireStatus(http.StatusOK)
}

func TestRequestTimeoutLeavesItsKeepAliveConnectionUsable(t *testing.T) {
	d := newDeployment(t)
	member := d.startProcess(apitest.Environment{"REQUEST_TIMEOUT": "500ms"}).CreateMember()
	unlock := d.lockTables("auth_sessions", "ACCESS EXCLUSIVE")
	member.Get("/me").RequireError(http.StatusServiceUnavailable, "service_unavailable")

	unlock()

	waitForRecovery(t, member)
}

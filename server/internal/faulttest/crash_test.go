package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestKillInsideTransactionsLeavesNoPartialWrite(t *testing.T) {
	w := prepareWorkload(t, 1)
	// Each of the three transactions ends with an insert into one of these tables.
	unlock := w.lockTables("health_scores, point_entries", "SHARE")
	w.startClients()
	w.waitForBlockedStatements("INSERT INTO \"?(health_scores|point_entries)", 3)

	w.killProcess()
	unlock()
	w.startBehindLoadBalancer()

	w.assertEachRequestAppliedOnce()
}

func TestKillBetweenCommitAndResponseDoublesNothing(t *testing.T) {
	w := prepareWorkload(t, 1)
	w.loadBalancer.setFault(discardResponses)
	w.startClients()
	waitUntil(t, "the three transactions have committed", func() bool {
		return w.CountRows("events") == 1 && w.CountRows("point_entries") == 12
	})

	w.killProcess()
	w.startBehindLoadBalancer()

	w.assertEachRequestAppliedOnce()
}

func TestRepeatedKillsDuringAWorkloadLoseAndDoubleNothing(t *testing.T) {
	w := prepareWorkload(t, 30)
	w.startClients()

	for _, responseCount := range []int{5, 20, 35, 50, 65} {
		waitUntil(t, "the clients have advanced", func() bool { return w.countResponses() >= responseCount })
		w.killProcess()
		w.startBehindLoadBalancer()
	}

	w.assertEachRequestAppliedOnce()
}

func TestSIGTERMClosesStreamsAndLetsARequestFinish(t *testing.T) {
	d := newDeployment(t)
	p := d.startProcess()
	member := p.CreateMember()
	stream, _ := openLiveStream(p.CreateStation(), member)
	claim := buildClaimRequest(t, p.CreateOperator(), member)
	unlock := d.lockTables("point_entries", "SHARE")
	responses := claim.sendInBackground()
	d.waitForBlockedStatements("point_entries", 1)

	p.terminate()
	closeCode := stream.ReadCloseCode()
	unlock()

	assert.Equal(t, 1001, closeCode)
	(<-responses).RequireStatus(http.StatusOK)
}

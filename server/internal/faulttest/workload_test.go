package faulttest

import (
	"net/http"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

// workload is a mix of uploads, claims and redemptions whose clients retry through a load balancer.
type workload struct {
	*deployment
	process      *process
	loadBalancer *tcpProxy
	operator     *apitest.Client
	// Each member sends one kind of request, so that no kind waits for another's lock on the member.
	uploader, claimant, redeemer *apitest.Client
	uploads, claims, redemptions []postRequest

	clients   sync.WaitGroup
	mutex     sync.Mutex
	responses map[*postRequest]*apitest.Response
}

// prepareWorkload builds requestCount requests of each kind. The redeemer starts with 1,000 points.
func prepareWorkload(t *testing.T, requestCount int) *workload {
	t.Helper()
	w := &workload{deployment: newDeployment(t), loadBalancer: startTCPProxy(t), responses: map[*postRequest]*apitest.Response{}}
	w.startBehindLoadBalancer()
	server := w.WithURL("http://" + w.loadBalancer.address.String())
	w.operator, w.uploader, w.claimant, w.redeemer = server.CreateOperator(), server.CreateMember(), server.CreateMember(), server.CreateMember()
	for range 10 {
		buildClaimRequest(t, w.operator, w.redeemer).send().RequireStatus(http.StatusOK)
	}

	station, memberCode, gift, now := server.CreateStation(), w.uploader.IssueMemberCode(), createGift(w.operator), time.Now()
	for index := range requestCount {
		w.uploads = append(w.uploads, buildUploadRequest(t, station, memberCode, now.Add(-time.Duration(index)*time.Minute)))
		w.claims = append(w.claims, buildClaimRequest(t, w.operator, w.claimant))
		w.redemptions = append(w.redemptions, buildRedemptionRequest(t, w.redeemer, gift))
	}
	return w
}

func (w *workload) startBehindLoadBalancer() {
	w.process = w.startProcess()
	w.loadBalancer.forwardTo("tcp", w.process.address)
}

func (w *workload) killProcess() {
	// The port of a dead process may be reused, so nothing may connect to it.
	w.loadBalancer.setFault(closeConnections)
	w.process.kill()
}

// startClients sends each kind of request in order, and retries each until it gets a response.
func (w *workload) startClients() {
	for _, requests := range [][]postRequest{w.uploads, w.claims, w.redemptions} {
		w.clients.Go(func() {
			for index := range requests {
				w.retryUntilAnswered(&requests[index])
			}
		})
	}
}

func (w *workload) retryUntilAnswered(request *postRequest) {
	for ; w.t.Context().Err() == nil; time.Sleep(pollInterval) {
		if response, err := request.client.TrySend(http.MethodPost, request.path, request.contentType, request.body); err == nil {
			w.mutex.Lock()
			w.responses[request] = response
			w.mutex.Unlock()
			return
		}
	}
}

func (w *workload) countResponses() int {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return len(w.responses)
}

// assertEachRequestAppliedOnce waits for the clients, and compares what they were told with what is stored.
func (w *workload) assertEachRequestAppliedOnce() {
	t, requestCount := w.t, len(w.uploads)
	t.Helper()
	waitUntil(t, "every request is answered", func() bool { return w.countResponses() == 3*requestCount })
	w.clients.Wait()

	var acknowledgedSessionIDs, storedSessionIDs []uuid.UUID
	for index := range requestCount {
		upload := apitest.Decode[httpapi.StationUploadResult](w.responses[&w.uploads[index]])
		acknowledgedSessionIDs = append(acknowledgedSessionIDs, upload.SessionID)
		assert.Contains(t, []string{"", "mission_already_claimed"}, w.responses[&w.claims[index]].GetErrorCode())
		w.responses[&w.redemptions[index]].RequireStatus(http.StatusOK)
	}
	for _, session := range listSessions(w.uploader) {
		storedSessionIDs = append(storedSessionIDs, session.ID)
		require.Len(t, session.Files, 1)
		assert.Equal(t, pdfContent, string(w.uploader.Get(session.Files[0].URL).Body))
	}
	assert.Equal(t, acknowledgedSessionIDs, storedSessionIDs)
	assert.Equal(t, requestCount, w.CountRows("events"))
	assert.Equal(t, requestCount, w.CountRows("redemptions"))
	assert.Equal(t, 10+2*requestCount, w.CountRows("point_entries"))
	assert.Equal(t, requestCount*missionPoints, getPointsBalance(w.claimant))
	assert.Equal(t, 1000-requestCount*giftCost, getPointsBalance(w.redeemer))
	assert.Equal(t, giftStock-requestCount, apitest.Decode[httpapi.GiftList](w.operator.Get("/operator/gifts")).Items[0].Stock)

	// The job removes the files of interrupted uploads after an hour.
	w.Clock.Advance(2 * time.Hour)
	w.RunJob("remove-queued-files")
	files, err := os.ReadDir(w.Config.UploadDirectory)
	require.NoError(t, err)
	assert.Len(t, files, requestCount)
}

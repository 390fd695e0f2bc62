package faulttest

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
)

func startTwoProcesses(t *testing.T) (*deployment, [2]*process) {
	t.Helper()
	d := newDeployment(t)
	return d, [2]*process{d.startProcess(), d.startProcess()}
}

func TestEmailCodeWorksOnceAcrossInstances(t *testing.T) {
	d, processes := startTwoProcesses(t)
	requestEmailCode(processes[0].NewClient()).RequireStatus(http.StatusNoContent)
	// The text part has the code on a line of its own.
	code := regexp.MustCompile(`(?m)^(\d{6})\r$`).FindStringSubmatch(d.smtpServer.ListMessages()[0].Data)
	require.NotNil(t, code)

	responses := apitest.SendConcurrently(10, func(index int) *apitest.Response {
		return processes[index%2].NewClient().Post("/auth/email-codes/verify", apitest.JSON{"email": testEmail, "code": code[1]})
	})

	assert.Equal(t, map[int]int{200: 1, 401: 9}, apitest.CountStatuses(responses))
}

func TestEmailCodeLimitHoldsAcrossInstances(t *testing.T) {
	d, processes := startTwoProcesses(t)

	responses := apitest.SendConcurrently(12, func(index int) *apitest.Response {
		return requestEmailCode(processes[index%2].NewClient())
	})

	assert.Equal(t, map[int]int{204: 5, 429: 7}, apitest.CountStatuses(responses))
	assert.Len(t, d.smtpServer.ListMessages(), 5)
}

func TestMemberCodeLimitHoldsAcrossInstances(t *testing.T) {
	d, processes := startTwoProcesses(t)
	user := d.CreateMember().User
	members := [2]*apitest.Client{processes[0].SignIn(user), processes[1].SignIn(user)}

	responses := apitest.SendConcurrently(24, func(index int) *apitest.Response { return members[index%2].Post("/member-codes", nil) })

	assert.Equal(t, map[int]int{201: 20, 429: 4}, apitest.CountStatuses(responses))
}

func TestMemberCodeAndFileOfOneInstanceServeTheOther(t *testing.T) {
	_, processes := startTwoProcesses(t)
	member, station := processes[0].CreateMember(), processes[1].CreateStation()

	buildUploadRequest(t, station, member.IssueMemberCode(), time.Now()).send().RequireStatus(http.StatusOK)

	assert.Equal(t, pdfContent, string(member.Get(listSessions(member)[0].Files[0].URL).Body))
}

func TestConcurrentClaimsPayOnceAcrossInstances(t *testing.T) {
	_, processes := startTwoProcesses(t)
	member := processes[0].CreateMember()
	claim := buildClaimRequest(t, processes[0].CreateOperator(), member)
	claims := [2]postRequest{claim, claim}
	claims[1].client = processes[1].SignIn(member.User)

	responses := apitest.SendConcurrently(20, func(index int) *apitest.Response { return claims[index%2].send() })

	assert.Equal(t, map[int]int{200: 1, 409: 19}, apitest.CountStatuses(responses))
	assert.Equal(t, 100, getPointsBalance(member))
}

func TestEventReachesOnlyItsMemberOnEveryInstance(t *testing.T) {
	_, processes := startTwoProcesses(t)
	member, station := processes[0].CreateMember(), processes[0].CreateStation()
	firstStream, received := openLiveStream(station, member)
	secondStream := processes[1].OpenEventStream(apitest.JSON{"token": member.Token, "lastEventId": received.ID})

	// The second stream may get the first of these as it subscribes, but needs a notification for the next.
	for range 2 {
		uploadWeight(station, processes[0].CreateMember())
		sessionID := uploadWeight(station, member)

		event := firstStream.ReadEvent()
		assert.Equal(t, apitest.Event{ID: event.ID, Type: "measurement_session.created", RefID: sessionID}, event)
		assert.Equal(t, event, secondStream.ReadEvent())
	}
}

func TestEachJobRunsOncePerPeriodAcrossInstances(t *testing.T) {
	d := newDeployment(t)
	// The lock makes both processes, which run their due jobs at startup, claim them at the same time.
	unlock := d.lockTables("job_runs", "SHARE")
	processes := [2]*process{d.startProcess(), d.startProcess()}
	d.waitForBlockedStatements("job_runs", 2*d.Config.DatabasePoolSize)

	unlock()

	for _, job := range d.App.ListJobs() {
		isAttempt := func(record logRecord) bool { return record.Job == job.Name && record.PeriodStart != "" }
		runCountsByPeriod := map[string]int{}
		for _, p := range processes {
			p.waitForLogRecord(isAttempt)
			for _, attempt := range p.listLogRecords(isAttempt) {
				if attempt.Msg == "job started" {
					runCountsByPeriod[attempt.PeriodStart]++
				}
			}
		}
		assert.NotEmpty(t, runCountsByPeriod, job.Name)
		for periodStart, runCount := range runCountsByPeriod {
			assert.Equal(t, 1, runCount, "%s at %s", job.Name, periodStart)
		}
	}
}

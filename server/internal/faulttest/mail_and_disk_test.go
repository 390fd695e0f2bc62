package faulttest

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
)

func TestMailServerOutageGives503UntilItEnds(t *testing.T) {
	d := newDeployment(t)
	proxy, environment := d.startSMTPProxy()
	client := d.startProcess(environment).NewClient()

	proxy.setFault(closeConnections)
	requestEmailCode(client).RequireError(http.StatusServiceUnavailable, "service_unavailable")

	proxy.setFault(noFault)
	requestEmailCode(client).RequireStatus(http.StatusNoContent)
	assert.Len(t, d.smtpServer.ListMessages(), 1)
}

func TestHangingMailServerGives503AndHoldsNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	proxy, environment := d.startSMTPProxy()
	p := d.startProcess(environment)
	proxy.setFault(discardTraffic)

	// Five requests are more than the pool has connections.
	responses := make(chan *apitest.Response, 5)
	for range 5 {
		go func() { responses <- requestEmailCode(p.NewClient()) }()
	}
	waitUntil(t, "every request has reached the mail server", func() bool { return proxy.countConnections() == 5 })

	p.CreateMember().Get("/me").RequireStatus(http.StatusOK)
	for range 5 {
		failure := (<-responses).RequireError(http.StatusServiceUnavailable, "service_unavailable")
		assert.Equal(t, "the mail server is unavailable", failure.Message)
	}
}

func TestUnwritableUploadDirectoryRefusesOnlyUploadsWithFilesUntilItRecovers(t *testing.T) {
	d := newDeployment(t)
	p := d.startProcess()
	member, station := p.CreateMember(), p.CreateStation()
	upload := buildUploadRequest(t, station, member.IssueMemberCode(), time.Now())
	// Permission bits do not stop root, but a regular file at the directory's path does.
	require.NoError(t, os.Remove(d.Config.UploadDirectory))
	require.NoError(t, os.WriteFile(d.Config.UploadDirectory, nil, 0o600))

	upload.send().RequireError(http.StatusServiceUnavailable, "service_unavailable")
	assert.Empty(t, listSessions(member))
	uploadWeight(station, p.CreateMember())

	require.NoError(t, os.Remove(d.Config.UploadDirectory))
	upload.send().RequireStatus(http.StatusOK)
	assert.Equal(t, pdfContent, string(member.Get(listSessions(member)[0].Files[0].URL).Body))
}

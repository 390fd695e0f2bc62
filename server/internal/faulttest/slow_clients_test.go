package faulttest

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/push"
)

// sendRawText opens a connection to the process and writes text, which may be part of a request.
func (p *process) sendRawText(text string) net.Conn {
	p.t.Helper()
	connection, err := new(net.Dialer).DialContext(p.t.Context(), "tcp", p.address)
	require.NoError(p.t, err)
	p.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(p.t, connection.SetDeadline(time.Now().Add(apitest.WaitTimeout)))
	_, err = io.WriteString(connection, text)
	require.NoError(p.t, err)
	return connection
}

func readStatus(t *testing.T, connection net.Conn) int {
	t.Helper()
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

// floodWithEvents stores 20 MB of events for member, which exceeds the sockets' buffers.
func (d *deployment) floodWithEvents(member *apitest.Client) {
	d.t.Helper()
	require.NoError(d.t, d.DB.Exec(`
		INSERT INTO events (user_id, type, ref_id, created_at)
		SELECT ?, repeat('x', 100000), gen_random_uuid(), now() FROM generate_series(1, 200)`, member.User.ID).Error)
	require.NoError(d.t, push.AnnounceEvents(d.DB, member.User.ID))
}

func TestClientThatNeverReadsIsDisconnected(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	p := d.startProcess()
	stalled := p.CreateMember()
	openLiveStream(p.CreateStation(), stalled)

	d.floodWithEvents(stalled)

	waitUntil(t, "the WebSocket is closed", func() bool { return p.readMetric("jaeda_open_websockets") == 0 })
}

func TestClientThatNeverReadsBlocksNeitherOthersNorShutdown(t *testing.T) {
	d := newDeployment(t)
	p := d.startProcess()
	stalled, station := p.CreateMember(), p.CreateStation()
	openLiveStream(station, stalled)
	d.floodWithEvents(stalled)

	otherStream, _ := openLiveStream(station, p.CreateMember())
	p.stop()

	assert.Equal(t, 1001, otherStream.ReadCloseCode())
}

func TestTrickledBodyTimesOutWithARetryableStatus(t *testing.T) {
	p := newDeployment(t).startProcess(apitest.Environment{"REQUEST_TIMEOUT": "500ms"})
	connection := p.sendRawText("POST /auth/email-codes HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 60000\r\n\r\n")

	go func() {
		for err := error(nil); err == nil; time.Sleep(pollInterval) {
			_, err = io.WriteString(connection, " ")
		}
	}()

	assert.Equal(t, http.StatusServiceUnavailable, readStatus(t, connection))
}

func TestStalledFileUploadsHoldNoDatabaseConnectionAndLeaveNoFile(t *testing.T) {
	d := newDeployment(t)
	p := d.startProcess()
	station := p.CreateStation()
	waitForFiles := func(expectedCount int) {
		waitUntil(t, fmt.Sprintf("the upload directory has %d files", expectedCount), func() bool {
			files, err := os.ReadDir(d.Config.UploadDirectory)
			require.NoError(t, err)
			return len(files) == expectedCount
		})
	}

	// Ten uploads are more than the pool has connections.
	connections := make([]net.Conn, 10)
	for index := range connections {
		connections[index] = p.sendRawText(fmt.Sprintf("POST /station/upload HTTP/1.1\r\nHost: localhost\r\nX-Station-Key: %s\r\n"+
			"Content-Type: multipart/form-data; boundary=b\r\nContent-Length: 1000000\r\n\r\n"+
			"--b\r\nContent-Disposition: form-data; name=files; filename=result.pdf\r\n\r\n%-8192s", station.Key, pdfContent))
	}
	waitForFiles(10)
	uploadWeight(station, p.CreateMember())

	for _, connection := range connections {
		require.NoError(t, connection.Close())
	}
	waitForFiles(0)
}

func TestConnectionWithIncompleteHeadersIsClosed(t *testing.T) {
	t.Parallel()
	connection := newDeployment(t).startProcess().sendRawText("GET /healthz HTTP/1.1\r\nHost: localhost\r\n")

	_, err := io.ReadAll(connection)

	assert.NoError(t, err)
}

func TestRequestCancelledByItsClientIsNotAServerError(t *testing.T) {
	d := newDeployment(t)
	p := d.startProcess()
	token := p.CreateMember().Token
	d.lockTables("point_entries", "ACCESS EXCLUSIVE")
	connection := p.sendRawText("GET /point-entries HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer " + token + "\r\n\r\n")
	d.waitForBlockedStatements("point_entries", 1)

	require.NoError(t, connection.Close())

	request := p.waitForLogRecord(func(record logRecord) bool { return record.Operation == "listPointEntries" })
	assert.Equal(t, 499, request.Status)
	assert.Empty(t, p.listLogRecords(func(record logRecord) bool {
		return record.Level == "ERROR" && strings.Contains(record.text, "canceled")
	}))
}

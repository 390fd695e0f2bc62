package httpapi_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

// lockUserUntilRollback makes every write for member wait.
func lockUserUntilRollback(t *testing.T, server *apitest.Server, member *apitest.Client) *gorm.DB {
	t.Helper()
	tx := server.DB.Begin()
	t.Cleanup(func() { tx.Rollback() })
	_, err := account.LockUser(tx, member.User.ID)
	require.NoError(t, err)
	return tx
}

func waitUntilAStatementIsBlocked(t *testing.T, server *apitest.Server) {
	t.Helper()
	require.Eventually(t, func() bool {
		var blockedCount int64
		err := server.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount).Error
		return err == nil && blockedCount > 0
	}, apitest.WaitTimeout, 5*time.Millisecond)
}

func updateProfileInBackground(member *apitest.Client) <-chan *apitest.Response {
	responses := make(chan *apitest.Response, 1)
	go func() { responses <- member.Put("/me/profile", buildProfileBody(nil)) }()
	return responses
}

func TestDatabaseOutageGives503AndEndsWithoutARestart(t *testing.T) {
	t.Parallel()
	server, proxy := apitest.NewServer(t).StartInstanceBehindProxy()
	member := server.CreateMember()

	proxy.BeginOutage()
	for range 6 {
		member.Get("/me").RequireError(http.StatusServiceUnavailable, "service_unavailable")
	}
	member.Get("/readyz").RequireError(http.StatusServiceUnavailable, "service_unavailable")
	member.Get("/healthz").RequireStatus(http.StatusOK)

	proxy.EndOutage()
	member.Get("/me").RequireStatus(http.StatusOK)
	member.Get("/readyz").RequireStatus(http.StatusOK)
}

func TestConnectionLostInATransactionGives503(t *testing.T) {
	t.Parallel()
	direct := apitest.NewServer(t)
	server, proxy := direct.StartInstanceBehindProxy()
	member := server.CreateMember()
	lockUserUntilRollback(t, direct, member)
	responses := updateProfileInBackground(member)
	waitUntilAStatementIsBlocked(t, direct)

	proxy.BeginOutage()

	(<-responses).RequireError(http.StatusServiceUnavailable, "service_unavailable")
}

func TestEventStoredDuringAnOutageIsDeliveredAfterIt(t *testing.T) {
	t.Parallel()
	direct := apitest.NewServer(t)
	server, proxy := direct.StartInstanceBehindProxy()
	member := server.CreateMember()
	stream, _ := openLiveStream(t, direct, member)

	proxy.BeginOutage()
	refID := storeEvent(t, direct, member)
	proxy.EndOutage()

	assert.Equal(t, refID, stream.ReadEvent().RefID)
}

func TestRequestTimeoutCancelsTheStatement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	tx := lockUserUntilRollback(t, server, member)

	server.StartInstance(apitest.Environment{"REQUEST_TIMEOUT": "500ms"}).SignIn(member.User).
		Put("/me/profile", buildProfileBody(nil)).RequireError(http.StatusServiceUnavailable, "service_unavailable")

	require.NoError(t, tx.Rollback().Error)
	assert.Equal(t, new(175.0), apitest.Decode[httpapi.User](member.Get("/me")).HeightCm)
}

func TestSlowBodyTimesOutWithARetryableStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Environment{"REQUEST_TIMEOUT": "200ms"})
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(apitest.WaitTimeout)))

	_, err = fmt.Fprint(connection, "POST /auth/email-codes HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 100\r\n\r\n{")
	require.NoError(t, err)

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	stream, _ := openLiveStream(t, server, member)
	tx := lockUserUntilRollback(t, server, member)
	responses := updateProfileInBackground(member)
	waitUntilAStatementIsBlocked(t, server)

	go server.Stop()
	// The stream's closing shows that the shutdown has begun.
	stream.ReadCloseCode()
	require.NoError(t, tx.Rollback().Error)

	(<-responses).RequireStatus(http.StatusOK)
}

func TestUnexpectedErrorIsLoggedButNotDisclosed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("DROP TABLE passkeys").Error)

	response := server.CreateMember().Get("/me/passkeys")
	server.Stop()

	failure := response.RequireError(http.StatusInternalServerError, "internal_error")
	assert.Equal(t, "the request failed; header X-Request-Id identifies it in the log", failure.Message)
	assert.Regexp(t, "request_id="+response.Header.Get("X-Request-Id")+" .*passkeys.* does not exist", server.Log.String())
}

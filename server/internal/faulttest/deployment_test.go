package faulttest

import (
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/clock"
	"jaeda/internal/mailer/mailertest"
)

const pollInterval = 10 * time.Millisecond

// deployment is the database, upload directory and mail server that a test's processes share.
// The embedded server is stopped: it only creates accounts and reads tables.
type deployment struct {
	*apitest.Server
	smtpServer *mailertest.Server

	t *testing.T
}

func newDeployment(t *testing.T) *deployment {
	t.Helper()
	smtpServer := mailertest.NewServer(t, mailertest.Options{})
	server := apitest.NewServer(t, apitest.Environment{
		"HTTP_ADDRESS":    "127.0.0.1:0",
		"METRICS_ADDRESS": "127.0.0.1:0",
		"SMTP_PORT":       strconv.Itoa(smtpServer.Config.Port),
		"SMTP_TLS":        "none",
		"LOG_LEVEL":       "debug",
		// By default the race detector delays every exit by a second.
		"GORACE": "atexit_sleep_ms=0",
	})
	server.Stop()
	// The processes read the system clock, and must accept the tokens that this server issues.
	server.Clock.Set(clock.System{}.Now())
	return &deployment{Server: server, smtpServer: smtpServer, t: t}
}

// startDatabaseProxy returns a proxy to the database, and the variable that makes a process use it.
func (d *deployment) startDatabaseProxy() (*tcpProxy, apitest.Environment) {
	target, err := pgx.ParseConfig(d.Config.DatabaseURL)
	require.NoError(d.t, err)
	proxy := startTCPProxy(d.t)
	proxy.forwardTo(pgconn.NetworkAddress(target.Host, target.Port))
	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: proxy.address.String(), Path: target.Database}
	return proxy, apitest.Environment{"DATABASE_URL": proxyURL.String()}
}

// startSMTPProxy returns a proxy to the mail server, and the variable that makes a process use it.
func (d *deployment) startSMTPProxy() (*tcpProxy, apitest.Environment) {
	proxy := startTCPProxy(d.t)
	proxy.forwardTo("tcp", "127.0.0.1:"+strconv.Itoa(d.smtpServer.Config.Port))
	return proxy, apitest.Environment{"SMTP_PORT": strconv.Itoa(proxy.address.Port)}
}

// lockTables holds a lock of the given mode until unlock is called or the test ends.
func (d *deployment) lockTables(tableNames, mode string) (unlock func()) {
	d.t.Helper()
	tx := d.DB.Begin()
	d.t.Cleanup(func() { tx.Rollback() })
	require.NoError(d.t, tx.Exec("LOCK TABLE "+tableNames+" IN "+mode+" MODE").Error)
	return func() { require.NoError(d.t, tx.Rollback().Error) }
}

// waitForBlockedStatements waits until at least expectedCount statements that match pattern wait for a lock.
func (d *deployment) waitForBlockedStatements(pattern string, expectedCount int) {
	d.t.Helper()
	waitUntil(d.t, strconv.Itoa(expectedCount)+" statements are blocked", func() bool {
		var blockedCount int64
		require.NoError(d.t, d.DB.Table("pg_stat_activity").
			Where("datname = current_database() AND wait_event_type = 'Lock' AND query ~ ?", pattern).Count(&blockedCount).Error)
		return int(blockedCount) >= expectedCount
	})
}

// waitUntil differs from require.Eventually in that isMet runs on the test's goroutine, so it may end the test.
func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(apitest.WaitTimeout); !isMet(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

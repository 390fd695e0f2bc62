// Package apitest starts the whole server for a test, on a database of its own.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jaeda/internal/app"
	"jaeda/internal/clock/clocktest"
	"jaeda/internal/config"
	"jaeda/internal/database/databasetest"
)

// StartTime is where every test's clock starts: Wednesday 13 January 2027, 12:00 in Seoul.
var StartTime = time.Date(2027, time.January, 13, 3, 0, 0, 0, time.UTC)

// Server is one running instance. Its jobs run only through RunJob.
type Server struct {
	App     *app.App
	Config  config.Config
	DB      *gorm.DB
	Clock   *clocktest.Clock
	Mailbox *Mailbox
	Log     *Log
	URL     string

	t           *testing.T
	environment Environment
	httpClient  *http.Client
	stop        func()
}

// Environment holds configuration variables by name.
type Environment map[string]string

func (e Environment) merge(overrides []Environment) Environment {
	merged := maps.Clone(e)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// NewServer starts an instance that stops when the test ends. overrides replace the test defaults.
func NewServer(t *testing.T, overrides ...Environment) *Server {
	t.Helper()
	databaseConfig := databasetest.Create(t)
	environment := Environment{
		"DATABASE_URL":       databaseConfig.DatabaseURL,
		"DATABASE_POOL_SIZE": strconv.Itoa(databaseConfig.DatabasePoolSize),
		"SECRET_KEY":         "0123456789abcdef0123456789abcdef",
		"UPLOAD_DIRECTORY":   t.TempDir(),
		"SMTP_HOST":          "127.0.0.1",
		"SMTP_FROM":          "Jaeda <no-reply@example.com>",
		"REQUEST_TIMEOUT":    "1m",
	}
	return startServer(t, environment.merge(overrides), clocktest.New(StartTime), &Mailbox{})
}

// StartInstance starts another instance with the same database, clock and mailbox.
func (s *Server) StartInstance(overrides ...Environment) *Server {
	s.t.Helper()
	return startServer(s.t, s.environment.merge(overrides), s.Clock, s.Mailbox)
}

// GetEnvironment returns the instance's configuration variables, with overrides applied.
func (s *Server) GetEnvironment(overrides ...Environment) Environment {
	return s.environment.merge(overrides)
}

// WithURL returns a copy whose clients reach another instance on the same database, at url.
func (s Server) WithURL(url string) *Server {
	s.URL = url
	return &s
}

func startServer(t *testing.T, environment Environment, clock *clocktest.Clock, mailbox *Mailbox) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	// WebAuthn accepts localhost as a relying party, but not an IP address.
	serverURL := "http://localhost:" + strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
	if environment["PUBLIC_URL"] == "" {
		environment["PUBLIC_URL"] = serverURL
	}
	cfg, err := config.Load(environment)
	require.NoError(t, err)

	log := &Log{output: t.Output()}
	instance, err := app.New(t.Context(), cfg, app.Dependencies{
		Clock:  clock,
		Mailer: mailbox,
		Logger: slog.New(slog.NewTextHandler(log, nil)),
	})
	require.NoError(t, err)

	server := &Server{
		App: instance, Config: cfg, DB: instance.DB, Clock: clock, Mailbox: mailbox, Log: log, URL: serverURL,
		t: t, environment: environment, httpClient: &http.Client{Transport: &http.Transport{ExpectContinueTimeout: WaitTimeout}},
	}
	server.serve(listener)
	return server
}

func (s *Server) serve(listener net.Listener) {
	ctx, cancel := context.WithCancel(context.Background())
	done := make(chan struct{})
	var serveError error
	go func() {
		defer close(done)
		serveError = s.App.ServeAPI(ctx, listener)
	}()
	s.stop = func() {
		s.CloseIdleConnections()
		cancel()
		<-done
	}
	s.t.Cleanup(func() {
		s.Stop()
		require.NoError(s.t, serveError)
		require.NoError(s.t, s.App.Close())
	})
}

// CloseIdleConnections closes the clients' unused connections, for which a graceful shutdown waits 5 s.
func (s *Server) CloseIdleConnections() {
	s.httpClient.CloseIdleConnections()
}

// Stop shuts the instance down gracefully and waits for it.
func (s *Server) Stop() {
	s.stop()
}

// RunJob runs the named job once, whether or not it is due.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	for _, job := range s.App.ListJobs() {
		if job.Name == name {
			require.NoError(s.t, job.Run(s.t.Context()))
			return
		}
	}
	s.t.Fatalf("job %q does not exist", name)
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(tableName string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}

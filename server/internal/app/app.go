// Package app wires the server's packages into one instance.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"jaeda/internal/clock"
	"jaeda/internal/config"
	"jaeda/internal/database"
	"jaeda/internal/httpapi"
	"jaeda/internal/jobs"
	"jaeda/internal/mailer"
	"jaeda/internal/telemetry"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	// shutdownTimeout fits the 30 s that orchestrators wait before they kill a process.
	shutdownTimeout = 20 * time.Second
)

// Dependencies are the parts of the environment that tests replace.
type Dependencies struct {
	Clock  clock.Clock
	Mailer mailer.Sender
	Logger *slog.Logger
}

// App is one instance of the server.
type App struct {
	Dependencies
	Config    config.Config
	DB        *gorm.DB
	Services  *httpapi.Handler
	Scheduler *jobs.Scheduler
	metrics   *telemetry.Metrics
	router    http.Handler
}

// New connects to the database and builds the services. It refuses an outdated schema.
func New(ctx context.Context, cfg config.Config, dependencies Dependencies) (*App, error) {
	db, err := database.Open(cfg.Database, dependencies.Clock, dependencies.Logger)
	if err != nil {
		return nil, err
	}
	app := &App{Dependencies: dependencies, Config: cfg, DB: db}
	if err := app.initialize(ctx); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func (a *App) initialize(ctx context.Context) error {
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	if err := database.CheckSchema(ctx, pool); err != nil {
		return err
	}
	a.metrics = telemetry.New(pool)
	a.Scheduler = jobs.NewScheduler(a.DB, a.Clock, a.Logger, a.metrics)
	if a.Services, err = a.buildServices(); err != nil {
		return err
	}
	a.router, err = httpapi.NewRouter(a.Services, a.Config, a.Logger, a.metrics)
	return err
}

// ServeAPI serves the API until ctx ends. It then closes the WebSockets, so
// that they move to another instance, and lets the requests in progress finish.
func (a *App) ServeAPI(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.Services.Events.Run(ctx)
		return nil
	})
	group.Go(func() error { return a.serveHTTP(ctx, listener, a.router) })
	return group.Wait()
}

// ServeMetrics serves the Prometheus metrics until ctx ends.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	return a.serveHTTP(ctx, listener, a.metrics.NewHandler())
}

// RunJobs runs the periodic jobs until ctx ends.
func (a *App) RunJobs(ctx context.Context) {
	a.Scheduler.Run(ctx, a.ListJobs())
}

// Close releases the database connections.
func (a *App) Close() error {
	return database.Close(a.DB)
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("finish the requests in progress: %w", err), server.Close())
	}
	return nil
}

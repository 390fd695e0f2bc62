package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"jaeda/internal/app"
	"jaeda/internal/clock"
	"jaeda/internal/config"
	"jaeda/internal/mailer"
)

const smtpTimeout = 8 * time.Second

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the periodic jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			cfg, err := config.Load(env.ToMap(os.Environ()))
			if err != nil {
				return err
			}
			logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: cfg.LogLevel}))
			slog.SetDefault(logger)
			instance, err := app.New(command.Context(), cfg, app.Dependencies{
				Clock:  clock.System{},
				Mailer: mailer.NewSMTPSender(cfg.SMTP, smtpTimeout),
				Logger: logger,
			})
			if err != nil {
				return err
			}
			runError := runInstance(command.Context(), instance)
			// Closing a TLS connection that the database has already dropped fails, but loses nothing.
			if err := instance.Close(); err != nil {
				logger.WarnContext(command.Context(), "a database connection did not close cleanly", "error", err)
			}
			return runError
		},
	}
}

// runInstance returns once ctx ends or a listener fails, and everything has stopped.
func runInstance(ctx context.Context, instance *app.App) error {
	group, ctx := errgroup.WithContext(ctx)
	startListener := func(variable, address string, serve func(context.Context, net.Listener) error) {
		group.Go(func() error {
			listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
			if err != nil {
				return fmt.Errorf("listen on %s: %w", variable, err)
			}
			instance.Logger.InfoContext(ctx, "listening", "variable", variable, "address", listener.Addr().String())
			return serve(ctx, listener)
		})
	}
	startListener("HTTP_ADDRESS", instance.Config.HTTPAddress, instance.ServeAPI)
	if instance.Config.MetricsAddress != "" {
		startListener("METRICS_ADDRESS", instance.Config.MetricsAddress, instance.ServeMetrics)
	}
	group.Go(func() error {
		instance.RunJobs(ctx)
		return nil
	})
	return group.Wait()
}

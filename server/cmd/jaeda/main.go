// Command jaeda serves and administers the Jaeda API.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"jaeda/internal/clock"
	"jaeda/internal/config"
	"jaeda/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "jaeda",
		Short:             "The Jaeda API server. Environment variables configure it.",
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
		// Usage helps with wrong arguments, which are refused before this runs, but not with later errors.
		PersistentPreRun: func(command *cobra.Command, _ []string) { command.SilenceUsage = true },
	}
	root.SetOut(os.Stdout)
	root.AddCommand(
		newMigrateCommand(),
		newServeCommand(),
		newGrantOperatorCommand(),
		newRevokeOperatorCommand(),
		newImportStationsCommand(),
	)
	return root
}

// withDatabase runs a command's work on the database at DATABASE_URL, whose schema must be current.
func withDatabase(command *cobra.Command, work func(db *gorm.DB) error) error {
	return withConnection(command, func(db *gorm.DB) error {
		pool, err := db.DB()
		if err != nil {
			return err
		}
		if err := database.CheckSchema(command.Context(), pool); err != nil {
			return err
		}
		return work(db)
	})
}

func withConnection(command *cobra.Command, work func(db *gorm.DB) error) error {
	cfg, err := config.LoadDatabase(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	// The command prints the returned error, so GORM's log would repeat it.
	db, err := database.Open(cfg, clock.System{}, slog.New(slog.DiscardHandler))
	if err != nil {
		return err
	}
	return errors.Join(work(db.WithContext(command.Context())), database.Close(db))
}

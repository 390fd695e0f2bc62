package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"jaeda/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withConnection(command, func(db *gorm.DB) error {
				pool, err := db.DB()
				if err != nil {
					return err
				}
				appliedCount, err := database.Migrate(command.Context(), pool)
				if err != nil {
					return err
				}
				command.Printf("The schema is current. Migrations applied: %d.\n", appliedCount)
				return nil
			})
		},
	}
}

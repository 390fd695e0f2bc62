package main

import (
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/clock"
)

func newGrantOperatorCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "grant-operator EMAIL",
		Short: "Give an account the operator role, creating the account if needed",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return withDatabase(command, func(db *gorm.DB) error {
				if err := account.GrantOperator(db, clock.System{}.Now(), arguments[0]); err != nil {
					return err
				}
				command.Printf("%s has the operator role.\n", arguments[0])
				return nil
			})
		},
	}
}

func newRevokeOperatorCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "revoke-operator EMAIL",
		Short: "Give an account the member role",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return withDatabase(command, func(db *gorm.DB) error {
				if err := account.RevokeOperator(db, arguments[0]); err != nil {
					return err
				}
				command.Printf("%s has the member role.\n", arguments[0])
				return nil
			})
		},
	}
}

package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"jaeda/migrations"
)

const (
	lockRetrySeconds = 1
	lockRetryCount   = 600
)

// ErrSchemaOutdated means that the database lacks migrations that this binary has.
var ErrSchemaOutdated = errors.New("the database schema is outdated: run `jaeda migrate`")

// Migrate applies the pending migrations and returns their count. An advisory
// lock makes concurrent calls safe.
func Migrate(ctx context.Context, pool *sql.DB) (int, error) {
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// CheckSchema returns ErrSchemaOutdated when a migration is pending.
func CheckSchema(ctx context.Context, pool *sql.DB) error {
	provider, err := newMigrationProvider(pool)
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read the schema version: %w", err)
	}
	if hasPending {
		return ErrSchemaOutdated
	}
	return nil
}

func newMigrationProvider(pool *sql.DB) (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, lockRetryCount))
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
}

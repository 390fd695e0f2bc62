// Package databasetest gives each test its own PostgreSQL database on the
// server at DATABASE_URL, or on the local server when that is unset.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"log/slog"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jaeda/internal/clock"
	"jaeda/internal/config"
	"jaeda/internal/database"
	"jaeda/migrations"
)

const (
	// Without a host, pgx uses the local socket, where peer authentication needs no password.
	defaultServerURL = "postgres:///postgres"
	// Parallel tests share PostgreSQL's default limit of 100 connections.
	poolSize = 4
)

// Create returns the settings of a new, migrated database that is dropped when the test passes.
func Create(t testing.TB) config.Database {
	t.Helper()
	return createFromTemplate(t, gooseMigrator{})
}

// CreateEmpty is like Create, without the migrations.
func CreateEmpty(t testing.TB) config.Database {
	t.Helper()
	return createFromTemplate(t, pgtestdb.NoopMigrator{})
}

// Open connects to a new, migrated database.
func Open(t testing.TB, clock clock.Clock) *gorm.DB {
	t.Helper()
	db, err := database.Open(Create(t), clock, slog.New(slog.NewTextHandler(t.Output(), nil)))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func createFromTemplate(t testing.TB, migrator pgtestdb.Migrator) config.Database {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
	server, err := pgx.ParseConfig(serverURL)
	require.NoError(t, err)
	parsedURL, err := url.Parse(serverURL)
	require.NoError(t, err)
	// In the query, these would override pgtestdb's role and database, and leave a template that only one role can read.
	options := parsedURL.Query()
	for _, name := range []string{"user", "password", "dbname"} {
		options.Del(name)
	}

	instance := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		// pgtestdb joins these into a URL without escaping. A socket directory stays in Options.
		Host:     parsedURL.Hostname(),
		Port:     strconv.Itoa(int(server.Port)),
		User:     url.QueryEscape(server.User),
		Password: url.QueryEscape(server.Password),
		// The database that DATABASE_URL names may not exist yet.
		Database:                  "postgres",
		Options:                   options.Encode(),
		ForceTerminateConnections: true,
	}, migrator)
	return config.Database{DatabaseURL: instance.URL(), DatabasePoolSize: poolSize}
}

type gooseMigrator struct{}

func (gooseMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (gooseMigrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	_, err := database.Migrate(ctx, pool)
	return err
}

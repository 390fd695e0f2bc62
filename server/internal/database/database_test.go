package database_test

import (
	"bytes"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jaeda/internal/clock"
	"jaeda/internal/config"
	"jaeda/internal/database"
	"jaeda/internal/database/databasetest"
)

func openDatabase(t *testing.T, cfg config.Database, logHandler slog.Handler) *gorm.DB {
	t.Helper()
	db, err := database.Open(cfg, clock.System{}, slog.New(logHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func TestLogOfAFailedStatementHasNoParameterValues(t *testing.T) {
	var log bytes.Buffer
	db := openDatabase(t, databasetest.CreateEmpty(t), slog.NewTextHandler(&log, nil))

	var emails []string
	require.Error(t, db.Raw("SELECT email FROM scanned WHERE email = ?", "private@example.com").Scan(&emails).Error)
	require.Error(t, db.Table("plucked").Where("email = ?", "private@example.com").Pluck("email", &emails).Error)

	assert.Contains(t, log.String(), "FROM scanned")
	assert.Contains(t, log.String(), `FROM \"plucked\"`)
	assert.NotContains(t, log.String(), "private")
}

func TestConcurrentMigrationsApplyEachFileOnce(t *testing.T) {
	cfg := databasetest.CreateEmpty(t)
	db := openDatabase(t, cfg, slog.DiscardHandler)

	var appliedCount atomic.Int64
	var group sync.WaitGroup
	for range 3 {
		pool, err := openDatabase(t, cfg, slog.DiscardHandler).DB()
		require.NoError(t, err)
		group.Go(func() {
			count, err := database.Migrate(t.Context(), pool)
			appliedCount.Add(int64(count))
			assert.NoError(t, err)
		})
	}
	group.Wait()

	var versionCount int64
	require.NoError(t, db.Table("goose_db_version").Where("version_id > 0").Distinct("version_id").Count(&versionCount).Error)
	assert.Positive(t, versionCount)
	assert.Equal(t, versionCount, appliedCount.Load())
}

func TestSchemaWithoutTheLatestMigrationIsOutdated(t *testing.T) {
	db := databasetest.Open(t, clock.System{})
	pool, err := db.DB()
	require.NoError(t, err)
	require.NoError(t, database.CheckSchema(t.Context(), pool))

	require.NoError(t, db.Exec("DELETE FROM goose_db_version WHERE version_id = (SELECT max(version_id) FROM goose_db_version)").Error)

	assert.ErrorIs(t, database.CheckSchema(t.Context(), pool), database.ErrSchemaOutdated)
}

func TestEveryForeignKeyToUsersIsIndexed(t *testing.T) {
	db := databasetest.Open(t, clock.System{})

	var unindexedConstraints []string
	require.NoError(t, db.Raw(`
		SELECT conname FROM pg_constraint
		WHERE confrelid = 'users'::regclass
			AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`).
		Scan(&unindexedConstraints).Error)

	assert.Empty(t, unindexedConstraints)
}

func TestAbandonedTransactionHasATimeout(t *testing.T) {
	db := openDatabase(t, databasetest.CreateEmpty(t), slog.DiscardHandler)

	var timeout string
	require.NoError(t, db.Raw("SHOW idle_in_transaction_session_timeout").Scan(&timeout).Error)

	assert.Equal(t, "30s", timeout)
}

func TestTerminatedConnectionIsUnavailableButASyntaxErrorIsNot(t *testing.T) {
	db := openDatabase(t, databasetest.CreateEmpty(t), slog.DiscardHandler)

	assert.False(t, database.IsUnavailable(db.Exec("SELEC 1").Error))
	assert.True(t, database.IsUnavailable(db.Exec("SELECT pg_terminate_backend(pg_backend_pid()), pg_sleep(5)").Error))
}

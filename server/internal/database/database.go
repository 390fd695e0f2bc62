// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"

	"jaeda/internal/clock"
	"jaeda/internal/config"
)

const connectTimeout = 3 * time.Second

// Open returns a connection pool whose log never contains parameter values.
func Open(cfg config.Database, clock clock.Clock, logger *slog.Logger) (*gorm.DB, error) {
	connectionConfig, err := ParseURL(cfg.DatabaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(configureTypes))
	// With fewer idle than open connections, database/sql reconnects constantly under load.
	pool.SetMaxOpenConns(cfg.DatabasePoolSize)
	pool.SetMaxIdleConns(cfg.DatabasePoolSize)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		NowFunc:                clock.Now,
		Logger:                 newStatementLogger(logger),
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	return db, nil
}

// Close closes the pool behind db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// ParseURL returns the connection settings for databaseURL.
func ParseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	// Casts between date and timestamptz must not depend on the database server's zone.
	connectionConfig.RuntimeParams["timezone"] = "UTC"
	// Otherwise an instance that loses power or network keeps its row locks until TCP gives up, hours later.
	connectionConfig.RuntimeParams["idle_in_transaction_session_timeout"] = "30s"
	return connectionConfig, nil
}

func configureTypes(_ context.Context, connection *pgx.Conn) error {
	registerUUIDEncoding(connection.TypeMap())
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

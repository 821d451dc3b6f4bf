// Package database connects to PostgreSQL and Redis and applies the migrations.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/jonboulle/clockwork"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"yamabiko/server/migrations"
)

const (
	connectTimeout = 5 * time.Second
	maxIdleTime    = time.Minute

	sqlStateUnknownDatabase = "3D000"
)

// Open returns a connection pool. It connects lazily, so it succeeds while PostgreSQL is down.
func Open(databaseURL string, maxConnections int, clock clockwork.Clock) (*gorm.DB, error) {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connConfig.ConnectTimeout == 0 {
		connConfig.ConnectTimeout = connectTimeout
	}
	pool := stdlib.OpenDB(*connConfig)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which include positions and names.
		Logger:                 logger.Discard,
		NowFunc:                clock.Now,
		TranslateError:         true,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
}

// Ping checks that PostgreSQL answers.
func Ping(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT 1").Error
}

// Close closes the connection pool.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. An advisory lock serializes concurrent callers.
func Migrate(ctx context.Context, databaseURL string) error {
	pool, err := sql.Open("pgx", databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	defer pool.Close()
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	// Each feature numbers its migrations in its own range, so a new one can precede an applied one.
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files,
		goose.WithSessionLocker(locker), goose.WithAllowOutofOrder(true))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CreateIfMissing creates the database that databaseURL names unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	conn, err := pgx.Connect(ctx, databaseURL)
	if err == nil {
		return conn.Close(ctx)
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); !ok || pgErr.Code != sqlStateUnknownDatabase {
		return err
	}
	return executeOnServer(ctx, databaseURL, "CREATE DATABASE %s")
}

// Drop drops the database that databaseURL names and ends its sessions.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeOnServer runs statementFormat, with the quoted database name as its operand, in the maintenance database.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil {
		return fmt.Errorf("parse database URL: %w", err)
	}
	name := pgx.Identifier{strings.TrimPrefix(parsedURL.Path, "/")}
	parsedURL.Path = "/postgres"
	conn, err := pgx.Connect(ctx, parsedURL.String())
	if err != nil {
		return err
	}
	_, err = conn.Exec(ctx, fmt.Sprintf(statementFormat, name.Sanitize()))
	return errors.Join(err, conn.Close(ctx))
}

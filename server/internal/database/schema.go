package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"yamabiko/server/migrations"
)

const sqlStateUnknownDatabase = "3D000"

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

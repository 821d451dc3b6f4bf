// Package databasetest gives each test its own PostgreSQL database and Redis namespace.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"yamabiko/server/internal/database"
)

// MaxConnections keeps parallel tests under PostgreSQL's default limit of 100 connections.
const MaxConnections = 4

// CreateDatabase creates a migrated database on the server that DATABASE_URL names and returns its URL.
// The database is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, err := BuildDatabaseURL(GenerateName())
	require.NoError(t, err)
	require.NoError(t, database.CreateIfMissing(t.Context(), databaseURL),
		"PostgreSQL is not reachable: start it or set DATABASE_URL")
	t.Cleanup(func() { require.NoError(t, database.Drop(context.Background(), databaseURL)) })
	require.NoError(t, database.Migrate(t.Context(), databaseURL))
	return databaseURL
}

// BuildDatabaseURL returns the URL of the named database on the server that DATABASE_URL names.
func BuildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://127.0.0.1:5432/postgres"))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	query := databaseURL.Query()
	query.Set("synchronous_commit", "off")
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String(), nil
}

// Open returns a pool on a new, migrated database.
func Open(t testing.TB, clock clockwork.Clock) *gorm.DB {
	t.Helper()
	db, err := database.Open(CreateDatabase(t), MaxConnections, clock)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// GetRedisURL returns REDIS_URL, or the local default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// OpenRedis returns a client and a unique namespace, whose keys are deleted when the test ends.
func OpenRedis(t testing.TB) (client *redis.Client, namespace string) {
	t.Helper()
	client, err := database.OpenRedis(GetRedisURL())
	require.NoError(t, err)
	require.NoError(t, client.Ping(t.Context()).Err(), "Redis is not reachable: start it or set REDIS_URL")
	namespace = GenerateName()
	t.Cleanup(func() {
		require.NoError(t, DeleteNamespace(context.Background(), client, namespace))
		require.NoError(t, client.Close())
	})
	return client, namespace
}

// DeleteNamespace deletes the keys and the job queue of a Redis namespace.
func DeleteNamespace(ctx context.Context, client *redis.Client, namespace string) error {
	keys := client.Scan(ctx, 0, "*"+namespace+"*", 1000).Iterator()
	for key := range keys.Vals(ctx) {
		if err := client.Del(ctx, key).Err(); err != nil {
			return err
		}
	}
	return errors.Join(keys.Err(), client.SRem(ctx, "asynq:queues", namespace).Err())
}

// GenerateName returns a unique name for a database or a Redis namespace.
func GenerateName() string {
	return "yamabiko_test_" + strings.ToLower(rand.Text())
}

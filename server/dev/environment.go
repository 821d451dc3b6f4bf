package main

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"net"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"

	"yamabiko/server/internal/config"
	"yamabiko/server/internal/database"
)

// loadEnvironment returns the process environment on top of the local defaults.
func loadEnvironment() map[string]string {
	environment := map[string]string{
		"DATABASE_URL": "postgres://127.0.0.1:5432/yamabiko_dev",
		"REDIS_URL":    "redis://127.0.0.1:6379",
		"PUBLIC_URL":   "http://" + net.JoinHostPort(findLocalAddress(), cmp.Or(os.Getenv("PORT"), "8080")),
		"TOKEN_SECRET": "development-only-token-secret-0123456789",
		// Every browser tab and every end-to-end test registers from one address.
		"DEVICES_PER_ADDRESS_PER_HOUR": "100000",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return environment
}

// findLocalAddress returns the address at which a phone on the local network can open an invite link.
func findLocalAddress() string {
	addresses, err := net.InterfaceAddrs()
	if err != nil {
		return "localhost"
	}
	for _, address := range addresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP.String()
		}
	}
	return "localhost"
}

// prepareStores creates and migrates the database, checks Redis, and gives the database its own Redis namespace.
func prepareStores(ctx context.Context, settings *config.Config) error {
	if err := database.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		return newPrerequisiteError("PostgreSQL", "DATABASE_URL", err)
	}
	if err := pingRedis(ctx, settings.RedisURL); err != nil {
		return newPrerequisiteError("Redis", "REDIS_URL", err)
	}
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	conn, err := pgx.Connect(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	// The OID changes when a database is recreated, so the new one inherits no limits or completed jobs.
	return conn.QueryRow(ctx, "SELECT datname || '_' || oid FROM pg_database WHERE datname = current_database()").
		Scan(&settings.RedisNamespace)
}

func pingRedis(ctx context.Context, redisURL string) error {
	client, err := database.OpenRedis(redisURL)
	if err != nil {
		return err
	}
	defer client.Close()
	return client.Ping(ctx).Err()
}

func newPrerequisiteError(name, setting string, cause error) error {
	// pgx reports each connection attempt on its own line.
	lines := strings.Split(cause.Error(), "\n")
	return fmt.Errorf("cannot use %s: start it or set %s (%s)", name, setting, strings.TrimSpace(lines[len(lines)-1]))
}

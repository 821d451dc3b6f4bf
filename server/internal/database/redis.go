package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/redis/go-redis/v9"
)

// OpenRedis returns a client. It connects lazily, so it succeeds while Redis is down.
func OpenRedis(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		// The text of a url.Error holds the URL, and so the password.
		err = urlErr.Err
	}
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	// Callers have a fallback or retry by themselves, so a refused connection should fail at once.
	options.DialerRetries = 1
	return redis.NewClient(options), nil
}

// SetRedisLogger sends go-redis's process-wide log to logger at debug level. Callers log the errors they receive.
func SetRedisLogger(logger *slog.Logger) {
	redis.SetLogger(redisLogger{logger})
}

type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, args...))
}

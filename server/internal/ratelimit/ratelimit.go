// Package ratelimit enforces limits that all nodes share.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"log/slog"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"yamabiko/server/internal/apierror"
)

const (
	redisTimeout = 2 * time.Second
	// redisRetryDelay is how long Redis is skipped after a failure, so that requests do not each wait for the timeout.
	redisRetryDelay = 5 * time.Second
)

// Limit allows Count events per key in a fixed window that starts at the key's first event.
type Limit struct {
	Name   string
	Count  int
	Window time.Duration
}

// Limiter counts in Redis. While Redis is down it counts in this node's memory, so limits then apply per node.
type Limiter struct {
	redis     *redis.Client
	namespace string
	secret    []byte
	clock     clockwork.Clock
	logger    *slog.Logger
	fallback  memoryCounters
	// skipRedisUntil is in Unix milliseconds.
	skipRedisUntil atomic.Int64
}

// NewLimiter returns a Limiter. Keys are hashed with secret, so Redis holds no address or token.
func NewLimiter(client *redis.Client, namespace, secret string, clock clockwork.Clock, logger *slog.Logger) *Limiter {
	return &Limiter{redis: client, namespace: namespace, secret: []byte(secret), clock: clock, logger: logger}
}

// Consume counts one event for key and returns a 429 *apierror.Error if the limit was already exhausted.
func (l *Limiter) Consume(ctx context.Context, limit Limit, key string) error {
	if current := l.addEvents(ctx, limit, key, 1); current.count > limit.Count {
		return l.newError(limit, current)
	}
	return nil
}

// IsExhausted reports whether Consume would refuse an event for key. It counts no event.
func (l *Limiter) IsExhausted(ctx context.Context, limit Limit, key string) bool {
	return l.addEvents(ctx, limit, key, 0).count >= limit.Count
}

// Record counts one event for key, whether or not the limit is exhausted.
func (l *Limiter) Record(ctx context.Context, limit Limit, key string) {
	l.addEvents(ctx, limit, key, 1)
}

// Refund takes back one event that Consume counted.
func (l *Limiter) Refund(ctx context.Context, limit Limit, key string) {
	l.addEvents(ctx, limit, key, -1)
}

// addEventsScript takes the time as an argument so that windows follow the injected clock.
var addEventsScript = redis.NewScript(`
local now, window, delta = tonumber(ARGV[1]), tonumber(ARGV[2]), tonumber(ARGV[3])
local state = redis.call('HMGET', KEYS[1], 'count', 'endsAt')
local count, endsAt = tonumber(state[1]), tonumber(state[2])
if not endsAt or endsAt <= now then count, endsAt = 0, now + window end
if delta > 0 or (delta < 0 and count > 0) then
  count = count + delta
  redis.call('HSET', KEYS[1], 'count', count, 'endsAt', endsAt)
  redis.call('PEXPIRE', KEYS[1], endsAt - now)
end
return {count, endsAt}`)

func (l *Limiter) addEvents(ctx context.Context, limit Limit, key string, delta int) counter {
	now := l.clock.Now()
	mac := hmac.New(sha256.New, l.secret)
	mac.Write([]byte(key))
	counterKey := fmt.Sprintf("%s:limit:%s:%s", l.namespace, limit.Name, hex.EncodeToString(mac.Sum(nil)[:16]))

	if now.UnixMilli() >= l.skipRedisUntil.Load() {
		// A client that disconnects must not cancel the count, or look like a Redis failure.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
		defer cancel()
		result, err := addEventsScript.Run(ctx, l.redis, []string{counterKey},
			now.UnixMilli(), limit.Window.Milliseconds(), delta).Int64Slice()
		if err == nil {
			return counter{count: int(result[0]), endsAt: time.UnixMilli(result[1])}
		}
		l.skipRedisUntil.Store(l.clock.Now().Add(redisRetryDelay).UnixMilli())
		l.logger.Warn("rate limits fall back to node memory", "error", err)
	}
	return l.fallback.addEvents(counterKey, delta, now, limit.Window)
}

func (l *Limiter) newError(limit Limit, current counter) error {
	return &apierror.Error{
		Status:     http.StatusTooManyRequests,
		Code:       "rate_limited",
		Message:    fmt.Sprintf("limit %s allows %d per %s", limit.Name, limit.Count, limit.Window),
		RetryAfter: current.endsAt.Sub(l.clock.Now()),
	}
}

package ratelimit_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/database"
	"yamabiko/server/internal/database/databasetest"
	"yamabiko/server/internal/ratelimit"
)

var (
	limit  = ratelimit.Limit{Name: "test", Count: 2, Window: time.Minute}
	logger = slog.New(slog.DiscardHandler)
)

// runWithAndWithoutRedis runs test on a Limiter whose Redis is up and on one whose client is closed.
func runWithAndWithoutRedis(t *testing.T, test func(t *testing.T, limiter *ratelimit.Limiter, clock *clockwork.FakeClock)) {
	closedClient, err := database.OpenRedis(databasetest.GetRedisURL())
	require.NoError(t, err)
	require.NoError(t, closedClient.Close())
	client, namespace := databasetest.OpenRedis(t)

	for name, client := range map[string]*redis.Client{"Redis up": client, "Redis down": closedClient} {
		t.Run(name, func(t *testing.T) {
			clock := clockwork.NewFakeClockAt(time.Unix(1_800_000_000, 0))
			test(t, ratelimit.NewLimiter(client, namespace, "secret", clock, logger), clock)
		})
	}
}

func TestLimitAppliesPerKeyUntilItsWindowEnds(t *testing.T) {
	runWithAndWithoutRedis(t, func(t *testing.T, limiter *ratelimit.Limiter, clock *clockwork.FakeClock) {
		require.NoError(t, limiter.Consume(t.Context(), limit, "a"))
		require.NoError(t, limiter.Consume(t.Context(), limit, "a"))
		clock.Advance(20 * time.Second)

		var limited *apierror.Error
		require.ErrorAs(t, limiter.Consume(t.Context(), limit, "a"), &limited)
		assert.Equal(t, 40*time.Second, limited.RetryAfter)
		assert.NoError(t, limiter.Consume(t.Context(), limit, "b"))

		clock.Advance(40 * time.Second)
		assert.NoError(t, limiter.Consume(t.Context(), limit, "a"))
	})
}

func TestRefundedEventsDoNotCount(t *testing.T) {
	runWithAndWithoutRedis(t, func(t *testing.T, limiter *ratelimit.Limiter, _ *clockwork.FakeClock) {
		for range limit.Count + 1 {
			require.NoError(t, limiter.Consume(t.Context(), limit, "a"))
			limiter.Refund(t.Context(), limit, "a")
		}
	})
}

func TestNodesShareALimitWhoseKeyIsHashed(t *testing.T) {
	client, namespace := databasetest.OpenRedis(t)
	clock := clockwork.NewFakeClock()
	consumeOnNewNode := func() error {
		return ratelimit.NewLimiter(client, namespace, "secret", clock, logger).Consume(t.Context(), limit, "192.0.2.1")
	}

	require.NoError(t, consumeOnNewNode())
	require.NoError(t, consumeOnNewNode())

	assert.Error(t, consumeOnNewNode())
	keys := client.Keys(t.Context(), namespace+"*").Val()
	require.Len(t, keys, 1)
	assert.NotContains(t, keys[0], "192.0.2.1")
}

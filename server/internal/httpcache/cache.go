package httpcache

import (
	"context"
	"log/slog"
	"sync"
	"time"
)

const loadTimeout = 3 * time.Second

// Cache holds one Body per key. Entries are never evicted, so keys must come from a bounded set.
type Cache[Key comparable] struct {
	timeToLive time.Duration
	now        func() time.Time

	mutex   sync.Mutex
	entries map[Key]*entry
}

type entry struct {
	// mutex is held during a load, so that concurrent requests share its result.
	mutex     sync.Mutex
	body      *Body
	expiresAt time.Time
}

// NewCache returns a Cache whose entries are reloaded once they are older than timeToLive.
func NewCache[Key comparable](timeToLive time.Duration, now func() time.Time) *Cache[Key] {
	return &Cache[Key]{timeToLive: timeToLive, now: now, entries: map[Key]*entry{}}
}

// Get returns the body for key, calling load when it is absent or expired. When load fails and an
// expired body exists, the error is logged and that body is served for another timeToLive.
func (c *Cache[Key]) Get(ctx context.Context, key Key, load func(context.Context) (any, error)) (*Body, error) {
	cached := c.getEntry(key)
	cached.mutex.Lock()
	defer cached.mutex.Unlock()
	if cached.body != nil && c.now().Before(cached.expiresAt) {
		return cached.body, nil
	}

	body, err := loadBody(ctx, load)
	switch {
	case err == nil:
		cached.body = body
	case cached.body == nil:
		return nil, err
	default:
		slog.WarnContext(ctx, "serving an expired response", "key", key, "error", err)
	}
	cached.expiresAt = c.now().Add(c.timeToLive)
	return cached.body, nil
}

// Clear removes every entry.
func (c *Cache[Key]) Clear() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	clear(c.entries)
}

func (c *Cache[Key]) getEntry(key Key) *entry {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.entries[key] == nil {
		c.entries[key] = &entry{}
	}
	return c.entries[key]
}

// loadBody outlives the cancellation of ctx, because other requests wait for the same load.
func loadBody(ctx context.Context, load func(context.Context) (any, error)) (*Body, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
	defer cancel()
	value, err := load(ctx)
	if err != nil {
		return nil, err
	}
	return EncodeJSON(value)
}

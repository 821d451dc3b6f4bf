package ratelimit

import (
	"maps"
	"sync"
	"time"
)

const sweepInterval = time.Minute

type counter struct {
	count  int
	endsAt time.Time
}

// memoryCounters is the in-process equivalent of addEventsScript. The zero value is ready to use.
type memoryCounters struct {
	mu       sync.Mutex
	counters map[string]counter
	sweptAt  time.Time
}

func (m *memoryCounters) addEvents(key string, delta int, now time.Time, window time.Duration) counter {
	m.mu.Lock()
	defer m.mu.Unlock()
	if m.counters == nil {
		m.counters = map[string]counter{}
	}
	if now.Sub(m.sweptAt) >= sweepInterval {
		maps.DeleteFunc(m.counters, func(_ string, c counter) bool { return !c.endsAt.After(now) })
		m.sweptAt = now
	}
	current := m.counters[key]
	if !current.endsAt.After(now) {
		current = counter{endsAt: now.Add(window)}
	}
	if delta > 0 || (delta < 0 && current.count > 0) {
		current.count += delta
		m.counters[key] = current
	}
	return current
}

package broadcast

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"yamabiko/server/internal/api/broadcastapi"
	"yamabiko/server/internal/eventbus"
	"yamabiko/server/internal/resort"
)

const (
	// changedTopic carries the ID of the resort whose broadcasts changed.
	changedTopic eventbus.Topic[string] = "broadcast.changed"

	// cacheTimeToLive bounds how long a node that missed an event, while Redis is down, serves the old state.
	cacheTimeToLive = 5 * time.Second
	loadTimeout     = 3 * time.Second
)

// Feed is one node's copy of the live broadcasts, so that listeners and polls cost one query per change.
type Feed struct {
	db     *gorm.DB
	clock  clockwork.Clock
	events *eventbus.Bus
	logger *slog.Logger

	// isStale is atomic because an event handler must not wait for a load.
	isStale atomic.Bool
	// cacheMutex is held during a load, so that concurrent readers share its result.
	cacheMutex sync.Mutex
	broadcasts []broadcast
	// expiresAt is zero until the first successful load.
	expiresAt time.Time

	signalMutex sync.Mutex
	// changeSignals holds, by resort ID, a channel that the resort's next change closes.
	changeSignals map[string]chan struct{}
}

// NewFeed returns a Feed that follows the changes of every node.
func NewFeed(db *gorm.DB, clock clockwork.Clock, events *eventbus.Bus, logger *slog.Logger) *Feed {
	feed := &Feed{db: db, clock: clock, events: events, logger: logger, changeSignals: map[string]chan struct{}{}}
	changedTopic.Subscribe(events, feed.handleChange)
	return feed
}

func (f *Feed) publishChange(ctx context.Context, resortID string) {
	changedTopic.Publish(ctx, f.events, resortID)
}

func (f *Feed) handleChange(resortID string) {
	f.isStale.Store(true)
	f.signalMutex.Lock()
	defer f.signalMutex.Unlock()
	if signal := f.changeSignals[resortID]; signal != nil {
		close(signal)
		delete(f.changeSignals, resortID)
	}
}

func (f *Feed) getChangeSignal(resortID string) <-chan struct{} {
	f.signalMutex.Lock()
	defer f.signalMutex.Unlock()
	if f.changeSignals[resortID] == nil {
		f.changeSignals[resortID] = make(chan struct{})
	}
	return f.changeSignals[resortID]
}

// listLive returns the resort's live broadcasts, newest first. While PostgreSQL is down it uses the last load.
func (f *Feed) listLive(ctx context.Context, resortID string) (broadcastapi.LiveBroadcasts, error) {
	if _, exists := resort.FindResort(resortID); !exists {
		return broadcastapi.LiveBroadcasts{}, resort.ErrNotFound
	}
	f.cacheMutex.Lock()
	defer f.cacheMutex.Unlock()
	if err := f.refreshCache(ctx); err != nil {
		return broadcastapi.LiveBroadcasts{}, err
	}
	live := broadcastapi.LiveBroadcasts{Broadcasts: []broadcastapi.Broadcast{}, ServerTime: f.clock.Now().UTC()}
	for _, cached := range f.broadcasts {
		if cached.Venue.ResortID == resortID && cached.EndsAt.After(live.ServerTime) {
			live.Broadcasts = append(live.Broadcasts, broadcastapi.Broadcast{
				ID:        cached.ID,
				VenueID:   cached.VenueID,
				VenueName: cached.Venue.Name,
				Text:      cached.Text,
				Live:      true,
				StartedAt: cached.StartedAt.UTC(),
				EndsAt:    cached.EndsAt.UTC(),
			})
		}
	}
	return live, nil
}

func (f *Feed) refreshCache(ctx context.Context) error {
	if !f.isStale.Swap(false) && f.clock.Now().Before(f.expiresAt) {
		return nil
	}
	// Other readers wait for this load, so one reader's cancellation must not end it.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
	defer cancel()
	var loaded []broadcast
	err := f.db.WithContext(ctx).Joins("Venue").Where("ends_at > ?", f.clock.Now()).
		Order("started_at DESC, broadcasts.id").Find(&loaded).Error
	switch {
	case err == nil:
		f.broadcasts = loaded
	case f.expiresAt.IsZero():
		return fmt.Errorf("load live broadcasts: %w", err)
	default:
		f.logger.Warn("serving the last loaded broadcasts", "error", err)
	}
	f.expiresAt = f.clock.Now().Add(cacheTimeToLive)
	return nil
}

// Package realtime implements the room socket of docs/protocol.md: membership, control messages and the voice relay.
//
// A live room is in one node's memory. Its changes reach PostgreSQL in the background, and the voice path touches
// neither PostgreSQL nor Redis, so calls continue while either is down.
package realtime

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/sync/singleflight"

	"yamabiko/server/internal/device"
	"yamabiko/server/internal/entitlement"
	"yamabiko/server/internal/eventbus"
	"yamabiko/server/internal/ratelimit"
	"yamabiko/server/internal/room"
)

const (
	sweepInterval       = time.Second
	shutdownSaveTimeout = 3 * time.Second
)

var errShuttingDown = errors.New("node is shutting down")

// Settings holds the socket's timeouts. They are network deadlines, so they run on real time and not on the Clock.
type Settings struct {
	JoinTimeout    time.Duration
	SilenceTimeout time.Duration
}

// DefaultSettings returns the timeouts of docs/protocol.md.
func DefaultSettings() Settings {
	return Settings{JoinTimeout: 10 * time.Second, SilenceTimeout: 10 * time.Second}
}

// Options holds a Hub's dependencies.
type Options struct {
	Settings                       Settings
	FailedJoinsPerAddressPerMinute int
	MaxSockets                     int
	MaxUnjoinedSocketsPerAddress   int
	CheckOrigin                    func(*http.Request) bool

	Rooms        *room.Store
	Devices      *device.Service
	Entitlements *entitlement.Store
	Events       *eventbus.Bus
	Limiter      *ratelimit.Limiter
	Clock        clockwork.Clock
	Logger       *slog.Logger
	Metrics      prometheus.Registerer
}

// Hub holds this node's live rooms and their sockets.
type Hub struct {
	Options

	upgrader              websocket.Upgrader
	failedJoinsPerAddress ratelimit.Limit
	quota                 *socketQuota
	metrics               *metrics
	saver                 *saver
	startedAt             time.Time
	sweepTicker           clockwork.Ticker
	loads                 singleflight.Group
	planRefreshRequests   chan struct{}
	departureHandlers     []DepartureHandler
	departureCalls        sync.WaitGroup
	openConnections       sync.WaitGroup

	// mu is never held together with a room's mutex.
	mu             sync.Mutex
	rooms          map[string]*liveRoom
	connections    map[*connection]struct{}
	isShuttingDown bool
}

// NewHub returns a Hub that is subscribed to the events that affect its rooms.
func NewHub(options Options) *Hub {
	h := &Hub{
		Options: options,
		upgrader: websocket.Upgrader{
			CheckOrigin:     options.CheckOrigin,
			ReadBufferSize:  readBufferBytes,
			WriteBufferPool: &sync.Pool{},
		},
		failedJoinsPerAddress: ratelimit.Limit{
			Name: "failed_joins_per_address", Count: options.FailedJoinsPerAddressPerMinute, Window: time.Minute,
		},
		quota:               newSocketQuota(options.MaxSockets, options.MaxUnjoinedSocketsPerAddress),
		metrics:             newMetrics(options.Metrics),
		startedAt:           options.Clock.Now(),
		sweepTicker:         options.Clock.NewTicker(sweepInterval),
		planRefreshRequests: make(chan struct{}, 1),
		rooms:               map[string]*liveRoom{},
		connections:         map[*connection]struct{}{},
	}
	h.saver = newSaver(h)

	epochTopic.Subscribe(h.Events, h.closeSupersededRoom)
	photoTopic.Subscribe(h.Events, h.applyPhotoURL)
	dataDeletedTopic.Subscribe(h.Events, h.deleteLiveDeviceData)
	entitlement.ChangedTopic.Subscribe(h.Events, func(changedDeviceID uuid.UUID) {
		h.invalidatePlans(func(deviceID uuid.UUID) bool { return deviceID == changedDeviceID })
	})
	h.Events.OnResubscribe(func() { h.invalidatePlans(func(uuid.UUID) bool { return true }) })
	return h
}

// Run maintains the rooms until ctx ends. It then saves them and tells every client to reconnect at once.
func (h *Hub) Run(ctx context.Context) {
	var workers sync.WaitGroup
	workers.Go(func() { h.saver.run(ctx) })
	workers.Go(func() { h.runPlanRefresher(ctx) })
	defer h.sweepTicker.Stop()
	for {
		select {
		case <-h.sweepTicker.Chan():
			h.sweepRooms()
		case <-ctx.Done():
			workers.Wait()
			h.shutDown(context.WithoutCancel(ctx))
			return
		}
	}
}

// shutDown saves before it closes the sockets, so that the node to which the clients go loads the latest state.
func (h *Hub) shutDown(ctx context.Context) {
	h.mu.Lock()
	h.isShuttingDown = true
	connections := slices.Collect(maps.Keys(h.connections))
	h.mu.Unlock()

	for _, live := range h.listRooms() {
		live.closeForShutdown(h.Clock.Now())
	}
	ctx, cancel := context.WithTimeout(ctx, shutdownSaveTimeout)
	defer cancel()
	if err := h.saver.saveRooms(ctx); err != nil {
		h.Logger.Error("live rooms not saved at shutdown", "error", err)
	}
	for _, conn := range connections {
		conn.closeWithCode(websocket.CloseServiceRestart)
	}
	h.openConnections.Wait()
	h.departureCalls.Wait()
}

// getServerTime returns Unix time advanced by the monotonic clock, so that it never steps under the clients.
func (h *Hub) getServerTime() time.Time {
	return h.startedAt.Add(h.Clock.Since(h.startedAt)).Round(0)
}

func (h *Hub) addConnection(conn *connection) bool {
	h.mu.Lock()
	defer h.mu.Unlock()
	if h.isShuttingDown {
		return false
	}
	h.connections[conn] = struct{}{}
	h.openConnections.Add(1)
	h.metrics.connections.Inc()
	return true
}

func (h *Hub) finishConnection(conn *connection) {
	conn.finish()
	h.quota.releaseSocket()
	h.mu.Lock()
	defer h.mu.Unlock()
	delete(h.connections, conn)
	h.openConnections.Done()
	h.metrics.connections.Dec()
}

func (h *Hub) getLoadedRoom(code string) *liveRoom {
	h.mu.Lock()
	defer h.mu.Unlock()
	return h.rooms[code]
}

func (h *Hub) listRooms() []*liveRoom {
	h.mu.Lock()
	defer h.mu.Unlock()
	return slices.Collect(maps.Values(h.rooms))
}

func (h *Hub) addRoom(live *liveRoom) error {
	h.mu.Lock()
	defer h.mu.Unlock()
	if h.isShuttingDown {
		return errShuttingDown
	}
	h.rooms[live.Code] = live
	h.metrics.rooms.Inc()
	return nil
}

func (h *Hub) removeRoom(live *liveRoom) {
	h.mu.Lock()
	defer h.mu.Unlock()
	if h.rooms[live.Code] == live {
		delete(h.rooms, live.Code)
		h.metrics.rooms.Dec()
	}
}

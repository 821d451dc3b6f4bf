package broadcast

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
	"golang.org/x/sync/semaphore"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/api/broadcastapi"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/httpapi"
)

// HeartbeatInterval is how often an unchanged state is sent again. It shows the app that the socket is alive,
// and delivers a change whose event was lost.
const HeartbeatInterval = 25 * time.Second

const (
	writeTimeout      = 10 * time.Second
	socketBufferBytes = 512
)

// resortEvent is api.ResortEvent with this package's generated payload type.
type resortEvent struct {
	Type    api.ResortEventType         `json:"type"`
	Payload broadcastapi.LiveBroadcasts `json:"payload"`
}

// EventServer implements GET /resorts/{id}/events.
type EventServer struct {
	feed     *Feed
	upgrader websocket.Upgrader
	// slots has one unit per open socket. A refused app polls instead.
	slots      *semaphore.Weighted
	maxSockets int64
	shutdown   chan struct{}
}

// NewEventServer returns an EventServer that keeps at most maxSockets sockets open.
func NewEventServer(feed *Feed, maxSockets int64, checkOrigin func(*http.Request) bool) *EventServer {
	return &EventServer{
		feed: feed,
		upgrader: websocket.Upgrader{
			CheckOrigin: checkOrigin, ReadBufferSize: socketBufferBytes, WriteBufferSize: socketBufferBytes,
		},
		slots:      semaphore.NewWeighted(maxSockets),
		maxSockets: maxSockets,
		shutdown:   make(chan struct{}),
	}
}

// Run waits until ctx ends, then until every socket is closed.
func (s *EventServer) Run(ctx context.Context) {
	<-ctx.Done()
	close(s.shutdown)
	if err := s.slots.Acquire(context.WithoutCancel(ctx), s.maxSockets); err != nil {
		s.feed.logger.Error("wait for event sockets to close", "error", err)
	}
}

// ServeSocket sends the resort's live broadcasts on connection, after each change and as a heartbeat.
func (s *EventServer) ServeSocket(c *gin.Context) {
	ctx, resortID := c.Request.Context(), c.Param("id")
	if _, err := s.feed.listLive(ctx, resortID); err != nil {
		httpapi.WriteError(c, err)
		return
	}
	if !websocket.IsWebSocketUpgrade(c.Request) {
		httpapi.WriteError(c, apierror.ErrUpgradeRequired)
		return
	}
	if !s.slots.TryAcquire(1) {
		httpapi.WriteError(c, apierror.ErrUnavailable)
		return
	}
	defer s.slots.Release(1)
	socket, err := s.upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		// Upgrade has written the response.
		return
	}
	defer socket.Close()
	if err := s.sendEvents(ctx, socket, resortID); err != nil {
		s.feed.logger.Debug("send resort event", "error", err)
	}
}

func (s *EventServer) sendEvents(ctx context.Context, socket *websocket.Conn, resortID string) error {
	// The client sends no message, so a message ends the socket as an error does. The read also answers pings.
	readEnded := make(chan struct{})
	go func() {
		defer close(readEnded)
		// The error is not logged: it is how every socket ends, and it holds the close reason that the client wrote.
		_, _, _ = socket.NextReader()
	}()
	heartbeat := s.feed.clock.NewTicker(HeartbeatInterval)
	defer heartbeat.Stop()

	for {
		// Taken before the read, so that a change during the read or the write is not missed.
		changed := s.feed.getChangeSignal(resortID)
		live, err := s.feed.listLive(ctx, resortID)
		if err != nil {
			return err
		}
		if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
			return err
		}
		if err := socket.WriteJSON(resortEvent{Type: api.ResortEventTypeBroadcasts, Payload: live}); err != nil {
			return err
		}
		select {
		case <-changed:
		case <-heartbeat.Chan():
		case <-readEnded:
			return nil
		case <-s.shutdown:
			return nil
		}
	}
}

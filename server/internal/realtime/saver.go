package realtime

import (
	"context"
	"errors"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/room"
)

const (
	// saveInterval is the pause after a save, during which the changes of all rooms collect into one transaction.
	saveInterval   = 200 * time.Millisecond
	saveRetryDelay = time.Second
	saveTimeout    = 10 * time.Second
)

// saver writes the live rooms' changes to PostgreSQL behind the calls, which never wait for it.
type saver struct {
	hub      *Hub
	requests chan struct{}
	// inProgress admits one save at a time, which keeps a room's writes in order.
	inProgress *semaphore.Weighted

	mu           sync.Mutex
	unsavedRooms map[*liveRoom]struct{}
}

func newSaver(hub *Hub) *saver {
	return &saver{
		hub:          hub,
		requests:     make(chan struct{}, 1),
		inProgress:   semaphore.NewWeighted(1),
		unsavedRooms: map[*liveRoom]struct{}{},
	}
}

func (s *saver) requestSave(live *liveRoom) {
	s.mu.Lock()
	defer s.mu.Unlock()
	s.unsavedRooms[live] = struct{}{}
	sendSignal(s.requests)
}

// run saves on request until ctx ends.
func (s *saver) run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-s.requests:
		}
		delay := saveInterval
		if err := s.saveRooms(ctx); err != nil && ctx.Err() == nil {
			s.hub.Logger.Warn("live rooms not saved", "error", err)
			delay = saveRetryDelay
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(delay):
		}
	}
}

// saveRooms commits every change made before the call.
func (s *saver) saveRooms(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, saveTimeout)
	defer cancel()
	if err := s.inProgress.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.inProgress.Release(1)
	rooms := s.takeUnsavedRooms()
	if len(rooms) == 0 {
		return nil
	}

	var changes room.Changes
	var uploads []positionUpload
	taken := make([]unsavedChanges, len(rooms))
	for index, live := range rooms {
		taken[index] = live.beginSave(&changes)
		uploads = append(uploads, taken[index].uploads...)
	}
	err := s.commitChanges(ctx, changes, uploads)
	for index, live := range rooms {
		live.endSave(taken[index], err == nil)
	}
	if err != nil {
		s.hub.metrics.saveFailures.Inc()
		return err
	}

	for _, upload := range uploads {
		upload.conn.sendMessage(typeLocAck, api.LocAckPayload{AtMs: upload.atMs})
	}
	for _, saved := range taken {
		s.hub.reportDepartures(saved.departures)
	}
	return s.closeSupersededRooms(ctx, rooms)
}

func (s *saver) takeUnsavedRooms() []*liveRoom {
	s.mu.Lock()
	defer s.mu.Unlock()
	rooms := slices.Collect(maps.Keys(s.unsavedRooms))
	clear(s.unsavedRooms)
	return rooms
}

// commitChanges saves points of other rooms in a second transaction, because their owner may be in the first.
func (s *saver) commitChanges(ctx context.Context, changes room.Changes, uploads []positionUpload) error {
	for _, upload := range uploads {
		changes.Points = append(changes.Points, upload.listRoutePoints()...)
	}
	if err := s.hub.Rooms.SaveChanges(ctx, changes); err != nil {
		return err
	}

	var backlog room.Changes
	for _, upload := range uploads {
		if upload.owner != nil {
			continue
		}
		owner, err := s.hub.Rooms.FindMember(ctx, upload.roomCode, upload.deviceID)
		if errors.Is(err, room.ErrMemberNotFound) {
			continue
		}
		if err != nil {
			return err
		}
		upload.owner = &owner
		backlog.Points = append(backlog.Points, upload.listRoutePoints()...)
	}
	if len(backlog.Points) == 0 {
		return nil
	}
	return s.hub.Rooms.SaveChanges(ctx, backlog)
}

// closeSupersededRooms finds the rooms that another node has loaded, in case the event was lost.
func (s *saver) closeSupersededRooms(ctx context.Context, rooms []*liveRoom) error {
	roomIDs := make([]uuid.UUID, len(rooms))
	for index, live := range rooms {
		roomIDs[index] = live.ID
	}
	stored, err := s.hub.Rooms.ListEpochs(ctx, roomIDs)
	for _, current := range stored {
		s.hub.closeSupersededRoom(epochEvent{Code: current.Code, Epoch: current.Epoch})
	}
	return err
}

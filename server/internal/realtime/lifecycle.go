package realtime

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"yamabiko/server/internal/eventbus"
	"yamabiko/server/internal/room"
)

const (
	loadTimeout = 5 * time.Second
	// minLoadedTime keeps an empty room loaded while the join that loaded it is still in progress.
	minLoadedTime = 10 * time.Second
	// checkpointInterval bounds how far the stored LastSeen and LastOccupiedAt lag behind an occupied room.
	checkpointInterval = 30 * time.Second
)

// epochTopic announces a room's new epoch. A node that holds an older one closes the room's sockets, and the
// clients reconnect through the load balancer.
const epochTopic eventbus.Topic[epochEvent] = "room.epoch"

type epochEvent struct {
	Code  string `json:"code"`
	Epoch int64  `json:"epoch"`
}

func (h *Hub) getOrLoadRoom(ctx context.Context, code string) (*liveRoom, error) {
	live, err, _ := h.loads.Do(code, func() (any, error) {
		if live := h.getLoadedRoom(code); live != nil {
			return live, nil
		}
		return h.loadRoom(ctx, code)
	})
	return live.(*liveRoom), err
}

func (h *Hub) loadRoom(ctx context.Context, code string) (*liveRoom, error) {
	ctx, cancel := context.WithTimeout(ctx, loadTimeout)
	defer cancel()
	stored, members, err := h.Rooms.LoadRoom(ctx, code)
	if err != nil {
		return nil, err
	}
	live := &liveRoom{hub: h, Room: stored, loadedAt: h.Clock.Now(), members: map[uuid.UUID]*liveMember{}}
	for _, member := range members {
		live.restoreMember(member)
	}
	if err := h.addRoom(live); err != nil {
		return nil, err
	}
	// Epoch 1 is the first load, which supersedes nothing.
	if live.Epoch > 1 {
		epochTopic.Publish(ctx, h.Events, epochEvent{Code: code, Epoch: live.Epoch})
	}
	return live, nil
}

// restoreMember adds a stored member. One stored as connected lost its socket when its node stopped or unloaded the
// room: within a checkpoint of LastSeen. Its grace period runs from then, or from this node's start if that is later.
func (r *liveRoom) restoreMember(stored room.Member) {
	member := newLiveMember(stored)
	if member.Presence == room.PresenceConnected {
		member.Presence = room.PresenceReconnecting
		member.PttHeld = false
		member.DisconnectedAt = member.LastSeen.Add(checkpointInterval)
		if member.DisconnectedAt.Before(r.hub.startedAt) {
			member.DisconnectedAt = r.hub.startedAt
		}
		if now := r.hub.Clock.Now(); member.DisconnectedAt.After(now) {
			member.DisconnectedAt = now
		}
	}
	r.members[member.DeviceID] = member
	if member.Presence.IsListed() {
		r.listed = append(r.listed, member)
	}
}

func (h *Hub) closeSupersededRoom(event epochEvent) {
	live := h.getLoadedRoom(event.Code)
	if live == nil || live.Epoch >= event.Epoch {
		return
	}
	h.removeRoom(live)
	live.mu.Lock()
	defer live.mu.Unlock()
	live.isClosed = true
	for _, member := range live.listed {
		if member.conn != nil {
			member.conn.closeWithCode(websocket.CloseServiceRestart)
		}
	}
}

// sweepRooms applies whatever depends on time: slot expiry, checkpoints, unloading and plan expiry.
func (h *Hub) sweepRooms() {
	now := h.Clock.Now()
	for _, live := range h.listRooms() {
		if isClosed := live.sweep(now); isClosed {
			h.removeRoom(live)
		}
	}
	sendSignal(h.planRefreshRequests)
}

func (r *liveRoom) sweep(now time.Time) (isClosed bool) {
	r.mu.Lock()
	defer r.mu.Unlock()
	if r.isClosed {
		return true
	}
	r.expireSlots(now)
	if now.Sub(r.LastOccupiedAt) >= checkpointInterval {
		r.markCheckpoint(now)
	}
	r.isClosed = r.countSlots() == 0 && r.unsaved.isEmpty() && !r.isSaving && now.Sub(r.loadedAt) >= minLoadedTime
	return r.isClosed
}

func (r *liveRoom) markCheckpoint(now time.Time) {
	for _, member := range r.listed {
		if member.conn != nil {
			r.markMemberUnsaved(member)
			r.markOccupied(now)
		}
	}
}

// closeForShutdown stops the room's state from changing, so that its last save is complete.
func (r *liveRoom) closeForShutdown(now time.Time) {
	r.mu.Lock()
	defer r.mu.Unlock()
	r.isClosed = true
	r.markCheckpoint(now)
}

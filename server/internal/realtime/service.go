package realtime

import (
	"context"

	"github.com/google/uuid"

	"yamabiko/server/internal/eventbus"
	"yamabiko/server/internal/room"
)

const (
	photoTopic       eventbus.Topic[photoEvent] = "room.photo"
	dataDeletedTopic eventbus.Topic[uuid.UUID]  = "room.dataDeleted"
)

type photoEvent struct {
	Code     string    `json:"code"`
	DeviceID uuid.UUID `json:"deviceId"`
	PhotoURL *string   `json:"photoUrl"`
}

// SaveRooms commits this node's unsaved changes, for a caller that is about to read them from PostgreSQL.
func (h *Hub) SaveRooms(ctx context.Context) error {
	return h.saver.saveRooms(ctx)
}

// FindListedMember returns the unexpired room with the code and the device's listed member in it. It returns
// room.ErrMemberNotFound for an unknown code too, so that a caller cannot test codes.
func (h *Hub) FindListedMember(ctx context.Context, code string, deviceID uuid.UUID) (room.Room, room.Member, error) {
	if err := h.SaveRooms(ctx); err != nil {
		return room.Room{}, room.Member{}, err
	}
	member, err := h.Rooms.FindMember(ctx, code, deviceID)
	if err != nil {
		return room.Room{}, room.Member{}, err
	}
	if !member.Presence.IsListed() {
		return room.Room{}, room.Member{}, room.ErrMemberNotFound
	}
	found, err := h.Rooms.FindRoom(ctx, code)
	return found, member, err
}

// SetPhotoURL sets a member's photoUrl, or clears it if photoURL is nil. The guide and the member receive it,
// whichever node has the room.
func (h *Hub) SetPhotoURL(ctx context.Context, code string, deviceID uuid.UUID, photoURL *string) error {
	if err := h.Rooms.SetPhotoURL(ctx, code, deviceID, photoURL); err != nil {
		return err
	}
	photoTopic.Publish(ctx, h.Events, photoEvent{Code: code, DeviceID: deviceID, PhotoURL: photoURL})
	return nil
}

// RevokeGuide removes the guide from each of the guide's rooms, on any node. The customers reconnect at once, with
// the same members, to a free room that has no host and no photos.
func (h *Hub) RevokeGuide(ctx context.Context, guideID uuid.UUID) error {
	if err := h.SaveRooms(ctx); err != nil {
		return err
	}
	rooms, err := h.Rooms.RevokeGuide(ctx, guideID)
	for _, revoked := range rooms {
		epochTopic.Publish(ctx, h.Events, epochEvent{Code: revoked.Code, Epoch: revoked.Epoch})
	}
	return err
}

// DeleteDeviceData deletes the device's routes, positions and photo links, from the live rooms first so that
// no later save restores them.
func (h *Hub) DeleteDeviceData(ctx context.Context, deviceID uuid.UUID) error {
	dataDeletedTopic.Publish(ctx, h.Events, deviceID)
	if err := h.SaveRooms(ctx); err != nil {
		return err
	}
	return h.Rooms.DeleteDeviceData(ctx, deviceID)
}

func (h *Hub) deleteLiveDeviceData(deviceID uuid.UUID) {
	for _, live := range h.listRooms() {
		live.deleteDeviceData(deviceID)
	}
}

func (h *Hub) applyPhotoURL(event photoEvent) {
	live := h.getLoadedRoom(event.Code)
	if live == nil {
		return
	}
	live.mu.Lock()
	defer live.mu.Unlock()
	if member := live.members[event.DeviceID]; member != nil && member.Presence.IsListed() {
		live.updateMember(member, func() { member.PhotoURL = event.PhotoURL })
	}
}

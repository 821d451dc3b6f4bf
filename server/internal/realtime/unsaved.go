package realtime

import (
	"slices"

	"yamabiko/server/internal/room"
)

// maxUnsavedEvents bounds a room's memory while PostgreSQL is down. Only a flood reaches it.
const maxUnsavedEvents = 1000

// unsavedChanges is what PostgreSQL lacks of one room.
type unsavedChanges struct {
	isRoomChanged   bool
	members         []*liveMember
	recordingEvents []room.RecordingEvent
	uploads         []positionUpload
	// departures wait for the commit before they reach the OnMemberLeft handlers.
	departures []room.Member
}

func (u *unsavedChanges) isEmpty() bool {
	return !u.isRoomChanged && len(u.members)+len(u.recordingEvents)+len(u.uploads)+len(u.departures) == 0
}

func appendBounded[T any](events []T, added ...T) []T {
	events = append(events, added...)
	return events[:min(len(events), maxUnsavedEvents)]
}

func (r *liveRoom) markRoomUnsaved() {
	r.unsaved.isRoomChanged = true
	r.hub.saver.requestSave(r)
}

func (r *liveRoom) markMemberUnsaved(member *liveMember) {
	if !slices.Contains(r.unsaved.members, member) {
		r.unsaved.members = append(r.unsaved.members, member)
	}
	r.hub.saver.requestSave(r)
}

// beginSave copies the room's unsaved rows into changes, and returns what it took. endSave must follow.
func (r *liveRoom) beginSave(changes *room.Changes) unsavedChanges {
	r.mu.Lock()
	defer r.mu.Unlock()
	taken := r.unsaved
	r.unsaved = unsavedChanges{}
	r.isSaving = true
	if taken.isRoomChanged {
		changes.Rooms = append(changes.Rooms, r.Room)
	}
	for _, member := range taken.members {
		member.Epoch = r.Epoch
		changes.Members = append(changes.Members, member.Member)
	}
	changes.RecordingEvents = append(changes.RecordingEvents, taken.recordingEvents...)
	return taken
}

// endSave puts back what a failed save took, except the uploads: their clients get no locAck and send them again.
func (r *liveRoom) endSave(taken unsavedChanges, isCommitted bool) {
	r.mu.Lock()
	defer r.mu.Unlock()
	r.isSaving = false
	if isCommitted {
		return
	}
	r.unsaved.isRoomChanged = r.unsaved.isRoomChanged || taken.isRoomChanged
	for _, member := range taken.members {
		r.markMemberUnsaved(member)
	}
	r.unsaved.recordingEvents = appendBounded(taken.recordingEvents, r.unsaved.recordingEvents...)
	r.unsaved.departures = appendBounded(taken.departures, r.unsaved.departures...)
	r.hub.saver.requestSave(r)
}

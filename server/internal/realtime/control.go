package realtime

import (
	"cmp"

	"github.com/google/uuid"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/room"
)

func (r *liveRoom) handleMute(sender *liveMember, payload api.MutePayload) error {
	r.updateMember(sender, func() {
		sender.MuteState = payload.State
		sender.PttHeld = sender.PttHeld && payload.State == api.MuteStatePtt
		sender.Earphones = getValueOr(payload.Earphones, sender.Earphones)
	})
	return nil
}

// handlePtt sends the sender no echo and saves nothing: presses are frequent, and a hold does not outlive its socket.
func (r *liveRoom) handlePtt(sender *liveMember, payload api.PttPayload) error {
	if sender.MuteState == api.MuteStatePtt && sender.PttHeld != payload.Held {
		sender.PttHeld = payload.Held
		r.broadcastMember(sender, sender)
	}
	return nil
}

func (r *liveRoom) handleStatus(sender *liveMember, status api.MemberStatus) error {
	r.updateMember(sender, func() { sender.Status = status })
	r.updateRoomInfo()
	return nil
}

func (r *liveRoom) handleMuteAll(sender *liveMember, payload api.MuteAllPayload) error {
	r.LastMuteAll = &api.MuteAllEvent{
		// An empty ID is what a reconnecting client sends for "none".
		ID:          cmp.Or(getValueOr(payload.ID, ""), uuid.NewString()),
		MemberID:    sender.ID.String(),
		DisplayName: sender.DisplayName,
	}
	r.markRoomUnsaved()
	r.broadcastMessage(typeMuteAll, r.LastMuteAll, nil)
	for _, member := range r.listed {
		if member.MuteState == api.MuteStateOpen {
			r.updateMember(member, func() { member.MuteState = api.MuteStateMuted })
		}
	}
	return nil
}

func (r *liveRoom) handleRec(sender *liveMember, payload api.RecPayload) error {
	r.updateMember(sender, func() { r.setRecording(sender, payload.Type == api.RecordingEventTypeStart) })
	return nil
}

func (r *liveRoom) setRecording(member *liveMember, isRecording bool) {
	if member.Recording != isRecording {
		member.Recording = isRecording
		r.announceRecording(member)
	}
}

// announceRecording stores and broadcasts the event for a change of member.Recording.
func (r *liveRoom) announceRecording(member *liveMember) {
	eventType := api.RecordingEventTypeStop
	if member.Recording {
		eventType = api.RecordingEventTypeStart
	}
	r.unsaved.recordingEvents = appendBounded(r.unsaved.recordingEvents, room.RecordingEvent{
		// Version 7 IDs increase, which orders events that have the same time.
		ID:       uuid.Must(uuid.NewV7()),
		RoomID:   r.ID,
		MemberID: member.ID,
		Type:     eventType,
		At:       r.hub.Clock.Now(),
	})
	r.hub.saver.requestSave(r)
	r.broadcastMessage(typeRec, api.MemberRecPayload{MemberID: member.ID.String(), Type: eventType}, nil)
}

// handleRemoveMember also accepts a member who left, because that member still holds the Direct Mode key.
func (r *liveRoom) handleRemoveMember(sender *liveMember, payload api.RemoveMemberPayload) error {
	if sender.DeviceID != r.HostDeviceID {
		return newRejection(api.RejectionReasonNotHost, "only the host can remove a member")
	}
	target := r.findMemberByID(payload.MemberID)
	if target == nil || target == sender || target.Presence == room.PresenceRemoved {
		return newRejection(api.RejectionReasonMemberNotFound, "memberId is not another present or former member")
	}
	r.unlistMember(target, api.MemberRemovalReasonRemovedByHost)
	r.RotateDirectKey()
	r.markRoomUnsaved()
	r.updateRoomInfo()
	return nil
}

func (r *liveRoom) handleLeave(sender *liveMember, _ api.LeavePayload) error {
	r.unlistMember(sender, api.MemberRemovalReasonLeft)
	r.updateRoomInfo()
	return nil
}

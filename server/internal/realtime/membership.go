package realtime

import (
	"errors"
	"math"
	"slices"
	"time"

	"github.com/gorilla/websocket"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/room"
)

const (
	// ReconnectGracePeriod is how long a disconnected member keeps its slot and its ID.
	ReconnectGracePeriod = 60 * time.Second
	// MaxListedMembers is the number of voice IDs, and so the highest usable MaxMembers.
	MaxListedMembers = math.MaxUint8 + 1
)

var (
	errRoomClosed = errors.New("room is unloaded")
	errStaleJoin  = newRejection(api.RejectionReasonStaleJoin, "joinSequence is lower than the last accepted one")
)

// admitMember attaches the request's connection and sends joinAccepted. The capacity check and the admission
// happen under one lock, so the cap is exact when joins race.
func (r *liveRoom) admitMember(request joinRequest) (*liveMember, error) {
	r.mu.Lock()
	defer r.mu.Unlock()
	if r.isClosed {
		return nil, errRoomClosed
	}
	now := r.hub.Clock.Now()
	r.expireSlots(now)
	member := r.members[request.deviceID]
	if member == nil {
		member = newLiveMember(room.NewMember(r.ID, request.deviceID))
	}
	if err := r.checkAdmission(member, request.JoinSequence, now); err != nil {
		return nil, err
	}

	if !member.Presence.IsListed() {
		r.listMember(member)
	}
	if !member.Presence.HoldsSlot() {
		member.RenewID()
	}
	if member.conn != nil {
		member.conn.closeWithCode(closeReplaced)
		member.conn = nil
	}
	if request.plan != nil {
		member.plan = *request.plan
	}
	wasRecording := member.Recording
	r.applyJoinState(member, request.JoinPayload, now)
	r.markMemberUnsaved(member)
	r.markOccupied(now)
	// The others must know a new member before a rec names it.
	r.broadcastMember(member, nil)
	r.updateRoomInfo()

	member.conn = request.conn
	r.sendJoinAccepted(member)
	if member.Recording != wasRecording {
		r.announceRecording(member)
	}
	return member, nil
}

func (r *liveRoom) checkAdmission(member *liveMember, joinSequence int64, now time.Time) error {
	switch {
	case !r.isOccupied() && now.Sub(r.LastOccupiedAt) >= room.IdleLifetime:
		return errRoomNotFound
	case member.Presence == room.PresenceRemoved:
		return newRejection(api.RejectionReasonRemovedFromRoom, "the device was removed from this room")
	case joinSequence < member.JoinSequence:
		return errStaleJoin
	case !member.Presence.HoldsSlot() && r.countSlots() >= min(r.MaxMembers, MaxListedMembers):
		full := newRejection(api.RejectionReasonRoomFull, "all %d slots are taken", r.MaxMembers)
		full.MaxMembers = new(r.MaxMembers)
		return full
	}
	return nil
}

// listMember appends member to the list, with a voice ID that no listed member has.
func (r *liveRoom) listMember(member *liveMember) {
	if len(r.listed) == MaxListedMembers {
		// checkAdmission found a free slot, so some listed member is out of contact.
		oldestIndex := slices.IndexFunc(r.listed, func(m *liveMember) bool { return !m.Presence.HoldsSlot() })
		r.unlistMember(r.listed[oldestIndex], api.MemberRemovalReasonLeft)
	}
	r.members[member.DeviceID] = member
	for _, other := range r.members {
		member.JoinIndex = max(member.JoinIndex, other.JoinIndex)
	}
	member.JoinIndex++
	// Counting on from JoinIndex avoids an ID whose last owner may still have voice in flight.
	member.VoiceID = uint8(member.JoinIndex)
	for slices.ContainsFunc(r.listed, func(m *liveMember) bool { return m.VoiceID == member.VoiceID }) {
		member.VoiceID++
	}
	r.listed = append(r.listed, member)
}

// applyJoinState takes the member's state from the join, so that whatever changed offline wins.
func (r *liveRoom) applyJoinState(member *liveMember, join api.JoinPayload, now time.Time) {
	member.Presence = room.PresenceConnected
	member.LastSeen = now
	member.JoinSequence = join.JoinSequence
	member.DisplayName = join.DisplayName
	member.MuteState = getValueOr(join.MuteState, api.MuteStatePtt)
	member.PttHeld = member.MuteState == api.MuteStatePtt && getValueOr(join.PttHeld, false)
	member.Earphones = getValueOr(join.Earphones, false)
	member.Recording = getValueOr(join.Recording, false)
	member.Status = getValueOr(join.Status, api.MemberStatus{RequestedProfile: api.VoiceProfileGood})

	hasMissedMuteAll := join.LastMuteAllID != nil && r.LastMuteAll != nil && *join.LastMuteAllID != r.LastMuteAll.ID
	if hasMissedMuteAll && member.MuteState == api.MuteStateOpen {
		member.MuteState = api.MuteStateMuted
	}
}

func (r *liveRoom) sendJoinAccepted(recipient *liveMember) {
	recipient.sentRoomInfo = r.describeRoom(recipient)
	accepted := api.JoinAcceptedPayload{
		MemberID:     recipient.ID.String(),
		Room:         recipient.sentRoomInfo,
		Positions:    []api.MemberLocPayload{},
		ServerTimeMs: r.hub.getServerTime().UnixMilli(),
		LastMuteAll:  r.LastMuteAll,
	}
	for _, member := range r.listed {
		accepted.Members = append(accepted.Members, r.describeMember(member, recipient))
		if member.Position != nil {
			accepted.Positions = append(accepted.Positions, describePosition(member))
		}
	}
	recipient.conn.sendMessage(typeJoinAccepted, accepted)
}

func (r *liveRoom) disconnectMember(member *liveMember) {
	now := r.hub.Clock.Now()
	member.conn = nil
	r.markOccupied(now)
	r.updateMember(member, func() {
		member.Presence = room.PresenceReconnecting
		member.DisconnectedAt = now
		member.PttHeld = false
	})
}

func (r *liveRoom) expireSlots(now time.Time) {
	for _, member := range r.listed {
		if member.Presence == room.PresenceReconnecting && now.Sub(member.DisconnectedAt) > ReconnectGracePeriod {
			r.updateMember(member, func() {
				r.setRecording(member, false)
				member.Presence = room.PresenceOutOfContact
			})
		}
	}
}

// unlistMember ends the membership and closes the member's socket.
func (r *liveRoom) unlistMember(member *liveMember, reason api.MemberRemovalReason) {
	presence, closeCode, excluded := room.PresenceLeft, websocket.CloseNormalClosure, member
	if reason == api.MemberRemovalReasonRemovedByHost {
		presence, closeCode, excluded = room.PresenceRemoved, closeRemoved, nil
	}
	r.markOccupied(r.hub.Clock.Now())
	r.setRecording(member, false)
	r.broadcastMessage(typeMemberRemoved, api.MemberRemovedPayload{
		MemberID:      member.ID.String(),
		ParticipantID: member.ParticipantID.String(),
		Reason:        reason,
	}, excluded)
	if member.conn != nil {
		member.conn.closeWithCode(closeCode)
		member.conn = nil
	}

	member.Unlist(presence)
	r.listed = slices.DeleteFunc(r.listed, func(m *liveMember) bool { return m == member })
	r.markMemberUnsaved(member)
	r.unsaved.departures = appendBounded(r.unsaved.departures, member.Member)
}

func (r *liveRoom) markOccupied(now time.Time) {
	r.LastOccupiedAt = now
	r.markRoomUnsaved()
}

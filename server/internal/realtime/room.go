package realtime

import (
	"encoding/base64"
	"reflect"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/room"
)

const maxDirectModeMembers = 3

// liveRoom is a loaded room and the authority on its state; PostgreSQL follows it through the saver.
// mu guards the fields below it and the members. Methods that do not lock mu expect it to be held.
// Nothing blocks while mu is held.
type liveRoom struct {
	hub      *Hub
	loadedAt time.Time

	mu sync.Mutex
	// Room.ID, Room.Code and Room.Epoch do not change, and may be read without mu.
	room.Room
	hostPlan cachedPlan
	// members has every device that ever joined; listed has those that the others see, in list order.
	members map[uuid.UUID]*liveMember
	listed  []*liveMember
	// isClosed is set once the room is unloaded. A closed room accepts no joins and no messages.
	isClosed bool
	unsaved  unsavedChanges
	isSaving bool
}

func (r *liveRoom) isListed(deviceID uuid.UUID) bool {
	r.mu.Lock()
	defer r.mu.Unlock()
	member := r.members[deviceID]
	return member != nil && member.Presence.IsListed()
}

// findMemberByID returns the present or former member with the ID, or nil.
func (r *liveRoom) findMemberByID(memberID string) *liveMember {
	for _, member := range r.members {
		if member.ID.String() == memberID {
			return member
		}
	}
	return nil
}

func (r *liveRoom) isOccupied() bool {
	return slices.ContainsFunc(r.listed, func(m *liveMember) bool { return m.conn != nil })
}

func (r *liveRoom) countSlots() int {
	slotCount := 0
	for _, member := range r.listed {
		if member.Presence.HoldsSlot() {
			slotCount++
		}
	}
	return slotCount
}

func (r *liveRoom) relayVoice(sender *liveMember, voiceBody []byte) {
	if !sender.isTransmitting() {
		r.hub.metrics.voiceDrops.senderMuted.Inc()
		return
	}
	frame := encodeRelayedVoice(sender.VoiceID, voiceBody)
	for _, member := range r.listed {
		if member != sender && member.conn != nil && !member.isSuspended() {
			member.conn.outbox.addVoice(frame)
		}
	}
}

// broadcastMessage sends a message to every connected member but excluded, which may be nil.
func (r *liveRoom) broadcastMessage(messageType string, payload any, excluded *liveMember) {
	data := encodeMessage(messageType, payload)
	for _, member := range r.listed {
		if member != excluded && member.conn != nil {
			member.conn.sendControl(websocket.TextMessage, data)
		}
	}
}

// updateMember runs change and, if that changed the member, saves it and sends memberUpdated.
func (r *liveRoom) updateMember(member *liveMember, change func()) {
	before := member.Member
	change()
	if !reflect.DeepEqual(before, member.Member) {
		r.markMemberUnsaved(member)
		r.broadcastMember(member, nil)
	}
}

func (r *liveRoom) broadcastMember(member, excluded *liveMember) {
	if member.PhotoURL == nil {
		r.broadcastMessage(typeMemberUpdated, r.describeMember(member, member), excluded)
		return
	}
	for _, recipient := range r.listed {
		if recipient != excluded && recipient.conn != nil {
			recipient.conn.sendMessage(typeMemberUpdated, r.describeMember(member, recipient))
		}
	}
}

// describeMember returns member as recipient sees it. Only the guide and the member itself see its photo.
func (r *liveRoom) describeMember(member, recipient *liveMember) api.Member {
	description := api.Member{
		ID:            member.ID.String(),
		ParticipantID: member.ParticipantID.String(),
		VoiceID:       int(member.VoiceID),
		DisplayName:   member.DisplayName,
		IsHost:        member.DeviceID == r.HostDeviceID,
		Connection:    api.MemberConnection(member.Presence),
		LastSeen:      member.LastSeen.UTC(),
		MuteState:     member.MuteState,
		PttHeld:       member.PttHeld,
		Earphones:     member.Earphones,
		Recording:     member.Recording,
		Status:        member.Status,
	}
	if r.GuideID != nil && (recipient == member || recipient.DeviceID == r.HostDeviceID) {
		description.PhotoURL = member.PhotoURL
	}
	return description
}

func (r *liveRoom) describeRoom(recipient *liveMember) api.RoomInfo {
	return api.RoomInfo{
		ID:           r.ID.String(),
		Code:         r.Code,
		PlanTier:     r.PlanTier,
		MaxMembers:   r.MaxMembers,
		Metered:      r.GuideID == nil && r.PlanTier == api.PlanTierFree && !recipient.plan.isPaid(),
		DirectMode:   r.DirectMode,
		DirectKey:    api.DirectKey{Version: r.DirectKeyVersion, Key: base64.StdEncoding.EncodeToString(r.DirectKey)},
		GuideCompany: r.GuideCompany,
	}
}

// updateRoomInfo recomputes the room's derived fields and sends roomUpdated to each member whose view changed.
func (r *liveRoom) updateRoomInfo() {
	planTier, maxMembers := r.PlanTier, r.MaxMembers
	if r.GuideID == nil && r.hostPlan.isKnown() {
		planTier, maxMembers = r.hostPlan.Tier, r.hostPlan.MaxMembers
	}
	directMode := len(r.listed) <= maxDirectModeMembers &&
		slices.ContainsFunc(r.listed, func(m *liveMember) bool { return m.Status.DirectMode })
	if planTier != r.PlanTier || maxMembers != r.MaxMembers || directMode != r.DirectMode {
		r.PlanTier, r.MaxMembers, r.DirectMode = planTier, maxMembers, directMode
		r.markRoomUnsaved()
	}
	for _, member := range r.listed {
		if info := r.describeRoom(member); member.conn != nil && info != member.sentRoomInfo {
			member.sentRoomInfo = info
			member.conn.sendMessage(typeRoomUpdated, info)
		}
	}
}

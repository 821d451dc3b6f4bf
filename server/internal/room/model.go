// Package room stores rooms, their members, routes and recording events. Package realtime holds their live state.
package room

import (
	"strconv"
	"time"

	"github.com/google/uuid"

	"yamabiko/server/internal/api"
)

const (
	// IdleLifetime is how long a room can be joined after it was last occupied.
	IdleLifetime = 12 * time.Hour
	// RouteRetention is how long a route point is kept after its fix.
	RouteRetention = 7 * 24 * time.Hour

	directKeyBytes = 32
)

// Room is a call that members join by its code.
type Room struct {
	ID               uuid.UUID
	Code             string
	CreatedAt        time.Time
	HostDeviceID     uuid.UUID
	PlanTier         api.PlanTier
	MaxMembers       int
	DirectMode       bool
	DirectKey        []byte
	DirectKeyVersion int
	LastOccupiedAt   time.Time
	LastMuteAll      *api.MuteAllEvent `gorm:"serializer:json"`
	// GuideID and GuideCompany are set in a guide's room, whose MaxMembers is fixed.
	GuideID      *uuid.UUID
	GuideCompany *api.RoomGuideCompany `gorm:"serializer:json"`
	// Epoch increases whenever a node loads the room. It is a fencing token: a write with a lower one is ignored.
	Epoch int64
}

// RotateDirectKey replaces the Direct Mode secret.
func (r *Room) RotateDirectKey() {
	r.DirectKey = generateRandomBytes(directKeyBytes)
	r.DirectKeyVersion++
}

// Presence is a member's relation to the room.
type Presence string

// The first three values are the listed ones, and match api.MemberConnection.
const (
	PresenceConnected    = Presence(api.MemberConnectionConnected)
	PresenceReconnecting = Presence(api.MemberConnectionReconnecting)
	PresenceOutOfContact = Presence(api.MemberConnectionOutOfContact)
	PresenceLeft         = Presence("left")
	PresenceRemoved      = Presence("removed")
)

// HoldsSlot reports whether the member counts toward the room's MaxMembers.
func (p Presence) HoldsSlot() bool {
	return p == PresenceConnected || p == PresenceReconnecting
}

// IsListed reports whether the other members see the member.
func (p Presence) IsListed() bool {
	return p.HoldsSlot() || p == PresenceOutOfContact
}

// Member is one device's participation in one room. The row outlives a departure, because it owns the route.
type Member struct {
	ParticipantID uuid.UUID `gorm:"primaryKey"`
	// ID changes with Generation, each time the device takes a new slot.
	ID         uuid.UUID
	RoomID     uuid.UUID
	DeviceID   uuid.UUID
	Generation int
	// JoinIndex orders the member list.
	JoinIndex    int
	JoinSequence int64
	VoiceID      uint8
	Presence     Presence
	DisplayName  string
	MuteState    api.MuteState
	PttHeld      bool
	Earphones    bool
	Recording    bool
	Status       api.MemberStatus `gorm:"serializer:json"`
	LastSeen     time.Time
	// DisconnectedAt is when the reconnect grace period began. It is meaningful while reconnecting.
	DisconnectedAt time.Time
	Position       *api.Position `gorm:"serializer:json"`
	PhotoURL       *string
	Epoch          int64
}

// NewMember returns a member that has not yet taken a slot.
func NewMember(roomID, deviceID uuid.UUID) Member {
	return Member{
		ParticipantID: uuid.NewSHA1(roomID, deviceID[:]),
		RoomID:        roomID,
		DeviceID:      deviceID,
		Presence:      PresenceLeft,
	}
}

// RenewID gives the member its next ID. IDs are derived, not random, so a member keeps the same one even when
// the node crashes before it has saved the join.
func (m *Member) RenewID() {
	m.Generation++
	m.ID = uuid.NewSHA1(m.ParticipantID, strconv.AppendInt(nil, int64(m.Generation), 10))
}

// Unlist sets presence, PresenceLeft or PresenceRemoved, and clears what the room showed of the member.
func (m *Member) Unlist(presence Presence) {
	m.Presence = presence
	m.DisplayName = ""
	m.Status = api.MemberStatus{}
	m.PttHeld = false
	m.Recording = false
	m.Position = nil
	m.PhotoURL = nil
}

// LocationPoint is one point of a member's route.
type LocationPoint struct {
	ParticipantID uuid.UUID `gorm:"primaryKey"`
	At            time.Time `gorm:"primaryKey"`
	MemberID      uuid.UUID
	RoomID        uuid.UUID
	Lat           float64
	Lng           float64
	AccuracyM     float64
}

// RecordingEvent is the start or the stop of a member's video recording.
type RecordingEvent struct {
	ID       uuid.UUID
	RoomID   uuid.UUID
	MemberID uuid.UUID
	Type     api.RecordingEventType
	At       time.Time
}

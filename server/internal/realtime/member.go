package realtime

import (
	"golang.org/x/time/rate"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/room"
)

const (
	controlMessagesPerSecond = 20
	controlMessageBurst      = 100
	voiceBytesPerSecond      = 64_000 / 8
	voiceBurstBytes          = 32 << 10
)

// liveMember is a member of a loaded room. The room's mutex guards it.
type liveMember struct {
	room.Member
	// conn is nil unless the member is connected.
	conn *connection
	plan cachedPlan
	// sentRoomInfo is the RoomInfo that conn received last.
	sentRoomInfo api.RoomInfo
	// The limiters outlive a socket, so that a reconnect grants no new burst. They are used without the room's mutex.
	controlLimiter *rate.Limiter
	voiceLimiter   *rate.Limiter
}

func newLiveMember(stored room.Member) *liveMember {
	return &liveMember{
		Member:         stored,
		controlLimiter: rate.NewLimiter(controlMessagesPerSecond, controlMessageBurst),
		voiceLimiter:   rate.NewLimiter(voiceBytesPerSecond, voiceBurstBytes),
	}
}

func (m *liveMember) isSuspended() bool {
	return m.Status.OnHold || m.Status.OutOfMinutes
}

func (m *liveMember) isTransmitting() bool {
	return !m.isSuspended() && (m.MuteState == api.MuteStateOpen || m.PttHeld)
}

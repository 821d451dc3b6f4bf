package realtime

import (
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/logging"
)

const (
	voiceAckInterval = time.Second
	// rateLimitNoticeInterval keeps the refusals, each of which makes the client resend its state, from feeding a loop.
	rateLimitNoticeInterval = time.Second
)

// session reads the frames of a joined connection. Its fields belong to the reader goroutine.
type session struct {
	hub    *Hub
	room   *liveRoom
	member *liveMember
	conn   *connection

	voiceCount          uint16
	lastAckAt           time.Time
	lastRateLimitNotice time.Time
}

func (s *session) run() {
	defer s.hub.finishConnection(s.conn)
	defer s.runWithRoomLock(func() { s.room.disconnectMember(s.member) })
	defer s.recoverPanic()

	var err error
	for err == nil && !s.conn.isClosing.Load() {
		err = s.conn.readFrame(s.hub.Settings.SilenceTimeout, s.handleFrame)
	}
	switch {
	case errors.Is(err, errMessageTooLarge):
		s.conn.sendRejection(errMessageTooLarge, "")
		s.conn.closeWithCode(websocket.CloseMessageTooBig)
	case errors.Is(err, errReadTimeout):
		s.conn.closeWithCode(closeUnresponsive)
	}
}

// recoverPanic limits the damage of a defect to one socket, as net/http does for a request.
func (s *session) recoverPanic() {
	if recovered := recover(); recovered != nil {
		s.hub.Logger.Error("socket reader panicked", "error", logging.NewPanicError(recovered))
		s.conn.closeWithCode(websocket.CloseInternalServerErr)
	}
}

// runWithRoomLock runs action with the room locked, unless the connection has been replaced or detached.
func (s *session) runWithRoomLock(action func()) {
	s.room.mu.Lock()
	defer s.room.mu.Unlock()
	if s.member.conn == s.conn && !s.room.isClosed {
		action()
	}
}

func (s *session) handleFrame(messageType int, data []byte) {
	now := s.hub.Clock.Now()
	s.runWithRoomLock(func() { s.member.LastSeen = now })
	if messageType == websocket.TextMessage {
		s.handleTextFrame(data, now)
		return
	}

	frame, err := parseClientFrame(data)
	if err != nil {
		if len(data) > 0 && data[0] == frameTypeVoice {
			// The client has counted the frame, and would otherwise wait for its acknowledgement.
			s.voiceCount++
		}
		if s.allowControlMessage(now) {
			s.conn.sendRejection(newRejection(api.RejectionReasonInvalidMessage, "%v", err), "")
		}
		return
	}
	switch frame.frameType {
	case frameTypeVoice:
		s.handleVoice(frame, now)
	case frameTypeAck:
		s.conn.outbox.acknowledgeVoice(frame.voiceCount)
	case frameTypePing:
		s.conn.outbox.acknowledgeVoice(frame.voiceCount)
		s.conn.sendControl(websocket.BinaryMessage, encodePong(frame.pingID, s.voiceCount, s.hub.getServerTime().UnixMilli()))
	}
}

func (s *session) handleVoice(frame clientFrame, now time.Time) {
	s.voiceCount++
	s.hub.metrics.voiceReceived.Inc()
	if s.member.voiceLimiter.AllowN(now, len(frame.voiceBody)) {
		s.runWithRoomLock(func() { s.room.relayVoice(s.member, frame.voiceBody) })
	} else {
		s.hub.metrics.voiceDrops.rateLimited.Inc()
	}
	if frame.endsTalkSpurt() || now.Sub(s.lastAckAt) >= voiceAckInterval {
		s.lastAckAt = now
		s.conn.sendControl(websocket.BinaryMessage, encodeAck(s.voiceCount))
	}
}

func (s *session) handleTextFrame(data []byte, now time.Time) {
	if !s.allowControlMessage(now) {
		return
	}
	received, err := parseMessage(data)
	if err == nil {
		err = s.handleMessage(received)
	}
	if rejected, ok := errors.AsType[*rejection](err); ok {
		s.conn.sendRejection(rejected, received.Type)
	}
}

func (s *session) allowControlMessage(now time.Time) bool {
	if s.member.controlLimiter.AllowN(now, 1) {
		return true
	}
	if now.Sub(s.lastRateLimitNotice) >= rateLimitNoticeInterval {
		s.lastRateLimitNotice = now
		s.conn.sendRejection(newRejection(api.RejectionReasonRateLimited,
			"more than %d control messages per second", controlMessagesPerSecond), "")
	}
	return false
}

func (s *session) handleMessage(received message) error {
	switch received.Type {
	case typeMute:
		return applyMessage(s, received, s.room.handleMute)
	case typePtt:
		return applyMessage(s, received, s.room.handlePtt)
	case typeStatus:
		return applyMessage(s, received, s.room.handleStatus)
	case typeMuteAll:
		return applyMessage(s, received, s.room.handleMuteAll)
	case typeRec:
		return applyMessage(s, received, s.room.handleRec)
	case typeRemoveMember:
		return applyMessage(s, received, s.room.handleRemoveMember)
	case typeLeave:
		return applyMessage(s, received, s.room.handleLeave)
	case typeLoc, typeLocBatch:
		return s.handlePositions(received)
	default:
		return newRejection(api.RejectionReasonInvalidMessage, "type is not a message of a joined client")
	}
}

// applyMessage decodes the payload and passes it to handle with the room locked.
func applyMessage[T any](s *session, received message, handle func(sender *liveMember, payload T) error) error {
	payload, err := decodePayload[T](received)
	if err == nil {
		s.runWithRoomLock(func() { err = handle(s.member, payload) })
	}
	return err
}

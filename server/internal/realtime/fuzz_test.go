package realtime

import (
	"bytes"
	"encoding/json"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/eventbus"
	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/room"
)

func FuzzParseClientFrame(f *testing.F) {
	f.Add([]byte{0x01, 0, 1, 0, 2})
	f.Add([]byte{0x03, 0xff, 0xff})
	f.Add([]byte{0x04, 1, 0, 7, 0, 0, 3, 0xe8, 2, 0xaa, 0xbb})
	f.Add([]byte{0x04, 0, 0, 7, 0, 0, 3, 0xe8, 1, 1, 1, 2, 1, 3, 1, 4})
	f.Add([]byte{0x04, 0, 0, 7, 0, 0, 3, 0xe8, 0xff, 1})

	f.Fuzz(func(t *testing.T, data []byte) {
		frame, err := parseClientFrame(data)
		if err != nil || frame.frameType != frameTypeVoice {
			return
		}
		// Every receiver parses a relayed body, so an accepted one must split exactly into its packets.
		packets := bytes.NewBuffer(frame.voiceBody[voiceHeaderBytes:])
		packetCount := 0
		for ; packets.Len() > 0; packetCount++ {
			length := int(packets.Next(1)[0])
			require.Positive(t, length)
			require.Len(t, packets.Next(length), length)
		}
		require.Contains(t, []int{1, 2, 3}, packetCount)
	})
}

// FuzzTextFrame checks that whatever a member sends, every member receives only messages that match openapi.yaml.
func FuzzTextFrame(f *testing.F) {
	for _, seed := range []string{
		`{"type":"mute","payload":{"state":"open","earphones":true}}`,
		`{"type":"ptt","payload":{"held":true}}`,
		`{"type":"status","payload":{"onHold":true,"outOfMinutes":false,"listenOnly":false,"directMode":true,` +
			`"requestedProfile":"poor","directIdentity":{"platform":"ios","publicKey":"AA=="}}}`,
		`{"type":"muteAll","payload":{"id":"a"}}`,
		`{"type":"loc","payload":{"lat":42.8,"lng":140.7,"accuracyM":5,"at":"2027-01-15T10:00:00.123+09:00"}}`,
		`{"type":"locBatch","payload":{"code":"K7M4QX","points":[{"lat":1e308,"at":"0000-01-01T00:00:00Z"},null]}}`,
		`{"type":"rec","payload":{"type":"start"}}`,
		`{"type":"removeMember","payload":{"memberId":""}}`,
		`{"type":"leave"}`,
		`{"type":"join","payload":{"code":"K7M4QX","deviceId":"","deviceToken":"","displayName":"a","joinSequence":1e30}}`,
	} {
		f.Add([]byte(seed))
	}
	serverSchemas := httpapi.LoadSpec().Components.Schemas["ServerMessages"].Value.Properties

	f.Fuzz(func(t *testing.T, data []byte) {
		sessions := joinInMemoryRoom(t)
		if received, err := parseMessage(data); err == nil && received.Type == typeJoin {
			if join, err := decodePayload[api.JoinPayload](received); err == nil {
				require.GreaterOrEqual(t, join.JoinSequence, int64(0))
			}
		}

		sessions[0].handleFrame(websocket.TextMessage, data)

		for _, recipient := range sessions {
			for _, frame := range recipient.conn.outbox.control {
				if frame.messageType == websocket.TextMessage {
					var sent message
					require.NoError(t, json.Unmarshal(frame.data, &sent))
					require.NoError(t, serverSchemas[sent.Type].Value.VisitJSON(sent.Payload))
				}
			}
		}
	})
}

// joinInMemoryRoom returns the sessions of a host and a guest whose connections have no socket and no writer.
func joinInMemoryRoom(t *testing.T) []*session {
	logger := slog.New(slog.DiscardHandler)
	clock := clockwork.NewFakeClockAt(time.Date(2027, time.January, 15, 1, 0, 0, 0, time.UTC))
	hub := NewHub(Options{Events: eventbus.NewBus(nil, "", logger), Clock: clock, Logger: logger, Metrics: prometheus.NewRegistry()})
	live := &liveRoom{hub: hub, members: map[uuid.UUID]*liveMember{}, Room: room.Room{
		HostDeviceID: uuid.New(), PlanTier: api.PlanTierFree, MaxMembers: 2, LastOccupiedAt: clock.Now(),
	}}
	var sessions []*session
	for _, deviceID := range []uuid.UUID{live.HostDeviceID, uuid.New()} {
		conn := &connection{outbox: newOutbox(hub.metrics), metrics: hub.metrics, closeSocket: func() {}}
		member, err := live.admitMember(joinRequest{deviceID: deviceID, conn: conn})
		require.NoError(t, err)
		sessions = append(sessions, &session{hub: hub, room: live, member: member, conn: conn})
	}
	return sessions
}

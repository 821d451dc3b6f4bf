package realtime_test

import (
	"encoding/binary"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apptest"
)

func TestVoiceIsRelayedUnchangedToTheOthersOnly(t *testing.T) {
	c := startCall(t, api.PlanTierMonth5)
	listeners := []*apptest.Socket{c.joinGuest(), c.joinGuest()}
	body := []byte{0x01, 0x00, 0x07, 0x00, 0x00, 0x03, 0xe8, 0x02, 0xaa, 0xbb}

	c.host.SendBinary(append([]byte{frameTypeVoice}, body...)...)

	expected := append([]byte{frameTypeRelayedVoice, byte(findMember(t, c.host, c.host).VoiceID)}, body...)
	for _, listener := range listeners {
		assert.Equal(t, expected, waitForBinaryFrame(listener, frameTypeRelayedVoice))
	}
	assert.EqualValues(t, 2, c.getMetric("yamabiko_voice_frames_total", "sent"))
}

func TestOnlyHeldSpeechIsRelayedOnPushToTalk(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()

	sendVoice(guest, 1)
	guest.SendMessage("ptt", api.PttPayload{Held: true})
	sendVoice(guest, 2)
	guest.SendMessage("ptt", api.PttPayload{Held: false})
	sendVoice(guest, 3)
	guest.ReadPendingMessages()

	assert.EqualValues(t, 2, waitForVoice(c.host))
	assert.Equal(t, 2, c.countDroppedVoice("sender_muted"))
}

func TestMutedMemberCannotTransmitByHolding(t *testing.T) {
	c := startCall(t, api.PlanTierFree)

	c.host.SendMessage("mute", api.MutePayload{State: api.MuteStateMuted})
	c.host.SendMessage("ptt", api.PttPayload{Held: true})
	sendVoice(c.host, 1)
	c.host.ReadPendingMessages()

	assert.Equal(t, 1, c.countDroppedVoice("sender_muted"))
}

func TestSuspendedMemberNeitherSendsNorReceivesVoice(t *testing.T) {
	for name, status := range map[string]api.MemberStatus{
		"on hold":        {OnHold: true, RequestedProfile: api.VoiceProfileGood},
		"out of minutes": {OutOfMinutes: true, RequestedProfile: api.VoiceProfileGood},
	} {
		t.Run(name, func(t *testing.T) {
			c := startCall(t, api.PlanTierFree)
			guest := c.joinGuest(withOpenMicrophone, func(join *api.JoinPayload) { join.Status = &status })

			sendVoice(guest, 1)
			sendVoice(c.host, 1)
			c.host.ReadPendingMessages()
			guest.SendMessage("status", api.MemberStatus{RequestedProfile: api.VoiceProfileGood})
			waitForMember(c.host, guest, func(member api.Member) bool { return member.Status != status })
			sendVoice(guest, 2)
			sendVoice(c.host, 2)

			assert.EqualValues(t, 2, waitForVoice(guest))
			assert.EqualValues(t, 2, waitForVoice(c.host))
			assert.Equal(t, 1, c.countDroppedVoice("sender_muted"))
		})
	}
}

func TestPongCarriesPingIDVoiceCountAndServerTime(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	sendVoice(c.host, 1)
	c.Clock.Advance(1500 * time.Millisecond)

	c.host.SendBinary(0x01, 0x12, 0x34, 0, 0)

	expected := binary.BigEndian.AppendUint64([]byte{0x02, 0x12, 0x34, 0, 1}, uint64(c.Clock.Now().UnixMilli()))
	assert.Equal(t, expected, waitForBinaryFrame(c.host, 0x02))
}

func TestVoiceIsAcknowledgedOncePerSecondAndAtTheEndOfATalkSpurt(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	lastFrame := buildVoiceFrame(3, 2)
	lastFrame[1] = 0x01

	sendVoice(c.host, 1)
	sendVoice(c.host, 2)
	c.host.SendBinary(lastFrame...)
	assert.Equal(t, []byte{frameTypeAck, 0, 1}, waitForBinaryFrame(c.host, frameTypeAck))
	assert.Equal(t, []byte{frameTypeAck, 0, 3}, waitForBinaryFrame(c.host, frameTypeAck))

	c.Clock.Advance(time.Second)
	sendVoice(c.host, 4)
	assert.Equal(t, []byte{frameTypeAck, 0, 4}, waitForBinaryFrame(c.host, frameTypeAck))
}

func TestVoiceOverTheBitrateLimitIsDropped(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	const packetBytes, bodyBytes = 248, 256
	sendFrames := func(count int) {
		for range count {
			c.host.SendBinary(buildVoiceFrame(0, packetBytes)...)
		}
		c.host.ReadPendingMessages()
	}

	sendFrames(32<<10/bodyBytes + 1)
	assert.Equal(t, 1, c.countDroppedVoice("rate_limited"))

	c.Clock.Advance(time.Second)
	sendFrames(8000/bodyBytes + 1)
	assert.Equal(t, 2, c.countDroppedVoice("rate_limited"))
}

func TestReconnectGrantsNoNewVoiceBurst(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	const packetBytes, bodyBytes = 248, 256
	for range 32 << 10 / bodyBytes {
		c.host.SendBinary(buildVoiceFrame(0, packetBytes)...)
	}
	c.host.ReadPendingMessages()
	rejoined := c.JoinRoom(c.code, c.host.Device, withOpenMicrophone)

	sendVoice(rejoined, 1)

	rejoined.ReadPendingMessages()
	assert.Equal(t, 1, c.countDroppedVoice("rate_limited"))
}

func TestStalledReceiverGetsNoBacklogAndDelaysNobody(t *testing.T) {
	c := startCall(t, api.PlanTierMonth5)
	stalled, listener := c.joinGuest(), c.joinGuest()
	relayFrame := func(sequence uint16) {
		sendVoice(c.host, sequence)
		require.Equal(t, sequence, waitForVoice(listener))
		listener.SendBinary(0x01, 0, 0, 0, byte(sequence))
		waitForBinaryFrame(listener, 0x02)
	}
	relayFrame(1)
	require.EqualValues(t, 1, waitForVoice(stalled))

	for sequence := range uint16(50) {
		c.Clock.Advance(4 * time.Second)
		relayFrame(2 + sequence)
	}
	require.Eventually(t, func() bool { return c.countDroppedVoice("unacknowledged")+c.countDroppedVoice("queue_full") == 50 },
		apptest.Timeout, apptest.PollInterval)

	stalled.SendBinary(frameTypeAck, 0, 1)
	stalled.ReadPendingMessages()
	relayFrame(52)
	assert.EqualValues(t, 52, waitForVoice(stalled))
}

func TestReceiverThatTakesNoControlMessagesIsDisconnected(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	stalled := c.joinGuest()
	require.NoError(t, stalled.NetConn().(*net.TCPConn).SetReadBuffer(1024))

	for c.getMetric("yamabiko_socket_closures_total", "4003") == 0 {
		c.Clock.Advance(5 * time.Second)
		for index := range 100 {
			c.host.SendMessage("mute", api.MutePayload{State: api.MuteStateOpen, Earphones: new(index%2 == 0)})
		}
		require.GreaterOrEqual(t, len(c.host.ReadPendingMessages()), 100)
	}

	require.Eventually(t, func() bool { return c.getMetric("yamabiko_room_sockets", "") == 1 },
		apptest.Timeout, apptest.PollInterval)
}

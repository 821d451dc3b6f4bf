package realtime_test

import (
	"encoding/json"
	"fmt"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/realtime"
	"yamabiko/server/internal/room"
)

func TestStateChangeReachesEveryMemberOnce(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	c.host.ReadPendingMessages()
	mute := api.MutePayload{State: api.MuteStateMuted, Earphones: new(true)}

	guest.SendMessage("mute", mute)
	guest.SendMessage("mute", mute)

	assert.Equal(t, []string{"memberUpdated"}, listPendingTypes(guest))
	updated := apptest.WaitForMessage[api.Member](c.host, "memberUpdated")
	assert.Equal(t, api.MuteStateMuted, updated.MuteState)
	assert.True(t, updated.Earphones)
	assert.Empty(t, c.host.ReadPendingMessages())
}

func TestPushToTalkChangeIsNotEchoedToItsSender(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	c.host.ReadPendingMessages()

	guest.SendMessage("ptt", api.PttPayload{Held: true})

	assert.Empty(t, guest.ReadPendingMessages())
	assert.True(t, apptest.WaitForMessage[api.Member](c.host, "memberUpdated").PttHeld)
}

func TestRequestedProfileReachesTheTalker(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	c.host.ReadPendingMessages()

	guest.SendMessage("status", api.MemberStatus{RequestedProfile: api.VoiceProfilePoor})

	assert.Equal(t, api.VoiceProfilePoor, apptest.WaitForMessage[api.Member](c.host, "memberUpdated").Status.RequestedProfile)
}

func TestMuteAllMutesOpenMembersAndSparesPushToTalk(t *testing.T) {
	c := startCall(t, api.PlanTierMonth5)
	openGuest, pttGuest := c.joinGuest(withOpenMicrophone), c.joinGuest()

	c.host.SendMessage("muteAll", api.MuteAllPayload{ID: new("all-1")})

	expected := api.MuteAllEvent{ID: "all-1", MemberID: c.host.Accepted.MemberID, DisplayName: "Member"}
	assert.Equal(t, expected, apptest.WaitForMessage[api.MuteAllEvent](pttGuest, "muteAll"))
	observer := c.joinGuest()
	assert.Equal(t, api.MuteStateMuted, findMember(t, observer, c.host).MuteState)
	assert.Equal(t, api.MuteStateMuted, findMember(t, observer, openGuest).MuteState)
	assert.Equal(t, api.MuteStatePtt, findMember(t, observer, pttGuest).MuteState)
}

func TestOpenJoinIsMutedOnlyAfterAMissedAll(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	c.host.SendMessage("muteAll", api.MuteAllPayload{ID: new("all-\x00")})
	c.host.ReadPendingMessages()
	require.NoError(t, c.host.Close())
	c.restart()

	for name, testCase := range map[string]struct {
		lastMuteAllID *string
		expected      api.MuteState
	}{
		"first join": {nil, api.MuteStateOpen},
		"seen":       {new("all-\x00"), api.MuteStateOpen},
		"missed":     {new(""), api.MuteStateMuted},
	} {
		socket := c.JoinRoom(c.code, c.host.Device, withOpenMicrophone,
			func(join *api.JoinPayload) { join.LastMuteAllID = testCase.lastMuteAllID })

		assert.Equal(t, testCase.expected, findMember(t, socket, socket).MuteState, name)
	}
}

func TestDirectModeEndsWhenAFourthMemberJoins(t *testing.T) {
	c := startCall(t, api.PlanTierMonth5)
	c.host.SendMessage("status", api.MemberStatus{DirectMode: true, RequestedProfile: api.VoiceProfileGood})
	assert.True(t, apptest.WaitForMessage[api.RoomInfo](c.host, "roomUpdated").DirectMode)
	c.joinGuest()
	assert.True(t, c.joinGuest().Accepted.Room.DirectMode)

	assert.False(t, c.joinGuest().Accepted.Room.DirectMode)
	assert.False(t, apptest.WaitForMessage[api.RoomInfo](c.host, "roomUpdated").DirectMode)
}

func TestRecordingEventsAreBroadcastAndStoredOnce(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()

	for _, eventType := range []api.RecordingEventType{"start", "start", "stop"} {
		c.host.SendMessage("rec", api.RecPayload{Type: eventType})
	}

	c.host.ReadPendingMessages()
	assert.Equal(t, []string{"rec", "memberUpdated", "rec", "memberUpdated"}, listPendingTypes(guest))
	require.NoError(t, c.Call.Hub.SaveRooms(t.Context()))
	var storedTypes []string
	require.NoError(t, c.DB.Model(&room.RecordingEvent{}).Where("member_id = ?", c.host.Accepted.MemberID).
		Order("id").Pluck("type", &storedTypes).Error)
	assert.Equal(t, []string{"start", "stop"}, storedTypes)
}

func TestRecordingEndsWhenTheRecorderLosesItsSlot(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	recorder := c.joinGuest(func(join *api.JoinPayload) { join.Recording = new(true) })
	assert.Equal(t, api.RecordingEventTypeStart, apptest.WaitForMessage[api.MemberRecPayload](c.host, "rec").Type)
	c.disconnect(recorder)

	c.Clock.Advance(realtime.ReconnectGracePeriod + time.Second)

	assert.Equal(t, api.RecordingEventTypeStop, apptest.WaitForMessage[api.MemberRecPayload](c.host, "rec").Type)
}

func TestMalformedFrameIsRejectedAndDisturbsNobody(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest(withOpenMicrophone)
	c.host.ReadPendingMessages()

	for _, text := range []string{
		``, `[]`, `{"type":"unknown"}`, `{"type":"join","payload":{}}`, `{"type":"mute","payload":{"state":"loud"}}`,
		`{"type":"ptt","payload":{"held":"yes"}}`, `{"type":"locBatch","payload":{"points":[]}}`,
	} {
		require.NoError(t, guest.WriteMessage(websocket.TextMessage, []byte(text)))
		guest.RequireRejection(api.RejectionReasonInvalidMessage)
	}
	for _, data := range [][]byte{{}, {0x7f}, {0x01, 0}, buildVoiceFrame(1, 2)[:10], buildVoiceFrame(1, 0)} {
		guest.SendBinary(data...)
		guest.RequireRejection(api.RejectionReasonInvalidMessage)
	}

	assert.Empty(t, c.host.ReadPendingMessages())
	sendVoice(guest, 7)
	assert.EqualValues(t, 7, waitForVoice(c.host))
}

func TestPropertyInAnotherCaseCannotBypassValidation(t *testing.T) {
	c := startCall(t, api.PlanTierFree)

	c.host.SendMessage("mute", json.RawMessage(`{"state":"muted","STATE":"loud"}`))

	assert.Equal(t, api.MuteStateMuted, apptest.WaitForMessage[api.Member](c.host, "memberUpdated").MuteState)
}

func TestFrameOverFourKiBClosesTheSocket(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	buildFrame := func(length int) []byte { return fmt.Appendf(nil, "%*s", length, `{"type":"muteAll"}`) }

	require.NoError(t, c.host.WriteMessage(websocket.TextMessage, buildFrame(4096)))
	assert.Equal(t, "muteAll", c.host.ReadFrame().Type)
	require.NoError(t, c.host.WriteMessage(websocket.TextMessage, buildFrame(4097)))

	c.host.RequireRejection(api.RejectionReasonMessageTooLarge)
	assert.Equal(t, websocket.CloseMessageTooBig, c.host.WaitForClose())
}

func TestControlMessagesAreLimitedToTwentyPerSecondAfterABurst(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	sendMessages := func(count int) []string {
		for range count {
			c.host.SendMessage("ptt", api.PttPayload{})
		}
		return listPendingTypes(c.host)
	}

	assert.Empty(t, sendMessages(100))
	c.Clock.Advance(time.Second)
	assert.Empty(t, sendMessages(20))
	assert.Equal(t, []string{"requestRejected"}, sendMessages(1))
}

func TestReconnectGrantsNoNewControlMessageBurst(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	for range 100 {
		c.host.SendMessage("ptt", api.PttPayload{})
	}
	c.host.ReadPendingMessages()
	rejoined := c.JoinRoom(c.code, c.host.Device)

	rejoined.SendMessage("ptt", api.PttPayload{})

	assert.Equal(t, []string{"requestRejected"}, listPendingTypes(rejoined))
}

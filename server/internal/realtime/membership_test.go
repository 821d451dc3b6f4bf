package realtime_test

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/realtime"
)

func TestReconnectWithinSixtySecondsKeepsTheMember(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	c.disconnect(guest)

	c.Clock.Advance(60 * time.Second)

	assert.Equal(t, guest.Accepted.MemberID, c.JoinRoom(c.code, guest.Device).Accepted.MemberID)
}

func TestReconnectingMemberHoldsItsSlot(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	c.disconnect(c.joinGuest())

	c.SendJoin(c.code, c.RegisterDevice()).RequireRejection(api.RejectionReasonRoomFull)
}

func TestMemberOutOfContactStaysListedAndFreesItsSlot(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	sendPosition(guest, buildPosition(0))
	c.disconnect(guest)

	c.Clock.Advance(realtime.ReconnectGracePeriod + time.Second)
	waitForConnection(c.host, guest, api.MemberConnectionOutOfContact)

	newcomer := c.joinGuest()
	assert.Equal(t, api.MemberConnectionOutOfContact, findMember(t, newcomer, guest).Connection)
	require.Len(t, newcomer.Accepted.Positions, 1)
	assert.Equal(t, guest.Accepted.MemberID, newcomer.Accepted.Positions[0].MemberID)
}

func TestReconnectAfterSixtySecondsIsANewMemberOfTheSameParticipant(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	c.disconnect(guest)

	c.Clock.Advance(60*time.Second + time.Millisecond)
	rejoined := c.JoinRoom(c.code, guest.Device)

	assert.NotEqual(t, guest.Accepted.MemberID, rejoined.Accepted.MemberID)
	assert.Equal(t, findMember(t, guest, guest).ParticipantID, findMember(t, rejoined, rejoined).ParticipantID)
	assert.Len(t, rejoined.Accepted.Members, 2)
}

func TestNewerJoinReplacesTheSocketInAFullRoom(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	oldSocket := c.joinGuest()

	newSocket := c.JoinRoom(c.code, oldSocket.Device)

	assert.Equal(t, 4001, oldSocket.WaitForClose())
	require.Eventually(t, func() bool { return c.getMetric("yamabiko_room_sockets", "") == 2 },
		apptest.Timeout, apptest.PollInterval)
	sendVoice(c.host, 7)
	assert.EqualValues(t, 7, waitForVoice(newSocket))
}

func TestDelayedOldJoinDoesNotEvictTheNewSocket(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest(withJoinSequence(5))

	c.SendJoin(c.code, guest.Device, withJoinSequence(4)).RequireRejection(api.RejectionReasonStaleJoin)

	sendVoice(c.host, 7)
	assert.EqualValues(t, 7, waitForVoice(guest))
}

func TestDisconnectReleasesPushToTalk(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest(func(join *api.JoinPayload) { join.PttHeld = new(true) })

	require.NoError(t, guest.Close())

	assert.False(t, waitForConnection(c.host, guest, api.MemberConnectionReconnecting).PttHeld)
}

func TestSilentSocketIsClosed(t *testing.T) {
	c := startCall(t, api.PlanTierFree, func(o *app.Options) { o.Call.Socket.SilenceTimeout = 10 * time.Millisecond })

	assert.Equal(t, 4003, c.host.WaitForClose())
}

func TestLeaveFreesTheSlotAtOnce(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()

	guest.SendMessage("leave", nil)

	assert.Equal(t, websocket.CloseNormalClosure, guest.WaitForClose())
	removed := apptest.WaitForMessage[api.MemberRemovedPayload](c.host, "memberRemoved")
	assert.Equal(t, guest.Accepted.MemberID, removed.MemberID)
	assert.Equal(t, api.MemberRemovalReasonLeft, removed.Reason)
	assert.Len(t, c.joinGuest().Accepted.Members, 2)
}

func TestEmptyRoomIsUnloadedAndCanBeJoinedAgain(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	c.host.SendMessage("leave", nil)
	c.host.WaitForClose()

	require.Eventually(t, func() bool {
		c.Clock.Advance(time.Second)
		return c.getMetric("yamabiko_rooms", "") == 0
	}, apptest.Timeout, apptest.PollInterval)

	assert.Len(t, c.joinGuest().Accepted.Members, 1)
}

func TestRemovedMemberIsClosedAndCannotRejoinAfterARestart(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()

	c.host.SendMessage("removeMember", api.RemoveMemberPayload{MemberID: guest.Accepted.MemberID})

	removed := apptest.WaitForMessage[api.MemberRemovedPayload](guest, "memberRemoved")
	assert.Equal(t, api.MemberRemovalReasonRemovedByHost, removed.Reason)
	assert.Equal(t, 4002, guest.WaitForClose())
	c.SendJoin(c.code, guest.Device).RequireRejection(api.RejectionReasonRemovedFromRoom)
	c.restart()
	c.SendJoin(c.code, guest.Device).RequireRejection(api.RejectionReasonRemovedFromRoom)
}

func TestRemovalRotatesTheDirectKeyForTheRemainingMembersOnly(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()

	c.host.SendMessage("removeMember", api.RemoveMemberPayload{MemberID: guest.Accepted.MemberID})

	newKey := apptest.WaitForMessage[api.RoomInfo](c.host, "roomUpdated").DirectKey
	assert.Equal(t, 2, newKey.Version)
	assert.NotEqual(t, guest.Accepted.Room.DirectKey.Key, newKey.Key)
	assert.Equal(t, "memberRemoved", guest.ReadFrame().Type)
	_, _, err := guest.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, 4002), "error: %v", err)
}

func TestHostCanRemoveAMemberWhoLeft(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	guest.SendMessage("leave", nil)
	guest.WaitForClose()

	c.host.SendMessage("removeMember", api.RemoveMemberPayload{MemberID: guest.Accepted.MemberID})

	assert.Equal(t, 2, apptest.WaitForMessage[api.RoomInfo](c.host, "roomUpdated").DirectKey.Version)
	c.SendJoin(c.code, guest.Device).RequireRejection(api.RejectionReasonRemovedFromRoom)
}

func TestOnlyTheHostRemovesAndNotItself(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	removeHost := api.RemoveMemberPayload{MemberID: c.host.Accepted.MemberID}

	guest.SendMessage("removeMember", removeHost)
	guest.RequireRejection(api.RejectionReasonNotHost)
	c.host.SendMessage("removeMember", removeHost)
	c.host.RequireRejection(api.RejectionReasonMemberNotFound)
}

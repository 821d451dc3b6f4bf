package realtime_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/ratelimit"
)

const unknownCode = "000000"

func TestJoinListsMembersInJoinOrder(t *testing.T) {
	c := startCall(t, api.PlanTierFree)

	guest := c.joinGuest(func(join *api.JoinPayload) { join.DisplayName = " ゲスト " })

	members := guest.Accepted.Members
	require.Len(t, members, 2)
	assert.Equal(t, c.host.Accepted.MemberID, members[0].ID)
	assert.True(t, members[0].IsHost)
	assert.Equal(t, "ゲスト", members[1].DisplayName)
	assert.Equal(t, api.MuteStatePtt, members[1].MuteState)
	assert.Equal(t, members[1], apptest.WaitForMessage[api.Member](c.host, "memberUpdated"))
}

func TestMembersNeverReceiveADeviceID(t *testing.T) {
	c := startCall(t, api.PlanTierFree)

	guest := c.SendJoin(c.code, c.RegisterDevice())

	assert.NotContains(t, string(guest.ReadFrame().Payload), c.host.Device.DeviceID.String())
	assert.NotContains(t, string(c.host.ReadFrame().Payload), guest.Device.DeviceID.String())
}

func TestInvalidJoinIsRejectedAndClosed(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	testCases := map[string]struct {
		configure func(*api.JoinPayload)
		expected  api.RejectionReason
	}{
		"forged token":            {func(j *api.JoinPayload) { j.DeviceToken += "x" }, "unauthenticated"},
		"another device's ID":     {func(j *api.JoinPayload) { j.DeviceID = c.host.Device.DeviceID.String() }, "unauthenticated"},
		"code differs from URL":   {func(j *api.JoinPayload) { j.Code = unknownCode }, "room_not_found"},
		"blank name":              {func(j *api.JoinPayload) { j.DisplayName = " " }, "invalid_display_name"},
		"21-character name":       {func(j *api.JoinPayload) { j.DisplayName = strings.Repeat("雪", 21) }, "invalid_display_name"},
		"negative joinSequence":   {withJoinSequence(-1), "invalid_message"},
		"unknown mute state":      {func(j *api.JoinPayload) { j.MuteState = new(api.MuteState("loud")) }, "invalid_message"},
		"direction-override name": {func(j *api.JoinPayload) { j.DisplayName = "a\u202eb" }, "invalid_display_name"},
	}
	for name, testCase := range testCases {
		socket := c.SendJoin(c.code, c.RegisterDevice(), testCase.configure)

		assert.Equal(t, testCase.expected, apptest.WaitForMessage[api.RequestRejectedPayload](socket, "requestRejected").Reason, name)
		assert.Equal(t, 4000, socket.WaitForClose(), name)
	}
	assert.Empty(t, c.host.ReadPendingMessages())
}

func TestNameOfOneToTwentyCharactersIsAccepted(t *testing.T) {
	c := startCall(t, api.PlanTierMonth5)

	for _, name := range []string{"雪", strings.Repeat("👨‍👩‍👧", 20)} {
		guest := c.joinGuest(func(join *api.JoinPayload) { join.DisplayName = name })

		assert.Equal(t, name, findMember(t, guest, guest).DisplayName)
	}
}

func TestUnknownCodeIsNotFound(t *testing.T) {
	c := startCall(t, api.PlanTierFree)

	c.SendJoin(unknownCode, c.RegisterDevice()).RequireRejection(api.RejectionReasonRoomNotFound)
}

func TestFirstFrameMustBeJoin(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	socket := c.OpenSocket(c.code)

	sendVoice(socket, 1)

	socket.RequireRejection(api.RejectionReasonJoinRequired)
	assert.Equal(t, 4000, socket.WaitForClose())
}

func TestSocketWithoutJoinTimesOut(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t, func(o *app.Options) { o.Call.Socket.JoinTimeout = 10 * time.Millisecond })

	socket := server.OpenSocket(unknownCode)

	socket.RequireRejection(api.RejectionReasonJoinRequired)
	assert.Equal(t, 4000, socket.WaitForClose())
}

func TestFreeRoomIsFullAtTwo(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	c.joinGuest()

	rejected := c.SendJoin(c.code, c.RegisterDevice()).RequireRejection(api.RejectionReasonRoomFull)

	assert.Equal(t, new(2), rejected.MaxMembers)
}

func TestCapIsExactWhenJoinsRace(t *testing.T) {
	c := startCall(t, api.PlanTierMonth5)
	var sockets []*apptest.Socket
	for range 20 {
		socket := c.OpenSocket(c.code)
		socket.Device = c.RegisterDevice()
		sockets = append(sockets, socket)
	}

	for _, socket := range sockets {
		socket.SendMessage("join", api.JoinPayload{
			Code: c.code, DeviceID: socket.Device.DeviceID.String(), DeviceToken: socket.Device.DeviceToken, DisplayName: "Guest",
		})
	}

	answerCounts := map[string]int{}
	for _, socket := range sockets {
		answerCounts[socket.ReadFrame().Type]++
	}
	assert.Equal(t, map[string]int{"joinAccepted": 4, "requestRejected": 16}, answerCounts)
}

func TestEleventhFailedJoinOfADeviceIsLimitedForAMinute(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	device := c.RegisterDevice()
	for range 10 {
		c.SendJoin(unknownCode, device).RequireRejection(api.RejectionReasonRoomNotFound)
	}

	c.Clock.Advance(time.Minute - time.Second)
	c.SendJoin(c.code, device).RequireRejection(api.RejectionReasonRateLimited)

	c.Clock.Advance(time.Second)
	c.JoinRoom(c.code, device)
}

func TestSuccessfulJoinsAreNotCountedAsFailures(t *testing.T) {
	c := startCallWithAddressLimit(t, 1)
	device := c.RegisterDevice()

	for range 11 {
		guest := c.JoinRoom(c.code, device)
		guest.SendMessage("leave", nil)
		guest.WaitForClose()
	}
}

func TestAddressLimitOnFailedJoinsLastsAMinute(t *testing.T) {
	c := startCallWithAddressLimit(t, 1)
	c.SendJoin(unknownCode, c.RegisterDevice()).RequireRejection(api.RejectionReasonRoomNotFound)

	c.Clock.Advance(time.Minute - time.Second)
	c.SendJoin(c.code, c.RegisterDevice()).RequireRejection(api.RejectionReasonRateLimited)

	c.Clock.Advance(time.Second)
	c.joinGuest()
}

func TestAddressLimitBlocksNewMembersButNotReconnects(t *testing.T) {
	c := startCallWithAddressLimit(t, 2)
	for range 2 {
		c.SendJoin(unknownCode, c.RegisterDevice()).RequireRejection(api.RejectionReasonRoomNotFound)
	}

	c.SendJoin(c.code, c.RegisterDevice()).RequireRejection(api.RejectionReasonRateLimited)
	c.JoinRoom(c.code, c.host.Device)
}

func TestJoinRefusedByTheAddressLimitIsNotCountedAsAFailure(t *testing.T) {
	c := startCallWithAddressLimit(t, 1)
	addressLimit := ratelimit.Limit{Name: "failed_joins_per_address", Count: 1, Window: time.Minute}
	device := c.RegisterDevice()
	// This stands for another phone's join, which is in flight and then succeeds.
	require.NoError(t, c.Limiter.Consume(t.Context(), addressLimit, "127.0.0.1"))
	c.SendJoin(c.code, device).RequireRejection(api.RejectionReasonRateLimited)
	c.Limiter.Refund(t.Context(), addressLimit, "127.0.0.1")

	assert.Len(t, c.JoinRoom(c.code, device).Accepted.Members, 2)
}

func TestRoomExpiresTwelveHoursAfterItWasLastOccupied(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	c.Clock.Advance(20 * time.Hour)
	c.host.SendMessage("leave", nil)
	c.host.WaitForClose()

	c.Clock.Advance(12*time.Hour - time.Second)
	guest := c.joinGuest()
	guest.SendMessage("leave", nil)
	guest.WaitForClose()

	c.Clock.Advance(12 * time.Hour)
	c.SendJoin(c.code, guest.Device).RequireRejection(api.RejectionReasonRoomNotFound)
}

package realtime_test

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/realtime"
)

func TestShutdownTellsClientsToReconnect(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	stopped := make(chan struct{})

	go func() {
		c.Stop()
		close(stopped)
	}()

	assert.Equal(t, websocket.CloseServiceRestart, c.host.WaitForClose())
	<-stopped
}

func TestRestartKeepsMembersSlotsPositionsAndKey(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	sendPosition(guest, buildPosition(0))

	c.Stop()
	c.Clock.Advance(10 * time.Minute)
	c.Server = c.StartNode()
	c.Clock.Advance(realtime.ReconnectGracePeriod)

	c.SendJoin(c.code, c.RegisterDevice()).RequireRejection(api.RejectionReasonRoomFull)
	host := c.JoinRoom(c.code, c.host.Device)
	assert.Equal(t, c.host.Accepted.MemberID, host.Accepted.MemberID)
	assert.Equal(t, c.host.Accepted.Room, host.Accepted.Room)
	assert.Equal(t, api.MemberConnectionReconnecting, findMember(t, host, guest).Connection)
	assert.Len(t, host.Accepted.Positions, 1)
}

func TestRestartDoesNotExtendAGracePeriodThatHadBegun(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	c.disconnect(guest)
	c.Clock.Advance(40 * time.Second)

	c.restart()
	c.Clock.Advance(21 * time.Second)

	assert.NotEqual(t, guest.Accepted.MemberID, c.JoinRoom(c.code, guest.Device).Accepted.MemberID)
}

func TestRoomMovesToTheNodeThatLoadedItLast(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	require.NoError(t, c.Call.Hub.SaveRooms(t.Context()))
	otherNode := c.StartNode()

	movedGuest := otherNode.JoinRoom(c.code, guest.Device)

	assert.Equal(t, websocket.CloseServiceRestart, c.host.WaitForClose())
	movedHost := otherNode.JoinRoom(c.code, c.host.Device, withOpenMicrophone)
	assert.Equal(t, guest.Accepted.MemberID, movedGuest.Accepted.MemberID)
	assert.Equal(t, c.host.Accepted.MemberID, movedHost.Accepted.MemberID)
	sendVoice(movedHost, 7)
	assert.EqualValues(t, 7, waitForVoice(movedGuest))
}

func TestNodeThatMissedTheLoadEventGivesUpTheRoomAtItsNextSave(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	c.host.SendMessage("mute", api.MutePayload{State: api.MuteStateMuted})
	c.host.ReadPendingMessages()
	_, _, err := c.Call.Rooms.Store.LoadRoom(t.Context(), c.code)
	require.NoError(t, err)

	c.Clock.Advance(time.Minute)

	assert.Equal(t, websocket.CloseServiceRestart, c.host.WaitForClose())
}

package faulttest

import (
	"net/http"
	"os"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/broadcast"
	"yamabiko/server/internal/loadtest"
)

func TestKilledNodesCallsMoveToTheOtherNode(t *testing.T) {
	c := createCluster(t)
	c.start(2)

	killedAt := time.Now()
	c.stopNode(0, os.Kill)

	c.requireRecovery(killedAt)
	c.requireSameMembersAndCompleteRoutes()
}

func TestRoomsRegroupWhenATerminatedNodeReturns(t *testing.T) {
	c := createCluster(t)
	c.start(2)
	terminatedAt := time.Now()
	assert.Zero(t, c.stopNode(0, syscall.SIGTERM), "exit code")
	c.requireRecovery(terminatedAt)

	// A room moves back when one member reconnects after HAProxy has found the node healthy.
	c.startNode(0)
	returnedAt := time.Now()
	c.reconnectUntilNodeHasRoom(0)

	c.requireRecovery(returnedAt)
	c.requireSameMembersAndCompleteRoutes()
}

func TestRoomsRegroupWhenANodeIsAdded(t *testing.T) {
	c := createCluster(t)
	c.start(2)
	c.startNode(2)
	configPath := c.writeThreeNodeConfig()
	c.startCallsUntilOneHashesTo(2, configPath)

	addedAt := time.Now()
	c.reloadHAProxy(configPath)
	c.reconnectUntilNodeHasRoom(2)

	c.waitUntil("the other members have followed", func() bool { return c.countSockets()[2] >= loadtest.RoomSize })
	c.requireRecovery(addedAt)
	c.requireSameMembersAndCompleteRoutes()
}

func TestPurchaseAndRevocationReachARoomFromAnotherProcess(t *testing.T) {
	c := createCluster(t)
	c.start(2)
	ctx := t.Context()
	guideID := uuid.New()
	_, guidePhone := c.startGuideRoom(guideID, uuid.New())
	buyer := c.calls[0].Phones[0]

	require.NoError(t, c.Operator.Entitlement.Store.Grant(ctx, buyer.Device.DeviceID, api.PlanTierMonth5, 30*24*time.Hour))
	require.NoError(t, c.Operator.Call.Hub.RevokeGuide(ctx, guideID))

	c.waitUntil("the room has the plan", func() bool { return buyer.GetState().Room.PlanTier == api.PlanTierMonth5 })
	c.waitUntil("the guide is removed", func() bool {
		return guidePhone.GetState().RejectionReason == api.RejectionReasonRemovedFromRoom
	})
}

func TestBroadcastReachesListenersOnBothNodes(t *testing.T) {
	const passcode, text = "Passcode-2027", "Night skiing opens at 16:30"
	c := createCluster(t)
	c.start(2)
	ctx := t.Context()
	venue, err := c.Operator.Staff.Venues.CreateVenue(ctx, "kiroro", "Center Stage")
	require.NoError(t, err)
	require.NoError(t, c.Operator.Staff.Venues.SetPasscode(ctx, venue.ID, passcode))
	venuePath := "/venues/" + venue.ID.String()
	session, err := loadtest.SendRequest[api.McSession](ctx, c.endpoint, http.MethodPost, venuePath+"/session",
		c.calls[0].Phones[0].Device.DeviceToken, []byte(`{"passcode":"`+passcode+`"}`))
	require.NoError(t, err)
	// HAProxy gives each socket to the node with the fewest, so both nodes get one.
	var sockets []*websocket.Conn
	for range 4 {
		socket, err := c.endpoint.OpenSocket(ctx, "/resorts/kiroro/events")
		require.NoError(t, err)
		t.Cleanup(func() { socket.Close() })
		require.Empty(t, readBroadcasts(t, socket))
		sockets = append(sockets, socket)
	}

	_, err = loadtest.SendRequest[api.LiveBroadcasts](ctx, c.endpoint, http.MethodPost, venuePath+"/broadcast",
		session.Token, []byte(`{"text":"`+text+`"}`))
	require.NoError(t, err)

	for _, socket := range sockets {
		broadcasts := readBroadcasts(t, socket)
		require.Len(t, broadcasts, 1)
		assert.Equal(t, text, broadcasts[0].Text)
	}
}

// readBroadcasts times out before the next heartbeat, which would deliver a change whose event was lost.
func readBroadcasts(t *testing.T, socket *websocket.Conn) []api.Broadcast {
	t.Helper()
	var event api.ResortEvent
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(broadcast.HeartbeatInterval/2)))
	require.NoError(t, socket.ReadJSON(&event))
	return event.Payload.Broadcasts
}

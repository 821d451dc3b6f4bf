package realtime_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/realtime"
	"yamabiko/server/internal/room"
)

func TestPositionIsRelayedAndCommittedBeforeItsAcknowledgement(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	position := buildPosition(time.Second)

	ack := sendPosition(guest, position)

	assert.Equal(t, []int64{position.At.UnixMilli()}, ack.AtMs)
	assert.Equal(t, []api.Position{position}, c.getRoute(guest.Device, c.code))
	expected := api.MemberLocPayload{MemberID: guest.Accepted.MemberID, Lat: 42.86, Lng: 140.69, AccuracyM: 8, At: position.At}
	assert.Equal(t, expected, apptest.WaitForMessage[api.MemberLocPayload](c.host, "loc"))
}

func TestRouteIsVisibleOnlyToItsOwner(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	sendPosition(c.joinGuest(), buildPosition(0))

	assert.Empty(t, c.getRoute(c.host.Device, c.code))
	assert.Empty(t, c.getRoute(c.RegisterDevice(), c.code))
}

func TestResentPointIsStoredOnceAcrossMemberIDs(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	older, newer := buildPosition(10*time.Second), buildPosition(0)
	sendPosition(guest, older)
	c.disconnect(guest)
	c.Clock.Advance(2 * realtime.ReconnectGracePeriod)
	rejoined := c.JoinRoom(c.code, guest.Device)

	rejoined.SendMessage("locBatch", api.LocBatchPayload{Points: []api.Position{older, newer, newer}})

	apptest.WaitForMessage[api.LocAckPayload](rejoined, "locAck")
	assert.Equal(t, []api.Position{older, newer}, c.getRoute(guest.Device, c.code))
}

func TestOlderPointDoesNotMoveThePin(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	sendPosition(guest, buildPosition(0))
	c.host.ReadPendingMessages()

	sendPosition(guest, buildPosition(time.Minute))

	assert.Empty(t, c.host.ReadPendingMessages())
	assert.Len(t, c.getRoute(guest.Device, c.code), 2)
}

func TestInaccurateFixMovesThePinButDoesNotExtendTheRoute(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	position := buildPosition(0)
	position.AccuracyM = 100.5

	sendPosition(guest, position)

	assert.Equal(t, position.AccuracyM, apptest.WaitForMessage[api.MemberLocPayload](c.host, "loc").AccuracyM)
	assert.Empty(t, c.getRoute(guest.Device, c.code))
}

func TestFixAccurateTo100MetresExtendsTheRoute(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	position := buildPosition(0)
	position.AccuracyM = 100

	sendPosition(c.host, position)

	assert.Equal(t, []api.Position{position}, c.getRoute(c.host.Device, c.code))
}

func TestRouteIsHiddenAfterSevenDaysEvenBeforeThePurge(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	sendPosition(c.host, buildPosition(7*24*time.Hour-time.Second))
	require.Len(t, c.getRoute(c.host.Device, c.code), 1)

	c.Clock.Advance(time.Second)

	assert.Empty(t, c.getRoute(c.host.Device, c.code))
}

func TestPurgeJobDeletesAnExpiredRoute(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	sendPosition(c.host, buildPosition(7*24*time.Hour-time.Second))
	c.Clock.Advance(time.Second)

	require.NoError(t, c.Jobs.RunScheduledTask(t.Context(), room.PurgeTaskName))

	assert.Zero(t, c.CountRows("location_points"))
}

func TestImpossiblePointsAreRefusedWithoutHarmingTheirBatch(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()
	valid, offTheGlobe := buildPosition(time.Second), buildPosition(0)
	offTheGlobe.Lat = 91

	guest.SendMessage("locBatch", api.LocBatchPayload{Points: []api.Position{
		offTheGlobe, buildPosition(-2 * time.Minute), valid, buildPosition(8 * 24 * time.Hour),
	}})

	assert.Equal(t, valid.At, apptest.WaitForMessage[api.MemberLocPayload](c.host, "loc").At)
	require.NoError(t, c.Call.Hub.SaveRooms(t.Context()))
	messages := guest.ReadPendingMessages()
	require.Len(t, messages, 2)
	payloads := map[string]json.RawMessage{messages[0].Type: messages[0].Payload, messages[1].Type: messages[1].Payload}
	assert.Contains(t, string(payloads["requestRejected"]), "invalid_location")
	var ack api.LocAckPayload
	require.NoError(t, json.Unmarshal(payloads["locAck"], &ack))
	assert.Len(t, ack.AtMs, 4)
	assert.Equal(t, []api.Position{valid}, c.getRoute(guest.Device, c.code))
}

func TestBacklogOfAnEarlierRoomIsStoredThereAndNotRelayed(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	device := c.RegisterDevice()
	earlierCode := c.CreateRoom(device)
	c.JoinRoom(earlierCode, device).SendMessage("leave", nil)
	guest := c.JoinRoom(c.code, device)

	guest.SendMessage("locBatch", api.LocBatchPayload{Code: &earlierCode, Points: []api.Position{buildPosition(0)}})

	apptest.WaitForMessage[api.LocAckPayload](guest, "locAck")
	assert.Len(t, c.getRoute(device, earlierCode), 1)
	assert.Empty(t, c.getRoute(device, c.code))
	assert.NotContains(t, listPendingTypes(c.host), "loc")
}

func TestBacklogOfARoomThatTheDeviceNeverJoinedIsDiscarded(t *testing.T) {
	c := startCall(t, api.PlanTierFree)

	for _, code := range []string{c.CreateRoom(c.RegisterDevice()), "\x00"} {
		c.host.SendMessage("locBatch", api.LocBatchPayload{Code: &code, Points: []api.Position{buildPosition(0)}})
		apptest.WaitForMessage[api.LocAckPayload](c.host, "locAck")
	}

	assert.Zero(t, c.CountRows("location_points"))
}

func TestPointIsNotAcknowledgedWhenItsCommitFails(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	require.NoError(t, c.DB.Exec("ALTER TABLE location_points ADD CONSTRAINT reject_all CHECK (false)").Error)

	c.host.SendMessage("loc", buildPosition(0))

	require.Eventually(t, func() bool { return c.getMetric("yamabiko_room_save_failures_total", "") > 0 },
		apptest.Timeout, apptest.PollInterval)
	assert.Empty(t, c.host.ReadPendingMessages())
	require.NoError(t, c.DB.Exec("ALTER TABLE location_points DROP CONSTRAINT reject_all").Error)
	sendPosition(c.host, buildPosition(0))
	assert.Len(t, c.getRoute(c.host.Device, c.code), 1)
}

func TestDeleteMyDataRemovesTheRouteAndLivePositionOfOneDevice(t *testing.T) {
	c := startCall(t, api.PlanTierMonth5)
	guest := c.joinGuest()
	sendPosition(c.host, buildPosition(0))
	sendPosition(guest, buildPosition(time.Second))
	guest.SendMessage("loc", buildPosition(0))
	guest.ReadPendingMessages()

	response := c.SendRequest(apptest.Request{Method: http.MethodDelete, Path: "/devices/me/data", Token: guest.Device.DeviceToken})

	require.Equal(t, http.StatusNoContent, response.Status)
	require.NoError(t, c.Call.Hub.SaveRooms(t.Context()))
	assert.Empty(t, c.getRoute(guest.Device, c.code))
	assert.Len(t, c.getRoute(c.host.Device, c.code), 1)
	positions := c.joinGuest().Accepted.Positions
	require.Len(t, positions, 1)
	assert.Equal(t, c.host.Accepted.MemberID, positions[0].MemberID)
}

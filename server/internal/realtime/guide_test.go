package realtime_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/realtime"
	"yamabiko/server/internal/room"
)

const photoURL = "/photos/1"

var testGuide = room.Guide{ID: uuid.New(), Company: api.RoomGuideCompany{ID: "company", Name: "Test Tours"}, MaxMembers: 12}

func startGuideCall(t *testing.T) *call {
	t.Helper()
	t.Parallel()
	c := &call{Server: apptest.StartServer(t), t: t}
	guideDevice := c.RegisterDevice()
	created, err := c.Call.Rooms.CreateGuideRoom(t.Context(), guideDevice.DeviceID, testGuide)
	require.NoError(t, err)
	c.code = created.Code
	c.host = c.JoinRoom(c.code, guideDevice)
	return c
}

// joinCustomerWithPhoto returns once the guide has received the customer's photoUrl.
func (c *call) joinCustomerWithPhoto() *apptest.Socket {
	customer := c.joinGuest()
	require.NoError(c.t, c.Call.Hub.SetPhotoURL(c.t.Context(), c.code, customer.Device.DeviceID, new(photoURL)))
	waitForMember(c.host, customer, func(member api.Member) bool { return member.PhotoURL != nil })
	return customer
}

func TestGuideRoomIsUnmeteredAndHoldsTheCompanysLimit(t *testing.T) {
	c := startGuideCall(t)

	for range testGuide.MaxMembers - 1 {
		info := c.joinGuest().Accepted.Room
		assert.False(t, info.Metered)
		assert.Equal(t, &testGuide.Company, info.GuideCompany)
	}

	c.SendJoin(c.code, c.RegisterDevice()).RequireRejection(api.RejectionReasonRoomFull)
}

func TestOtherCustomersNeverReceiveAPhotoURL(t *testing.T) {
	c := startGuideCall(t)
	earlierCustomer := c.joinGuest()

	customer := c.joinCustomerWithPhoto()

	for _, message := range earlierCustomer.ReadPendingMessages() {
		assert.NotContains(t, string(message.Payload), photoURL)
	}
	assert.Nil(t, findMember(t, c.joinGuest(), customer).PhotoURL)
}

func TestPhotoCarriesOverToANewMemberID(t *testing.T) {
	c := startGuideCall(t)
	customer := c.joinCustomerWithPhoto()
	c.disconnect(customer)
	c.Clock.Advance(2 * realtime.ReconnectGracePeriod)

	rejoined := c.JoinRoom(c.code, customer.Device)

	assert.Equal(t, new(photoURL), waitForConnection(c.host, rejoined, api.MemberConnectionConnected).PhotoURL)
}

func TestRevocationOnAnotherNodeRemovesTheGuideAndKeepsTheCustomers(t *testing.T) {
	c := startGuideCall(t)
	customer := c.joinCustomerWithPhoto()
	require.NoError(t, c.Call.Hub.SaveRooms(t.Context()))

	require.NoError(t, c.StartNode().Call.Hub.RevokeGuide(t.Context(), testGuide.ID))

	assert.Equal(t, websocket.CloseServiceRestart, c.host.WaitForClose())
	c.SendJoin(c.code, c.host.Device).RequireRejection(api.RejectionReasonRemovedFromRoom)
	rejoined := c.JoinRoom(c.code, customer.Device)
	assert.Equal(t, customer.Accepted.MemberID, rejoined.Accepted.MemberID)
	require.Len(t, rejoined.Accepted.Members, 1)
	assert.Nil(t, rejoined.Accepted.Members[0].PhotoURL)
	info := rejoined.Accepted.Room
	assert.Nil(t, info.GuideCompany)
	assert.True(t, info.Metered)
	assert.Equal(t, 2, info.MaxMembers)
	assert.Equal(t, 2, info.DirectKey.Version)
}

func TestFindListedMemberExcludesAMemberWhoLeft(t *testing.T) {
	c := startGuideCall(t)
	customer := c.joinGuest()
	found, _, err := c.Call.Hub.FindListedMember(t.Context(), c.code, customer.Device.DeviceID)
	require.NoError(t, err)
	assert.Equal(t, &testGuide.ID, found.GuideID)

	customer.SendMessage("leave", nil)
	customer.WaitForClose()

	_, _, err = c.Call.Hub.FindListedMember(t.Context(), c.code, customer.Device.DeviceID)
	assert.ErrorIs(t, err, room.ErrMemberNotFound)
}

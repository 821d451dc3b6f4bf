package realtime_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apptest"
)

func TestHostsPlanCoversEveryMember(t *testing.T) {
	c := startCall(t, api.PlanTierDay24)

	info := c.joinGuest().Accepted.Room

	assert.Equal(t, api.PlanTierDay24, info.PlanTier)
	assert.Equal(t, 5, info.MaxMembers)
	assert.False(t, info.Metered)
}

func TestPaidMemberOfAFreeRoomIsUnmeteredAndDoesNotRaiseTheCap(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	device := c.RegisterDevice()
	c.grantPlan(device, api.PlanTierMonth5)

	info := c.JoinRoom(c.code, device).Accepted.Room

	assert.False(t, info.Metered)
	assert.Equal(t, 2, info.MaxMembers)
	assert.True(t, c.host.Accepted.Room.Metered)
}

func TestPurchaseOnAnotherNodeRaisesTheCapAtOnce(t *testing.T) {
	c := startCall(t, api.PlanTierFree)
	guest := c.joinGuest()

	err := c.StartNode().Entitlement.Store.Grant(t.Context(), c.host.Device.DeviceID, api.PlanTierMonth5, planDuration)

	require.NoError(t, err)
	info := apptest.WaitForMessage[api.RoomInfo](guest, "roomUpdated")
	assert.Equal(t, 5, info.MaxMembers)
	assert.False(t, info.Metered)
	assert.Len(t, c.joinGuest().Accepted.Members, 3)
}

func TestPlanExpiryEjectsNobodyAndStartsTheMeter(t *testing.T) {
	c := startCall(t, api.PlanTierDay24)
	c.joinGuest()
	guest := c.joinGuest()

	c.Clock.Advance(planDuration)

	info := apptest.WaitForMessage[api.RoomInfo](guest, "roomUpdated")
	assert.True(t, info.Metered)
	assert.Equal(t, 2, info.MaxMembers)
	assert.Len(t, c.JoinRoom(c.code, guest.Device).Accepted.Members, 3)
	c.SendJoin(c.code, c.RegisterDevice()).RequireRejection(api.RejectionReasonRoomFull)
}

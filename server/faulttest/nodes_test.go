package faulttest

import (
	"os"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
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
	c.waitUntil("the node has a room again", func() bool {
		for _, call := range c.calls {
			c.reconnectPhone(call.Phones[1])
		}
		return c.countSockets()[0] > 0
	})

	c.requireRecovery(returnedAt)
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

//go:build fault

package faulttest

import (
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/loadtest"
)

const outageDuration = 30 * time.Second

// requireCallsContinue checks for outageDuration that every call is heard and that a member can reconnect, and then
// that no other member had to.
func (c *cluster) requireCallsContinue() {
	c.t.Helper()
	endsAt := time.Now().Add(outageDuration)
	for index := 0; time.Now().Before(endsAt); index++ {
		checkedAt := time.Now()
		c.reconnectPhone(c.calls[index%len(c.calls)].Phones[1])
		c.waitForVoice(time.Now())
		require.LessOrEqual(c.t, time.Since(checkedAt), maxRecoveryTime)
	}
	for _, call := range c.calls {
		assert.Equal(c.t, 1, call.Phones[0].GetState().JoinCount)
		for _, listener := range call.Phones[2:] {
			assert.Equal(c.t, 1, listener.GetState().JoinCount)
		}
	}
}

func TestCallsContinueWhilePostgreSQLIsDown(t *testing.T) {
	for _, outage := range []outageKind{outageReset, outageHang} {
		t.Run(string(outage), func(t *testing.T) {
			c := createCluster(t)
			postgres := c.insertProxy("DATABASE_URL")
			c.start(2)

			postgres.setOutage(outage)
			c.requireCallsContinue()
			assert.Greater(t, c.calls[0].Phones[0].GetState().UnacknowledgedPointCount, 10)
			postgres.setOutage("")

			c.requireSameMembersAndCompleteRoutes()
		})
	}
}

func TestCallsContinueAndStartWhileRedisIsDown(t *testing.T) {
	for _, outage := range []outageKind{outageReset, outageHang} {
		t.Run(string(outage), func(t *testing.T) {
			c := createCluster(t)
			redis := c.insertProxy("REDIS_URL")
			c.start(2)
			buyer := c.calls[0].Phones[0]

			redis.setOutage(outage)
			c.startCall()
			err := c.Operator.Entitlement.Store.Grant(t.Context(), buyer.Device.DeviceID, api.PlanTierMonth5, 30*24*time.Hour)
			require.NoError(t, err)
			c.requireCallsContinue()
			redis.setOutage("")

			c.waitUntil("the purchase whose event was lost reaches its room", func() bool {
				return buyer.GetState().Room.PlanTier == api.PlanTierMonth5
			})
			c.requireSameMembersAndCompleteRoutes()
		})
	}
}

func TestCallsMoveWhenANodeIsKilledWhileRedisIsDown(t *testing.T) {
	c := createCluster(t)
	redis := c.insertProxy("REDIS_URL")
	c.start(2)
	redis.setOutage(outageReset)

	killedAt := time.Now()
	c.stopNode(0, os.Kill)

	c.requireRecovery(killedAt)
	c.requireSameMembersAndCompleteRoutes()
}

func TestCallsResumeWhenTheOnlyNodeIsKilledAndRestarted(t *testing.T) {
	c := createCluster(t)
	c.start(1)

	c.stopNode(0, os.Kill)
	loadtest.Sleep(t.Context(), 10*time.Second)
	c.startNode(0)

	c.requireRecovery(time.Now())
	c.requireSameMembersAndCompleteRoutes()
}

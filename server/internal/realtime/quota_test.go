package realtime_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
)

const socketPath = "/rooms/" + unknownCode + "/socket"

func withMaxSockets(count int) func(*app.Options) {
	return func(options *app.Options) { options.Config.MaxRoomSockets = count }
}

func startServerWithOneUnjoinedSocketPerAddress(t *testing.T) *apptest.Server {
	t.Parallel()
	return apptest.StartServer(t, func(options *app.Options) {
		options.Config.MaxUnjoinedSocketsPerAddress = 1
		options.Config.TrustedProxies = []string{"127.0.0.1"}
	})
}

// waitForFreeQuota waits until a handshake passes the quota. It has no key, so it then fails with status 400.
func waitForFreeQuota(t *testing.T, server *apptest.Server) {
	t.Helper()
	require.Eventually(t, func() bool { return server.SendUpgradeRequest(socketPath).Status == http.StatusBadRequest },
		apptest.Timeout, apptest.PollInterval)
}

func TestSocketPastTheNodesLimitIsRefusedAndCallsContinue(t *testing.T) {
	c := startCall(t, api.PlanTierFree, withMaxSockets(2))
	guest := c.joinGuest()

	c.SendUpgradeRequest(socketPath).RequireError(http.StatusServiceUnavailable, "unavailable")

	sendVoice(c.host, 7)
	assert.EqualValues(t, 7, waitForVoice(guest))
}

func TestEveryKindOfClosedSocketReturnsItsQuota(t *testing.T) {
	c := startCall(t, api.PlanTierFree, withMaxSockets(2))

	for _, openSocket := range []func() *apptest.Socket{
		func() *apptest.Socket { return c.OpenSocket(c.code) },
		func() *apptest.Socket { return c.SendJoin(unknownCode, c.RegisterDevice()) },
		func() *apptest.Socket { return c.joinGuest() },
	} {
		require.NoError(t, openSocket().Close())

		waitForFreeQuota(t, c.Server)
	}
}

func TestLastTenthOfTheSocketsIsReservedForReconnects(t *testing.T) {
	c := startCall(t, api.PlanTierMonth5, withMaxSockets(10))
	for range 7 {
		c.OpenSocket(c.code)
	}
	c.joinGuest()

	newcomer := c.SendJoin(c.code, c.RegisterDevice())

	newcomer.RequireRejection(api.RejectionReasonUnavailable)
	newcomer.WaitForClose()
	waitForFreeQuota(t, c.Server)
	assert.Equal(t, c.host.Accepted.MemberID, c.JoinRoom(c.code, c.host.Device).Accepted.MemberID)
}

func TestUnjoinedSocketsOfOneAddressDoNotBlockAnother(t *testing.T) {
	server := startServerWithOneUnjoinedSocketPerAddress(t)
	server.OpenSocket(unknownCode)

	server.SendUpgradeRequest(socketPath).RequireError(http.StatusTooManyRequests, "rate_limited")

	server.DialSocket(socketPath, http.Header{"X-Forwarded-For": {"192.0.2.1"}})
}

func TestJoinedSocketDoesNotCountAgainstItsAddress(t *testing.T) {
	server := startServerWithOneUnjoinedSocketPerAddress(t)
	host := server.RegisterDevice()

	server.JoinRoom(server.CreateRoom(host), host)

	waitForFreeQuota(t, server)
}

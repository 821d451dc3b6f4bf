package main

import (
	"io"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
)

// startGrantServer starts a server and points the commands' environment at its database and Redis namespace.
func startGrantServer(t *testing.T) *apptest.Server {
	t.Helper()
	environment := apptest.CreateEnvironment(t)
	for name, value := range environment {
		t.Setenv(name, value)
	}
	return apptest.StartServer(t, func(options *app.Options) {
		shared, err := app.LoadOptions(environment)
		require.NoError(t, err)
		options.Config = shared.Config
		// The command runs on the system clock.
		options.Clock = clockwork.NewFakeClockAt(time.Now())
	})
}

func runGrantPlan(t *testing.T, args ...string) error {
	t.Helper()
	command := newRootCommand()
	command.SetArgs(append([]string{"grant-plan"}, args...))
	command.SetOut(io.Discard)
	command.SetErr(io.Discard)
	return command.ExecuteContext(t.Context())
}

func TestGrantPlanRaisesTheCapOfALiveRoom(t *testing.T) {
	server := startGrantServer(t)
	device := server.RegisterDevice()
	host := server.JoinRoom(server.CreateRoom(device), device)

	require.NoError(t, runGrantPlan(t, device.DeviceID.String(), "month5"))

	assert.Equal(t, 5, apptest.WaitForMessage[api.RoomInfo](host, "roomUpdated").MaxMembers)
}

func TestGrantPlanGivesDay24ForOneDay(t *testing.T) {
	server := startGrantServer(t)
	deviceID := server.RegisterDevice().DeviceID

	require.NoError(t, runGrantPlan(t, deviceID.String(), "day24"))

	actual, err := server.Entitlement.Store.FindActive(t.Context(), deviceID)
	require.NoError(t, err)
	assert.WithinDuration(t, time.Now().Add(24*time.Hour), *actual.ExpiresAt, time.Hour)
}

func TestGrantPlanRefusesInvalidArguments(t *testing.T) {
	deviceID := startGrantServer(t).RegisterDevice().DeviceID.String()

	for expectedMessage, args := range map[string][]string{
		`DEVICE_ID "K7M4QX" is not a UUID`:          {"K7M4QX", "month5"},
		`month5, not "free"`:                        {deviceID, "free"},
		"--days must be from 1 to 3660, not 0":      {deviceID, "month5", "--days", "0"},
		"--days must be from 1 to 3660, not 213504": {deviceID, "month5", "--days", "213504"},
	} {
		assert.ErrorContains(t, runGrantPlan(t, args...), expectedMessage)
	}
}

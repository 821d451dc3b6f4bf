package broadcast_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/broadcast"
)

const (
	resortID = "niseko-united"
	passcode = "Passcode-2027"
)

type testVenue struct {
	*apptest.Server
	broadcast.Venue
	t *testing.T
}

func startVenue(t *testing.T, configure ...func(*app.Options)) *testVenue {
	t.Helper()
	t.Parallel()
	configure = append(configure, func(options *app.Options) { options.Staff.PasscodeCost = bcrypt.MinCost })
	return createVenue(t, apptest.StartServer(t, configure...), resortID, "Main Stage")
}

func createVenue(t *testing.T, server *apptest.Server, resortID, name string) *testVenue {
	venue, err := server.Staff.Venues.CreateVenue(t.Context(), resortID, name)
	require.NoError(t, err)
	require.NoError(t, server.Staff.Venues.SetPasscode(t.Context(), venue.ID, passcode))
	return &testVenue{Server: server, Venue: venue, t: t}
}

// startOtherNode returns the same venue as another node serves it.
func (v *testVenue) startOtherNode() *testVenue {
	return &testVenue{Server: v.StartNode(), Venue: v.Venue, t: v.t}
}

func (v *testVenue) buildSignIn(device api.DeviceRegistration, typedPasscode string) apptest.Request {
	return apptest.Request{
		Method: http.MethodPost, Path: "/venues/" + v.ID.String() + "/session", Token: device.DeviceToken,
		Body: api.McSignIn{Passcode: typedPasscode},
	}
}

func (v *testVenue) sendSignIn(device api.DeviceRegistration, typedPasscode string) apptest.Response {
	return v.SendRequest(v.buildSignIn(device, typedPasscode))
}

func (v *testVenue) failSignIns(device api.DeviceRegistration, count int) {
	v.t.Helper()
	for range count {
		v.sendSignIn(device, "wrong").RequireError(http.StatusUnauthorized, "invalid_passcode")
	}
}

// signIn returns a session token.
func (v *testVenue) signIn() string {
	v.t.Helper()
	return apptest.DecodeResponse[api.McSession](v.sendSignIn(v.RegisterDevice(), passcode), http.StatusCreated).Token
}

func (v *testVenue) sendChange(method, sessionToken, text string) apptest.Response {
	request := apptest.Request{Method: method, Path: "/venues/" + v.ID.String() + "/broadcast", Token: sessionToken}
	if method != http.MethodDelete {
		request.Body = api.BroadcastText{Text: text}
	}
	return v.SendRequest(request)
}

func (v *testVenue) startBroadcast(sessionToken, text string) api.Broadcast {
	v.t.Helper()
	response := v.sendChange(http.MethodPost, sessionToken, text)
	return apptest.DecodeResponse[api.LiveBroadcasts](response, http.StatusCreated).Broadcasts[0]
}

func (v *testVenue) pollBroadcasts() []api.Broadcast {
	v.t.Helper()
	response := v.SendRequest(apptest.Request{Path: "/resorts/" + v.ResortID + "/broadcasts"})
	return apptest.DecodeResponse[api.LiveBroadcasts](response, http.StatusOK).Broadcasts
}

// openEvents returns a function that reads the broadcasts of the socket's next event.
func (v *testVenue) openEvents() func() []api.Broadcast {
	socket := v.DialSocket("/resorts/"+v.ResortID+"/events", nil)
	return func() []api.Broadcast {
		var event api.ResortEvent
		require.NoError(v.t, socket.SetReadDeadline(time.Now().Add(apptest.Timeout)))
		require.NoError(v.t, socket.ReadJSON(&event))
		require.Equal(v.t, api.ResortEventTypeBroadcasts, event.Type)
		return event.Payload.Broadcasts
	}
}

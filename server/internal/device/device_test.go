package device_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
)

func registerFrom(server *apptest.Server, forwardedFor string) apptest.Response {
	return server.SendRequest(apptest.Request{
		Method: http.MethodPost, Path: "/devices", Header: http.Header{"X-Forwarded-For": {forwardedFor}},
	})
}

func TestOnlyAnIssuedTokenAuthenticates(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	device := server.RegisterDevice()
	otherKindOfToken, err := server.Signer.SignToken("guide", device.DeviceID, time.Hour)
	require.NoError(t, err)

	for _, invalidToken := range []string{"", device.DeviceID.String(), device.DeviceToken + "x", otherKindOfToken} {
		server.SendRequest(apptest.Request{Method: http.MethodPost, Path: "/rooms", Token: invalidToken}).
			RequireError(http.StatusUnauthorized, "invalid_device_token")
	}
	assert.NotEmpty(t, server.CreateRoom(device))
}

func TestAnAddressRegisters120DevicesAnHourWhateverItClaimsToForward(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for range 120 {
		server.RegisterDevice()
	}

	response := registerFrom(server, "192.0.2.1")

	assert.Equal(t, new(3600), response.RequireError(http.StatusTooManyRequests, "rate_limited").RetryAfterS)
	assert.Equal(t, "3600", response.Header.Get("Retry-After"))
}

func TestTrustedProxyReportsTheClientAddress(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t, func(options *app.Options) {
		options.Config.TrustedProxies = []string{"127.0.0.1"}
		options.Config.DevicesPerAddressPerHour = 1
	})

	for _, step := range []struct {
		forwardedFor   string
		expectedStatus int
	}{
		{"192.0.2.1", http.StatusCreated},
		{"192.0.2.2", http.StatusCreated},
		// The proxy appends the real address to what the client sent.
		{"198.51.100.9, 192.0.2.1", http.StatusTooManyRequests},
		{"2001:db8::1", http.StatusCreated},
		// One IPv6 subscriber controls a /64.
		{"2001:db8::2", http.StatusTooManyRequests},
	} {
		assert.Equal(t, step.expectedStatus, registerFrom(server, step.forwardedFor).Status, step.forwardedFor)
	}
}

package faulttest

import (
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/loadtest"
)

func TestDebugLogOfFailuresIsJSONWithoutPersonalData(t *testing.T) {
	const (
		displayName, guideEmail, dailyToken = "Hanako", "guide@yamabiko.test", "daily-token"
		// The bottom station of a lift, so that the wait ping is stored.
		latitude, longitude = 42.8615, 140.6978
	)
	c := createCluster(t)
	ctx := t.Context()
	c.EnableTLS()
	c.Environment["LOG_LEVEL"] = "debug"
	c.startNode(0)
	endpoint := c.NewEndpoint(c.addresses[0])
	device, err := endpoint.RegisterDevice(ctx)
	require.NoError(t, err)
	code, err := endpoint.CreateRoom(ctx, device)
	require.NoError(t, err)
	// PostgreSQL reports a violated constraint together with the row's values.
	for _, table := range []string{"members", "wait_pings"} {
		require.NoError(t, c.Operator.DB.Exec("ALTER TABLE "+table+" ADD CHECK (false)").Error)
	}

	// A save of a name and a position fails.
	roomSocket, err := endpoint.OpenSocket(ctx, "/rooms/"+code+"/socket")
	require.NoError(t, err)
	defer roomSocket.Close()
	require.NoError(t, roomSocket.WriteJSON(map[string]any{"type": "join", "payload": api.JoinPayload{
		Code: code, DeviceID: device.DeviceID.String(), DeviceToken: device.DeviceToken, DisplayName: displayName,
	}}))
	require.NoError(t, roomSocket.WriteJSON(map[string]any{
		"type": "loc", "payload": api.Position{Lat: latitude, Lng: longitude, AccuracyM: 5, At: time.Now()},
	}))

	// A request fails.
	ping, err := json.Marshal(api.WaitPing{DailyToken: dailyToken, Lat: latitude, Lng: longitude, At: time.Now()})
	require.NoError(t, err)
	_, err = loadtest.SendRequest[any](ctx, endpoint, http.MethodPost, "/wait", "", ping)
	require.ErrorContains(t, err, "internal_error")

	// A job fails, because the node has no mail server.
	accounts := c.Operator.Staff.Accounts
	accounts.Mail.Host = "127.0.0.1"
	company, err := accounts.CreateCompany(ctx, "Test Tours", 12)
	require.NoError(t, err)
	_, err = accounts.IssueGuide(ctx, company.ID, guideEmail)
	require.NoError(t, err)

	// A client closes a socket with text of its own, and another abandons its TLS handshake.
	eventSocket, err := endpoint.OpenSocket(ctx, "/resorts/kiroro/events")
	require.NoError(t, err)
	defer eventSocket.Close()
	closeFrame := websocket.FormatCloseMessage(websocket.CloseGoingAway, displayName)
	require.NoError(t, eventSocket.WriteMessage(websocket.CloseMessage, closeFrame))
	conn, err := net.Dial("tcp", c.addresses[0])
	require.NoError(t, err)
	require.NoError(t, conn.Close())

	for _, text := range []string{"live rooms not saved", "request failed", "job failed", "/events", "TLS handshake error"} {
		c.waitUntil("the log has "+text, func() bool { return strings.Contains(c.ReadLog(), text) })
	}
	require.NoError(t, roomSocket.Close())
	c.stopNode(0, syscall.SIGTERM)
	for line := range strings.Lines(c.ReadLog()) {
		assert.True(t, json.Valid([]byte(line)), line)
		if strings.Contains(line, `"msg":"serving"`) {
			// The node's own addresses are the client's too, on loopback.
			continue
		}
		for _, secret := range []any{
			displayName, guideEmail, dailyToken, latitude, longitude, code, device.DeviceID, device.DeviceToken, "127.0.0.1",
		} {
			assert.NotContains(t, line, fmt.Sprint(secret))
		}
	}
}

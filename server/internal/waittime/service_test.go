package waittime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/waittime"
)

// createStationPing returns a ping at the bottom station of Ace Gondola.
func createStationPing(token string, at time.Time) api.WaitPing {
	return api.WaitPing{DailyToken: token, Lat: 42.861452, Lng: 140.697771, At: at}
}

func sendPing(server *apptest.Server, body any) apptest.Response {
	return server.SendRequest(apptest.Request{Method: http.MethodPost, Path: "/wait", Body: body})
}

func requireAccepted(t *testing.T, server *apptest.Server, ping api.WaitPing) {
	t.Helper()
	response := sendPing(server, ping)
	require.Equal(t, http.StatusAccepted, response.Status, "body: %s", response.Body)
}

func listStoredPings(t *testing.T, server *apptest.Server) []waittime.Ping {
	t.Helper()
	var pings []waittime.Ping
	require.NoError(t, server.DB.Order("at").Find(&pings).Error)
	for index := range pings {
		pings[index].At = pings[index].At.UTC()
	}
	return pings
}

func getAceGondolaWait(server *apptest.Server) *int {
	response := server.SendRequest(apptest.Request{Path: "/resorts/niseko-united"})
	return apptest.DecodeResponse[api.ResortStatus](response, http.StatusOK).Lifts[0].WaitMin
}

func TestPingNearALiftIsStoredOnceAndRounded(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	ping := createStationPing("token-0001", apptest.StartTime.Add(-3*time.Second))

	requireAccepted(t, server, ping)
	requireAccepted(t, server, ping)

	expected := []waittime.Ping{{DailyToken: "token-0001", Lat: 42.8615, Lng: 140.6978, At: apptest.StartTime}}
	assert.Equal(t, expected, listStoredPings(t, server))
}

func TestPingAwayFromEveryLiftIsDiscarded(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	requireAccepted(t, server, api.WaitPing{DailyToken: "in-village", Lat: 42.8560, Lng: 140.7080, At: apptest.StartTime})
	requireAccepted(t, server, api.WaitPing{DailyToken: "in-sapporo", Lat: 43.0618, Lng: 141.3545, At: apptest.StartTime})

	assert.Empty(t, listStoredPings(t, server))
}

func TestInvalidPingIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	for _, body := range []any{
		createStationPing("short", apptest.StartTime),
		createStationPing("token with spaces", apptest.StartTime),
		createStationPing("token-0001", apptest.StartTime.Add(-11*time.Minute)),
		createStationPing("token-0001", apptest.StartTime.Add(3*time.Minute)),
		api.WaitPing{DailyToken: "token-0001", Lat: 91, At: apptest.StartTime},
		map[string]any{"dailyToken": "token-0001"},
		map[string]any{"dailyToken": "token-0001", "lat": 42.86, "lng": 140.69, "at": "2027-02-31T01:00:00Z"},
	} {
		sendPing(server, body).RequireError(http.StatusBadRequest, "invalid_request")
	}
	assert.Empty(t, listStoredPings(t, server))
}

func TestTokenIsLimitedToSixPingsAMinute(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	ping := createStationPing("token-0001", apptest.StartTime)
	for range 6 {
		requireAccepted(t, server, ping)
	}

	refusal := sendPing(server, ping).RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.Equal(t, new(60), refusal.RetryAfterS)
	server.Clock.Advance(time.Minute)
	requireAccepted(t, server, ping)
}

func TestAddressLimitRefusesOnlyNewTokens(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t, func(options *app.Options) { options.Resort.WaitTokensPerAddressPerHour = 1 })
	requireAccepted(t, server, createStationPing("token-0001", apptest.StartTime))

	for range 2 {
		response := sendPing(server, createStationPing("token-0002", apptest.StartTime))
		assert.Equal(t, new(3600), response.RequireError(http.StatusTooManyRequests, "rate_limited").RetryAfterS)
	}
	requireAccepted(t, server, createStationPing("token-0001", apptest.StartTime))
}

func TestPingsAreDeletedWithinTwoHours(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	requireAccepted(t, server, createStationPing("token-old", apptest.StartTime))
	requireAccepted(t, server, createStationPing("token-new", apptest.StartTime.Add(10*time.Second)))

	// The last run before the older ping is two hours old.
	server.Clock.Advance(time.Hour + 59*time.Minute)
	require.NoError(t, server.Jobs.RunScheduledTask(t.Context(), "waittime:expire"))

	remaining := listStoredPings(t, server)
	require.Len(t, remaining, 1)
	assert.Equal(t, "token-new", remaining[0].DailyToken)
}

func startServerWithWait(t *testing.T) *apptest.Server {
	t.Helper()
	server := apptest.StartServer(t)
	require.NoError(t, server.Resort.Waits.SavePings(t.Context(), createRiders(t, 3, 6*time.Minute, 15*time.Minute, gondolaSpeedMps)))
	require.NoError(t, server.Jobs.RunScheduledTask(t.Context(), "waittime:estimate"))
	require.Equal(t, new(6), getAceGondolaWait(server))
	return server
}

func TestWaitIsRemovedWhenItsEvidenceExpires(t *testing.T) {
	t.Parallel()
	server := startServerWithWait(t)

	server.Clock.Advance(2 * time.Minute)
	require.NoError(t, server.Jobs.RunScheduledTask(t.Context(), "waittime:estimate"))

	assert.Nil(t, getAceGondolaWait(server))
}

func TestWaitIsHiddenWhenTheJobStopsRunning(t *testing.T) {
	t.Parallel()
	server := startServerWithWait(t)

	server.Clock.Advance(5 * time.Minute)

	assert.Nil(t, getAceGondolaWait(server))
}

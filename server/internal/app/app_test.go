package app_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/httpapi"
)

func TestProductionHasNoDefaultSecretOrAddress(t *testing.T) {
	_, err := app.LoadOptions(map[string]string{})

	for _, setting := range []string{"TOKEN_SECRET", "DATABASE_URL", "REDIS_URL", "PUBLIC_URL"} {
		assert.ErrorContains(t, err, setting)
	}
}

func TestInvalidSettingIsNamed(t *testing.T) {
	validEnvironment := apptest.CreateEnvironment(t)
	for setting, value := range map[string]string{
		"TOKEN_SECRET":                 "short",
		"PUBLIC_URL":                   "yamabiko.test",
		"PORT":                         "70000",
		"TLS_KEY_FILE":                 "key.pem",
		"DEVICES_PER_ADDRESS_PER_HOUR": "0",
		"MAX_ROOM_SOCKETS":             "0",
		"MAX_EVENT_SOCKETS":            "0",
		"TRUSTED_PROXIES":              "proxy",
		"REDIS_URL":                    "http://127.0.0.1",
		"DATABASE_URL":                 "postgres://127.0.0.1:port",
	} {
		environment := maps.Clone(validEnvironment)
		environment[setting] = value

		options, err := app.LoadOptions(environment)
		if err == nil {
			_, err = app.New(options)
		}

		assert.ErrorContains(t, err, setting)
	}
}

func TestInvalidStoreURLIsReportedWithoutItsPassword(t *testing.T) {
	for _, environment := range []map[string]string{
		{"DATABASE_URL": "postgres://user:secret@127.0.0.1:port"},
		{"REDIS_URL": "redis://user:secret@127.0.0.1:port"},
	} {
		settings := apptest.BuildEnvironment("postgres://127.0.0.1/unused", "unused")
		maps.Copy(settings, environment)
		options, err := app.LoadOptions(settings)
		require.NoError(t, err)

		_, err = app.New(options)

		require.Error(t, err)
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestDefaultLimitsAreTheDocumentedOnes(t *testing.T) {
	options, err := app.LoadOptions(apptest.BuildEnvironment("postgres://127.0.0.1/unused", "unused"))

	require.NoError(t, err)
	assert.Equal(t, 10*time.Second, options.Call.Socket.JoinTimeout)
	assert.Equal(t, 10*time.Second, options.Call.Socket.SilenceTimeout)
	assert.Equal(t, 120, options.Config.FailedJoinsPerAddressPerMinute)
	assert.Equal(t, 600, options.Resort.WaitTokensPerAddressPerHour)
	assert.Equal(t, 30, options.Staff.SignInFailuresPerAddressPerHour)
	assert.Equal(t, 5000, options.Config.MaxRoomSockets)
	assert.Equal(t, 200, options.Config.MaxUnjoinedSocketsPerAddress)
}

func TestReadinessReportsTheDependencies(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	require.Eventually(t, func() bool {
		readiness := apptest.DecodeResponse[api.Readiness](server.SendRequest(apptest.Request{Path: "/ready"}), http.StatusOK)
		return readiness.PostgresReachable && readiness.RedisReachable
	}, apptest.Timeout, apptest.PollInterval)
}

func TestProductionServesNoMetricsDevRoutesOrCrossOriginAccess(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	crossOrigin := http.Header{"Origin": {"https://other.test"}}

	server.SendRequest(apptest.Request{Path: "/metrics"}).RequireError(http.StatusNotFound, "not_found")
	server.SendRequest(apptest.Request{Method: http.MethodPost, Path: "/dev/entitlements"}).
		RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, server.SendRequest(apptest.Request{Path: "/health", Header: crossOrigin}).Header.Get("Access-Control-Allow-Origin"))
	_, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http")+"/rooms/K7M4QX/socket", crossOrigin)
	require.Error(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusForbidden, response.StatusCode)
}

func TestEveryOperationOfTheSpecIsServed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	var expected, actual []string
	for path, item := range httpapi.LoadSpec().Paths.Map() {
		for method := range item.Operations() {
			expected = append(expected, method+" "+strings.NewReplacer("{", ":", "}", "").Replace(path))
		}
	}

	for _, route := range server.Router.Engine.Routes() {
		actual = append(actual, route.Method+" "+route.Path)
	}

	assert.ElementsMatch(t, expected, actual)
}

// Package apptest runs the whole server in a test, on loopback, with its own database and a fake clock.
package apptest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/app"
	"yamabiko/server/internal/database/databasetest"
	"yamabiko/server/internal/logging"
	"yamabiko/server/internal/realtime"
	"yamabiko/server/internal/upstream/upstreamtest"
)

// Timeout bounds every wait in a test. It is generous because CI machines are slow, and only a failure reaches it.
const Timeout = 30 * time.Second

// PollInterval is the interval for require.Eventually.
const PollInterval = 10 * time.Millisecond

// StartTime is the fake clock's initial time: 10:00 JST on a winter day.
var StartTime = time.Date(2027, time.January, 15, 1, 0, 0, 0, time.UTC)

// Server is one running node. Its job worker runs; its schedules do not (see Jobs.RunScheduledTask).
type Server struct {
	*app.App
	// URL is the base URL, without a trailing slash.
	URL   string
	Clock *clockwork.FakeClock
	// Stop shuts the node down gracefully. It also runs when the test ends.
	Stop func()

	t testing.TB
}

// CreateEnvironment returns the settings of a new deployment, with its own database and Redis namespace.
func CreateEnvironment(t testing.TB) map[string]string {
	t.Helper()
	_, namespace := databasetest.OpenRedis(t)
	return BuildEnvironment(databasetest.CreateDatabase(t), namespace)
}

// BuildEnvironment returns the settings of a test deployment. Its schedules are off, so it calls no upstream.
func BuildEnvironment(databaseURL, namespace string) map[string]string {
	return map[string]string{
		"DATABASE_URL":             databaseURL,
		"DATABASE_MAX_CONNECTIONS": strconv.Itoa(databasetest.MaxConnections),
		"REDIS_URL":                databasetest.GetRedisURL(),
		"REDIS_NAMESPACE":          namespace,
		"PUBLIC_URL":               "https://yamabiko.test",
		"TOKEN_SECRET":             "test-only-token-secret-0123456789abcdef",
		"SCHEDULES_ENABLED":        "false",
	}
}

// StartServer starts a node of a new deployment. Each configure function can change settings and hand in stand-ins.
func StartServer(t testing.TB, configure ...func(options *app.Options)) *Server {
	t.Helper()
	options, err := app.LoadOptions(CreateEnvironment(t))
	require.NoError(t, err)
	options.Clock = clockwork.NewFakeClockAt(StartTime)
	options.Logger = logging.NewTextLogger(t.Output(), slog.LevelWarn)
	options.Upstream = upstreamtest.NewClient(http.NotFoundHandler())
	// Test clients send no heartbeats.
	options.Call.Socket = realtime.Settings{JoinTimeout: time.Hour, SilenceTimeout: time.Hour}
	for _, apply := range configure {
		apply(&options)
	}
	return startNode(t, options)
}

// StartNode starts another node that shares this one's database, Redis namespace, clock and stand-ins.
// After Stop, it is a restart.
func (s *Server) StartNode() *Server {
	s.t.Helper()
	return startNode(s.t, s.Options)
}

func startNode(t testing.TB, options app.Options) *Server {
	t.Helper()
	node, err := app.New(options)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- node.Serve(ctx, listener) }()
	stop := sync.OnceFunc(func() {
		cancel()
		require.NoError(t, <-result)
		require.NoError(t, node.Close())
	})
	t.Cleanup(stop)

	select {
	case <-node.Events.Subscribed():
	case <-time.After(Timeout):
		require.FailNow(t, "event bus did not subscribe")
	}
	return &Server{
		App:   node,
		URL:   "http://" + listener.Addr().String(),
		Clock: options.Clock.(*clockwork.FakeClock),
		Stop:  stop,
		t:     t,
	}
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

package powder_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/amedas"
	"yamabiko/server/internal/api/powderapi"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/powder"
	"yamabiko/server/internal/powder/powdertest"
	"yamabiko/server/internal/upstream/upstreamtest"
)

const (
	observationPath = "/data/map/"
	tilePath        = "/dem_png/"
)

// testServer has one area, on level ground at its only gauge's elevation, so a cell holds exactly the gauge's snowfall.
type testServer struct {
	*apptest.Server
	t *testing.T

	mutex          sync.Mutex
	snowfall       [2]any
	failingPath    string
	requestedPaths []string
}

func startTestServer(t *testing.T) *testServer {
	t.Parallel()
	server := &testServer{t: t, snowfall: [2]any{1, 0}}
	mux := http.NewServeMux()
	powdertest.RegisterTerrain(mux, func(orb.Point) float64 { return amedas.Kutchan.ElevationM })
	powdertest.RegisterWeather(mux, powdertest.Weather{
		GetLatestTime: func() time.Time { return server.Clock.Now() },
		GetRow: func(amedas.Station, time.Time) powdertest.StationRow {
			return powdertest.StationRow{"snow1h": server.snowfall}
		},
	})
	server.Server = apptest.StartServer(t, func(options *app.Options) {
		options.Powder.Areas = []powder.Area{{
			ResortID: "niseko-united",
			Outline:  orb.Ring{{140.650, 42.850}, {140.652, 42.850}, {140.651, 42.852}, {140.650, 42.850}},
			Stations: []amedas.Station{amedas.Kutchan},
		}}
		options.Upstream = upstreamtest.NewClient(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			server.mutex.Lock()
			defer server.mutex.Unlock()
			server.requestedPaths = append(server.requestedPaths, request.URL.Path)
			if server.failingPath != "" && strings.Contains(request.URL.Path, server.failingPath) {
				writer.WriteHeader(http.StatusInternalServerError)
				return
			}
			mux.ServeHTTP(writer, request)
		}))
	})
	return server
}

func (server *testServer) refreshEstimates() error {
	server.requestedPaths = nil
	return server.Jobs.RunScheduledTask(server.t.Context(), app.PowderRefreshTask)
}

func (server *testServer) countRequests(pathPart string) int {
	return strings.Count(strings.Join(server.requestedPaths, " "), pathPart)
}

func (server *testServer) requestWindow(windowHours int) apptest.Response {
	return server.SendRequest(apptest.Request{Path: fmt.Sprintf("/powder/niseko-united?window=%d", windowHours)})
}

func (server *testServer) getWindow(windowHours int) powderapi.PowderMap {
	return apptest.DecodeResponse[powderapi.PowderMap](server.requestWindow(windowHours), http.StatusOK)
}

func TestFirstRefreshBackfillsEveryWindow(t *testing.T) {
	server := startTestServer(t)

	require.NoError(t, server.refreshEstimates())

	for _, windowHours := range powder.WindowsHours {
		actual := server.getWindow(windowHours)
		assert.Equal(t, &apptest.StartTime, actual.ObservedAt)
		expected := powderapi.PowderCellProperties{ResortID: actual.ResortID, Window: actual.Window, SnowCm: float64(windowHours)}
		assert.Equal(t, expected, actual.Features[0].Properties)
	}
}

func TestResponseIsGeoJSON(t *testing.T) {
	server := startTestServer(t)
	require.NoError(t, server.refreshEstimates())

	collection, err := geojson.UnmarshalFeatureCollection(server.requestWindow(24).Body)

	require.NoError(t, err)
	ring := collection.Features[0].Geometry.(orb.Polygon)[0]
	assert.True(t, ring.Closed())
	assert.Equal(t, orb.CCW, ring.Orientation())
}

func TestLaterRefreshDownloadsOnlyTheNewHour(t *testing.T) {
	server := startTestServer(t)
	require.NoError(t, server.refreshEstimates())
	server.Clock.Advance(time.Hour)
	server.snowfall = [2]any{5, 0}

	require.NoError(t, server.refreshEstimates())

	assert.Equal(t, 1, server.countRequests(observationPath))
	assert.Zero(t, server.countRequests(tilePath))
	assert.InDelta(t, 11+5, server.getWindow(12).Features[0].Properties.SnowCm, 0)
}

func TestRefreshDeletesHoursThatNoWindowUses(t *testing.T) {
	server := startTestServer(t)
	require.NoError(t, server.refreshEstimates())
	server.Clock.Advance(24 * time.Hour)

	require.NoError(t, server.refreshEstimates())

	assert.EqualValues(t, 49, server.CountRows("amedas_hours"))
}

func TestRefreshReplacesACachedResponse(t *testing.T) {
	server := startTestServer(t)
	require.Empty(t, server.getWindow(24).Features)

	require.NoError(t, server.refreshEstimates())

	assert.Eventually(t, func() bool { return len(server.getWindow(24).Features) > 0 }, apptest.Timeout, apptest.PollInterval)
}

func TestSuspendedGaugesGiveNoEstimate(t *testing.T) {
	server := startTestServer(t)
	server.snowfall = [2]any{0, 6}

	require.NoError(t, server.refreshEstimates())

	actual := server.getWindow(24)
	assert.Equal(t, []powderapi.PowderCell{}, actual.Features)
	assert.Equal(t, 24, actual.MissingHourCount)
}

func TestOutageKeepsTheLastEstimateWithItsOwnTime(t *testing.T) {
	server := startTestServer(t)
	require.NoError(t, server.refreshEstimates())
	server.Clock.Advance(6 * time.Hour)
	server.failingPath = "/bosai/"

	require.Error(t, server.refreshEstimates())

	actual := server.getWindow(24)
	assert.Equal(t, &apptest.StartTime, actual.ObservedAt)
	assert.NotEmpty(t, actual.Features)
}

func TestFailedHourIsDownloadedByTheNextRefresh(t *testing.T) {
	server := startTestServer(t)
	server.failingPath = "20270115050000"
	require.Error(t, server.refreshEstimates())
	server.failingPath = ""

	require.NoError(t, server.refreshEstimates())

	assert.Equal(t, 1, server.countRequests(observationPath))
	assert.Zero(t, server.getWindow(12).MissingHourCount)
}

func TestMissingTerrainGivesNoEstimate(t *testing.T) {
	server := startTestServer(t)
	server.failingPath = tilePath

	require.Error(t, server.refreshEstimates())

	assert.Empty(t, server.getWindow(24).Features)
}

func TestUnchangedEstimateIsNotSentAgain(t *testing.T) {
	server := startTestServer(t)
	require.NoError(t, server.refreshEstimates())
	header := http.Header{"If-None-Match": {server.requestWindow(24).Header.Get("ETag")}}
	require.NoError(t, server.refreshEstimates())

	response := server.SendRequest(apptest.Request{Path: "/powder/niseko-united?window=24", Header: header})

	assert.Equal(t, http.StatusNotModified, response.Status)
}

func TestUnsupportedWindowIsRejected(t *testing.T) {
	server := startTestServer(t)
	for _, query := range []string{"?window=6", "?window=day", ""} {
		response := server.SendRequest(apptest.Request{Path: "/powder/niseko-united" + query})
		assert.Contains(t, response.RequireError(http.StatusBadRequest, "invalid_request").Message, "window")
	}
}

func TestMoiwaIsNotCovered(t *testing.T) {
	t.Parallel()
	response := apptest.StartServer(t).SendRequest(apptest.Request{Path: "/powder/niseko-moiwa?window=24"})
	actual := response.RequireError(http.StatusNotFound, "powder_not_covered")
	assert.Equal(t, `resortId "niseko-moiwa" has no Powder Map; expected one of niseko-united, rusutsu, kiroro`, actual.Message)
}

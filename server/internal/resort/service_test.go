package resort_test

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/dev/fakeresorts"
	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/resort"
	"yamabiko/server/internal/resort/source"
	"yamabiko/server/internal/upstream/upstreamtest"
)

const hirafuHost = "www.grand-hirafu.jp"

// fixture is a server whose upstream is the fake sites. Ingestion runs on the test's goroutine.
type fixture struct {
	*apptest.Server
	t     *testing.T
	sites *fakeresorts.Sites
	// overridesByHost replaces a whole site.
	overridesByHost map[string]http.HandlerFunc
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, overridesByHost: map[string]http.HandlerFunc{}}
	f.Server = apptest.StartServer(t, func(options *app.Options) {
		mux := http.NewServeMux()
		f.sites = fakeresorts.NewSites(options.Clock.Now)
		f.sites.RegisterRoutes(mux)
		mux.Handle("/bosai/amedas/data/latest_time.txt", serveText("2027-01-15T09:50:00+09:00"))
		mux.Handle("/bosai/amedas/data/map/20270115090000.json", serveText(`{"16206": {"snow": [95, 0], "snow24h": [12, 0], "temp": [-4.5, 0]}}`))
		options.Upstream = upstreamtest.NewClient(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			if override, exists := f.overridesByHost[request.Host]; exists {
				override(writer, request)
				return
			}
			mux.ServeHTTP(writer, request)
		}))
	})
	return f
}

func serveText(text string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, text) }
}

func (f *fixture) ingestSources() error {
	return f.Resort.Statuses.IngestAllSources(f.t.Context())
}

func (f *fixture) getStatus(resortID string) api.ResortStatus {
	return apptest.DecodeResponse[api.ResortStatus](f.SendRequest(apptest.Request{Path: "/resorts/" + resortID}), http.StatusOK)
}

func (f *fixture) getNisekoLift(liftID string) api.Lift {
	lifts := f.getStatus("niseko-united").Lifts
	return lifts[slices.IndexFunc(lifts, func(lift api.Lift) bool { return lift.ID == liftID })]
}

func TestResortWithoutDataHasUnknownLiftsAndNoMeasurements(t *testing.T) {
	status := startFixture(t).getStatus("niseko-moiwa")

	assert.Equal(t, api.Lift{ID: "moiwa-quad-lift", ResortID: "niseko-moiwa", Name: "Quad Lift", Status: api.LiftStatusUnknown}, status.Lifts[0])
	assert.Equal(t, api.ResortReport{ResortID: "niseko-moiwa", Notices: []string{}}, status.Report)
	assert.Nil(t, status.UpdatedAt)
}

func TestUnknownResortIsNotFound(t *testing.T) {
	startFixture(t).SendRequest(apptest.Request{Path: "/resorts/hakuba"}).RequireError(http.StatusNotFound, "resort_not_found")
}

func TestEveryCatalogLiftGetsAStatusFromItsSource(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.ingestSources())

	for _, target := range resort.ListResorts() {
		status := f.getStatus(target.ID)
		require.Len(t, status.Lifts, len(target.ListLifts()))
		for _, lift := range status.Lifts {
			assert.NotEqual(t, api.LiftStatusUnknown, lift.Status, lift.ID)
		}
		assert.Equal(t, &apptest.StartTime, status.UpdatedAt)
	}
}

func TestNisekoUnitedListsEachAreaUnderOneHeadline(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.ingestSources())

	status := f.getStatus("niseko-united")

	var sourceNames []string
	for _, report := range status.SourceReports {
		sourceNames = append(sourceNames, report.Source.Name)
	}
	assert.Equal(t, []string{"Grand Hirafu", "Hanazono", "Niseko Village", "Annupuri"}, sourceNames)
	assert.Equal(t, new(28.0), status.Report.SnowCm)
	assert.Equal(t, []string{"Upper lifts are on wind hold. The next decision is at 11:00."}, status.Report.Notices)
}

func TestMoiwaReportNamesItsWeatherStation(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.ingestSources())

	report := f.getStatus("niseko-moiwa").Report

	assert.Equal(t, &api.ReportSource{Name: "Rankoshi", NameJa: "蘭越", IsStation: true}, report.Source)
	assert.Equal(t, []*float64{new(12.0), new(95.0), new(-4.5), nil}, []*float64{report.SnowCm, report.DepthCm, report.TempC, report.WindMps})
}

func TestStationReportThatIsNotRenewedGoesStale(t *testing.T) {
	f := startFixture(t)
	f.Clock.Advance(2 * time.Hour)

	require.NoError(t, f.ingestSources())

	assert.True(t, f.getStatus("niseko-moiwa").Report.Stale)
}

func TestChangedSourceKeepsItsLastDataMarkedStaleAndAffectsNoOther(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.ingestSources())
	f.overridesByHost[hirafuHost] = serveText("<h1>Our new website</h1>")
	require.NoError(t, f.sites.SetLiftStatus("hanazono-1", api.LiftStatusHold))
	f.Clock.Advance(35 * time.Minute)

	require.ErrorContains(t, f.ingestSources(), "read source grand-hirafu")

	hirafuLift, hanazonoLift := f.getNisekoLift("hirafu-ace-gondola"), f.getNisekoLift("hanazono-1")
	assert.Equal(t, []any{api.LiftStatusOpen, true, &apptest.StartTime}, []any{hirafuLift.Status, hirafuLift.Stale, hirafuLift.UpdatedAt})
	assert.Equal(t, []any{api.LiftStatusHold, false}, []any{hanazonoLift.Status, hanazonoLift.Stale})
	status := f.getStatus("niseko-united")
	assert.True(t, status.SourceReports[0].Stale)
	assert.Equal(t, "Hanazono", status.Report.Source.Name)
}

func TestLiftGoesStaleThirtyMinutesAfterItsLastConfirmation(t *testing.T) {
	for age, expected := range map[time.Duration]bool{30*time.Minute - time.Second: false, 30 * time.Minute: true} {
		t.Run(age.String(), func(t *testing.T) {
			f := startFixture(t)
			require.NoError(t, f.ingestSources())

			f.Clock.Advance(age)

			assert.Equal(t, expected, f.getNisekoLift("hanazono-1").Stale)
		})
	}
}

func TestPurgeDeletesOnlyTheRowsOfRetiredLiftsAndSources(t *testing.T) {
	f := startFixture(t)
	f.sites.SetNotice("kiroro", "Gondola opens at 10:00.")
	require.NoError(t, f.ingestSources())
	countRows := func() (rowCounts [3]int64) {
		for index, model := range []any{&resort.Lift{}, &resort.Report{}, &resort.Notice{}} {
			require.NoError(t, f.DB.Model(model).Count(&rowCounts[index]).Error)
		}
		return rowCounts
	}
	expected := countRows()
	retired := resort.Source{ID: "retired", ResortID: "kiroro", Read: func(context.Context, time.Time) (resort.Reading, error) {
		return resort.Reading{
			Lifts:   []resort.Lift{{ID: "kiroro-retired", ResortID: "kiroro", Status: api.LiftStatusOpen}},
			Reports: []resort.Report{{ResortID: "kiroro", UpdatedAt: f.Clock.Now()}},
			Notices: []string{"This page has moved."},
		}, nil
	}}
	require.NoError(t, f.Resort.Store.Ingest(t.Context(), retired, f.Clock.Now()))

	require.NoError(t, f.Jobs.RunScheduledTask(t.Context(), "resort:purge"))

	assert.Equal(t, expected, countRows())
}

func TestFailedPollIsNotRetried(t *testing.T) {
	f := startFixture(t)
	f.overridesByHost[hirafuHost] = http.NotFound

	assert.ErrorIs(t, f.Jobs.RunScheduledTask(t.Context(), "resort:ingest:grand-hirafu"), asynq.SkipRetry)
}

func TestNoticeKeepsItsIdentityThroughACosmeticEdit(t *testing.T) {
	f := startFixture(t)
	f.sites.SetNotice("kiroro", "Gondola opens at 10:00.")
	require.NoError(t, f.ingestSources())
	expected := f.getStatus("kiroro").Notices

	f.sites.SetNotice("kiroro", "GONDOLA  opens at １０:００.")
	f.Clock.Advance(3 * time.Minute)
	require.NoError(t, f.ingestSources())

	require.Len(t, expected, 1)
	assert.Equal(t, expected, f.getStatus("kiroro").Notices)
}

func TestWithdrawnNoticeIsRemoved(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.ingestSources())

	f.sites.SetNotice("kiroro", "")
	require.NoError(t, f.ingestSources())

	assert.Empty(t, f.getStatus("kiroro").Notices)
	assert.Len(t, f.getStatus("rusutsu").Notices, 1)
}

func TestLiftOnHoldShowsNoWait(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.DB.Exec(
		"INSERT INTO lift_waits VALUES ('hirafu-ace-gondola', 8, @now), ('hirafu-ace-pair-4', 8, @now)",
		map[string]any{"now": apptest.StartTime},
	).Error)
	require.NoError(t, f.ingestSources())

	assert.Equal(t, new(8), f.getNisekoLift("hirafu-ace-gondola").WaitMin)
	assert.Nil(t, f.getNisekoLift("hirafu-ace-pair-4").WaitMin)
}

func TestResortIsNotModifiedUntilItsDataChanges(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.ingestSources())
	request := apptest.Request{Path: "/resorts/kiroro"}
	request.Header = http.Header{"If-None-Match": {f.SendRequest(request).Header.Get("ETag")}}

	f.Clock.Advance(time.Minute)
	assert.Equal(t, http.StatusNotModified, f.SendRequest(request).Status)

	require.NoError(t, f.sites.SetLiftStatus("kiroro-gondola", api.LiftStatusHold))
	require.NoError(t, f.ingestSources())
	assert.Equal(t, http.StatusOK, f.SendRequest(request).Status)
}

func TestCheckSourcesPrintsEveryReadingAndNamesFailures(t *testing.T) {
	f := startFixture(t)
	f.overridesByHost[hirafuHost] = http.NotFound
	var output bytes.Buffer

	err := resort.CheckSources(t.Context(), source.ListSources(f.Options.Upstream), apptest.StartTime, &output)

	require.EqualError(t, err, "1 of 12 sources failed: grand-hirafu")
	assert.Contains(t, output.String(), "HTTP status 404")
	assert.Contains(t, output.String(), `"id": "kiroro-gondola"`)
}

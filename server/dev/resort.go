package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/caarlos0/env/v11"

	"yamabiko/server/dev/fakeresorts"
	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/upstream"
	"yamabiko/server/internal/upstream/upstreamtest"
	"yamabiko/server/internal/waittime"
	"yamabiko/server/internal/waittime/simulation"
)

const (
	simulationInterval = 5 * time.Minute
	skiersPerLift      = 20
)

// simulatedWaits lists the lifts that simulated skiers lap.
var simulatedWaits = map[string]time.Duration{
	"hirafu-ace-gondola":       8 * time.Minute,
	"hirafu-king-gondola":      3 * time.Minute,
	"hirafu-king-sixpack-3":    5 * time.Minute,
	"hanazono-1":               4 * time.Minute,
	"village-niseko-gondola":   14 * time.Minute,
	"annupuri-gondola":         6 * time.Minute,
	"kiroro-gondola":           7 * time.Minute,
	"rusutsu-isola-gondola":    6 * time.Minute,
	"rusutsu-west-2-quad-lift": 2 * time.Minute,
	"moiwa-quad-lift":          2 * time.Minute,
}

// configureResort hands in the fake resort, weather and terrain sites, unless LIVE_UPSTREAM is true.
func (s *devServer) configureResort(context.Context) error {
	settings, err := env.ParseAs[struct {
		IsLive bool `env:"LIVE_UPSTREAM"`
	}]()
	if err != nil {
		return fmt.Errorf("invalid settings: %w", err)
	}
	if settings.IsLive {
		s.options.Upstream = upstream.NewClient(upstream.Options{RequestInterval: upstream.DefaultRequestInterval})
		return nil
	}
	mux := http.NewServeMux()
	s.fakeSites = fakeresorts.NewSites(s.options.Clock.Now)
	s.fakeSites.RegisterRoutes(mux)
	registerPowderUpstream(mux)
	s.options.Upstream = upstreamtest.NewClient(mux)
	return nil
}

// setUpResort loads the fake sites and simulated waits before the first request, and adds the control route.
func (s *devServer) setUpResort(ctx context.Context) error {
	if s.fakeSites == nil {
		return nil
	}
	s.routes.POST("/resorts", handleCommand(s.changeFakeSites))
	s.app.Jobs.Schedule("dev:simulate-skiers", simulationInterval, s.simulateSkiers)
	if err := s.simulateSkiers(ctx); err != nil {
		return err
	}
	if err := s.app.Resort.Statuses.IngestAllSources(ctx); err != nil {
		s.app.Logger.Warn("ingest fake sites", "error", err)
	}
	return nil
}

type fakeSitesChange struct {
	StatusesByLiftID  map[string]api.LiftStatus `json:"lifts"`
	NoticesByResortID map[string]string         `json:"notices"`
}

// changeFakeSites applies change and ingests it at once.
func (s *devServer) changeFakeSites(ctx context.Context, change fakeSitesChange) error {
	for liftID, status := range change.StatusesByLiftID {
		if err := s.fakeSites.SetLiftStatus(liftID, status); err != nil {
			return apierror.NewInvalidRequest("%v", err)
		}
	}
	for resortID, text := range change.NoticesByResortID {
		s.fakeSites.SetNotice(resortID, text)
	}
	return s.app.Resort.Statuses.IngestAllSources(ctx)
}

func (s *devServer) simulateSkiers(ctx context.Context) error {
	now := s.app.Clock.Now()
	random := rand.New(rand.NewPCG(uint64(now.UnixNano()), 0))
	var pings []waittime.Ping
	for _, lift := range simulation.ListMappedLifts() {
		if wait, exists := simulatedWaits[lift.ID]; exists {
			scenario := simulation.Scenario{Lift: lift, Wait: wait, SkierCount: skiersPerLift}
			pings = append(pings, simulation.GeneratePings(scenario, now, waittime.TrackWindow, random)...)
		}
	}
	if err := s.app.Resort.Waits.SavePings(ctx, pings); err != nil {
		return err
	}
	return s.app.Resort.Waits.UpdateWaits(ctx)
}

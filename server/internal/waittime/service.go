package waittime

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"yamabiko/server/internal/api/waittimeapi"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/jobs"
	"yamabiko/server/internal/ratelimit"
)

const (
	jobInterval   = time.Minute
	pingRetention = 2 * time.Hour
	// maxEstimateAge hides the last estimate when the job has stopped running.
	maxEstimateAge = 5 * time.Minute

	maxPingAge   = 10 * time.Minute
	maxClockSkew = 2 * time.Minute

	// positionStepsPerDegree rounds to 11 m of latitude and 8 m of longitude.
	positionStepsPerDegree = 1e4
	timeStep               = 10 * time.Second
)

var (
	pingsPerTokenLimit = ratelimit.Limit{Name: "wait_pings_per_token", Count: 6, Window: time.Minute}
	// knownTokenMarker is exhausted while a token has already been counted against some address.
	knownTokenMarker = ratelimit.Limit{Name: "wait_token_known", Count: 1, Window: pingRetention}
)

// Service stores wait pings and keeps the estimates current.
type Service struct {
	db             *gorm.DB
	limiter        *ratelimit.Limiter
	newTokensLimit ratelimit.Limit
	clock          clockwork.Clock
}

// NewService returns a Service that admits at most newTokensPerHour tokens per client address.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, newTokensPerHour int, clock clockwork.Clock) *Service {
	return &Service{
		db:             db,
		limiter:        limiter,
		newTokensLimit: ratelimit.Limit{Name: "wait_tokens_per_address", Count: newTokensPerHour, Window: time.Hour},
		clock:          clock,
	}
}

// RegisterRoutes adds POST /wait.
func (s *Service) RegisterRoutes(router *httpapi.Router) {
	waittimeapi.RegisterHandlers(router.API, waittimeapi.NewStrictHandler(s, httpapi.StrictMiddleware))
}

// ScheduleJobs adds the tasks "waittime:estimate" and "waittime:expire".
func (s *Service) ScheduleJobs(runner *jobs.Runner) {
	runner.Schedule("waittime:estimate", jobInterval, s.UpdateWaits)
	runner.Schedule("waittime:expire", jobInterval, s.deleteExpiredPings)
}

// CreateWaitPing implements POST /wait.
func (s *Service) CreateWaitPing(
	ctx context.Context, request waittimeapi.CreateWaitPingRequestObject,
) (waittimeapi.CreateWaitPingResponseObject, error) {
	ping := Ping{DailyToken: request.Body.DailyToken, Lat: request.Body.Lat, Lng: request.Body.Lng, At: request.Body.At}
	if age := s.clock.Since(ping.At); age > maxPingAge || age < -maxClockSkew {
		return nil, apierror.NewInvalidRequest("at must be at most %s before and %s after the server's time", maxPingAge, maxClockSkew)
	}
	if err := s.admitToken(ctx, ping.DailyToken); err != nil {
		return nil, err
	}
	if err := s.limiter.Consume(ctx, pingsPerTokenLimit, ping.DailyToken); err != nil {
		return nil, err
	}
	if err := s.SavePings(ctx, []Ping{ping}); err != nil {
		return nil, err
	}
	return waittimeapi.CreateWaitPing202Response{}, nil
}

// admitToken counts an unknown token against the client's address. The two counters have separate
// keys, so nothing stored links a token to an address.
func (s *Service) admitToken(ctx context.Context, dailyToken string) error {
	if s.limiter.IsExhausted(ctx, knownTokenMarker, dailyToken) {
		return nil
	}
	if err := s.limiter.Consume(ctx, s.newTokensLimit, httpapi.GetClientAddress(ctx)); err != nil {
		return err
	}
	s.limiter.Record(ctx, knownTokenMarker, dailyToken)
	return nil
}

// SavePings rounds pings and stores those that are near a lift.
func (s *Service) SavePings(ctx context.Context, pings []Ping) error {
	var kept []Ping
	for _, ping := range pings {
		if rounded := RoundPing(ping); isNearLift(projectPosition(rounded.Lat, rounded.Lng)) {
			kept = append(kept, rounded)
		}
	}
	return insertPings(ctx, s.db, kept)
}

// RoundPing returns ping at the precision at which it is stored: about 10 m and 10 s.
func RoundPing(ping Ping) Ping {
	ping.Lat = math.Round(ping.Lat*positionStepsPerDegree) / positionStepsPerDegree
	ping.Lng = math.Round(ping.Lng*positionStepsPerDegree) / positionStepsPerDegree
	ping.At = ping.At.Round(timeStep)
	return ping
}

// UpdateWaits estimates every lift's wait from the stored pings and replaces the stored estimates.
func (s *Service) UpdateWaits(ctx context.Context) error {
	now := s.clock.Now()
	estimator := NewEstimator(now)
	if err := scanPings(ctx, s.db, now.Add(-TrackWindow), estimator.AddPing); err != nil {
		return err
	}
	return replaceWaits(ctx, s.db, estimator.EstimateWaits(), now)
}

// ListWaits returns the current estimates, in minutes by lift ID.
func (s *Service) ListWaits(ctx context.Context) (map[string]int, error) {
	waits, err := gorm.G[liftWait](s.db).Where("estimated_at > ?", s.clock.Now().Add(-maxEstimateAge)).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list waits: %w", err)
	}
	waitMinByLiftID := make(map[string]int, len(waits))
	for _, wait := range waits {
		waitMinByLiftID[wait.LiftID] = wait.WaitMin
	}
	return waitMinByLiftID, nil
}

// deleteExpiredPings also deletes what would expire before its next run, so no ping outlives pingRetention.
func (s *Service) deleteExpiredPings(ctx context.Context) error {
	if _, err := gorm.G[Ping](s.db).Where("at <= ?", s.clock.Now().Add(jobInterval-pingRetention)).Delete(ctx); err != nil {
		return fmt.Errorf("delete expired wait pings: %w", err)
	}
	return nil
}

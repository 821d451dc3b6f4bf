package resort

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/hibiken/asynq"
	"github.com/jonboulle/clockwork"

	"yamabiko/server/internal/api/resortapi"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/httpcache"
	"yamabiko/server/internal/jobs"
)

const (
	// statusCacheTimeToLive bounds how long a node serves a document after another node stores new data.
	statusCacheTimeToLive = 5 * time.Second
	purgeInterval         = time.Hour
)

// ErrNotFound reports a resort ID that is not in the catalog.
var ErrNotFound = apierror.New(http.StatusNotFound, "resort_not_found", "no resort has this id")

// WaitLister returns the current wait in minutes by lift ID.
type WaitLister func(ctx context.Context) (map[string]int, error)

// Service polls the sources and implements the resort route.
type Service struct {
	store     *Store
	sources   []Source
	listWaits WaitLister
	clock     clockwork.Clock
	cache     *httpcache.Cache[string]
}

// NewService returns a Service that keeps the data of sources in store.
func NewService(store *Store, sources []Source, listWaits WaitLister, clock clockwork.Clock) *Service {
	return &Service{
		store:     store,
		sources:   sources,
		listWaits: listWaits,
		clock:     clock,
		cache:     httpcache.NewCache[string](statusCacheTimeToLive, clock.Now),
	}
}

// RegisterRoutes adds GET /resorts/{id}.
func (s *Service) RegisterRoutes(router *httpapi.Router) {
	resortapi.RegisterHandlers(router.API, resortapi.NewStrictHandler(s, httpapi.StrictMiddleware))
}

// ScheduleJobs gives each source its own task, "resort:ingest:<source ID>", so that none delays another,
// and schedules "resort:purge".
func (s *Service) ScheduleJobs(runner *jobs.Runner) {
	runner.Schedule("resort:purge", purgeInterval, s.deleteRetiredData)
	for _, source := range s.sources {
		runner.Schedule("resort:ingest:"+source.ID, source.PollInterval, func(ctx context.Context) error {
			if err := s.ingestSource(ctx, source); err != nil {
				// The next poll is the retry, so a failing site gets no extra requests.
				return fmt.Errorf("%w: %w", err, asynq.SkipRetry)
			}
			return nil
		})
	}
}

// deleteRetiredData deletes the rows of lifts and sources that only an earlier release knew.
func (s *Service) deleteRetiredData(ctx context.Context) error {
	var liftIDs, sourceIDs []string
	for _, resort := range ListResorts() {
		for _, lift := range resort.ListLifts() {
			liftIDs = append(liftIDs, lift.ID)
		}
	}
	for _, source := range s.sources {
		sourceIDs = append(sourceIDs, source.ID)
	}
	return s.store.deleteUnlisted(ctx, liftIDs, sourceIDs)
}

// IngestAllSources reads every source once, continuing after a failure, and returns all failures.
func (s *Service) IngestAllSources(ctx context.Context) error {
	var errs []error
	for _, source := range s.sources {
		errs = append(errs, s.ingestSource(ctx, source))
	}
	return errors.Join(errs...)
}

func (s *Service) ingestSource(ctx context.Context, source Source) error {
	if err := s.store.Ingest(ctx, source, s.clock.Now()); err != nil {
		return err
	}
	s.cache.Clear()
	return nil
}

// GetResort implements GET /resorts/{id}.
func (s *Service) GetResort(
	ctx context.Context, request resortapi.GetResortRequestObject,
) (resortapi.GetResortResponseObject, error) {
	resort, exists := FindResort(request.ID)
	if !exists {
		return nil, ErrNotFound
	}
	body, err := s.cache.Get(ctx, resort.ID, func(ctx context.Context) (any, error) {
		data, err := s.loadData(ctx, resort.ID)
		return buildStatus(resort, data, s.clock.Now()), err
	})
	if err != nil {
		return nil, err
	}
	return cachedResponse{body: body, request: ctx.Value(gin.ContextRequestKey).(*http.Request)}, nil
}

func (s *Service) loadData(ctx context.Context, resortID string) (data storedData, err error) {
	if data.lifts, err = s.store.ListLifts(ctx, resortID); err != nil {
		return data, err
	}
	if data.reports, err = s.store.ListReports(ctx, resortID); err != nil {
		return data, err
	}
	if data.notices, err = s.store.ListNotices(ctx, resortID); err != nil {
		return data, err
	}
	data.waitMinByLiftID, err = s.listWaits(ctx)
	return data, err
}

type cachedResponse struct {
	body    *httpcache.Body
	request *http.Request
}

// VisitGetResortResponse implements resortapi.GetResortResponseObject.
func (r cachedResponse) VisitGetResortResponse(writer http.ResponseWriter) error {
	return r.body.Write(writer, r.request)
}

package powder

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"yamabiko/server/internal/api/powderapi"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/httpcache"
)

// cacheTimeToLive matters only when a node misses the event that follows a refresh.
const cacheTimeToLive = 10 * time.Minute

type cacheKey struct {
	resortID string
	window   powderapi.PowderWindow
}

// Handler serves stored estimates.
type Handler struct {
	resortIDs []string
	store     *Store
	cache     *httpcache.Cache[cacheKey]
}

// NewHandler returns a Handler for areas whose cache expires by now.
func NewHandler(areas []Area, store *Store, now func() time.Time) *Handler {
	handler := &Handler{store: store, cache: httpcache.NewCache[cacheKey](cacheTimeToLive, now)}
	for _, area := range areas {
		handler.resortIDs = append(handler.resortIDs, area.ResortID)
	}
	return handler
}

// ClearCache makes the next requests read the store.
func (handler *Handler) ClearCache() {
	handler.cache.Clear()
}

// GetPowderMap implements powderapi.StrictServerInterface.
func (handler *Handler) GetPowderMap(
	ctx context.Context, request powderapi.GetPowderMapRequestObject,
) (powderapi.GetPowderMapResponseObject, error) {
	if !slices.Contains(handler.resortIDs, request.ResortID) {
		message := fmt.Sprintf("resortId %.40q has no Powder Map; expected one of %s", request.ResortID, strings.Join(handler.resortIDs, ", "))
		return nil, apierror.New(http.StatusNotFound, "powder_not_covered", message)
	}
	key := cacheKey{resortID: request.ResortID, window: request.Params.Window}
	body, err := handler.cache.Get(ctx, key, func(ctx context.Context) (any, error) { return handler.loadPowderMap(ctx, key) })
	if err != nil {
		return nil, err
	}
	return cachedResponse{body: body, request: ctx.Value(gin.ContextKey).(*gin.Context).Request}, nil
}

func (handler *Handler) loadPowderMap(ctx context.Context, key cacheKey) (*powderapi.PowderMap, error) {
	estimate, err := handler.store.findEstimate(ctx, key.resortID, int(key.window))
	if err != nil {
		return nil, err
	}
	powderMap := &powderapi.PowderMap{
		Type:             powderapi.PowderMapTypeFeatureCollection,
		ResortID:         key.resortID,
		Window:           key.window,
		MissingHourCount: int(key.window),
		Features:         []powderapi.PowderCell{},
	}
	if estimate != nil {
		powderMap.ObservedAt = new(estimate.ObservedAt.UTC())
		powderMap.MissingHourCount = estimate.MissingHourCount
		powderMap.Features = estimate.Cells
	}
	return powderMap, nil
}

type cachedResponse struct {
	body    *httpcache.Body
	request *http.Request
}

func (response cachedResponse) VisitGetPowderMapResponse(writer http.ResponseWriter) error {
	return response.body.Write(writer, response.request)
}

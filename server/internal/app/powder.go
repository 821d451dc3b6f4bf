package app

import (
	"context"
	"time"

	"yamabiko/server/internal/api/powderapi"
	"yamabiko/server/internal/eventbus"
	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/powder"
)

// PowderRefreshTask names the job that downloads observations and recomputes the estimates.
const PowderRefreshTask = "powder:refresh"

// JMA publishes each hour some minutes after it ends, so a run on the hour alone would lag by a
// whole hour. Each hour's observations are still downloaded only once.
const powderRefreshInterval = 20 * time.Minute

const powderRefreshedTopic eventbus.Topic[struct{}] = "powder.refreshed"

// PowderOptions holds the powder settings and stand-ins.
type PowderOptions struct {
	// Areas replaces powder.Areas when it is not nil.
	Areas []powder.Area
}

func (a *App) wirePowder() error {
	areas := a.Options.Powder.Areas
	if areas == nil {
		areas = powder.Areas
	}
	store := powder.NewStore(a.DB)
	handler := powder.NewHandler(areas, store, a.Clock.Now)
	powderapi.RegisterHandlers(a.Router.API, powderapi.NewStrictHandler(handler, httpapi.StrictMiddleware))
	powderRefreshedTopic.Subscribe(a.Events, func(struct{}) { handler.ClearCache() })

	refresher := powder.NewRefresher(areas, store, a.Resort.Store, a.Options.Upstream)
	a.Jobs.Schedule(PowderRefreshTask, powderRefreshInterval, func(ctx context.Context) error {
		defer powderRefreshedTopic.Publish(ctx, a.Events, struct{}{})
		return refresher.RefreshEstimates(ctx)
	})
	return nil
}

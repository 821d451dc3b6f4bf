package app

import (
	"context"
	"time"

	"yamabiko/server/internal/api/healthapi"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/database"
	"yamabiko/server/internal/httpapi"
)

// dependencyPingTimeout is shorter than a load balancer's check timeout, so a hung dependency cannot fail the check.
const dependencyPingTimeout = 500 * time.Millisecond

type healthHandler struct{ app *App }

func (a *App) registerHealthRoutes() {
	healthapi.RegisterHandlers(a.Router.API, healthapi.NewStrictHandler(healthHandler{a}, httpapi.StrictMiddleware))
}

func (healthHandler) GetHealth(
	context.Context, healthapi.GetHealthRequestObject,
) (healthapi.GetHealthResponseObject, error) {
	return healthapi.GetHealth200Response{}, nil
}

func (h healthHandler) GetReadiness(
	ctx context.Context, _ healthapi.GetReadinessRequestObject,
) (healthapi.GetReadinessResponseObject, error) {
	if h.app.isShuttingDown.Load() {
		return nil, apierror.ErrUnavailable
	}
	ctx, cancel := context.WithTimeout(ctx, dependencyPingTimeout)
	defer cancel()
	redisResult := make(chan error, 1)
	go func() { redisResult <- h.app.Redis.Ping(ctx).Err() }()
	return healthapi.GetReadiness200JSONResponse{
		PostgresReachable: database.Ping(ctx, h.app.DB) == nil,
		RedisReachable:    <-redisResult == nil,
	}, nil
}

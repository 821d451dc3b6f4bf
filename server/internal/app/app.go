// Package app wires the features into one server. Each feature's wiring is in the file of its name.
package app

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"yamabiko/server/internal/database"
	"yamabiko/server/internal/device"
	"yamabiko/server/internal/eventbus"
	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/jobs"
	"yamabiko/server/internal/ratelimit"
	"yamabiko/server/internal/token"
)

// App is one node: its connections and its features. Operator commands use it without calling Serve.
type App struct {
	Options Options
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Metrics *prometheus.Registry
	DB      *gorm.DB
	Redis   *redis.Client
	Router  *httpapi.Router
	Jobs    *jobs.Runner
	Events  *eventbus.Bus
	Limiter *ratelimit.Limiter
	Signer  *token.Signer
	Devices *device.Service

	Entitlement EntitlementServices
	Call        CallServices
	Resort      ResortServices
	Staff       StaffServices

	workers        []func(ctx context.Context)
	isShuttingDown atomic.Bool
}

// New wires every feature. It starts no work and does not need PostgreSQL or Redis to be up.
func New(options Options) (*App, error) {
	a := &App{Options: options, Clock: options.Clock, Logger: options.Logger, Metrics: prometheus.NewRegistry()}
	settings := options.Config
	var err error
	a.Router, err = httpapi.NewRouter(httpapi.RouterOptions{
		TrustedProxies: settings.TrustedProxies,
		Middleware:     options.Middleware,
		Logger:         a.Logger,
		Metrics:        a.Metrics,
	})
	if err != nil {
		return nil, err
	}
	if a.Redis, err = database.OpenRedis(settings.RedisURL); err != nil {
		return nil, err
	}
	if a.DB, err = database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections, a.Clock); err != nil {
		return nil, errors.Join(err, a.Redis.Close())
	}
	for _, wire := range []func() error{
		a.wireCore, a.wireEntitlement, a.wireCall, a.wireResort, a.wirePowder, a.wireStaff,
	} {
		if err := wire(); err != nil {
			return nil, errors.Join(err, a.Close())
		}
	}
	return a, nil
}

// AddWorker registers a function that Serve runs on its own goroutine, on every node. Its context ends at
// shutdown, and Serve waits for it to return.
func (a *App) AddWorker(run func(ctx context.Context)) {
	a.workers = append(a.workers, run)
}

// Close closes the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	return errors.Join(database.Close(a.DB), a.Redis.Close())
}

func (a *App) wireCore() error {
	settings := a.Options.Config
	a.Metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	a.Signer = token.NewSigner(settings.TokenSecret, a.Clock)
	a.Limiter = ratelimit.NewLimiter(a.Redis, settings.RedisNamespace, settings.TokenSecret, a.Clock, a.Logger)

	a.Events = eventbus.NewBus(a.Redis, settings.RedisNamespace, a.Logger)
	a.AddWorker(a.Events.Run)

	a.Jobs = jobs.NewRunner(a.Redis, settings.RedisNamespace, a.Logger, a.Metrics)
	a.AddWorker(a.Jobs.RunWorker)
	if settings.SchedulesEnabled {
		a.AddWorker(a.Jobs.RunScheduler)
	}

	a.Devices = device.NewService(a.Signer, a.Limiter, settings.DevicesPerAddressPerHour)
	a.Devices.RegisterRoutes(a.Router)
	a.registerHealthRoutes()
	return nil
}

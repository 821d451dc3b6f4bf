package app

import (
	"yamabiko/server/internal/config"
	"yamabiko/server/internal/resort"
	"yamabiko/server/internal/resort/source"
	"yamabiko/server/internal/waittime"
)

// ResortOptions holds the resort settings.
type ResortOptions struct {
	WaitTokensPerAddressPerHour int `env:"WAIT_TOKENS_PER_ADDRESS_PER_HOUR" envDefault:"600"`
}

// ResortServices holds what other features, the dev entry and tests use of the resort feature.
type ResortServices struct {
	Store    *resort.Store
	Statuses *resort.Service
	Waits    *waittime.Service
}

func (a *App) wireResort() error {
	tokensPerHour := a.Options.Resort.WaitTokensPerAddressPerHour
	if err := config.CheckPositive("WAIT_TOKENS_PER_ADDRESS_PER_HOUR", tokensPerHour); err != nil {
		return err
	}
	waits := waittime.NewService(a.DB, a.Limiter, tokensPerHour, a.Clock)
	waits.RegisterRoutes(a.Router)
	waits.ScheduleJobs(a.Jobs)

	store := resort.NewStore(a.DB)
	statuses := resort.NewService(store, source.ListSources(a.Options.Upstream), waits.ListWaits, a.Clock)
	statuses.RegisterRoutes(a.Router)
	statuses.ScheduleJobs(a.Jobs)

	a.Resort = ResortServices{Store: store, Statuses: statuses, Waits: waits}
	return nil
}

package app

import "yamabiko/server/internal/entitlement"

// EntitlementOptions holds the entitlement settings and stand-ins.
type EntitlementOptions struct{}

// EntitlementServices holds what commands, the dev entry and tests use of the entitlement feature.
type EntitlementServices struct {
	Store *entitlement.Store
}

func (a *App) wireEntitlement() error {
	a.Entitlement.Store = entitlement.NewStore(a.DB, a.Clock, a.Events)
	return nil
}

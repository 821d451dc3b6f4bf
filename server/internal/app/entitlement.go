package app

import (
	"time"

	"yamabiko/server/internal/api/entitlementapi"
	"yamabiko/server/internal/entitlement"
	"yamabiko/server/internal/httpapi"
)

// EntitlementOptions holds the entitlement stand-ins.
type EntitlementOptions struct {
	// PurchaseVerifier is nil while no app store is connected.
	PurchaseVerifier entitlement.PurchaseVerifier
}

// EntitlementServices holds what commands, the dev entry and tests use of the entitlement feature.
type EntitlementServices struct {
	Store *entitlement.Store
}

func (a *App) wireEntitlement() error {
	store := entitlement.NewStore(a.DB, a.Clock, a.Events)
	purchases := entitlement.NewPurchases(store, a.Options.Entitlement.PurchaseVerifier)
	handler := entitlement.Handler{Store: store, Purchases: purchases, Limiter: a.Limiter}
	entitlementapi.RegisterHandlers(a.Router.API, entitlementapi.NewStrictHandler(handler, httpapi.StrictMiddleware))
	a.Jobs.Schedule("entitlement:verify", entitlement.VerificationInterval, purchases.VerifyDuePurchases)
	a.Jobs.Schedule("entitlement:purge", 24*time.Hour, store.DeleteExpired)
	a.Entitlement.Store = store
	return nil
}

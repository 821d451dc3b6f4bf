package entitlement

import (
	"context"
	"time"

	"yamabiko/server/internal/api/entitlementapi"
	"yamabiko/server/internal/device"
	"yamabiko/server/internal/ratelimit"
)

// Each submission costs a request to the app store. The app retries an unconfirmed purchase 240 times an hour, and
// a lower Count would delay a paid plan after a store outage.
var submissionLimit = ratelimit.Limit{Name: "purchase_submissions", Count: 300, Window: time.Hour}

// Handler serves the entitlement routes.
type Handler struct {
	Store     *Store
	Purchases *Purchases
	Limiter   *ratelimit.Limiter
}

// GetEntitlement serves GET /entitlement.
func (h Handler) GetEntitlement(
	ctx context.Context, _ entitlementapi.GetEntitlementRequestObject,
) (entitlementapi.GetEntitlementResponseObject, error) {
	body, err := h.describeActive(ctx)
	return entitlementapi.GetEntitlement200JSONResponse(body), err
}

// SubmitPurchase serves POST /purchases.
func (h Handler) SubmitPurchase(
	ctx context.Context, request entitlementapi.SubmitPurchaseRequestObject,
) (entitlementapi.SubmitPurchaseResponseObject, error) {
	deviceID := device.GetID(ctx)
	if err := h.Limiter.Consume(ctx, submissionLimit, deviceID.String()); err != nil {
		return nil, err
	}
	if err := h.Purchases.SubmitReceipt(ctx, deviceID, request.Body.Receipt); err != nil {
		return nil, err
	}
	body, err := h.describeActive(ctx)
	return entitlementapi.SubmitPurchase200JSONResponse(body), err
}

func (h Handler) describeActive(ctx context.Context) (entitlementapi.Entitlement, error) {
	active, err := h.Store.FindActive(ctx, device.GetID(ctx))
	if err != nil {
		return entitlementapi.Entitlement{}, err
	}
	return entitlementapi.Entitlement{
		Tier:       entitlementapi.PlanTier(active.Tier),
		MaxMembers: active.MaxMembers,
		ExpiresAt:  active.ExpiresAt,
	}, nil
}

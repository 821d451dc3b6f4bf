package entitlement

import (
	"context"
	"errors"
	"time"

	"yamabiko/server/internal/api"
)

// ErrInvalidReceipt is returned by a PurchaseVerifier for a receipt that the store did not issue.
var ErrInvalidReceipt = errors.New("receipt was not issued by the store")

// Purchase is the store's current record of a purchase.
type Purchase struct {
	// OriginalTransactionID stays the same across the renewals of a subscription.
	OriginalTransactionID string
	Tier                  api.PlanTier
	// ExpiresAt is the end of the paid period, or the time of the refund.
	ExpiresAt time.Time
}

// PurchaseVerifier asks an app store about a receipt.
type PurchaseVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

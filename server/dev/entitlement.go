package main

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/entitlement"
)

type grantRequest struct {
	DeviceID uuid.UUID    `json:"deviceId" binding:"required"`
	Tier     api.PlanTier `json:"tier"`
}

// fakeReceipt is what the app's FakeBilling issues. It is unsigned, so only this entry may accept it.
type fakeReceipt struct {
	FakeTransactionID string       `json:"fakeTransactionId"`
	Tier              api.PlanTier `json:"tier"`
	ExpiresAt         time.Time    `json:"expiresAt"`
}

type fakePurchaseVerifier struct{}

func (fakePurchaseVerifier) VerifyReceipt(_ context.Context, receipt string) (entitlement.Purchase, error) {
	var parsed fakeReceipt
	if err := json.Unmarshal([]byte(receipt), &parsed); err != nil || parsed.FakeTransactionID == "" {
		return entitlement.Purchase{}, entitlement.ErrInvalidReceipt
	}
	return entitlement.Purchase{
		OriginalTransactionID: parsed.FakeTransactionID,
		Tier:                  parsed.Tier,
		ExpiresAt:             parsed.ExpiresAt,
	}, nil
}

// configureEntitlement hands in the verifier of FakeBilling's receipts.
func (s *devServer) configureEntitlement(context.Context) error {
	s.options.Entitlement.PurchaseVerifier = fakePurchaseVerifier{}
	return nil
}

// setUpEntitlement adds POST /dev/entitlements, which grants a plan for 24 hours.
func (s *devServer) setUpEntitlement(context.Context) error {
	s.routes.POST("/entitlements", handleCommand(func(ctx context.Context, request grantRequest) error {
		return s.app.Entitlement.Store.Grant(ctx, request.DeviceID, request.Tier, 24*time.Hour)
	}))
	return nil
}

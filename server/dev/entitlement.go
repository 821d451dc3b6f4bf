package main

import (
	"context"
	"time"

	"github.com/google/uuid"

	"yamabiko/server/internal/api"
)

type grantRequest struct {
	DeviceID uuid.UUID    `json:"deviceId" binding:"required"`
	Tier     api.PlanTier `json:"tier"`
}

// configureEntitlement hands in the entitlement stand-ins.
func (s *devServer) configureEntitlement(context.Context) error {
	return nil
}

// setUpEntitlement adds POST /dev/entitlements, which grants a plan for 24 hours.
func (s *devServer) setUpEntitlement(context.Context) error {
	s.routes.POST("/entitlements", handleCommand(func(ctx context.Context, request grantRequest) error {
		return s.app.Entitlement.Store.Grant(ctx, request.DeviceID, request.Tier, 24*time.Hour)
	}))
	return nil
}

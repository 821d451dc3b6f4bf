// Package entitlement holds the plans that devices have bought or been granted.
package entitlement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/eventbus"
)

// ChangedTopic carries the ID of a device whose entitlements changed. Expiry publishes nothing.
const ChangedTopic eventbus.Topic[uuid.UUID] = "entitlement.changed"

// expiredRetention is how long an expired entitlement is kept, so that a late renewal is still found.
const expiredRetention = 30 * 24 * time.Hour

var maxMembersByTier = map[api.PlanTier]int{
	api.PlanTierFree:   2,
	api.PlanTierDay24:  5,
	api.PlanTierMonth2: 2,
	api.PlanTierMonth5: 5,
}

// Entitlement is a device's right to a plan.
type Entitlement struct {
	ID         uuid.UUID
	DeviceID   uuid.UUID
	Tier       api.PlanTier
	MaxMembers int
	// ExpiresAt is nil for the free tier.
	ExpiresAt *time.Time
	// OriginalTransactionID, Receipt and VerifyAt are nil for a plan that an operator granted.
	OriginalTransactionID *string
	Receipt               *string
	VerifyAt              *time.Time
}

// Store reads and writes entitlements.
type Store struct {
	db     *gorm.DB
	clock  clockwork.Clock
	events *eventbus.Bus
}

// NewStore returns a Store.
func NewStore(db *gorm.DB, clock clockwork.Clock, events *eventbus.Bus) *Store {
	return &Store{db: db, clock: clock, events: events}
}

// FindActive returns the device's unexpired entitlement with the largest room, or the free tier.
func (s *Store) FindActive(ctx context.Context, deviceID uuid.UUID) (Entitlement, error) {
	active := Entitlement{Tier: api.PlanTierFree, MaxMembers: maxMembersByTier[api.PlanTierFree]}
	err := s.db.WithContext(ctx).
		Where("device_id = ? AND expires_at > ?", deviceID, s.clock.Now()).
		Order("max_members DESC, expires_at DESC").Limit(1).Find(&active).Error
	if err != nil {
		return Entitlement{}, fmt.Errorf("find active entitlement: %w", err)
	}
	return active, nil
}

// Grant gives the device a paid tier for duration.
func (s *Store) Grant(ctx context.Context, deviceID uuid.UUID, tier api.PlanTier, duration time.Duration) error {
	if !isPaidTier(tier) {
		return apierror.NewInvalidRequest("tier must be day24, month2 or month5, not %q", tier)
	}
	if duration <= 0 {
		return apierror.NewInvalidRequest("duration must be positive, not %s", duration)
	}
	err := s.db.WithContext(ctx).Create(&Entitlement{
		ID:         uuid.New(),
		DeviceID:   deviceID,
		Tier:       tier,
		MaxMembers: maxMembersByTier[tier],
		ExpiresAt:  new(s.clock.Now().Add(duration)),
	}).Error
	if err != nil {
		return fmt.Errorf("grant entitlement: %w", err)
	}
	ChangedTopic.Publish(ctx, s.events, deviceID)
	return nil
}

// DeleteExpired deletes the entitlements that expired more than expiredRetention ago.
func (s *Store) DeleteExpired(ctx context.Context) error {
	err := s.db.WithContext(ctx).Where("expires_at < ?", s.clock.Now().Add(-expiredRetention)).Delete(&Entitlement{}).Error
	if err != nil {
		return fmt.Errorf("delete expired entitlements: %w", err)
	}
	return nil
}

func isPaidTier(tier api.PlanTier) bool {
	return tier.Valid() && tier != api.PlanTierFree
}

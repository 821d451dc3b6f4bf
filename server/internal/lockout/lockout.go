// Package lockout limits failed staff sign-ins, per device and per client address.
package lockout

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/device"
	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/ratelimit"
)

const (
	// MaxFailures is the number of consecutive failures that locks a device.
	MaxFailures = 5
	// Duration is the length of a lockout, from the last failure.
	Duration = 5 * time.Minute

	failureRetention = 24 * time.Hour
)

// ErrSessionInvalid reports a staff session that is unknown, expired, signed out or revoked.
var ErrSessionInvalid = apierror.New(http.StatusUnauthorized, "invalid_session", "session token is missing or invalid")

type signInFailure struct {
	DeviceID     uuid.UUID `gorm:"primaryKey"`
	FailureCount int
	FailedAt     time.Time
}

// Status is a device's distance from a lockout.
type Status struct {
	RemainingAttempts int
	// RetryAfter is the rest of the lockout, or zero.
	RetryAfter time.Duration
}

// Guard counts a device's failures in PostgreSQL, so a lockout holds on every node and while Redis is down.
type Guard struct {
	db           *gorm.DB
	clock        clockwork.Clock
	limiter      *ratelimit.Limiter
	addressLimit ratelimit.Limit
}

// NewGuard returns a Guard that allows failuresPerHour failures per client address.
func NewGuard(db *gorm.DB, clock clockwork.Clock, limiter *ratelimit.Limiter, failuresPerHour int) *Guard {
	addressLimit := ratelimit.Limit{Name: "sign_in_failures_per_address", Count: failuresPerHour, Window: time.Hour}
	return &Guard{db: db, clock: clock, limiter: limiter, addressLimit: addressLimit}
}

// RunAttempt calls verify unless the request's device or address is over its limit. verify reports a wrong
// credential with a 401 error. The attempt is counted before verify runs, so concurrent requests get no extra ones.
func (g *Guard) RunAttempt(ctx context.Context, verify func() error) error {
	return g.LimitFailures(ctx, g.addressLimit, httpapi.GetClientAddress(ctx), func() error {
		deviceID := device.GetID(ctx)
		if err := g.countAttempt(ctx, deviceID); err != nil {
			return err
		}
		err := verify()
		if isWrongCredential(err) {
			return err
		}
		failures := g.db.WithContext(ctx).Model(&signInFailure{DeviceID: deviceID})
		if err != nil {
			return errors.Join(err, failures.Update("failure_count", gorm.Expr("GREATEST(failure_count - 1, 0)")).Error)
		}
		return failures.Delete(&signInFailure{DeviceID: deviceID}).Error
	})
}

// LimitFailures calls verify unless limit is exhausted for key, and counts the call only if verify returns a 401 error.
func (g *Guard) LimitFailures(ctx context.Context, limit ratelimit.Limit, key string, verify func() error) error {
	err := g.limiter.Consume(ctx, limit, key)
	if err == nil {
		err = verify()
	}
	if !isWrongCredential(err) {
		g.limiter.Refund(ctx, limit, key)
	}
	return err
}

// GetStatus returns the device's remaining attempts, or the rest of its lockout.
func (g *Guard) GetStatus(ctx context.Context, deviceID uuid.UUID) (Status, error) {
	var failure signInFailure
	if err := g.db.WithContext(ctx).Where("device_id = ?", deviceID).Find(&failure).Error; err != nil {
		return Status{}, fmt.Errorf("read sign-in failures: %w", err)
	}
	if failure.FailureCount < MaxFailures {
		return Status{RemainingAttempts: MaxFailures - failure.FailureCount}, nil
	}
	if remaining := g.clock.Until(failure.FailedAt.Add(Duration)); remaining > 0 {
		return Status{RetryAfter: remaining}, nil
	}
	return Status{RemainingAttempts: MaxFailures}, nil
}

// DeleteExpired deletes the counts of devices that have not failed for a day.
func (g *Guard) DeleteExpired(ctx context.Context) error {
	return g.db.WithContext(ctx).Where("failed_at <= ?", g.clock.Now().Add(-failureRetention)).
		Delete(&signInFailure{}).Error
}

// countAttempt returns sign_in_locked during a lockout. The first attempt after one restarts the count.
func (g *Guard) countAttempt(ctx context.Context, deviceID uuid.UUID) error {
	now := g.clock.Now()
	result := g.db.WithContext(ctx).Exec(`
		INSERT INTO sign_in_failures AS f (device_id, failure_count, failed_at) VALUES (@device, 1, @now)
		ON CONFLICT (device_id) DO UPDATE SET failure_count = f.failure_count % @max + 1, failed_at = @now
		WHERE f.failure_count < @max OR f.failed_at <= @lockoutStart`,
		map[string]any{"device": deviceID, "now": now, "max": MaxFailures, "lockoutStart": now.Add(-Duration)})
	if result.Error != nil {
		return fmt.Errorf("count sign-in attempt: %w", result.Error)
	}
	if result.RowsAffected > 0 {
		return nil
	}
	status, err := g.GetStatus(ctx, deviceID)
	if err != nil {
		return err
	}
	return &apierror.Error{
		Status:     http.StatusTooManyRequests,
		Code:       "sign_in_locked",
		Message:    fmt.Sprintf("%d failed sign-ins lock the device for %s", MaxFailures, Duration),
		RetryAfter: status.RetryAfter,
	}
}

func isWrongCredential(err error) bool {
	coded, ok := errors.AsType[*apierror.Error](err)
	return ok && coded.Status == http.StatusUnauthorized
}

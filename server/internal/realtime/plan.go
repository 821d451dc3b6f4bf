package realtime

import (
	"context"
	"time"

	"github.com/google/uuid"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/entitlement"
)

const (
	// maxPlanAge bounds the effect of a change event that was lost while Redis was down.
	maxPlanAge = 5 * time.Minute
	// planReadTimeout bounds what a hung PostgreSQL adds to a join.
	planReadTimeout = 2 * time.Second
)

// cachedPlan is a device's last known entitlement. It stays in force while it cannot be read again.
// The zero value is unknown and stale.
type cachedPlan struct {
	entitlement.Entitlement
	staleAt time.Time
	// version increases with each invalidation, which discards the result of a read that began before it.
	version int
}

func (p *cachedPlan) isKnown() bool {
	return p.Tier != ""
}

func (p *cachedPlan) isPaid() bool {
	return p.isKnown() && p.Tier != api.PlanTierFree
}

func (p *cachedPlan) invalidate() {
	p.staleAt = time.Time{}
	p.version++
}

// planRead is a pending read of the entitlement of deviceID into target.
type planRead struct {
	deviceID uuid.UUID
	target   *cachedPlan
	version  int
}

// invalidatePlans marks as stale the plans of the devices that isChanged selects.
func (h *Hub) invalidatePlans(isChanged func(deviceID uuid.UUID) bool) {
	for _, live := range h.listRooms() {
		live.mu.Lock()
		if isChanged(live.HostDeviceID) {
			live.hostPlan.invalidate()
		}
		for _, member := range live.listed {
			if isChanged(member.DeviceID) {
				member.plan.invalidate()
			}
		}
		live.mu.Unlock()
	}
	sendSignal(h.planRefreshRequests)
}

// runPlanRefresher reads stale plans on request until ctx ends.
func (h *Hub) runPlanRefresher(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-h.planRefreshRequests:
		}
		for _, live := range h.listRooms() {
			if err := h.refreshPlans(ctx, live); err != nil {
				h.logPlanError(ctx, err)
				break
			}
		}
	}
}

// readPlansForJoin brings the room's cap up to date and returns the joining device's plan, or nil if the room
// already has it or it cannot be read. A join never fails for lack of a plan.
func (h *Hub) readPlansForJoin(ctx context.Context, live *liveRoom, deviceID uuid.UUID) *cachedPlan {
	if live.hasKnownPlan(deviceID) {
		return nil
	}
	if err := h.refreshPlans(ctx, live); err != nil {
		h.logPlanError(ctx, err)
		return nil
	}
	plan, err := h.readPlan(ctx, deviceID)
	if err != nil {
		h.logPlanError(ctx, err)
		return nil
	}
	return &plan
}

func (h *Hub) refreshPlans(ctx context.Context, live *liveRoom) error {
	for _, read := range live.listStalePlans(h.Clock.Now()) {
		plan, err := h.readPlan(ctx, read.deviceID)
		if err != nil {
			return err
		}
		live.completePlanRead(read, plan)
	}
	return nil
}

func (h *Hub) readPlan(ctx context.Context, deviceID uuid.UUID) (cachedPlan, error) {
	ctx, cancel := context.WithTimeout(ctx, planReadTimeout)
	defer cancel()
	staleAt := h.Clock.Now().Add(maxPlanAge)
	active, err := h.Entitlements.FindActive(ctx, deviceID)
	if active.ExpiresAt != nil && active.ExpiresAt.Before(staleAt) {
		staleAt = *active.ExpiresAt
	}
	return cachedPlan{Entitlement: active, staleAt: staleAt}, err
}

func (h *Hub) logPlanError(ctx context.Context, err error) {
	if ctx.Err() == nil {
		h.Logger.Warn("read entitlement for a room", "error", err)
	}
}

// hasKnownPlan reports whether the device holds a slot and its plan has been read.
func (r *liveRoom) hasKnownPlan(deviceID uuid.UUID) bool {
	r.mu.Lock()
	defer r.mu.Unlock()
	member := r.members[deviceID]
	return member != nil && member.Presence.HoldsSlot() && member.plan.isKnown()
}

func (r *liveRoom) listStalePlans(now time.Time) []planRead {
	r.mu.Lock()
	defer r.mu.Unlock()
	var reads []planRead
	if !now.Before(r.hostPlan.staleAt) {
		reads = append(reads, planRead{r.HostDeviceID, &r.hostPlan, r.hostPlan.version})
	}
	for _, member := range r.listed {
		if member.conn != nil && !now.Before(member.plan.staleAt) {
			reads = append(reads, planRead{member.DeviceID, &member.plan, member.plan.version})
		}
	}
	return reads
}

func (r *liveRoom) completePlanRead(read planRead, plan cachedPlan) {
	r.mu.Lock()
	defer r.mu.Unlock()
	if read.target.version == read.version {
		plan.version = read.version
		*read.target = plan
		r.updateRoomInfo()
	}
}

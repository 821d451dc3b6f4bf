package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/ratelimit"
	"yamabiko/server/internal/room"
	"yamabiko/server/internal/usertext"
)

const (
	maxDisplayNameLength = 20
	// maxLoadAttempts covers a room that is unloaded between its lookup and the join.
	maxLoadAttempts = 3
)

var (
	failedJoinsPerDevice = ratelimit.Limit{Name: "failed_joins_per_device", Count: 10, Window: time.Minute}

	errRoomNotFound = newRejection(api.RejectionReasonRoomNotFound, "no unexpired room has this code")
	errUnavailable  = newRejection(api.RejectionReasonUnavailable, "the room cannot be loaded now")
	errNodeFull     = newRejection(api.RejectionReasonUnavailable, "the rest of MAX_ROOM_SOCKETS is reserved for reconnects")
)

// joinRequest is an authenticated and validated join.
type joinRequest struct {
	api.JoinPayload
	deviceID uuid.UUID
	conn     *connection
	// plan is nil if the device's entitlement has not been read for this join.
	plan *cachedPlan
}

// joinWithinLimits authenticates the join and applies the failed-join limits. Each attempt is counted first and
// refunded unless it fails, so that parallel guesses cannot exceed a limit.
func (h *Hub) joinWithinLimits(
	ctx context.Context, conn *connection, payload api.JoinPayload, urlCode, clientAddress string,
) (*session, error) {
	deviceID, err := h.Devices.VerifyToken(payload.DeviceToken)
	if err != nil || deviceID.String() != payload.DeviceID {
		return nil, newRejection(api.RejectionReasonUnauthenticated, "deviceToken was not issued for deviceId")
	}
	if payload.DisplayName, err = usertext.ParseLine(payload.DisplayName, maxDisplayNameLength); err != nil {
		return nil, newRejection(api.RejectionReasonInvalidDisplayName, "displayName %v", err)
	}
	request := joinRequest{JoinPayload: payload, deviceID: deviceID, conn: conn}
	// A reconnect guesses nothing, so other people's failures at the same address must not block it.
	if live := h.getLoadedRoom(urlCode); live != nil && payload.Code == urlCode && live.isListed(deviceID) {
		return h.joinRoom(ctx, request, urlCode)
	}
	if h.quota.isUsingReserve() {
		return nil, errNodeFull
	}

	if err := h.Limiter.Consume(ctx, failedJoinsPerDevice, payload.DeviceID); err != nil {
		return nil, newRejection(api.RejectionReasonRateLimited, "%v", err)
	}
	refundAttempt := func() {
		h.Limiter.Refund(ctx, failedJoinsPerDevice, payload.DeviceID)
		h.Limiter.Refund(ctx, h.failedJoinsPerAddress, clientAddress)
	}
	if err := h.Limiter.Consume(ctx, h.failedJoinsPerAddress, clientAddress); err != nil {
		// Many valid joins in flight, as after a restart, also exceed the limit and must not lock the address.
		refundAttempt()
		return nil, newRejection(api.RejectionReasonRateLimited, "%v", err)
	}
	joined, err := h.joinRoom(ctx, request, urlCode)
	if err == nil || errors.Is(err, errUnavailable) || errors.Is(err, errStaleJoin) {
		refundAttempt()
	}
	return joined, err
}

func (h *Hub) joinRoom(ctx context.Context, request joinRequest, urlCode string) (*session, error) {
	// The load balancer hashes the URL, so only one spelling of a code may reach its room.
	if request.Code != urlCode || !room.IsCanonicalCode(urlCode) {
		return nil, errRoomNotFound
	}
	for range maxLoadAttempts {
		live, err := h.getOrLoadRoom(ctx, urlCode)
		if errors.Is(err, room.ErrNotFound) {
			return nil, errRoomNotFound
		}
		if err != nil {
			h.Logger.Warn("load room", "error", err)
			return nil, errUnavailable
		}
		request.plan = h.readPlansForJoin(ctx, live, request.deviceID)
		joined, err := live.admitMember(request)
		if errors.Is(err, errRoomClosed) {
			h.removeRoom(live)
			continue
		}
		if err != nil {
			return nil, err
		}
		h.metrics.joins.Inc()
		return &session{hub: h, room: live, member: joined, conn: request.conn}, nil
	}
	return nil, errUnavailable
}

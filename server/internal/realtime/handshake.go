package realtime

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/ratelimit"
	"yamabiko/server/internal/room"
	"yamabiko/server/internal/usertext"
)

const (
	maxDisplayNameLength = 20
	// readBufferBytes holds a usual voice frame. A larger frame takes more than one read.
	readBufferBytes = 512
	// maxLoadAttempts covers a room that is unloaded between its lookup and the join.
	maxLoadAttempts = 3
)

var (
	failedJoinsPerDevice = ratelimit.Limit{Name: "failed_joins_per_device", Count: 10, Window: time.Minute}

	errRoomNotFound = newRejection(api.RejectionReasonRoomNotFound, "no unexpired room has this code")
	errUnavailable  = newRejection(api.RejectionReasonUnavailable, "the room cannot be loaded now")
	errJoinRequired = newRejection(api.RejectionReasonJoinRequired, "the first frame must be join")
)

// joinRequest is an authenticated and validated join.
type joinRequest struct {
	api.JoinPayload
	deviceID uuid.UUID
	conn     *connection
	// plan is nil if the device's entitlement has not been read for this join.
	plan *cachedPlan
}

// ServeSocket implements GET /rooms/{code}/socket.
func (h *Hub) ServeSocket(c *gin.Context) {
	if !websocket.IsWebSocketUpgrade(c.Request) {
		httpapi.WriteError(c, apierror.New(http.StatusUpgradeRequired, "upgrade_required", "the route takes a WebSocket"))
		return
	}
	socket, err := h.upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		// Upgrade has written the response.
		return
	}
	if err := limitSendBuffer(socket.NetConn()); err != nil {
		h.Logger.Debug("limit socket send buffer", "error", err)
	}
	conn := startConnection(socket, h.metrics, h.Clock.Now)
	if !h.addConnection(conn) {
		conn.closeWithCode(websocket.CloseServiceRestart)
		conn.finish()
		return
	}

	var joined *session
	defer func() {
		if joined == nil {
			h.finishConnection(conn)
		}
	}()
	ctx := context.WithoutCancel(c.Request.Context())
	payload, err := readJoin(conn, h.Settings.JoinTimeout)
	if err == nil {
		joined, err = h.joinWithinLimits(ctx, conn, payload, c.Param("code"), httpapi.GetClientAddress(c))
	}
	if rejected, ok := errors.AsType[*rejection](err); ok {
		rejectJoin(conn, rejected)
	}
	if joined != nil {
		// A new goroutine lets net/http free the request, its buffers and the stack that the join has grown.
		go joined.run()
	}
}

func readJoin(conn *connection, timeout time.Duration) (api.JoinPayload, error) {
	var received message
	var parseErr error
	err := conn.readFrame(timeout, func(messageType int, data []byte) {
		if messageType == websocket.TextMessage {
			received, parseErr = parseMessage(data)
		}
	})
	switch {
	case err != nil && !errors.Is(err, errReadTimeout):
		return api.JoinPayload{}, err
	case parseErr != nil:
		return api.JoinPayload{}, parseErr
	case received.Type != typeJoin:
		return api.JoinPayload{}, errJoinRequired
	}
	return decodePayload[api.JoinPayload](received)
}

func rejectJoin(conn *connection, rejected *rejection) {
	conn.sendRejection(rejected, typeJoin)
	if rejected == errMessageTooLarge {
		conn.closeWithCode(websocket.CloseMessageTooBig)
		return
	}
	conn.closeWithCode(closeJoinRejected)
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
		return newSession(h, live, joined, request.conn), nil
	}
	return nil, errUnavailable
}

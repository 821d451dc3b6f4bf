package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apierror"
	"yamabiko/server/internal/httpapi"
)

// readBufferBytes holds a usual voice frame. A larger frame takes more than one read.
const readBufferBytes = 512

var errJoinRequired = newRejection(api.RejectionReasonJoinRequired, "the first frame must be join")

// ServeSocket implements GET /rooms/{code}/socket.
func (h *Hub) ServeSocket(c *gin.Context) {
	if !websocket.IsWebSocketUpgrade(c.Request) {
		httpapi.WriteError(c, apierror.ErrUpgradeRequired)
		return
	}
	clientAddress := httpapi.GetClientAddress(c)
	if err := h.quota.acquireSocket(clientAddress); err != nil {
		httpapi.WriteError(c, err)
		return
	}
	defer h.quota.endHandshake(clientAddress)
	conn := h.openConnection(c)
	if conn == nil {
		h.quota.releaseSocket()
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
		joined, err = h.joinWithinLimits(ctx, conn, payload, c.Param("code"), clientAddress)
	}
	if rejected, ok := errors.AsType[*rejection](err); ok {
		rejectJoin(conn, rejected)
	}
	if joined != nil {
		// A new goroutine lets net/http free the request, its buffers and the stack that the join has grown.
		go joined.run()
	}
}

// openConnection upgrades the request. It returns nil, having answered the client, if the handshake is invalid or
// the node is shutting down.
func (h *Hub) openConnection(c *gin.Context) *connection {
	socket, err := h.upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return nil
	}
	if err := limitSendBuffer(socket.NetConn()); err != nil {
		h.Logger.Debug("limit socket send buffer", "error", err)
	}
	conn := startConnection(socket, h.metrics, h.Clock.Now)
	if !h.addConnection(conn) {
		conn.closeWithCode(websocket.CloseServiceRestart)
		conn.finish()
		return nil
	}
	return conn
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

package apptest

import (
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
)

// joinCount makes each joinSequence higher than the last. Like the app's, a sequence has the size of a Unix time.
var joinCount atomic.Int64

// Frame is one frame from the server: a text message with Type and Payload, or Binary data.
type Frame struct {
	Type    string          `json:"type"`
	Payload json.RawMessage `json:"payload"`
	Binary  []byte          `json:"-"`
}

// Socket is a client of the room socket. It reads only when the test asks it to.
type Socket struct {
	*websocket.Conn
	// Device and Accepted are set by JoinRoom.
	Device   api.DeviceRegistration
	Accepted api.JoinAcceptedPayload

	t testing.TB
}

// CreateRoom creates a room hosted by the device and returns its code.
func (s *Server) CreateRoom(host api.DeviceRegistration) string {
	s.t.Helper()
	response := s.SendRequest(Request{Method: http.MethodPost, Path: "/rooms", Token: host.DeviceToken})
	return DecodeResponse[api.CreatedRoom](response, http.StatusCreated).Code
}

// OpenSocket opens the socket of a room without joining.
func (s *Server) OpenSocket(code string) *Socket {
	s.t.Helper()
	return &Socket{Conn: s.DialSocket("/rooms/"+code+"/socket", nil), t: s.t}
}

// DialSocket opens the WebSocket at path, and closes it when the test ends.
func (s *Server) DialSocket(path string, header http.Header) *websocket.Conn {
	s.t.Helper()
	conn, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(s.URL, "http")+path, header)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { conn.Close() })
	return conn
}

// SendUpgradeRequest sends a WebSocket handshake to path, for a test that expects a refusal.
func (s *Server) SendUpgradeRequest(path string) Response {
	s.t.Helper()
	return s.SendRequest(Request{Path: path, Header: http.Header{"Connection": {"Upgrade"}, "Upgrade": {"websocket"}}})
}

// SendJoin opens a socket and sends a valid join, as changed by the configure functions.
func (s *Server) SendJoin(code string, device api.DeviceRegistration, configure ...func(*api.JoinPayload)) *Socket {
	s.t.Helper()
	join := api.JoinPayload{
		Code:         code,
		DeviceID:     device.DeviceID.String(),
		DeviceToken:  device.DeviceToken,
		DisplayName:  "Member",
		JoinSequence: StartTime.UnixMilli() + joinCount.Add(1),
	}
	for _, apply := range configure {
		apply(&join)
	}
	socket := s.OpenSocket(code)
	socket.Device = device
	socket.SendMessage("join", join)
	return socket
}

// JoinRoom is SendJoin, and requires joinAccepted as the first frame.
func (s *Server) JoinRoom(code string, device api.DeviceRegistration, configure ...func(*api.JoinPayload)) *Socket {
	s.t.Helper()
	socket := s.SendJoin(code, device, configure...)
	frame := socket.ReadFrame()
	require.Equal(s.t, "joinAccepted", frame.Type, "payload: %s", frame.Payload)
	require.NoError(s.t, json.Unmarshal(frame.Payload, &socket.Accepted))
	return socket
}

// SendMessage sends a text frame.
func (s *Socket) SendMessage(messageType string, payload any) {
	s.t.Helper()
	require.NoError(s.t, s.WriteJSON(map[string]any{"type": messageType, "payload": payload}))
}

// SendBinary sends a binary frame.
func (s *Socket) SendBinary(data ...byte) {
	s.t.Helper()
	require.NoError(s.t, s.WriteMessage(websocket.BinaryMessage, data))
}

// ReadFrame returns the next frame.
func (s *Socket) ReadFrame() Frame {
	s.t.Helper()
	frame, err := s.readFrame()
	require.NoError(s.t, err)
	return frame
}

// ReadPendingMessages sends a ping and returns the text frames that precede its pong. When it returns, the server
// has handled every frame that this socket sent.
func (s *Socket) ReadPendingMessages() []Frame {
	s.t.Helper()
	const ping, pong = 0x01, 0x02
	s.SendBinary(ping, 0, 0, 0, 0)
	var messages []Frame
	for {
		switch frame := s.ReadFrame(); {
		case frame.Binary == nil:
			messages = append(messages, frame)
		case frame.Binary[0] == pong:
			return messages
		}
	}
}

// WaitForClose skips frames until the server closes the socket, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	for {
		_, err := s.readFrame()
		if closeErr, ok := errors.AsType[*websocket.CloseError](err); ok {
			return closeErr.Code
		}
		require.NoError(s.t, err)
	}
}

// WaitForMessage skips frames until one has the type and satisfies every condition, and returns its payload.
func WaitForMessage[T any](socket *Socket, messageType string, conditions ...func(T) bool) T {
	socket.t.Helper()
	for {
		frame := socket.ReadFrame()
		if frame.Type != messageType {
			continue
		}
		var payload T
		require.NoError(socket.t, json.Unmarshal(frame.Payload, &payload))
		if !slices.ContainsFunc(conditions, func(isSatisfied func(T) bool) bool { return !isSatisfied(payload) }) {
			return payload
		}
	}
}

// RequireRejection requires that the next requestRejected has the reason, and returns it.
func (s *Socket) RequireRejection(expectedReason api.RejectionReason) api.RequestRejectedPayload {
	s.t.Helper()
	rejected := WaitForMessage[api.RequestRejectedPayload](s, "requestRejected")
	require.Equal(s.t, expectedReason, rejected.Reason, "message: %s", rejected.Message)
	return rejected
}

func (s *Socket) readFrame() (Frame, error) {
	if err := s.SetReadDeadline(time.Now().Add(Timeout)); err != nil {
		return Frame{}, err
	}
	messageType, data, err := s.ReadMessage()
	if err != nil || messageType == websocket.BinaryMessage {
		return Frame{Binary: data}, err
	}
	var frame Frame
	err = json.Unmarshal(data, &frame)
	return frame, err
}

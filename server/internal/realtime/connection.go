package realtime

import (
	"crypto/tls"
	"errors"
	"io"
	"net"
	"strconv"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"

	"yamabiko/server/internal/api"
)

// The application close codes of docs/protocol.md.
const (
	closeJoinRejected = 4000
	closeReplaced     = 4001
	closeRemoved      = 4002
	closeUnresponsive = 4003
)

const (
	maxMessageBytes = 4 << 10
	sendBufferBytes = 8 << 10
	// closeTimeout is how long the peer has to take the last frames and answer the close frame.
	closeTimeout = 2 * time.Second
)

var (
	errMessageTooLarge = newRejection(api.RejectionReasonMessageTooLarge, "frame exceeds %d bytes", maxMessageBytes)
	errReadTimeout     = errors.New("no frame arrived before the timeout")
)

// readBuffer has one spare byte, which reveals a frame over the limit.
type readBuffer [maxMessageBytes + 1]byte

// readBuffers are shared because a connection needs one only while it handles a frame.
var readBuffers = sync.Pool{New: func() any { return new(readBuffer) }}

// connection is one room socket, with one reader and one writer goroutine. Any goroutine may call its send and
// close methods; only the reader calls readFrame and finish.
type connection struct {
	socket    *websocket.Conn
	outbox    *outbox
	metrics   *metrics
	isClosing atomic.Bool
	// closeSocket closes the TCP connection, which unblocks the reader and the writer.
	closeSocket func()
	// writerDone is closed when the writer has returned.
	writerDone chan struct{}
}

// startConnection starts the writer. The caller becomes the reader and must call finish.
func startConnection(socket *websocket.Conn, metrics *metrics, getTime func() time.Time) *connection {
	c := &connection{
		socket:  socket,
		outbox:  newOutbox(metrics),
		metrics: metrics,
		// Close fails only for a socket that is already closed or whose peer is gone.
		closeSocket: func() { _ = socket.Close() },
		writerDone:  make(chan struct{}),
	}
	go c.writeFrames(getTime)
	return c
}

// limitSendBuffer keeps a stalled receiver's backlog in its outbox, where old voice is dropped, not in the kernel.
func limitSendBuffer(conn net.Conn) error {
	if tlsConn, ok := conn.(*tls.Conn); ok {
		conn = tlsConn.NetConn()
	}
	if tcpConn, ok := conn.(*net.TCPConn); ok {
		return tcpConn.SetWriteBuffer(sendBufferBytes)
	}
	return nil
}

func (c *connection) sendMessage(messageType string, payload any) {
	c.sendControl(websocket.TextMessage, encodeMessage(messageType, payload))
}

func (c *connection) sendRejection(rejected *rejection, requestType string) {
	payload := api.RequestRejectedPayload(*rejected)
	if requestType != "" {
		payload.RequestType = &requestType
	}
	c.metrics.rejections.WithLabelValues(string(payload.Reason)).Inc()
	c.sendMessage(typeRequestRejected, payload)
}

func (c *connection) sendControl(messageType int, data []byte) {
	if !c.outbox.addControl(outboundFrame{messageType, data}) {
		c.closeWithCode(closeUnresponsive)
	}
}

// closeWithCode starts the closing handshake behind the queued control frames. Only the first call counts.
func (c *connection) closeWithCode(code int) {
	if !c.outbox.addClose(code) {
		return
	}
	c.isClosing.Store(true)
	c.metrics.closures.WithLabelValues(strconv.Itoa(code)).Inc()
	time.AfterFunc(closeTimeout, c.closeSocket)
}

// readFrame passes the next frame to handle, which must not retain data.
func (c *connection) readFrame(timeout time.Duration, handle func(messageType int, data []byte)) error {
	if err := c.socket.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return err
	}
	messageType, reader, err := c.socket.NextReader()
	if err != nil {
		return convertReadError(err)
	}
	buffer := readBuffers.Get().(*readBuffer)
	defer readBuffers.Put(buffer)
	length, err := io.ReadFull(reader, buffer[:])
	switch {
	case err == nil:
		return errMessageTooLarge
	case errors.Is(err, io.EOF), errors.Is(err, io.ErrUnexpectedEOF):
		handle(messageType, buffer[:length])
		return nil
	default:
		return convertReadError(err)
	}
}

func convertReadError(err error) error {
	if netErr, ok := errors.AsType[net.Error](err); ok && netErr.Timeout() {
		return errReadTimeout
	}
	return err
}

// finish releases the socket. After closeWithCode it first waits for the peer's close frame, because closing with
// unread input resets the TCP connection and the peer would lose the last frames.
func (c *connection) finish() {
	c.outbox.stop()
	if c.isClosing.Load() {
		<-c.writerDone
		for {
			if _, _, err := c.socket.NextReader(); err != nil {
				break
			}
		}
	}
	c.closeSocket()
	<-c.writerDone
}

// writeFrames has no write deadline: a peer that stops reading overflows the outbox or falls silent, and
// either closes the socket.
func (c *connection) writeFrames(getTime func() time.Time) {
	defer close(c.writerDone)
	for range c.outbox.ready {
		for {
			frame, ok := c.outbox.takeFrame(getTime)
			if !ok {
				break
			}
			if err := c.socket.WriteMessage(frame.messageType, frame.data); err != nil {
				c.closeSocket()
				return
			}
		}
	}
}

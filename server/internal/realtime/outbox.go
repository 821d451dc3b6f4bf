package realtime

import (
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	// maxQueuedVoiceFrames is about 2 s of one talker.
	maxQueuedVoiceFrames = 16
	// maxQueuedControlFrames exceeds what one member's largest burst produces.
	maxQueuedControlFrames = 512
	// maxUnacknowledgedAge bounds the voice that waits in kernel and network buffers for a stalled receiver.
	maxUnacknowledgedAge = 3 * time.Second
)

type outboundFrame struct {
	// messageType is a websocket message type.
	messageType int
	data        []byte
}

// outbox holds the frames that wait for one socket's writer. No method blocks, so a stalled receiver delays nobody.
// Control frames go first and are never dropped; voice drops its oldest frame.
type outbox struct {
	metrics *metrics
	// ready tells the writer to call takeFrame. It is closed by the connection's reader when the socket ends.
	ready chan struct{}

	mu       sync.Mutex
	control  []outboundFrame
	voice    [][]byte
	isClosed bool
	// acknowledgedCount is the client's last voiceCount; unacknowledged holds the write time of each later frame.
	acknowledgedCount uint16
	unacknowledged    []time.Time
}

func newOutbox(metrics *metrics) *outbox {
	return &outbox{metrics: metrics, ready: make(chan struct{}, 1)}
}

// addControl queues a frame. It returns false if the queue is full, and the caller must then close the socket.
func (o *outbox) addControl(frame outboundFrame) bool {
	o.mu.Lock()
	defer o.mu.Unlock()
	if o.isClosed {
		return true
	}
	if len(o.control) >= maxQueuedControlFrames {
		return false
	}
	o.control = append(o.control, frame)
	sendSignal(o.ready)
	return true
}

func (o *outbox) addVoice(frame []byte) {
	o.mu.Lock()
	defer o.mu.Unlock()
	if o.isClosed {
		return
	}
	if len(o.voice) >= maxQueuedVoiceFrames {
		o.voice = slices.Delete(o.voice, 0, 1)
		o.metrics.voiceDrops.queueFull.Inc()
	}
	o.voice = append(o.voice, frame)
	sendSignal(o.ready)
}

// addClose queues a close frame behind the control frames and refuses all later frames. It returns false if the
// outbox was already closed.
func (o *outbox) addClose(code int) bool {
	o.mu.Lock()
	defer o.mu.Unlock()
	if o.isClosed {
		return false
	}
	o.isClosed = true
	o.voice = nil
	o.control = append(o.control, outboundFrame{websocket.CloseMessage, websocket.FormatCloseMessage(code, "")})
	sendSignal(o.ready)
	return true
}

// stop refuses all later frames and ends the writer. It must be called once.
func (o *outbox) stop() {
	o.mu.Lock()
	defer o.mu.Unlock()
	o.isClosed = true
	close(o.ready)
}

// takeFrame returns the next frame to write, if there is one.
func (o *outbox) takeFrame(getTime func() time.Time) (outboundFrame, bool) {
	o.mu.Lock()
	defer o.mu.Unlock()
	if len(o.control) > 0 {
		frame := o.control[0]
		o.control = slices.Delete(o.control, 0, 1)
		return frame, true
	}
	if len(o.voice) == 0 {
		return outboundFrame{}, false
	}
	now := getTime()
	if len(o.unacknowledged) > 0 && now.Sub(o.unacknowledged[0]) > maxUnacknowledgedAge {
		o.metrics.voiceDrops.unacknowledged.Add(float64(len(o.voice)))
		o.voice = nil
		return outboundFrame{}, false
	}
	frame := o.voice[0]
	o.voice = slices.Delete(o.voice, 0, 1)
	o.unacknowledged = append(o.unacknowledged, now)
	o.metrics.voiceSent.Inc()
	return outboundFrame{websocket.BinaryMessage, frame}, true
}

// acknowledgeVoice records the client's voiceCount. A count of frames that were never written is ignored.
func (o *outbox) acknowledgeVoice(voiceCount uint16) {
	o.mu.Lock()
	defer o.mu.Unlock()
	if newCount := int(voiceCount - o.acknowledgedCount); newCount <= len(o.unacknowledged) {
		o.acknowledgedCount = voiceCount
		o.unacknowledged = slices.Delete(o.unacknowledged, 0, newCount)
	}
}

// sendSignal wakes the receiver of a channel of capacity 1, unless a signal is already pending.
func sendSignal(channel chan<- struct{}) {
	select {
	case channel <- struct{}{}:
	default:
	}
}

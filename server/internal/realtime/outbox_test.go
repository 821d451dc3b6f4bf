package realtime

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/testutil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newTestOutbox() *outbox {
	return newOutbox(newMetrics(prometheus.NewRegistry()))
}

// takeFirstBytes empties the outbox at the time now and returns the first byte of each frame.
func takeFirstBytes(o *outbox, now time.Time) []byte {
	var firstBytes []byte
	for {
		frame, ok := o.takeFrame(func() time.Time { return now })
		if !ok {
			return firstBytes
		}
		firstBytes = append(firstBytes, frame.data[0])
	}
}

func TestFullVoiceQueueDropsItsOldestFrame(t *testing.T) {
	o := newTestOutbox()

	for index := range maxQueuedVoiceFrames + 3 {
		o.addVoice([]byte{byte(index)})
	}

	taken := takeFirstBytes(o, time.Time{})
	require.Len(t, taken, maxQueuedVoiceFrames)
	assert.EqualValues(t, 3, taken[0])
	assert.EqualValues(t, 3, testutil.ToFloat64(o.metrics.voiceDrops.queueFull))
}

func TestControlFramesOvertakeVoice(t *testing.T) {
	o := newTestOutbox()

	o.addVoice([]byte{1})
	o.addControl(outboundFrame{websocket.BinaryMessage, []byte{2}})

	assert.Equal(t, []byte{2, 1}, takeFirstBytes(o, time.Time{}))
}

func TestAcknowledgementsWorkAcrossCounterWrapAround(t *testing.T) {
	o := newTestOutbox()
	var now time.Time

	for count := 1; count <= 1<<16+10; count++ {
		now = now.Add(2 * maxUnacknowledgedAge)
		o.addVoice([]byte{0})
		takeFirstBytes(o, now)
		o.acknowledgeVoice(uint16(count))
	}

	assert.Zero(t, testutil.ToFloat64(o.metrics.voiceDrops.unacknowledged))
}

func TestAcknowledgementOfUnsentFramesIsIgnored(t *testing.T) {
	o := newTestOutbox()
	var now time.Time
	o.addVoice([]byte{1})
	takeFirstBytes(o, now)

	o.acknowledgeVoice(2)

	o.addVoice([]byte{2})
	assert.Empty(t, takeFirstBytes(o, now.Add(2*maxUnacknowledgedAge)))
}

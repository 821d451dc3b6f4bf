package realtime

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

type metrics struct {
	rooms         prometheus.Gauge
	connections   prometheus.Gauge
	joins         prometheus.Counter
	rejections    *prometheus.CounterVec
	closures      *prometheus.CounterVec
	saveFailures  prometheus.Counter
	voiceReceived prometheus.Counter
	voiceSent     prometheus.Counter
	voiceDrops    voiceDropCounters
}

// voiceDropCounters has one counter per reason, resolved once because the voice path uses them.
type voiceDropCounters struct {
	senderMuted    prometheus.Counter
	rateLimited    prometheus.Counter
	queueFull      prometheus.Counter
	unacknowledged prometheus.Counter
}

func newMetrics(registerer prometheus.Registerer) *metrics {
	factory := promauto.With(registerer)
	newGauge := func(name, help string) prometheus.Gauge {
		return factory.NewGauge(prometheus.GaugeOpts{Namespace: "yamabiko", Name: name, Help: help})
	}
	newCounters := func(name, help string, labels ...string) *prometheus.CounterVec {
		return factory.NewCounterVec(prometheus.CounterOpts{Namespace: "yamabiko", Name: name, Help: help}, labels)
	}
	voiceFrames := newCounters("voice_frames_total", "Voice frames by direction.", "direction")
	voiceDrops := newCounters("voice_frames_dropped_total", "Dropped voice frames by reason.", "reason")
	return &metrics{
		rooms:         newGauge("rooms", "Rooms loaded on this node."),
		connections:   newGauge("room_sockets", "Open room sockets."),
		joins:         newCounters("joins_total", "Accepted joins.").WithLabelValues(),
		rejections:    newCounters("socket_rejections_total", "requestRejected messages by reason.", "reason"),
		closures:      newCounters("socket_closures_total", "Sockets that the server closed, by close code.", "code"),
		saveFailures:  newCounters("room_save_failures_total", "Failed saves of live rooms.").WithLabelValues(),
		voiceReceived: voiceFrames.WithLabelValues("received"),
		voiceSent:     voiceFrames.WithLabelValues("sent"),
		voiceDrops: voiceDropCounters{
			senderMuted:    voiceDrops.WithLabelValues("sender_muted"),
			rateLimited:    voiceDrops.WithLabelValues("rate_limited"),
			queueFull:      voiceDrops.WithLabelValues("queue_full"),
			unacknowledged: voiceDrops.WithLabelValues("unacknowledged"),
		},
	}
}

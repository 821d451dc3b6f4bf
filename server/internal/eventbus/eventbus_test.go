package eventbus_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"

	"yamabiko/server/internal/database/databasetest"
	"yamabiko/server/internal/eventbus"
)

const topic eventbus.Topic[string] = "test"

func TestEventReachesEachNodeOnce(t *testing.T) {
	client, namespace := databasetest.OpenRedis(t)
	var buses [2]*eventbus.Bus
	var received [2]chan string
	for index := range buses {
		buses[index] = eventbus.NewBus(client, namespace, slog.New(slog.DiscardHandler))
		received[index] = make(chan string, 4)
		topic.Subscribe(buses[index], func(event string) { received[index] <- event })
		go buses[index].Run(t.Context())
		<-buses[index].Subscribed()
	}

	topic.Publish(t.Context(), buses[0], "first")
	assert.Equal(t, "first", <-received[0])
	assert.Equal(t, "first", <-received[1])

	// Redis delivers in order, so an echo of the first event would precede the second.
	topic.Publish(t.Context(), buses[1], "second")
	assert.Equal(t, "second", <-received[0])
	assert.Equal(t, "second", <-received[1])
}

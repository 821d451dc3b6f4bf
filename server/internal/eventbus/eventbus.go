// Package eventbus delivers events to subscribers on every node, through Redis.
package eventbus

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const publishTimeout = 2 * time.Second

// Topic names a kind of event whose payload is a T, encoded as JSON between nodes.
type Topic[T any] string

// Bus delivers each event at most once. An event published while Redis is down reaches only the local node,
// so a subscriber that caches state also reloads it in OnResubscribe.
//
// Register every handler before Run. Handlers run on the publisher's goroutine or on Run's, and must not block.
type Bus struct {
	redis               *redis.Client
	channel             string
	nodeID              uuid.UUID
	logger              *slog.Logger
	handlers            map[string][]func(payload []byte) error
	resubscribeHandlers []func()
	subscribed          chan struct{}
}

type envelope struct {
	NodeID  uuid.UUID       `json:"nodeId"`
	Topic   string          `json:"topic"`
	Payload json.RawMessage `json:"payload"`
}

// NewBus returns a Bus shared by the nodes that use the same namespace.
func NewBus(client *redis.Client, namespace string, logger *slog.Logger) *Bus {
	return &Bus{
		redis:      client,
		channel:    namespace + ":events",
		nodeID:     uuid.New(),
		logger:     logger,
		handlers:   map[string][]func([]byte) error{},
		subscribed: make(chan struct{}),
	}
}

// Subscribe calls handle for each event of the topic, from this node or another.
func (t Topic[T]) Subscribe(bus *Bus, handle func(event T)) {
	bus.handlers[string(t)] = append(bus.handlers[string(t)], func(payload []byte) error {
		var event T
		if err := json.Unmarshal(payload, &event); err != nil {
			return err
		}
		handle(event)
		return nil
	})
}

// Publish calls this node's subscribers, then sends the event to the other nodes. A failure to send is logged.
func (t Topic[T]) Publish(ctx context.Context, bus *Bus, event T) {
	if err := bus.publish(ctx, string(t), event); err != nil {
		bus.logger.Warn("event not sent to other nodes", "topic", string(t), "error", err)
	}
}

// OnResubscribe calls handle after each reconnection to Redis, when events may have been missed.
func (b *Bus) OnResubscribe(handle func()) {
	b.resubscribeHandlers = append(b.resubscribeHandlers, handle)
}

// Subscribed returns a channel that is closed once Run first receives events.
func (b *Bus) Subscribed() <-chan struct{} {
	return b.subscribed
}

// Run receives the other nodes' events until ctx ends.
func (b *Bus) Run(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channel)
	defer subscription.Close()
	messages := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-messages:
			switch message := message.(type) {
			case *redis.Subscription:
				b.handleSubscription()
			case *redis.Message:
				b.handleMessage(message)
			}
		}
	}
}

func (b *Bus) publish(ctx context.Context, topic string, event any) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return err
	}
	b.dispatch(topic, payload)
	message, err := json.Marshal(envelope{NodeID: b.nodeID, Topic: topic, Payload: payload})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	return b.redis.Publish(ctx, b.channel, message).Err()
}

func (b *Bus) handleSubscription() {
	select {
	case <-b.subscribed:
		for _, handle := range b.resubscribeHandlers {
			handle()
		}
	default:
		close(b.subscribed)
	}
}

func (b *Bus) handleMessage(message *redis.Message) {
	var received envelope
	if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
		b.logger.Error("decode event envelope", "error", err)
		return
	}
	if received.NodeID != b.nodeID {
		b.dispatch(received.Topic, received.Payload)
	}
}

func (b *Bus) dispatch(topic string, payload []byte) {
	for _, handle := range b.handlers[topic] {
		if err := handle(payload); err != nil {
			b.logger.Error("decode event", "topic", topic, "error", err)
		}
	}
}

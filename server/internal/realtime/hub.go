// Package realtime tells connected apps which of their data changed, across API instances.
//
// An event names a topic and carries no data. The app reads the topic again through the API,
// so authorization and catching up after a reconnect need no second path.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"jalon.app/server/internal/database"
)

const publishTimeout = 500 * time.Millisecond

type event struct {
	// UserID is zero for an event that goes to the subscribers of its topics.
	UserID     uuid.UUID `json:"userId,omitzero"`
	Topics     []string  `json:"topics,omitzero"`
	Disconnect bool      `json:"disconnect,omitzero"`
}

// Hub fans events out through one Redis channel to the sockets of this instance.
type Hub struct {
	redis   redis.UniversalClient
	channel string
	logger  *slog.Logger

	mutex   sync.Mutex
	clients map[*client]struct{}
}

// NewHub returns a hub that uses the given Redis channel.
func NewHub(redisClient redis.UniversalClient, channel string, logger *slog.Logger) *Hub {
	return &Hub{redis: redisClient, channel: channel, logger: logger, clients: map[*client]struct{}{}}
}

// PublishToUser sends topics to the user's phones once the transaction of ctx has committed.
func (h *Hub) PublishToUser(ctx context.Context, userID uuid.UUID, topics ...string) {
	h.publish(ctx, event{UserID: userID, Topics: topics})
}

// PublishToSubscribers sends topics to their subscribers once the transaction of ctx has committed.
func (h *Hub) PublishToSubscribers(ctx context.Context, topics ...string) {
	h.publish(ctx, event{Topics: topics})
}

// DisconnectUser closes the user's sockets. Only a phone whose session is still valid can reconnect.
func (h *Hub) DisconnectUser(ctx context.Context, userID uuid.UUID) {
	h.publish(ctx, event{UserID: userID, Topics: []string{"home"}, Disconnect: true})
}

func (h *Hub) publish(ctx context.Context, outgoing event) {
	database.AfterCommit(ctx, func(ctx context.Context) {
		ctx, cancel := context.WithTimeout(ctx, publishTimeout)
		defer cancel()
		payload, err := json.Marshal(outgoing)
		if err == nil {
			err = h.redis.Publish(ctx, h.channel, payload).Err()
		}
		if err != nil {
			h.logger.WarnContext(ctx, "publish failed", "topics", outgoing.Topics, "error", err)
		}
	})
}

// Start subscribes to Redis, then delivers events in the background until ctx ends.
func (h *Hub) Start(ctx context.Context) {
	subscription := h.redis.Subscribe(ctx, h.channel)
	if _, err := subscription.ReceiveTimeout(ctx, time.Second); err != nil {
		h.logger.WarnContext(ctx, "subscribe failed; retrying in the background", "error", err)
	}
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	go func() {
		for received := range subscription.ChannelWithSubscriptions() {
			if message, isMessage := received.(*redis.Message); isMessage {
				h.deliver(message.Payload)
			} else {
				// Redis is back and events were missed: a reconnect makes each app read its data again.
				h.disconnectAll()
			}
		}
		h.disconnectAll()
	}()
}

func (h *Hub) deliver(payload string) {
	var incoming event
	if err := json.Unmarshal([]byte(payload), &incoming); err != nil {
		h.logger.Warn("event is not JSON", "error", err)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for recipient := range h.clients {
		isAddressee := recipient.userID == incoming.UserID
		for _, topic := range incoming.Topics {
			if isAddressee || (incoming.UserID == uuid.Nil && recipient.topics[topic]) {
				h.enqueueTopic(recipient, topic)
			}
		}
		if isAddressee && incoming.Disconnect {
			h.removeClient(recipient)
		}
	}
}

// enqueueTopic drops a client that is too slow to read its events. The caller holds the mutex.
func (h *Hub) enqueueTopic(recipient *client, topic string) {
	if _, isConnected := h.clients[recipient]; !isConnected {
		return
	}
	select {
	case recipient.outbox <- topic:
	default:
		h.removeClient(recipient)
	}
}

// removeClient makes the client's writer close its socket. The caller holds the mutex.
func (h *Hub) removeClient(recipient *client) {
	if _, isConnected := h.clients[recipient]; isConnected {
		delete(h.clients, recipient)
		close(recipient.outbox)
	}
}

func (h *Hub) disconnectAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for recipient := range h.clients {
		h.removeClient(recipient)
	}
}

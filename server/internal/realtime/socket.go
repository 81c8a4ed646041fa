package realtime

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/httpapi"
	"jalon.app/server/internal/problem"
)

const (
	pingInterval         = 30 * time.Second
	readTimeout          = 75 * time.Second
	writeTimeout         = 10 * time.Second
	maxMessageSize       = 512
	maxSubscriptionCount = 50
	outboxSize           = 64
)

var errUpgradeRequired = problem.New(http.StatusUpgradeRequired, "upgradeRequired", "this route serves WebSocket only")

type client struct {
	userID uuid.UUID
	outbox chan string
	// topics is guarded by the hub's mutex.
	topics map[string]bool
}

type command struct {
	Subscribe   string `json:"subscribe"`
	Unsubscribe string `json:"unsubscribe"`
}

type socketResponse struct {
	hub     *Hub
	request *http.Request
	userID  uuid.UUID
}

// StreamEvents upgrades the request to a WebSocket.
func (h *Hub) StreamEvents(ctx context.Context, _ api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	request := httpapi.GetRequest(ctx)
	if !websocket.IsWebSocketUpgrade(request) {
		return nil, errUpgradeRequired
	}
	return socketResponse{hub: h, request: request, userID: account.GetCaller(ctx).ID}, nil
}

func (r socketResponse) VisitStreamEventsResponse(writer http.ResponseWriter) error {
	// Registering before the upgrade means that no event is missed once the app sees the socket open.
	connected := &client{userID: r.userID, outbox: make(chan string, outboxSize), topics: map[string]bool{}}
	r.hub.mutex.Lock()
	r.hub.clients[connected] = struct{}{}
	r.hub.mutex.Unlock()
	defer func() {
		r.hub.mutex.Lock()
		defer r.hub.mutex.Unlock()
		r.hub.removeClient(connected)
	}()

	connection, err := new(websocket.Upgrader).Upgrade(writer, r.request, nil)
	if err != nil {
		return nil //nolint:nilerr // Upgrade has already answered with the cause.
	}
	go writeEvents(connection, connected.outbox)
	r.hub.readCommands(connection, connected)
	return nil
}

func (h *Hub) readCommands(connection *websocket.Conn, connected *client) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	connection.SetReadLimit(maxMessageSize)
	connection.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		var received command
		if connection.ReadJSON(&received) != nil {
			return
		}
		h.applyCommand(connected, received)
	}
}

func (h *Hub) applyCommand(connected *client, received command) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(connected.topics, received.Unsubscribe)
	if received.Subscribe != "" && len(connected.topics) < maxSubscriptionCount {
		connected.topics[received.Subscribe] = true
		// The topic may have changed between the app's read and its subscription.
		h.enqueueTopic(connected, received.Subscribe)
	}
}

// writeEvents is the connection's only writer. Closing the connection also ends readCommands.
func writeEvents(connection *websocket.Conn, outbox <-chan string) {
	defer func() { _ = connection.Close() }()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for {
		var err error
		select {
		case topic, isOpen := <-outbox:
			if !isOpen || connection.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil {
				return
			}
			err = connection.WriteJSON(map[string]string{"topic": topic})
		case <-pings.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		}
		if err != nil {
			return
		}
	}
}

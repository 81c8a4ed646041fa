package apptest

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

const socketTimeout = 30 * time.Second

// Socket is an open connection to /events.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// OpenSocket connects to /events over loopback and subscribes to the given public topics.
func (c *Client) OpenSocket(topics ...string) *Socket {
	c.server.t.Helper()
	listener := httptest.NewServer(c.server.Router)
	c.server.t.Cleanup(listener.Close)
	return c.DialSocket(listener.URL, topics...)
}

// DialSocket is OpenSocket for the API at baseURL.
func (c *Client) DialSocket(baseURL string, topics ...string) *Socket {
	t := c.server.t
	t.Helper()
	url := "ws" + strings.TrimPrefix(baseURL, "http") + "/events"
	connection, response, err := websocket.DefaultDialer.Dial(url, http.Header{"Authorization": {"Bearer " + c.Token}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	socket := &Socket{Conn: connection, t: t}
	for _, topic := range topics {
		require.NoError(t, connection.WriteJSON(Object{"subscribe": topic}))
		socket.WaitForTopic(topic)
	}
	return socket
}

// ReadTopic returns the topic of the next event.
func (s *Socket) ReadTopic() string {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(socketTimeout)))
	var event struct{ Topic string }
	require.NoError(s.t, s.ReadJSON(&event))
	return event.Topic
}

// WaitForTopic reads events until one has the expected topic, and fails the test on timeout.
func (s *Socket) WaitForTopic(expected string) {
	s.t.Helper()
	for {
		if s.ReadTopic() == expected {
			return
		}
	}
}

// WaitForClose discards events until the server closes the socket, and fails the test on timeout.
func (s *Socket) WaitForClose() {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(socketTimeout)))
	for {
		if _, _, err := s.ReadMessage(); err != nil {
			require.IsType(s.t, &websocket.CloseError{}, err)
			return
		}
	}
}

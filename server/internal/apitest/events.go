package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// WaitTimeout bounds every wait for something that must happen.
const WaitTimeout = 30 * time.Second

// Event is a server message of the event WebSocket.
type Event struct {
	ID    string
	Type  string
	RefID string
}

// EventStream is an open event WebSocket.
type EventStream struct {
	Connection *websocket.Conn

	t *testing.T
}

// OpenEventStream connects to /events and sends firstMessage.
func (s *Server) OpenEventStream(firstMessage any) *EventStream {
	s.t.Helper()
	connection, response, err := new(websocket.Dialer).Dial(strings.Replace(s.URL, "http", "ws", 1)+"/events", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(s.t, connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	require.NoError(s.t, connection.WriteJSON(firstMessage))
	return &EventStream{Connection: connection, t: s.t}
}

// SubscribeToEvents opens an event stream with the client's token.
func (c *Client) SubscribeToEvents() *EventStream {
	c.server.t.Helper()
	return c.server.OpenEventStream(JSON{"token": c.Token})
}

// ReadEvent waits for the next event.
func (e *EventStream) ReadEvent() Event {
	e.t.Helper()
	var event Event
	require.NoError(e.t, e.Connection.ReadJSON(&event))
	return event
}

// ReadCloseCode waits for the server to close the stream, with no event before that.
func (e *EventStream) ReadCloseCode() int {
	e.t.Helper()
	_, message, err := e.Connection.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(e.t, err, &closeError, "message: %s", message)
	return closeError.Code
}

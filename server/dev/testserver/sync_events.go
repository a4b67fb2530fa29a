package testserver

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"layby/internal/api"
)

// Socket is a connection to /sync/events.
type Socket struct {
	connection *websocket.Conn
}

// OpenSocket connects and sends token.
func (c Client) OpenSocket(t testing.TB, token string) Socket {
	t.Helper()
	connection, _, err := (&websocket.Dialer{}).Dial(strings.Replace(c.URL, "http", "ws", 1)+"/sync/events", nil)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.WriteJSON(api.SyncSubscription{Token: token}))
	return Socket{connection}
}

// SubscribeToEvents is OpenSocket for a valid token. It returns once the subscription is active.
func (c Client) SubscribeToEvents(t testing.TB, token string) Socket {
	t.Helper()
	socket := c.OpenSocket(t, token)
	socket.RequireEvent(t, api.SyncEventTypeReady)
	return socket
}

// RequireEvent requires that the next message is an event of expectedType.
func (s Socket) RequireEvent(t testing.TB, expectedType api.SyncEventType) {
	t.Helper()
	event, err := s.readEvent()
	require.NoError(t, err)
	require.Equal(t, expectedType, event.Type)
}

// RequireClose requires that the next message closes the connection with expectedCode.
func (s Socket) RequireClose(t testing.TB, expectedCode int) {
	t.Helper()
	event, err := s.readEvent()
	require.True(t, websocket.IsCloseError(err, expectedCode), "received event %q and error %v", event.Type, err)
}

func (s Socket) readEvent() (event api.SyncEvent, err error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(WaitTimeout)); err != nil {
		return event, err
	}
	err = s.connection.ReadJSON(&event)
	return event, err
}

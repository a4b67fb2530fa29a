package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v4"

	"layby/internal/api"
	"layby/internal/apperror"
	"layby/internal/auth"
)

const (
	syncEventsPath = "/sync/events"

	closeUnauthorized     = 4401
	maxSocketMessageBytes = 4 << 10
	subscriptionTimeout   = 10 * time.Second
	socketWriteTimeout    = 10 * time.Second
	pingInterval          = 25 * time.Second
	pongTimeout           = 60 * time.Second
)

// subscribeToSyncEvents is registered by hand, because a strict handler cannot upgrade a connection.
func (h *Handler) subscribeToSyncEvents(c echo.Context) error {
	upgrader := websocket.Upgrader{
		// The token arrives in a message and never in a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		// writeError writes the response.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
	connection, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return apperror.New(apperror.InvalidRequest, "%v", err)
	}
	defer connection.Close()
	c.Response().Status, c.Response().Committed = http.StatusSwitchingProtocols, true

	err = h.streamEvents(c.Request().Context(), connection)
	// The write fails only when the client has disconnected.
	_ = connection.WriteControl(websocket.CloseMessage, formatCloseMessage(err), time.Now().Add(socketWriteTimeout))
	return err
}

// streamEvents returns nil when the client disconnects or the server stops.
func (h *Handler) streamEvents(ctx context.Context, connection *websocket.Conn) error {
	token, err := readToken(connection)
	if err != nil {
		return apperror.New(apperror.InvalidRequest, "the first message must be a SyncSubscription, within %s", subscriptionTimeout)
	}
	session, err := h.authenticateSocket(ctx, token)
	if err != nil {
		return err
	}
	subscription, err := h.Events.Subscribe(session.AccountID, session.ID)
	if err != nil {
		return err
	}
	defer h.Events.Unsubscribe(subscription)

	disconnected := watchDisconnect(connection)
	pings := time.Tick(pingInterval)
	writeErr := writeEvent(connection, api.SyncEventTypeReady)
	for writeErr == nil {
		select {
		case <-disconnected:
			return nil
		case <-h.Events.Done():
			return nil
		case <-pings:
			writeErr = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case <-subscription.Changes:
			if _, err := h.authenticateSocket(ctx, token); err != nil {
				return err
			}
			writeErr = writeEvent(connection, api.SyncEventTypeChanged)
		}
	}
	return nil
}

func (h *Handler) authenticateSocket(ctx context.Context, token string) (auth.Session, error) {
	// The connection outlives the deadline of the request that opened it.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
	defer cancel()
	return h.Auth.Authenticate(ctx, token)
}

func readToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxSocketMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(subscriptionTimeout)); err != nil {
		return "", err
	}
	var message api.SyncSubscription
	err := connection.ReadJSON(&message)
	return message.Token, err
}

// watchDisconnect reads from connection, which also processes pongs and the close handshake.
func watchDisconnect(connection *websocket.Conn) <-chan struct{} {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		err := extendDeadline("")
		for err == nil {
			_, _, err = connection.NextReader()
		}
	}()
	return disconnected
}

func writeEvent(connection *websocket.Conn, eventType api.SyncEventType) error {
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(api.SyncEvent{Type: eventType})
}

func formatCloseMessage(err error) []byte {
	if err == nil {
		return websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
	}
	switch code := classifyError(err).Code; code {
	case apperror.Unauthorized:
		return websocket.FormatCloseMessage(closeUnauthorized, string(code))
	case apperror.InvalidRequest:
		return websocket.FormatCloseMessage(websocket.ClosePolicyViolation, string(code))
	default:
		return websocket.FormatCloseMessage(websocket.CloseTryAgainLater, string(code))
	}
}

package push

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"jaeda/internal/apperror"
)

const (
	maxMessageBytes     = 2 << 10
	subscriptionTimeout = 10 * time.Second
	writeTimeout        = 10 * time.Second
	closeTimeout        = time.Second
	pingInterval        = 30 * time.Second
	pongTimeout         = 2*pingInterval + writeTimeout
	queryTimeout        = 10 * time.Second
	readRetryDelay      = time.Second

	closeTokenInvalid = 4401
)

var (
	errSubscriptionInvalid = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: string(apperror.RequestInvalid)}
	errTokenInvalid        = &websocket.CloseError{Code: closeTokenInvalid, Text: string(apperror.TokenInvalid)}
	errTooManyConnections  = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: string(apperror.RateLimited)}
	errUnavailable         = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: string(apperror.ServiceUnavailable)}
	errGoingAway           = &websocket.CloseError{Code: websocket.CloseGoingAway}
)

// subscription is the client's first message.
type subscription struct {
	Token       string     `json:"token"`
	LastEventID *uuid.UUID `json:"lastEventId"`
}

// serveConnection is the connection's only writer. It starts the only reader.
func (h *Hub) serveConnection(connection *websocket.Conn) {
	ctx, cancel := context.WithCancel(h.lifetime)
	defer cancel()
	defer connection.Close()
	// Closing the socket also interrupts a write to a client that does not read.
	context.AfterFunc(ctx, func() { closeConnection(connection, errGoingAway) })

	subscriber, err := h.subscribeConnection(ctx, connection)
	if err != nil {
		closeConnection(connection, err)
		return
	}
	defer h.removeSubscriber(subscriber)

	go func() {
		defer cancel()
		readUntilClosed(connection)
	}()
	closeConnection(connection, h.writeEvents(ctx, connection, subscriber))
}

func (h *Hub) subscribeConnection(ctx context.Context, connection *websocket.Conn) (*subscriber, error) {
	openedAt := h.clock.Now()
	connection.SetReadLimit(maxMessageBytes)
	_ = connection.SetReadDeadline(time.Now().Add(subscriptionTimeout))
	var request subscription
	if _, message, err := connection.ReadMessage(); err != nil || json.Unmarshal(message, &request) != nil {
		return nil, errSubscriptionInvalid
	}

	subscriber, err := h.createSubscriber(ctx, request, openedAt)
	if apperror.GetCode(err) == apperror.TokenInvalid {
		return nil, errTokenInvalid
	}
	if err != nil {
		return nil, errUnavailable
	}
	if !h.addSubscriber(subscriber) {
		return nil, errTooManyConnections
	}
	// The first read follows the registration, so no event falls between the two.
	subscriber.signalChange()
	return subscriber, nil
}

// readUntilClosed processes pongs and the close message, and discards all other messages.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
}

func (h *Hub) writeEvents(ctx context.Context, connection *websocket.Conn, subscriber *subscriber) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		var err error
		select {
		case <-ctx.Done():
			err = errGoingAway
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-subscriber.changes:
			err = h.writePendingEvents(ctx, connection, subscriber)
		}
		if err != nil {
			return err
		}
	}
}

func (h *Hub) writePendingEvents(ctx context.Context, connection *websocket.Conn, subscriber *subscriber) error {
	events, isSessionActive, err := h.readPendingEvents(ctx, subscriber)
	if err != nil {
		time.AfterFunc(readRetryDelay, subscriber.signalChange)
		return nil //nolint:nilerr // The connection outlasts a database outage, which GORM has logged.
	}
	if !isSessionActive {
		return errTokenInvalid
	}
	for _, event := range events {
		_ = connection.SetWriteDeadline(time.Now().Add(writeTimeout))
		if err := connection.WriteJSON(event); err != nil {
			return err
		}
	}
	h.recordDelivery(ctx, subscriber, events)
	return nil
}

// closeConnection sends the close code of reason, if it has one. It may be called repeatedly and concurrently.
func closeConnection(connection *websocket.Conn, reason error) {
	if closeError, ok := errors.AsType[*websocket.CloseError](reason); ok {
		message := websocket.FormatCloseMessage(closeError.Code, closeError.Text)
		_ = connection.WriteControl(websocket.CloseMessage, message, time.Now().Add(closeTimeout))
	}
	_ = connection.Close()
}

package push

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"jaeda/internal/database"
)

const (
	reconnectDelay = 500 * time.Millisecond
	// A connection that the network dropped reports nothing, so an idle one is pinged.
	listenerPingInterval = 30 * time.Second
)

func (h *Hub) listenWithReconnect(ctx context.Context) {
	for {
		err := h.listenForNotifications(ctx)
		if ctx.Err() != nil {
			return
		}
		h.logger.WarnContext(ctx, "the LISTEN connection failed and will be reopened", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

// listenForNotifications returns when its connection fails or ctx ends.
func (h *Hub) listenForNotifications(ctx context.Context) error {
	connectionConfig, err := database.ParseURL(h.databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	// AnnounceEvents notifies the first channel, and a trigger in the schema the second.
	if _, err := connection.Exec(ctx, "LISTEN event_stored; LISTEN auth_session_revoked"); err != nil {
		return err
	}

	// PostgreSQL does not keep the notifications that were sent while nobody listened.
	h.signalAllUsers()
	for {
		if err := h.receiveNotification(ctx, connection); err != nil {
			return err
		}
	}
}

func (h *Hub) receiveNotification(ctx context.Context, connection *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitContext)
	if pgconn.Timeout(err) {
		pingContext, cancelPing := context.WithTimeout(ctx, queryTimeout)
		defer cancelPing()
		return connection.Ping(pingContext)
	}
	if err != nil {
		return err
	}
	userID, err := uuid.Parse(notification.Payload)
	if err != nil {
		return err
	}
	h.signalUser(userID)
	return nil
}

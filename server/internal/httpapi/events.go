package httpapi

import (
	"context"
	"net/http"
	"sync"

	"github.com/gorilla/websocket"

	"jaeda/internal/apperror"
	"jaeda/internal/push"
)

// Messages are short, and a small buffer keeps an idle connection cheap.
const webSocketBufferBytes = 512

var webSocketWriteBuffers sync.Pool

// StreamEvents implements GET /events.
func (h *Handler) StreamEvents(ctx context.Context, _ StreamEventsRequestObject) (StreamEventsResponseObject, error) {
	return webSocketUpgrade{request: getRequest(ctx), hub: h.Events}, nil
}

// webSocketUpgrade is a response because only a response gets the http.ResponseWriter.
type webSocketUpgrade struct {
	request *http.Request
	hub     *push.Hub
}

func (u webSocketUpgrade) VisitStreamEventsResponse(writer http.ResponseWriter) error {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  webSocketBufferBytes,
		WriteBufferSize: webSocketBufferBytes,
		WriteBufferPool: &webSocketWriteBuffers,
		// The token is in the first message and never in a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		// Upgrade also returns the error, and writeError gives it the API's shape.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
	// Gin only records this status, for the log; Upgrade writes the response.
	writer.WriteHeader(http.StatusSwitchingProtocols)
	connection, err := upgrader.Upgrade(writer, u.request, nil)
	if err != nil {
		return apperror.New(apperror.RequestInvalid, "%v", err)
	}
	u.hub.AcceptConnection(connection)
	return nil
}

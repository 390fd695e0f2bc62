package push

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"jaeda/internal/auth"
	"jaeda/internal/clock"
)

const (
	maxSubscribersPerUser = 20
	// After a database outage every subscriber reads at once; this leaves the rest of the pool to requests.
	maxConcurrentReads = 4
)

// Hub delivers stored events to the WebSockets of this instance. A notification
// carries only a user id and makes that user's subscribers read the database,
// so a lost or repeated notification cannot lose or repeat an event.
type Hub struct {
	db              *gorm.DB
	databaseURL     string
	clock           clock.Clock
	sessions        *auth.SessionService
	logger          *slog.Logger
	connectionGauge prometheus.Gauge
	readSemaphore   chan struct{}

	// lifetime ends when Run stops, and closes every connection.
	lifetime    context.Context
	endLifetime context.CancelFunc
	connections sync.WaitGroup

	mutex               sync.Mutex
	subscribersByUserID map[uuid.UUID]map[*subscriber]struct{}
}

// NewHub returns a Hub. It delivers new events while Run runs.
func NewHub(
	db *gorm.DB,
	databaseURL string,
	clock clock.Clock,
	sessions *auth.SessionService,
	logger *slog.Logger,
	connectionGauge prometheus.Gauge,
) *Hub {
	lifetime, endLifetime := context.WithCancel(context.Background())
	return &Hub{
		db:                  db,
		databaseURL:         databaseURL,
		clock:               clock,
		sessions:            sessions,
		logger:              logger,
		connectionGauge:     connectionGauge,
		readSemaphore:       make(chan struct{}, maxConcurrentReads),
		lifetime:            lifetime,
		endLifetime:         endLifetime,
		subscribersByUserID: map[uuid.UUID]map[*subscriber]struct{}{},
	}
}

// Run listens for notifications until ctx ends, then closes every connection and waits for them.
func (h *Hub) Run(ctx context.Context) {
	h.listenWithReconnect(ctx)
	h.mutex.Lock()
	h.endLifetime()
	h.mutex.Unlock()
	h.connections.Wait()
}

// AcceptConnection takes ownership of connection and returns at once, which
// releases the request's goroutine and buffers for the connection's lifetime.
func (h *Hub) AcceptConnection(connection *websocket.Conn) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.lifetime.Err() != nil {
		_ = connection.Close()
		return
	}
	h.connections.Go(func() {
		h.connectionGauge.Inc()
		defer h.connectionGauge.Dec()
		h.serveConnection(connection)
	})
}

func (h *Hub) addSubscriber(added *subscriber) (isAdded bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscribers := h.subscribersByUserID[added.userID]
	if len(subscribers) >= maxSubscribersPerUser {
		return false
	}
	if subscribers == nil {
		subscribers = map[*subscriber]struct{}{}
		h.subscribersByUserID[added.userID] = subscribers
	}
	subscribers[added] = struct{}{}
	return true
}

func (h *Hub) removeSubscriber(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	subscribers := h.subscribersByUserID[removed.userID]
	delete(subscribers, removed)
	if len(subscribers) == 0 {
		delete(h.subscribersByUserID, removed.userID)
	}
}

func (h *Hub) signalUser(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribersByUserID[userID] {
		subscriber.signalChange()
	}
}

func (h *Hub) signalAllUsers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribersByUserID {
		for subscriber := range subscribers {
			subscriber.signalChange()
		}
	}
}

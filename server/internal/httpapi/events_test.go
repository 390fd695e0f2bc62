package httpapi_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"jaeda/internal/apitest"
	"jaeda/internal/push"
)

func storeEvent(t *testing.T, server *apitest.Server, member *apitest.Client) (refID string) {
	t.Helper()
	id := uuid.New()
	require.NoError(t, push.StoreEvent(server.DB, server.Clock.Now(), member.User.ID, push.RedemptionUpdated, id))
	return id.String()
}

// openLiveStream returns a stream that has received one event, so its subscription is complete.
func openLiveStream(t *testing.T, server *apitest.Server, member *apitest.Client) (*apitest.EventStream, apitest.Event) {
	t.Helper()
	stream := member.SubscribeToEvents()
	storeEvent(t, server, member)
	event := stream.ReadEvent()
	require.Eventually(t, func() bool {
		var undeliveredCount int64
		err := server.DB.Table("events").Where("id = ? AND delivered_at IS NULL", event.ID).Count(&undeliveredCount).Error
		return err == nil && undeliveredCount == 0
	}, apitest.WaitTimeout, 5*time.Millisecond)
	return stream, event
}

func TestEventOfARolledBackTransactionIsNotDelivered(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	stream, _ := openLiveStream(t, server, member)

	require.Error(t, server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, push.StoreEvent(tx, server.Clock.Now(), member.User.ID, push.RedemptionUpdated, uuid.New()))
		return errors.New("rollback")
	}))
	committedRefID := storeEvent(t, server, member)

	assert.Equal(t, committedRefID, stream.ReadEvent().RefID)
}

func TestReconnectReplaysEverythingAfterLastEventIDInOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	_, received := openLiveStream(t, server, member)
	missedRefIDs := make([]string, 150)
	for index := range missedRefIDs {
		missedRefIDs[index] = storeEvent(t, server, member)
	}

	stream := server.OpenEventStream(apitest.JSON{"token": member.Token, "lastEventId": received.ID})

	for _, expectedRefID := range missedRefIDs {
		require.Equal(t, expectedRefID, stream.ReadEvent().RefID)
	}
}

func TestConnectionWithoutLastEventIDGetsOnlyUndeliveredEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	openLiveStream(t, server, member)
	server.Stop()
	undeliveredRefID := storeEvent(t, server, member)

	stream := server.StartInstance().OpenEventStream(apitest.JSON{"token": member.Token})

	assert.Equal(t, undeliveredRefID, stream.ReadEvent().RefID)
}

func TestEventsAreKeptForSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	_, expired := openLiveStream(t, server, member)
	server.Clock.Advance(time.Second)
	keptRefID := storeEvent(t, server, member)
	server.Clock.Advance(7*24*time.Hour - time.Second)

	server.RunJob("delete-old-events")

	assert.Equal(t, 1, server.CountRows("events"))
	stream := server.OpenEventStream(apitest.JSON{"token": member.Token, "lastEventId": expired.ID})
	assert.Equal(t, keptRefID, stream.ReadEvent().RefID)
}

func TestRetryJobDeliversAnEventWhoseNotificationWasLost(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	stream, _ := openLiveStream(t, server, member)
	refID := uuid.NewString()
	require.NoError(t, server.DB.Exec("INSERT INTO events (user_id, type, ref_id, created_at) VALUES (?, ?, ?, ?)",
		member.User.ID, push.RedemptionUpdated, refID, server.Clock.Now()).Error)

	server.RunJob("retry-undelivered-events")

	assert.Equal(t, refID, stream.ReadEvent().RefID)
}

func TestSignOutClosesOnlyThatSessionsConnectionsOnAnyInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.CreateMember()
	phoneStream, received := openLiveStream(t, server, phone)
	tabletStream := server.OpenEventStream(apitest.JSON{"token": server.SignIn(phone.User).Token, "lastEventId": received.ID})

	server.StartInstance().NewClient().WithToken(phone.Token).Delete("/auth/session").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 4401, phoneStream.ReadCloseCode())
	refID := storeEvent(t, server, phone)
	assert.Equal(t, refID, tabletStream.ReadEvent().RefID)
}

func TestInvalidFirstMessageClosesTheConnection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, 4401, server.OpenEventStream(apitest.JSON{"token": "malformed"}).ReadCloseCode())
	assert.Equal(t, 1008, server.OpenEventStream("not an object").ReadCloseCode())
	assert.Equal(t, 1009, server.OpenEventStream(apitest.JSON{"token": strings.Repeat("a", 2100)}).ReadCloseCode())
}

func TestMemberHasAtMostTwentyConnectionsPerInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	_, received := openLiveStream(t, server, member)
	storeEvent(t, server, member)
	for range 19 {
		server.OpenEventStream(apitest.JSON{"token": member.Token, "lastEventId": received.ID}).ReadEvent()
	}

	assert.Equal(t, websocket.CloseTryAgainLater, member.SubscribeToEvents().ReadCloseCode())
}

func TestEventsRouteRefusesAPlainRequest(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewClient().Get("/events").RequireError(http.StatusBadRequest, "request_invalid")
}

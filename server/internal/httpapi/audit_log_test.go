package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/audit"
	"jaeda/internal/httpapi"
)

func recordGiftWrites(t *testing.T, server *apitest.Server, operator *apitest.Client, giftNames ...string) {
	t.Helper()
	for _, name := range giftNames {
		target := audit.Target{ID: uuid.New(), NameKo: "선물", NameEn: name}
		require.NoError(t, audit.RecordWrite(server.DB, server.Clock.Now(), operator.User.ID, audit.GiftCreated, target))
	}
}

func listAuditTargetNames(operator *apitest.Client, query url.Values) (names []string, nextCursor *string) {
	page := apitest.Decode[httpapi.AuditEntryList](operator.Get("/operator/audit-log?" + query.Encode()))
	for _, entry := range page.Items {
		names = append(names, entry.TargetName.En)
	}
	return names, page.NextCursor
}

func TestAuditLogPagesNewestFirstThroughEqualTimes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateOperator()
	recordGiftWrites(t, server, operator, "first", "second", "third", "fourth")

	firstPage, cursor := listAuditTargetNames(operator, url.Values{"limit": {"2"}})
	require.NotNil(t, cursor)
	lastPage, cursor := listAuditTargetNames(operator, url.Values{"limit": {"2"}, "cursor": {*cursor}})

	assert.Equal(t, []string{"fourth", "third"}, firstPage)
	assert.Equal(t, []string{"second", "first"}, lastPage)
	assert.Nil(t, cursor)
}

func TestAuditLogSearchTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateOperator()
	recordGiftWrites(t, server, operator, "10% off", "a_b", `a\b`, "Coffee")

	for query, expectedNames := range map[string][]string{
		"%":           {"10% off"},
		"_":           {"a_b"},
		`\`:           {`a\b`},
		" COFFEE ":    {"Coffee"},
		"' OR 1=1 --": nil,
		"":            {"Coffee", `a\b`, "a_b", "10% off"},
	} {
		names, _ := listAuditTargetNames(operator, url.Values{"query": {query}})
		assert.Equal(t, expectedNames, names, query)
	}
}

func TestAuditEntryOutlivesItsOperatorWithoutTheEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, reader := server.CreateOperator(), server.CreateOperator()
	recordGiftWrites(t, server, author, "Coffee")
	entry := apitest.Decode[httpapi.AuditEntryList](reader.Get("/operator/audit-log")).Items[0]
	require.Equal(t, &author.User.Email, entry.OperatorEmail)

	author.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []httpapi.AuditEntry{{
		ID:         entry.ID,
		Action:     "gift.created",
		TargetID:   entry.TargetID,
		TargetName: httpapi.LocalizedText{Ko: "선물", En: "Coffee"},
		CreatedAt:  apitest.StartTime,
	}}, apitest.Decode[httpapi.AuditEntryList](reader.Get("/operator/audit-log")).Items)
}

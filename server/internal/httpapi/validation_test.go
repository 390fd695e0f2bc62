package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

// createClientForEveryRoute returns a client with an operator's token and a station's key.
func createClientForEveryRoute(server *apitest.Server) *apitest.Client {
	return server.CreateOperator().WithHeader("X-Station-Key", server.CreateStation().Key)
}

func TestEveryRouteRefusesAnUnusableBody(t *testing.T) {
	t.Parallel()
	client := createClientForEveryRoute(apitest.NewServer(t))
	bodiesByName := map[string]string{
		"empty":         ``,
		"null":          `null`,
		"array":         `[]`,
		"truncated":     `{"id":`,
		"two values":    `{} {}`,
		"deeply nested": `{"a":` + strings.Repeat("[", 30000) + strings.Repeat("]", 30000) + `}`,
		"escaped NUL":   `{"name":"a\u0000b"}`,
		"raw NUL":       "{\"name\":\"a\x00b\"}",
		"invalid UTF-8": "{\"name\":\"a\xffb\"}",
	}

	for _, route := range listContractRoutes() {
		if route.operation.RequestBody == nil {
			continue
		}
		for name, body := range bodiesByName {
			response := client.Send(route.method, route.path, "application/json", []byte(body))
			assert.Equal(t, "request_invalid", response.GetErrorCode(), "%s with body: %s", route, name)
		}
		for _, contentType := range []string{"", "text/plain", "application/json; charset", "multipart/form-data"} {
			response := client.Send(route.method, route.path, contentType, []byte(`{}`))
			assert.Equal(t, "request_invalid", response.GetErrorCode(), "%s with Content-Type %q", route, contentType)
		}
	}
}

func TestEveryRouteRefusesAnOversizedBody(t *testing.T) {
	t.Parallel()
	client := createClientForEveryRoute(apitest.NewServer(t))

	for _, route := range listContractRoutes() {
		if route.operation.RequestBody == nil {
			continue
		}
		maxBytes := 64 << 10
		if route.path == "/device-samples" {
			maxBytes = 2 << 20
		}
		// The server answers from Content-Length alone, so the client does not send the body.
		response := client.WithHeader("Expect", "100-continue").Send(route.method, route.path, "application/json", make([]byte, maxBytes+1))
		assert.Equal(t, "request_too_large", response.GetErrorCode(), route)
	}
}

func TestEveryRouteRefusesUnstorableTextInTheURL(t *testing.T) {
	t.Parallel()
	client := createClientForEveryRoute(apitest.NewServer(t))

	for _, route := range listContractRoutes() {
		for _, query := range []string{"?query=a%00b", "?query=a%FFb", "?query=%zz"} {
			assert.Equal(t, "request_invalid", client.SendJSON(route.method, route.path+query, nil).GetErrorCode(), "%s%s", route, query)
		}
	}
}

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	operator := apitest.NewServer(t).CreateOperator()

	for path, expectedField := range map[string]string{
		"/operator/audit-log?limit=0":                           "limit",
		"/operator/audit-log?limit=101":                         "limit",
		"/operator/audit-log?limit=ten":                         "limit",
		"/operator/audit-log?cursor=invalid":                    "cursor",
		"/operator/audit-log?query=" + strings.Repeat("a", 101): "query",
		"/redemptions/1%20OR%201=1":                             "id",
	} {
		assert.Equal(t, expectedField, operator.Get(path).RequireError(http.StatusBadRequest, "request_invalid").Field, path)
	}
}

func TestSchemaViolationNamesTheFieldAndValue(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	failure := member.Put("/me/profile", buildProfileBody(apitest.JSON{"heightCm": 250})).RequireError(http.StatusBadRequest, "request_invalid")

	assert.Equal(t, "heightCm: number must be at most 230, got 250", failure.Message)
}

func TestNestedFieldIsNamedByItsPath(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	response := member.Post("/measurement-sessions", apitest.JSON{
		"id": "00000000-0000-4000-8000-000000000000", "source": "manual", "measuredAt": apitest.StartTime,
		"items": []apitest.JSON{{"type": "weight", "value": 70, "unit": "kg"}, {"type": "height", "unit": "cm"}},
	})

	assert.Equal(t, "items[1].value", response.RequireError(http.StatusBadRequest, "request_invalid").Field)
}

func TestMemberNameInAnotherCaseCannotBypassTheSchema(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	body := json.RawMessage(`{"birthDate": "1990-06-15", "sex": "f", "language": "en", "heightCm": 160, "HEIGHTCM": 999}`)

	assert.Equal(t, new(160.0), apitest.Decode[httpapi.User](member.Put("/me/profile", body)).HeightCm)
}

func TestContentTypeIgnoresCase(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.Send(http.MethodPost, "/me/consents", "Application/JSON; Charset=UTF-8", []byte(`{"disclaimer": true, "healthData": true}`)).
		RequireStatus(http.StatusOK)
}

func TestEscapedBackslashBeforeU0000IsText(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	device := apitest.Decode[httpapi.Device](member.Post("/devices", apitest.JSON{"kind": "band", "bleId": "1", "name": `\u0000`}))

	assert.Equal(t, `\u0000`, device.Name)
}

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

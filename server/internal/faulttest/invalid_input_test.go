package faulttest

import (
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
)

const (
	maxJSONBodyBytes        = 64 << 10
	maxSampleBatchBodyBytes = 2 << 20
	// An idle process has about 20 MiB.
	maxMemoryBytes = 128 << 20
)

// startProcessForEveryRoute returns a client with an operator's token, and the key of a station.
func startProcessForEveryRoute(t *testing.T) (p *process, client *apitest.Client, stationKey string) {
	t.Helper()
	p = newDeployment(t).startProcess()
	stationKey = p.CreateStation().Key
	return p, p.CreateOperator().WithHeader("X-Station-Key", stationKey), stationKey
}

// assertMemoryStayedBounded reads the address space that the Go runtime has mapped, which never shrinks.
func (p *process) assertMemoryStayedBounded() {
	p.t.Helper()
	assert.Less(p.t, p.readMetric("go_memstats_sys_bytes"), float64(maxMemoryBytes))
}

// listRoutesWithValidQueries adds every required query parameter, so that only the body can be at fault.
func listRoutesWithValidQueries() []apitest.Route {
	routes := apitest.ListRoutes()
	for index := range routes {
		routes[index].Path += "?expires=1&signature=a&months=3&from=2027-01-01&to=2027-01-01"
	}
	return routes
}

func getMaxBodyBytes(route apitest.Route) int {
	if route.Operation.OperationID == "uploadDeviceSamples" {
		return maxSampleBatchBodyBytes
	}
	return maxJSONBodyBytes
}

// sendEndlessBody sends prefix and then filler without end, as a chunked body, and returns the status.
func (p *process) sendEndlessBody(route apitest.Route, headers, prefix, filler string) int {
	p.t.Helper()
	formatChunk := func(data string) string { return fmt.Sprintf("%x\r\n%s\r\n", len(data), data) }
	connection := p.sendRawText(fmt.Sprintf("%s HTTP/1.1\r\nHost: localhost\r\nTransfer-Encoding: chunked\r\n%s\r\n%s", route, headers, formatChunk(prefix)))
	defer connection.Close()
	go func() {
		chunk := formatChunk(strings.Repeat(filler, 4096))
		for err := error(nil); err == nil; {
			_, err = io.WriteString(connection, chunk)
		}
	}()
	return readStatus(p.t, connection)
}

func TestEveryRouteRefusesAMalformedBody(t *testing.T) {
	p, client, _ := startProcessForEveryRoute(t)
	bodiesByName := map[string]string{
		"truncated":      `{"id":`,
		"two values":     `{} {}`,
		"nested arrays":  `{"a":` + strings.Repeat("[", 30000) + strings.Repeat("]", 30000) + `}`,
		"nested objects": strings.Repeat(`{"":`, 12000) + "0" + strings.Repeat("}", 12000),
		"escaped NUL":    `{"name":"a\u0000b"}`,
		"raw NUL":        "{\"name\":\"a\x00b\"}",
		"invalid UTF-8":  "{\"name\":\"a\xffb\"}",
	}

	for _, route := range listRoutesWithValidQueries() {
		for name, body := range bodiesByName {
			response := client.Send(route.Method, route.Path, "application/json", []byte(body))
			assert.Equal(t, "request_invalid", response.GetErrorCode(), "%s with body: %s", route, name)
		}
	}
	p.assertMemoryStayedBounded()
}

func TestEveryRouteWithABodyRefusesAnotherShapeOrMediaType(t *testing.T) {
	p, client, _ := startProcessForEveryRoute(t)
	// Go's decoder refuses more than 10,000 levels, so this one reaches the schema.
	deepestArray := strings.Repeat("[", 9999) + strings.Repeat("]", 9999)

	for _, route := range listRoutesWithValidQueries() {
		if route.Operation.RequestBody == nil {
			continue
		}
		for _, body := range []string{``, `null`, `[]`, `1e999`, deepestArray} {
			response := client.Send(route.Method, route.Path, "application/json", []byte(body))
			assert.Equal(t, "request_invalid", response.GetErrorCode(), "%s with body %.10q", route, body)
		}
		for _, contentType := range []string{"", "text/plain", "application/json; charset", "multipart/form-data"} {
			response := client.Send(route.Method, route.Path, contentType, []byte(`{}`))
			assert.Equal(t, "request_invalid", response.GetErrorCode(), "%s with Content-Type %q", route, contentType)
		}
	}
	p.assertMemoryStayedBounded()
}

func TestEveryRouteRefusesAnOversizedBodyBeforeItIsSent(t *testing.T) {
	p, client, stationKey := startProcessForEveryRoute(t)

	for _, route := range listRoutesWithValidQueries() {
		connection := p.sendRawText(fmt.Sprintf("%s HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\nContent-Length: %d\r\n%s\r\n",
			route, getMaxBodyBytes(route)+1, formatHeaders(client, stationKey, "application/json")))

		assert.Equal(t, http.StatusRequestEntityTooLarge, readStatus(t, connection), route.String())
		assert.NoError(t, connection.Close())
	}
}

func TestEveryRouteRefusesAnEndlessBody(t *testing.T) {
	p, client, stationKey := startProcessForEveryRoute(t)

	for _, route := range listRoutesWithValidQueries() {
		status := p.sendEndlessBody(route, formatHeaders(client, stationKey, "application/json"), `{"a":"`, "x")
		assert.Equal(t, http.StatusRequestEntityTooLarge, status, route.String())
	}
	p.assertMemoryStayedBounded()
}

func TestUploadRefusesEachEndlessSectionOfAForm(t *testing.T) {
	p, client, stationKey := startProcessForEveryRoute(t)
	route := apitest.Route{Method: http.MethodPost, Path: "/station/upload"}
	headers := formatHeaders(client, stationKey, "multipart/form-data; boundary=b")

	for _, section := range []struct {
		name, prefix, filler string
		expectedStatus       int
	}{
		{"preamble", "x", strings.Repeat("x", 62) + "\r\n", 413},
		{"header value", "--b\r\nName: ", "x", 400},
		{"header list", "--b\r\n", "Name: x\r\n", 400},
		{"payload", "--b\r\nContent-Disposition: form-data; name=payload\r\n\r\n", "[", 413},
		{"file", "--b\r\nContent-Disposition: form-data; name=files; filename=a.pdf\r\n\r\n%PDF-", "x", 413},
	} {
		assert.Equal(t, section.expectedStatus, p.sendEndlessBody(route, headers, section.prefix, section.filler), section.name)
	}
	p.assertMemoryStayedBounded()
}

func TestConcurrentBatchesOfManySmallValuesAreRefusedInBoundedMemory(t *testing.T) {
	p, client, _ := startProcessForEveryRoute(t)
	// Decoded, each of these values takes over ten times its size as text.
	body := []byte(`{"samples":[` + strings.Repeat(`{"":0},`, (maxSampleBatchBodyBytes-20)/7) + `0]}`)

	responses := apitest.SendConcurrently(8, func(int) *apitest.Response {
		return client.Send(http.MethodPost, "/device-samples", "application/json", body)
	})

	assert.Equal(t, map[int]int{413: 8}, apitest.CountStatuses(responses))
	p.assertMemoryStayedBounded()
}

func TestEveryRouteRefusesUnstorableTextInTheURL(t *testing.T) {
	_, client, _ := startProcessForEveryRoute(t)

	for _, route := range apitest.ListRoutes() {
		for _, query := range []string{"?query=a%00b", "?query=a%FFb", "?query=%zz"} {
			assert.Equal(t, "request_invalid", client.SendJSON(route.Method, route.Path+query, nil).GetErrorCode(), "%s%s", route, query)
		}
	}
}

func TestEveryRouteHandlesInvalidUTF8InHeaders(t *testing.T) {
	_, client, _ := startProcessForEveryRoute(t)
	for _, name := range []string{"Authorization", "X-Station-Key", "X-Forwarded-For"} {
		client = client.WithHeader(name, "Bearer a\xffb")
	}

	for _, route := range apitest.ListRoutes() {
		assert.Less(t, client.SendJSON(route.Method, route.Path, nil).Status, http.StatusInternalServerError, route.String())
	}
	requestEmailCode(client).RequireStatus(http.StatusNoContent)
}

func formatHeaders(client *apitest.Client, stationKey, contentType string) string {
	return fmt.Sprintf("Authorization: Bearer %s\r\nX-Station-Key: %s\r\nContent-Type: %s\r\n", client.Token, stationKey, contentType)
}

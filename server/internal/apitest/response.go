package apitest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"jaeda/api"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// ErrorBody is the body of a refusal.
type ErrorBody struct {
	Code    string
	Message string
	Field   string
}

// RequireStatus ends the test unless the response has the expected status.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.1000s", r.Body)
	return r
}

// RequireError ends the test unless the response has the expected status and error code.
func (r *Response) RequireError(expectedStatus int, expectedCode string) ErrorBody {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var body ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code, "message: %s", body.Message)
	return body
}

// GetErrorCode returns the error code, or "" for a success.
func (r *Response) GetErrorCode() string {
	r.t.Helper()
	if r.Status < http.StatusBadRequest {
		return ""
	}
	var body ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body.Code
}

// Decode returns the JSON body of a response, which must be a success.
func Decode[T any](response *Response) T {
	response.t.Helper()
	require.Equal(response.t, 2, response.Status/100, "status %d, body: %.1000s", response.Status, response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// CountStatuses returns how many of responses have each status.
func CountStatuses(responses []*Response) map[int]int {
	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	return countByStatus
}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	return gorillamux.NewRouter(api.GetContract())
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := getContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		if response.Status == http.StatusNotFound || request.Method == http.MethodOptions {
			return nil
		}
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParameters},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.Contains(response.Header.Get("Content-Type"), "json") || response.Header.Get("Content-Encoding") != "",
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}

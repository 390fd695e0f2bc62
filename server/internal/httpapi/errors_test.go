package httpapi

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/api"
	"jaeda/internal/telemetry"
)

func requestThroughMiddleware(t *testing.T, handler gin.HandlerFunc) (status int, body string, readError error) {
	engine := gin.New()
	engine.GET("/", operationIndex{}.resolveOperation, observeRequests(slog.New(slog.DiscardHandler), telemetry.New(nil)), recoverPanic, handler)
	server := httptest.NewServer(engine)
	defer server.Close()

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL, nil)
	require.NoError(t, err)
	response, err := server.Client().Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	data, readError := io.ReadAll(response.Body)
	return response.StatusCode, string(data), readError
}

func TestStatusesCoverExactlyTheContractsErrorCodes(t *testing.T) {
	var mappedCodes []any
	for code := range statusByCode {
		mappedCodes = append(mappedCodes, string(code))
	}

	assert.ElementsMatch(t, api.GetContract().Components.Schemas["ErrorCode"].Value.Enum, mappedCodes)
}

func TestPanicBecomesAnInternalError(t *testing.T) {
	status, body, err := requestThroughMiddleware(t, func(*gin.Context) { panic("private detail") })

	require.NoError(t, err)
	assert.Equal(t, http.StatusInternalServerError, status)
	assert.JSONEq(t, `{"code": "internal_error", "message": "the request failed; header X-Request-Id identifies it in the log"}`, body)
}

func TestFailureAfterPartOfTheBodyBreaksTheResponse(t *testing.T) {
	_, _, err := requestThroughMiddleware(t, func(c *gin.Context) {
		_, err := io.Copy(c.Writer, io.MultiReader(strings.NewReader("first part"), iotest.ErrReader(assert.AnError)))
		c.Writer.Flush()
		writeError(c, err)
	})

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

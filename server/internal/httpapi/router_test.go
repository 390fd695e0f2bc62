package httpapi_test

import (
	"context"
	"io"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/api"
	"jaeda/internal/apitest"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	require.NoError(t, api.GetContract().Validate(t.Context()))
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	client.Get("/unknown").RequireError(http.StatusNotFound, "not_found")
	client.Get("/metrics").RequireError(http.StatusNotFound, "not_found")
	client.Delete("/healthz").RequireError(http.StatusNotFound, "not_found")
}

func TestMemberDataIsNotCached(t *testing.T) {
	t.Parallel()

	response := apitest.NewServer(t).CreateMember().Get("/me")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	assert.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"))
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	defaultServer := apitest.NewServer(t)
	configuredServer := defaultServer.StartInstance(apitest.Environment{"CORS_ORIGINS": "https://web.example.com"})
	getAllowedOrigin := func(server *apitest.Server, origin string) string {
		client := server.NewClient().WithHeader("Origin", origin).WithHeader("Access-Control-Request-Method", "DELETE")
		return client.SendJSON(http.MethodOptions, "/me", nil).Header.Get("Access-Control-Allow-Origin")
	}

	assert.Equal(t, "https://web.example.com", getAllowedOrigin(configuredServer, "https://web.example.com"))
	assert.Empty(t, getAllowedOrigin(configuredServer, "https://other.example.com"))
	assert.Empty(t, getAllowedOrigin(defaultServer, "https://web.example.com"))
}

func TestMetricsCountRequestsByOperation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewClient().Get("/me").RequireStatus(http.StatusUnauthorized)
	server.Stop()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, stop := context.WithCancel(t.Context())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.App.ServeMetrics(ctx, listener) }()

	request, err := http.NewRequestWithContext(ctx, http.MethodGet, "http://"+listener.Addr().String()+"/metrics", nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	stop()

	require.NoError(t, <-serveErrors)
	assert.Contains(t, string(body), `jaeda_http_request_duration_seconds_count{operation="getCurrentUser",status="401"} 1`)
	assert.Contains(t, string(body), "jaeda_open_websockets 0")
	assert.Contains(t, string(body), `go_sql_max_open_connections{db_name="jaeda"} 4`)
}

package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
)

func TestUnexpectedErrorIsLoggedButNotDisclosed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec("DROP TABLE passkeys").Error)

	response := server.CreateMember().Get("/me/passkeys")
	server.Stop()

	failure := response.RequireError(http.StatusInternalServerError, "internal_error")
	assert.Equal(t, "the request failed; header X-Request-Id identifies it in the log", failure.Message)
	assert.Regexp(t, "request_id="+response.Header.Get("X-Request-Id")+" .*passkeys.* does not exist", server.Log.String())
}

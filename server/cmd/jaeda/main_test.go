package main

import (
	"bufio"
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/account"
	"jaeda/internal/apitest"
	"jaeda/internal/database"
	"jaeda/internal/database/databasetest"
)

func executeCommand(ctx context.Context, output io.Writer, arguments ...string) error {
	root := newRootCommand()
	root.SetArgs(arguments)
	root.SetOut(output)
	root.SetErr(output)
	return root.ExecuteContext(ctx)
}

func setServeEnvironment(t *testing.T, databaseURL string) {
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("HTTP_ADDRESS", "127.0.0.1:0")
	t.Setenv("PUBLIC_URL", "https://jaeda.example.com")
	t.Setenv("SECRET_KEY", strings.Repeat("k", 32))
	t.Setenv("UPLOAD_DIRECTORY", t.TempDir())
	t.Setenv("SMTP_HOST", "127.0.0.1")
	t.Setenv("SMTP_FROM", "no-reply@example.com")
	t.Setenv("LOG_LEVEL", "info")
	defaultLogger := slog.Default()
	t.Cleanup(func() { slog.SetDefault(defaultLogger) })
}

func TestCommandsRefuseAnOutdatedSchemaUntilMigrated(t *testing.T) {
	setServeEnvironment(t, databasetest.CreateEmpty(t).DatabaseURL)

	require.ErrorIs(t, executeCommand(t.Context(), io.Discard, "serve"), database.ErrSchemaOutdated)
	require.ErrorIs(t, executeCommand(t.Context(), io.Discard, "grant-operator", "staff@example.com"), database.ErrSchemaOutdated)

	require.NoError(t, executeCommand(t.Context(), io.Discard, "migrate"))
	require.NoError(t, executeCommand(t.Context(), io.Discard, "grant-operator", "staff@example.com"))
}

func TestServeAnswersUntilItsContextEnds(t *testing.T) {
	setServeEnvironment(t, databasetest.Create(t).DatabaseURL)
	ctx, stop := context.WithCancel(t.Context())
	defer stop()
	logReader, logWriter := io.Pipe()
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- executeCommand(ctx, logWriter, "serve") }()

	var listening struct{ Address string }
	for logLines := bufio.NewScanner(logReader); listening.Address == "" && logLines.Scan(); {
		require.NoError(t, json.Unmarshal(logLines.Bytes(), &listening), logLines.Text())
	}
	require.NoError(t, logReader.Close())
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, "http://"+listening.Address+"/readyz", nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	stop()

	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}

func TestGrantAndRevokeSetTheRoleOfOneAccount(t *testing.T) {
	server := apitest.NewServer(t)
	t.Setenv("DATABASE_URL", server.Config.DatabaseURL)
	listRoles := func() (roles []string) {
		require.NoError(t, server.DB.Model(&account.User{}).Order("email").Pluck("email || ' ' || role", &roles).Error)
		return roles
	}
	server.CreateMember(func(user *account.User) { user.Email = "existing@example.com" })

	require.NoError(t, executeCommand(t.Context(), io.Discard, "grant-operator", "existing@example.com"))
	require.NoError(t, executeCommand(t.Context(), io.Discard, "grant-operator", " New@Example.com"))
	assert.Equal(t, []string{"existing@example.com operator", "new@example.com operator"}, listRoles())

	require.NoError(t, executeCommand(t.Context(), io.Discard, "revoke-operator", "new@example.com"))
	assert.Equal(t, []string{"existing@example.com operator", "new@example.com member"}, listRoles())
}

func TestRevokeNamesAnUnknownAccount(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.Create(t).DatabaseURL)

	err := executeCommand(t.Context(), io.Discard, "revoke-operator", "unknown@example.com")

	assert.EqualError(t, err, `not_found: no account has email "unknown@example.com"`)
}

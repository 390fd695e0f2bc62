package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
)

func newForwardedClient(server *apitest.Server, clientIP string) *apitest.Client {
	return server.NewClient().WithHeader("X-Forwarded-For", clientIP)
}

func TestEmailCodeLimitEndsAfterRetryAfter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		receiveEmailCode(server, testEmail)
	}

	server.Clock.Advance(5 * time.Minute)
	refusal := requestEmailCode(server.NewClient(), testEmail)
	refusal.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "600", refusal.Header.Get("Retry-After"))

	server.Clock.Advance(10 * time.Minute)
	requestEmailCode(server.NewClient(), testEmail).RequireStatus(http.StatusNoContent)
}

func TestThirtyCodesPerEmailAndDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	responses := apitest.SendConcurrently(31, func(index int) *apitest.Response {
		return requestEmailCode(newForwardedClient(server, fmt.Sprintf("192.0.2.%d", index)), testEmail)
	})

	assert.Equal(t, map[int]int{204: 30, 429: 1}, apitest.CountStatuses(responses))
}

func TestSixHundredCodesPerClientAndHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for index := range 600 {
		requestEmailCode(server.NewClient(), fmt.Sprintf("member%d@example.com", index)).RequireStatus(http.StatusNoContent)
	}

	requestEmailCode(server.NewClient(), testEmail).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestRefusedRequestsOfOneClientDoNotLockAnAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 35 {
		requestEmailCode(newForwardedClient(server, "192.0.2.1"), testEmail)
	}

	requestEmailCode(newForwardedClient(server, "192.0.2.2"), testEmail).RequireStatus(http.StatusNoContent)
}

func TestUntrustedProxyCannotNameTheClient(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Environment{"TRUSTED_PROXIES": "198.51.100.0/24"})

	responses := apitest.SendConcurrently(6, func(index int) *apitest.Response {
		return requestEmailCode(newForwardedClient(server, fmt.Sprintf("192.0.2.%d", index)), testEmail)
	})

	assert.Equal(t, map[int]int{204: 5, 429: 1}, apitest.CountStatuses(responses))
}

func TestAddressesOfOneIPv6NetworkShareALimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	responses := apitest.SendConcurrently(6, func(index int) *apitest.Response {
		return requestEmailCode(newForwardedClient(server, fmt.Sprintf("2001:db8::%d", index+1)), testEmail)
	})

	assert.Equal(t, map[int]int{204: 5, 429: 1}, apitest.CountStatuses(responses))
}

func TestCleanupJobsDeleteOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createRows := func(email string) {
		server.CreateMember()
		receiveEmailCode(server, email)
		server.NewClient().Post("/auth/passkeys/login/begin", nil).RequireStatus(http.StatusOK)
	}
	createRows("expired@example.com")
	server.Clock.Advance(90 * 24 * time.Hour)
	createRows("current@example.com")

	for _, testCase := range []struct {
		jobName, tableName string
		expectedRowCount   int
	}{
		{"delete-expired-auth-sessions", "auth_sessions", 1},
		{"delete-expired-email-codes", "email_codes", 1},
		{"delete-expired-passkey-challenges", "passkey_challenges", 1},
		{"delete-expired-rate-limit-counters", "rate_limit_counters", 4},
	} {
		server.RunJob(testCase.jobName)
		assert.Equal(t, testCase.expectedRowCount, server.CountRows(testCase.tableName), testCase.tableName)
	}
}

package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/account"
	"jaeda/internal/apitest"
)

// listRoutesNotRefusedWith calls every bearer route, each with a user of its own because some sign out.
func listRoutesNotRefusedWith(errorCode string, createClient func() *apitest.Client) []string {
	var routeNames []string
	for _, route := range apitest.ListRoutes() {
		if route.TakesBearerToken() && createClient().SendJSON(route.Method, route.Path, nil).GetErrorCode() != errorCode {
			routeNames = append(routeNames, route.String())
		}
	}
	return routeNames
}

func TestEveryOperatorRouteRefusesMembersAndAnonymousCallers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, operator := server.CreateMember(), server.CreateOperator()

	routeCount := 0
	for _, route := range apitest.ListRoutes() {
		if !strings.HasPrefix(route.Path, "/operator") {
			continue
		}
		routeCount++
		assert.Equal(t, "token_invalid", server.NewClient().SendJSON(route.Method, route.Path, nil).GetErrorCode(), route)
		assert.Equal(t, "operator_required", member.SendJSON(route.Method, route.Path, nil).GetErrorCode(), route)
		assert.Contains(t, []int{200, 400, 404}, operator.SendJSON(route.Method, route.Path, nil).Status, route)
	}
	assert.GreaterOrEqual(t, routeCount, 14)
}

func TestEveryBearerRouteRefusesAnonymousCallers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Empty(t, listRoutesNotRefusedWith("token_invalid", server.NewClient))
}

func TestOnlyFourRoutesPrecedeTheConsents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	routeNames := listRoutesNotRefusedWith("disclaimer_required", func() *apitest.Client {
		return server.CreateMember(removeConsents, removeProfile)
	})

	assert.ElementsMatch(t, []string{"GET /me", "DELETE /me", "DELETE /auth/session", "POST /me/consents"}, routeNames)
}

func TestOnlyFiveRoutesPrecedeTheProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	routeNames := listRoutesNotRefusedWith("profile_required", func() *apitest.Client { return server.CreateMember(removeProfile) })

	assert.ElementsMatch(t, []string{"GET /me", "DELETE /me", "DELETE /auth/session", "POST /me/consents", "PUT /me/profile"}, routeNames)
}

func TestRoleIsReadOnEachRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := server.CreateOperator()
	operator.Get("/operator/audit-log").RequireStatus(http.StatusOK)

	require.NoError(t, account.RevokeOperator(server.DB, operator.User.Email))

	operator.Get("/operator/audit-log").RequireError(http.StatusForbidden, "operator_required")
}

func TestSignOutRevokesOnlyItsOwnToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.CreateMember()
	tablet := server.SignIn(phone.User)

	phone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, "token_invalid")
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenExpiresAfterNinetyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()

	server.Clock.Advance(90*24*time.Hour - time.Second)
	member.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	member.Get("/me").RequireError(http.StatusUnauthorized, "token_invalid")
}

func TestTokenNeedsThisServersSignature(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	parsed, _, err := jwt.NewParser().ParseUnverified(server.CreateMember().Token, jwt.MapClaims{})
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, parsed.Claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	foreignToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, parsed.Claims).SignedString([]byte("another key"))
	require.NoError(t, err)

	for _, token := range []string{unsignedToken, foreignToken, "malformed", ""} {
		server.NewClient().WithToken(token).Get("/me").RequireError(http.StatusUnauthorized, "token_invalid")
	}
}

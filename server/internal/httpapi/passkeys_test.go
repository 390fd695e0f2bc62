package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/stretchr/testify/assert"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

var androidFingerprint = strings.Repeat("FB:", 31) + "FB"

func beginPasskeyRegistration(member *apitest.Client) httpapi.PasskeyOptions {
	return apitest.Decode[httpapi.PasskeyOptions](member.Post("/auth/passkeys/registration/begin", nil))
}

func registerPasskey(member *apitest.Client, authenticator *softwareAuthenticator) *apitest.Response {
	return member.Post("/auth/passkeys/registration/finish", authenticator.createCredential(beginPasskeyRegistration(member)))
}

func beginPasskeyLogin(server *apitest.Server) httpapi.PasskeyOptions {
	return apitest.Decode[httpapi.PasskeyOptions](server.NewClient().Post("/auth/passkeys/login/begin", nil))
}

func finishPasskeyLogin(server *apitest.Server, assertion apitest.JSON) *apitest.Response {
	return server.NewClient().Post("/auth/passkeys/login/finish", assertion)
}

func signInByPasskey(server *apitest.Server, authenticator *softwareAuthenticator) *apitest.Response {
	return finishPasskeyLogin(server, authenticator.createAssertion(beginPasskeyLogin(server)))
}

func createMemberWithPasskey(t *testing.T, server *apitest.Server) (*apitest.Client, *softwareAuthenticator) {
	member, authenticator := server.CreateMember(), newSoftwareAuthenticator(t, server.URL)
	registerPasskey(member, authenticator).RequireStatus(http.StatusCreated)
	return member, authenticator
}

func TestPasskeySignsItsOwnerInWithoutAnEmailAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, authenticator := createMemberWithPasskey(t, server)
	server.Clock.Advance(time.Hour)

	signIn := apitest.Decode[httpapi.SignIn](signInByPasskey(server, authenticator))

	assert.Equal(t, member.User.ID, signIn.User.ID)
	passkeys := apitest.Decode[httpapi.PasskeyList](server.NewClient().WithToken(signIn.Token).Get("/me/passkeys")).Items
	assert.Equal(t, []httpapi.Passkey{
		{ID: passkeys[0].ID, IsSynced: true, CreatedAt: apitest.StartTime, LastUsedAt: new(apitest.StartTime.Add(time.Hour))},
	}, passkeys)
}

func TestPasskeyAssertionWorksOnceAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	instances := []*apitest.Server{server, server.StartInstance()}
	_, authenticator := createMemberWithPasskey(t, server)
	assertion := authenticator.createAssertion(beginPasskeyLogin(server))

	responses := apitest.SendConcurrently(6, func(index int) *apitest.Response { return finishPasskeyLogin(instances[index%2], assertion) })

	assert.Equal(t, map[int]int{200: 1, 401: 5}, apitest.CountStatuses(responses))
}

func TestPasskeyChallengeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, authenticator := createMemberWithPasskey(t, server)
	assertion := authenticator.createAssertion(beginPasskeyLogin(server))

	server.Clock.Advance(5 * time.Minute)

	finishPasskeyLogin(server, assertion).RequireError(http.StatusUnauthorized, "passkey_invalid")
}

func TestInvalidPasskeyAssertionIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, other := createMemberWithPasskey(t, server)

	for name, modify := range map[string]func(*softwareAuthenticator){
		"another origin":       func(a *softwareAuthenticator) { a.origin = "https://other.example.com" },
		"another key":          func(a *softwareAuthenticator) { a.privateKey = other.privateKey },
		"another user handle":  func(a *softwareAuthenticator) { a.userHandle = other.userHandle },
		"unknown credential":   func(a *softwareAuthenticator) { a.credentialID = []byte("unknown") },
		"no user verification": func(a *softwareAuthenticator) { a.flags &^= protocol.FlagUserVerified },
	} {
		_, authenticator := createMemberWithPasskey(t, server)
		modify(authenticator)
		assert.Equal(t, "passkey_invalid", signInByPasskey(server, authenticator).GetErrorCode(), name)
	}
}

func TestMalformedPasskeyCredentialIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, authenticator := createMemberWithPasskey(t, server)
	options := beginPasskeyLogin(server)
	options.PublicKey["challenge"] = "\x00"

	finishPasskeyLogin(server, authenticator.createAssertion(options)).RequireError(http.StatusUnauthorized, "passkey_invalid")
	finishPasskeyLogin(server, apitest.JSON{}).RequireError(http.StatusUnauthorized, "passkey_invalid")
	member.Post("/auth/passkeys/registration/finish", apitest.JSON{}).RequireError(http.StatusUnauthorized, "passkey_invalid")
}

func TestPasskeySignatureCounterMustIncrease(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, authenticator := createMemberWithPasskey(t, server)
	authenticator.signatureCount = 7

	signInByPasskey(server, authenticator).RequireStatus(http.StatusOK)
	signInByPasskey(server, authenticator).RequireError(http.StatusUnauthorized, "passkey_invalid")
}

func TestRegistrationChallengeBelongsToOneMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	credential := newSoftwareAuthenticator(t, server.URL).createCredential(beginPasskeyRegistration(server.CreateMember()))

	server.CreateMember().Post("/auth/passkeys/registration/finish", credential).RequireError(http.StatusUnauthorized, "passkey_invalid")
}

func TestRegisteredPasskeyIsExcludedAndRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, authenticator := createMemberWithPasskey(t, server)

	assert.Equal(t, []any{apitest.JSON{"type": "public-key", "id": encodeBase64URL(authenticator.credentialID)}},
		beginPasskeyRegistration(member).PublicKey["excludeCredentials"])
	registerPasskey(server.CreateMember(), authenticator).RequireError(http.StatusUnauthorized, "passkey_invalid")
}

func TestAccountHasAtMostTwentyPasskeys(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.CreateMember()
	for range 20 {
		registerPasskey(member, newSoftwareAuthenticator(t, server.URL)).RequireStatus(http.StatusCreated)
	}

	member.Post("/auth/passkeys/registration/begin", nil).RequireError(http.StatusUnprocessableEntity, "value_out_of_range")
}

func TestOnlyItsOwnerRemovesAPasskey(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, authenticator := createMemberWithPasskey(t, server)
	path := "/me/passkeys/" + apitest.Decode[httpapi.PasskeyList](member.Get("/me/passkeys")).Items[0].ID.String()

	server.CreateMember().Delete(path).RequireError(http.StatusNotFound, "not_found")
	member.Delete(path).RequireStatus(http.StatusNoContent)

	signInByPasskey(server, authenticator).RequireError(http.StatusUnauthorized, "passkey_invalid")
}

func TestPasskeysWorkFromEachConfiguredOrigin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Environment{
		"PUBLIC_URL":                       "https://jaeda.example.com:8443",
		"PASSKEY_ORIGINS":                  "https://web.jaeda.example.com",
		"ANDROID_CERTIFICATE_FINGERPRINTS": androidFingerprint,
	})

	for _, origin := range []string{
		"https://jaeda.example.com",
		"https://web.jaeda.example.com",
		"android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s",
	} {
		authenticator := newSoftwareAuthenticator(t, origin)
		registerPasskey(server.CreateMember(), authenticator).RequireStatus(http.StatusCreated)
		signInByPasskey(server, authenticator).RequireStatus(http.StatusOK)
	}
}

func TestPasskeysAreUnavailableWhenPublicURLIsAnIPAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.Environment{"PUBLIC_URL": "http://127.0.0.1:8080"})

	server.NewClient().Post("/auth/passkeys/login/begin", nil).RequireError(http.StatusServiceUnavailable, "service_unavailable")
}

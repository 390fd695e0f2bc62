package httpapi_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
	"jaeda/internal/mailer"
)

const (
	testEmail = "member@example.com"
	// wrongEmailCode has seven digits, so it never equals a random code.
	wrongEmailCode = "0000000"
)

var emailCodePattern = regexp.MustCompile(`\b\d{6}\b`)

func requestEmailCode(client *apitest.Client, email string) *apitest.Response {
	return client.Post("/auth/email-codes", apitest.JSON{"email": email, "language": "en"})
}

func receiveEmailCode(server *apitest.Server, email string) string {
	requestEmailCode(server.NewClient(), email).RequireStatus(http.StatusNoContent)
	messages := server.Mailbox.ListMessages()
	return emailCodePattern.FindString(messages[len(messages)-1].Text)
}

func verifyEmailCode(server *apitest.Server, email, code string) *apitest.Response {
	return server.NewClient().Post("/auth/email-codes/verify", apitest.JSON{"email": email, "code": code})
}

func signInByEmail(server *apitest.Server, email string) httpapi.SignIn {
	return apitest.Decode[httpapi.SignIn](verifyEmailCode(server, email, receiveEmailCode(server, email)))
}

func TestFirstVerifiedCodeCreatesAnEmptyMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveEmailCode(server, testEmail)
	require.Equal(t, 0, server.CountRows("users"))

	signIn := apitest.Decode[httpapi.SignIn](verifyEmailCode(server, testEmail, code))

	assert.Regexp(t, `^\d{8}$`, signIn.User.MemberNo)
	assert.Equal(t, httpapi.User{
		ID:        signIn.User.ID,
		MemberNo:  signIn.User.MemberNo,
		Email:     "member@example.com",
		Role:      "member",
		Language:  "en",
		TimeZone:  "Asia/Seoul",
		CreatedAt: apitest.StartTime,
	}, apitest.Decode[httpapi.User](server.NewClient().WithToken(signIn.Token).Get("/me")))
}

func TestEmailIsTrimmedAndLowercased(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	first := signInByEmail(server, "  Member@Example.COM ")
	second := signInByEmail(server, "member@example.com")

	assert.Equal(t, first.User.ID, second.User.ID)
	assert.Equal(t, "member@example.com", server.Mailbox.ListMessages()[0].To)
}

func TestAnythingButOneBareAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, email := range []string{
		"member", "@example.com", "a b@example.com", "Name <a@example.com>",
		"a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com",
	} {
		failure := requestEmailCode(server.NewClient(), email).RequireError(http.StatusBadRequest, "request_invalid")
		assert.Equal(t, "email", failure.Field)
	}
	assert.Empty(t, server.Mailbox.ListMessages())
}

func TestCodeMessageIsInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for index, testCase := range []struct{ language, subjectPattern, expirySentence string }{
		{"ko", `^재다 인증 코드 \d{6}$`, "코드는 10분 동안 한 번만 쓸 수 있어요."},
		{"en", `^\d{6} is your Jaeda sign-in code$`, "It works once and expires in 10 minutes."},
	} {
		server.NewClient().Post("/auth/email-codes", apitest.JSON{"email": testEmail, "language": testCase.language}).
			RequireStatus(http.StatusNoContent)

		message := server.Mailbox.ListMessages()[index]
		assert.Regexp(t, testCase.subjectPattern, message.Subject)
		for _, body := range []string{message.Text, message.HTML} {
			assert.Contains(t, body, emailCodePattern.FindString(message.Subject))
			assert.Contains(t, body, testCase.expirySentence)
		}
	}
}

func TestEmailCodeWorksOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveEmailCode(server, testEmail)

	responses := apitest.SendConcurrently(10, func(int) *apitest.Response { return verifyEmailCode(server, testEmail, code) })

	assert.Equal(t, map[int]int{200: 1, 401: 9}, apitest.CountStatuses(responses))
}

func TestEmailCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstCode, secondCode := receiveEmailCode(server, "first@example.com"), receiveEmailCode(server, "second@example.com")

	server.Clock.Advance(10*time.Minute - time.Second)
	verifyEmailCode(server, "first@example.com", firstCode).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	verifyEmailCode(server, "second@example.com", secondCode).RequireError(http.StatusUnauthorized, "email_code_invalid")
}

func TestNewerEmailCodeReplacesTheOlder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	olderCode, newerCode := receiveEmailCode(server, testEmail), receiveEmailCode(server, testEmail)

	verifyEmailCode(server, testEmail, olderCode).RequireError(http.StatusUnauthorized, "email_code_invalid")
	verifyEmailCode(server, testEmail, newerCode).RequireStatus(http.StatusOK)
}

func TestEmailCodeBelongsToOneAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveEmailCode(server, testEmail)

	verifyEmailCode(server, "other@example.com", code).RequireError(http.StatusUnauthorized, "email_code_invalid")
}

func TestFifthConcurrentWrongAttemptInvalidatesTheCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, testCase := range []struct{ attemptCount, expectedStatus int }{{5, 401}, {4, 200}} {
		code := receiveEmailCode(server, testEmail)
		apitest.SendConcurrently(testCase.attemptCount, func(int) *apitest.Response {
			return verifyEmailCode(server, testEmail, wrongEmailCode)
		})
		verifyEmailCode(server, testEmail, code).RequireStatus(testCase.expectedStatus)
	}
}

func TestRejectedRecipientIsReportedOnTheEmailField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Mailbox.SetSendError(mailer.ErrRecipientRejected)

	failure := requestEmailCode(server.NewClient(), testEmail).RequireError(http.StatusBadRequest, "request_invalid")

	assert.Equal(t, "email", failure.Field)
}

func TestSignInLogsNoEmailOrToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	signIn := signInByEmail(server, testEmail)
	server.NewClient().WithToken(signIn.Token).Get("/me").RequireStatus(http.StatusOK)
	requestEmailCode(server.NewClient(), "a b@example.com").RequireStatus(http.StatusBadRequest)
	server.Stop()

	assert.Contains(t, server.Log.String(), "operation=verifyEmailCode status=200")
	assert.NotContains(t, server.Log.String(), "example.com")
	assert.NotContains(t, server.Log.String(), signIn.Token)
}

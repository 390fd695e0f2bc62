package mailer_test

import (
	"context"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/config"
	"jaeda/internal/mailer"
	"jaeda/internal/mailer/mailertest"
)

var testMessage = mailer.Message{To: "member@example.com", Subject: "Code", Text: "plain body", HTML: "<p>html body</p>"}

func sendTestMessage(ctx context.Context, cfg config.SMTP) error {
	return mailer.NewSMTPSender(cfg, time.Hour).Send(ctx, testMessage)
}

func TestMessageHasATextAndAnHTMLPart(t *testing.T) {
	server := mailertest.NewServer(t, mailertest.Options{})

	require.NoError(t, sendTestMessage(t.Context(), server.Config))

	require.Len(t, server.ListMessages(), 1)
	for _, expected := range []string{"To: <member@example.com>", "Subject: Code", "multipart/alternative", "plain body", "<p>html body</p>"} {
		assert.Contains(t, server.ListMessages()[0].Data, expected)
	}
}

func TestErrorDoesNotNameTheRecipient(t *testing.T) {
	for replyCode, expectedError := range map[int]string{
		550: "the mail server rejected the recipient with SMTP code 550",
		451: "sending SMTP RCPT TO command failed with SMTP code 451",
	} {
		server := mailertest.NewServer(t, mailertest.Options{CheckRecipient: func() error {
			return &smtp.SMTPError{Code: replyCode, Message: "member@example.com is refused"}
		}})

		assert.EqualError(t, sendTestMessage(t.Context(), server.Config), expectedError)
	}
}

func TestCancellationEndsASendWhoseServerHangsInMidSession(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	server := mailertest.NewServer(t, mailertest.Options{CheckRecipient: func() error {
		cancel()
		<-t.Context().Done()
		return nil
	}})

	assert.ErrorIs(t, sendTestMessage(ctx, server.Config), context.Canceled)
}

func TestTimeoutEndsASendWhoseServerHangs(t *testing.T) {
	server := mailertest.NewServer(t, mailertest.Options{CheckRecipient: func() error {
		<-t.Context().Done()
		return nil
	}})

	assert.Error(t, mailer.NewSMTPSender(server.Config, 300*time.Millisecond).Send(t.Context(), testMessage))
}

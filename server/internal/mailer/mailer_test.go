package mailer_test

import (
	"net"
	"net/textproto"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/config"
	"jaeda/internal/mailer"
)

var testMessage = mailer.Message{To: "member@example.com", Subject: "Code", Text: "plain body", HTML: "<p>html body</p>"}

// startSMTPServer serves one connection with handleSession.
func startSMTPServer(t *testing.T, handleSession func(*textproto.Conn)) config.SMTP {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		if connection, err := listener.Accept(); err == nil {
			defer connection.Close()
			handleSession(textproto.NewConn(connection))
		}
	}()
	return config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Jaeda <no-reply@example.com>", TLS: "none"}
}

// answerCommands accepts every command except RCPT, which gets recipientReply.
func answerCommands(recipientReply string, receivedMessages chan<- string) func(*textproto.Conn) {
	return func(connection *textproto.Conn) {
		for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
			line, err := connection.ReadLine()
			if err != nil {
				return
			}
			switch command, _, _ := strings.Cut(line, " "); command {
			case "EHLO":
				reply = "250-localhost\r\n250 8BITMIME"
			case "RCPT":
				reply = recipientReply
			case "DATA":
				_ = connection.PrintfLine("354 continue")
				message, _ := connection.ReadDotBytes()
				receivedMessages <- string(message)
				reply = "250 queued"
			case "QUIT":
				reply = "221 closing"
			default:
				reply = "250 ok"
			}
		}
	}
}

func TestMessageHasATextAndAnHTMLPart(t *testing.T) {
	receivedMessages := make(chan string, 1)
	cfg := startSMTPServer(t, answerCommands("250 ok", receivedMessages))

	require.NoError(t, mailer.NewSMTPSender(cfg, time.Minute).Send(t.Context(), testMessage))

	message := <-receivedMessages
	for _, expected := range []string{"To: <member@example.com>", "Subject: Code", "multipart/alternative", "plain body", "<p>html body</p>"} {
		assert.Contains(t, message, expected)
	}
}

func TestStartTLSIsMandatory(t *testing.T) {
	receivedMessages := make(chan string, 1)
	cfg := startSMTPServer(t, answerCommands("250 ok", receivedMessages))
	cfg.TLS = "starttls"

	require.ErrorContains(t, mailer.NewSMTPSender(cfg, time.Minute).Send(t.Context(), testMessage), "STARTTLS")
	assert.Empty(t, receivedMessages)
}

func TestErrorDoesNotNameTheRecipient(t *testing.T) {
	for recipientReply, expectedError := range map[string]string{
		"550 member@example.com is unknown": "the mail server rejected the recipient with SMTP code 550",
		"451 member@example.com is delayed": "sending SMTP RCPT TO command failed with SMTP code 451",
	} {
		cfg := startSMTPServer(t, answerCommands(recipientReply, nil))

		assert.EqualError(t, mailer.NewSMTPSender(cfg, time.Minute).Send(t.Context(), testMessage), expectedError)
	}
}

func TestServerThatNeverAnswersTimesOut(t *testing.T) {
	cfg := startSMTPServer(t, func(*textproto.Conn) { <-t.Context().Done() })

	assert.ErrorIs(t, mailer.NewSMTPSender(cfg, 300*time.Millisecond).Send(t.Context(), testMessage), os.ErrDeadlineExceeded)
}

// Package mailer sends email over SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"

	"jaeda/internal/config"
)

// Message is an email with a plain text and an HTML body.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers messages. Its errors never contain the recipient, so they may be logged.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// ErrRecipientRejected means that the mail server permanently refused the address.
var ErrRecipientRejected = errors.New("the mail server rejected the recipient")

// SMTPSender is the Sender that uses the configured mail server.
type SMTPSender struct {
	config  config.SMTP
	timeout time.Duration
}

// NewSMTPSender returns a sender that abandons a message after timeout.
func NewSMTPSender(cfg config.SMTP, timeout time.Duration) *SMTPSender {
	return &SMTPSender{config: cfg, timeout: timeout}
}

// Send delivers message on a connection of its own.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := email.From(s.config.From); err != nil {
		return fmt.Errorf("set SMTP_FROM: %w", err)
	}
	if email.To(message.To) != nil {
		return ErrRecipientRejected
	}
	email.Subject(message.Subject)
	email.SetBodyString(mail.TypeTextPlain, message.Text)
	email.AddAlternativeString(mail.TypeTextHTML, message.HTML)

	client, err := mail.NewClient(s.config.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("configure the SMTP client: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	// go-mail obeys ctx only while it dials, and then renews its timeout at several steps.
	// An abandoned session ends by that timeout.
	sendErrors := make(chan error, 1)
	go func() { sendErrors <- client.DialAndSendWithContext(ctx, email) }()
	select {
	case <-ctx.Done():
		return fmt.Errorf("wait for the mail server: %w", ctx.Err())
	case err := <-sendErrors:
		return redactRecipient(err)
	}
}

func (s *SMTPSender) buildClientOptions() []mail.Option {
	options := []mail.Option{mail.WithPort(s.config.Port), mail.WithTimeout(s.timeout)}
	switch s.config.TLS {
	case config.SMTPImplicitTLS:
		options = append(options, mail.WithSSL())
	case config.SMTPNoTLS:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	}
	if s.config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(s.config.Username),
			mail.WithPassword(s.config.Password))
	}
	return options
}

// redactRecipient replaces a SendError, whose text lists the recipients and the server's reply.
func redactRecipient(err error) error {
	sendError, ok := errors.AsType[*mail.SendError](err)
	if !ok {
		return err
	}
	if sendError.Reason == mail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
		return fmt.Errorf("%w with SMTP code %d", ErrRecipientRejected, sendError.ErrorCode())
	}
	return fmt.Errorf("%s failed with SMTP code %d", sendError.Reason, sendError.ErrorCode())
}

// Package mailertest runs an SMTP server on loopback for a test.
package mailertest

import (
	"crypto/tls"
	"io"
	"log"
	"net"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"jaeda/internal/config"
)

// Options describe what the server offers and requires. The zero value accepts any message in plain text.
type Options struct {
	// TLSConfig enables STARTTLS, or TLS from the first byte when HasImplicitTLS is set.
	TLSConfig      *tls.Config
	HasImplicitTLS bool
	// A Username makes AUTH PLAIN mandatory.
	Username, Password string
	// CheckRecipient answers the RCPT command.
	CheckRecipient func() error
}

// Message is an accepted email.
type Message struct {
	Data        string
	IsEncrypted bool
}

// Server keeps the messages that it accepts.
type Server struct {
	// Config reaches the server without TLS or credentials.
	Config config.SMTP

	options  Options
	mutex    sync.Mutex
	messages []Message
}

// NewServer starts a server that stops when the test ends.
func NewServer(t *testing.T, options Options) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{options: options, Config: config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Jaeda <no-reply@example.com>", TLS: config.SMTPNoTLS,
	}}
	if options.HasImplicitTLS {
		listener = tls.NewListener(listener, options.TLSConfig)
	}

	smtpServer := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &session{server: server, connection: connection}, nil
	}))
	smtpServer.TLSConfig = options.TLSConfig
	// Keeping the password off a plain connection is the client's duty, which tests must be able to check.
	smtpServer.AllowInsecureAuth = true
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

// ListMessages returns the accepted messages, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// session implements smtp.AuthSession.
type session struct {
	server          *Server
	connection      *smtp.Conn
	isAuthenticated bool
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != s.server.options.Username || password != s.server.options.Password {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.server.options.Username != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(string, *smtp.RcptOptions) error {
	if s.server.options.CheckRecipient == nil {
		return nil
	}
	return s.server.options.CheckRecipient()
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	_, isEncrypted := s.connection.TLSConnectionState()
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, Message{Data: string(data), IsEncrypted: isEncrypted})
	return nil
}

func (s *session) Reset() {}

func (s *session) Logout() error { return nil }

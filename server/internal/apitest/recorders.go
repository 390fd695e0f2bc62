package apitest

import (
	"context"
	"io"
	"slices"
	"strings"
	"sync"

	"jaeda/internal/mailer"
)

// Mailbox is a mailer.Sender that keeps the messages.
type Mailbox struct {
	mutex     sync.Mutex
	messages  []mailer.Message
	sendError error
}

// Send keeps message, or fails with the error given to SetSendError.
func (m *Mailbox) Send(_ context.Context, message mailer.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendError == nil {
		m.messages = append(m.messages, message)
	}
	return m.sendError
}

// SetSendError makes Send fail with err, or succeed again when err is nil.
func (m *Mailbox) SetSendError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendError = err
}

// ListMessages returns the sent messages, oldest first.
func (m *Mailbox) ListMessages() []mailer.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages)
}

// Log keeps an instance's log and copies it to the test's output.
type Log struct {
	mutex  sync.Mutex
	text   strings.Builder
	output io.Writer
}

func (l *Log) Write(line []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.text.Write(line)
	return l.output.Write(line)
}

func (l *Log) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.text.String()
}

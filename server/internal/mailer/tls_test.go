// This setting makes the roots of x509.SetFallbackRoots replace the operating system's.
//go:debug x509usefallbackroots=1

package mailer_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/config"
	"jaeda/internal/mailer/mailertest"
)

// getTrustedTLSConfig borrows the certificate of httptest, which names 127.0.0.1 but not localhost.
var getTrustedTLSConfig = sync.OnceValue(func() *tls.Config {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	x509.SetFallbackRoots(roots)
	return &tls.Config{Certificates: server.TLS.Certificates}
})

// startServerWithLogin returns a server and the settings that reach it with SMTP_TLS=tlsMode.
func startServerWithLogin(t *testing.T, tlsMode string) (*mailertest.Server, config.SMTP) {
	server := mailertest.NewServer(t, mailertest.Options{
		TLSConfig: getTrustedTLSConfig(), HasImplicitTLS: tlsMode == "tls", Username: "jaeda", Password: "correct-password",
	})
	cfg := server.Config
	cfg.TLS, cfg.Username, cfg.Password = tlsMode, "jaeda", "correct-password"
	return server, cfg
}

func TestMessageIsSentEncryptedAfterALogin(t *testing.T) {
	for _, tlsMode := range []string{"starttls", "tls"} {
		server, cfg := startServerWithLogin(t, tlsMode)

		require.NoError(t, sendTestMessage(t.Context(), cfg), tlsMode)

		require.Len(t, server.ListMessages(), 1, tlsMode)
		assert.True(t, server.ListMessages()[0].IsEncrypted, tlsMode)
	}
}

func TestCertificateForAnotherHostIsRefused(t *testing.T) {
	for _, tlsMode := range []string{"starttls", "tls"} {
		_, cfg := startServerWithLogin(t, tlsMode)
		cfg.Host = "localhost"

		assert.ErrorAs(t, sendTestMessage(t.Context(), cfg), &x509.HostnameError{}, tlsMode)
	}
}

func TestRefusedLoginIsReportedWithoutThePassword(t *testing.T) {
	_, cfg := startServerWithLogin(t, "starttls")
	cfg.Password = "wrong-password"

	err := sendTestMessage(t.Context(), cfg)

	require.ErrorContains(t, err, "SMTP AUTH failed: 535")
	assert.NotContains(t, err.Error(), "wrong-password")
}

func TestPasswordIsNotSentWithoutTLS(t *testing.T) {
	server, cfg := startServerWithLogin(t, "none")

	require.ErrorContains(t, sendTestMessage(t.Context(), cfg), "authentication mechanism")
	assert.Empty(t, server.ListMessages())
}

func TestStartTLSIsMandatory(t *testing.T) {
	server := mailertest.NewServer(t, mailertest.Options{})
	cfg := server.Config
	cfg.TLS = "starttls"

	require.ErrorContains(t, sendTestMessage(t.Context(), cfg), "STARTTLS")
	assert.Empty(t, server.ListMessages())
}

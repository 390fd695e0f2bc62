package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/config"
)

func buildRequiredEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":     "postgres://127.0.0.1/jaeda",
		"PUBLIC_URL":       "https://jaeda.example.com/",
		"SECRET_KEY":       "0123456789abcdef0123456789abcdef",
		"UPLOAD_DIRECTORY": "/var/lib/jaeda",
		"SMTP_HOST":        "smtp.example.com",
		"SMTP_FROM":        "Jaeda <no-reply@example.com>",
	}
}

func TestDefaultsAreSafe(t *testing.T) {
	cfg, err := config.Load(buildRequiredEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", cfg.HTTPAddress)
	assert.Equal(t, "starttls", cfg.SMTP.TLS)
	assert.Equal(t, []string{"127.0.0.0/8", "::1"}, cfg.TrustedProxies)
	assert.Empty(t, cfg.CORSOrigins)
	assert.Empty(t, cfg.MetricsAddress)
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	cfg, err := config.Load(buildRequiredEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "https://jaeda.example.com", cfg.PublicURL)
}

func TestEveryMissingVariableIsNamed(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for variable := range buildRequiredEnvironment() {
		assert.ErrorContains(t, err, variable)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for variable, value := range map[string]string{
		"PUBLIC_URL":                       "jaeda.example.com",
		"SMTP_TLS":                         "optional",
		"SMTP_FROM":                        "Jaeda",
		"SMTP_PORT":                        "70000",
		"DATABASE_POOL_SIZE":               "0",
		"CORS_ORIGINS":                     "*",
		"PASSKEY_ORIGINS":                  "web.example.com",
		"REQUEST_TIMEOUT":                  "0s",
		"ANDROID_CERTIFICATE_FINGERPRINTS": "AB:CD",
	} {
		environment := buildRequiredEnvironment()
		environment[variable] = value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, variable)
	}
}

func TestShortSecretKeyIsRefusedWithoutPrintingIt(t *testing.T) {
	environment := buildRequiredEnvironment()
	environment["SECRET_KEY"] = "0123456789abcdef0123456789abcde"

	_, err := config.Load(environment)

	assert.EqualError(t, err, "SECRET_KEY must have at least 32 bytes, got 31")
}

// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"math"
	"net/mail"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretKeyBytes = 32

// Database is the part of the configuration that every command needs.
type Database struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

// Config is the configuration of `jaeda serve`.
type Config struct {
	Database
	HTTPAddress     string     `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress  string     `env:"METRICS_ADDRESS"`
	PublicURL       string     `env:"PUBLIC_URL,notEmpty"`
	SecretKey       string     `env:"SECRET_KEY,notEmpty"`
	UploadDirectory string     `env:"UPLOAD_DIRECTORY,notEmpty"`
	CORSOrigins     []string   `env:"CORS_ORIGINS"`
	TrustedProxies  []string   `env:"TRUSTED_PROXIES" envDefault:"127.0.0.0/8,::1"`
	LogLevel        slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// RequestTimeout is shorter than the 15 s after which the app gives up.
	RequestTimeout time.Duration `env:"REQUEST_TIMEOUT" envDefault:"12s"`
	// TransferTimeout replaces RequestTimeout when files are uploaded or downloaded.
	TransferTimeout time.Duration `env:"TRANSFER_TIMEOUT" envDefault:"2m"`
	SMTP            SMTP          `envPrefix:"SMTP_"`
	Passkeys        Passkeys
}

// The values of SMTP_TLS.
const (
	SMTPStartTLS    = "starttls"
	SMTPImplicitTLS = "tls"
	SMTPNoTLS       = "none"
)

// SMTP describes the mail server that sends sign-in codes.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	From     string `env:"FROM,notEmpty"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	TLS      string `env:"TLS" envDefault:"starttls"`
}

// Passkeys names the clients, besides PUBLIC_URL itself, that may use this server's passkeys.
type Passkeys struct {
	// Origins are web origins on PUBLIC_URL's host or its subdomains.
	Origins []string `env:"PASSKEY_ORIGINS"`
	// AppleAppIDs have the form TEAMID.bundle.identifier.
	AppleAppIDs         []string                 `env:"APPLE_APP_IDS"`
	AndroidPackageName  string                   `env:"ANDROID_PACKAGE_NAME" envDefault:"com.jaeda.app"`
	AndroidFingerprints []CertificateFingerprint `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
}

// LoadDatabase reads the database settings from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	database, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, err
	}
	return database, database.validate()
}

// Load reads the whole configuration from environment and reports every invalid variable.
func Load(environment map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	cfg.PublicURL = strings.TrimRight(cfg.PublicURL, "/")
	return cfg, cfg.validate()
}

func (d Database) validate() error {
	// goose holds one connection for its lock while it reads the version on another.
	if d.DatabasePoolSize < 2 {
		return fmt.Errorf("DATABASE_POOL_SIZE must be at least 2, got %d", d.DatabasePoolSize)
	}
	return nil
}

func (c Config) validate() error {
	errs := []error{c.Database.validate(), c.SMTP.validate(), validateURL("PUBLIC_URL", c.PublicURL)}
	if len(c.SecretKey) < minSecretKeyBytes {
		errs = append(errs, fmt.Errorf("SECRET_KEY must have at least %d bytes, got %d", minSecretKeyBytes, len(c.SecretKey)))
	}
	for _, origin := range c.CORSOrigins {
		errs = append(errs, validateURL("CORS_ORIGINS", origin))
	}
	for _, origin := range c.Passkeys.Origins {
		errs = append(errs, validateURL("PASSKEY_ORIGINS", origin))
	}
	if c.RequestTimeout <= 0 || c.TransferTimeout <= 0 {
		errs = append(errs, fmt.Errorf("REQUEST_TIMEOUT and TRANSFER_TIMEOUT must be positive, got %s and %s", c.RequestTimeout, c.TransferTimeout))
	}
	return errors.Join(errs...)
}

func (s SMTP) validate() error {
	var errs []error
	if s.TLS != SMTPStartTLS && s.TLS != SMTPImplicitTLS && s.TLS != SMTPNoTLS {
		errs = append(errs, fmt.Errorf("SMTP_TLS must be starttls, tls or none, got %q", s.TLS))
	}
	if s.Port < 1 || s.Port > math.MaxUint16 {
		errs = append(errs, fmt.Errorf("SMTP_PORT must be from 1 to 65535, got %d", s.Port))
	}
	if _, err := mail.ParseAddress(s.From); err != nil {
		errs = append(errs, fmt.Errorf("SMTP_FROM must be an email address, got %q", s.From))
	}
	return errors.Join(errs...)
}

func validateURL(variable, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" {
		return fmt.Errorf("%s must be an http or https URL, got %q", variable, value)
	}
	return nil
}

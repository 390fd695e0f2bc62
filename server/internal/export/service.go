// Package export streams a member's data as CSV files or as a FHIR Bundle.
package export

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/activity"
	"jaeda/internal/apperror"
	"jaeda/internal/clock"
	"jaeda/internal/config"
	"jaeda/internal/measurement"
	"jaeda/internal/reward"
	"jaeda/internal/secret"
)

const urlLifetime = 5 * time.Minute

// Format is the file format of an export.
type Format string

// The formats.
const (
	FormatCSV  Format = "csv"
	FormatFHIR Format = "fhir"
)

// Sources are the services whose data is exported.
type Sources struct {
	Measurements *measurement.Service
	Activity     *activity.Service
	Rewards      *reward.Service
}

// Service signs and serves exports. Nothing is stored: the data is read while it is downloaded.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	signer  *secret.URLSigner
	sources Sources
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, cfg config.Config, sources Sources) *Service {
	signer := secret.NewURLSigner(cfg.PublicURL, secret.DeriveKey(cfg.SecretKey, "export-urls"), clock)
	return &Service{db: db, clock: clock, signer: signer, sources: sources}
}

// Download is an export that is ready to be streamed.
type Download struct {
	FileName    string
	ContentType string
	Write       func(io.Writer) error
}

// SignURL returns a short-lived URL of the member's data in format.
func (s *Service) SignURL(userID uuid.UUID, format Format) (url string, expiresAt time.Time) {
	return s.signer.SignURL(buildPath(userID, format), urlLifetime)
}

// OpenDownload returns the export that a URL of SignURL names, or not_found. ctx must outlast the write.
func (s *Service) OpenDownload(ctx context.Context, userID uuid.UUID, format Format, expires int64, signature string) (Download, error) {
	if err := s.signer.VerifySignature(buildPath(userID, format), expires, signature); err != nil {
		return Download{}, err
	}
	var user account.User
	result := s.db.WithContext(ctx).Where("id = ?", userID).Find(&user)
	if result.Error != nil {
		return Download{}, fmt.Errorf("read user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Download{}, apperror.New(apperror.NotFound, "account %s does not exist", userID)
	}

	baseName := "jaeda-" + s.clock.Now().In(user.GetLocation()).Format(time.DateOnly)
	if format == FormatFHIR {
		return Download{baseName + ".fhir.json", "application/fhir+json", func(output io.Writer) error {
			return s.writeBundle(ctx, output, user)
		}}, nil
	}
	return Download{baseName + ".zip", "application/zip", func(output io.Writer) error {
		return s.writeArchive(ctx, output, user)
	}}, nil
}

func buildPath(userID uuid.UUID, format Format) string {
	return fmt.Sprintf("/exports/%s/%s", userID, format)
}

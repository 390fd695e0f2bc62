// Package report issues the links that a member shares with a doctor, and renders their page.
package report

import (
	"context"
	"encoding/base32"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/clock"
	"jaeda/internal/config"
	"jaeda/internal/database"
	"jaeda/internal/measurement"
	"jaeda/internal/secret"
)

const (
	lifetime       = 7 * 24 * time.Hour
	maxActiveCount = 20
	tokenBytes     = 20
)

// Report is a link to a page of one member's measurements.
type Report struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	TokenHash  []byte
	MonthCount int
	CreatedAt  time.Time
	ExpiresAt  time.Time
}

// Service manages reports.
type Service struct {
	db           *gorm.DB
	clock        clock.Clock
	measurements *measurement.Service
	publicURL    string
	tokenKey     secret.Key
	hashKey      secret.Key
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, cfg config.Config, measurements *measurement.Service) *Service {
	return &Service{
		db: db, clock: clock, measurements: measurements, publicURL: cfg.PublicURL,
		tokenKey: secret.DeriveKey(cfg.SecretKey, "report-tokens"),
		hashKey:  secret.DeriveKey(cfg.SecretKey, "report-token-hashes"),
	}
}

// deriveToken lets a member see a link again, while the database alone reveals none. Base32 has no
// punctuation that a messenger could cut from the end of a URL.
func (s *Service) deriveToken(reportID uuid.UUID) string {
	return base32.StdEncoding.EncodeToString(s.tokenKey.ComputeMAC(reportID.String())[:tokenBytes])
}

// BuildURL returns the address of the report's page.
func (s *Service) BuildURL(report Report) string {
	return s.publicURL + "/shared-reports/" + s.deriveToken(report.ID)
}

// CreateReport issues a link to the member's last monthCount months.
func (s *Service) CreateReport(ctx context.Context, userID uuid.UUID, monthCount int) (Report, error) {
	now, id := s.clock.Now(), database.NewID()
	report := Report{
		ID: id, UserID: userID, TokenHash: s.hashKey.ComputeMAC(s.deriveToken(id)),
		MonthCount: monthCount, CreatedAt: now, ExpiresAt: now.Add(lifetime),
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		active, err := listActiveReports(tx, userID, now)
		if err != nil {
			return err
		}
		if len(active) >= maxActiveCount {
			return apperror.New(apperror.RateLimited, "the limit of %d active reports is reached", maxActiveCount).
				WithRetryAfter(active[len(active)-1].ExpiresAt.Sub(now))
		}
		return tx.Create(&report).Error
	})
	return report, err
}

// ListReports returns the member's unexpired reports, newest first.
func (s *Service) ListReports(ctx context.Context, userID uuid.UUID) ([]Report, error) {
	return listActiveReports(s.db.WithContext(ctx), userID, s.clock.Now())
}

func listActiveReports(db *gorm.DB, userID uuid.UUID, now time.Time) ([]Report, error) {
	var reports []Report
	err := db.Where("user_id = ? AND expires_at > ?", userID, now).Order("expires_at DESC, id DESC").Find(&reports).Error
	if err != nil {
		return nil, fmt.Errorf("list the reports of user %s: %w", userID, err)
	}
	return reports, nil
}

// RevokeReport deletes one of the member's reports.
func (s *Service) RevokeReport(ctx context.Context, userID, reportID uuid.UUID) error {
	result := s.db.WithContext(ctx).Where("id = ? AND user_id = ?", reportID, userID).Delete(&Report{})
	if result.Error != nil {
		return fmt.Errorf("delete report %s: %w", reportID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(apperror.NotFound, "report %s does not exist", reportID)
	}
	return nil
}

// DeleteExpired removes the reports that have expired.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(&Report{}).Error
}

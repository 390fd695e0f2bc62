package account

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/apperror"
	"jaeda/internal/clock"
)

const (
	minAge = 19
	maxAge = 120
)

// Hooks are the steps of a deletion that belong to packages that import this one.
type Hooks struct {
	// BeforeDelete runs in the deletion's transaction, with the user locked.
	BeforeDelete func(tx *gorm.DB, userID uuid.UUID) error
	// AfterDelete runs after the commit. A job retries what it fails to do.
	AfterDelete func(ctx context.Context)
}

// Profile is what a member enters about themselves. A nil TimeZone keeps the stored one.
type Profile struct {
	BirthDate time.Time
	Sex       Sex
	HeightCm  float64
	Language  Language
	TimeZone  *string
}

// Service changes and deletes accounts.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
	hooks Hooks
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, hooks Hooks) *Service {
	return &Service{db: db, clock: clock, hooks: hooks}
}

// AcceptConsents records both consents, which must both be given. A repeat keeps the first timestamps.
func (s *Service) AcceptConsents(ctx context.Context, userID uuid.UUID, disclaimer, healthData bool) (User, error) {
	if !disclaimer {
		return User{}, apperror.New(apperror.RequestInvalid, "disclaimer must be true, got false").WithField("disclaimer")
	}
	if !healthData {
		return User{}, apperror.New(apperror.RequestInvalid, "healthData must be true, got false").WithField("healthData")
	}
	var user User
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if user, err = LockUser(tx, userID); err != nil || user.HasConsents() {
			return err
		}
		now := s.clock.Now()
		user.DisclaimerAcceptedAt, user.HealthDataConsentAt = &now, &now
		return tx.Select("disclaimer_accepted_at", "health_data_consent_at").Updates(&user).Error
	})
	return user, err
}

// UpdateProfile validates and stores profile.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, profile Profile) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if user, err = LockUser(tx, userID); err != nil {
			return err
		}
		if user, err = applyProfile(user, profile, s.clock.Now()); err != nil {
			return err
		}
		return tx.Select("birth_date", "sex", "height_cm", "language", "time_zone").Updates(&user).Error
	})
	return user, err
}

func applyProfile(user User, profile Profile, now time.Time) (User, error) {
	if profile.TimeZone != nil {
		if _, err := clock.LoadLocation(*profile.TimeZone); err != nil {
			return User{}, apperror.New(apperror.RequestInvalid, "timeZone %q is not an IANA time zone", *profile.TimeZone).
				WithField("timeZone")
		}
		user.TimeZone = *profile.TimeZone
	}
	user.BirthDate = &profile.BirthDate
	user.Sex = &profile.Sex
	user.HeightCm = new(math.Round(profile.HeightCm*10) / 10)
	user.Language = profile.Language

	if age := user.GetAge(now); age < minAge || age > maxAge {
		return User{}, apperror.New(apperror.ValueOutOfRange, "birthDate %s gives age %d, outside %d to %d",
			profile.BirthDate.Format(time.DateOnly), age, minAge, maxAge).WithField("birthDate")
	}
	return user, nil
}

// DeleteAccount removes the user and, through cascading foreign keys, every row that is theirs.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := LockUser(tx, userID)
		if err != nil {
			return err
		}
		if err := s.hooks.BeforeDelete(tx, userID); err != nil {
			return err
		}
		if err := tx.Exec(`DELETE FROM email_codes WHERE email = ?`, user.Email).Error; err != nil {
			return err
		}
		return tx.Delete(&user).Error
	})
	if err != nil {
		return fmt.Errorf("delete account %s: %w", userID, err)
	}
	s.hooks.AfterDelete(ctx)
	return nil
}

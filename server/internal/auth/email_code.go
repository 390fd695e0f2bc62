package auth

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/clock"
	"jaeda/internal/mailer"
	"jaeda/internal/ratelimit"
	"jaeda/internal/secret"
)

const (
	emailCodeDigitCount = 6
	emailCodeLifetime   = 10 * time.Minute
	maxFailedAttempts   = 5
)

var (
	limitPerClient         = ratelimit.Limit{Name: "email-codes-per-client", MaxCount: 600, Window: time.Hour}
	limitPerEmailAndClient = ratelimit.Limit{Name: "email-codes-per-email-and-client", MaxCount: 5, Window: 15 * time.Minute}
	limitPerEmail          = ratelimit.Limit{Name: "email-codes-per-email", MaxCount: 30, Window: 24 * time.Hour}

	errEmailCodeInvalid = apperror.New(apperror.EmailCodeInvalid, "code is wrong, expired or already used").WithField("code")
)

// emailCode is the latest code of one address.
type emailCode struct {
	Email              string `gorm:"primaryKey"`
	CodeHash           []byte
	Language           account.Language
	FailedAttemptCount int
	ExpiresAt          time.Time
}

// EmailCodeService signs users in with a code sent to their email address.
type EmailCodeService struct {
	db       *gorm.DB
	clock    clock.Clock
	sender   mailer.Sender
	sessions *SessionService
	codeKey  secret.Key
	limitKey secret.Key
}

// NewEmailCodeService returns an EmailCodeService.
func NewEmailCodeService(db *gorm.DB, clock clock.Clock, secretKey string, sender mailer.Sender, sessions *SessionService) *EmailCodeService {
	return &EmailCodeService{
		db:       db,
		clock:    clock,
		sender:   sender,
		sessions: sessions,
		codeKey:  secret.DeriveKey(secretKey, "email-codes"),
		limitKey: secret.DeriveKey(secretKey, "email-code-limits"),
	}
}

// SendCode replaces the address's code and emails the new one. It never reads
// users, so neither its result nor its duration tells whether an account exists.
func (s *EmailCodeService) SendCode(ctx context.Context, email string, language account.Language, clientIP string) error {
	email, err := account.NormalizeEmail(email)
	if err != nil {
		return err
	}
	db, now := s.db.WithContext(ctx), s.clock.Now()
	if err := s.consumeLimits(db, now, email, groupClientIP(clientIP)); err != nil {
		return err
	}

	code := secret.GenerateDigits(emailCodeDigitCount)
	row := emailCode{Email: email, CodeHash: s.codeKey.ComputeMAC(email, code), Language: language, ExpiresAt: now.Add(emailCodeLifetime)}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store an email code: %w", err)
	}

	message, err := renderCodeMessage(email, code, language)
	if err != nil {
		return err
	}
	switch err := s.sender.Send(ctx, message); {
	case errors.Is(err, mailer.ErrRecipientRejected):
		return apperror.New(apperror.RequestInvalid, "the mail server does not accept email %q", email).WithField("email").WithCause(err)
	case err != nil:
		return apperror.New(apperror.ServiceUnavailable, "the mail server is unavailable").WithCause(err)
	default:
		return nil
	}
}

// consumeLimits counts the address's daily limit last, so that one client's
// refused requests cannot use it up and lock the address's owner out.
func (s *EmailCodeService) consumeLimits(db *gorm.DB, now time.Time, email, client string) error {
	if err := limitPerEmailAndClient.Consume(db, now, hashLimitSubject(s.limitKey, email, client)); err != nil {
		return err
	}
	if err := limitPerClient.Consume(db, now, hashLimitSubject(s.limitKey, client)); err != nil {
		return err
	}
	return limitPerEmail.Consume(db, now, hashLimitSubject(s.limitKey, email))
}

// VerifyCode consumes the code and signs in, creating the account on first use.
func (s *EmailCodeService) VerifyCode(ctx context.Context, email, code string) (SignIn, error) {
	email, err := account.NormalizeEmail(email)
	if err != nil {
		return SignIn{}, err
	}
	var signIn SignIn
	var isCorrect bool
	// A wrong code is not an error of the transaction, which must commit the failed attempt.
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		now := s.clock.Now()
		var row emailCode
		found := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Where("email = ? AND expires_at > ? AND failed_attempt_count < ?", email, now, maxFailedAttempts).
			Find(&row)
		if found.Error != nil || found.RowsAffected == 0 {
			return found.Error
		}
		isCorrect = hmac.Equal(row.CodeHash, s.codeKey.ComputeMAC(email, strings.TrimSpace(code)))
		if !isCorrect {
			return tx.Model(&row).Update("failed_attempt_count", row.FailedAttemptCount+1).Error
		}
		if err := tx.Delete(&row).Error; err != nil {
			return err
		}
		user, err := account.FindOrCreateUser(tx, now, email, row.Language)
		if err != nil {
			return err
		}
		signIn, err = s.sessions.CreateSession(tx, user)
		return err
	})
	if err != nil {
		return SignIn{}, fmt.Errorf("verify an email code: %w", err)
	}
	if !isCorrect {
		return SignIn{}, errEmailCodeInvalid
	}
	return signIn, nil
}

// DeleteExpired removes the codes that can no longer be used.
func (s *EmailCodeService) DeleteExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(&emailCode{}).Error
}

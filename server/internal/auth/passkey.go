package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/apperror"
	"jaeda/internal/clock"
	"jaeda/internal/config"
	"jaeda/internal/secret"
)

// Passkey is one WebAuthn credential of a user.
type Passkey struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	CredentialID []byte
	Credential   webauthn.Credential `gorm:"serializer:json"`
	CreatedAt    time.Time
	LastUsedAt   *time.Time
}

// PasskeyService registers passkeys and signs users in with them.
type PasskeyService struct {
	db           *gorm.DB
	clock        clock.Clock
	sessions     *SessionService
	relyingParty *webauthn.WebAuthn
	limitKey     secret.Key
}

// NewPasskeyService returns a PasskeyService.
func NewPasskeyService(db *gorm.DB, clock clock.Clock, cfg config.Config, sessions *SessionService) (*PasskeyService, error) {
	relyingParty, err := newRelyingParty(cfg)
	if err != nil {
		return nil, err
	}
	return &PasskeyService{
		db:           db,
		clock:        clock,
		sessions:     sessions,
		relyingParty: relyingParty,
		limitKey:     secret.DeriveKey(cfg.SecretKey, "passkey-limits"),
	}, nil
}

// ListPasskeys returns the user's passkeys, newest first.
func (s *PasskeyService) ListPasskeys(ctx context.Context, userID uuid.UUID) ([]Passkey, error) {
	var passkeys []Passkey
	if err := s.db.WithContext(ctx).Where("user_id = ?", userID).Order("created_at DESC, id DESC").Find(&passkeys).Error; err != nil {
		return nil, fmt.Errorf("list passkeys: %w", err)
	}
	return passkeys, nil
}

// DeletePasskey removes one of the user's passkeys.
func (s *PasskeyService) DeletePasskey(ctx context.Context, userID, passkeyID uuid.UUID) error {
	result := s.db.WithContext(ctx).Where("id = ? AND user_id = ?", passkeyID, userID).Delete(&Passkey{})
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(apperror.NotFound, "passkey %s does not exist", passkeyID)
	}
	return result.Error
}

func newPasskeyError(reason any) error {
	return apperror.New(apperror.PasskeyInvalid, "the passkey credential is refused: %.300s", fmt.Sprint(reason))
}

package auth

import (
	"context"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/apperror"
	"jaeda/internal/ratelimit"
)

const challengeLifetime = 5 * time.Minute

var challengeLimit = ratelimit.Limit{Name: "passkey-challenges-per-client", MaxCount: 600, Window: time.Hour}

// passkeyChallenge is a ceremony in progress. UserID is nil for a sign-in.
type passkeyChallenge struct {
	Challenge   string `gorm:"primaryKey"`
	UserID      *uuid.UUID
	SessionData webauthn.SessionData `gorm:"serializer:json"`
	ExpiresAt   time.Time
}

// admitCeremony returns an error unless the client may begin a registration or a sign-in.
func (s *PasskeyService) admitCeremony(ctx context.Context, clientIP string) error {
	if s.relyingParty.Config.RPID == "" {
		return apperror.New(apperror.ServiceUnavailable, "passkeys need a domain name in PUBLIC_URL, not an IP address")
	}
	return challengeLimit.Consume(s.db.WithContext(ctx), s.clock.Now(), hashLimitSubject(s.limitKey, groupClientIP(clientIP)))
}

func (s *PasskeyService) storeChallenge(db *gorm.DB, userID *uuid.UUID, sessionData webauthn.SessionData) error {
	row := passkeyChallenge{
		Challenge:   sessionData.Challenge,
		UserID:      userID,
		SessionData: sessionData,
		ExpiresAt:   s.clock.Now().Add(challengeLifetime),
	}
	if err := db.Create(&row).Error; err != nil {
		return fmt.Errorf("store a passkey challenge: %w", err)
	}
	return nil
}

// consumeChallenge deletes the challenge as it reads it, so that even concurrent requests use it once.
func (s *PasskeyService) consumeChallenge(ctx context.Context, userID *uuid.UUID, challenge string) (webauthn.SessionData, error) {
	// The challenge comes from inside clientDataJSON, which request validation does not see.
	if _, err := base64.RawURLEncoding.DecodeString(challenge); err != nil {
		return webauthn.SessionData{}, newPasskeyError("the challenge is not base64url")
	}
	var row passkeyChallenge
	result := s.db.WithContext(ctx).Clauses(clause.Returning{}).
		Where("challenge = ? AND user_id IS NOT DISTINCT FROM ? AND expires_at > ?", challenge, userID, s.clock.Now()).
		Delete(&row)
	if result.Error != nil {
		return webauthn.SessionData{}, fmt.Errorf("consume a passkey challenge: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return webauthn.SessionData{}, newPasskeyError("the challenge is unknown, expired or already used")
	}
	return row.SessionData, nil
}

// DeleteExpiredChallenges removes the ceremonies that were never finished.
func (s *PasskeyService) DeleteExpiredChallenges(ctx context.Context) error {
	return s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(&passkeyChallenge{}).Error
}

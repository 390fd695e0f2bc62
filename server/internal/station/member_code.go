package station

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/secret"
)

// MemberCodeLifetime is how long a member code identifies its member.
const MemberCodeLifetime = 5 * time.Minute

const (
	memberCodeLength       = 8
	maxValidMemberCodes    = 20
	maxMemberCodeAttempts  = 20
	expiredCredentialGrace = 24 * time.Hour
)

// MemberCode identifies a member at any station until ExpiresAt.
type MemberCode struct {
	Code      string
	ExpiresAt time.Time
}

// IssueMemberCode returns a new code. The member's earlier codes stay valid until they expire.
func (s *Service) IssueMemberCode(ctx context.Context, userID uuid.UUID) (MemberCode, error) {
	now := s.clock.Now()
	memberCode := MemberCode{ExpiresAt: now.Add(MemberCodeLifetime)}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if _, err = account.LockUser(tx, userID); err != nil {
			return err
		}
		if err = checkMemberCodeLimit(tx, userID, now); err != nil {
			return err
		}
		memberCode.Code, err = insertUniqueCode(tx, userID, memberCode.ExpiresAt)
		return err
	})
	return memberCode, err
}

func checkMemberCodeLimit(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	var validCodes []MemberCode
	err := tx.Where("user_id = ? AND expires_at > ?", userID, now).Order("expires_at").Find(&validCodes).Error
	if err != nil {
		return fmt.Errorf("read the member codes of user %s: %w", userID, err)
	}
	if len(validCodes) >= maxValidMemberCodes {
		return apperror.New(apperror.RateLimited, "limit of %d member codes per %s is reached", maxValidMemberCodes, MemberCodeLifetime).
			WithRetryAfter(validCodes[0].ExpiresAt.Sub(now))
	}
	return nil
}

// insertUniqueCode also avoids recently expired codes and member numbers: either one, typed at a
// station, would otherwise put its owner's results into this member's account.
func insertUniqueCode(tx *gorm.DB, userID uuid.UUID, expiresAt time.Time) (string, error) {
	for range maxMemberCodeAttempts {
		code := secret.GenerateDigits(memberCodeLength)
		result := tx.Exec(`
			INSERT INTO member_codes (code, user_id, expires_at)
			SELECT ?, ?, ? WHERE NOT EXISTS (SELECT FROM users WHERE member_no = ?)
			ON CONFLICT DO NOTHING`, code, userID, expiresAt, code)
		if result.Error != nil {
			return "", fmt.Errorf("store member code: %w", result.Error)
		}
		if result.RowsAffected == 1 {
			return code, nil
		}
	}
	return "", fmt.Errorf("no unused member code in %d attempts", maxMemberCodeAttempts)
}

// DeleteExpiredCredentials removes the member codes and upload tokens that expired over a day ago.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db, cutoff := s.db.WithContext(ctx), s.clock.Now().Add(-expiredCredentialGrace)
	if err := db.Exec(`DELETE FROM member_codes WHERE expires_at < ?`, cutoff).Error; err != nil {
		return fmt.Errorf("delete expired member codes: %w", err)
	}
	if err := db.Exec(`DELETE FROM upload_tokens WHERE expires_at < ?`, cutoff).Error; err != nil {
		return fmt.Errorf("delete expired upload tokens: %w", err)
	}
	return nil
}

package account

import (
	"fmt"
	"net/mail"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/apperror"
	"jaeda/internal/database"
	"jaeda/internal/secret"
)

const (
	memberNoDigitCount = 8
	maxCreateAttempts  = 10
	maxEmailBytes      = 254
)

// NormalizeEmail trims and lowercases email, and refuses anything but one bare address.
func NormalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(normalized)
	if err != nil || address.Address != normalized || len(normalized) > maxEmailBytes {
		return "", apperror.New(apperror.RequestInvalid, "email %q is not an email address", email).WithField("email")
	}
	return normalized, nil
}

// FindOrCreateUser returns the user with the normalized email, creating a member if there is none.
func FindOrCreateUser(tx *gorm.DB, now time.Time, email string, language Language) (User, error) {
	for range maxCreateAttempts {
		var existing User
		found := tx.Where("email = ?", email).Limit(1).Find(&existing)
		if found.Error != nil || found.RowsAffected == 1 {
			return existing, found.Error
		}

		user := User{
			ID:        database.NewID(),
			Email:     email,
			Role:      RoleMember,
			MemberNo:  secret.GenerateDigits(memberNoDigitCount),
			Language:  language,
			TimeZone:  DefaultTimeZone,
			CreatedAt: now,
		}
		// A conflict is a taken member_no or a concurrent sign-up; the next attempt resolves both.
		created := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&user)
		if created.Error != nil || created.RowsAffected == 1 {
			return user, created.Error
		}
	}
	return User{}, fmt.Errorf("no unused member_no after %d attempts", maxCreateAttempts)
}

// GrantOperator makes the user with email an operator, creating the account if needed.
func GrantOperator(db *gorm.DB, now time.Time, email string) error {
	email, err := NormalizeEmail(email)
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		user, err := FindOrCreateUser(tx, now, email, LanguageKorean)
		if err != nil {
			return err
		}
		return tx.Model(&user).Update("role", RoleOperator).Error
	})
}

// RevokeOperator makes the user with email a member.
func RevokeOperator(db *gorm.DB, email string) error {
	email, err := NormalizeEmail(email)
	if err != nil {
		return err
	}
	result := db.Model(&User{}).Where("email = ?", email).Update("role", RoleMember)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(apperror.NotFound, "no account has email %q", email)
	}
	return result.Error
}

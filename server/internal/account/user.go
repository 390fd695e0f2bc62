// Package account manages users: their role, consents, profile and deletion.
package account

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/apperror"
	"jaeda/internal/calendar"
	"jaeda/internal/clock"
)

type (
	// Role decides which routes a user may call.
	Role string
	// Sex selects the reference bands.
	Sex string
	// Language is the language of emails and reports.
	Language string
)

// The values of Role, Sex and Language.
const (
	RoleMember   Role = "member"
	RoleOperator Role = "operator"

	SexMale   Sex = "m"
	SexFemale Sex = "f"

	LanguageKorean  Language = "ko"
	LanguageEnglish Language = "en"
)

// DefaultTimeZone applies until the app reports the phone's zone.
const DefaultTimeZone = "Asia/Seoul"

// User is a member or an operator. BirthDate, Sex and HeightCm are nil until the profile is saved.
type User struct {
	ID       uuid.UUID
	Email    string
	Role     Role
	MemberNo string
	// BirthDate is a calendar date, held as midnight UTC.
	BirthDate            *time.Time
	Sex                  *Sex
	HeightCm             *float64
	Language             Language
	TimeZone             string
	DisclaimerAcceptedAt *time.Time
	HealthDataConsentAt  *time.Time
	PointsBalance        int
	CreatedAt            time.Time
}

// HasConsents reports whether the user accepted the disclaimer and the processing of health data.
func (u User) HasConsents() bool {
	return u.DisclaimerAcceptedAt != nil && u.HealthDataConsentAt != nil
}

// HasProfile reports whether BirthDate, Sex and HeightCm are set.
func (u User) HasProfile() bool {
	return u.BirthDate != nil
}

// GetLocation returns the user's time zone. TimeZone is validated before it is stored.
func (u User) GetLocation() *time.Location {
	location, err := clock.LoadLocation(u.TimeZone)
	if err != nil {
		panic(fmt.Errorf("user %s has an invalid time_zone: %w", u.ID, err))
	}
	return location
}

// GetLocalDate returns the date of instant in the user's time zone.
func (u User) GetLocalDate(instant time.Time) calendar.Date {
	return calendar.DateOf(instant.In(u.GetLocation()))
}

// GetAge returns the completed years on the user's local date at now. It requires a profile.
func (u User) GetAge(now time.Time) int {
	year, month, day := now.In(u.GetLocation()).Date()
	birthYear, birthMonth, birthDay := u.BirthDate.Date()
	age := year - birthYear
	if month < birthMonth || (month == birthMonth && day < birthDay) {
		age--
	}
	return age
}

// LockUser reads the user and holds the row until tx ends, which serializes
// the writes for one member. Take this lock before any other.
func LockUser(tx *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	// Unlike FOR UPDATE, this mode does not block other transactions' foreign key checks.
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", userID).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apperror.New(apperror.TokenInvalid, "account %s does not exist", userID)
	}
	if err != nil {
		return User{}, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return user, nil
}

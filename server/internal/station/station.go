// Package station manages measurement stations, their API keys, and the member codes and upload
// tokens with which a member is identified at one.
package station

import (
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"jaeda/internal/apperror"
	"jaeda/internal/clock"
	"jaeda/internal/metric"
)

const (
	maxNameLength    = 100
	maxAddressLength = 200
	maxHoursLength   = 100
)

// Station is a measurement kiosk.
type Station struct {
	ID      uuid.UUID
	Name    string
	Address string
	Lat     float64
	Lng     float64
	Hours   string
	Metrics []metric.Type `gorm:"serializer:json"`
	Active  bool
	// SearchText is the normalized name and address, which the database generates.
	SearchText string `gorm:"->"`
	// KeyHash is nil until a key is issued.
	KeyHash []byte
	// LastUploadAt is exact to the minute.
	LastUploadAt *time.Time
	CreatedAt    time.Time
}

// Service owns the transactions on stations, member codes and upload tokens.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// NormalizeText composes text (NFC), trims it and reduces each run of whitespace to one space.
// Invisible format characters, which pasted text often carries, are removed, except the joiners
// that emoji and some scripts need.
func NormalizeText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Cf, character) && !unicode.Is(unicode.Join_Control, character) {
			return -1
		}
		return character
	}, text)
	return strings.Join(strings.Fields(norm.NFC.String(visibleText)), " ")
}

// ValidateTexts checks the normalized name, address and hours of a station.
func ValidateTexts(name, address, hours string) error {
	for _, text := range []struct {
		field, value         string
		minLength, maxLength int
	}{
		{"name", name, 1, maxNameLength},
		{"address", address, 1, maxAddressLength},
		{"hours", hours, 0, maxHoursLength},
	} {
		if length := utf8.RuneCountInString(text.value); length < text.minLength || length > text.maxLength {
			return apperror.New(apperror.RequestInvalid, "%s has %d characters; expected %d to %d",
				text.field, length, text.minLength, text.maxLength).WithField(text.field)
		}
		if strings.ContainsFunc(text.value, unicode.IsControl) {
			return apperror.New(apperror.RequestInvalid, "%s %q contains a control character", text.field, text.value).
				WithField(text.field)
		}
	}
	return nil
}

func (s *Station) normalizeTexts() error {
	s.Name, s.Address, s.Hours = NormalizeText(s.Name), NormalizeText(s.Address), NormalizeText(s.Hours)
	return ValidateTexts(s.Name, s.Address, s.Hours)
}

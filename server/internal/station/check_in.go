package station

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
)

const (
	uploadTokenPrefix   = "jut_"
	uploadTokenLifetime = 30 * time.Minute
)

// CheckIn lets one station upload for a member after the member code has expired. It carries the
// properties that body composition analysis needs, and nothing that identifies the member.
type CheckIn struct {
	UploadToken string
	ExpiresAt   time.Time
	Sex         account.Sex
	Age         int
	HeightCm    float64
}

// CheckInMember exchanges a valid member code for an upload token.
func (s *Service) CheckInMember(ctx context.Context, stationID uuid.UUID, memberCode string) (CheckIn, error) {
	// A token that could be exchanged for another would give a station access without end.
	if strings.HasPrefix(memberCode, uploadTokenPrefix) {
		return CheckIn{}, apperror.New(apperror.CodeInvalid, "memberCode is an upload token; expected 8 digits").WithField("memberCode")
	}
	db, now := s.db.WithContext(ctx), s.clock.Now()
	credential := Credential{StationID: stationID, Value: memberCode, Field: "memberCode"}
	checkIn := CheckIn{UploadToken: uploadTokenPrefix + rand.Text(), ExpiresAt: now.Add(uploadTokenLifetime)}
	err := db.Transaction(func(tx *gorm.DB) error {
		user, err := credential.LockOwner(tx, now)
		if err != nil {
			return err
		}
		checkIn.Sex, checkIn.Age, checkIn.HeightCm = *user.Sex, user.GetAge(now), *user.HeightCm
		err = tx.Exec(`INSERT INTO upload_tokens (user_id, station_id, token_hash, expires_at) VALUES (?, ?, ?, ?)`,
			user.ID, stationID, computeHash(checkIn.UploadToken), checkIn.ExpiresAt).Error
		if err != nil {
			return fmt.Errorf("store upload token: %w", err)
		}
		return nil
	})
	if errors.Is(err, ErrCredentialInvalid) {
		return CheckIn{}, credential.RecordFailure(db, now)
	}
	return checkIn, err
}

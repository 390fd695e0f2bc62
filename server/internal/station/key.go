package station

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"

	"jaeda/internal/apperror"
)

// keyPrefix lets people and secret scanners recognize a leaked key.
const keyPrefix = "jsk_"

func generateKey() (key string, keyHash []byte) {
	key = keyPrefix + rand.Text()
	return key, computeHash(key)
}

// computeHash takes no server key, so that stations keep working when SECRET_KEY is replaced.
func computeHash(text string) []byte {
	hash := sha256.Sum256([]byte(text))
	return hash[:]
}

// AuthenticateKey returns the id of the active station that owns key.
func (s *Service) AuthenticateKey(ctx context.Context, key string) (uuid.UUID, error) {
	var station Station
	result := s.db.WithContext(ctx).Select("id", "active").Where("key_hash = ?", computeHash(key)).Find(&station)
	switch {
	case result.Error != nil:
		return uuid.Nil, fmt.Errorf("look up station key: %w", result.Error)
	case result.RowsAffected == 0:
		return uuid.Nil, apperror.New(apperror.StationKeyInvalid, "header X-Station-Key is missing or is not a current key")
	case !station.Active:
		return uuid.Nil, apperror.New(apperror.StationInactive, "station %s is inactive", station.ID)
	}
	return station.ID, nil
}

package station

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/ratelimit"
)

// unknownCodeLimit keeps the holder of a station key from enumerating member codes.
var unknownCodeLimit = ratelimit.Limit{Name: "station-unknown-codes", MaxCount: 30, Window: time.Minute}

// ErrCredentialInvalid means that a credential identifies no member now. The caller ends its
// transaction and then answers with the error of Credential.RecordFailure.
var ErrCredentialInvalid = errors.New("credential is unknown or expired")

// Credential is a member code or an upload token, as presented by one station.
type Credential struct {
	StationID uuid.UUID
	Value     string
	// Field is the name of the request field that held Value.
	Field string
}

const selectOwnersSQL = `
	SELECT user_id, expires_at FROM member_codes WHERE code = @value
	UNION ALL
	SELECT user_id, expires_at FROM upload_tokens WHERE token_hash = @hash AND station_id = @station_id`

const lockOwnerSQL = `
	SELECT users.* FROM users
	WHERE id = (SELECT user_id FROM (` + selectOwnersSQL + `) AS credentials WHERE expires_at > @now)
	  AND NOT EXISTS (SELECT FROM rate_limit_counters WHERE key = @limit_key AND count >= @max_count AND expires_at > @now)
	FOR NO KEY UPDATE`

// ComputeHash returns the form in which the credential is stored with a measurement session.
func (c Credential) ComputeHash() []byte { return computeHash(c.Value) }

// LockOwner returns the member whom the credential identifies and takes the lock of
// account.LockUser, in one statement. While the station is rate limited, no credential is valid.
func (c Credential) LockOwner(tx *gorm.DB, now time.Time) (account.User, error) {
	var user account.User
	result := tx.Raw(lockOwnerSQL, c.buildArguments(now)).Find(&user)
	if result.Error != nil {
		return account.User{}, fmt.Errorf("look up %s: %w", c.Field, result.Error)
	}
	if result.RowsAffected == 0 {
		return account.User{}, ErrCredentialInvalid
	}
	return user, nil
}

// CheckRateLimit returns rate_limited while the station has used up its unknown codes.
func (c Credential) CheckRateLimit(db *gorm.DB, now time.Time) error {
	return unknownCodeLimit.Check(db, now, c.StationID.String())
}

// RecordFailure returns code_invalid or rate_limited. It counts the credential against the
// station's limit unless it expired within the last day.
func (c Credential) RecordFailure(db *gorm.DB, now time.Time) error {
	var isKnown bool
	arguments := c.buildArguments(now)
	arguments["cutoff"] = now.Add(-expiredCredentialGrace)
	err := db.Raw(`SELECT EXISTS (SELECT FROM (`+selectOwnersSQL+`) AS credentials WHERE expires_at >= @cutoff)`, arguments).
		Find(&isKnown).Error
	if err != nil {
		return fmt.Errorf("look up expired %s: %w", c.Field, err)
	}
	if isKnown {
		err = c.CheckRateLimit(db, now)
	} else {
		err = unknownCodeLimit.Consume(db, now, c.StationID.String())
	}
	if err != nil {
		return err
	}
	return apperror.New(apperror.CodeInvalid, "%s is unknown or expired", c.Field).WithField(c.Field)
}

func (c Credential) buildArguments(now time.Time) map[string]any {
	return map[string]any{
		"value": c.Value, "hash": c.ComputeHash(), "station_id": c.StationID, "now": now,
		"limit_key": unknownCodeLimit.BuildKey(c.StationID.String()), "max_count": unknownCodeLimit.MaxCount,
	}
}

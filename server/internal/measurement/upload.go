package measurement

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/apperror"
	"jaeda/internal/database"
	"jaeda/internal/push"
	"jaeda/internal/station"
)

// Upload is a reading from an authenticated station.
type Upload struct {
	Reading
	Credential station.Credential
	// Files come from FileStore.SaveFile. They stay only if this upload creates the session.
	Files []File
}

// firstUpload is what decides the answer to a repeat of a station's measuredAt.
type firstUpload struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	CredentialHash []byte
}

// StoreUpload stores the upload for the member whom its credential identifies, and returns the id
// of the session. A repeat returns the id of the first upload and changes nothing.
func (s *Service) StoreUpload(ctx context.Context, upload Upload) (uuid.UUID, error) {
	db, now, credential := s.db.WithContext(ctx), s.clock.Now(), upload.Credential
	session, err := parseReading(database.NewID(), SourceStation, upload.Reading, now)
	if err != nil {
		return uuid.Nil, err
	}
	session.stationID, session.credentialHash = &credential.StationID, credential.ComputeHash()

	sessionID, userID := session.id, uuid.Nil
	err = db.Transaction(func(tx *gorm.DB) error {
		user, err := credential.LockOwner(tx, now)
		if err != nil {
			return err
		}
		userID = user.ID
		isInserted, err := insertSession(tx, user, session, now)
		if err != nil {
			return err
		}
		if !isInserted {
			sessionID, err = resolveRepeat(tx, session, user.ID)
			return err
		}
		return attachFiles(tx, session.id, upload.Files)
	})
	if errors.Is(err, station.ErrCredentialInvalid) {
		return resolveInvalidCredential(db, session, credential, now)
	}
	if err != nil {
		return uuid.Nil, err
	}
	// The upload is committed. GORM logs a failure here, and Hub.RetryUndeliveredEvents makes up for it.
	_ = push.AnnounceEvents(db, userID)
	return sessionID, nil
}

// resolveRepeat answers a repeat whose credential is valid and identifies userID.
func resolveRepeat(tx *gorm.DB, session newSession, userID uuid.UUID) (uuid.UUID, error) {
	first, err := findFirstUpload(tx, session)
	if err != nil {
		return uuid.Nil, err
	}
	if first.UserID != userID && !bytes.Equal(first.CredentialHash, session.credentialHash) {
		return uuid.Nil, apperror.New(apperror.MeasurementSessionConflict,
			"station %s already has another member's measurement session at measuredAt %s",
			session.stationID, session.measuredAt.Format(time.RFC3339Nano)).WithField("measuredAt")
	}
	return first.ID, nil
}

// resolveInvalidCredential accepts an expired credential only for a repeat of its own upload.
func resolveInvalidCredential(db *gorm.DB, session newSession, credential station.Credential, now time.Time) (uuid.UUID, error) {
	first, err := findFirstUpload(db, session)
	if err != nil {
		return uuid.Nil, err
	}
	if bytes.Equal(first.CredentialHash, session.credentialHash) {
		return first.ID, credential.CheckRateLimit(db, now)
	}
	return uuid.Nil, credential.RecordFailure(db, now)
}

// findFirstUpload returns the zero value when the station has no session at that time.
func findFirstUpload(db *gorm.DB, session newSession) (firstUpload, error) {
	var first firstUpload
	err := db.Raw(`SELECT id, user_id, credential_hash FROM measurement_sessions WHERE station_id = ? AND measured_at = ?`,
		session.stationID, session.measuredAt).Find(&first).Error
	if err != nil {
		return firstUpload{}, fmt.Errorf("look up the first upload of station %s: %w", session.stationID, err)
	}
	return first, nil
}

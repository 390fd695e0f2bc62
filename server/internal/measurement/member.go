package measurement

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/score"
)

// CreateSession stores a scale or manual reading under the client's id. A repeat of the id, or of
// a scale reading's time, returns the stored session.
func (s *Service) CreateSession(ctx context.Context, userID, sessionID uuid.UUID, source Source, reading Reading) (Session, error) {
	if source != SourceScale && source != SourceManual {
		return Session{}, apperror.New(apperror.RequestInvalid, "source is %s; expected scale or manual", source).WithField("source")
	}
	now := s.clock.Now()
	candidate, err := parseReading(sessionID, source, reading, now)
	if err != nil {
		return Session{}, err
	}
	var session Session
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if _, err = insertSession(tx, user, candidate, now); err != nil {
			return err
		}
		session, err = findStoredSession(tx, user, candidate)
		return err
	})
	return session, err
}

func findStoredSession(tx *gorm.DB, user account.User, candidate newSession) (Session, error) {
	var row sessionRow
	result := selectSessions(tx, user.ID, sessionColumns).Where("sessions.id = ?", candidate.id).Find(&row)
	if result.Error == nil && result.RowsAffected == 0 && candidate.source == SourceScale {
		result = selectSessions(tx, user.ID, sessionColumns).
			Where("sessions.source = 'scale' AND sessions.measured_at = ?", candidate.measuredAt).Find(&row)
	}
	if result.Error != nil {
		return Session{}, fmt.Errorf("read measurement session %s: %w", candidate.id, result.Error)
	}
	if result.RowsAffected == 0 {
		return Session{}, apperror.New(apperror.MeasurementSessionConflict,
			"measurement session %s was deleted, or its id is in use", candidate.id).WithField("id")
	}
	return row.toSession(user), nil
}

const deleteSessionSQL = `
	WITH session AS (
		UPDATE measurement_sessions SET deleted_at = ?, reference_height_cm = NULL
		WHERE id = ? AND user_id = ? AND deleted_at IS NULL RETURNING id
	), files AS (
		DELETE FROM measurement_files WHERE session_id = (SELECT id FROM session)
	)
	DELETE FROM measurements WHERE session_id = (SELECT id FROM session)`

// DeleteSession removes the values and files of one of the member's sessions.
func (s *Service) DeleteSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	now := s.clock.Now()
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LockUser(tx, userID)
		if err != nil {
			return err
		}
		result := tx.Exec(deleteSessionSQL, now, sessionID, userID)
		if result.Error != nil {
			return fmt.Errorf("delete measurement session %s: %w", sessionID, result.Error)
		}
		if result.RowsAffected == 0 {
			return newSessionNotFoundError(sessionID)
		}
		_, err = score.Recompute(tx, user, now)
		return err
	})
	if err != nil {
		return err
	}
	s.files.TryRemoveQueuedFiles(ctx)
	return nil
}

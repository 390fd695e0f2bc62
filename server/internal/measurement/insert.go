package measurement

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/clock"
	"jaeda/internal/metric"
	"jaeda/internal/push"
	"jaeda/internal/score"
)

// earliestMeasuredAt refuses the dates of devices whose clock was never set. It is the start of
// 2010 in Korea.
var earliestMeasuredAt = time.Date(2010, time.January, 1, 0, 0, 0, 0, time.FixedZone("KST", 9*60*60))

// Reading is the content of a new session as a client sent it.
type Reading struct {
	MeasuredAt time.Time
	Items      []metric.Input
}

// newSession is a validated session that is not stored yet.
type newSession struct {
	id             uuid.UUID
	source         Source
	stationID      *uuid.UUID
	credentialHash []byte
	measuredAt     time.Time
	values         metric.Values
}

func parseReading(id uuid.UUID, source Source, reading Reading, now time.Time) (newSession, error) {
	if latest := now.Add(clock.MaxSkew); reading.MeasuredAt.Before(earliestMeasuredAt) || reading.MeasuredAt.After(latest) {
		return newSession{}, apperror.New(apperror.ValueOutOfRange, "measuredAt is %s; expected %s to %s",
			reading.MeasuredAt.Format(time.RFC3339), earliestMeasuredAt.Format(time.RFC3339), latest.Format(time.RFC3339),
		).WithField("measuredAt")
	}
	values, err := metric.ParseInputs(reading.Items)
	// PostgreSQL keeps microseconds; a repeat must compare equal to what was stored.
	return newSession{id: id, source: source, measuredAt: reading.MeasuredAt.Truncate(time.Microsecond), values: values}, err
}

// The station's row changes at most once a minute, so that its uploads rarely wait for each other.
const insertSessionSQL = `
	WITH session AS (
		INSERT INTO measurement_sessions (id, user_id, source, station_id, credential_hash, measured_at, reference_height_cm, created_at)
		VALUES (@id, @user_id, @source, @station_id, @credential_hash, @measured_at, @reference_height_cm, @now)
		ON CONFLICT DO NOTHING
		RETURNING id, user_id, station_id, measured_at, created_at
	), station AS (
		UPDATE stations SET last_upload_at = session.created_at FROM session
		WHERE stations.id = session.station_id
		  AND (last_upload_at IS NULL OR last_upload_at < date_trunc('minute', session.created_at))
	), event AS (
		INSERT INTO events (user_id, type, ref_id, created_at)
		SELECT user_id, @event_type, id, created_at FROM session WHERE station_id IS NOT NULL
	)
	INSERT INTO measurements (session_id, user_id, measured_at, type, value)
	SELECT id, user_id, measured_at, items.key, CAST(items.value AS double precision)
	FROM session, json_each_text(@values) AS items`

// insertSession stores the session, with its event if it is a station's, and recomputes the score,
// in tx, which holds the member's lock. It stores nothing when the id, or the time at that station
// or scale, is already taken.
func insertSession(tx *gorm.DB, user account.User, session newSession, now time.Time) (isInserted bool, err error) {
	var referenceHeightCm *float64
	if session.values.NeedsHeight() {
		heightCm, err := findHeight(tx, user, session)
		if err != nil {
			return false, err
		}
		session.values.DeriveBMI(heightCm)
		referenceHeightCm = &heightCm
	}
	result := tx.Exec(insertSessionSQL, map[string]any{
		"id": session.id, "user_id": user.ID, "source": session.source, "station_id": session.stationID,
		"credential_hash": session.credentialHash, "measured_at": session.measuredAt,
		"reference_height_cm": referenceHeightCm, "now": now, "values": jsonValue{session.values},
		"event_type": push.MeasurementSessionCreated,
	})
	if result.Error != nil {
		return false, fmt.Errorf("store measurement session %s: %w", session.id, result.Error)
	}
	if result.RowsAffected == 0 {
		return false, nil
	}
	_, err = score.Recompute(tx, user, now)
	return true, err
}

// findHeight returns the session's height, else the latest one measured before it, else the profile's.
func findHeight(tx *gorm.DB, user account.User, session newSession) (float64, error) {
	if heightCm, isMeasured := session.values[metric.Height]; isMeasured {
		return heightCm, nil
	}
	var heights []float64
	err := tx.Table("measurements").
		Where("user_id = ? AND type = ? AND measured_at <= ?", user.ID, metric.Height, session.measuredAt).
		Order("measured_at DESC, session_id DESC").Limit(1).Pluck("value", &heights).Error
	if err != nil {
		return 0, fmt.Errorf("read the height of user %s: %w", user.ID, err)
	}
	if len(heights) == 0 {
		return *user.HeightCm, nil
	}
	return heights[0], nil
}

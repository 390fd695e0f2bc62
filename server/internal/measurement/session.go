// Package measurement stores and serves measurement sessions and their attached files.
package measurement

import (
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/clock"
	"jaeda/internal/database"
	"jaeda/internal/metric"
)

// Source is where a measurement session was taken.
type Source string

// The sources.
const (
	SourceStation Source = "station"
	SourceScale   Source = "scale"
	SourceManual  Source = "manual"
)

// Session is the set of values measured at one time. Bands and advice are computed when it is
// read, so that they follow a corrected profile.
type Session struct {
	ID          uuid.UUID
	Source      Source
	StationID   *uuid.UUID
	StationName *string
	MeasuredAt  time.Time
	Items       []metric.Item
	Advice      metric.Advice
	Files       []File
	// Body is what the bands of Items rest on.
	Body metric.Body
}

// Service owns the transactions on measurement sessions.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
	files *FileStore
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, files *FileStore) *Service {
	return &Service{db: db, clock: clock, files: files}
}

// sessionColumns aggregates values and files, so that any number of sessions is one statement.
const sessionColumns = `sessions.id, sessions.source, sessions.station_id, sessions.measured_at, sessions.reference_height_cm,
	(SELECT name FROM stations WHERE id = sessions.station_id) AS station_name,
	(SELECT string_agg(type || ' ' || value, ' ') FROM measurements WHERE session_id = sessions.id) AS values,
	(SELECT json_agg(files ORDER BY position) FROM measurement_files AS files WHERE session_id = sessions.id) AS files`

// sessionRow receives sessionColumns, which an outer join may leave NULL.
type sessionRow struct {
	ID                uuid.UUID
	Source            sql.NullString
	StationID         *uuid.UUID
	StationName       *string
	MeasuredAt        sql.NullTime
	ReferenceHeightCm sql.NullFloat64
	Values            scannedValues `gorm:"type:text"`
	Files             []File        `gorm:"serializer:json"`
}

// listTargets returns the scan targets of sessionColumns.
func (r *sessionRow) listTargets() []any {
	return []any{
		&r.ID, &r.Source, &r.StationID, &r.MeasuredAt, &r.ReferenceHeightCm,
		&r.StationName, &r.Values, database.JSONTarget{Pointer: &r.Files},
	}
}

func (r sessionRow) toSession(user account.User) Session {
	body := buildBody(user, r.ReferenceHeightCm.Float64)
	items := metric.ClassifyValues(metric.Values(r.Values), body)
	return Session{
		ID:          r.ID,
		Source:      Source(r.Source.String),
		StationID:   r.StationID,
		StationName: r.StationName,
		MeasuredAt:  r.MeasuredAt.Time,
		Items:       items,
		Advice:      metric.ComputeAdvice(items),
		Files:       r.Files,
		Body:        body,
	}
}

func buildBody(user account.User, heightCm float64) metric.Body {
	return metric.Body{IsFemale: *user.Sex == account.SexFemale, HeightCm: heightCm}
}

// selectSessions starts a query on the member's sessions that are not deleted.
func selectSessions(db *gorm.DB, userID uuid.UUID, columns string) *gorm.DB {
	return db.Table("measurement_sessions AS sessions").Select(columns).
		Where("sessions.user_id = ? AND sessions.deleted_at IS NULL", userID)
}

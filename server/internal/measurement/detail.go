package measurement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/metric"
)

// Detail is a session with the context in which each of its values is read.
type Detail struct {
	Session
	// BandRanges has no ranges for height.
	BandRanges map[metric.Type][]metric.BandRange
	// PreviousValues has no entry for a type that was not measured before.
	PreviousValues map[metric.Type]PreviousValue
}

// PreviousValue is the latest value of a type that was measured before a session.
type PreviousValue struct {
	Value      float64   `json:"value"`
	MeasuredAt time.Time `json:"measured_at"`
}

const detailColumns = sessionColumns + `,
	(SELECT json_object_agg(current.type, previous) FROM measurements AS current,
	 LATERAL (SELECT value, measured_at FROM measurements
	          WHERE user_id = current.user_id AND type = current.type
	            AND (measured_at, session_id) < (current.measured_at, current.session_id)
	          ORDER BY measured_at DESC, session_id DESC LIMIT 1) AS previous
	 WHERE current.session_id = sessions.id) AS previous_values`

// GetDetail returns one of the member's sessions.
func (s *Service) GetDetail(ctx context.Context, user account.User, sessionID uuid.UUID) (Detail, error) {
	var row struct {
		Session        sessionRow                    `gorm:"embedded"`
		PreviousValues map[metric.Type]PreviousValue `gorm:"serializer:json"`
	}
	result := selectSessions(s.db.WithContext(ctx), user.ID, detailColumns).Where("sessions.id = ?", sessionID).Find(&row)
	if result.Error != nil {
		return Detail{}, fmt.Errorf("read measurement session %s: %w", sessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		return Detail{}, newSessionNotFoundError(sessionID)
	}

	body := buildBody(user, row.Session.ReferenceHeightCm.Float64)
	bandRanges := map[metric.Type][]metric.BandRange{}
	for measurementType := range row.Session.Values {
		bandRanges[measurementType] = metric.ListBandRanges(measurementType, metric.Values(row.Session.Values), body)
	}
	return Detail{Session: row.Session.toSession(user), BandRanges: bandRanges, PreviousValues: row.PreviousValues}, nil
}

func newSessionNotFoundError(sessionID uuid.UUID) error {
	return apperror.New(apperror.NotFound, "measurement session %s does not exist", sessionID)
}

package score

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/calendar"
	"jaeda/internal/clock"
)

// Record is the part of a health_scores row from which the score is served. Its JSON form is that
// of to_json(health_scores), so that another package's statement can select it as one column.
type Record struct {
	LocalDate  calendar.Date `json:"local_date"`
	RealAge    int           `json:"real_age"`
	Components []Component   `json:"components" gorm:"serializer:json"`
}

// TableName implements gorm's Tabler.
func (Record) TableName() string { return "health_scores" }

// Service serves members' scores.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// GetScore returns the member's score as of today.
func (s *Service) GetScore(ctx context.Context, user account.User) (Score, error) {
	var record Record
	if err := s.db.WithContext(ctx).Select("local_date", "real_age", "components").Where("user_id = ?", user.ID).Find(&record).Error; err != nil {
		return Score{}, fmt.Errorf("read the score of user %s: %w", user.ID, err)
	}
	return s.ResolveRecord(ctx, user, record)
}

// ResolveRecord returns the score of record if it is current. A zero record, or one from another
// local date or for another age, is recomputed and stored.
func (s *Service) ResolveRecord(ctx context.Context, user account.User, record Record) (Score, error) {
	now := s.clock.Now()
	if record.LocalDate == user.GetLocalDate(now) && record.RealAge == user.GetAge(now) {
		return ComputeScore(record.Components, record.RealAge), nil
	}
	var result Score
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lockedUser, err := account.LockUser(tx, user.ID)
		if err != nil {
			return err
		}
		result, err = Recompute(tx, lockedUser, now)
		return err
	})
	return result, err
}

const selectInputsSQL = `
	SELECT
		(SELECT json_agg(latest)
		 FROM unnest(ARRAY['bmi', 'systolic', 'diastolic', 'glucose', 'totalChol', 'stress']) AS types (name),
		 LATERAL (SELECT type, value, measured_at, session_id FROM measurements
		          WHERE user_id = @user_id AND type = types.name
		          ORDER BY measured_at DESC, session_id DESC LIMIT 1) AS latest) AS latest_values,
		(SELECT json_agg(days)
		 FROM (SELECT CAST(@today AS date) - local_date AS days_ago, step_count, sleep_minutes FROM daily_summaries
		       WHERE user_id = @user_id AND local_date BETWEEN @first_date AND @today) AS days) AS days`

const upsertScoreSQL = `
	INSERT INTO health_scores (user_id, computed_at, local_date, real_age, health_index, body_age, inputs_session_id, components)
	VALUES (?, ?, ?, ?, ?, ?, ?, ?)
	ON CONFLICT (user_id) DO UPDATE SET
		computed_at = excluded.computed_at, local_date = excluded.local_date, real_age = excluded.real_age,
		health_index = excluded.health_index, body_age = excluded.body_age,
		inputs_session_id = excluded.inputs_session_id, components = excluded.components`

// Recompute stores the member's score in tx, which holds the member's lock.
func Recompute(tx *gorm.DB, user account.User, now time.Time) (Score, error) {
	today := user.GetLocalDate(now)
	var current inputs
	err := tx.Raw(selectInputsSQL, map[string]any{
		"user_id": user.ID, "today": today, "first_date": today - averagedDayCount,
	}).Find(&current).Error
	if err != nil {
		return Score{}, fmt.Errorf("read the score inputs of user %s: %w", user.ID, err)
	}

	result := ComputeScore(current.buildComponents(), user.GetAge(now))
	components, err := json.Marshal(result.Components)
	if err != nil {
		return Score{}, fmt.Errorf("encode the score components of user %s: %w", user.ID, err)
	}
	err = tx.Exec(upsertScoreSQL, user.ID, now, today, result.RealAge, result.Index, result.BodyAge,
		findNewestSessionID(result.Components), string(components)).Error
	if err != nil {
		return Score{}, fmt.Errorf("store the score of user %s: %w", user.ID, err)
	}
	return result, nil
}

func findNewestSessionID(components []Component) *uuid.UUID {
	var newest Component
	for _, component := range components {
		if component.MeasuredAt != nil && (newest.MeasuredAt == nil || component.MeasuredAt.After(*newest.MeasuredAt)) {
			newest = component
		}
	}
	return newest.SessionID
}

package score

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/clock"
	"jaeda/internal/database"
)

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
	read := s.PrepareScore(ctx, user)
	if err := database.ScanRow(s.db.WithContext(ctx), read.RowQuery); err != nil {
		return Score{}, fmt.Errorf("read the score of user %s: %w", user.ID, err)
	}
	return read.Finish()
}

// PrepareScore returns the read of the member's score. Finish recomputes and stores a score that is
// missing, from another local date or for another age.
func (s *Service) PrepareScore(ctx context.Context, user account.User) database.Read[Score] {
	now := s.clock.Now()
	realAge := user.GetAge(now)
	var components []Component
	return database.Read[Score]{
		RowQuery: database.RowQuery{
			SQL:       `SELECT (SELECT components FROM health_scores WHERE user_id = ? AND local_date = ? AND real_age = ?)`,
			Arguments: []any{user.ID, user.GetLocalDate(now), realAge},
			Targets:   []any{database.JSONTarget{Pointer: &components}},
		},
		Finish: func() (Score, error) {
			// A current score without data has an empty list, which is not nil.
			if components == nil {
				return s.refreshScore(ctx, user, now)
			}
			return ComputeScore(components, realAge), nil
		},
	}
}

func (s *Service) refreshScore(ctx context.Context, user account.User, now time.Time) (Score, error) {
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

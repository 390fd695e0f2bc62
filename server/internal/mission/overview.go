package mission

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/calendar"
	"jaeda/internal/database"
)

// Overview is a member's missions on one local date.
type Overview struct {
	Date      calendar.Date
	DayEndsAt time.Time
	// Items holds the current period of each active mission, then other periods that can be claimed.
	Items         []OverviewItem
	WaterTapCount int
	// TapIDs identifies the water taps and check-ins of Date.
	TapIDs []uuid.UUID
	Streak StreakSummary
}

// OverviewItem is a member's progress in one period of one mission.
type OverviewItem struct {
	MissionID    uuid.UUID     `json:"id"`
	TitleKo      string        `json:"title_ko"`
	TitleEn      string        `json:"title_en"`
	Kind         Kind          `json:"kind"`
	Period       Period        `json:"period"`
	Target       int           `json:"target"`
	Points       int           `json:"points"`
	PeriodStart  calendar.Date `json:"period_start"`
	Progress     int           `json:"progress"`
	Status       Status        `json:"status"`
	PeriodEndsAt time.Time     `json:"-"`
	IsCurrent    bool          `json:"-"`
}

// overviewRows is the result of overviewQuery.
type overviewRows struct {
	Items           []OverviewItem
	WaterTapIDs     []uuid.UUID
	CheckInIDs      []uuid.UUID
	Streaks         []streak
	HasNewRevisions bool
}

// overviewQuery returns one row because Home includes it; each part is bounded by dates.
const overviewQuery = `
SELECT
	(SELECT json_agg(item) FROM (
		SELECT m.id, m.title_ko, m.title_en, m.kind, m.period,
			CASE m.period WHEN 'daily' THEN input.today ELSE input.monday END AS period_start,
			COALESCE(p.progress, 0) AS progress, COALESCE(p.status, 'open') AS status,
			CASE WHEN p.status <> 'open' THEN p.target ELSE m.target END AS target,
			CASE WHEN p.status <> 'open' THEN p.points ELSE m.points END AS points
		FROM missions m
		LEFT JOIN mission_progress p ON p.user_id = input.user_id AND p.mission_id = m.id
			AND p.period_start IN (input.today, input.monday)
			AND p.period_start = CASE m.period WHEN 'daily' THEN input.today ELSE input.monday END
		WHERE m.active
		UNION ALL
		SELECT m.id, m.title_ko, m.title_en, m.kind, m.period, p.period_start, p.progress, p.status, p.target, p.points
		FROM mission_progress p
		JOIN missions m ON m.id = p.mission_id
		WHERE p.user_id = input.user_id AND p.status = 'completed' AND p.period_start >= input.oldest_start
			AND NOT (m.active AND p.period_start = CASE m.period WHEN 'daily' THEN input.today ELSE input.monday END)
	) AS item),
	taps.water_tap_ids, taps.check_in_ids,
	(SELECT json_agg(json_build_object('first_date', first_date, 'last_date', last_date))
		FROM streaks WHERE user_id = input.user_id AND last_date >= input.monday - 1),
	EXISTS (SELECT FROM missions WHERE (active OR effective_at >= input.oldest_start - 1)
		AND to_jsonb(revision) IS DISTINCT FROM (SELECT mission_revisions FROM mission_states WHERE user_id = input.user_id) -> id::text)
FROM (SELECT ?::uuid, ?::date, ?::date, ?::date) AS input (user_id, today, monday, oldest_start),
LATERAL (
	SELECT json_agg(id) FILTER (WHERE mission_id IS NULL) AS water_tap_ids,
		json_agg(id) FILTER (WHERE mission_id IS NOT NULL) AS check_in_ids
	FROM mission_taps WHERE user_id = input.user_id AND local_date = input.today
) AS taps`

// GetOverview returns the member's missions.
func (s *Service) GetOverview(ctx context.Context, user account.User) (Overview, error) {
	read := s.PrepareOverview(ctx, user)
	if err := database.ScanRow(s.db.WithContext(ctx), read.RowQuery); err != nil {
		return Overview{}, fmt.Errorf("load missions: %w", err)
	}
	return read.Finish()
}

// PrepareOverview returns the read of the member's missions. Finish runs further statements only on
// the member's first request after a change of the catalog.
func (s *Service) PrepareOverview(ctx context.Context, user account.User) database.Read[Overview] {
	today := user.GetLocalDate(s.clock.Now())
	var rows overviewRows
	return database.Read[Overview]{
		RowQuery: rows.buildQuery(user.ID, today),
		Finish: func() (overview Overview, err error) {
			if rows.HasNewRevisions {
				rows, err = s.applyNewRevisions(ctx, user, today)
			}
			return rows.buildOverview(today, user.GetLocation()), err
		},
	}
}

func (s *Service) applyNewRevisions(ctx context.Context, user account.User, today calendar.Date) (overviewRows, error) {
	var rows overviewRows
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, user.ID); err != nil {
			return err
		}
		if _, err := BeginProgressUpdate(tx, user, today); err != nil {
			return err
		}
		return database.ScanRow(tx, rows.buildQuery(user.ID, today))
	})
	return rows, err
}

// buildQuery returns the query that fills r.
func (r *overviewRows) buildQuery(userID uuid.UUID, today calendar.Date) database.RowQuery {
	return database.RowQuery{
		SQL:       overviewQuery,
		Arguments: []any{userID, today, today.WeekStart(), findOldestClaimableStart(today)},
		Targets: []any{
			database.JSONTarget{Pointer: &r.Items},
			database.JSONTarget{Pointer: &r.WaterTapIDs},
			database.JSONTarget{Pointer: &r.CheckInIDs},
			database.JSONTarget{Pointer: &r.Streaks},
			&r.HasNewRevisions,
		},
	}
}

func (r overviewRows) buildOverview(today calendar.Date, location *time.Location) Overview {
	var current, claimable []OverviewItem
	for _, item := range r.Items {
		item.PeriodEndsAt = item.Period.FindEnd(item.PeriodStart, location).UTC()
		item.IsCurrent = item.PeriodStart == item.Period.FindStart(today)
		if item.IsCurrent {
			current = append(current, item)
		} else if item.Period.isClaimable(item.PeriodStart, today) {
			claimable = append(claimable, item)
		}
	}
	slices.SortFunc(current, compareItems)
	slices.SortFunc(claimable, compareItems)
	return Overview{
		Date:          today,
		DayEndsAt:     PeriodDaily.FindEnd(today, location).UTC(),
		Items:         slices.Concat(current, claimable),
		WaterTapCount: len(r.WaterTapIDs),
		TapIDs:        slices.Concat(r.WaterTapIDs, r.CheckInIDs),
		Streak:        summarizeStreaks(r.Streaks, today),
	}
}

// compareItems orders daily before weekly, then newest period first, then by creation, which ids follow.
func compareItems(a, b OverviewItem) int {
	return cmp.Or(
		cmp.Compare(a.Period.countDays(), b.Period.countDays()),
		cmp.Compare(b.PeriodStart, a.PeriodStart),
		bytes.Compare(a.MissionID[:], b.MissionID[:]),
	)
}

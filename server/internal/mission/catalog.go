package mission

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"jaeda/internal/apperror"
	"jaeda/internal/audit"
	"jaeda/internal/database"
	"jaeda/internal/idempotency"
	"jaeda/internal/localized"
	"jaeda/internal/pagination"
)

// Patch holds the editable fields of a mission. A nil field is left unchanged.
type Patch struct {
	Title  *localized.Text
	Target *int
	Points *int
	Active *bool
}

// SearchMissions returns one page of the missions whose title contains query, newest first.
func (s *Service) SearchMissions(ctx context.Context, query string, request pagination.Request) (pagination.Page[Mission], error) {
	pattern := database.BuildContainsPattern(strings.TrimSpace(query))
	var missions []Mission
	err := s.db.WithContext(ctx).
		Where("title_ko ILIKE ? OR title_en ILIKE ?", pattern, pattern).
		Scopes(request.OrderNewestFirst("created_at", "id")).
		Find(&missions).Error
	if err != nil {
		return pagination.Page[Mission]{}, fmt.Errorf("search missions: %w", err)
	}
	return pagination.BuildPage(request, missions, func(mission Mission) pagination.Cursor {
		return pagination.Cursor{Time: mission.CreatedAt, ID: mission.ID}
	}), nil
}

// CreateMission adds mission to the catalog, and assigns its id, timestamps and revision.
// A repeat returns the stored mission.
func (s *Service) CreateMission(ctx context.Context, operatorID uuid.UUID, request idempotency.Request, mission Mission) (Mission, error) {
	now := s.clock.Now()
	mission.ID, mission.CreatedAt, mission.EffectiveAt, mission.Revision = database.NewID(), now, now, 1
	if err := mission.normalize(); err != nil {
		return Mission{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		missionID, isRepeat, err := request.ClaimKey(tx, mission.ID)
		if err != nil {
			return err
		}
		if isRepeat {
			mission, err = findMission(tx, missionID)
			return err
		}
		if err := tx.Create(&mission).Error; err != nil {
			return fmt.Errorf("create mission: %w", err)
		}
		return audit.RecordWrite(tx, now, operatorID, audit.MissionCreated, mission.toAuditTarget())
	})
	return mission, err
}

// UpdateMission applies patch. Completed periods keep their target and points.
func (s *Service) UpdateMission(ctx context.Context, operatorID, missionID uuid.UUID, patch Patch) (Mission, error) {
	now := s.clock.Now()
	var mission Mission
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		mission, err = findMission(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), missionID)
		if err != nil {
			return err
		}
		mission.applyPatch(patch, now)
		if err := mission.normalize(); err != nil {
			return err
		}
		if err := tx.Save(&mission).Error; err != nil {
			return fmt.Errorf("update mission %s: %w", missionID, err)
		}
		return audit.RecordWrite(tx, now, operatorID, audit.MissionUpdated, mission.toAuditTarget())
	})
	return mission, err
}

func (m *Mission) applyPatch(patch Patch, now time.Time) {
	previous := *m
	if patch.Title != nil {
		m.Title = *patch.Title
	}
	if patch.Target != nil {
		m.Target = *patch.Target
	}
	if patch.Points != nil {
		m.Points = *patch.Points
	}
	if patch.Active != nil {
		m.Active = *patch.Active
	}
	m.recordRevision(previous, now)
}

func (m *Mission) toAuditTarget() audit.Target {
	return audit.Target{ID: m.ID, NameKo: m.Title.Ko, NameEn: m.Title.En}
}

func (m *Mission) normalize() (err error) {
	if maxTarget := WaterTapLimit * m.Period.countDays(); m.Kind == KindWater && m.Target > maxTarget {
		return apperror.New(apperror.ValueOutOfRange, "target %d exceeds %d, the limit of a %s water mission",
			m.Target, maxTarget, m.Period).WithField("target")
	}
	m.Title, err = m.Title.Normalize("title")
	return err
}

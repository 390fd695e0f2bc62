// Package mission manages the mission catalog and members' progress, taps, claims and streaks.
package mission

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jaeda/internal/apperror"
	"jaeda/internal/clock"
	"jaeda/internal/localized"
)

// Kind is what advances a mission.
type Kind string

// The kinds: synced steps, water taps, and check-ins.
const (
	KindSteps  Kind = "steps"
	KindWater  Kind = "water"
	KindCustom Kind = "custom"
)

// Mission is an entry of the catalog. It is deactivated, never deleted.
type Mission struct {
	ID        uuid.UUID
	Title     localized.Text `gorm:"embedded;embeddedPrefix:title_"`
	Kind      Kind
	Period    Period
	Target    int
	Points    int
	Active    bool
	CreatedAt time.Time
	// Revision counts the edits of Target, Points and Active, from 1. It began at EffectiveAt.
	Revision    int
	EffectiveAt time.Time
	// PreviousTerms has one element for each earlier revision, oldest first.
	PreviousTerms []terms `gorm:"serializer:json"`
}

// Service manages missions and members' progress.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

func findMission(db *gorm.DB, missionID uuid.UUID) (Mission, error) {
	var mission Mission
	err := db.Where("id = ?", missionID).Take(&mission).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Mission{}, apperror.New(apperror.NotFound, "mission %s does not exist", missionID)
	}
	if err != nil {
		return Mission{}, fmt.Errorf("load mission %s: %w", missionID, err)
	}
	return mission, nil
}

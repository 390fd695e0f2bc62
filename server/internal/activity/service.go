package activity

import (
	"gorm.io/gorm"

	"jaeda/internal/clock"
)

// Service manages a member's devices, samples and daily summaries.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

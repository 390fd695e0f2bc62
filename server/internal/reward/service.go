// Package reward manages the points ledger, the gift catalog and redemptions.
package reward

import (
	"gorm.io/gorm"

	"jaeda/internal/clock"
)

// Service manages points, gifts and redemptions. Its transactions lock the member, then gifts.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

package mission

import (
	"github.com/google/uuid"

	"jaeda/internal/calendar"
)

// Status is the state of one member's mission period. It only moves forward.
type Status string

// The statuses, in order.
const (
	StatusOpen      Status = "open"
	StatusCompleted Status = "completed"
	StatusClaimed   Status = "claimed"
)

// periodProgress is one member's progress in one period of one mission.
type periodProgress struct {
	UserID      uuid.UUID     `gorm:"primaryKey"`
	PeriodStart calendar.Date `gorm:"primaryKey;autoIncrement:false"`
	MissionID   uuid.UUID     `gorm:"primaryKey"`
	Progress    int
	Status      Status
	Target      int
	Points      int
}

// TableName implements GORM's schema.Tabler.
func (periodProgress) TableName() string {
	return "mission_progress"
}

// applyAmount returns the progress for a period with amount steps, taps or check-ins in total.
// Once completed, it keeps its target and points, even when band data later lowers the step count.
func (p periodProgress) applyAmount(mission Mission, amount int) periodProgress {
	if p.Status == StatusOpen {
		p.Target, p.Points = mission.Target, mission.Points
		if amount >= p.Target {
			p.Status = StatusCompleted
		}
	}
	p.Progress = amount
	if mission.Kind == KindCustom {
		p.Progress = min(p.Progress, p.Target)
	}
	if p.Status != StatusOpen {
		p.Progress = max(p.Progress, p.Target)
	}
	return p
}

// dailyAmount is the steps, water taps or check-ins of one date. MissionID is set for check-ins.
type dailyAmount struct {
	LocalDate calendar.Date
	Kind      Kind
	MissionID uuid.NullUUID
	Amount    int
}

func (m Mission) sumAmounts(amounts []dailyAmount, start calendar.Date) int {
	sum, nextStart := 0, m.Period.findNextStart(start)
	for _, amount := range amounts {
		isForMission := amount.Kind == m.Kind && (m.Kind != KindCustom || amount.MissionID.UUID == m.ID)
		if isForMission && start <= amount.LocalDate && amount.LocalDate < nextStart {
			sum += amount.Amount
		}
	}
	return sum
}

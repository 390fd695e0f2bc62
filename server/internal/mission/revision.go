package mission

import (
	"time"

	"jaeda/internal/account"
	"jaeda/internal/calendar"
)

// terms are the fields that decide whether a period is completed and what it pays.
type terms struct {
	Target      int       `json:"target"`
	Points      int       `json:"points"`
	Active      bool      `json:"active"`
	EffectiveAt time.Time `json:"effective_at"`
}

// missionPeriod names one period of one revision of a mission.
type missionPeriod struct {
	mission Mission
	start   calendar.Date
}

// recordRevision starts a new revision at now if the terms differ from those of previous.
func (m *Mission) recordRevision(previous Mission, now time.Time) {
	if m.Target == previous.Target && m.Points == previous.Points && m.Active == previous.Active {
		return
	}
	m.PreviousTerms = append(m.PreviousTerms, terms{previous.Target, previous.Points, previous.Active, previous.EffectiveAt})
	m.EffectiveAt = now
	m.Revision++
}

// listRevisions returns the mission as it was in each revision, oldest first.
func (m Mission) listRevisions() []Mission {
	var revisions []Mission
	for index, previous := range m.PreviousTerms {
		revision := m
		revision.Target, revision.Points, revision.Active = previous.Target, previous.Points, previous.Active
		revision.EffectiveAt, revision.Revision = previous.EffectiveAt, index+1
		revision.PreviousTerms = m.PreviousTerms[:index]
		revisions = append(revisions, revision)
	}
	return append(revisions, m)
}

// listPeriods returns the distinct periods that contain dates, each with its last revision. It omits
// a period that ended before the account or the mission was created, or while the mission was inactive.
func (m Mission) listPeriods(user account.User, dates ...calendar.Date) []missionPeriod {
	revisions := m.listRevisions()
	var periods []missionPeriod
	for _, start := range m.Period.listStarts(dates) {
		end := m.Period.FindEnd(start, user.GetLocation())
		var last Mission
		for _, revision := range revisions {
			if revision.EffectiveAt.Before(end) {
				last = revision
			}
		}
		if last.Active && end.After(user.CreatedAt) {
			periods = append(periods, missionPeriod{last, start})
		}
	}
	return periods
}

// listUnappliedPeriods returns the claimable periods of each active revision after appliedRevision, in order.
func (m Mission) listUnappliedPeriods(user account.User, appliedRevision int, today calendar.Date) []missionPeriod {
	var periods []missionPeriod
	revisions := m.listRevisions()
	for index, revision := range revisions {
		if revision.Revision <= appliedRevision {
			continue
		}
		// Tomorrow has data after a move west, or from a phone whose clock is ahead.
		lastDate := today + 1
		if index+1 < len(revisions) {
			lastDate = user.GetLocalDate(revisions[index+1].EffectiveAt)
		}
		var dates []calendar.Date
		for date := max(user.GetLocalDate(revision.EffectiveAt), findOldestClaimableStart(today)); date <= lastDate; date++ {
			dates = append(dates, date)
		}
		periods = append(periods, revision.listPeriods(user, dates...)...)
	}
	return periods
}

// Package calendar provides calendar dates and their relation to instants in a time zone.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// DaysPerWeek is the number of dates in a week.
const DaysPerWeek = 7

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date without a time zone, as the number of days since 1970-01-01.
// Dates are compared and shifted with the integer operators.
type Date int

// NewDate returns the date with the given components.
func NewDate(year int, month time.Month, day int) Date {
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// DateOf returns the date of instant in the instant's own location.
func DateOf(instant time.Time) Date {
	return NewDate(instant.Date())
}

// Time returns midnight UTC of the date, the form that drivers and encoders use for dates.
func (d Date) Time() time.Time {
	return time.Unix(int64(d)*secondsPerDay, 0).UTC()
}

// StartIn returns the first instant of the date in location.
func (d Date) StartIn(location *time.Location) time.Time {
	year, month, day := d.Time().Date()
	start := time.Date(year, month, day, 0, 0, 0, 0, location)
	if DateOf(start) < d {
		// A clock change skipped midnight, so the date begins with that change.
		_, start = start.ZoneBounds()
	}
	return start
}

// WeekStart returns the Monday of the date's week.
func (d Date) WeekStart() Date {
	return d - Date((d.Time().Weekday()+DaysPerWeek-time.Monday)%DaysPerWeek)
}

// String formats the date as YYYY-MM-DD.
func (d Date) String() string {
	return d.Time().Format(time.DateOnly)
}

// UnmarshalText parses YYYY-MM-DD.
func (d *Date) UnmarshalText(text []byte) error {
	midnight, err := time.Parse(time.DateOnly, string(text))
	if err != nil {
		return fmt.Errorf("parse date: %w", err)
	}
	*d = DateOf(midnight)
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return d.Time(), nil
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: source has type %T, expected time.Time", source)
	}
	*d = DateOf(midnight)
	return nil
}

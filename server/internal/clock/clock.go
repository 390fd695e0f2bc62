// Package clock provides the current time and time zones.
package clock

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The container image has no time zone database.
)

// MaxSkew is how far the time of a phone, band or station may be ahead of the server's.
const MaxSkew = 10 * time.Minute

// Clock is the source of the current time.
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now returns the time in UTC, truncated to PostgreSQL's microsecond precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

var (
	locationsByName sync.Map
	zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[\w+-]+)*$`)
)

// LoadLocation returns the IANA time zone with the given name. Results are
// cached because time.LoadLocation parses the zone's file on every call.
func LoadLocation(name string) (*time.Location, error) {
	if location, ok := locationsByName.Load(name); ok {
		return location.(*time.Location), nil
	}
	// time.LoadLocation also accepts "", "Local" and paths such as "Asia//Seoul".
	if name == "Local" || !zoneNamePattern.MatchString(name) {
		return nil, fmt.Errorf("unknown time zone %s", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}

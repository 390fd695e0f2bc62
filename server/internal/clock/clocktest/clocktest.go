// Package clocktest provides a clock that tests control.
package clocktest

import (
	"sync"
	"time"
)

// Clock changes only through Set and Advance. It is safe for concurrent use.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// New returns a Clock set to now.
func New(now time.Time) *Clock {
	return &Clock{now: now.UTC()}
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set changes the clock's time to now.
func (c *Clock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance adds duration to the clock's time.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}

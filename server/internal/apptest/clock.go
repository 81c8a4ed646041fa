package apptest

import (
	"sync/atomic"
	"time"
)

// StartTime is where a test's clock stands until the test moves it: Monday 11 January 2027, 10:00 in Paris.
var StartTime = time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)

// Clock is a clock that moves only when told to.
type Clock struct {
	elapsed atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return StartTime.Add(time.Duration(c.elapsed.Load()))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}

// Set moves the clock to an RFC 3339 time, and panics if timestamp is not one.
func (c *Clock) Set(timestamp string) {
	instant, err := time.Parse(time.RFC3339, timestamp)
	if err != nil {
		panic(err)
	}
	c.elapsed.Store(int64(instant.Sub(StartTime)))
}

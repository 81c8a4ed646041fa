package standin

import (
	"sync/atomic"
	"time"
)

// OffsetClock follows the system clock at an offset that end-to-end tests set.
type OffsetClock struct {
	offset atomic.Int64
}

// Now returns the shifted time.
func (c *OffsetClock) Now() time.Time {
	return time.Now().UTC().Add(time.Duration(c.offset.Load()))
}

// SetOffset replaces the offset.
func (c *OffsetClock) SetOffset(offset time.Duration) {
	c.offset.Store(int64(offset))
}

package offer

import (
	"sync"
	"time"
)

const (
	broadFilterLifetime = time.Minute
	maxBroadFilterCount = 10_000
)

// broadFilterCache remembers which filters reached countCap, so that they are not counted on every request.
// It holds no offer: a stale entry can only show "1,000+" for a filter that has just dropped below it.
type broadFilterCache struct {
	mutex     sync.RWMutex
	expiresAt map[Filter]time.Time
}

func (c *broadFilterCache) contains(filter Filter, now time.Time) bool {
	c.mutex.RLock()
	defer c.mutex.RUnlock()
	return c.expiresAt[filter].After(now)
}

func (c *broadFilterCache) add(filter Filter, now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.expiresAt == nil || len(c.expiresAt) >= maxBroadFilterCount {
		c.expiresAt = map[Filter]time.Time{}
	}
	c.expiresAt[filter] = now.Add(broadFilterLifetime)
}

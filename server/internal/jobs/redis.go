package jobs

import (
	"fmt"

	"github.com/redis/go-redis/v9"
)

// NewRedisClient returns a client for redisURL that honours context deadlines, so that a Redis outage cannot stall a request.
func NewRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	options.MaxRetries = 1
	options.DialerRetries = 1
	return redis.NewClient(options), nil
}

// Package standin runs local replacements for SMTP, the S3 store and Redis, for development and tests.
// The real clients talk to them over loopback.
package standin

import (
	"fmt"
	"os"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"

	"jalon.app/server/internal/app"
	"jalon.app/server/internal/auth"
	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/legal"
	"jalon.app/server/internal/mail"
	"jalon.app/server/internal/objectstore"
)

// Services are the running stand-ins.
type Services struct {
	Inbox    *Inbox
	Store    *Store
	RedisURL string

	redis     *redis.Client
	stopRedis func()
}

// Start runs the stand-ins. Objects go under objectDirectory, or in memory for "".
// A real Redis is used if REDIS_URL is set.
func Start(objectDirectory string) (*Services, error) {
	services := &Services{RedisURL: os.Getenv("REDIS_URL"), stopRedis: func() {}}
	var err error
	if services.RedisURL == "" {
		if services.RedisURL, services.stopRedis, err = startMiniredis(); err != nil {
			return nil, err
		}
	}
	if services.redis, err = jobs.NewRedisClient(services.RedisURL); err != nil {
		return nil, err
	}
	if services.Inbox, err = StartInbox(); err != nil {
		return nil, err
	}
	if services.Store, err = StartStore(objectDirectory); err != nil {
		return nil, err
	}
	return services, nil
}

func startMiniredis() (url string, stop func(), err error) {
	server, err := miniredis.Run()
	if err != nil {
		return "", nil, fmt.Errorf("start miniredis: %w", err)
	}
	stopped := make(chan struct{})
	go func() {
		for {
			select {
			case <-stopped:
				return
			case <-time.After(time.Second):
				server.FastForward(time.Second) // miniredis expires keys only when told that time passed.
			}
		}
	}()
	return "redis://" + server.Addr(), func() { close(stopped); server.Close() }, nil
}

// NewDependencies returns clients for the stand-ins. The caller adds the database, the clock and the logger.
func (s *Services) NewDependencies(publicURL, redisNamespace string) app.Dependencies {
	return app.Dependencies{
		Redis:          s.redis,
		RedisNamespace: redisNamespace,
		Store:          objectstore.New(s.Store.Config),
		Mail:           &mail.Sender{Config: mail.Config{Address: s.Inbox.Address, From: "Jalon <no-reply@jalon.test>"}},
		Auth:           auth.Config{PublicURL: publicURL, SessionSecret: "development-only-session-secret-0"},
		BcryptCost:     bcrypt.MinCost,
		Operator:       legal.Operator{Name: "Example Operator", PostalAddress: "1 Example Street", ContactEmail: "contact@jalon.test"},
	}
}

// Close stops the stand-ins.
func (s *Services) Close() {
	_ = s.redis.Close()
	s.stopRedis()
	s.Inbox.Close()
	s.Store.Close()
}

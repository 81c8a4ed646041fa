package app

import (
	"log/slog"

	"github.com/redis/go-redis/v9"

	"jalon.app/server/internal/auth"
	"jalon.app/server/internal/billing"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/legal"
	"jalon.app/server/internal/mail"
	"jalon.app/server/internal/objectstore"
)

// Dependencies is everything outside the process. Each entry point builds its own.
type Dependencies struct {
	DB    *database.DB
	Redis redis.UniversalClient
	// RedisNamespace names the job queue and the event channel.
	RedisNamespace string
	Store          *objectstore.Store
	Mail           *mail.Sender
	Now            calendar.Clock
	Logger         *slog.Logger
	Auth           auth.Config
	BcryptCost     int
	TrustedProxies []string
	BillingStores  billing.Stores
	Operator       legal.Operator
}

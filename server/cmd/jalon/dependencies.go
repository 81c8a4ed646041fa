package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"jalon.app/server/internal/app"
	"jalon.app/server/internal/billing"
	"jalon.app/server/internal/config"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/httpapi"
	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/mail"
	"jalon.app/server/internal/objectstore"
)

// withDatabase calls run with the migrated database at DATABASE_URL.
func withDatabase(ctx context.Context, run func(*database.DB) error) (err error) {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.URL, settings.MaxConnections)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	return run(db)
}

// withApp calls run with the app wired to the real services.
func withApp(ctx context.Context, run func(*app.App, config.Server) error) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	contract, err := httpapi.LoadContract()
	if err != nil {
		return err
	}
	now := func() time.Time { return time.Now().UTC() }
	billingStores, err := billing.NewStores(settings.Billing, settings.Auth.AndroidPackage, now)
	if err != nil {
		return err
	}
	redisClient, err := jobs.NewRedisClient(settings.RedisURL)
	if err != nil {
		return err
	}
	defer func() { _ = redisClient.Close() }()
	if err := redisClient.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("connect to Redis at REDIS_URL: %w", err)
	}
	return withDatabase(ctx, func(db *database.DB) error {
		application, err := app.New(app.Dependencies{
			DB:             db,
			Redis:          redisClient,
			RedisNamespace: "jalon",
			Store:          objectstore.New(settings.Store),
			Mail:           &mail.Sender{Config: settings.Mail},
			Now:            now,
			Logger:         slog.New(slog.NewJSONHandler(os.Stdout, nil)),
			Auth:           settings.Auth,
			BcryptCost:     bcrypt.DefaultCost,
			TrustedProxies: settings.TrustedProxies,
			BillingStores:  billingStores,
			Operator:       settings.Operator,
		}, contract)
		if err != nil {
			return err
		}
		return run(application, settings)
	})
}

package app

import (
	"context"
	"errors"
	"time"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/auth"
	"jalon.app/server/internal/httpapi"
	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/realtime"
	"jalon.app/server/internal/system"
)

// Aliases give the embedded handlers distinct field names.
type (
	systemHandler  = system.Handler
	authHandler    = auth.Handler
	accountHandler = account.Handler
	mediaHandler   = media.Handler
)

type coreRoutes struct {
	*systemHandler
	*authHandler
	*accountHandler
	*mediaHandler
	*realtime.Hub
}

func (a *App) wireCore(contract *httpapi.Contract) (coreRoutes, error) {
	relyingParty, err := auth.NewRelyingParty(a.Auth)
	if err != nil {
		return coreRoutes{}, err
	}
	a.Queue = jobs.NewQueue(a.Redis, a.RedisNamespace, a.Logger)
	a.Events = realtime.NewHub(a.Redis, a.RedisNamespace+":events", a.Logger)
	a.Accounts = &account.Service{DB: a.DB, Now: a.Now}
	a.Sessions = &auth.Sessions{DB: a.DB, Now: a.Now, Events: a.Events, Secret: []byte(a.Auth.SessionSecret)}
	a.Codes = &auth.Codes{DB: a.DB, Now: a.Now, Mail: a.Mail, BcryptCost: a.BcryptCost}
	a.Media = media.NewService(a.DB, a.Store, a.Now)
	a.ModerationQueue = &moderation.Queue{DB: a.DB, Now: a.Now}
	a.Jobs = append(a.Jobs,
		jobs.Job{Name: "media:remove-deleted", Interval: 10 * time.Minute, Run: a.Media.RemoveDeletedObjects},
		jobs.Job{Name: "auth:delete-expired", Interval: time.Hour, Run: func(ctx context.Context) error {
			return errors.Join(auth.DeleteExpiredRecords(ctx, a.DB, a.Now()), httpapi.DeleteExpiredIdempotencyKeys(ctx, a.DB, a.Now()))
		}},
	)
	return coreRoutes{
		systemHandler:  &system.Handler{DB: a.DB, Document: contract.Document},
		accountHandler: &account.Handler{Accounts: a.Accounts, Now: a.Now},
		mediaHandler:   &media.Handler{Media: a.Media},
		Hub:            a.Events,
		authHandler: &auth.Handler{
			Config: a.Auth, Now: a.Now, Accounts: a.Accounts, Sessions: a.Sessions, Codes: a.Codes,
			Passkeys: &auth.Passkeys{DB: a.DB, Now: a.Now, RelyingParty: relyingParty},
		},
	}, nil
}

package app

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/forum"
	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/legal"
	"jalon.app/server/internal/privacy"
)

type (
	privacyService = privacy.Service
	legalHandler   = legal.Handler
)

type privacyRoutes struct {
	*privacyService
	*legalHandler
}

func (a *App) wirePrivacy() privacyRoutes {
	service := &privacy.Service{
		DB: a.DB, Now: a.Now, Sessions: a.Sessions, Codes: a.Codes, ClosureHooks: a.closureHooks,
		ErasePosts: func(ctx context.Context, userID uuid.UUID) error {
			return forum.EraseUserContent(ctx, a.ModerationQueue, userID)
		},
	}
	a.Jobs = append(a.Jobs, jobs.Job{Name: "privacy:purge-accounts", Interval: time.Hour, Run: func(ctx context.Context) error {
		return errors.Join(service.PurgeClosedAccounts(ctx), a.Media.RemoveDeletedObjects(ctx))
	}})
	return privacyRoutes{service, &legal.Handler{Operator: a.Operator}}
}

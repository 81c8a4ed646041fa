// Package app wires the features together. Each feature has one file here.
package app

import (
	"context"
	"fmt"
	"net/http"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/auth"
	"jalon.app/server/internal/home"
	"jalon.app/server/internal/httpapi"
	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/notification"
	"jalon.app/server/internal/realtime"
)

// App is the wired server: its router, its jobs and the services that features share.
type App struct {
	Dependencies
	Router          http.Handler
	Jobs            []jobs.Job
	Queue           *jobs.Queue
	Events          *realtime.Hub
	Accounts        *account.Service
	Sessions        *auth.Sessions
	Codes           *auth.Codes
	Media           *media.Service
	Notifications   *notification.Service
	ModerationQueue *moderation.Queue
	cvServices
	offerServices

	moderationTargets moderation.Targets
	homeSections      []home.Section
	homeCounters      []home.Counter
	closureHooks      []account.ClosureHook
}

// routes implements api.StrictServerInterface by embedding every feature's handlers.
type routes struct {
	coreRoutes
	notificationRoutes
	practiceRoutes
	studyRoutes
	cvRoutes
	offerRoutes
	housingRoutes
	forumRoutes
	editorRoutes
	billingRoutes
	moderationRoutes
	privacyRoutes
	homeRoutes
}

// New wires the features over dependencies. It opens no connection and starts no goroutine.
func New(dependencies Dependencies, contract *httpapi.Contract) (*App, error) {
	app := &App{Dependencies: dependencies, moderationTargets: moderation.Targets{}}
	core, err := app.wireCore(contract)
	if err != nil {
		return nil, err
	}
	handlers := routes{
		coreRoutes:         core,
		notificationRoutes: app.wireNotification(),
		practiceRoutes:     app.wirePractice(),
		studyRoutes:        app.wireStudy(),
		cvRoutes:           app.wireCV(),
		offerRoutes:        app.wireOffer(),
		housingRoutes:      app.wireHousing(),
		forumRoutes:        app.wireForum(),
		editorRoutes:       app.wireEditor(),
		billingRoutes:      app.wireBilling(),
		// These three come last: they use the targets, hooks and sections that the others register.
		moderationRoutes: app.wireModeration(),
		privacyRoutes:    app.wirePrivacy(),
		homeRoutes:       app.wireHome(),
	}
	app.Router, err = httpapi.NewRouter(handlers, httpapi.Options{
		Contract:       contract,
		DB:             app.DB,
		Now:            app.Now,
		Logger:         app.Logger,
		TrustedProxies: app.TrustedProxies,
		Authenticate:   app.Sessions.Authenticate,
	})
	return app, err
}

// RunWorker runs the background jobs until ctx ends.
func (a *App) RunWorker(ctx context.Context) error {
	return a.Queue.RunWorker(ctx, a.Jobs)
}

// RunJob runs the job with the given name once, without the queue.
func (a *App) RunJob(ctx context.Context, name string) error {
	for _, job := range a.Jobs {
		if job.Name == name {
			return job.Run(ctx)
		}
	}
	return fmt.Errorf("no job is named %q", name)
}

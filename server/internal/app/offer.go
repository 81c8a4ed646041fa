package app

import (
	"time"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/application"
	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/offer"
	"jalon.app/server/internal/recruiter"
)

// offerServices are the fields that this feature adds to App.
type offerServices struct {
	Offers       *offer.Service
	Applications *application.Service
}

type (
	offerHandler       = offer.Handler
	applicationHandler = application.Handler
	recruiterHandler   = recruiter.Handler
)

type offerRoutes struct {
	*offerHandler
	*applicationHandler
	*recruiterHandler
}

func (a *App) wireOffer() offerRoutes {
	a.Offers = &offer.Service{
		DB: a.DB, Now: a.Now, Events: a.Events, Queue: a.Queue, Notifications: a.Notifications, ModerationQueue: a.ModerationQueue,
	}
	a.Applications = &application.Service{
		DB: a.DB, Now: a.Now, Events: a.Events, Media: a.Media, Notifications: a.Notifications, RenderPDF: a.CVs.RenderPDF,
	}
	recruiters := &recruiter.Handler{DB: a.DB, Now: a.Now, ModerationQueue: a.ModerationQueue}

	a.moderationTargets[api.ModerationTargetTypeOffer] = offer.ModerationTarget{Offers: a.Offers}
	a.moderationTargets[api.ModerationTargetTypeRecruiterRequest] = recruiter.ModerationTarget{DB: a.DB, Events: a.Events}
	a.homeSections = append(a.homeSections, a.Offers.FillHome)
	a.homeCounters = append(a.homeCounters, a.Applications.CountForHome)
	a.closureHooks = append(a.closureHooks, a.Offers.CloseAllOf, recruiters.DequeueRequestOf)
	a.Jobs = append(a.Jobs,
		jobs.Job{Name: offer.AlertJobName, Interval: 5 * time.Minute, Run: a.Offers.SendAlerts},
		jobs.Job{Name: "offers:close-expired", Interval: 15 * time.Minute, Run: a.Offers.CloseExpired},
		jobs.Job{Name: "applications:purge-old", Interval: time.Hour, Run: a.Applications.PurgeOld},
	)
	return offerRoutes{
		offerHandler:       &offer.Handler{Offers: a.Offers, ListSkills: a.CVs.ListSkills},
		applicationHandler: &application.Handler{Applications: a.Applications},
		recruiterHandler:   recruiters,
	}
}

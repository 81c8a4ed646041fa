package app

import "jalon.app/server/internal/moderation"

type moderationRoutes struct{ *moderation.Handler }

func (a *App) wireModeration() moderationRoutes {
	a.ModerationQueue.Events = a.Events
	return moderationRoutes{&moderation.Handler{
		DB: a.DB, Now: a.Now, Events: a.Events, Sessions: a.Sessions, Notifications: a.Notifications,
		Queue: a.ModerationQueue, Targets: a.moderationTargets,
	}}
}

package app

import (
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/forum"
)

type forumRoutes struct{ *forum.Handler }

func (a *App) wireForum() forumRoutes {
	handler := &forum.Handler{DB: a.DB, Now: a.Now, Events: a.Events, Media: a.Media, Notifications: a.Notifications, Queue: a.ModerationQueue}
	for _, targetType := range []api.ModerationTargetType{api.ModerationTargetTypeThread, api.ModerationTargetTypePost} {
		a.moderationTargets[targetType] = forum.Target{Forum: handler, Type: targetType}
	}
	return forumRoutes{handler}
}

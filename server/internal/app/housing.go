package app

import (
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/housing"
	"jalon.app/server/internal/messaging"
)

type (
	housingHandler   = housing.Handler
	messagingHandler = messaging.Handler
)

type housingRoutes struct {
	*housingHandler
	*messagingHandler
}

func (a *App) wireHousing() housingRoutes {
	listings := &housing.Handler{DB: a.DB, Now: a.Now, Events: a.Events, Media: a.Media, ModerationQueue: a.ModerationQueue}
	messages := &messaging.Handler{DB: a.DB, Now: a.Now, Events: a.Events, ModerationQueue: a.ModerationQueue}
	a.moderationTargets[api.ModerationTargetTypeHousing] = housing.ModerationTarget{Listings: listings}
	a.moderationTargets[api.ModerationTargetTypeMessage] = messaging.ModerationTarget{Messages: messages}
	a.homeCounters = append(a.homeCounters, messages.CountForHome)
	a.closureHooks = append(a.closureHooks, listings.CloseAllOf)
	return housingRoutes{listings, messages}
}

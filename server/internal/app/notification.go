package app

import "jalon.app/server/internal/notification"

type notificationRoutes struct{}

func (a *App) wireNotification() notificationRoutes {
	a.Notifications = &notification.Service{DB: a.DB, Now: a.Now, Events: a.Events}
	return notificationRoutes{}
}

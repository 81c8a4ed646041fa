package app

import (
	"time"

	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/notification"
)

type notificationHandler = notification.Handler

type notificationRoutes struct{ *notificationHandler }

func (a *App) wireNotification() notificationRoutes {
	a.Notifications = &notification.Service{DB: a.DB, Now: a.Now, Events: a.Events, Queue: a.Queue}
	handler := &notification.Handler{Notifications: a.Notifications}
	mailer := &notification.Mailer{DB: a.DB, Now: a.Now, Mail: a.Mail}
	a.homeCounters = append(a.homeCounters, handler.CountForHome)
	a.Jobs = append(a.Jobs,
		jobs.Job{Name: notification.EmailJobName, Interval: time.Minute, Run: mailer.SendDue},
		jobs.Job{Name: "notifications:purge-old", Interval: time.Hour, Run: a.Notifications.PurgeOld},
	)
	return notificationRoutes{handler}
}

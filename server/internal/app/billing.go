package app

import (
	"time"

	"jalon.app/server/internal/billing"
	"jalon.app/server/internal/jobs"
)

type billingService = billing.Service

type billingRoutes struct {
	*billingService
}

func (a *App) wireBilling() billingRoutes {
	service := &billing.Service{DB: a.DB, Now: a.Now, Stores: a.BillingStores, Events: a.Events, Queue: a.Queue}
	a.Jobs = append(a.Jobs,
		jobs.Job{Name: billing.CheckJobName, Interval: time.Minute, Run: service.CheckDueSubscriptions},
		jobs.Job{Name: "billing:delete-expired-notifications", Interval: time.Hour, Run: service.DeleteExpiredNotifications},
	)
	return billingRoutes{service}
}

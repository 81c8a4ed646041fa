package app

import (
	"time"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/practice"
)

type practiceHandler = practice.Handler

type practiceRoutes struct{ *practiceHandler }

func (a *App) wirePractice() practiceRoutes {
	handler := &practice.Handler{DB: a.DB, Now: a.Now, Accounts: a.Accounts, Events: a.Events}
	a.homeSections = append(a.homeSections, handler.FillHome)
	a.moderationTargets[api.ModerationTargetTypeQuestion] = practice.QuestionTarget{DB: a.DB}
	a.Jobs = append(a.Jobs,
		jobs.Job{Name: "practice:expire-exams", Interval: time.Minute, Run: handler.ExpireOverdueExams},
		jobs.Job{Name: "practice:delete-unused-sets", Interval: time.Hour, Run: handler.DeleteUnusedSets},
	)
	return practiceRoutes{handler}
}

package app

import "jalon.app/server/internal/study"

type studyHandler = study.Handler

type studyRoutes struct{ *studyHandler }

func (a *App) wireStudy() studyRoutes {
	handler := &study.Handler{DB: a.DB, Now: a.Now, Accounts: a.Accounts}
	a.homeSections = append(a.homeSections, handler.FillHome)
	a.homeCounters = append(a.homeCounters, handler.CountForHome)
	return studyRoutes{handler}
}

package app

import "jalon.app/server/internal/study"

type studyHandler = study.Handler

type studyRoutes struct{ *studyHandler }

func (a *App) wireStudy() studyRoutes {
	handler := &study.Handler{DB: a.DB, Now: a.Now, Accounts: a.Accounts}
	a.homeSections = append(a.homeSections, handler.FillHome)
	return studyRoutes{handler}
}

package app

import "jalon.app/server/internal/home"

type homeRoutes struct{ *home.Handler }

func (a *App) wireHome() homeRoutes {
	return homeRoutes{&home.Handler{DB: a.DB, Accounts: a.Accounts, Now: a.Now, Sections: a.homeSections, Counters: a.homeCounters}}
}

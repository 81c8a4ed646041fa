package app

import "jalon.app/server/internal/cv"

// cvServices are the fields that this feature adds to App.
type cvServices struct {
	CVs *cv.Service
}

type cvRoutes struct{ *cv.Handler }

func (a *App) wireCV() cvRoutes {
	a.CVs = &cv.Service{DB: a.DB, Media: a.Media, Events: a.Events, Now: a.Now}
	return cvRoutes{&cv.Handler{CVs: a.CVs}}
}

package app

import (
	"time"

	"jalon.app/server/internal/cv"
	"jalon.app/server/internal/jobs"
)

// cvServices are the fields that this feature adds to App.
type cvServices struct {
	CVs *cv.Service
}

type cvRoutes struct{ *cv.Handler }

func (a *App) wireCV() cvRoutes {
	a.CVs = &cv.Service{DB: a.DB, Media: a.Media, Events: a.Events, Now: a.Now}
	a.Jobs = append(a.Jobs, jobs.Job{Name: "cv:delete-unused-photos", Interval: time.Hour, Run: a.CVs.DeleteUnusedPhotos})
	return cvRoutes{&cv.Handler{CVs: a.CVs}}
}

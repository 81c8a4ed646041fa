package app

import (
	"jalon.app/server/internal/bulk"
	"jalon.app/server/internal/editor"
)

type editorRoutes struct{ *editor.Handler }

func (a *App) wireEditor() editorRoutes {
	return editorRoutes{&editor.Handler{DB: a.DB, Media: a.Media, Bulk: &bulk.Service{DB: a.DB, Media: a.Media, Offers: a.Offers}}}
}

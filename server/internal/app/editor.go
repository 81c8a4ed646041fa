package app

type editorRoutes struct{}

func (a *App) wireEditor() editorRoutes {
	return editorRoutes{}
}

package app

// cvServices are the fields that this feature adds to App.
type cvServices struct{}

type cvRoutes struct{}

func (a *App) wireCV() cvRoutes {
	return cvRoutes{}
}

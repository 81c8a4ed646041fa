package app

type cvRoutes struct{}

func (a *App) wireCV() cvRoutes {
	return cvRoutes{}
}

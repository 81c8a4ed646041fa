package app

type practiceRoutes struct{}

func (a *App) wirePractice() practiceRoutes {
	return practiceRoutes{}
}

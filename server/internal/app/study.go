package app

type studyRoutes struct{}

func (a *App) wireStudy() studyRoutes {
	return studyRoutes{}
}

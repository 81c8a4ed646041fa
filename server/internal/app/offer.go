package app

type offerRoutes struct{}

func (a *App) wireOffer() offerRoutes {
	return offerRoutes{}
}

package app

// offerServices are the fields that this feature adds to App.
type offerServices struct{}

type offerRoutes struct{}

func (a *App) wireOffer() offerRoutes {
	return offerRoutes{}
}

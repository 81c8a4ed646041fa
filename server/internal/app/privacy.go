package app

type privacyRoutes struct{}

func (a *App) wirePrivacy() privacyRoutes {
	return privacyRoutes{}
}

package app

type moderationRoutes struct{}

func (a *App) wireModeration() moderationRoutes {
	return moderationRoutes{}
}

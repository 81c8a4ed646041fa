package app

type forumRoutes struct{}

func (a *App) wireForum() forumRoutes {
	return forumRoutes{}
}

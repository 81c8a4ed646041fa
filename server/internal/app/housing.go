package app

type housingRoutes struct{}

func (a *App) wireHousing() housingRoutes {
	return housingRoutes{}
}

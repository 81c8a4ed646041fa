package app

type billingRoutes struct{}

func (a *App) wireBilling() billingRoutes {
	return billingRoutes{}
}

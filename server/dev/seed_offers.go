package main

import (
	"context"

	"jalon.app/server/internal/app"
)

func seedOffers(context.Context, *app.App, testLogins) error {
	return nil
}

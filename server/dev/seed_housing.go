package main

import (
	"context"

	"jalon.app/server/internal/app"
)

func seedHousing(context.Context, *app.App, testLogins) error {
	return nil
}

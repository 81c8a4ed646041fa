package main

import (
	"context"

	"jalon.app/server/internal/app"
)

func seedContent(context.Context, *app.App) error {
	return nil
}

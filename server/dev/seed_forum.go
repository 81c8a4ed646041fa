package main

import (
	"context"

	"jalon.app/server/internal/app"
)

func seedForum(context.Context, *app.App, testLogins) error {
	return nil
}

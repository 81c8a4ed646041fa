package main

import (
	"context"
	"os"
	"runtime"

	"jalon.app/server/internal/app"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/content/bank"
	"jalon.app/server/internal/content/speech"
)

// seedContent imports ./content unless the database already holds it.
func seedContent(ctx context.Context, application *app.App) error {
	_, err := bank.Loader{DB: application.DB, Media: application.Media}.LoadIfChanged(ctx, os.DirFS("content"))
	return err
}

// renderAudio does what `jalon content render-audio` does, into the dev store that only this process serves.
func renderAudio(ctx context.Context, application *app.App) error {
	engine, err := speech.NewFliteEngine()
	if err != nil {
		return err
	}
	renderer := content.AudioRenderer{
		DB: application.DB, Media: application.Media, Engine: engine, WorkerCount: runtime.GOMAXPROCS(0), Progress: os.Stdout,
	}
	_, err = renderer.RenderMissingClips(ctx)
	return err
}

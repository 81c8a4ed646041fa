// Command dev runs the API and the worker with local stand-ins, test logins and demo data.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"jalon.app/server/dev/standin"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/httpapi"
)

type settings struct {
	DatabaseURL   string     `env:"DATABASE_URL" envDefault:"postgres://localhost:5432/jalon_dev?sslmode=disable"`
	HTTPAddress   string     `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	InboxAddress  string     `env:"INBOX_ADDRESS" envDefault:"127.0.0.1:8025"`
	PublicURL     string     `env:"PUBLIC_URL" envDefault:"http://localhost:5173"`
	DataDirectory string     `env:"DATA_DIRECTORY" envDefault:"../.dev"`
	LogLevel      slog.Level `env:"LOG_LEVEL" envDefault:"WARN"`
}

func main() {
	isEphemeral := flag.Bool("ephemeral", false, "use a new database and data directory, and remove them on exit")
	rendersAudio := flag.Bool("render-audio", false, "render the missing listening clips into the dev store, then exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *isEphemeral, *rendersAudio)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, isEphemeral, rendersAudio bool) error {
	config, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	if isEphemeral {
		if config.DataDirectory, err = os.MkdirTemp("", "jalon-"); err != nil {
			return err
		}
		defer func() { _ = os.RemoveAll(config.DataDirectory) }()
	}
	db, err := openDatabase(ctx, config.DatabaseURL, isEphemeral)
	if err != nil {
		return err
	}
	defer db.close()
	services, err := standin.Start(filepath.Join(config.DataDirectory, "objects"))
	if err != nil {
		return err
	}
	defer services.Close()
	contract, err := httpapi.LoadContract()
	if err != nil {
		return err
	}

	clock := &standin.OffsetClock{}
	dependencies := services.NewDependencies(config.PublicURL, db.name)
	dependencies.DB = db.DB
	dependencies.Now = clock.Now
	dependencies.BillingStores.Apple = standin.FakeAppStore{}
	dependencies.Logger = slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel}))
	application, err := app.New(dependencies, contract)
	if err != nil {
		return err
	}
	if err := seed(ctx, application); err != nil {
		return fmt.Errorf("seed database %s: %w", db.name, err)
	}
	if rendersAudio {
		return renderAudio(ctx, application)
	}
	secondInstance, err := app.New(dependencies, contract)
	if err != nil {
		return err
	}
	fmt.Printf("API: http://%s\nInbox: http://%s/messages\n", config.HTTPAddress, config.InboxAddress)

	group, ctx := errgroup.WithContext(ctx)
	application.Events.Start(ctx)
	group.Go(func() error { return application.RunWorker(ctx) })
	group.Go(func() error {
		return serve(ctx, "INBOX_ADDRESS", config.InboxAddress, newControlRouter(application, secondInstance, services, clock))
	})
	group.Go(func() error {
		return serve(ctx, "HTTP_ADDRESS", config.HTTPAddress, allowBrowserSockets(application.Router))
	})
	return group.Wait()
}

func serve(ctx context.Context, settingName, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%w; stop the process that uses it, or set %s", err, settingName)
	}
	return httpapi.Serve(ctx, listener, handler)
}

// allowBrowserSockets lets the preview open /events: a browser cannot set headers on a WebSocket.
func allowBrowserSockets(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/events" && request.URL.Query().Has("token") {
			request.Header.Set("Authorization", "Bearer "+request.URL.Query().Get("token"))
			request.Header.Del("Origin")
		}
		next.ServeHTTP(writer, request)
	})
}

package main

import (
	"fmt"
	"net"
	"time"

	"github.com/spf13/cobra"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/app"
	"jalon.app/server/internal/config"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/httpapi"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply missing migrations, then serve the API",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			ctx := command.Context()
			return withApp(ctx, func(application *app.App, settings config.Server) error {
				listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
				if err != nil {
					return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
				}
				application.Events.Start(ctx)
				application.Logger.Info("listening", "address", listener.Addr().String())
				return httpapi.Serve(ctx, listener, application.Router)
			})
		},
	}
}

func newWorkerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Run the background jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withApp(command.Context(), func(application *app.App, _ config.Server) error {
				return application.RunWorker(command.Context())
			})
		},
	}
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply missing migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withDatabase(command.Context(), func(*database.DB) error {
				_, err := fmt.Fprintln(command.OutOrStdout(), "The database is up to date.")
				return err
			})
		},
	}
}

func newGrantRoleCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "grant-role EMAIL student|recruiter|editor",
		Short: "Set an account's role, creating the account if needed",
		Args:  cobra.ExactArgs(2),
		RunE: func(command *cobra.Command, arguments []string) error {
			return withDatabase(command.Context(), func(db *database.DB) error {
				accounts := account.Service{DB: db, Now: time.Now}
				user, err := accounts.GrantRole(command.Context(), arguments[0], api.Role(arguments[1]))
				if err != nil {
					return err
				}
				_, err = fmt.Fprintf(command.OutOrStdout(), "%s now has the role %s.\n", user.Email, user.Role)
				return err
			})
		},
	}
}

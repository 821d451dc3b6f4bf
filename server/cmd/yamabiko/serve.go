package main

import (
	"errors"
	"fmt"
	"net"
	"os"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"yamabiko/server/internal/app"
	"yamabiko/server/internal/database"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API, the calls and the background jobs until SIGTERM",
		Args:  cobra.NoArgs,
		RunE:  runWithApp(serve),
	}
}

func serve(cmd *cobra.Command, a *app.App, _ []string) error {
	listener, err := a.Listen()
	if err != nil {
		return err
	}
	metricsListener, err := net.Listen("tcp", a.Options.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	a.Logger.Info("serving", "address", listener.Addr().String(), "metricsAddress", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(cmd.Context())
	group.Go(func() error { return a.Serve(ctx, listener) })
	group.Go(func() error { return a.ServeMetrics(ctx, metricsListener) })
	return group.Wait()
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending migrations to DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(cmd *cobra.Command, _ []string) error {
			databaseURL := os.Getenv("DATABASE_URL")
			if databaseURL == "" {
				return errors.New("DATABASE_URL is not set")
			}
			return database.Migrate(cmd.Context(), databaseURL)
		},
	}
}

// Command yamabiko runs the server and its operator commands.
package main

import (
	"context"
	"errors"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"yamabiko/server/internal/app"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:          "yamabiko",
		Short:        "The Yamabiko server. Settings are read from the environment.",
		SilenceUsage: true,
	}
	root.AddCommand(newServeCommand(), newMigrateCommand())
	root.AddCommand(slices.Concat(newEntitlementCommands(), newResortCommands(), newStaffCommands())...)
	return root
}

// runWithApp returns a cobra RunE function that gives run an App built from the environment.
func runWithApp(run func(cmd *cobra.Command, a *app.App, args []string) error) func(*cobra.Command, []string) error {
	return func(cmd *cobra.Command, args []string) error {
		options, err := app.LoadOptions(env.ToMap(os.Environ()))
		if err != nil {
			return err
		}
		app.SetProcessLogger(options.Logger)
		a, err := app.New(options)
		if err != nil {
			return err
		}
		return errors.Join(run(cmd, a, args), a.Close())
	}
}

package main

import (
	"fmt"
	"strings"
	"text/tabwriter"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"yamabiko/server/internal/app"
)

func newStaffCommands() []*cobra.Command {
	return append(newGuideCommands(), newVenueCommands()...)
}

// runWithID is runWithApp for a command whose first argument is a UUID. run receives the other arguments.
func runWithID(
	run func(cmd *cobra.Command, a *app.App, id uuid.UUID, args []string) error,
) func(*cobra.Command, []string) error {
	return runWithApp(func(cmd *cobra.Command, a *app.App, args []string) error {
		id, err := uuid.Parse(args[0])
		if err != nil {
			return fmt.Errorf("ID %q is not a UUID: %w", args[0], err)
		}
		return run(cmd, a, id, args[1:])
	})
}

// printTable writes rows to standard output, in aligned columns.
func printTable(cmd *cobra.Command, rows ...[]string) error {
	table := tabwriter.NewWriter(cmd.OutOrStdout(), 0, 0, 2, ' ', 0)
	for _, row := range rows {
		fmt.Fprintln(table, strings.Join(row, "\t"))
	}
	return table.Flush()
}

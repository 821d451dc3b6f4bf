package main

import (
	"time"

	"github.com/spf13/cobra"

	"yamabiko/server/internal/resort"
	"yamabiko/server/internal/resort/source"
	"yamabiko/server/internal/upstream"
)

func newResortCommands() []*cobra.Command {
	return []*cobra.Command{{
		Use:   "check-upstream",
		Short: "Read every live resort and weather source once and print the result; stores nothing and needs no settings",
		Args:  cobra.NoArgs,
		RunE: func(cmd *cobra.Command, _ []string) error {
			client := upstream.NewClient(upstream.Options{RequestInterval: upstream.DefaultRequestInterval})
			return resort.CheckSources(cmd.Context(), source.ListSources(client), time.Now(), cmd.OutOrStdout())
		},
	}}
}

package main

import "github.com/spf13/cobra"

func newEntitlementCommands() []*cobra.Command {
	return nil
}

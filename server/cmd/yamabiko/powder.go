package main

import "github.com/spf13/cobra"

func newPowderCommands() []*cobra.Command {
	return nil
}

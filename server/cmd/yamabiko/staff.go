package main

import "github.com/spf13/cobra"

func newStaffCommands() []*cobra.Command {
	return nil
}

package main

import "github.com/spf13/cobra"

func newResortCommands() []*cobra.Command {
	return nil
}

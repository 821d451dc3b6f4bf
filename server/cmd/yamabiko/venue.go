package main

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"strconv"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"yamabiko/server/internal/app"
)

func newVenueCommands() []*cobra.Command {
	return []*cobra.Command{
		{
			Use:   "create-venue RESORT_ID NAME",
			Short: "Create a venue at a resort and print its ID",
			Args:  cobra.ExactArgs(2),
			RunE:  runWithApp(createVenue),
		},
		{
			Use:   "list-venues",
			Short: "List the venues",
			Args:  cobra.NoArgs,
			RunE:  runWithApp(listVenues),
		},
		{
			Use:   "delete-venue VENUE_ID",
			Short: "Delete a venue, end its broadcast and sign out its MCs",
			Args:  cobra.ExactArgs(1),
			RunE:  runWithID(deleteVenue),
		},
		{
			Use:   "set-passcode VENUE_ID",
			Short: "Read the venue's new passcode from standard input, and sign out its MCs",
			Args:  cobra.ExactArgs(1),
			RunE:  runWithID(setPasscode),
		},
	}
}

func createVenue(cmd *cobra.Command, a *app.App, args []string) error {
	venue, err := a.Staff.Venues.CreateVenue(cmd.Context(), args[0], args[1])
	if err != nil {
		return err
	}
	return printTable(cmd, []string{venue.ID.String()})
}

func listVenues(cmd *cobra.Command, a *app.App, _ []string) error {
	venues, err := a.Staff.Venues.ListVenues(cmd.Context())
	if err != nil {
		return err
	}
	rows := [][]string{{"ID", "RESORT", "HAS PASSCODE", "NAME"}}
	for _, venue := range venues {
		hasPasscode := strconv.FormatBool(venue.PasscodeHash != nil)
		rows = append(rows, []string{venue.ID.String(), venue.ResortID, hasPasscode, venue.Name})
	}
	return printTable(cmd, rows...)
}

func deleteVenue(cmd *cobra.Command, a *app.App, venueID uuid.UUID, _ []string) error {
	if err := a.Staff.Venues.DeleteVenue(cmd.Context(), venueID); err != nil {
		return err
	}
	cmd.Printf("Deleted venue %s\n", venueID)
	return nil
}

// setPasscode takes no passcode argument, which the shell history and the process list would expose.
func setPasscode(cmd *cobra.Command, a *app.App, venueID uuid.UUID, _ []string) error {
	cmd.Print("Passcode: ")
	passcode, err := bufio.NewReader(cmd.InOrStdin()).ReadString('\n')
	if err != nil && !errors.Is(err, io.EOF) {
		return fmt.Errorf("read passcode: %w", err)
	}
	if err := a.Staff.Venues.SetPasscode(cmd.Context(), venueID, passcode); err != nil {
		return err
	}
	cmd.Printf("Set the passcode of venue %s\n", venueID)
	return nil
}

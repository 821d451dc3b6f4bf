package main

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
)

// maxGrantDayCount keeps a mistyped --days from overflowing time.Duration.
const maxGrantDayCount = 3660

func newEntitlementCommands() []*cobra.Command {
	var dayCount int
	command := &cobra.Command{
		Use:   "grant-plan DEVICE_ID day24|month2|month5",
		Short: "Give a device a plan; the app shows its device ID on the Plans screen",
		Args:  cobra.ExactArgs(2),
		RunE: runWithApp(func(cmd *cobra.Command, a *app.App, args []string) error {
			deviceID, err := uuid.Parse(args[0])
			if err != nil {
				return fmt.Errorf("DEVICE_ID %q is not a UUID: %w", args[0], err)
			}
			tier := api.PlanTier(args[1])
			if tier == api.PlanTierDay24 && !cmd.Flags().Changed("days") {
				dayCount = 1
			}
			if dayCount < 1 || dayCount > maxGrantDayCount {
				return fmt.Errorf("--days must be from 1 to %d, not %d", maxGrantDayCount, dayCount)
			}
			duration := time.Duration(dayCount) * 24 * time.Hour
			if err := a.Entitlement.Store.Grant(cmd.Context(), deviceID, tier, duration); err != nil {
				return err
			}
			cmd.Printf("Granted %s to %s until %s\n", tier, deviceID, a.Clock.Now().Add(duration).Format(time.RFC3339))
			return nil
		}),
	}
	command.Flags().IntVar(&dayCount, "days", 30, "length of the plan in days; 1 for day24 unless set")
	return []*cobra.Command{command}
}

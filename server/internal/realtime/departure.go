package realtime

import (
	"context"
	"time"

	"yamabiko/server/internal/room"
)

const departureHandlerTimeout = 10 * time.Second

// DepartureHandler receives a member who left or was removed by the host. Its error is logged.
type DepartureHandler func(ctx context.Context, member room.Member) error

// OnMemberLeft registers a handler, before Run. The room's node calls it once the departure is committed.
func (h *Hub) OnMemberLeft(handle DepartureHandler) {
	h.departureHandlers = append(h.departureHandlers, handle)
}

func (h *Hub) reportDepartures(members []room.Member) {
	for _, member := range members {
		for _, handle := range h.departureHandlers {
			h.departureCalls.Go(func() {
				ctx, cancel := context.WithTimeout(context.Background(), departureHandlerTimeout)
				defer cancel()
				if err := handle(ctx, member); err != nil {
					h.Logger.Error("handle member's departure", "error", err)
				}
			})
		}
	}
}

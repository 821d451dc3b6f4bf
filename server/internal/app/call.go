package app

import (
	"yamabiko/server/internal/api/roomapi"
	"yamabiko/server/internal/httpapi"
	"yamabiko/server/internal/invite"
	"yamabiko/server/internal/realtime"
	"yamabiko/server/internal/room"
)

// CallOptions holds the call settings.
type CallOptions struct {
	Invite invite.Settings
	Socket realtime.Settings
}

// CallServices holds the rooms and their live state.
type CallServices struct {
	Rooms *room.Service
	Hub   *realtime.Hub
}

func (a *App) wireCall() error {
	store := room.NewStore(a.DB, a.Clock)
	a.Jobs.Schedule(room.PurgeTaskName, room.PurgeInterval, store.PurgeExpired)

	a.Call.Rooms = &room.Service{
		Store:        store,
		Entitlements: a.Entitlement.Store,
		Limiter:      a.Limiter,
		PublicURL:    a.Options.Config.PublicURL,
	}
	roomapi.RegisterHandlers(a.Router.API, roomapi.NewStrictHandler(a.Call.Rooms, httpapi.StrictMiddleware))
	invite.RegisterRoutes(a.Router.Engine, a.Options.Call.Invite)

	a.Call.Hub = realtime.NewHub(realtime.Options{
		Settings:                       a.Options.Call.Socket,
		FailedJoinsPerAddressPerMinute: a.Options.Config.FailedJoinsPerAddressPerMinute,
		MaxSockets:                     a.Options.Config.MaxRoomSockets,
		MaxUnjoinedSocketsPerAddress:   a.Options.Config.MaxUnjoinedSocketsPerAddress,
		CheckOrigin:                    a.Options.CheckOrigin,
		Rooms:                          store,
		Devices:                        a.Devices,
		Entitlements:                   a.Entitlement.Store,
		Events:                         a.Events,
		Limiter:                        a.Limiter,
		Clock:                          a.Clock,
		Logger:                         a.Logger,
		Metrics:                        a.Metrics,
	})
	a.Router.Engine.GET("/rooms/:code/socket", a.Call.Hub.ServeSocket)
	a.Devices.OnDeleteData(a.Call.Hub.DeleteDeviceData)
	a.AddWorker(a.Call.Hub.Run)
	return nil
}

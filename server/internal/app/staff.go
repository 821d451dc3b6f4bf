package app

import (
	"errors"
	"time"

	"yamabiko/server/internal/broadcast"
	"yamabiko/server/internal/config"
	"yamabiko/server/internal/guide"
	"yamabiko/server/internal/lockout"
)

// StaffOptions holds the settings of Guide Mode and MC Broadcast.
type StaffOptions struct {
	Storage                         guide.StorageSettings
	Mail                            guide.MailSettings
	SignInFailuresPerAddressPerHour int   `env:"SIGN_IN_FAILURES_PER_ADDRESS_PER_HOUR" envDefault:"30"`
	MaxEventSockets                 int64 `env:"MAX_EVENT_SOCKETS" envDefault:"10000"`
	// PasscodeCost is the bcrypt cost, which tests lower. Zero selects bcrypt's default.
	PasscodeCost int
}

// StaffServices holds what commands, the dev entry and tests use of the staff features.
type StaffServices struct {
	Accounts *guide.Accounts
	Venues   *broadcast.Venues
}

func (o StaffOptions) validate() error {
	return errors.Join(
		o.Storage.Validate(),
		o.Mail.Validate(),
		config.CheckPositive("SIGN_IN_FAILURES_PER_ADDRESS_PER_HOUR", o.SignInFailuresPerAddressPerHour),
		config.CheckPositive("MAX_EVENT_SOCKETS", o.MaxEventSockets))
}

func (a *App) wireStaff() error {
	if err := a.Options.Staff.validate(); err != nil {
		return err
	}
	guard := lockout.NewGuard(a.DB, a.Clock, a.Limiter, a.Options.Staff.SignInFailuresPerAddressPerHour)
	a.Jobs.Schedule("lockout:purge", time.Hour, guard.DeleteExpired)
	a.wireGuideMode(guard)
	a.wireBroadcast(guard)
	return nil
}

func (a *App) wireGuideMode(guard *lockout.Guard) {
	hub := a.Call.Hub
	photos := &guide.Photos{
		DB:         a.DB,
		Clock:      a.Clock,
		Logger:     a.Logger,
		Limiter:    a.Limiter,
		Hub:        hub,
		Bucket:     guide.NewBucket(a.Options.Staff.Storage),
		Transcoder: guide.NewTranscoder(),
	}
	hub.OnMemberLeft(photos.DeleteMemberPhotos)
	a.Devices.OnDeleteData(photos.DeleteDevicePhotos)
	a.Jobs.Schedule(guide.PurgeTaskName, guide.PurgeInterval, photos.PurgePhotos)

	sessions := &guide.Sessions{DB: a.DB, Clock: a.Clock, Signer: a.Signer, Guard: guard, Rooms: a.Call.Rooms, Hub: hub}
	guide.RegisterRoutes(a.Router, sessions, photos)
	a.Jobs.Schedule("guide:purge-sessions", time.Hour, sessions.DeleteExpired)

	a.Staff.Accounts = &guide.Accounts{
		DB: a.DB, Clock: a.Clock, Jobs: a.Jobs, Hub: hub, Photos: photos, Mail: a.Options.Staff.Mail,
	}
	guide.InvitationTask.Handle(a.Jobs, a.Staff.Accounts.SendInvitation)
	a.Jobs.Schedule("guide:purge-revoked", time.Hour, a.Staff.Accounts.DeleteRevokedGuides)
}

func (a *App) wireBroadcast(guard *lockout.Guard) {
	a.Staff.Venues = &broadcast.Venues{DB: a.DB, PasscodeCost: a.Options.Staff.PasscodeCost}
	feed := broadcast.NewFeed(a.DB, a.Clock, a.Events, a.Logger)
	service := &broadcast.Service{
		DB: a.DB, Clock: a.Clock, Signer: a.Signer, Limiter: a.Limiter, Guard: guard, Venues: a.Staff.Venues, Feed: feed,
	}
	service.RegisterRoutes(a.Router)
	a.Jobs.Schedule("broadcast:purge", time.Hour, service.DeleteExpired)

	events := broadcast.NewEventServer(feed, a.Options.Staff.MaxEventSockets, a.Options.CheckOrigin)
	a.Router.Engine.GET("/resorts/:id/events", events.ServeSocket)
	a.AddWorker(events.Run)
}

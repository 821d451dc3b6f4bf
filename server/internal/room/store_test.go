package room_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/database/databasetest"
	"yamabiko/server/internal/room"
)

type storeFixture struct {
	db     *gorm.DB
	clock  *clockwork.FakeClock
	store  *room.Store
	room   room.Room
	member room.Member
}

// saveOccupiedRoom stores a room of epoch 1 with one member, one route point and one recording event.
func saveOccupiedRoom(t *testing.T) storeFixture {
	t.Parallel()
	now := apptest.StartTime
	f := storeFixture{clock: clockwork.NewFakeClockAt(now)}
	f.db = databasetest.Open(t, f.clock)
	f.store = room.NewStore(f.db, f.clock)
	f.room = room.Room{ID: uuid.New(), Code: "K7M4QX", LastOccupiedAt: now, Epoch: 1, LastMuteAll: &api.MuteAllEvent{}}
	f.room.RotateDirectKey()
	f.member = room.NewMember(f.room.ID, uuid.New())
	f.member.Presence, f.member.DisplayName, f.member.Epoch = room.PresenceOutOfContact, "Guest", 1
	f.member.Position = &api.Position{Lat: 42.86, Lng: 140.69, At: now}
	require.NoError(t, f.store.SaveChanges(t.Context(), room.Changes{
		Rooms:           []room.Room{f.room},
		Members:         []room.Member{f.member},
		Points:          []room.LocationPoint{{ParticipantID: f.member.ParticipantID, At: now}},
		RecordingEvents: []room.RecordingEvent{{ID: uuid.New(), RoomID: f.room.ID, Type: api.RecordingEventTypeStart}},
	}))
	return f
}

func (f storeFixture) purgeAfter(t *testing.T, duration time.Duration) {
	f.clock.Advance(duration)
	require.NoError(t, f.store.PurgeExpired(t.Context()))
}

func (f storeFixture) findMember(t *testing.T) room.Member {
	member, err := f.store.FindMember(t.Context(), f.room.Code, f.member.DeviceID)
	require.NoError(t, err)
	return member
}

func (f storeFixture) countRows(t *testing.T, table string) (rowCount int64) {
	require.NoError(t, f.db.Table(table).Count(&rowCount).Error)
	return rowCount
}

func TestNamesAndPositionsAreDeletedWhenTheRoomExpires(t *testing.T) {
	f := saveOccupiedRoom(t)

	f.purgeAfter(t, 12*time.Hour-time.Second)
	assert.Equal(t, f.member.Position, f.findMember(t).Position)

	f.purgeAfter(t, time.Second)
	assert.Nil(t, f.findMember(t).Position)
	assert.Empty(t, f.findMember(t).DisplayName)
	assert.Zero(t, f.countRows(t, "rooms WHERE last_mute_all IS NOT NULL"))
}

func TestRouteIsKeptForSevenDays(t *testing.T) {
	f := saveOccupiedRoom(t)

	f.purgeAfter(t, 7*24*time.Hour-time.Second)
	assert.EqualValues(t, 1, f.countRows(t, "location_points"))

	f.purgeAfter(t, time.Second)
	assert.Zero(t, f.countRows(t, "location_points"))
}

func TestStoredRoomCanBeLoadedForTwelveHours(t *testing.T) {
	f := saveOccupiedRoom(t)

	f.clock.Advance(12*time.Hour - time.Second)
	_, _, err := f.store.LoadRoom(t.Context(), f.room.Code)
	require.NoError(t, err)

	f.clock.Advance(time.Second)
	_, _, err = f.store.LoadRoom(t.Context(), f.room.Code)
	assert.ErrorIs(t, err, room.ErrNotFound)
}

func TestEveryTableOfAnExpiredRoomEmpties(t *testing.T) {
	f := saveOccupiedRoom(t)

	f.purgeAfter(t, room.RouteRetention+room.IdleLifetime)

	for _, table := range []string{"rooms", "members", "location_points", "recording_events"} {
		assert.Zero(t, f.countRows(t, table), table)
	}
}

func TestWriteOfAnOlderEpochIsIgnored(t *testing.T) {
	f := saveOccupiedRoom(t)
	current, _, err := f.store.LoadRoom(t.Context(), f.room.Code)
	require.NoError(t, err)
	renamed := f.member
	renamed.DisplayName, renamed.Epoch = "Renamed", current.Epoch
	require.NoError(t, f.store.SaveChanges(t.Context(), room.Changes{Members: []room.Member{f.member, renamed}}))

	f.room.RotateDirectKey()
	require.NoError(t, f.store.SaveChanges(t.Context(), room.Changes{Rooms: []room.Room{f.room}, Members: []room.Member{f.member}}))

	stored, err := f.store.FindRoom(t.Context(), f.room.Code)
	require.NoError(t, err)
	assert.Equal(t, current.DirectKey, stored.DirectKey)
	assert.Equal(t, "Renamed", f.findMember(t).DisplayName)
}

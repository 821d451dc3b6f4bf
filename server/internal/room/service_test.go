package room_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/room"
)

func TestCreateRoomReportsThePlanAndTheInviteLink(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	request := apptest.Request{
		Method: http.MethodPost,
		Path:   "/rooms",
		Token:  server.RegisterDevice().DeviceToken,
		Body:   map[string]any{"planTier": "month5", "maxMembers": 5},
	}

	created := apptest.DecodeResponse[api.CreatedRoom](server.SendRequest(request), http.StatusCreated)

	assert.True(t, room.IsCanonicalCode(created.Code), created.Code)
	assert.Equal(t, api.CreatedRoom{
		Code: created.Code, PlanTier: api.PlanTierFree, MaxMembers: 2, InviteURL: "https://yamabiko.test/r/" + created.Code,
	}, created)
}

func TestADeviceCreates30RoomsAnHour(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	device := server.RegisterDevice()
	for range 30 {
		server.CreateRoom(device)
	}

	refusal := server.SendRequest(apptest.Request{Method: http.MethodPost, Path: "/rooms", Token: device.DeviceToken}).
		RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.Equal(t, new(3600), refusal.RetryAfterS)
	server.Clock.Advance(time.Hour)
	server.CreateRoom(device)
}

package broadcast_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/broadcast"
)

func TestListenerOnAnotherNodeReceivesStartEditAndStop(t *testing.T) {
	v := startVenue(t)
	sessionToken := v.signIn()
	readEvent := v.startOtherNode().openEvents()
	require.Empty(t, readEvent())

	expected := v.startBroadcast(sessionToken, "Night skiing opens at 16:00")
	assert.Equal(t, []api.Broadcast{expected}, readEvent())

	expected.Text = "Night skiing opens at 16:30"
	v.sendChange(http.MethodPatch, sessionToken, expected.Text)
	assert.Equal(t, []api.Broadcast{expected}, readEvent())

	v.sendChange(http.MethodDelete, sessionToken, "")
	assert.Empty(t, readEvent())
}

func TestLateListenerAndPollGetTheLiveBroadcast(t *testing.T) {
	v := startVenue(t)

	expected := []api.Broadcast{v.startBroadcast(v.signIn(), "<b>ナイター</b> 16:30")}

	assert.Equal(t, "<b>ナイター</b> 16:30", expected[0].Text)
	assert.Equal(t, expected, v.openEvents()())
	assert.Equal(t, expected, v.pollBroadcasts())
}

func TestBroadcastStaysAtItsResort(t *testing.T) {
	v := startVenue(t)
	otherResortVenue := createVenue(t, v.Server, "kiroro", "Center Stage")

	v.startBroadcast(v.signIn(), "Hello")

	assert.Empty(t, otherResortVenue.pollBroadcasts())
}

func TestMcCannotBroadcastForAnotherVenue(t *testing.T) {
	v := startVenue(t)
	expected := []api.Broadcast{v.startBroadcast(v.signIn(), "Hello")}
	otherToken := createVenue(t, v.Server, resortID, "Other Stage").signIn()

	for _, method := range []string{http.MethodPost, http.MethodPatch, http.MethodDelete} {
		v.sendChange(method, otherToken, "Changed").RequireError(http.StatusForbidden, "venue_mismatch")
	}

	assert.Equal(t, expected, v.pollBroadcasts())
}

func TestDeviceTokenCannotBroadcast(t *testing.T) {
	v := startVenue(t)

	v.sendChange(http.MethodPost, v.RegisterDevice().DeviceToken, "Hello").
		RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestVenueHasOneLiveBroadcast(t *testing.T) {
	v := startVenue(t)
	v.startBroadcast(v.signIn(), "First")

	v.sendChange(http.MethodPost, v.signIn(), "Second").RequireError(http.StatusConflict, "broadcast_already_live")
}

func TestBroadcastEndsAfterThirtyMinutesEvenIfEdited(t *testing.T) {
	v := startVenue(t)
	sessionToken := v.signIn()
	v.startBroadcast(sessionToken, "First")
	v.Clock.Advance(30*time.Minute - time.Second)
	require.Equal(t, http.StatusOK, v.sendChange(http.MethodPatch, sessionToken, "Edited").Status)

	v.Clock.Advance(time.Second)

	assert.Empty(t, v.pollBroadcasts())
	v.sendChange(http.MethodPatch, sessionToken, "Late").RequireError(http.StatusConflict, "broadcast_not_live")
	assert.Equal(t, "Second", v.startBroadcast(sessionToken, "Second").Text)
}

func TestHeartbeatDeliversAChangeWhoseEventWasLost(t *testing.T) {
	v := startVenue(t)
	v.startBroadcast(v.signIn(), "Hello")
	readEvent := v.openEvents()
	require.Len(t, readEvent(), 1)
	require.NoError(t, v.DB.Exec("DELETE FROM broadcasts").Error)

	v.Clock.Advance(broadcast.HeartbeatInterval)

	assert.Empty(t, readEvent())
}

func TestLiveBroadcastIsServedWhileItsQueryFails(t *testing.T) {
	v := startVenue(t)
	expected := []api.Broadcast{v.startBroadcast(v.signIn(), "Hello")}
	require.NoError(t, v.DB.Exec("DROP TABLE broadcasts").Error)

	v.Clock.Advance(time.Minute)

	assert.Equal(t, expected, v.pollBroadcasts())
}

func TestTextHasOneTo500CharactersAndNoControlCharacter(t *testing.T) {
	v := startVenue(t)
	sessionToken := v.signIn()

	for _, text := range []string{" ", strings.Repeat("雪", 501), "a\x00b", "a\u202eb"} {
		v.sendChange(http.MethodPost, sessionToken, text).RequireError(http.StatusBadRequest, "invalid_broadcast_text")
	}

	longestText := strings.Repeat("👨‍👩‍👧", 500)
	assert.Equal(t, longestText, v.startBroadcast(sessionToken, longestText).Text)
}

func TestUnknownResortHasNoBroadcastRoutes(t *testing.T) {
	v := startVenue(t)

	for _, path := range []string{"/resorts/unknown/broadcasts", "/resorts/unknown/events"} {
		v.SendRequest(apptest.Request{Path: path}).RequireError(http.StatusNotFound, "resort_not_found")
	}
}

func TestSocketPastTheNodesLimitIsRefused(t *testing.T) {
	v := startVenue(t, func(options *app.Options) { options.Staff.MaxEventSockets = 1 })
	v.openEvents()()

	v.SendUpgradeRequest("/resorts/"+resortID+"/events").RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestVenueChangesItsText120TimesAnHourAndCanAlwaysStop(t *testing.T) {
	v := startVenue(t)
	sessionToken := v.signIn()
	v.startBroadcast(sessionToken, "First")
	for range 119 {
		require.Equal(t, http.StatusOK, v.sendChange(http.MethodPatch, sessionToken, "Edited").Status)
	}

	v.sendChange(http.MethodPatch, sessionToken, "Edited").RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.Equal(t, http.StatusOK, v.sendChange(http.MethodDelete, sessionToken, "").Status)
}

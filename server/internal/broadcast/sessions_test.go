package broadcast_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/broadcast"
	"yamabiko/server/internal/lockout"
)

func (v *testVenue) getLockout(device api.DeviceRegistration) api.SignInLockout {
	response := v.SendRequest(apptest.Request{Path: "/sign-in-lockout", Token: device.DeviceToken})
	return apptest.DecodeResponse[api.SignInLockout](response, http.StatusOK)
}

func TestFullWidthPasscodeWithSurroundingSpacesSignsIn(t *testing.T) {
	v := startVenue(t)

	assert.Equal(t, http.StatusCreated, v.sendSignIn(v.RegisterDevice(), "　Ｐａｓｓｃｏｄｅ－２０２７\n").Status)
}

func TestLockoutLastsFiveMinutesFromTheFifthFailureOnEveryNode(t *testing.T) {
	v := startVenue(t)
	device := v.RegisterDevice()
	v.failSignIns(device, 4)
	v.Clock.Advance(10 * time.Minute)
	v.failSignIns(device, 1)

	v.Clock.Advance(5*time.Minute - time.Second)

	refusal := v.startOtherNode().sendSignIn(device, passcode).RequireError(http.StatusTooManyRequests, "sign_in_locked")
	assert.Equal(t, new(1), refusal.RetryAfterS)
	assert.Equal(t, api.SignInLockout{RetryAfterS: 1}, v.getLockout(device))
	v.Clock.Advance(time.Second)
	assert.Equal(t, http.StatusCreated, v.sendSignIn(device, passcode).Status)
}

func TestFailureCountRestartsAfterALockout(t *testing.T) {
	v := startVenue(t)
	device := v.RegisterDevice()
	v.failSignIns(device, lockout.MaxFailures)
	v.Clock.Advance(lockout.Duration)

	v.failSignIns(device, 1)

	assert.Equal(t, api.SignInLockout{RemainingAttempts: 4}, v.getLockout(device))
}

func TestSuccessfulSignInClearsTheFailures(t *testing.T) {
	v := startVenue(t)
	device := v.RegisterDevice()
	v.failSignIns(device, 4)

	v.sendSignIn(device, passcode)

	assert.Equal(t, api.SignInLockout{RemainingAttempts: 5}, v.getLockout(device))
}

func TestConcurrentRequestsGetOnlyFiveAttempts(t *testing.T) {
	v := startVenue(t)
	device := v.RegisterDevice()
	var checkedCount atomic.Int32
	var requests sync.WaitGroup

	for range 15 {
		requests.Go(func() {
			if v.sendSignIn(device, "wrong").Status == http.StatusUnauthorized {
				checkedCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.EqualValues(t, lockout.MaxFailures, checkedCount.Load())
}

func TestNewDevicesDoNotEvadeTheFailureLimits(t *testing.T) {
	t.Parallel()
	for limitName, test := range map[string]struct{ addressLimit, expectedFailureCount int }{
		"sign_in_failures_per_address": {30, 30},
		"sign_in_failures_per_venue":   {1000, 100},
	} {
		t.Run(limitName, func(t *testing.T) {
			v := startVenue(t, func(o *app.Options) { o.Staff.SignInFailuresPerAddressPerHour = test.addressLimit })
			sessionToken := v.signIn()

			for range test.expectedFailureCount / lockout.MaxFailures {
				v.failSignIns(v.RegisterDevice(), lockout.MaxFailures)
			}

			device := v.RegisterDevice()
			refusal := v.sendSignIn(device, passcode).RequireError(http.StatusTooManyRequests, "rate_limited")
			assert.Contains(t, refusal.Message, limitName)
			assert.Equal(t, new(3600), refusal.RetryAfterS)
			assert.Equal(t, lockout.MaxFailures, v.getLockout(device).RemainingAttempts)
			assert.Equal(t, "Still signed in", v.startBroadcast(sessionToken, "Still signed in").Text)
		})
	}
}

func TestSessionEnds(t *testing.T) {
	t.Parallel()
	for name, endSession := range map[string]func(v *testVenue, sessionToken string){
		"after its lifetime": func(v *testVenue, _ string) { v.Clock.Advance(broadcast.SessionLifetime) },
		"with a new passcode": func(v *testVenue, _ string) {
			require.NoError(v.t, v.Staff.Venues.SetPasscode(v.t.Context(), v.ID, "another passcode"))
		},
		"at sign-out": func(v *testVenue, sessionToken string) {
			v.SendRequest(apptest.Request{
				Method: http.MethodDelete, Path: "/venues/" + v.ID.String() + "/session", Token: sessionToken,
			})
		},
	} {
		t.Run(name, func(t *testing.T) {
			v := startVenue(t)
			sessionToken := v.signIn()

			endSession(v, sessionToken)

			v.sendChange(http.MethodPost, sessionToken, "Hello").RequireError(http.StatusUnauthorized, "invalid_session")
		})
	}
}

func TestSignInThatOverlapsAPasscodeChangeIsRefused(t *testing.T) {
	v := startVenue(t)
	operator := v.StartNode()
	// The failure count is deleted between the passcode's verification and the session's insert.
	require.NoError(t, v.DB.Callback().Delete().After("gorm:delete").Register("change_passcode", func(*gorm.DB) {
		assert.NoError(t, operator.Staff.Venues.SetPasscode(t.Context(), v.ID, "another passcode"))
	}))

	v.sendSignIn(v.RegisterDevice(), passcode).RequireError(http.StatusUnauthorized, "invalid_passcode")
}

func TestPurgesDeleteOnlyExpiredRows(t *testing.T) {
	v := startVenue(t)
	for range 2 {
		v.Clock.Advance(25 * time.Hour)
		v.signIn()
		v.failSignIns(v.RegisterDevice(), 1)
	}
	v.startBroadcast(v.signIn(), "Hello")
	v.Clock.Advance(broadcast.Duration + time.Second)

	require.NoError(t, v.Jobs.RunScheduledTask(t.Context(), "broadcast:purge"))
	require.NoError(t, v.Jobs.RunScheduledTask(t.Context(), "lockout:purge"))

	for table, expectedRowCount := range map[string]int{"mc_sessions": 2, "sign_in_failures": 1, "broadcasts": 0} {
		assert.Equal(t, expectedRowCount, v.CountRows(table), table)
	}
}

func TestDeletingAVenueEndsItsSessionsAndItsBroadcast(t *testing.T) {
	v := startVenue(t)
	sessionToken := v.signIn()
	v.startBroadcast(sessionToken, "Hello")

	require.NoError(t, v.Staff.Venues.DeleteVenue(t.Context(), v.ID))

	v.sendChange(http.MethodPost, sessionToken, "Hello").RequireError(http.StatusUnauthorized, "invalid_session")
	v.Clock.Advance(broadcast.HeartbeatInterval)
	assert.Empty(t, v.pollBroadcasts())
}

func TestVenueWithoutAPasscodeIsUnlistedAndAdmitsNobody(t *testing.T) {
	v := startVenue(t)
	venue, err := v.Staff.Venues.CreateVenue(t.Context(), resortID, "New Stage")
	require.NoError(t, err)
	device := v.RegisterDevice()

	response := v.SendRequest(apptest.Request{Path: "/venues", Token: device.DeviceToken})

	expected := []api.Venue{{ID: v.ID, ResortID: resortID, Name: v.Name}}
	assert.Equal(t, expected, apptest.DecodeResponse[api.VenueList](response, http.StatusOK).Venues)
	v.Venue = venue
	v.sendSignIn(device, " ").RequireError(http.StatusUnauthorized, "invalid_passcode")
}

func TestPasscodeHasAtLeastEightCharacters(t *testing.T) {
	v := startVenue(t)

	assert.ErrorContains(t, v.Staff.Venues.SetPasscode(t.Context(), v.ID, "ゆきやま123\n"), "at least 8 characters")
	assert.NoError(t, v.Staff.Venues.SetPasscode(t.Context(), v.ID, "12345678"))
}

func TestOperatorInputIsValidated(t *testing.T) {
	v := startVenue(t)
	venues, ctx := v.Staff.Venues, t.Context()

	_, err := venues.CreateVenue(ctx, "unknown", "Stage")
	assert.ErrorContains(t, err, "no resort has ID")
	_, err = venues.CreateVenue(ctx, resortID, v.Name)
	assert.ErrorContains(t, err, "already exists")
	assert.ErrorContains(t, venues.SetPasscode(ctx, v.ID, strings.Repeat("a", 73)), "at most 72 bytes")
	assert.ErrorContains(t, venues.SetPasscode(ctx, uuid.Nil, passcode), "venue_not_found")
}

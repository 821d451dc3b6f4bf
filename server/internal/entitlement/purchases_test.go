package entitlement_test

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
	"yamabiko/server/internal/entitlement"
)

const (
	day   = 24 * time.Hour
	month = 30 * day
	// appRetryInterval is PURCHASE_RETRY_INTERVAL_MS in mobile/runtime/plans.ts.
	appRetryInterval = 15 * time.Second
)

// fakeAppStore maps receipts to purchases.
type fakeAppStore struct {
	purchases map[string]entitlement.Purchase
	outageErr error
}

func (s *fakeAppStore) VerifyReceipt(_ context.Context, receipt string) (entitlement.Purchase, error) {
	purchase, isIssued := s.purchases[receipt]
	if !isIssued {
		return purchase, entitlement.ErrInvalidReceipt
	}
	return purchase, s.outageErr
}

type fixture struct {
	*apptest.Server
	t        *testing.T
	appStore *fakeAppStore
	buyer    api.DeviceRegistration
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	appStore := &fakeAppStore{purchases: map[string]entitlement.Purchase{}}
	server := apptest.StartServer(t, func(options *app.Options) { options.Entitlement.PurchaseVerifier = appStore })
	return fixture{Server: server, t: t, appStore: appStore, buyer: server.RegisterDevice()}
}

// recordPurchase sets the store's record of receipt, to end after duration.
func (f fixture) recordPurchase(receipt string, tier api.PlanTier, duration time.Duration) {
	f.appStore.purchases[receipt] = entitlement.Purchase{
		OriginalTransactionID: "transaction-" + receipt,
		Tier:                  tier,
		ExpiresAt:             f.Clock.Now().Add(duration),
	}
}

func (f fixture) submitReceipt(device api.DeviceRegistration, receipt string) apptest.Response {
	body := api.PurchaseSubmission{Receipt: receipt}
	return f.SendRequest(apptest.Request{Method: http.MethodPost, Path: "/purchases", Token: device.DeviceToken, Body: body})
}

func (f fixture) buyPlan(receipt string, tier api.PlanTier, duration time.Duration) api.Entitlement {
	f.recordPurchase(receipt, tier, duration)
	return apptest.DecodeResponse[api.Entitlement](f.submitReceipt(f.buyer, receipt), http.StatusOK)
}

func (f fixture) getEntitlement(device api.DeviceRegistration) api.Entitlement {
	response := f.SendRequest(apptest.Request{Method: http.MethodGet, Path: "/entitlement", Token: device.DeviceToken})
	return apptest.DecodeResponse[api.Entitlement](response, http.StatusOK)
}

func (f fixture) verifyPurchases() error {
	return f.Jobs.RunScheduledTask(f.t.Context(), "entitlement:verify")
}

func (f fixture) countEntitlements() (rowCount int64) {
	require.NoError(f.t, f.DB.Model(&entitlement.Entitlement{}).Count(&rowCount).Error)
	return rowCount
}

func TestNewDeviceIsOnTheFreeTier(t *testing.T) {
	f := startFixture(t)

	assert.Equal(t, api.Entitlement{Tier: api.PlanTierFree, MaxMembers: 2}, f.getEntitlement(f.buyer))
}

func TestRoomSizeFollowsThePurchasedTier(t *testing.T) {
	t.Parallel()
	for tier, expectedSize := range map[api.PlanTier]int{api.PlanTierDay24: 5, api.PlanTierMonth2: 2, api.PlanTierMonth5: 5} {
		t.Run(string(tier), func(t *testing.T) {
			actual := startFixture(t).buyPlan("receipt", tier, day)

			assert.Equal(t, tier, actual.Tier)
			assert.Equal(t, expectedSize, actual.MaxMembers)
		})
	}
}

func TestSixthMemberOfAFivePersonRoomIsRefused(t *testing.T) {
	f := startFixture(t)
	f.buyPlan("receipt", api.PlanTierDay24, day)
	code := f.CreateRoom(f.buyer)
	f.JoinRoom(code, f.buyer)
	for range 4 {
		f.JoinRoom(code, f.RegisterDevice())
	}

	rejected := f.SendJoin(code, f.RegisterDevice()).RequireRejection(api.RejectionReasonRoomFull)

	assert.Equal(t, new(5), rejected.MaxMembers)
}

func TestForgedReceiptIsRefused(t *testing.T) {
	f := startFixture(t)

	f.submitReceipt(f.buyer, `{"tier":"month5"}`).RequireError(http.StatusUnprocessableEntity, "invalid_receipt")

	assert.Equal(t, api.PlanTierFree, f.getEntitlement(f.buyer).Tier)
}

func TestTierClaimedBesideAReceiptIsIgnored(t *testing.T) {
	f := startFixture(t)
	f.recordPurchase("receipt", api.PlanTierMonth2, month)
	body := map[string]any{"receipt": "receipt", "tier": "month5", "maxMembers": 5}

	f.SendRequest(apptest.Request{Method: http.MethodPost, Path: "/purchases", Token: f.buyer.DeviceToken, Body: body})

	assert.Equal(t, api.PlanTierMonth2, f.getEntitlement(f.buyer).Tier)
}

func TestReplayedReceiptDoesNotExtendThePlan(t *testing.T) {
	f := startFixture(t)
	expected := f.buyPlan("receipt", api.PlanTierDay24, day)
	f.Clock.Advance(23 * time.Hour)

	actual := apptest.DecodeResponse[api.Entitlement](f.submitReceipt(f.buyer, "receipt"), http.StatusOK)

	assert.Equal(t, expected, actual)
}

func TestReceiptReplayedAfterExpiryIsRefused(t *testing.T) {
	f := startFixture(t)
	f.buyPlan("receipt", api.PlanTierDay24, day)
	f.Clock.Advance(day)

	f.submitReceipt(f.buyer, "receipt").RequireError(http.StatusGone, "purchase_ended")

	assert.Equal(t, api.PlanTierFree, f.getEntitlement(f.buyer).Tier)
}

func TestConcurrentSubmissionsGiveOneEntitlement(t *testing.T) {
	f := startFixture(t)
	f.recordPurchase("receipt", api.PlanTierMonth5, month)

	var submissions sync.WaitGroup
	for range 8 {
		device := f.RegisterDevice()
		submissions.Go(func() { f.submitReceipt(device, "receipt") })
	}
	submissions.Wait()

	assert.EqualValues(t, 1, f.countEntitlements())
}

func TestRestoringMovesThePlanToTheNewDevice(t *testing.T) {
	f := startFixture(t)
	f.buyPlan("receipt", api.PlanTierMonth5, month)
	newDevice := f.RegisterDevice()

	f.submitReceipt(newDevice, "receipt")

	assert.Equal(t, api.PlanTierMonth5, f.getEntitlement(newDevice).Tier)
	assert.Equal(t, api.PlanTierFree, f.getEntitlement(f.buyer).Tier)
}

func TestLargerRoomAppliesUntilItsPlanExpires(t *testing.T) {
	f := startFixture(t)
	f.buyPlan("pass", api.PlanTierDay24, day)

	assert.Equal(t, api.PlanTierDay24, f.buyPlan("subscription", api.PlanTierMonth2, month).Tier)
	f.Clock.Advance(day)
	assert.Equal(t, api.PlanTierMonth2, f.getEntitlement(f.buyer).Tier)
}

func TestRenewalExtendsThePlanBeforeItLapses(t *testing.T) {
	f := startFixture(t)
	f.buyPlan("receipt", api.PlanTierMonth5, time.Hour)
	f.Clock.Advance(58 * time.Minute)
	f.recordPurchase("receipt", api.PlanTierMonth5, month)

	require.NoError(t, f.verifyPurchases())

	f.Clock.Advance(day)
	assert.Equal(t, api.PlanTierMonth5, f.getEntitlement(f.buyer).Tier)
}

func TestLateRenewalRestoresThePlan(t *testing.T) {
	f := startFixture(t)
	f.buyPlan("receipt", api.PlanTierMonth5, month)
	f.Clock.Advance(month + day)
	require.NoError(t, f.verifyPurchases())
	f.recordPurchase("receipt", api.PlanTierMonth5, month)
	f.Clock.Advance(day)

	require.NoError(t, f.verifyPurchases())

	assert.Equal(t, api.PlanTierMonth5, f.getEntitlement(f.buyer).Tier)
}

func TestRefundEndsThePlanWithinADay(t *testing.T) {
	f := startFixture(t)
	f.buyPlan("receipt", api.PlanTierMonth5, month)
	f.recordPurchase("receipt", api.PlanTierMonth5, 0)
	f.Clock.Advance(day)

	require.NoError(t, f.verifyPurchases())

	assert.Equal(t, api.PlanTierFree, f.getEntitlement(f.buyer).Tier)
}

func TestStoreOutageKeepsThePlan(t *testing.T) {
	f := startFixture(t)
	expected := f.buyPlan("receipt", api.PlanTierMonth5, month)
	f.appStore.outageErr = errors.New("store unavailable")
	f.Clock.Advance(day)

	require.ErrorIs(t, f.verifyPurchases(), f.appStore.outageErr)

	assert.Equal(t, expected, f.getEntitlement(f.buyer))
}

func TestPurchaseIsAcceptedAfterAnHourOfRetriesDuringAStoreOutage(t *testing.T) {
	f := startFixture(t)
	f.recordPurchase("receipt", api.PlanTierMonth5, month)
	f.appStore.outageErr = errors.New("store unavailable")
	for range time.Hour / appRetryInterval {
		f.submitReceipt(f.buyer, "receipt")
	}
	f.appStore.outageErr = nil

	actual := apptest.DecodeResponse[api.Entitlement](f.submitReceipt(f.buyer, "receipt"), http.StatusOK)

	assert.Equal(t, api.PlanTierMonth5, actual.Tier)
}

func TestPurgeDeletesOnlyPlansExpiredForThirtyDays(t *testing.T) {
	f := startFixture(t)
	f.buyPlan("pass", api.PlanTierDay24, day)
	f.buyPlan("subscription", api.PlanTierMonth2, month)
	f.Clock.Advance(month + 2*day)

	require.NoError(t, f.Jobs.RunScheduledTask(t.Context(), "entitlement:purge"))

	assert.EqualValues(t, 1, f.countEntitlements())
}

func TestServerWithoutAVerifierRefusesEveryReceipt(t *testing.T) {
	t.Parallel()
	f := fixture{Server: apptest.StartServer(t)}

	f.submitReceipt(f.RegisterDevice(), "receipt").RequireError(http.StatusNotImplemented, "store_not_connected")
}

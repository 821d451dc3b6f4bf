//go:build fault

package faulttest

import (
	"bytes"
	"image"
	"image/png"
	"maps"
	"net"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/loadtest"
)

const outageDuration = 30 * time.Second

// requireCallsContinue checks for outageDuration that every call is heard and that a member can reconnect, and then
// that no other member had to.
func (c *cluster) requireCallsContinue() {
	c.t.Helper()
	endsAt := time.Now().Add(outageDuration)
	for index := 0; time.Now().Before(endsAt); index++ {
		checkedAt := time.Now()
		c.reconnectPhone(c.calls[index%len(c.calls)].Phones[1])
		c.waitForVoice(time.Now())
		require.LessOrEqual(c.t, time.Since(checkedAt), maxRecoveryTime)
	}
	for _, call := range c.calls {
		assert.Equal(c.t, 1, call.Phones[0].GetState().JoinCount)
		for _, listener := range call.Phones[2:] {
			assert.Equal(c.t, 1, listener.GetState().JoinCount)
		}
	}
}

func TestCallsContinueWhilePostgreSQLIsDown(t *testing.T) {
	for _, outage := range []outageKind{outageReset, outageHang} {
		t.Run(string(outage), func(t *testing.T) {
			c := createCluster(t)
			postgres := c.insertProxy("DATABASE_URL")
			c.start(2)

			postgres.setOutage(outage)
			c.requireCallsContinue()
			assert.Greater(t, c.calls[0].Phones[0].GetState().UnacknowledgedPointCount, 10)
			postgres.setOutage("")

			c.requireSameMembersAndCompleteRoutes()
		})
	}
}

func TestCallsContinueAndStartWhileRedisIsDown(t *testing.T) {
	for _, outage := range []outageKind{outageReset, outageHang} {
		t.Run(string(outage), func(t *testing.T) {
			c := createCluster(t)
			redis := c.insertProxy("REDIS_URL")
			c.start(2)
			buyer := c.calls[0].Phones[0]

			redis.setOutage(outage)
			c.startCall()
			err := c.Operator.Entitlement.Store.Grant(t.Context(), buyer.Device.DeviceID, api.PlanTierMonth5, 30*24*time.Hour)
			require.NoError(t, err)
			c.requireCallsContinue()
			redis.setOutage("")

			c.waitUntil("the purchase whose event was lost reaches its room", func() bool {
				return buyer.GetState().Room.PlanTier == api.PlanTierMonth5
			})
			c.requireSameMembersAndCompleteRoutes()
		})
	}
}

func TestCallsContinueWhileStorageAndMailAreDown(t *testing.T) {
	c := createCluster(t)
	closedAddress := findFreeAddress(t)
	host, port, err := net.SplitHostPort(closedAddress)
	require.NoError(t, err)
	maps.Copy(c.Environment, map[string]string{
		"S3_ENDPOINT": "http://" + closedAddress, "S3_USE_PATH_STYLE": "true", "S3_BUCKET": "photos",
		"S3_ACCESS_KEY_ID": "test", "S3_SECRET_ACCESS_KEY": "test",
		"SMTP_HOST": host, "SMTP_PORT": port, "SMTP_FROM": "guides@yamabiko.test",
	})
	c.start(2)
	accounts := c.Operator.Staff.Accounts
	accounts.Mail.Host = host
	company, err := accounts.CreateCompany(t.Context(), "Test Tours", 12)
	require.NoError(t, err)
	guide, err := accounts.IssueGuide(t.Context(), company.ID, "guide@yamabiko.test")
	require.NoError(t, err)
	code, _ := c.startGuideRoom(guide.ID, company.ID)
	customer, err := c.endpoint.RegisterDevice(t.Context())
	require.NoError(t, err)
	c.joinRoom(code, customer)
	var photo bytes.Buffer
	require.NoError(t, png.Encode(&photo, image.NewGray(image.Rect(0, 0, 64, 64))))

	_, err = loadtest.SendRequest[any](t.Context(), c.endpoint, http.MethodPut,
		"/rooms/"+code+"/photo?companyId="+company.ID.String(), customer.DeviceToken, photo.Bytes())

	assert.ErrorContains(t, err, "photo_storage_unavailable")
	c.requireCallsContinue()
	assert.Contains(t, c.ReadLog(), `"msg":"job failed"`)
	c.requireSameMembersAndCompleteRoutes()
}

func TestCallsMoveWhenANodeIsKilledWhileRedisIsDown(t *testing.T) {
	c := createCluster(t)
	redis := c.insertProxy("REDIS_URL")
	c.start(2)
	redis.setOutage(outageReset)

	killedAt := time.Now()
	c.stopNode(0, os.Kill)

	c.requireRecovery(killedAt)
	c.requireSameMembersAndCompleteRoutes()
}

func TestCallsResumeWhenTheOnlyNodeIsKilledAndRestarted(t *testing.T) {
	c := createCluster(t)
	c.start(1)

	c.stopNode(0, os.Kill)
	loadtest.Sleep(t.Context(), 10*time.Second)
	c.startNode(0)

	c.requireRecovery(time.Now())
	c.requireSameMembersAndCompleteRoutes()
}

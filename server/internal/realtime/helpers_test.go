package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/app"
	"yamabiko/server/internal/apptest"
)

const (
	frameTypeAck          = 0x03
	frameTypeVoice        = 0x04
	frameTypeRelayedVoice = 0x05

	planDuration = 24 * time.Hour
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// call is a server with one room, whose host has joined.
type call struct {
	*apptest.Server
	t    *testing.T
	code string
	host *apptest.Socket
}

// startCall starts a parallel test's call, hosted by a device with the tier.
func startCall(t *testing.T, tier api.PlanTier, configure ...func(*app.Options)) *call {
	t.Helper()
	t.Parallel()
	c := &call{Server: apptest.StartServer(t, configure...), t: t}
	hostDevice := c.RegisterDevice()
	if tier != api.PlanTierFree {
		c.grantPlan(hostDevice, tier)
	}
	c.code = c.CreateRoom(hostDevice)
	c.host = c.JoinRoom(c.code, hostDevice, withOpenMicrophone)
	return c
}

// startCallWithAddressLimit returns a free call in which the address has no failed join counted.
func startCallWithAddressLimit(t *testing.T, failedJoinsPerMinute int) *call {
	t.Helper()
	c := startCall(t, api.PlanTierFree, func(o *app.Options) {
		o.Config.FailedJoinsPerAddressPerMinute = failedJoinsPerMinute
	})
	// The host's attempt is refunded after joinAccepted is sent, and before the socket's next frame is read.
	c.host.ReadPendingMessages()
	return c
}

func (c *call) grantPlan(device api.DeviceRegistration, tier api.PlanTier) {
	c.t.Helper()
	require.NoError(c.t, c.Entitlement.Store.Grant(c.t.Context(), device.DeviceID, tier, planDuration))
}

func (c *call) joinGuest(configure ...func(*api.JoinPayload)) *apptest.Socket {
	c.t.Helper()
	return c.JoinRoom(c.code, c.RegisterDevice(), configure...)
}

// disconnect drops the guest's socket without leave, and waits until the host has seen that.
func (c *call) disconnect(guest *apptest.Socket) {
	c.t.Helper()
	require.NoError(c.t, guest.Close())
	waitForConnection(c.host, guest, api.MemberConnectionReconnecting)
}

// restart replaces the server with a new node.
func (c *call) restart() {
	c.Stop()
	c.Server = c.StartNode()
}

func (c *call) getRoute(device api.DeviceRegistration, code string) []api.Position {
	c.t.Helper()
	response := c.SendRequest(apptest.Request{Path: "/rooms/" + code + "/route", Token: device.DeviceToken})
	return apptest.DecodeResponse[api.OwnRoute](response, http.StatusOK).Points
}

// getMetric returns the value of the counter or gauge whose only label has labelValue, or that has no label.
func (c *call) getMetric(name, labelValue string) float64 {
	c.t.Helper()
	families, err := c.Metrics.Gather()
	require.NoError(c.t, err)
	for _, family := range families {
		for _, metric := range family.GetMetric() {
			if family.GetName() == name && (labelValue == "" || metric.GetLabel()[0].GetValue() == labelValue) {
				return metric.GetCounter().GetValue() + metric.GetGauge().GetValue()
			}
		}
	}
	return 0
}

func (c *call) countDroppedVoice(reason string) int {
	return int(c.getMetric("yamabiko_voice_frames_dropped_total", reason))
}

func withOpenMicrophone(join *api.JoinPayload) {
	join.MuteState = new(api.MuteStateOpen)
}

func withJoinSequence(sequence int64) func(*api.JoinPayload) {
	return func(join *api.JoinPayload) { join.JoinSequence = sequence }
}

// findMember returns subject's entry in observer's joinAccepted.
func findMember(t *testing.T, observer, subject *apptest.Socket) api.Member {
	t.Helper()
	for _, member := range observer.Accepted.Members {
		if member.ID == subject.Accepted.MemberID {
			return member
		}
	}
	require.FailNow(t, "member is not listed")
	return api.Member{}
}

// waitForMember returns the first memberUpdated about subject that satisfies condition.
func waitForMember(observer, subject *apptest.Socket, condition func(api.Member) bool) api.Member {
	return apptest.WaitForMessage(observer, "memberUpdated",
		func(member api.Member) bool { return member.ID == subject.Accepted.MemberID }, condition)
}

func waitForConnection(observer, subject *apptest.Socket, expected api.MemberConnection) api.Member {
	return waitForMember(observer, subject, func(member api.Member) bool { return member.Connection == expected })
}

func listPendingTypes(socket *apptest.Socket) []string {
	var types []string
	for _, message := range socket.ReadPendingMessages() {
		types = append(types, message.Type)
	}
	return types
}

// buildVoiceFrame returns a voice frame with the sequence number and one packet of packetBytes bytes.
func buildVoiceFrame(sequence uint16, packetBytes byte) []byte {
	header := []byte{frameTypeVoice, 0, byte(sequence >> 8), byte(sequence), 0, 0, 0, 0, packetBytes}
	return append(header, make([]byte, packetBytes)...)
}

func sendVoice(socket *apptest.Socket, sequence uint16) {
	socket.SendBinary(buildVoiceFrame(sequence, 2)...)
}

func waitForBinaryFrame(socket *apptest.Socket, frameType byte) []byte {
	for {
		if frame := socket.ReadFrame(); frame.Binary != nil && frame.Binary[0] == frameType {
			return frame.Binary
		}
	}
}

// waitForVoice returns the sequence number of the next relayed voice frame.
func waitForVoice(socket *apptest.Socket) uint16 {
	frame := waitForBinaryFrame(socket, frameTypeRelayedVoice)
	return uint16(frame[3])<<8 | uint16(frame[4])
}

// buildPosition returns an accurate fix taken age before the test clock's start.
func buildPosition(age time.Duration) api.Position {
	return api.Position{Lat: 42.86, Lng: 140.69, AccuracyM: 8, At: apptest.StartTime.Add(-age)}
}

// sendPosition sends a loc and waits for its acknowledgement.
func sendPosition(socket *apptest.Socket, position api.Position) api.LocAckPayload {
	socket.SendMessage("loc", position)
	return apptest.WaitForMessage[api.LocAckPayload](socket, "locAck")
}

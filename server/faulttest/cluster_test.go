// Package faulttest runs the production binary under load while nodes and dependencies fail. The long tests, and the
// limit on recovery time, need the build tag fault.
package faulttest

import (
	"context"
	"log"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/api"
	"yamabiko/server/internal/loadtest"
	"yamabiko/server/internal/room"
)

// locationInterval is shorter than the app's, so that every fault overlaps many route points.
const locationInterval = 500 * time.Millisecond

var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "yamabiko-faulttest-")
	if err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(directory)
	if binaryPath, err = loadtest.BuildServer(context.Background(), directory); err != nil {
		log.Panic(err)
	}
	m.Run()
}

// cluster is a deployment behind HAProxy, configured by deploy/haproxy.cfg.
type cluster struct {
	*loadtest.Deployment
	t *testing.T
	// The configuration lists the first two nodes. A test can add the third.
	addresses      [3]string
	nodes          [3]*loadtest.Node
	haproxy        *loadtest.Process
	haproxyAddress string
	endpoint       *loadtest.Endpoint
	calls          []*loadtest.Call
}

// createCluster returns a cluster in which nothing runs yet.
func createCluster(t *testing.T) *cluster {
	deployment, err := loadtest.CreateDeployment(t.Context(), binaryPath)
	require.NoError(t, err)
	t.Cleanup(func() {
		if t.Failed() {
			t.Log(deployment.ReadLog())
		}
		require.NoError(t, deployment.Close())
	})
	deployment.Environment["TRUSTED_PROXIES"] = "127.0.0.1"
	c := &cluster{Deployment: deployment, t: t, haproxyAddress: findFreeAddress(t)}
	for index := range c.addresses {
		c.addresses[index] = findFreeAddress(t)
	}
	return c
}

// start starts nodeCount nodes, HAProxy, and callCount calls in which the host talks.
func (c *cluster) start(nodeCount int) {
	for index := range nodeCount {
		c.startNode(index)
	}
	c.haproxy = c.startHAProxy(c.haproxyAddress, haproxyConfigPath)
	c.endpoint = c.NewEndpoint(c.haproxyAddress)

	// Codes are random, so calls are added until every node has one.
	for len(c.calls) < callCount || slices.Contains(c.countSockets()[:nodeCount], 0) {
		c.startCall()
	}
	c.waitForVoice(time.Now())
}

func (c *cluster) startNode(index int) {
	var err error
	c.nodes[index], err = c.StartNode(c.t.Context(), c.addresses[index])
	require.NoError(c.t, err)
}

// stopNode returns the node's exit code.
func (c *cluster) stopNode(index int, signal os.Signal) int {
	node := c.nodes[index]
	c.nodes[index] = nil
	return node.Stop(signal)
}

func (c *cluster) startCall() *loadtest.Call {
	call, err := c.endpoint.StartCall(c.t.Context(), locationInterval)
	require.NoError(c.t, err)
	call.Phones[0].Voice.IsTalking.Store(true)
	c.calls = append(c.calls, call)
	return call
}

// startGuideRoom returns the code of a new guide's room, and the guide's phone once it has joined.
func (c *cluster) startGuideRoom(guideID, companyID uuid.UUID) (string, *loadtest.Phone) {
	device, err := c.endpoint.RegisterDevice(c.t.Context())
	require.NoError(c.t, err)
	created, err := c.Operator.Call.Rooms.CreateGuideRoom(c.t.Context(), device.DeviceID,
		room.Guide{ID: guideID, Company: api.RoomGuideCompany{ID: companyID.String()}, MaxMembers: 12})
	require.NoError(c.t, err)
	return created.Code, c.joinRoom(created.Code, device)
}

func (c *cluster) joinRoom(code string, device api.DeviceRegistration) *loadtest.Phone {
	phone := c.endpoint.StartPhone(c.t.Context(), code, device, locationInterval)
	c.waitUntil("the phone has joined", func() bool { return phone.GetState().JoinCount > 0 })
	return phone
}

// countSockets returns the number of room sockets on each node.
func (c *cluster) countSockets() []int {
	counts := make([]int, len(c.nodes))
	for index, node := range c.nodes {
		if node != nil {
			counts[index] = c.readMetric(index, "yamabiko_room_sockets")
		}
	}
	return counts
}

func (c *cluster) readMetric(nodeIndex int, name string) int {
	metrics, err := c.nodes[nodeIndex].ReadMetrics()
	require.NoError(c.t, err)
	return int(metrics[name])
}

func (c *cluster) listPhones() []*loadtest.Phone {
	var phones []*loadtest.Phone
	for _, call := range c.calls {
		phones = append(phones, call.Phones...)
	}
	return phones
}

func (c *cluster) waitUntil(description string, condition func() bool) {
	c.t.Helper()
	require.NoError(c.t, loadtest.WaitUntil(c.t.Context(), description, condition))
}

// waitForVoice waits until every listener has heard voice that was sent after since.
func (c *cluster) waitForVoice(since time.Time) {
	c.t.Helper()
	for _, call := range c.calls {
		c.waitUntil("room "+call.Code+" hears its talker", func() bool { return call.IsHeardSince(since) })
	}
}

// requireRecovery checks that every call works again within maxRecoveryTime of faultAt.
func (c *cluster) requireRecovery(faultAt time.Time) {
	c.t.Helper()
	c.waitForVoice(time.Now())
	recoveryTime := time.Since(faultAt)
	c.t.Logf("%d calls recovered in %s", len(c.calls), recoveryTime.Round(time.Millisecond))
	assert.LessOrEqual(c.t, recoveryTime, maxRecoveryTime)
}

// requireSameMembersAndCompleteRoutes ends the fixes, and compares each phone's with its stored route.
func (c *cluster) requireSameMembersAndCompleteRoutes() {
	c.t.Helper()
	for _, phone := range c.listPhones() {
		c.waitUntil("the phone has a fix", func() bool { return phone.GetState().PointCount > 0 })
		phone.StopLocations()
	}
	pointCount := 0
	for _, phone := range c.listPhones() {
		c.waitUntil("the outbox is empty", func() bool { return phone.GetState().UnacknowledgedPointCount == 0 })
		route, err := phone.FetchRoute(c.t.Context())
		require.NoError(c.t, err)
		state := phone.GetState()
		assert.Len(c.t, state.MemberIDs, 1)
		assert.Equal(c.t, state.PointCount, len(route))
		pointCount += len(route)
	}
	c.t.Logf("%d route points stored", pointCount)
}

func findFreeAddress(t *testing.T) string {
	address, err := loadtest.FindFreeAddress()
	require.NoError(t, err)
	return address
}

func (c *cluster) reconnectPhone(phone *loadtest.Phone) {
	c.t.Helper()
	joinCount := phone.GetState().JoinCount
	phone.Disconnect()
	c.waitUntil("the phone has rejoined", func() bool { return phone.GetState().JoinCount > joinCount })
}

// reconnectUntilNodeHasRoom reconnects one member of each call until HAProxy sends one to the node.
func (c *cluster) reconnectUntilNodeHasRoom(nodeIndex int) {
	c.t.Helper()
	c.waitUntil("the node has a room", func() bool {
		for _, call := range c.calls {
			c.reconnectPhone(call.Phones[1])
		}
		return c.countSockets()[nodeIndex] > 0
	})
}

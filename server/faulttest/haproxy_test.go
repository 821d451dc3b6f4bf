package faulttest

import (
	"bytes"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"yamabiko/server/internal/loadtest"
)

const haproxyConfigPath = "../deploy/haproxy.cfg"

// startHAProxy starts HAProxy at address, with NODE_1, NODE_2 and NODE_3 in its environment.
func (c *cluster) startHAProxy(address, configPath string, extraArgs ...string) *loadtest.Process {
	environment := map[string]string{"LISTEN_ADDRESS": address, "TLS_PEM_FILE": c.CertificatePath}
	for index, nodeAddress := range c.addresses {
		environment[fmt.Sprintf("NODE_%d", index+1)] = nodeAddress
	}
	args := append([]string{"-db", "-n", "2000", "-f", configPath}, extraArgs...)
	process, err := c.StartProgram(c.t.Context(), address, environment, loadtest.FindProgram("haproxy"), args...)
	require.NoError(c.t, err, "install HAProxy 2.6 or later")
	return process
}

// reloadHAProxy starts a process that takes over the new connections. The old process keeps its open sockets.
func (c *cluster) reloadHAProxy(configPath string) {
	c.haproxy = c.startHAProxy(c.haproxyAddress, configPath, "-sf", strconv.Itoa(c.haproxy.GetID()))
}

// writeThreeNodeConfig makes the edit of docs/operations.md, a node3 line after each node2 line, in a copy of the
// configuration, and returns its path.
func (c *cluster) writeThreeNodeConfig() string {
	config, err := os.ReadFile(haproxyConfigPath)
	require.NoError(c.t, err)
	config = regexp.MustCompile(`(?m)^ +server node2 .*\n`).ReplaceAllFunc(config, func(line []byte) []byte {
		return slices.Concat(line, bytes.ReplaceAll(line, []byte("2"), []byte("3")))
	})
	configPath := filepath.Join(c.Directory, "haproxy.cfg")
	require.NoError(c.t, os.WriteFile(configPath, config, 0o600))
	return configPath
}

// startCallsUntilOneHashesTo adds calls until the configuration at configPath would route one to the node. It asks a
// separate HAProxy, with an invalid join, whose rejection only that room's node counts.
func (c *cluster) startCallsUntilOneHashesTo(nodeIndex int, configPath string) {
	address := findFreeAddress(c.t)
	defer c.startHAProxy(address, configPath).Stop(os.Kill)
	for index := 0; c.readMetric(nodeIndex, "yamabiko_socket_rejections_total") == 0; index++ {
		if index == len(c.calls) {
			c.startCall()
		}
		socket, err := c.NewEndpoint(address).OpenSocket(c.t.Context(), "/rooms/"+c.calls[index].Code+"/socket")
		require.NoError(c.t, err)
		require.NoError(c.t, socket.WriteMessage(websocket.TextMessage, nil))
		_, _, err = socket.ReadMessage()
		require.NoError(c.t, err)
		require.NoError(c.t, socket.Close())
	}
	c.waitUntil("the probe has closed", func() bool { return c.countSockets()[nodeIndex] == 0 })
}

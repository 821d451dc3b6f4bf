package realtime

import (
	"fmt"
	"net/http"
	"sync"

	"yamabiko/server/internal/apierror"
)

// reconnectReservePercent of a node's sockets is closed to new members, so that a full node keeps its calls.
const reconnectReservePercent = 10

// socketQuota bounds a node's room sockets, and the share that one client address can hold without joining.
type socketQuota struct {
	maxSockets            int
	maxUnjoinedPerAddress int

	mu                     sync.Mutex
	socketCount            int
	unjoinedCountByAddress map[string]int
}

func newSocketQuota(maxSockets, maxUnjoinedPerAddress int) *socketQuota {
	return &socketQuota{
		maxSockets:             maxSockets,
		maxUnjoinedPerAddress:  maxUnjoinedPerAddress,
		unjoinedCountByAddress: map[string]int{},
	}
}

// acquireSocket counts a new socket, or returns a coded error. After a success the caller must call endHandshake
// when the socket has joined or closed, and releaseSocket when it has closed.
func (q *socketQuota) acquireSocket(clientAddress string) error {
	q.mu.Lock()
	defer q.mu.Unlock()
	if q.socketCount >= q.maxSockets {
		return apierror.New(http.StatusServiceUnavailable, "unavailable", "the node has reached MAX_ROOM_SOCKETS")
	}
	if q.unjoinedCountByAddress[clientAddress] >= q.maxUnjoinedPerAddress {
		return apierror.New(http.StatusTooManyRequests, "rate_limited",
			fmt.Sprintf("the client address has %d open sockets that have not joined", q.maxUnjoinedPerAddress))
	}
	q.socketCount++
	q.unjoinedCountByAddress[clientAddress]++
	return nil
}

func (q *socketQuota) endHandshake(clientAddress string) {
	q.mu.Lock()
	defer q.mu.Unlock()
	q.unjoinedCountByAddress[clientAddress]--
	if q.unjoinedCountByAddress[clientAddress] == 0 {
		delete(q.unjoinedCountByAddress, clientAddress)
	}
}

func (q *socketQuota) releaseSocket() {
	q.mu.Lock()
	defer q.mu.Unlock()
	q.socketCount--
}

// isUsingReserve reports whether the open sockets, the caller's included, extend into the reconnect reserve.
func (q *socketQuota) isUsingReserve() bool {
	q.mu.Lock()
	defer q.mu.Unlock()
	return q.socketCount > q.maxSockets-q.maxSockets*reconnectReservePercent/100
}

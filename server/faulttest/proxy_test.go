//go:build fault

package faulttest

import (
	"context"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

type outageKind string

const (
	// outageReset resets every connection, as a host does whose service has stopped.
	outageReset outageKind = "reset"
	// outageHang accepts connections and forwards nothing, as when the network drops packets.
	outageHang outageKind = "hang"
)

// faultProxy forwards TCP connections to a dependency, except during an outage.
type faultProxy struct {
	target string

	mu     sync.Mutex
	outage outageKind
	// period ends when an outage ends or a reset begins, which closes the connections that were opened in it.
	period    context.Context
	endPeriod context.CancelFunc
}

// insertProxy puts a proxy between the cluster's nodes and the dependency whose URL is in setting.
func (c *cluster) insertProxy(setting string) *faultProxy {
	dependencyURL, err := url.Parse(c.Environment[setting])
	require.NoError(c.t, err)
	proxy := &faultProxy{target: dependencyURL.Host}
	dependencyURL.Host = proxy.listen(c.t)
	c.Environment[setting] = dependencyURL.String()
	return proxy
}

func (p *faultProxy) listen(t *testing.T) (address string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	p.period, p.endPeriod = context.WithCancel(context.Background())
	t.Cleanup(func() {
		listener.Close()
		p.setOutage(outageReset)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.serveClient(client)
		}
	}()
	return listener.Addr().String()
}

// setOutage begins an outage, or ends it if outage is empty.
func (p *faultProxy) setOutage(outage outageKind) {
	p.mu.Lock()
	defer p.mu.Unlock()
	p.outage = outage
	if outage != outageHang {
		p.endPeriod()
		p.period, p.endPeriod = context.WithCancel(context.Background())
	}
}

func (p *faultProxy) getState() (outageKind, context.Context) {
	p.mu.Lock()
	defer p.mu.Unlock()
	return p.outage, p.period
}

func (p *faultProxy) serveClient(client net.Conn) {
	defer client.Close()
	outage, period := p.getState()
	if outage == outageReset {
		return
	}
	server, err := net.Dial("tcp", p.target)
	if err != nil {
		return
	}
	defer server.Close()
	ctx, cancel := context.WithCancel(period)
	go p.forward(server, client, cancel)
	go p.forward(client, server, cancel)
	<-ctx.Done()
}

func (p *faultProxy) forward(destination, source net.Conn, onEnd func()) {
	defer onEnd()
	buffer := make([]byte, 32<<10)
	for {
		length, err := source.Read(buffer)
		if outage, period := p.getState(); outage == outageHang {
			<-period.Done()
			return
		}
		if err != nil {
			return
		}
		if _, err := destination.Write(buffer[:length]); err != nil {
			return
		}
	}
}

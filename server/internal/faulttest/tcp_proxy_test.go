package faulttest

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

type networkFault int

const (
	noFault networkFault = iota
	// closeConnections closes the open connections and every new one.
	closeConnections
	// discardTraffic keeps connections open and delivers nothing, like a hung peer or a partition.
	discardTraffic
	// discardResponses delivers only what the client sends.
	discardResponses
)

// tcpProxy forwards loopback connections to one target, and injects a networkFault.
type tcpProxy struct {
	address *net.TCPAddr

	mutex                        sync.Mutex
	targetNetwork, targetAddress string
	fault                        networkFault
	clients                      []net.Conn
}

func startTCPProxy(t *testing.T) *tcpProxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &tcpProxy{address: listener.Addr().(*net.TCPAddr), fault: closeConnections}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.setFault(closeConnections)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(t, client)
		}
	}()
	return proxy
}

func (p *tcpProxy) forwardTo(network, address string) {
	p.mutex.Lock()
	p.targetNetwork, p.targetAddress = network, address
	p.mutex.Unlock()
	p.setFault(noFault)
}

// setFault also closes the connections that may have lost bytes to the previous fault.
func (p *tcpProxy) setFault(fault networkFault) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if fault == closeConnections || p.fault != noFault {
		for _, client := range p.clients {
			_ = client.Close()
		}
		p.clients = nil
	}
	p.fault = fault
}

func (p *tcpProxy) getFault() networkFault {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.fault
}

// countConnections returns how many connections were accepted since setFault last closed them.
func (p *tcpProxy) countConnections() int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return len(p.clients)
}

func (p *tcpProxy) forwardConnection(t *testing.T, client net.Conn) {
	defer client.Close()
	p.mutex.Lock()
	p.clients = append(p.clients, client)
	network, address, fault := p.targetNetwork, p.targetAddress, p.fault
	p.mutex.Unlock()
	if fault == closeConnections {
		return
	}
	target, err := new(net.Dialer).DialContext(t.Context(), network, address)
	if err != nil {
		return
	}
	go func() {
		defer target.Close()
		_, _ = io.Copy(lossyWriter{target, func() bool { return p.getFault() == discardTraffic }}, client)
	}()
	_, _ = io.Copy(lossyWriter{client, func() bool { return p.getFault() != noFault }}, target)
}

type lossyWriter struct {
	destination  io.Writer
	isDiscarding func() bool
}

func (w lossyWriter) Write(data []byte) (int, error) {
	if w.isDiscarding() {
		return len(data), nil
	}
	return w.destination.Write(data)
}

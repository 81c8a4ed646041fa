package faulttest_test

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

type proxyMode int

const (
	modeForward proxyMode = iota
	// modeCut closes every connection.
	modeCut
	// modeDropResponses forwards requests, and closes a connection in place of its response.
	modeDropResponses
)

// tcpProxy stands between two loopback processes that the test owns.
type tcpProxy struct {
	address string

	mutex        sync.Mutex
	target       string
	mode         proxyMode
	connections  map[net.Conn]struct{}
	droppedCount int
}

func startProxy(t *testing.T, target string) *tcpProxy {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &tcpProxy{address: listener.Addr().String(), target: target, connections: map[net.Conn]struct{}{}}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.setMode(modeCut)
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.relay(client)
		}
	}()
	return proxy
}

func (p *tcpProxy) setTarget(target string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.target = target
}

func (p *tcpProxy) setMode(mode proxyMode) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.mode = mode
	if mode == modeCut {
		for connection := range p.connections {
			_ = connection.Close()
		}
		clear(p.connections)
	}
}

func (p *tcpProxy) getDroppedCount() int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.droppedCount
}

// admit registers client and returns the address to relay it to, or "" while the proxy is cut.
func (p *tcpProxy) admit(client net.Conn) string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.mode == modeCut {
		return ""
	}
	p.connections[client] = struct{}{}
	return p.target
}

func (p *tcpProxy) shouldDropResponse() bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.mode == modeDropResponses {
		p.droppedCount++
	}
	return p.mode == modeDropResponses
}

func (p *tcpProxy) relay(client net.Conn) {
	defer client.Close()
	target := p.admit(client)
	if target == "" {
		return
	}
	upstream, err := net.Dial("tcp", target)
	if err != nil {
		return
	}
	defer upstream.Close()
	go func() {
		_, _ = io.Copy(upstream, client)
		_ = upstream.Close()
	}()
	buffer := make([]byte, 32<<10)
	for {
		byteCount, err := upstream.Read(buffer)
		if err != nil || p.shouldDropResponse() {
			return
		}
		if _, err := client.Write(buffer[:byteCount]); err != nil {
			return
		}
	}
}

package apitest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// DatabaseProxy forwards connections to a test's database and can simulate its outage.
type DatabaseProxy struct {
	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// StartInstanceBehindProxy is StartInstance with the database behind a DatabaseProxy.
func (s *Server) StartInstanceBehindProxy() (*Server, *DatabaseProxy) {
	s.t.Helper()
	proxy := &DatabaseProxy{}
	proxyURL := proxy.start(s.t, s.Config.DatabaseURL)
	return s.StartInstance(Environment{"DATABASE_URL": proxyURL}), proxy
}

// BeginOutage drops the open connections and every new one.
func (p *DatabaseProxy) BeginOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// EndOutage forwards new connections again.
func (p *DatabaseProxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

func (p *DatabaseProxy) start(t *testing.T, databaseURL string) (proxyURL string) {
	target, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forwardConnection(t, client, network, address)
		}
	}()
	return (&url.URL{
		Scheme: "postgres",
		User:   url.UserPassword(target.User, target.Password),
		Host:   listener.Addr().String(),
		Path:   target.Database,
	}).String()
}

func (p *DatabaseProxy) forwardConnection(t *testing.T, client net.Conn, network, address string) {
	defer client.Close()
	if !p.admitConnection(client) {
		return
	}
	database, err := new(net.Dialer).DialContext(t.Context(), network, address)
	if err != nil {
		return
	}
	go func() {
		defer database.Close()
		_, _ = io.Copy(database, client)
	}()
	_, _ = io.Copy(client, database)
}

func (p *DatabaseProxy) admitConnection(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.isDown {
		p.connections = append(p.connections, client)
	}
	return !p.isDown
}

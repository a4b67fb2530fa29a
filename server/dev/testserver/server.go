// Package testserver runs the whole server for a test: on loopback, with a database, a Redis
// stand-in and an SMTP inbox of its own.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/devsettings"
	"layby/dev/inbox"
	"layby/dev/testdatabase"
	"layby/internal/app"
	"layby/internal/config"
)

const (
	// WaitTimeout bounds every wait for something asynchronous.
	WaitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Replica is one running server. Its embedded Client sends no token.
type Replica struct {
	Client
	App *app.App
	// Stop shuts the replica down and waits for it.
	Stop func()
}

// Server is a replica and the services behind it.
type Server struct {
	Replica
	Options app.Options
	Inbox   *inbox.Inbox
	Redis   *miniredis.Miniredis

	logPath     string
	clockOffset atomic.Int64
}

// Start starts a server that stops when the test ends. Each of configure may change its options.
func Start(t testing.TB, configure ...func(*app.Options)) *Server {
	t.Helper()
	server := &Server{Inbox: inbox.New(), Redis: miniredis.RunT(t), logPath: filepath.Join(t.TempDir(), "server.log")}
	require.NoError(t, server.Inbox.Start())
	t.Cleanup(func() { assert.NoError(t, server.Inbox.Stop()) })
	logFile, err := os.Create(server.logPath)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, logFile.Close()) })

	settings := config.Server{
		Storage:   config.Storage{DataDir: t.TempDir()},
		RedisURL:  "redis://" + server.Redis.Addr(),
		MailFrom:  devsettings.MailFrom,
		JWTSecret: devsettings.JWTSecret,
	}
	require.NoError(t, settings.SMTPServer.UnmarshalText([]byte(server.Inbox.GetURL())))
	server.Options = app.Options{
		Settings:   settings,
		DB:         testdatabase.Open(t),
		Logger:     slog.New(slog.NewJSONHandler(logFile, nil)),
		RateLimits: devsettings.GetRateLimits(),
		Now:        func() time.Time { return time.Now().Add(time.Duration(server.clockOffset.Load())) },
	}
	for _, apply := range configure {
		apply(&server.Options)
	}
	server.Replica = server.StartReplica(t)
	return server
}

// StartReplica starts a replica on the server's database, Redis and DATA_DIR.
func (s *Server) StartReplica(t testing.TB) Replica {
	t.Helper()
	replicaApp, err := app.New(t.Context(), s.Options)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error)
	go func() { result <- replicaApp.Serve(ctx, listener) }()
	client := Client{URL: "http://" + listener.Addr().String(), httpClient: &http.Client{Transport: &http.Transport{}}}
	stop := sync.OnceFunc(func() {
		client.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-result)
	})
	t.Cleanup(stop)
	return Replica{Client: client, App: replicaApp, Stop: stop}
}

// AdvanceClock moves the server's clock forward.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// ReadLog returns everything that the replicas have logged.
func (s *Server) ReadLog(t testing.TB) string {
	t.Helper()
	content, err := os.ReadFile(s.logPath)
	require.NoError(t, err)
	return string(content)
}

// WaitUntil stops the test unless isSatisfied returns true within WaitTimeout.
func WaitUntil(t testing.TB, isSatisfied func() bool) {
	t.Helper()
	require.Eventually(t, isSatisfied, WaitTimeout, pollInterval)
}

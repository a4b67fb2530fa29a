// Package testserver runs the whole server for a test, on loopback and a database of its own.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/dev/devsettings"
	"layby/dev/testdatabase"
	"layby/internal/app"
	"layby/internal/config"
)

// Server is a running server. Its embedded Client sends no token.
type Server struct {
	Client
	App     *app.App
	Options app.Options
}

// Start starts a server that stops when the test ends. Each of configure may change its options.
func Start(t testing.TB, configure ...func(*app.Options)) *Server {
	t.Helper()
	options := app.Options{
		Settings:   config.Server{Storage: config.Storage{DataDir: t.TempDir()}},
		DB:         testdatabase.Open(t),
		Logger:     slog.New(slog.DiscardHandler),
		RateLimits: devsettings.GetRateLimits(),
	}
	for _, apply := range configure {
		apply(&options)
	}
	replica, err := app.New(t.Context(), options)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, stop := context.WithCancel(context.Background())
	result := make(chan error)
	go func() { result <- replica.Serve(ctx, listener) }()
	httpClient := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(func() {
		httpClient.CloseIdleConnections()
		stop()
		assert.NoError(t, <-result)
	})
	return &Server{Client: Client{URL: "http://" + listener.Addr().String(), httpClient: httpClient}, App: replica, Options: options}
}

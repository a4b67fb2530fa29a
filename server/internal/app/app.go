// Package app is the composition root that `layby serve`, the dev entry point and the tests share.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"gorm.io/gorm"

	"layby/internal/config"
	"layby/internal/database"
	"layby/internal/httpapi"
	"layby/internal/mapstore"
)

// Options are what an entry point hands in.
type Options struct {
	Settings   config.Server
	DB         *gorm.DB
	Logger     *slog.Logger
	RateLimits httpapi.RateLimits
	Now        func() time.Time
}

// App is one replica of the server.
type App struct {
	// Handler may be wrapped before Serve is called.
	Handler http.Handler
	Maps    *mapstore.Store
	// workers run beside the HTTP server until their context is cancelled.
	workers []func(context.Context) error
}

// New wires the server. The caller owns options.DB.
func New(ctx context.Context, options Options) (*App, error) {
	if err := database.CheckMigrated(ctx, options.DB); err != nil {
		return nil, err
	}
	app := &App{}
	handler := &httpapi.Handler{}
	app.wireMaps(ctx, options, handler)
	if err := app.wireAccounts(ctx, options, handler); err != nil {
		return nil, err
	}
	router, err := httpapi.NewRouter(handler, httpapi.RouterOptions{
		Logger:         options.Logger,
		RateLimits:     options.RateLimits,
		TrustedProxies: options.Settings.TrustedProxies,
	})
	if err != nil {
		return nil, err
	}
	app.Handler = router
	return app, nil
}

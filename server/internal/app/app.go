// Package app is the composition root that `layby serve`, the dev entry point and the tests share.
package app

import (
	"context"
	"log/slog"
	"net/http"

	"gorm.io/gorm"

	"layby/internal/config"
	"layby/internal/database"
	"layby/internal/httpapi"
)

// Options are what an entry point hands in.
type Options struct {
	Settings   config.Server
	DB         *gorm.DB
	Logger     *slog.Logger
	RateLimits httpapi.RateLimits
}

// App is one replica of the server.
type App struct {
	// Handler may be wrapped before Serve is called.
	Handler http.Handler
	// workers run beside the HTTP server until their context is cancelled.
	workers []func(context.Context) error
}

// New wires the server. The caller owns options.DB.
func New(ctx context.Context, options Options) (*App, error) {
	if err := database.CheckMigrated(ctx, options.DB); err != nil {
		return nil, err
	}
	router, err := httpapi.NewRouter(&httpapi.Handler{
		DB: options.DB,
	}, httpapi.RouterOptions{
		Logger:         options.Logger,
		RateLimits:     options.RateLimits,
		TrustedProxies: options.Settings.TrustedProxies,
	})
	if err != nil {
		return nil, err
	}
	return &App{Handler: router}, nil
}

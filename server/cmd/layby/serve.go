package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"layby/internal/app"
	"layby/internal/config"
	"layby/internal/httpapi"
)

func runServe(ctx context.Context, args []string) error {
	if len(args) > 0 {
		return fmt.Errorf("unexpected argument %q; settings are environment variables", args[0])
	}
	settings, err := config.LoadServer(os.Environ())
	if err != nil {
		return err
	}
	return runWithDatabase(ctx, settings.DatabaseURL, func(db *gorm.DB) error { return serveAPI(ctx, settings, db) })
}

func serveAPI(ctx context.Context, settings config.Server, db *gorm.DB) error {
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	redis.SetLogger(redisLogger{logger})
	server, err := app.New(ctx, app.Options{Settings: settings, DB: db, Logger: logger, RateLimits: httpapi.DefaultRateLimits(), Now: time.Now})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("bind HTTP_ADDR: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return server.Serve(ctx, listener)
}

// redisLogger keeps go-redis from writing plain text between the JSON log lines.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}

package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"slices"

	"github.com/alicebob/miniredis/v2"

	"layby/dev/devdatabase"
	"layby/dev/devsettings"
	"layby/dev/inbox"
	"layby/internal/config"
)

// runWithEnvironment creates the server's storage and stand-ins, runs the server, and releases them.
func runWithEnvironment(ctx context.Context, isEphemeral bool) (err error) {
	mailInbox := inbox.New()
	if err := mailInbox.Start(); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, mailInbox.Stop()) }()

	logLevel := slog.LevelInfo
	defaults := []string{
		"HTTP_ADDR=127.0.0.1:8080",
		"DATA_DIR=.data",
		"JWT_SECRET=" + devsettings.JWTSecret,
		"MAIL_FROM=" + devsettings.MailFrom,
		"SMTP_URL=" + mailInbox.GetURL(),
	}
	var overrides []string

	if isEphemeral {
		databaseURL, dropDatabase, createErr := devdatabase.CreateTemporary(ctx)
		if createErr != nil {
			return createErr
		}
		defer func() { err = errors.Join(err, dropDatabase()) }()
		dataDir, createErr := os.MkdirTemp("", "layby-data-")
		if createErr != nil {
			return createErr
		}
		defer func() { err = errors.Join(err, os.RemoveAll(dataDir)) }()
		logLevel = slog.LevelWarn
		defaults = append(defaults, "HTTP_ADDR=127.0.0.1:0")
		overrides = append(overrides, "DATABASE_URL="+databaseURL, "DATA_DIR="+dataDir)
	} else {
		databaseURL, err := devdatabase.CreateIfMissing(ctx)
		if err != nil {
			return err
		}
		overrides = append(overrides, "DATABASE_URL="+databaseURL)
	}

	if os.Getenv("REDIS_URL") == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return err
		}
		defer redisServer.Close()
		overrides = append(overrides, "REDIS_URL=redis://"+redisServer.Addr())
	}

	// Of two entries with one name, the later wins.
	settings, err := config.LoadServer(slices.Concat(defaults, os.Environ(), overrides))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: logLevel}))
	return runServer(ctx, settings, mailInbox, logger)
}

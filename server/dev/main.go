// Command dev runs the server for development. It needs PostgreSQL and supplies everything else.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"layby/dev/devsettings"
	"layby/dev/inbox"
	"layby/internal/app"
	"layby/internal/config"
	"layby/internal/database"
)

func main() {
	isEphemeral := flag.Bool("ephemeral", false, "use a free port, and a database and DATA_DIR that are removed on exit")
	flag.Parse()

	// Without this, a write to the closed output of a parent that has exited would skip the cleanup.
	signal.Ignore(syscall.SIGPIPE)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	err := runWithEnvironment(ctx, *isEphemeral)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, settings config.Server, mailInbox *inbox.Inbox, logger *slog.Logger) (err error) {
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("%w; set HTTP_ADDR to use another address", err)
	}
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	server, err := app.New(ctx, app.Options{Settings: settings, DB: db, Logger: logger, RateLimits: devsettings.GetRateLimits(), Now: time.Now})
	if err != nil {
		return err
	}
	mapHandler, err := loadMap(ctx, server.Maps, settings.DataDir)
	if err != nil {
		return err
	}
	mux := http.NewServeMux()
	mux.Handle("/", server.Handler)
	mux.Handle("GET /dev/mail", mailInbox)
	mux.Handle("GET /dev/map", mapHandler)
	server.Handler = mux

	fmt.Printf("Layby API ready at http://%s\n", listener.Addr())
	return server.Serve(ctx, listener)
}

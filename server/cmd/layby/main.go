// Command layby runs and maintains the Layby server.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: layby COMMAND

Commands:
  serve        Serve the API and run the background jobs
  migrate      Apply the pending database migrations
  import-map   Replace the map with an OpenStreetMap extract; see docs/maps.md

Settings are environment variables; see docs/deployment.md.
`

func main() {
	commands := map[string]func(ctx context.Context, args []string) error{
		"serve":      runServe,
		"migrate":    runMigrate,
		"import-map": runImportMap,
	}
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx, os.Args[2:])
	stop()
	if err != nil {
		fmt.Fprintf(os.Stderr, "layby %s: %v\n", os.Args[1], err)
		os.Exit(1)
	}
}

// Command drill builds the server, runs two replicas under load on loopback, and interrupts each of
// their services in turn. It exits with status 1 when a write is lost or service does not return.
// It needs redis-server, and a pg_config that locates PostgreSQL's server programs.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"sync"
	"syscall"
	"time"
)

const (
	accountCount     = 100
	phonesPerAccount = 2
	phaseDuration    = 15 * time.Second
	drillTimeout     = 15 * time.Minute
)

func main() {
	mapPath := flag.String("map", "", "OpenStreetMap extract to search (default: the sample town)")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP, syscall.SIGPIPE)
	ctx, cancel := context.WithTimeout(ctx, drillTimeout)
	err := runDrill(ctx, *mapPath)
	cancel()
	stop()
	if err != nil {
		fmt.Fprintf(os.Stderr, "\nFAILED\n%v\n", err)
		os.Exit(1)
	}
	fmt.Println("\nPASSED")
}

func runDrill(ctx context.Context, mapPath string) (err error) {
	directory, err := os.MkdirTemp("", "layby-drill-")
	if err != nil {
		return err
	}
	cluster := &cluster{directory: directory}
	defer func() { err = errors.Join(err, cluster.stopProcesses(), os.RemoveAll(directory)) }()
	fmt.Println("Building the server and starting its services")
	if err := cluster.startProcesses(ctx, mapPath); err != nil {
		return err
	}

	fmt.Printf("Signing in %d clients\n", accountCount*phonesPerAccount)
	samples := &sampleLog{}
	accounts, err := createAccounts(ctx, cluster, samples)
	if err != nil {
		return err
	}

	loadCtx, stopLoad := context.WithCancel(ctx)
	var load sync.WaitGroup
	for _, account := range accounts {
		for _, phone := range account {
			load.Go(func() { phone.generateLoad(loadCtx) })
		}
	}
	var acceptedEmails []string
	load.Go(func() { acceptedEmails = requestCodes(loadCtx, cluster, samples) })
	phases, err := runPhases(ctx, listFaults(cluster))
	stopLoad()
	load.Wait()
	if err != nil {
		return err
	}

	printPhases(phases, samples.entries)
	return errors.Join(
		checkAvailability(phases, samples.entries),
		checkWrites(ctx, accounts),
		checkMail(ctx, cluster.inbox, acceptedEmails),
		checkLiveUpdate(ctx, accounts[0]),
		stopAndPrintReplicas(cluster.replicas),
	)
}

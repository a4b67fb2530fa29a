package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"reflect"
	"slices"
	"time"

	"github.com/gorilla/websocket"

	"layby/dev/inbox"
	"layby/dev/samplerecords"
	"layby/internal/api"
)

const (
	maxRecoveryDuration = 5 * time.Second
	liveUpdateTimeout   = 10 * time.Second
	// asynq takes up to two minutes to reassign the task of a killed replica.
	mailTimeout = 3 * time.Minute
)

func checkAvailability(phases []phase, samples []sample) error {
	var failures []error
	for _, phase := range phases {
		unexpectedCounts := map[string]int{}
		routeSearchCount := 0
		for _, entry := range phase.selectSamples(samples) {
			if entry.operation == routeSearchOperation {
				routeSearchCount++
			}
			if !entry.isSuccess() && !phase.permitsFailure(entry) {
				unexpectedCounts[fmt.Sprintf("%s with status %d %s", entry.operation, entry.status, entry.errorBody)]++
			}
		}
		if len(unexpectedCounts) > 0 || routeSearchCount == 0 {
			failures = append(failures, fmt.Errorf("phase %q: %d route searches; unexpected responses: %v", phase.name, routeSearchCount, unexpectedCounts))
		}
	}
	return errors.Join(failures...)
}

func (p phase) permitsFailure(entry sample) bool {
	// A killed replica may have counted a code request that the client then repeats on the other.
	if p.isOutage() && entry.operation == requestCodeOperation && entry.status == http.StatusTooManyRequests {
		return true
	}
	return entry.status == http.StatusServiceUnavailable && slices.Contains(p.fault.affectedOperations, entry.operation) &&
		(p.isOutage() || entry.end.Sub(p.start) < maxRecoveryDuration)
}

// checkWrites requires that a new phone would restore every acknowledged record unchanged, and that
// the incremental pulls of each existing phone skipped none.
func checkWrites(ctx context.Context, accounts []account) error {
	writeCount, lostCount, skippedCount := 0, 0, 0
	for _, account := range accounts {
		client := &account[0].client
		for _, copies := range [][]*collection{{account[0].progress, account[1].progress}, {account[0].routes, account[1].routes}} {
			storedRecords, _, err := client.pullPages(ctx, copies[0].path, "")
			if err := errors.Join(err, client.pullChanges(ctx, copies[0]), client.pullChanges(ctx, copies[1])); err != nil {
				return err
			}
			for _, record := range slices.Concat(copies[0].acknowledgedRecords, copies[1].acknowledgedRecords) {
				writeCount++
				if !reflect.DeepEqual(record, storedRecords[record.ID]) {
					lostCount++
				} else if !copies[0].pulledIDs[record.ID] || !copies[1].pulledIDs[record.ID] {
					skippedCount++
				}
			}
		}
	}
	fmt.Printf("Acknowledged writes: %d, of which %d lost and %d skipped by a pull\n", writeCount, lostCount, skippedCount)
	if writeCount == 0 || lostCount > 0 || skippedCount > 0 {
		return errors.New("acknowledged writes are missing")
	}
	return nil
}

func checkMail(ctx context.Context, mailInbox *inbox.Inbox, acceptedEmails []string) error {
	pendingEmails := slices.Clone(acceptedEmails)
	err := waitUntil(ctx, mailTimeout, func() bool {
		pendingEmails = slices.DeleteFunc(pendingEmails, func(email string) bool { return len(mailInbox.ListMessages(email)) > 0 })
		return len(pendingEmails) == 0
	})
	fmt.Printf("Accepted code requests: %d, of which %d undelivered\n", len(acceptedEmails), len(pendingEmails))
	if err != nil {
		return fmt.Errorf("wait for mail: %w", err)
	}
	return nil
}

// checkLiveUpdate pushes through one replica and expects an event from the other.
func checkLiveUpdate(ctx context.Context, account account) error {
	subscriber, publisher := account[0], account[1]
	connection, _, err := (&websocket.Dialer{}).DialContext(ctx, "ws://"+subscriber.getReplicaAddress(0)+"/sync/events", nil)
	if err != nil {
		return err
	}
	defer connection.Close()
	var readyEvent, changedEvent api.SyncEvent
	err = errors.Join(
		connection.SetReadDeadline(time.Now().Add(liveUpdateTimeout)),
		connection.WriteJSON(api.SyncSubscription{Token: subscriber.token}),
		connection.ReadJSON(&readyEvent),
		publisher.syncRecord(ctx, publisher.progress, samplerecords.NewStep("Bridge")),
		connection.ReadJSON(&changedEvent),
	)
	if err != nil {
		return fmt.Errorf("live update across replicas: %w", err)
	}
	fmt.Printf("Live update across replicas: received %q\n", changedEvent.Type)
	return nil
}

package main

import (
	"context"
	"fmt"
	"time"
)

type fault struct {
	name    string
	inject  func() error
	restore func(context.Context) error
	// affectedOperations may get 503 during the outage. Every other request must succeed.
	affectedOperations []operation
}

// phase is a period of the load. Its fault is the zero value in the steady phase.
type phase struct {
	name       string
	start, end time.Time
	fault      fault
	isRecovery bool
}

func listFaults(cluster *cluster) []fault {
	return []fault{
		{name: "replica 1", inject: cluster.replicas[0].crash, restore: cluster.replicas[0].start},
		{
			name: "PostgreSQL", inject: cluster.postgres.crash, restore: cluster.postgres.start,
			affectedOperations: []operation{pullOperation, pushOperation, placeSearchOperation, requestCodeOperation},
		},
		{name: "Redis", inject: cluster.redis.crash, restore: cluster.redis.start, affectedOperations: []operation{requestCodeOperation}},
		{name: "SMTP", inject: cluster.inbox.Stop, restore: func(context.Context) error { return cluster.inbox.Start() }},
	}
}

// runPhases runs a steady phase, then an outage and a recovery for each fault. An outage lasts
// until the restarted service accepts connections.
func runPhases(ctx context.Context, faults []fault) ([]phase, error) {
	phases := []phase{{name: "steady"}}
	for _, fault := range faults {
		phases = append(phases, phase{name: fault.name + " down", fault: fault}, phase{name: fault.name + " restarted", fault: fault, isRecovery: true})
	}
	start := time.Now()
	for index := range phases {
		fmt.Println("Phase:", phases[index].name)
		if err := runPhase(ctx, phases[index]); err != nil {
			return nil, err
		}
		phases[index].start, phases[index].end = start, time.Now()
		start = phases[index].end
	}
	return phases, nil
}

func runPhase(ctx context.Context, phase phase) error {
	if !phase.isOutage() {
		return sleepFor(ctx, phaseDuration)
	}
	if err := phase.fault.inject(); err != nil {
		return err
	}
	if err := sleepFor(ctx, phaseDuration); err != nil {
		return err
	}
	return phase.fault.restore(ctx)
}

func (p phase) isOutage() bool {
	return p.fault.inject != nil && !p.isRecovery
}

// selectSamples returns the requests that ended during the phase.
func (p phase) selectSamples(samples []sample) (selected []sample) {
	for _, entry := range samples {
		if entry.end.After(p.start) && !entry.end.After(p.end) {
			selected = append(selected, entry)
		}
	}
	return selected
}

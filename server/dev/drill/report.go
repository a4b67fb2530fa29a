package main

import (
	"fmt"
	"os"
	"slices"
	"strings"
	"syscall"
	"text/tabwriter"
	"time"
)

const maxPrintedErrorCount = 10

var reportedOperations = []operation{pullOperation, pushOperation, placeSearchOperation, routeSearchOperation}

func printPhases(phases []phase, samples []sample) {
	table := tabwriter.NewWriter(os.Stdout, 0, 0, 2, ' ', 0)
	fmt.Fprint(table, "\nphase\tsuccesses/s\tfailures\tlast failure at")
	for _, operation := range reportedOperations {
		fmt.Fprintf(table, "\t%s p95", operation)
	}
	for _, phase := range phases {
		fmt.Fprint(table, "\n", formatPhaseRow(phase, phase.selectSamples(samples)))
	}
	fmt.Fprint(table, "\n\n")
	table.Flush()
}

func formatPhaseRow(phase phase, samples []sample) string {
	latencies := map[operation][]time.Duration{}
	failureCount, lastFailureOffset := 0, "-"
	for _, entry := range samples {
		if entry.isSuccess() {
			latencies[entry.operation] = append(latencies[entry.operation], entry.end.Sub(entry.start))
		} else {
			failureCount++
			lastFailureOffset = fmt.Sprintf("%.1f s", entry.end.Sub(phase.start).Seconds())
		}
	}
	throughput := float64(len(samples)-failureCount) / phase.end.Sub(phase.start).Seconds()
	row := fmt.Sprintf("%s\t%.0f\t%d\t%s", phase.name, throughput, failureCount, lastFailureOffset)
	for _, operation := range reportedOperations {
		row += "\t" + formatP95(latencies[operation])
	}
	return row
}

func formatP95(latencies []time.Duration) string {
	if len(latencies) == 0 {
		return "-"
	}
	slices.Sort(latencies)
	return fmt.Sprintf("%d ms", latencies[len(latencies)*95/100].Milliseconds())
}

// stopAndPrintReplicas requires a clean exit on SIGTERM. Peak memory is known only after the exit.
func stopAndPrintReplicas(replicas []*process) error {
	httpClient.CloseIdleConnections()
	for _, replica := range replicas {
		if err := replica.stop(syscall.SIGTERM); err != nil {
			return fmt.Errorf("stop %s: %w", replica.name, err)
		}
		fmt.Printf("Peak resident memory of %s: %d MiB\n", replica.name, replica.peakResidentBytes>>20)
		if err := printInternalErrors(replica.logPath); err != nil {
			return err
		}
	}
	return nil
}

func printInternalErrors(logPath string) error {
	log, err := os.ReadFile(logPath)
	printedCount := 0
	for line := range strings.Lines(string(log)) {
		if strings.Contains(line, `"code":"internal"`) && printedCount < maxPrintedErrorCount {
			fmt.Print(line)
			printedCount++
		}
	}
	return err
}

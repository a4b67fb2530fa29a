package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"runtime"
	"syscall"
	"time"
)

const (
	startTimeout = time.Minute
	stopTimeout  = 40 * time.Second
	pollInterval = 50 * time.Millisecond
)

// process is a child process that can be stopped and started again.
type process struct {
	name       string
	logPath    string
	newCommand func() *exec.Cmd
	isReady    func() bool
	// crashSignal ends the process and its children without a clean shutdown.
	crashSignal syscall.Signal

	command           *exec.Cmd
	peakResidentBytes int64
}

func (p *process) start(ctx context.Context) error {
	logFile, err := os.OpenFile(p.logPath, os.O_WRONLY|os.O_CREATE|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer logFile.Close()
	command := p.newCommand()
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		return fmt.Errorf("start %s: %w", p.name, err)
	}
	p.command = command
	if err := waitUntil(ctx, startTimeout, p.isReady); err != nil {
		output, readErr := os.ReadFile(p.logPath)
		return errors.Join(fmt.Errorf("%s is not ready: %w\n%s", p.name, err, output), readErr)
	}
	return nil
}

// stop returns an *exec.ExitError unless the process exits with status 0.
func (p *process) stop(signal syscall.Signal) error {
	command := p.command
	if command == nil {
		return nil
	}
	p.command = nil
	if err := command.Process.Signal(signal); err != nil {
		return err
	}
	defer time.AfterFunc(stopTimeout, func() { command.Process.Kill() }).Stop()
	err := command.Wait()
	p.peakResidentBytes = max(p.peakResidentBytes, getPeakResidentBytes(command.ProcessState))
	return err
}

func (p *process) crash() error {
	err := p.stop(p.crashSignal)
	if _, hasExited := errors.AsType[*exec.ExitError](err); hasExited {
		return nil
	}
	return err
}

func getPeakResidentBytes(state *os.ProcessState) int64 {
	maxRSS := state.SysUsage().(*syscall.Rusage).Maxrss
	// macOS reports bytes, and Linux kibibytes.
	if runtime.GOOS == "darwin" {
		return maxRSS
	}
	return maxRSS << 10
}

func runCommand(command *exec.Cmd) error {
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("%s: %w\n%s", command, err, output)
	}
	return nil
}

func waitUntil(ctx context.Context, timeout time.Duration, isSatisfied func() bool) error {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	for !isSatisfied() {
		if err := sleepFor(ctx, pollInterval); err != nil {
			return err
		}
	}
	return nil
}

func sleepFor(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
	return ctx.Err()
}

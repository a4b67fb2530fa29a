package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
)

const (
	loopbackHost = "127.0.0.1"
	nobodyUserID = 65534
)

func (c *cluster) startPostgres(ctx context.Context) (databaseURL string, err error) {
	output, err := exec.CommandContext(ctx, "pg_config", "--bindir").Output()
	if err != nil {
		return "", fmt.Errorf("locate PostgreSQL: %w", err)
	}
	dataDir := filepath.Join(c.directory, "postgres")
	credential, err := createPostgresDirectory(dataDir)
	if err != nil {
		return "", err
	}
	newCommand := func(program string, args ...string) *exec.Cmd {
		command := exec.Command(filepath.Join(strings.TrimSpace(string(output)), program), args...)
		command.Dir, command.SysProcAttr = dataDir, &syscall.SysProcAttr{Credential: credential}
		return command
	}
	if err := runCommand(newCommand("initdb", "-D", dataDir, "--username=layby", "--auth=trust", "--encoding=UTF8", "--no-sync")); err != nil {
		return "", err
	}
	port, err := findFreePort()
	if err != nil {
		return "", err
	}
	c.postgres = &process{
		name:    "PostgreSQL",
		logPath: filepath.Join(c.directory, "postgres.log"),
		newCommand: func() *exec.Cmd {
			return newCommand("postgres", "-D", dataDir, "-h", loopbackHost, "-p", port, "-k", "")
		},
		isReady: func() bool {
			return newCommand("pg_isready", "-h", loopbackHost, "-p", port, "-U", "layby").Run() == nil
		},
		crashSignal: syscall.SIGQUIT,
	}
	return fmt.Sprintf("postgres://layby@%s:%s/postgres?sslmode=disable", loopbackHost, port), c.postgres.start(ctx)
}

// createPostgresDirectory returns the user that must run PostgreSQL, which refuses to run as root,
// or nil for the current user.
func createPostgresDirectory(dataDir string) (*syscall.Credential, error) {
	if err := os.Mkdir(dataDir, 0o700); err != nil || os.Geteuid() != 0 {
		return nil, err
	}
	return &syscall.Credential{Uid: nobodyUserID, Gid: nobodyUserID},
		errors.Join(os.Chmod(filepath.Dir(dataDir), 0o711), os.Chown(dataDir, nobodyUserID, nobodyUserID))
}

func (c *cluster) startRedis(ctx context.Context) (redisURL string, err error) {
	port, err := findFreePort()
	if err != nil {
		return "", err
	}
	c.redis = &process{
		name:    "Redis",
		logPath: filepath.Join(c.directory, "redis.log"),
		newCommand: func() *exec.Cmd {
			return exec.Command("redis-server", "--bind", loopbackHost, "--port", port, "--dir", c.directory, "--appendonly", "yes")
		},
		isReady: func() bool {
			return exec.Command("redis-cli", "-e", "-h", loopbackHost, "-p", port, "ping").Run() == nil
		},
		crashSignal: syscall.SIGKILL,
	}
	return fmt.Sprintf("redis://%s:%s", loopbackHost, port), c.redis.start(ctx)
}

func findFreePort() (string, error) {
	listener, err := net.Listen("tcp", loopbackHost+":0")
	if err != nil {
		return "", err
	}
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port), listener.Close()
}

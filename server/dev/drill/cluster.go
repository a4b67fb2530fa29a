package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"syscall"

	"layby/dev/devsettings"
	"layby/dev/inbox"
	"layby/dev/sampletown"
)

const replicaCount = 2

// cluster is a deployment inside one temporary directory.
type cluster struct {
	directory   string
	environment []string
	postgres    *process
	redis       *process
	inbox       *inbox.Inbox
	replicas    []*process
	// replicaAddresses are HOST:PORT, in the order of replicas.
	replicaAddresses []string
}

func (c *cluster) startProcesses(ctx context.Context, mapPath string) error {
	build := exec.CommandContext(ctx, "go", "build", "-o", c.directory, "layby/cmd/layby")
	build.Env = append(os.Environ(), "CGO_ENABLED=0")
	if err := runCommand(build); err != nil {
		return err
	}
	c.inbox = inbox.New()
	databaseURL, postgresErr := c.startPostgres(ctx)
	redisURL, redisErr := c.startRedis(ctx)
	if err := errors.Join(postgresErr, redisErr, c.inbox.Start()); err != nil {
		return err
	}
	c.environment = []string{
		"DATABASE_URL=" + databaseURL,
		"REDIS_URL=" + redisURL,
		"SMTP_URL=" + c.inbox.GetURL(),
		"MAIL_FROM=" + devsettings.MailFrom,
		"JWT_SECRET=" + rand.Text() + rand.Text(),
		"DATA_DIR=" + filepath.Join(c.directory, "data"),
		// The clients stand in for a load balancer, so each has its own production rate limit.
		"TRUSTED_PROXIES=" + loopbackHost,
	}
	if err := runCommand(c.newServerCommand("migrate")); err != nil {
		return err
	}
	if err := c.importMap(mapPath); err != nil {
		return err
	}
	for index := range replicaCount {
		if err := c.startReplica(ctx, fmt.Sprintf("replica %d", index+1)); err != nil {
			return err
		}
	}
	return nil
}

func (c *cluster) importMap(mapPath string) (err error) {
	if mapPath == "" {
		mapPath, err = sampletown.WriteFile(c.directory)
	} else {
		mapPath, err = filepath.Abs(mapPath)
	}
	if err != nil {
		return err
	}
	return runCommand(c.newServerCommand("import-map", mapPath))
}

func (c *cluster) startReplica(ctx context.Context, name string) error {
	port, err := findFreePort()
	if err != nil {
		return err
	}
	address := loopbackHost + ":" + port
	replica := &process{
		name:    name,
		logPath: filepath.Join(c.directory, name+".log"),
		newCommand: func() *exec.Cmd {
			command := c.newServerCommand("serve")
			command.Env = append(command.Env, "HTTP_ADDR="+address)
			return command
		},
		isReady: func() bool {
			response, err := httpClient.Get("http://" + address + "/readyz")
			return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
		},
		crashSignal: syscall.SIGKILL,
	}
	c.replicas, c.replicaAddresses = append(c.replicas, replica), append(c.replicaAddresses, address)
	return replica.start(ctx)
}

func (c *cluster) newServerCommand(args ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(c.directory, "layby"), args...)
	command.Dir, command.Env = c.directory, slices.Clone(c.environment)
	return command
}

func (c *cluster) stopProcesses() error {
	var failures []error
	for _, process := range append([]*process{c.redis, c.postgres}, c.replicas...) {
		if process != nil {
			failures = append(failures, process.crash())
		}
	}
	return errors.Join(failures...)
}

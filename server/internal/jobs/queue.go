// Package jobs runs the background work on asynq: mail delivery and the hourly cleanup.
package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	codeMailTaskType = "code_mail"
	// CleanupTaskType is the type of the task that the scheduler enqueues every hour.
	CleanupTaskType = "cleanup"

	enqueueTimeout  = 3 * time.Second
	codeMailTimeout = 30 * time.Second
	// With maxRetryDelay, these retries outlast a code. The first one after its expiry ends the job.
	maxCodeMailRetryCount = 60
)

// Queue is one asynq queue.
type Queue struct {
	name       string
	client     *asynq.Client
	connection asynq.RedisClientOpt
}

// NewQueue returns the queue called name, which separates deployments that share a Redis.
func NewQueue(redisClient *redis.Client, name string) *Queue {
	options := redisClient.Options()
	return &Queue{
		name:   name,
		client: asynq.NewClientFromRedisClient(redisClient),
		// The worker and the scheduler close their connections on shutdown, so they open their own.
		connection: asynq.RedisClientOpt{
			Network: options.Network, Addr: options.Addr, DB: options.DB,
			Username: options.Username, Password: options.Password, TLSConfig: options.TLSConfig,
		},
	}
}

// EnqueueCodeMail queues the delivery of a sign-in code. The payload is only requestID.
func (q Queue) EnqueueCodeMail(ctx context.Context, requestID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(codeMailTaskType, []byte(requestID.String()),
		asynq.Queue(q.name), asynq.Timeout(codeMailTimeout), asynq.MaxRetry(maxCodeMailRetryCount))
	if _, err := q.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("enqueue %s task: %w", codeMailTaskType, err)
	}
	return nil
}

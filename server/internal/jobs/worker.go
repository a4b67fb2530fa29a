package jobs

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"layby/internal/mail"
)

const (
	concurrency        = 10
	taskCheckInterval  = 200 * time.Millisecond
	retryCheckInterval = time.Second
	maxRetryDelay      = 15 * time.Second

	cleanupSchedule      = "@hourly"
	cleanupTimeout       = 30 * time.Minute
	maxCleanupRetryCount = 3
)

// Worker processes the tasks of Queue. Every replica runs one.
type Worker struct {
	Queue       *Queue
	Logger      *slog.Logger
	DeliverCode func(ctx context.Context, requestID uuid.UUID) error
	// CleanupSteps must be idempotent, because each replica schedules the cleanup.
	CleanupSteps []func(ctx context.Context) error
}

// Run processes tasks until ctx is cancelled, then waits for those in progress.
func (w Worker) Run(ctx context.Context) error {
	server := asynq.NewServer(w.Queue.connection, asynq.Config{
		Queues:                   map[string]int{w.Queue.name: 1},
		Concurrency:              concurrency,
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: retryCheckInterval,
		RetryDelayFunc:           getRetryDelay,
		ErrorHandler:             asynq.ErrorHandlerFunc(w.logFailure),
		Logger:                   asynqLogger{w.Logger},
		LogLevel:                 asynq.WarnLevel,
	})
	mux := asynq.NewServeMux()
	mux.HandleFunc(codeMailTaskType, w.handleCodeMail)
	mux.HandleFunc(CleanupTaskType, w.handleCleanup)
	if err := server.Start(mux); err != nil {
		return err
	}
	defer server.Shutdown()

	return w.scheduleCleanups(ctx)
}

func (w Worker) scheduleCleanups(ctx context.Context) error {
	scheduler := asynq.NewScheduler(w.Queue.connection, &asynq.SchedulerOpts{Logger: asynqLogger{w.Logger}, LogLevel: asynq.WarnLevel})
	task := asynq.NewTask(CleanupTaskType, nil, asynq.Queue(w.Queue.name),
		asynq.Unique(cleanupTimeout), asynq.Timeout(cleanupTimeout), asynq.MaxRetry(maxCleanupRetryCount))
	if _, err := scheduler.Register(cleanupSchedule, task); err != nil {
		return err
	}
	if err := scheduler.Start(); err != nil {
		return err
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

func (w Worker) handleCodeMail(ctx context.Context, task *asynq.Task) error {
	requestID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return errors.Join(err, asynq.RevokeTask)
	}
	err = w.DeliverCode(ctx, requestID)
	if errors.Is(err, mail.ErrRecipientRejected) {
		return errors.Join(err, asynq.RevokeTask)
	}
	return err
}

func (w Worker) handleCleanup(ctx context.Context, _ *asynq.Task) error {
	var failures []error
	for _, runStep := range w.CleanupSteps {
		failures = append(failures, runStep(ctx))
	}
	if err := errors.Join(failures...); err != nil {
		return err
	}
	w.Logger.Info("cleanup finished")
	return nil
}

func (w Worker) logFailure(_ context.Context, task *asynq.Task, err error) {
	w.Logger.Error("job failed", "type", task.Type(), "error", err)
}

func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Duration(retryCount+1)*time.Second, maxRetryDelay)
}

package app

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	netmail "net/mail"
	"path/filepath"

	"github.com/redis/go-redis/v9"
	"github.com/spf13/afero"

	"layby/internal/account"
	"layby/internal/accountfiles"
	"layby/internal/api"
	"layby/internal/auth"
	"layby/internal/httpapi"
	"layby/internal/jobs"
	"layby/internal/mail"
	"layby/internal/syncevents"
	"layby/internal/syncstore"
)

// wireAccounts builds sign-in, sync and their background workers. It does not contact Redis, so a
// replica starts and serves searches while Redis is down.
func (a *App) wireAccounts(ctx context.Context, options Options, handler *httpapi.Handler) error {
	settings, db, logger, now := options.Settings, options.DB, options.Logger, options.Now
	spec, err := api.GetSpec()
	if err != nil {
		return err
	}
	files, err := openAccountFiles(ctx, options)
	if err != nil {
		return fmt.Errorf("prepare DATA_DIR: %w", err)
	}
	// Replicas are the servers that share a database, so its name is their namespace in Redis.
	var namespace string
	if err := db.WithContext(ctx).Raw("SELECT current_database()").Scan(&namespace).Error; err != nil {
		return err
	}
	sender, err := netmail.ParseAddress(settings.MailFrom)
	if err != nil {
		return err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return err
	}
	redisOptions.ContextTimeoutEnabled = true
	redisClient := redis.NewClient(redisOptions)
	queue := jobs.NewQueue(redisClient, namespace)

	handler.ContactEmail = sender.Address
	handler.Auth = &auth.Service{
		DB:              db,
		Secret:          settings.JWTSecret,
		Now:             now,
		EnqueueCodeMail: queue.EnqueueCodeMail,
		SendCodeMail:    mail.Sender{Server: settings.SMTPServer, From: settings.MailFrom}.SendCode,
	}
	handler.Events = syncevents.NewHub(redisClient, namespace+":sync-events", logger)
	handler.Records = &syncstore.Store{DB: db, Files: files, Logger: logger, Now: now, Schemas: spec.Components.Schemas}
	handler.Accounts = &account.Service{DB: db, Auth: handler.Auth, Records: handler.Records, Files: files, Events: handler.Events, Now: now}

	worker := jobs.Worker{
		Queue:       queue,
		Logger:      logger,
		DeliverCode: handler.Auth.DeliverCode,
		CleanupSteps: []func(context.Context) error{
			handler.Auth.DeleteExpired,
			handler.Records.DeleteExpiredCursors,
			handler.Records.RemoveOrphanFiles,
			handler.Records.ResetCursorsOfMissingBlobs,
			handler.Accounts.DeleteUnusedAccounts,
		},
	}
	relayEvents := func(ctx context.Context) error {
		return errors.Join(handler.Events.Run(ctx), redisClient.Close())
	}
	a.workers = append(a.workers, worker.Run, relayEvents)
	return nil
}

// openAccountFiles refuses a DATA_DIR that looks unmounted. A replica that used it would leave
// routes out of pulls, and acknowledge blobs that the mount then hides.
func openAccountFiles(ctx context.Context, options Options) (*accountfiles.Store, error) {
	fileSystem, directory := afero.NewOsFs(), filepath.Join(options.Settings.DataDir, "accounts")
	if _, err := fileSystem.Stat(directory); errors.Is(err, fs.ErrNotExist) {
		hasBlobs, err := syncstore.HasBlobs(ctx, options.DB)
		if err != nil {
			return nil, err
		}
		if hasBlobs {
			return nil, fmt.Errorf("the database refers to files in %s, which does not exist; mount or restore it, or create it to start without them", directory)
		}
	}
	return accountfiles.NewStore(fileSystem, directory, options.Logger)
}

package main

import (
	"context"
	"fmt"
	"os"

	"gorm.io/gorm"

	"layby/internal/config"
	"layby/internal/database"
)

func runMigrate(ctx context.Context, args []string) error {
	if len(args) > 0 {
		return fmt.Errorf("unexpected argument %q; migrate applies every pending migration", args[0])
	}
	settings, err := config.LoadStorage(os.Environ())
	if err != nil {
		return err
	}
	err = runWithDatabase(ctx, settings.DatabaseURL, func(db *gorm.DB) error { return database.Migrate(ctx, db) })
	if err != nil {
		return err
	}
	fmt.Println("The database schema is up to date.")
	return nil
}

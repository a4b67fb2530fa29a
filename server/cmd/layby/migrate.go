package main

import (
	"context"
	"errors"
	"fmt"
	"os"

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
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	if err := errors.Join(database.Migrate(ctx, db), database.Close(db)); err != nil {
		return err
	}
	fmt.Println("The database schema is up to date.")
	return nil
}

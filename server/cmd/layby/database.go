package main

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"layby/internal/database"
)

func runWithDatabase(ctx context.Context, databaseURL string, run func(db *gorm.DB) error) error {
	db, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}

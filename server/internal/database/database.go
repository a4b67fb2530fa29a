// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount = 20
	maxIdleDuration    = 5 * time.Minute
	connectTimeout     = 10 * time.Second
)

// SQLSTATE classes: connection exception, insufficient resources and operator intervention.
var unavailableErrorClasses = []string{"08", "53", "57"}

// Open returns a connection pool that has answered one ping.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	db, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		// GORM's logger prints bound values, which include addresses and notes.
		Logger:                 logger.Discard,
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxIdleDuration)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// IsUnavailable reports whether err means that PostgreSQL cannot be reached, so that a retry may succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(unavailableErrorClasses, pgError.Code[:2])
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}

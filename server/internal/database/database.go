// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount = 20
	connectTimeout     = 10 * time.Second
)

// SQLSTATE classes: connection exception, insufficient resources and operator intervention.
var unavailableErrorClasses = []string{"08", "53", "57"}

// poolConnector lets database/sql close the pgx pool behind it.
type poolConnector struct {
	driver.Connector
	pool *pgxpool.Pool
}

func (c poolConnector) Close() error {
	c.pool.Close()
	return nil
}

// Open returns a connection pool that has answered one ping.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	pool, err := createPool(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("open DATABASE_URL: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which include addresses and notes.
		Logger:                 logger.Discard,
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
	})
}

// createPool pools with pgx, which serves waiting requests in order. database/sql picks one at
// random, so under load a few wait until their deadline.
func createPool(ctx context.Context, databaseURL string) (*sql.DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	config.MaxConns = maxConnectionCount
	config.ConnConfig.ConnectTimeout = connectTimeout
	pgxPool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, err
	}
	pool := sql.OpenDB(poolConnector{Connector: stdlib.GetPoolConnector(pgxPool), pool: pgxPool})
	pool.SetMaxIdleConns(0)
	return pool, nil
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

// Package devdatabase creates and drops databases on the developer's PostgreSQL server.
package devdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"layby/internal/database"
)

const (
	defaultURL             = "postgres:///layby_dev"
	maintenanceDatabase    = "postgres"
	undefinedDatabaseState = "3D000"
)

const setupInstructions = `Start PostgreSQL, and give your user a role that may create databases:
  sudo -u postgres createuser --createdb "$USER"
To use another server, set its address:
  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/layby_dev`

// CreateIfMissing creates the database that DATABASE_URL names, and returns its URL.
func CreateIfMissing(ctx context.Context) (string, error) {
	databaseURL, err := parseConfiguredURL()
	if err != nil {
		return "", err
	}
	db, err := database.Open(ctx, databaseURL.String())
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == undefinedDatabaseState {
		return databaseURL.String(), execMaintenance(ctx, databaseURL, "CREATE DATABASE %s")
	}
	if err != nil {
		return "", explainFailure(databaseURL, err)
	}
	return databaseURL.String(), database.Close(db)
}

// CreateTemporary creates a randomly named database on the server that DATABASE_URL names.
func CreateTemporary(ctx context.Context) (temporaryURL string, drop func() error, err error) {
	databaseURL, err := parseConfiguredURL()
	if err != nil {
		return "", nil, err
	}
	databaseURL.Path = "/layby_test_" + strings.ToLower(rand.Text())
	// A cancelled CREATE DATABASE can still complete, and nothing would drop its result.
	ctx = context.WithoutCancel(ctx)
	drop = func() error { return execMaintenance(ctx, databaseURL, "DROP DATABASE %s") }
	return databaseURL.String(), drop, execMaintenance(ctx, databaseURL, "CREATE DATABASE %s")
}

func parseConfiguredURL() (*url.URL, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || !strings.HasPrefix(databaseURL.Scheme, "postgres") {
		return nil, fmt.Errorf("DATABASE_URL is not a postgres:// URL\n\n%s", setupInstructions)
	}
	return databaseURL, nil
}

// execMaintenance runs statementFormat, in which %s stands for the database that databaseURL names.
func execMaintenance(ctx context.Context, databaseURL *url.URL, statementFormat string) error {
	maintenanceURL := *databaseURL
	maintenanceURL.Path = "/" + maintenanceDatabase
	db, err := database.Open(ctx, maintenanceURL.String())
	if err != nil {
		return explainFailure(databaseURL, err)
	}
	identifier := pgx.Identifier{strings.TrimPrefix(databaseURL.Path, "/")}
	err = db.WithContext(ctx).Exec(fmt.Sprintf(statementFormat, identifier.Sanitize())).Error
	if err := errors.Join(err, database.Close(db)); err != nil {
		return explainFailure(databaseURL, err)
	}
	return nil
}

func explainFailure(databaseURL *url.URL, err error) error {
	return fmt.Errorf("cannot use PostgreSQL at %s: %w\n\n%s", databaseURL.Redacted(), err, setupInstructions)
}

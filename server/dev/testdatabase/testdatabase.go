// Package testdatabase gives a test a PostgreSQL database of its own.
package testdatabase

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"layby/dev/devdatabase"
	"layby/internal/database"
)

// Create returns the URL of an empty database that is dropped when the test ends.
func Create(t testing.TB) string {
	t.Helper()
	databaseURL, drop, err := devdatabase.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, drop()) })
	return databaseURL
}

// Open returns a connection to a migrated database that is dropped when the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), Create(t))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

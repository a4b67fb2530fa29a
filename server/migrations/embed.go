// Package migrations holds the PostgreSQL schema as goose SQL migrations.
package migrations

import "embed"

// Files contains every migration.
//
//go:embed *.sql
var Files embed.FS

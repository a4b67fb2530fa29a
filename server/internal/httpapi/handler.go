// Package httpapi serves openapi.yaml over HTTP. It is the only handwritten package that imports Echo.
package httpapi

import (
	"gorm.io/gorm"

	"layby/internal/account"
	"layby/internal/auth"
	"layby/internal/syncevents"
	"layby/internal/syncstore"
)

// Handler implements api.StrictServerInterface. Its methods return failures as errors, and
// writeError maps them to responses.
type Handler struct {
	DB       *gorm.DB
	Auth     *auth.Service
	Accounts *account.Service
	Records  *syncstore.Store
	Events   *syncevents.Hub
}

// Package httpapi serves openapi.yaml over HTTP. It is the only handwritten package that imports Echo.
package httpapi

import (
	"layby/internal/account"
	"layby/internal/auth"
	"layby/internal/geocoding"
	"layby/internal/mapstore"
	"layby/internal/syncevents"
	"layby/internal/syncstore"
)

// Handler implements api.StrictServerInterface. Its methods return failures as errors, and
// writeError maps them to responses.
type Handler struct {
	Maps     *mapstore.Store
	Places   *geocoding.Searcher
	Auth     *auth.Service
	Accounts *account.Service
	Records  *syncstore.Store
	Events   *syncevents.Hub
	// ContactEmail is the address that the privacy page gives.
	ContactEmail string
}

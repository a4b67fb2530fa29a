// Package apperror defines the failures that the API reports to its clients.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Code is a value of ErrorCode in openapi.yaml.
type Code string

const (
	InvalidRequest    Code = "invalid_request"
	InvalidEmail      Code = "invalid_email"
	InvalidCode       Code = "invalid_code"
	CodeExpired       Code = "code_expired"
	Unauthorized      Code = "unauthorized"
	NotFound          Code = "not_found"
	RouteKeyMismatch  Code = "route_key_mismatch"
	CursorUnknown     Code = "cursor_unknown"
	BodyTooLarge      Code = "body_too_large"
	PlaceNotFound     Code = "place_not_found"
	PlaceAmbiguous    Code = "place_ambiguous"
	OutsideCoverage   Code = "outside_coverage"
	TooClose          Code = "too_close"
	NoRoute           Code = "no_route"
	NoPracticeFeature Code = "no_practice_feature"
	RateLimited       Code = "rate_limited"
	TooManyAttempts   Code = "too_many_attempts"
	Internal          Code = "internal"
	Unavailable       Code = "unavailable"
	MapUnavailable    Code = "map_unavailable"
	SearchTimeout     Code = "search_timeout"
)

// Error is a failure whose Code, Message, Field and RetryAfter are sent to the client and never logged.
type Error struct {
	Code    Code
	Message string
	// Field is the request field at fault, such as "origin" or "stops.2".
	Field      string
	RetryAfter time.Duration
	// Cause is logged and never sent, so it must not contain request content.
	Cause error
}

// New returns an Error with a formatted message.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// WithField returns a copy that names the request field at fault.
func (e Error) WithField(field string) *Error {
	e.Field = field
	return &e
}

// WithRetryAfter returns a copy that says when the request may be repeated.
func (e Error) WithRetryAfter(retryAfter time.Duration) *Error {
	e.RetryAfter = retryAfter
	return &e
}

// WithCause returns a copy that wraps cause.
func (e Error) WithCause(cause error) *Error {
	e.Cause = cause
	return &e
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code Code) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}

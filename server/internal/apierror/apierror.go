// Package apierror defines the coded errors that clients receive.
package apierror

import (
	"fmt"
	"net/http"
	"time"
)

// Error is a failure that a client can act on. Any other error reaches the client as internal_error.
type Error struct {
	Status  int
	Code    string
	Message string
	// RetryAfter is the time until a rate limit or lockout ends, or zero.
	RetryAfter time.Duration
}

// Errors that any route can return.
var (
	ErrUnauthorized = New(http.StatusUnauthorized, "unauthorized", "bearer token is missing or invalid")
	ErrNotFound     = New(http.StatusNotFound, "not_found", "no such route or resource")
	ErrUnavailable  = New(http.StatusServiceUnavailable, "unavailable", "the server is temporarily unavailable")
	ErrInternal     = New(http.StatusInternalServerError, "internal_error", "internal server error")
)

// ErrUpgradeRequired answers a plain HTTP request to a WebSocket route.
var ErrUpgradeRequired = New(http.StatusUpgradeRequired, "upgrade_required", "the route takes a WebSocket")

// New returns an Error with an HTTP status and a stable code.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewInvalidRequest returns a 400 invalid_request Error with a formatted message.
func NewInvalidRequest(format string, args ...any) *Error {
	return New(http.StatusBadRequest, "invalid_request", fmt.Sprintf(format, args...))
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

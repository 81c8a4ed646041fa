// Package problem defines the errors that reach a client as RFC 9457 problems.
package problem

import (
	"fmt"
	"net/http"
	"time"

	"jalon.app/server/internal/api"
)

// Error is a refusal with a stable code. Any other error is logged and answered with 500.
type Error struct {
	Status     int
	Code       string
	Detail     string
	Fields     []api.FieldError
	Parameters map[string]any
	RetryAfter time.Duration
}

// Refusals that several features share.
var (
	ErrNotFound        = New(http.StatusNotFound, "notFound", "the resource does not exist")
	ErrForbidden       = New(http.StatusForbidden, "forbidden", "the caller may not perform this operation")
	ErrUnauthenticated = New(http.StatusUnauthorized, "unauthenticated", "a valid bearer token is required")
	ErrConflict        = New(http.StatusConflict, "conflict", "the request conflicts with stored data")
)

// New returns a problem. The app translates code; detail is for programmers.
func New(status int, code, detail string) *Error {
	return &Error{Status: status, Code: code, Detail: detail}
}

// NewValidationError returns a 422 problem for the given fields.
func NewValidationError(fields ...api.FieldError) *Error {
	validationError := New(http.StatusUnprocessableEntity, "validationFailed", "the request has invalid fields")
	validationError.Fields = fields
	return validationError
}

// NewFieldError returns a 422 problem for one field.
func NewFieldError(field, code, detail string) *Error {
	return NewValidationError(api.FieldError{Field: field, Code: code, Detail: detail})
}

func (e *Error) Error() string {
	if len(e.Fields) > 0 {
		return fmt.Sprintf("%s: %s: %s", e.Code, e.Fields[0].Field, e.Fields[0].Detail)
	}
	return e.Code + ": " + e.Detail
}

// Is makes errors.Is match problems by code, so a copy with parameters equals its sentinel.
func (e *Error) Is(target error) bool {
	other, isProblem := target.(*Error)
	return isProblem && other.Code == e.Code
}

// WithParameters returns a copy that carries values for the translated message.
func (e *Error) WithParameters(parameters map[string]any) *Error {
	clone := *e
	clone.Parameters = parameters
	return &clone
}

// WithRetryAfter returns a copy that sets the Retry-After header.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	clone := *e
	clone.RetryAfter = delay
	return &clone
}

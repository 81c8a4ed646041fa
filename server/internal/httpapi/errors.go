package httpapi

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

var errInternal = problem.New(http.StatusInternalServerError, "internalError", "the server failed; see its log for this X-Request-Id")

func newMalformedRequestError(detail string) *problem.Error {
	return problem.New(http.StatusBadRequest, "invalidRequest", detail)
}

func newPayloadTooLargeError(limit int64) *problem.Error {
	return problem.New(http.StatusRequestEntityTooLarge, "payloadTooLarge", fmt.Sprintf("the body exceeds %d bytes", limit)).
		WithParameters(map[string]any{"maxBytes": limit})
}

func toProblem(err error) *problem.Error {
	if known, isProblem := errors.AsType[*problem.Error](err); isProblem {
		return known
	}
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, gorm.ErrForeignKeyViolated):
		return problem.ErrNotFound
	case errors.Is(err, gorm.ErrDuplicatedKey):
		return problem.ErrConflict
	default:
		return errInternal
	}
}

// writeError answers with the problem that err maps to, and keeps the cause of a 5xx for the log.
func writeError(c *gin.Context, err error) {
	c.Abort()
	refusal := toProblem(err)
	if refusal.Status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		return
	}
	body := api.Problem{Title: http.StatusText(refusal.Status), Status: refusal.Status, Code: refusal.Code, Detail: refusal.Detail}
	if len(refusal.Fields) > 0 {
		body.Errors = &refusal.Fields
	}
	if len(refusal.Parameters) > 0 {
		body.Parameters = &refusal.Parameters
	}
	if refusal.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(refusal.Status, body)
}

func writeMalformedRequest(c *gin.Context, err error) {
	writeError(c, newMalformedRequestError(err.Error()))
}

func recoverPanic(c *gin.Context, value any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}

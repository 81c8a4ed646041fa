package httpapi

import (
	"bytes"
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
)

var errRollback = errors.New("the handler refused the request")

// bufferedResponse holds a response back until its transaction has committed.
type bufferedResponse struct {
	gin.ResponseWriter
	status int
	body   bytes.Buffer
}

func (r *bufferedResponse) WriteHeader(status int)               { r.status = status }
func (r *bufferedResponse) WriteHeaderNow()                      {}
func (r *bufferedResponse) Write(content []byte) (int, error)    { return r.body.Write(content) }
func (r *bufferedResponse) WriteString(text string) (int, error) { return r.body.WriteString(text) }

// runInTransaction commits a write, with its Idempotency-Key, only if the handler answers 2xx.
func (o Options) runInTransaction(c *gin.Context) {
	if !getOperation(c).isTransactional() {
		return
	}
	response := &bufferedResponse{ResponseWriter: c.Writer, status: http.StatusOK}
	err := o.DB.Transaction(c.Request.Context(), func(ctx context.Context) error {
		c.Writer = response
		defer func() { c.Writer = response.ResponseWriter }()
		c.Request = c.Request.WithContext(ctx)
		return o.runOnce(c, response)
	})
	if err != nil && !errors.Is(err, errRollback) {
		writeError(c, err)
		return
	}
	c.Writer.WriteHeader(response.status)
	if response.body.Len() > 0 {
		_, _ = c.Writer.Write(response.body.Bytes()) // A client that left replays the write with its key.
	}
}

func runHandler(c *gin.Context, response *bufferedResponse) error {
	c.Next()
	if response.status >= http.StatusMultipleChoices {
		return errRollback
	}
	return nil
}

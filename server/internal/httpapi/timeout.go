package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	// requestTimeout is below the app's 15 s, so that the app receives an answer.
	requestTimeout  = 12 * time.Second
	transferTimeout = 5 * time.Minute
)

func applyTimeout(c *gin.Context) {
	timeout := requestTimeout
	if current := getOperation(c); current.uploadLimit > 0 || current.isDownload {
		timeout = transferTimeout
	}
	if c.Request.Method != http.MethodGet {
		// Fails only for a writer without a connection, which has no slow client to guard against.
		_ = http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(timeout))
	}
	// A request finishes although its client left. Cancelling a query closes its PostgreSQL connection,
	// or returns it to the pool with a pending read error, which then fails another user's request.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

package httpapi

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
)

// logRequest sets the common headers and logs one line per request.
// It logs the route pattern, never the URL, headers or body, which can hold secrets.
func (o Options) logRequest(c *gin.Context) {
	start := time.Now()
	requestID := rand.Text()
	c.Header("X-Request-Id", requestID)
	c.Header("X-Server-Time", strconv.FormatInt(o.Now().UnixMilli(), 10))
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")

	c.Next()

	level := slog.LevelInfo
	if c.Writer.Status() >= http.StatusInternalServerError {
		level = slog.LevelError
	}
	attributes := []slog.Attr{
		slog.String("requestId", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Duration("duration", time.Since(start)),
	}
	if lastError := c.Errors.Last(); lastError != nil {
		attributes = append(attributes, slog.String("error", lastError.Error()))
	}
	o.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

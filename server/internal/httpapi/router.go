package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/problem"
)

// Options holds what the middleware needs.
type Options struct {
	Contract       *Contract
	DB             *database.DB
	Now            calendar.Clock
	Logger         *slog.Logger
	TrustedProxies []string
	// Authenticate returns the active user of a bearer token.
	Authenticate func(ctx context.Context, token string) (*account.User, error)
}

// NewRouter serves handlers behind logging, authorization, validation and idempotency.
func NewRouter(handlers api.StrictServerInterface, options Options) (http.Handler, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies %q: %w", options.TrustedProxies, err)
	}
	router.Use(
		options.logRequest,
		gin.CustomRecoveryWithWriter(nil, recoverPanic),
		options.findOperation,
		applyTimeout,
		options.authorize,
		validateRequest,
		options.runInTransaction,
	)
	strictHandlers := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeMalformedRequest,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(router, strictHandlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeMalformedRequest(c, err) },
	})
	return router, nil
}

const operationKey = "operation"

func (o Options) findOperation(c *gin.Context) {
	found, exists := o.Contract.operations[c.Request.Method+" "+c.FullPath()]
	if !exists {
		writeError(c, problem.ErrNotFound)
		return
	}
	c.Set(operationKey, found)
}

func getOperation(c *gin.Context) *operation {
	return c.MustGet(operationKey).(*operation)
}

// copyContext hands handlers a copy, because Gin reuses a context while database/sql may still read it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

// GetRequest returns the HTTP request behind a handler's context.
func GetRequest(ctx context.Context) *http.Request {
	return getGinContext(ctx).Request
}

// GetClientIP returns the caller's address, read from a forwarded header only behind a trusted proxy.
func GetClientIP(ctx context.Context) string {
	return getGinContext(ctx).ClientIP()
}

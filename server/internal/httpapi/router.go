package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"jaeda/api"
	"jaeda/internal/apperror"
	"jaeda/internal/config"
	"jaeda/internal/telemetry"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the HTTP handler of the whole API.
func NewRouter(handler *Handler, cfg config.Config, logger *slog.Logger, metrics *telemetry.Metrics) (http.Handler, error) {
	operations, err := indexOperations(api.GetContract())
	if err != nil {
		return nil, err
	}
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(cfg.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	engine.Use(operations.resolveOperation, observeRequests(logger, metrics), limitDuration(cfg), setResponseHeaders)
	if len(cfg.CORSOrigins) > 0 {
		engine.Use(allowOrigins(cfg.CORSOrigins))
	}
	engine.NoRoute(runCheck(func(c *gin.Context) error {
		return apperror.New(apperror.NotFound, "route %s %q does not exist", c.Request.Method, c.Request.URL.Path)
	}))

	routes := engine.Group("", recoverPanic, runCheck(handler.authorizeRequest), runCheck(validateRequest))
	server := NewStrictHandlerWithOptions(handler, []StrictMiddlewareFunc{detachContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, err error) { writeError(c, toBodyError(err)) },
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	RegisterHandlersWithOptions(routes, server, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeError(c, toBindingError(err)) },
	})
	return engine, nil
}

// runCheck returns middleware that ends the request when check fails.
func runCheck(check func(*gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := check(c); err != nil {
			writeError(c, err)
		}
	}
}

// detachContext gives handlers a context that is safe to pass on. Gin reuses
// its own for the next request while database/sql may still be reading it; the
// copy is never reused, and it delegates cancellation to the request's context.
func detachContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func getRequest(ctx context.Context) *http.Request {
	return ctx.Value(gin.ContextRequestKey).(*http.Request)
}

func getClientIP(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}

func setResponseHeaders(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
	// Health data stays out of HTTP caches, which are not encrypted on the phone.
	if getOperation(c).isRevalidatable {
		c.Header("Cache-Control", "private, no-cache")
	} else {
		c.Header("Cache-Control", "no-store")
	}
}

func allowOrigins(origins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type", "If-None-Match", "X-Station-Key"},
		ExposeHeaders: []string{"Content-Disposition", "ETag", "Retry-After", requestIDHeader},
		MaxAge:        time.Hour,
	})
}

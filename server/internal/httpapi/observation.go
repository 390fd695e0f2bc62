package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"jaeda/internal/telemetry"
)

const requestIDHeader = "X-Request-Id"

// observeRequests logs and measures each request. It names the operation and
// not the URL, because a query may hold a search text or a signature.
func observeRequests(logger *slog.Logger, metrics *telemetry.Metrics) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		requestID := uuid.NewString()
		c.Header(requestIDHeader, requestID)

		c.Next()

		operationID, status, duration := getOperation(c).id, c.Writer.Status(), time.Since(startTime)
		metrics.RecordRequest(operationID, status, duration)
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("request_id", requestID),
			slog.String("operation", operationID),
			slog.Int("status", status),
			slog.Float64("duration_ms", float64(duration.Microseconds())/1000),
		}
		failure, hasFailed := getFailure(c)
		if hasFailed {
			attributes = append(attributes, slog.String("code", string(failure.Code)))
		}
		if hasFailed && failure.Cause != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", failure.Cause.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)

		if c.GetBool(isTruncatedKey) {
			// Closing the connection keeps the client from taking a partial body as complete.
			panic(http.ErrAbortHandler)
		}
	}
}

// recoverPanic replaces gin.Recovery, which logs the request's URL and headers.
func recoverPanic(c *gin.Context) {
	defer func() {
		if recovered := recover(); recovered != nil {
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

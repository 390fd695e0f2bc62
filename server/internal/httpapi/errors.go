package httpapi

import (
	"context"
	"database/sql"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"jaeda/internal/apperror"
	"jaeda/internal/database"
)

const (
	failureKey     = "failure"
	isTruncatedKey = "isTruncated"

	// statusClientClosedRequest is nginx's status for the same case. It appears only in the log and the metrics.
	statusClientClosedRequest = 499
)

var statusByCode = map[apperror.Code]int{
	apperror.RequestInvalid: http.StatusBadRequest,

	apperror.TokenInvalid:      http.StatusUnauthorized,
	apperror.EmailCodeInvalid:  http.StatusUnauthorized,
	apperror.PasskeyInvalid:    http.StatusUnauthorized,
	apperror.StationKeyInvalid: http.StatusUnauthorized,
	apperror.CodeInvalid:       http.StatusUnauthorized,

	apperror.DisclaimerRequired: http.StatusForbidden,
	apperror.ProfileRequired:    http.StatusForbidden,
	apperror.OperatorRequired:   http.StatusForbidden,
	apperror.StationInactive:    http.StatusForbidden,

	apperror.NotFound: http.StatusNotFound,

	apperror.MeasurementSessionConflict: http.StatusConflict,
	apperror.MissionNotCompleted:        http.StatusConflict,
	apperror.MissionAlreadyClaimed:      http.StatusConflict,
	apperror.ClaimExpired:               http.StatusConflict,
	apperror.WaterLimitReached:          http.StatusConflict,
	apperror.BalanceInsufficient:        http.StatusConflict,
	apperror.GiftOutOfStock:             http.StatusConflict,
	apperror.GiftCostChanged:            http.StatusConflict,
	apperror.RedemptionNotPending:       http.StatusConflict,
	apperror.IdempotencyKeyReused:       http.StatusConflict,

	apperror.RequestTooLarge:     http.StatusRequestEntityTooLarge,
	apperror.FileTypeUnsupported: http.StatusUnsupportedMediaType,
	apperror.ValueOutOfRange:     http.StatusUnprocessableEntity,
	apperror.UnitUnsupported:     http.StatusUnprocessableEntity,

	apperror.RateLimited:        http.StatusTooManyRequests,
	apperror.InternalError:      http.StatusInternalServerError,
	apperror.ServiceUnavailable: http.StatusServiceUnavailable,
}

// writeError ends the request with err. It is the only place that writes an error response.
func writeError(c *gin.Context, err error) {
	if isCancelledByClient(c.Request.Context(), err) {
		c.Set(isTruncatedKey, true)
		c.Status(statusClientClosedRequest)
		c.Abort()
		return
	}
	failure := toCodedError(c.Request.Context(), err)
	c.Set(failureKey, failure)
	if c.Writer.Written() {
		c.Set(isTruncatedKey, true)
		c.Abort()
		return
	}

	// A download may have set these before it failed.
	for _, name := range []string{"Content-Type", "Content-Length", "Content-Disposition"} {
		c.Writer.Header().Del(name)
	}
	if failure.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(failure.RetryAfter.Seconds()))))
	}
	body := Error{Code: ErrorCode(failure.Code), Message: failure.Message}
	if failure.Field != "" {
		body.Field = &failure.Field
	}
	c.AbortWithStatusJSON(statusByCode[failure.Code], body)
}

// isCancelledByClient reports whether err only results from the client's closing its connection.
func isCancelledByClient(ctx context.Context, err error) bool {
	if !errors.Is(ctx.Err(), context.Canceled) {
		return false
	}
	// database/sql and pgx report a cancellation as a finished transaction or a broken connection too.
	return errors.Is(err, context.Canceled) ||
		(apperror.GetCode(err) == "" && (errors.Is(err, sql.ErrTxDone) || database.IsUnavailable(err)))
}

func toCodedError(ctx context.Context, err error) *apperror.Error {
	if coded, ok := errors.AsType[*apperror.Error](err); ok {
		return coded
	}
	switch {
	case ctx.Err() != nil || errors.Is(err, context.DeadlineExceeded):
		return apperror.New(apperror.ServiceUnavailable, "the request timed out").WithCause(err)
	case database.IsUnavailable(err):
		return apperror.New(apperror.ServiceUnavailable, "the database is unavailable").WithCause(err)
	default:
		return apperror.New(apperror.InternalError, "the request failed; header %s identifies it in the log", requestIDHeader).WithCause(err)
	}
}

func getFailure(c *gin.Context) (*apperror.Error, bool) {
	failure, ok := c.Value(failureKey).(*apperror.Error)
	return failure, ok
}

// Package apperror defines the error type that carries an API error code.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Code identifies a kind of failure to API clients.
type Code string

// The error codes of the API.
const (
	RequestInvalid Code = "request_invalid"

	TokenInvalid      Code = "token_invalid"
	EmailCodeInvalid  Code = "email_code_invalid"
	PasskeyInvalid    Code = "passkey_invalid"
	StationKeyInvalid Code = "station_key_invalid"
	CodeInvalid       Code = "code_invalid"

	DisclaimerRequired Code = "disclaimer_required"
	ProfileRequired    Code = "profile_required"
	OperatorRequired   Code = "operator_required"
	StationInactive    Code = "station_inactive"

	NotFound Code = "not_found"

	MeasurementSessionConflict Code = "measurement_session_conflict"
	MissionNotCompleted        Code = "mission_not_completed"
	MissionAlreadyClaimed      Code = "mission_already_claimed"
	ClaimExpired               Code = "claim_expired"
	WaterLimitReached          Code = "water_limit_reached"
	BalanceInsufficient        Code = "balance_insufficient"
	GiftOutOfStock             Code = "gift_out_of_stock"
	GiftCostChanged            Code = "gift_cost_changed"
	RedemptionNotPending       Code = "redemption_not_pending"
	IdempotencyKeyReused       Code = "idempotency_key_reused"

	RequestTooLarge     Code = "request_too_large"
	FileTypeUnsupported Code = "file_type_unsupported"
	ValueOutOfRange     Code = "value_out_of_range"
	UnitUnsupported     Code = "unit_unsupported"

	RateLimited        Code = "rate_limited"
	InternalError      Code = "internal_error"
	ServiceUnavailable Code = "service_unavailable"
)

// Error is a failure whose code, message and field are sent to the client.
// The message may name the client's own values, so it is never logged.
type Error struct {
	Code       Code
	Message    string
	Field      string
	RetryAfter time.Duration
	// Cause is logged and never sent to the client.
	Cause error
}

// New returns an Error with a formatted message.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// WithField returns a copy that names the request field at fault.
func (e Error) WithField(field string) *Error {
	e.Field = field
	return &e
}

// WithRetryAfter returns a copy that tells the client when to retry.
func (e Error) WithRetryAfter(delay time.Duration) *Error {
	e.RetryAfter = delay
	return &e
}

// WithCause returns a copy that records the underlying failure.
func (e Error) WithCause(cause error) *Error {
	e.Cause = cause
	return &e
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// GetCode returns the code of the first Error in err's chain, or "" if there is none.
func GetCode(err error) Code {
	if coded, ok := errors.AsType[*Error](err); ok {
		return coded.Code
	}
	return ""
}

package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"os"
	"strconv"

	"github.com/getkin/kin-openapi/openapi3"

	"jaeda/internal/apperror"
)

// formatRequirements replace the validator's reasons, which quote a regular expression.
var formatRequirements = map[string]string{
	"date":      "must be a date such as 2027-01-13",
	"date-time": "must be an RFC 3339 time such as 2027-01-13T12:00:00+09:00",
	"uuid":      "must be a UUID",
}

// toValidationError describes a failed schema check. parameterName is empty for a body.
func toValidationError(parameterName string, err error) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.New(apperror.RequestInvalid, "%.300s", err.Error()).WithField(parameterName)
	}
	field := formatFieldPath(parameterName, schemaError.JSONPointer())
	reason := schemaError.Reason
	if schemaError.SchemaField == "format" {
		reason = cmp.Or(formatRequirements[schemaError.Schema.Format], reason)
	}
	message := fmt.Sprintf("%s: %.300s", cmp.Or(field, "body"), reason)
	if schemaError.SchemaField != "required" && schemaError.SchemaField != "properties" {
		message += ", got " + formatValue(schemaError.Value)
	}
	return apperror.New(apperror.RequestInvalid, "%s", message).WithField(field)
}

// toBindingError describes a value that fits its schema but not its Go type.
func toBindingError(err error) error {
	return apperror.New(apperror.RequestInvalid, "the request cannot be decoded: %.300s", err.Error())
}

// toBodyError describes a failure to read or decode the request body.
func toBodyError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.RequestTooLarge, "the body exceeds %d bytes", tooLarge.Limit)
	}
	// The app retries a 503, whereas a 4xx makes it drop the queued entry.
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return apperror.New(apperror.ServiceUnavailable, "the body did not arrive before the request timeout")
	}
	return toBindingError(err)
}

// formatFieldPath turns the JSON pointer segments items, 1, value into items[1].value.
func formatFieldPath(root string, segments []string) string {
	path := root
	for _, segment := range segments {
		switch _, err := strconv.Atoi(segment); {
		case err == nil:
			path += "[" + segment + "]"
		case path == "":
			path = segment
		default:
			path += "." + segment
		}
	}
	return path
}

// formatValue describes a decoded JSON value in bounded length.
func formatValue(value any) string {
	switch typed := value.(type) {
	case nil:
		return "null"
	case string:
		return fmt.Sprintf("%.60q", typed)
	case []any:
		return fmt.Sprintf("an array of %d items", len(typed))
	case map[string]any:
		return "an object"
	default:
		return fmt.Sprintf("%.60s", fmt.Sprint(typed))
	}
}

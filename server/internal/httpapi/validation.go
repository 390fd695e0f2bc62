package httpapi

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"mime"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"

	"jaeda/api"
	"jaeda/internal/apperror"
)

const uuidLength = 36

// With KeepValidatedValue the generated code binds the value that was validated. A second
// decoding would match member names without regard to case, and so bypass the schema.
var validationOptions = &openapi3filter.Options{KeepValidatedValue: true}

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID))
}

// validateUUID accepts only the hyphenated form. uuid.Validate alone also accepts braces and URNs.
func validateUUID(text string) error {
	if len(text) != uuidLength {
		return fmt.Errorf("length is %d; expected %d", len(text), uuidLength)
	}
	return uuid.Validate(text)
}

// validateRequest checks the parameters and the body against the contract. It
// does not call openapi3filter.ValidateRequest, which buffers multipart bodies.
func validateRequest(c *gin.Context) error {
	if err := normalizeURL(c.Request.URL); err != nil {
		return err
	}
	route := getOperation(c).route
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		Route:      route,
		PathParams: map[string]string{},
		Options:    validationOptions,
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, parameter := range route.Operation.Parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			return toValidationError(parameter.Value.Name, err)
		}
	}
	if route.Operation.RequestBody == nil && c.Request.Body == http.NoBody {
		return nil
	}

	maxBytes := getMaxBodyBytes(c)
	if c.Request.ContentLength > maxBytes {
		return toBodyError(&http.MaxBytesError{Limit: maxBytes})
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	if route.Operation.RequestBody == nil {
		return validateUnusedBody(c.Request.Body)
	}
	return validateBody(c, input)
}

// validateUnusedBody accepts well-formed JSON, which some clients send with every POST.
func validateUnusedBody(body io.Reader) error {
	data, err := io.ReadAll(body)
	if err != nil {
		return toBodyError(err)
	}
	if len(data) == 0 {
		return nil
	}
	return validateJSONText(data)
}

func validateBody(c *gin.Context, input *openapi3filter.RequestValidationInput) error {
	request := c.Request
	// Media types ignore case, but the generated code compares them exactly.
	mediaType, parameters, err := mime.ParseMediaType(request.Header.Get("Content-Type"))
	if err != nil || (mediaType != gin.MIMEJSON && !hasMultipartBody(c)) {
		return apperror.New(apperror.RequestInvalid, "header Content-Type must be application/json, got %s",
			formatValue(request.Header.Get("Content-Type")))
	}
	request.Header.Set("Content-Type", mime.FormatMediaType(mediaType, parameters))
	if hasMultipartBody(c) {
		return nil
	}

	data, err := io.ReadAll(request.Body)
	if err != nil {
		return toBodyError(err)
	}
	if err := validateJSONText(data); err != nil {
		return err
	}
	request.Body = io.NopCloser(bytes.NewReader(data))
	if err := openapi3filter.ValidateRequestBody(request.Context(), input, input.Route.Operation.RequestBody.Value); err != nil {
		return toValidationError("", err)
	}
	return nil
}

// decodeJSON validates data against a schema of the contract and decodes it
// into target. It serves JSON that is not a whole request body.
func decodeJSON(data []byte, schemaName string, target any) error {
	if err := validateJSONText(data); err != nil {
		return err
	}
	var value any
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.UseNumber()
	if err := decoder.Decode(&value); err != nil {
		return toBindingError(err)
	}
	if err := api.GetContract().Components.Schemas[schemaName].Value.VisitJSON(value, openapi3.VisitAsRequest()); err != nil {
		return toValidationError("", err)
	}
	if err := runtime.BindJSONValue(value, target); err != nil {
		return toBindingError(err)
	}
	return nil
}

// normalizeURL removes the empty query parameters, as in `?cursor=&limit=`, and refuses
// text that PostgreSQL cannot store.
func normalizeURL(requestURL *url.URL) error {
	query, err := url.ParseQuery(requestURL.RawQuery)
	if err != nil {
		return apperror.New(apperror.RequestInvalid, "the query string is malformed: %v", err)
	}
	text := requestURL.Path
	for name, values := range query {
		value := strings.Join(values, " ")
		if value == "" {
			query.Del(name)
		}
		text += " " + value
	}
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return apperror.New(apperror.RequestInvalid, "the URL must be UTF-8 without NUL characters")
	}
	requestURL.RawQuery = query.Encode()
	return nil
}

// validateJSONText refuses anything but one JSON value whose text PostgreSQL can store.
func validateJSONText(data []byte) error {
	if !utf8.Valid(data) || containsEscapedNUL(data) {
		return apperror.New(apperror.RequestInvalid, "the JSON text must be UTF-8 without NUL characters")
	}
	if estimateValueCount(data) > maxJSONValueCount {
		return apperror.New(apperror.RequestTooLarge, "the JSON text has more than %d values", maxJSONValueCount)
	}
	if !json.Valid(data) {
		// Unmarshal scans the text twice, but names the fault.
		return apperror.New(apperror.RequestInvalid, "the JSON text is malformed: %v", json.Unmarshal(data, &json.RawMessage{}))
	}
	return nil
}

// estimateValueCount returns an upper bound: one of these characters precedes every nested value.
func estimateValueCount(data []byte) int {
	return bytes.Count(data, []byte(",")) + bytes.Count(data, []byte("[")) + bytes.Count(data, []byte("{"))
}

func containsEscapedNUL(data []byte) bool {
	escapedNUL := []byte(`\u0000`)
	// In `\\u0000` the backslash is itself escaped, and the rest is plain text.
	return bytes.Contains(data, escapedNUL) && bytes.Contains(bytes.ReplaceAll(data, []byte(`\\`), []byte(" ")), escapedNUL)
}

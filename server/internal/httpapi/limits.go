package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"jaeda/internal/config"
)

const (
	maxJSONBodyBytes        = 64 << 10
	maxSampleBatchBodyBytes = 2 << 20
	// A decoded value takes up to 400 bytes, however short its text. A full sample batch has 35,000.
	maxJSONValueCount = 64 << 10
	// Five files of 10 MiB, and 1 MiB for the payload and the part headers.
	maxMultipartBodyBytes = 51 << 20

	// errorWriteTimeout leaves time to report that a request timed out.
	errorWriteTimeout = 2 * time.Second
)

// transferOperationIDs are the operations without a multipart body that get TRANSFER_TIMEOUT.
var transferOperationIDs = map[string]bool{
	"deleteCurrentUser":       true,
	"downloadExport":          true,
	"downloadMeasurementFile": true,
}

func hasMultipartBody(c *gin.Context) bool {
	return getOperation(c).acceptsMultipart && strings.EqualFold(c.ContentType(), gin.MIMEMultipartPOSTForm)
}

func getMaxBodyBytes(c *gin.Context) int64 {
	switch {
	case hasMultipartBody(c):
		return maxMultipartBodyBytes
	case getOperation(c).id == "uploadDeviceSamples":
		return maxSampleBatchBodyBytes
	default:
		return maxJSONBodyBytes
	}
}

// limitDuration bounds the time to read the body, do the work and write the response.
func limitDuration(cfg config.Config) gin.HandlerFunc {
	return func(c *gin.Context) {
		timeout := cfg.RequestTimeout
		if hasMultipartBody(c) || transferOperationIDs[getOperation(c).id] {
			timeout = cfg.TransferTimeout
		}
		deadline := time.Now().Add(timeout)

		// These fail only on a closed connection, which the next read or write reports.
		connection := http.NewResponseController(c.Writer)
		_ = connection.SetWriteDeadline(deadline.Add(errorWriteTimeout))
		// Without a body, net/http is already reading ahead. If that read timed out, it would
		// cancel the context of every later request on this connection.
		if c.Request.Body != http.NoBody {
			_ = connection.SetReadDeadline(deadline)
		}

		ctx, cancel := context.WithDeadline(c.Request.Context(), deadline)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

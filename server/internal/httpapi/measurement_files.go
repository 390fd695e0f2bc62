package httpapi

import (
	"context"
	"io"
	"mime"
	"net/http"
	"time"

	"github.com/google/uuid"

	"jaeda/internal/measurement"
)

const fileURLLifetime = 5 * time.Minute

// DownloadMeasurementFile implements GET /files/{id}.
func (h *Handler) DownloadMeasurementFile(ctx context.Context, request DownloadMeasurementFileRequestObject) (DownloadMeasurementFileResponseObject, error) {
	if err := h.FileURLs.VerifySignature(buildFilePath(request.ID), request.Params.Expires, request.Params.Signature); err != nil {
		return nil, err
	}
	file, content, err := h.Files.OpenFile(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return fileResponse{request: getRequest(ctx), file: file, content: content}, nil
}

// fileResponse adds the file name and range requests, which PDF viewers use.
type fileResponse struct {
	request *http.Request
	file    measurement.File
	content io.ReadSeekCloser
}

func (r fileResponse) VisitDownloadMeasurementFileResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", r.file.ContentType)
	writer.Header().Set("Content-Disposition", mime.FormatMediaType("inline", map[string]string{"filename": r.file.Name}))
	// A link inside a PDF must not pass the signed URL on.
	writer.Header().Set("Referrer-Policy", "no-referrer")
	http.ServeContent(writer, r.request, "", time.Time{}, r.content)
	return r.content.Close()
}

func (h *Handler) toMeasurementFile(file measurement.File) MeasurementFile {
	url, _ := h.FileURLs.SignURL(buildFilePath(file.ID), fileURLLifetime)
	return MeasurementFile{ID: file.ID, Name: file.Name, ContentType: file.ContentType, SizeBytes: int(file.SizeBytes), URL: url}
}

func buildFilePath(fileID uuid.UUID) string {
	return "/files/" + fileID.String()
}

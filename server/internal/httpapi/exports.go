package httpapi

import (
	"context"
	"mime"
	"net/http"

	"jaeda/internal/export"
)

// CreateExport implements POST /exports.
func (h *Handler) CreateExport(ctx context.Context, request CreateExportRequestObject) (CreateExportResponseObject, error) {
	url, expiresAt := h.Exports.SignURL(getUser(ctx).ID, export.Format(request.Body.Format))
	return CreateExport201JSONResponse{URL: url, ExpiresAt: expiresAt}, nil
}

// DownloadExport implements GET /exports/{id}/{format}.
func (h *Handler) DownloadExport(ctx context.Context, request DownloadExportRequestObject) (DownloadExportResponseObject, error) {
	download, err := h.Exports.OpenDownload(ctx, request.ID, export.Format(request.Format), request.Params.Expires, request.Params.Signature)
	if err != nil {
		return nil, err
	}
	return exportResponse(download), nil
}

// exportResponse streams the export. If a write fails midway, observeRequests closes the connection.
type exportResponse export.Download

func (r exportResponse) VisitDownloadExportResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", r.ContentType)
	writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.FileName}))
	return r.Write(writer)
}

package httpapi

import (
	"context"
	"net/http"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/report"
)

// CreateReport implements POST /reports.
func (h *Handler) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	created, err := h.Reports.CreateReport(ctx, getUser(ctx).ID, int(request.Body.Months))
	if err != nil {
		return nil, err
	}
	return CreateReport201JSONResponse(h.toReport(created)), nil
}

// ListReports implements GET /reports.
func (h *Handler) ListReports(ctx context.Context, _ ListReportsRequestObject) (ListReportsResponseObject, error) {
	reports, err := h.Reports.ListReports(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return ListReports200JSONResponse{Items: mapSlice(reports, h.toReport)}, nil
}

// RevokeReport implements DELETE /reports/{id}.
func (h *Handler) RevokeReport(ctx context.Context, request RevokeReportRequestObject) (RevokeReportResponseObject, error) {
	if err := h.Reports.RevokeReport(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return RevokeReport204Response{}, nil
}

// GetReportPage implements GET /shared-reports/{token}.
func (h *Handler) GetReportPage(ctx context.Context, request GetReportPageRequestObject) (GetReportPageResponseObject, error) {
	content, err := h.Reports.LoadContent(ctx, request.Token)
	if apperror.GetCode(err) == apperror.NotFound {
		html, err := report.RenderUnavailablePage()
		return reportPageResponse{status: http.StatusNotFound, html: html}, err
	}
	if err != nil {
		return nil, err
	}
	language := content.User.Language
	if request.Params.Language != nil {
		language = account.Language(*request.Params.Language)
	}
	html, err := report.RenderPage(content, language)
	return reportPageResponse{status: http.StatusOK, html: html}, err
}

// reportPageResponse adds the headers of a private page. setResponseHeaders has forbidden caching.
type reportPageResponse struct {
	status int
	html   []byte
}

func (r reportPageResponse) VisitGetReportPageResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.Header().Set("Content-Security-Policy", report.ContentSecurityPolicy)
	writer.Header().Set("Referrer-Policy", "no-referrer")
	writer.Header().Set("X-Robots-Tag", "noindex, nofollow, noarchive")
	writer.WriteHeader(r.status)
	_, err := writer.Write(r.html)
	return err
}

func (h *Handler) toReport(stored report.Report) Report {
	return Report{
		ID:        stored.ID,
		URL:       h.Reports.BuildURL(stored),
		Months:    MonthCount(stored.MonthCount),
		CreatedAt: stored.CreatedAt,
		ExpiresAt: stored.ExpiresAt,
	}
}

package httpapi

import (
	"context"

	"jaeda/internal/audit"
	"jaeda/internal/pagination"
)

// ListAuditEntries implements GET /operator/audit-log.
func (h *Handler) ListAuditEntries(ctx context.Context, request ListAuditEntriesRequestObject) (ListAuditEntriesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Audit.ListEntries(ctx, getValueOrZero(request.Params.Query), pageRequest)
	if err != nil {
		return nil, err
	}
	return ListAuditEntries200JSONResponse{Items: mapSlice(page.Items, toAuditEntry), NextCursor: page.NextCursor}, nil
}

func toAuditEntry(entry audit.Entry) AuditEntry {
	return AuditEntry{
		ID:            entry.ID,
		OperatorEmail: entry.OperatorEmail,
		Action:        AuditAction(entry.Action),
		TargetID:      entry.Target.ID,
		TargetName:    LocalizedText{Ko: entry.Target.NameKo, En: entry.Target.NameEn},
		CreatedAt:     entry.CreatedAt,
	}
}

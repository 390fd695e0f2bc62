package httpapi

import (
	"context"

	"jaeda/internal/pagination"
	"jaeda/internal/reward"
)

// ListPointEntries implements GET /point-entries.
func (h *Handler) ListPointEntries(ctx context.Context, request ListPointEntriesRequestObject) (ListPointEntriesResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	ledger, err := h.Rewards.GetLedger(ctx, getUser(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return ListPointEntries200JSONResponse{
		Items:          mapSlice(ledger.Items, toPointEntry),
		NextCursor:     ledger.NextCursor,
		PointsBalance:  ledger.PointsBalance,
		EarnedThisWeek: ledger.EarnedThisWeek,
	}, nil
}

func toPointEntry(entry reward.PointEntry) PointEntry {
	return PointEntry{
		ID:        entry.ID,
		Delta:     entry.Delta,
		Reason:    PointReason(entry.Reason),
		RefID:     entry.RefID,
		Title:     toLocalizedText(entry.Title),
		CreatedAt: entry.CreatedAt,
	}
}

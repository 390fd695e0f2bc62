package httpapi

import (
	"context"

	"jaeda/internal/pagination"
	"jaeda/internal/reward"
)

// ListOperatorRedemptions implements GET /operator/redemptions.
func (h *Handler) ListOperatorRedemptions(ctx context.Context, request ListOperatorRedemptionsRequestObject) (ListOperatorRedemptionsResponseObject, error) {
	params := request.Params
	pageRequest, err := pagination.ParseRequest(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	filter := reward.RedemptionFilter{Status: reward.Status(getValueOrZero(params.Status)), Query: getValueOrZero(params.Query)}
	page, err := h.Rewards.SearchRedemptions(ctx, filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListOperatorRedemptions200JSONResponse{Items: mapSlice(page.Items, toOperatorRedemption), NextCursor: page.NextCursor}, nil
}

// FulfillRedemption implements POST /operator/redemptions/{id}/fulfill.
func (h *Handler) FulfillRedemption(ctx context.Context, request FulfillRedemptionRequestObject) (FulfillRedemptionResponseObject, error) {
	detail, err := h.Rewards.FulfillRedemption(ctx, getUser(ctx).ID, request.ID, request.Body.FulfillmentNote)
	if err != nil {
		return nil, err
	}
	return FulfillRedemption200JSONResponse(toOperatorRedemption(detail)), nil
}

// CancelRedemptionAsOperator implements POST /operator/redemptions/{id}/cancel.
func (h *Handler) CancelRedemptionAsOperator(ctx context.Context, request CancelRedemptionAsOperatorRequestObject) (CancelRedemptionAsOperatorResponseObject, error) {
	detail, err := h.Rewards.CancelRedemptionAsOperator(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return CancelRedemptionAsOperator200JSONResponse(toOperatorRedemption(detail)), nil
}

func toOperatorRedemption(detail reward.RedemptionDetail) OperatorRedemption {
	return OperatorRedemption{
		ID:              detail.ID,
		MemberNo:        detail.MemberNo,
		GiftID:          detail.GiftID,
		GiftName:        toLocalizedText(detail.GiftName),
		GiftCategory:    GiftCategory(detail.GiftCategory),
		Cost:            detail.Cost,
		Status:          RedemptionStatus(detail.Status),
		FulfillmentNote: detail.FulfillmentNote,
		CreatedAt:       detail.CreatedAt,
		FulfilledAt:     detail.FulfilledAt,
		CancelledAt:     detail.CancelledAt,
	}
}

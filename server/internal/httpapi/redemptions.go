package httpapi

import (
	"context"

	"jaeda/internal/pagination"
	"jaeda/internal/reward"
)

// ListRedemptions implements GET /redemptions.
func (h *Handler) ListRedemptions(ctx context.Context, request ListRedemptionsRequestObject) (ListRedemptionsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Rewards.ListRedemptions(ctx, getUser(ctx).ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListRedemptions200JSONResponse{Items: mapSlice(page.Items, toRedemption), NextCursor: page.NextCursor}, nil
}

// CreateRedemption implements POST /redemptions.
func (h *Handler) CreateRedemption(ctx context.Context, request CreateRedemptionRequestObject) (CreateRedemptionResponseObject, error) {
	body := request.Body
	detail, err := h.Rewards.RedeemGift(ctx, getUser(ctx).ID, reward.RedemptionRequest{ID: body.ID, GiftID: body.GiftID, ExpectedCost: body.ExpectedCost})
	if err != nil {
		return nil, err
	}
	return CreateRedemption200JSONResponse(toRedemption(detail)), nil
}

// GetRedemption implements GET /redemptions/{id}.
func (h *Handler) GetRedemption(ctx context.Context, request GetRedemptionRequestObject) (GetRedemptionResponseObject, error) {
	detail, err := h.Rewards.GetRedemption(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return GetRedemption200JSONResponse(toRedemption(detail)), nil
}

// CancelRedemption implements POST /redemptions/{id}/cancel.
func (h *Handler) CancelRedemption(ctx context.Context, request CancelRedemptionRequestObject) (CancelRedemptionResponseObject, error) {
	detail, err := h.Rewards.CancelRedemption(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return CancelRedemption200JSONResponse(toRedemption(detail)), nil
}

func toRedemption(detail reward.RedemptionDetail) Redemption {
	return Redemption{
		ID:              detail.ID,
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

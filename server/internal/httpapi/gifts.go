package httpapi

import (
	"context"

	"jaeda/internal/idempotency"
	"jaeda/internal/pagination"
	"jaeda/internal/reward"
)

// ListGifts implements GET /gifts.
func (h *Handler) ListGifts(ctx context.Context, request ListGiftsRequestObject) (ListGiftsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Rewards.ListActiveGifts(ctx, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListGifts200JSONResponse{Items: mapSlice(page.Items, toGift), NextCursor: page.NextCursor}, nil
}

// ListOperatorGifts implements GET /operator/gifts.
func (h *Handler) ListOperatorGifts(ctx context.Context, request ListOperatorGiftsRequestObject) (ListOperatorGiftsResponseObject, error) {
	pageRequest, err := pagination.ParseRequest(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page, err := h.Rewards.SearchGifts(ctx, getValueOrZero(request.Params.Query), pageRequest)
	if err != nil {
		return nil, err
	}
	return ListOperatorGifts200JSONResponse{Items: mapSlice(page.Items, toGift), NextCursor: page.NextCursor}, nil
}

// CreateGift implements POST /operator/gifts.
func (h *Handler) CreateGift(ctx context.Context, request CreateGiftRequestObject) (CreateGiftResponseObject, error) {
	body := request.Body
	idempotentRequest := idempotency.Request{Key: body.IdempotencyKey, Content: request}
	gift, err := h.Rewards.CreateGift(ctx, getUser(ctx).ID, idempotentRequest, reward.Gift{
		Name:     fromLocalizedText(body.Name),
		Category: reward.Category(body.Category),
		Cost:     body.Cost,
		Stock:    body.Stock,
		Active:   body.Active,
	})
	if err != nil {
		return nil, err
	}
	return CreateGift201JSONResponse(toGift(gift)), nil
}

// UpdateGift implements PATCH /operator/gifts/{id}.
func (h *Handler) UpdateGift(ctx context.Context, request UpdateGiftRequestObject) (UpdateGiftResponseObject, error) {
	body := request.Body
	idempotentRequest := idempotency.Request{Key: body.IdempotencyKey, Content: request}
	gift, err := h.Rewards.UpdateGift(ctx, getUser(ctx).ID, request.ID, idempotentRequest, reward.GiftPatch{
		Name:       mapOptional(body.Name, fromLocalizedText),
		Category:   (*reward.Category)(body.Category),
		Cost:       body.Cost,
		StockDelta: body.StockDelta,
		Active:     body.Active,
	})
	if err != nil {
		return nil, err
	}
	return UpdateGift200JSONResponse(toGift(gift)), nil
}

func toGift(gift reward.Gift) Gift {
	return Gift{
		ID:       gift.ID,
		Name:     toLocalizedText(gift.Name),
		Category: GiftCategory(gift.Category),
		Cost:     gift.Cost,
		Stock:    gift.Stock,
		Active:   gift.Active,
	}
}

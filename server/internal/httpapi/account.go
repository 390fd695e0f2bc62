package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"jaeda/internal/account"
)

// GetCurrentUser implements GET /me.
func (h *Handler) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	return GetCurrentUser200JSONResponse(toUser(getUser(ctx))), nil
}

// DeleteCurrentUser implements DELETE /me.
func (h *Handler) DeleteCurrentUser(ctx context.Context, _ DeleteCurrentUserRequestObject) (DeleteCurrentUserResponseObject, error) {
	if err := h.Accounts.DeleteAccount(ctx, getUser(ctx).ID); err != nil {
		return nil, err
	}
	return DeleteCurrentUser204Response{}, nil
}

// CreateConsents implements POST /me/consents.
func (h *Handler) CreateConsents(ctx context.Context, request CreateConsentsRequestObject) (CreateConsentsResponseObject, error) {
	user, err := h.Accounts.AcceptConsents(ctx, getUser(ctx).ID, request.Body.Disclaimer, request.Body.HealthData)
	if err != nil {
		return nil, err
	}
	return CreateConsents200JSONResponse(toUser(user)), nil
}

// UpdateProfile implements PUT /me/profile.
func (h *Handler) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, getUser(ctx).ID, account.Profile{
		BirthDate: request.Body.BirthDate.Time,
		Sex:       account.Sex(request.Body.Sex),
		HeightCm:  request.Body.HeightCm,
		Language:  account.Language(request.Body.Language),
		TimeZone:  request.Body.TimeZone,
	})
	if err != nil {
		return nil, err
	}
	return UpdateProfile200JSONResponse(toUser(user)), nil
}

func toUser(user account.User) User {
	response := User{
		ID:                   user.ID,
		Email:                user.Email,
		Role:                 Role(user.Role),
		MemberNo:             user.MemberNo,
		Sex:                  (*Sex)(user.Sex),
		HeightCm:             user.HeightCm,
		Language:             Language(user.Language),
		TimeZone:             user.TimeZone,
		DisclaimerAcceptedAt: user.DisclaimerAcceptedAt,
		HealthDataConsentAt:  user.HealthDataConsentAt,
		PointsBalance:        user.PointsBalance,
		CreatedAt:            user.CreatedAt,
	}
	if user.BirthDate != nil {
		response.BirthDate = &types.Date{Time: *user.BirthDate}
	}
	return response
}

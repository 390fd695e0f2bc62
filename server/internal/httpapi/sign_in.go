package httpapi

import (
	"context"

	"jaeda/internal/account"
	"jaeda/internal/auth"
)

// RequestEmailCode implements POST /auth/email-codes.
func (h *Handler) RequestEmailCode(ctx context.Context, request RequestEmailCodeRequestObject) (RequestEmailCodeResponseObject, error) {
	if err := h.EmailCodes.SendCode(ctx, request.Body.Email, account.Language(request.Body.Language), getClientIP(ctx)); err != nil {
		return nil, err
	}
	return RequestEmailCode204Response{}, nil
}

// VerifyEmailCode implements POST /auth/email-codes/verify.
func (h *Handler) VerifyEmailCode(ctx context.Context, request VerifyEmailCodeRequestObject) (VerifyEmailCodeResponseObject, error) {
	signIn, err := h.EmailCodes.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return VerifyEmailCode200JSONResponse(toSignIn(signIn)), nil
}

// DeleteAuthSession implements DELETE /auth/session.
func (h *Handler) DeleteAuthSession(ctx context.Context, _ DeleteAuthSessionRequestObject) (DeleteAuthSessionResponseObject, error) {
	if err := h.AuthSessions.RevokeSession(ctx, getIdentity(ctx).SessionID); err != nil {
		return nil, err
	}
	return DeleteAuthSession204Response{}, nil
}

func toSignIn(signIn auth.SignIn) SignIn {
	return SignIn{Token: signIn.Token, User: toUser(signIn.User)}
}

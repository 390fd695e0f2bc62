package httpapi

import (
	"context"
	"encoding/json"

	"jaeda/internal/auth"
)

// BeginPasskeyRegistration implements POST /auth/passkeys/registration/begin.
func (h *Handler) BeginPasskeyRegistration(ctx context.Context, _ BeginPasskeyRegistrationRequestObject) (BeginPasskeyRegistrationResponseObject, error) {
	creation, err := h.Passkeys.BeginRegistration(ctx, getUser(ctx), getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	options, err := toPasskeyOptions(creation)
	return BeginPasskeyRegistration200JSONResponse(options), err
}

// FinishPasskeyRegistration implements POST /auth/passkeys/registration/finish.
func (h *Handler) FinishPasskeyRegistration(ctx context.Context, request FinishPasskeyRegistrationRequestObject) (FinishPasskeyRegistrationResponseObject, error) {
	credentialJSON, err := json.Marshal(request.Body)
	if err != nil {
		return nil, err
	}
	passkey, err := h.Passkeys.FinishRegistration(ctx, getUser(ctx), credentialJSON)
	if err != nil {
		return nil, err
	}
	return FinishPasskeyRegistration201JSONResponse(toPasskey(passkey)), nil
}

// BeginPasskeyLogin implements POST /auth/passkeys/login/begin.
func (h *Handler) BeginPasskeyLogin(ctx context.Context, _ BeginPasskeyLoginRequestObject) (BeginPasskeyLoginResponseObject, error) {
	assertion, err := h.Passkeys.BeginLogin(ctx, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	options, err := toPasskeyOptions(assertion)
	return BeginPasskeyLogin200JSONResponse(options), err
}

// FinishPasskeyLogin implements POST /auth/passkeys/login/finish.
func (h *Handler) FinishPasskeyLogin(ctx context.Context, request FinishPasskeyLoginRequestObject) (FinishPasskeyLoginResponseObject, error) {
	credentialJSON, err := json.Marshal(request.Body)
	if err != nil {
		return nil, err
	}
	signIn, err := h.Passkeys.FinishLogin(ctx, credentialJSON)
	if err != nil {
		return nil, err
	}
	return FinishPasskeyLogin200JSONResponse(toSignIn(signIn)), nil
}

// ListPasskeys implements GET /me/passkeys.
func (h *Handler) ListPasskeys(ctx context.Context, _ ListPasskeysRequestObject) (ListPasskeysResponseObject, error) {
	passkeys, err := h.Passkeys.ListPasskeys(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return ListPasskeys200JSONResponse{Items: mapSlice(passkeys, toPasskey)}, nil
}

// DeletePasskey implements DELETE /me/passkeys/{id}.
func (h *Handler) DeletePasskey(ctx context.Context, request DeletePasskeyRequestObject) (DeletePasskeyResponseObject, error) {
	if err := h.Passkeys.DeletePasskey(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return DeletePasskey204Response{}, nil
}

// toPasskeyOptions converts through JSON, because go-webauthn defines the form of the options.
func toPasskeyOptions(ceremony any) (PasskeyOptions, error) {
	var options PasskeyOptions
	data, err := json.Marshal(ceremony)
	if err != nil {
		return options, err
	}
	err = json.Unmarshal(data, &options)
	return options, err
}

func toPasskey(passkey auth.Passkey) Passkey {
	return Passkey{
		ID:         passkey.ID,
		IsSynced:   passkey.Credential.Flags.BackupState,
		CreatedAt:  passkey.CreatedAt,
		LastUsedAt: passkey.LastUsedAt,
	}
}

package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
)

// BeginLogin returns the options for signing in with any passkey of this relying party.
func (s *PasskeyService) BeginLogin(ctx context.Context, clientIP string) (*protocol.CredentialAssertion, error) {
	if err := s.admitCeremony(ctx, clientIP); err != nil {
		return nil, err
	}
	options, sessionData, err := s.relyingParty.BeginDiscoverableLogin()
	if err != nil {
		return nil, fmt.Errorf("begin a passkey sign-in: %w", err)
	}
	return options, s.storeChallenge(s.db.WithContext(ctx), nil, *sessionData)
}

// FinishLogin verifies the authenticator's assertion and signs its owner in.
func (s *PasskeyService) FinishLogin(ctx context.Context, credentialJSON []byte) (SignIn, error) {
	assertion, err := protocol.ParseCredentialRequestResponseBytes(credentialJSON)
	if err != nil {
		return SignIn{}, newPasskeyError(err)
	}
	sessionData, err := s.consumeChallenge(ctx, nil, assertion.Response.CollectedClientData.Challenge)
	if err != nil {
		return SignIn{}, err
	}

	var signIn SignIn
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var passkey Passkey
		if err := tx.Where("credential_id = ?", assertion.RawID).Take(&passkey).Error; err != nil {
			return err
		}
		user, err := account.LockUser(tx, passkey.UserID)
		if err != nil {
			return err
		}
		if passkey.Credential, err = s.verifyAssertion(user, passkey.Credential, sessionData, assertion); err != nil {
			return err
		}
		passkey.LastUsedAt = new(s.clock.Now())
		if err := tx.Select("credential", "last_used_at").Updates(&passkey).Error; err != nil {
			return err
		}
		signIn, err = s.sessions.CreateSession(tx, user)
		return err
	})
	if errors.Is(err, gorm.ErrRecordNotFound) || apperror.GetCode(err) == apperror.TokenInvalid {
		return SignIn{}, newPasskeyError("the credential is not registered")
	}
	return signIn, err
}

// verifyAssertion returns the credential with its updated signature counter and flags.
func (s *PasskeyService) verifyAssertion(
	user account.User,
	stored webauthn.Credential,
	sessionData webauthn.SessionData,
	assertion *protocol.ParsedCredentialAssertionData,
) (webauthn.Credential, error) {
	findOwner := func(_, _ []byte) (webauthn.User, error) {
		return passkeyUser{user: user, credentials: []webauthn.Credential{stored}}, nil
	}
	credential, err := s.relyingParty.ValidateDiscoverableLogin(findOwner, sessionData, assertion)
	if err != nil {
		return webauthn.Credential{}, newPasskeyError(err)
	}
	if credential.Authenticator.CloneWarning {
		return webauthn.Credential{}, newPasskeyError("the signature counter did not increase")
	}
	return *credential, nil
}

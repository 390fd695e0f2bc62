package auth

import (
	"context"
	"fmt"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"gorm.io/gorm"

	"jaeda/internal/account"
	"jaeda/internal/apperror"
	"jaeda/internal/database"
)

const maxPasskeyCount = 20

// BeginRegistration returns the options for creating a passkey that the user does not have yet.
func (s *PasskeyService) BeginRegistration(ctx context.Context, user account.User, clientIP string) (*protocol.CredentialCreation, error) {
	if err := s.admitCeremony(ctx, clientIP); err != nil {
		return nil, err
	}
	passkeys, err := s.ListPasskeys(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	if len(passkeys) >= maxPasskeyCount {
		return nil, apperror.New(apperror.ValueOutOfRange, "the account has %d passkeys, and the limit is %d", len(passkeys), maxPasskeyCount)
	}
	exclusions := make([]protocol.CredentialDescriptor, len(passkeys))
	for index, passkey := range passkeys {
		exclusions[index] = passkey.Credential.Descriptor()
	}
	options, sessionData, err := s.relyingParty.BeginRegistration(passkeyUser{user: user}, webauthn.WithExclusions(exclusions))
	if err != nil {
		return nil, fmt.Errorf("begin a passkey registration: %w", err)
	}
	return options, s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, user.ID); err != nil {
			return err
		}
		return s.storeChallenge(tx, &user.ID, *sessionData)
	})
}

// FinishRegistration verifies the authenticator's response and stores the passkey.
func (s *PasskeyService) FinishRegistration(ctx context.Context, user account.User, credentialJSON []byte) (Passkey, error) {
	response, err := protocol.ParseCredentialCreationResponseBytes(credentialJSON)
	if err != nil {
		return Passkey{}, newPasskeyError(err)
	}
	sessionData, err := s.consumeChallenge(ctx, &user.ID, response.Response.CollectedClientData.Challenge)
	if err != nil {
		return Passkey{}, err
	}
	credential, err := s.relyingParty.CreateCredential(passkeyUser{user: user}, sessionData, response)
	if err != nil {
		return Passkey{}, newPasskeyError(err)
	}

	passkey := Passkey{ID: database.NewID(), UserID: user.ID, CredentialID: credential.ID, Credential: *credential, CreatedAt: s.clock.Now()}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, user.ID); err != nil {
			return err
		}
		return tx.Create(&passkey).Error
	})
	if database.IsUniqueViolation(err, "passkeys_credential_id_key") {
		return Passkey{}, newPasskeyError("the credential is already registered")
	}
	return passkey, err
}

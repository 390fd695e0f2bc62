package auth

import (
	"encoding/base64"
	"fmt"
	"net"
	"net/url"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"jaeda/internal/account"
	"jaeda/internal/config"
)

// newRelyingParty configures WebAuthn for PUBLIC_URL's host. An IP address
// cannot be a relying party, so it leaves RPID empty and passkeys off.
func newRelyingParty(cfg config.Config) (*webauthn.WebAuthn, error) {
	publicURL, err := url.Parse(cfg.PublicURL)
	if err != nil {
		return nil, err
	}
	timeout := webauthn.TimeoutConfig{Timeout: challengeLifetime, TimeoutUVD: challengeLifetime}
	settings := &webauthn.Config{
		RPDisplayName: "Jaeda",
		// iOS reports https://<relying party id>, whatever PUBLIC_URL's port is.
		RPOrigins: append([]string{publicURL.Scheme + "://" + publicURL.Host, "https://" + publicURL.Hostname()}, cfg.Passkeys.Origins...),
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			RequireResidentKey: protocol.ResidentKeyRequired(),
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			UserVerification:   protocol.VerificationRequired,
		},
		AttestationPreference: protocol.PreferNoAttestation,
		// Password managers return extension outputs, such as credProps, that were not requested.
		ExtensionsUnsolicitedOutputPolicy: protocol.UnsolicitedOutputPolicyIgnore,
		Timeouts:                          webauthn.TimeoutsConfig{Login: timeout, Registration: timeout},
	}
	if net.ParseIP(publicURL.Hostname()) == nil {
		settings.RPID = publicURL.Hostname()
	}
	for _, fingerprint := range cfg.Passkeys.AndroidFingerprints {
		settings.RPOpaqueOrigins = append(settings.RPOpaqueOrigins, "android:apk-key-hash:"+base64.RawURLEncoding.EncodeToString(fingerprint[:]))
	}
	relyingParty, err := webauthn.New(settings)
	if err != nil {
		return nil, fmt.Errorf("configure passkeys for PUBLIC_URL %q: %w", cfg.PublicURL, err)
	}
	return relyingParty, nil
}

// passkeyUser adapts a user to webauthn.User.
type passkeyUser struct {
	user        account.User
	credentials []webauthn.Credential
}

func (u passkeyUser) WebAuthnID() []byte                         { return u.user.ID[:] }
func (u passkeyUser) WebAuthnName() string                       { return u.user.Email }
func (u passkeyUser) WebAuthnDisplayName() string                { return u.user.Email }
func (u passkeyUser) WebAuthnCredentials() []webauthn.Credential { return u.credentials }

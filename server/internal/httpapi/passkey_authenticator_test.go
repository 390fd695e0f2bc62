package httpapi_test

import (
	"crypto/ed25519"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"encoding/json"
	"slices"
	"testing"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/protocol/webauthncbor"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apitest"
	"jaeda/internal/httpapi"
)

var encodeBase64URL = base64.RawURLEncoding.EncodeToString

// softwareAuthenticator holds one Ed25519 credential and answers WebAuthn ceremonies with it.
type softwareAuthenticator struct {
	t              *testing.T
	origin         string
	flags          protocol.AuthenticatorFlags
	signatureCount uint32
	credentialID   []byte
	privateKey     ed25519.PrivateKey
	userHandle     string
}

func newSoftwareAuthenticator(t *testing.T, origin string) *softwareAuthenticator {
	_, privateKey, err := ed25519.GenerateKey(nil)
	require.NoError(t, err)
	return &softwareAuthenticator{
		t:            t,
		origin:       origin,
		flags:        protocol.FlagUserPresent | protocol.FlagUserVerified | protocol.FlagBackupEligible | protocol.FlagBackupState,
		credentialID: []byte(rand.Text()),
		privateKey:   privateKey,
	}
}

func (a *softwareAuthenticator) createCredential(options httpapi.PasskeyOptions) apitest.JSON {
	a.userHandle = options.PublicKey["user"].(map[string]any)["id"].(string)
	// COSE key: type OKP, algorithm EdDSA, curve Ed25519.
	publicKey, err := webauthncbor.Marshal(map[int]any{1: 1, 3: -8, -1: 6, -2: []byte(a.privateKey.Public().(ed25519.PublicKey))})
	require.NoError(a.t, err)
	aaguid := make([]byte, 16)
	authenticatorData := slices.Concat(
		a.buildAuthenticatorData(options.PublicKey["rp"].(map[string]any)["id"].(string), protocol.FlagAttestedCredentialData),
		aaguid, binary.BigEndian.AppendUint16(nil, uint16(len(a.credentialID))), a.credentialID, publicKey)
	attestation, err := webauthncbor.Marshal(map[string]any{"fmt": "none", "attStmt": map[string]any{}, "authData": authenticatorData})
	require.NoError(a.t, err)

	credential := a.wrapResponse(apitest.JSON{
		"clientDataJSON":    encodeBase64URL(a.buildClientData("webauthn.create", options)),
		"attestationObject": encodeBase64URL(attestation),
	})
	credential["clientExtensionResults"] = apitest.JSON{"credProps": apitest.JSON{"rk": true}}
	return credential
}

func (a *softwareAuthenticator) createAssertion(options httpapi.PasskeyOptions) apitest.JSON {
	clientData := a.buildClientData("webauthn.get", options)
	clientDataHash := sha256.Sum256(clientData)
	authenticatorData := a.buildAuthenticatorData(options.PublicKey["rpId"].(string), 0)
	return a.wrapResponse(apitest.JSON{
		"clientDataJSON":    encodeBase64URL(clientData),
		"authenticatorData": encodeBase64URL(authenticatorData),
		"signature":         encodeBase64URL(ed25519.Sign(a.privateKey, slices.Concat(authenticatorData, clientDataHash[:]))),
		"userHandle":        a.userHandle,
	})
}

func (a *softwareAuthenticator) buildClientData(ceremonyType string, options httpapi.PasskeyOptions) []byte {
	clientData, err := json.Marshal(apitest.JSON{"type": ceremonyType, "challenge": options.PublicKey["challenge"], "origin": a.origin})
	require.NoError(a.t, err)
	return clientData
}

func (a *softwareAuthenticator) buildAuthenticatorData(relyingPartyID string, extraFlags protocol.AuthenticatorFlags) []byte {
	relyingPartyHash := sha256.Sum256([]byte(relyingPartyID))
	return binary.BigEndian.AppendUint32(append(relyingPartyHash[:], byte(a.flags|extraFlags)), a.signatureCount)
}

func (a *softwareAuthenticator) wrapResponse(response apitest.JSON) apitest.JSON {
	id := encodeBase64URL(a.credentialID)
	return apitest.JSON{"id": id, "rawId": id, "type": "public-key", "response": response}
}

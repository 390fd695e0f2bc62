package secret_test

import (
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jaeda/internal/apperror"
	"jaeda/internal/clock/clocktest"
	"jaeda/internal/secret"
)

var testKey = secret.DeriveKey("0123456789abcdef0123456789abcdef", "test")

func TestKeyDependsOnSecretAndPurpose(t *testing.T) {
	assert.NotEqual(t, testKey, secret.DeriveKey("0123456789abcdef0123456789abcdef", "other"))
	assert.NotEqual(t, testKey, secret.DeriveKey("fedcba9876543210fedcba9876543210", "test"))
}

func TestMACDependsOnWherePartsAreSplit(t *testing.T) {
	assert.NotEqual(t, testKey.ComputeMAC("ab", "c"), testKey.ComputeMAC("a", "bc"))
}

func TestGeneratedDigitsUseZeroToNine(t *testing.T) {
	digits := secret.GenerateDigits(1000)

	assert.Regexp(t, `^\d{1000}$`, digits)
	for digit := range 10 {
		assert.Contains(t, digits, strconv.Itoa(digit))
	}
}

func TestSignedURLIsValidOnlyForItsPathAndLifetime(t *testing.T) {
	clock := clocktest.New(time.Unix(1_800_000_000, 0))
	signer := secret.NewURLSigner("https://jaeda.example.com", testKey, clock)
	signedURL, _ := signer.SignURL("/files/1", 5*time.Minute)
	parsed, err := url.Parse(signedURL)
	require.NoError(t, err)
	signature := parsed.Query().Get("signature")
	require.Equal(t, "https://jaeda.example.com/files/1?expires=1800000300&signature="+signature, signedURL)

	clock.Advance(299 * time.Second)
	require.NoError(t, signer.VerifySignature("/files/1", 1_800_000_300, signature))
	assert.Equal(t, apperror.NotFound, apperror.GetCode(signer.VerifySignature("/files/2", 1_800_000_300, signature)))
	assert.Equal(t, apperror.NotFound, apperror.GetCode(signer.VerifySignature("/files/1", 1_800_000_301, signature)))
	clock.Advance(time.Second)
	assert.Equal(t, apperror.NotFound, apperror.GetCode(signer.VerifySignature("/files/1", 1_800_000_300, signature)))
}

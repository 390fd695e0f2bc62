package config

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"strings"
)

// CertificateFingerprint is the SHA-256 digest of an Android signing certificate.
type CertificateFingerprint [sha256.Size]byte

// UnmarshalText parses the colon-separated hexadecimal form that keytool prints.
func (f *CertificateFingerprint) UnmarshalText(text []byte) error {
	digest, err := hex.DecodeString(strings.ReplaceAll(string(text), ":", ""))
	if err != nil || len(digest) != len(f) {
		return fmt.Errorf("ANDROID_CERTIFICATE_FINGERPRINTS must hold SHA-256 digests in hexadecimal, got %q", text)
	}
	copy(f[:], digest)
	return nil
}

// String returns the colon-separated upper-case form that assetlinks.json requires.
func (f CertificateFingerprint) String() string {
	return strings.ReplaceAll(fmt.Sprintf("% X", f[:]), " ", ":")
}

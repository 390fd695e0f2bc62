// Package secret derives keys from SECRET_KEY and signs values with them.
package secret

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/binary"
)

// Key is a 256-bit key with a single purpose.
type Key []byte

// DeriveKey returns the key for purpose. Keys of different purposes are independent.
func DeriveKey(secretKey, purpose string) Key {
	return Key(secretKey).ComputeMAC("jaeda", purpose)
}

// ComputeMAC returns the HMAC-SHA256 of parts. Each part is prefixed with its
// length, so ("ab", "c") and ("a", "bc") differ.
func (k Key) ComputeMAC(parts ...string) []byte {
	mac := hmac.New(sha256.New, k)
	for _, part := range parts {
		mac.Write(binary.BigEndian.AppendUint64(nil, uint64(len(part))))
		mac.Write([]byte(part))
	}
	return mac.Sum(nil)
}

// GenerateDigits returns digitCount uniformly random decimal digits.
func GenerateDigits(digitCount int) string {
	digits := make([]byte, 0, digitCount)
	var random [1]byte
	for len(digits) < digitCount {
		rand.Read(random[:])
		// The values from 250 up would favour the digits 0 to 5.
		if random[0] < 250 {
			digits = append(digits, '0'+random[0]%10)
		}
	}
	return string(digits)
}

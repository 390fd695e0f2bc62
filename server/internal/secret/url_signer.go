package secret

import (
	"crypto/hmac"
	"encoding/hex"
	"fmt"
	"strconv"
	"time"

	"jaeda/internal/apperror"
	"jaeda/internal/clock"
)

// URLSigner issues and verifies URLs that grant access to one path for a limited time.
type URLSigner struct {
	publicURL string
	key       Key
	clock     clock.Clock
}

// NewURLSigner returns a URLSigner for paths under publicURL.
func NewURLSigner(publicURL string, key Key, clock clock.Clock) *URLSigner {
	return &URLSigner{publicURL: publicURL, key: key, clock: clock}
}

// SignURL returns the absolute URL of path with `expires` and `signature` query parameters.
func (s *URLSigner) SignURL(path string, lifetime time.Duration) (url string, expiresAt time.Time) {
	expiresAt = s.clock.Now().Add(lifetime).Truncate(time.Second)
	expires := expiresAt.Unix()
	return fmt.Sprintf("%s%s?expires=%d&signature=%s", s.publicURL, path, expires, s.computeSignature(path, expires)), expiresAt
}

// VerifySignature returns not_found unless SignURL issued these parameters for path and they are unexpired.
func (s *URLSigner) VerifySignature(path string, expires int64, signature string) error {
	isAuthentic := hmac.Equal([]byte(signature), []byte(s.computeSignature(path, expires)))
	if !isAuthentic || s.clock.Now().Unix() >= expires {
		return apperror.New(apperror.NotFound, "the signature for %s is invalid or expired", path)
	}
	return nil
}

func (s *URLSigner) computeSignature(path string, expires int64) string {
	return hex.EncodeToString(s.key.ComputeMAC(path, strconv.FormatInt(expires, 10)))
}

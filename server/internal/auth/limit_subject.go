package auth

import (
	"encoding/hex"
	"net/netip"

	"jaeda/internal/secret"
)

const ipv6SubscriberPrefixBits = 64

// groupClientIP returns the part of an address that identifies one client. An
// IPv6 subscriber can use any address of a /64, so those share their limits.
func groupClientIP(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
}

// hashLimitSubject keeps email and IP addresses out of the rate limit counters.
func hashLimitSubject(key secret.Key, parts ...string) string {
	return hex.EncodeToString(key.ComputeMAC(parts...))
}

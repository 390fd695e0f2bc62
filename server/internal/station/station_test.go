package station_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"jaeda/internal/station"
)

func TestNormalizeText(t *testing.T) {
	expectedTexts := map[string]string{
		" City\u00a0 Hall\n2F ": "City Hall 2F",
		"\u1112\u1161\u11ab":    "한",
		"\ufeffCity\u200b Hall": "City Hall",
		"Gym 🏃\u200d\u2640 8 ㎡": "Gym 🏃\u200d\u2640 8 ㎡",
	}
	for text, expected := range expectedTexts {
		assert.Equal(t, expected, station.NormalizeText(text))
	}
}

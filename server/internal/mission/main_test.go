package mission

import (
	"flag"
	"testing"
)

// TestMain makes the property tests reproducible. -rapid.seed=0 draws a new seed on each run.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	m.Run()
}

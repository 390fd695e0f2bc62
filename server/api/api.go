// Package api embeds the API contract.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var contractYAML []byte

// GetContract returns the parsed openapi.yaml, which callers must not modify.
var GetContract = sync.OnceValue(func() *openapi3.T {
	contract, err := openapi3.NewLoader().LoadFromData(contractYAML)
	if err != nil {
		panic(fmt.Errorf("parse openapi.yaml: %w", err))
	}
	return contract
})

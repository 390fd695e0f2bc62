package httpapi_test

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"jaeda/api"
)

// contractRoute is one operation of the contract, with its path parameters filled in.
type contractRoute struct {
	method    string
	path      string
	operation *openapi3.Operation
}

func (r contractRoute) String() string {
	return r.method + " " + r.path
}

func (r contractRoute) takesBearerToken() bool {
	return r.operation.Security == nil
}

func listContractRoutes() []contractRoute {
	fillParameters := strings.NewReplacer("{id}", "00000000-0000-4000-8000-000000000000", "{type}", "weight", "{format}", "csv", "{token}", "unknown")
	var routes []contractRoute
	for path, pathItem := range api.GetContract().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes = append(routes, contractRoute{method: method, path: fillParameters.Replace(path), operation: operation})
		}
	}
	return routes
}

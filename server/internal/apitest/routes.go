package apitest

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"jaeda/api"
)

// Route is one operation of the contract, with its path parameters filled in.
type Route struct {
	Method    string
	Path      string
	Operation *openapi3.Operation
}

func (r Route) String() string {
	return r.Method + " " + r.Path
}

// TakesBearerToken reports whether the route needs a signed-in user.
func (r Route) TakesBearerToken() bool {
	return r.Operation.Security == nil
}

// ListRoutes returns every operation of the contract.
func ListRoutes() []Route {
	fillParameters := strings.NewReplacer("{id}", "00000000-0000-4000-8000-000000000000", "{type}", "weight", "{format}", "csv", "{token}", "unknown")
	var routes []Route
	for path, pathItem := range api.GetContract().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes = append(routes, Route{Method: method, Path: fillParameters.Replace(path), Operation: operation})
		}
	}
	return routes
}

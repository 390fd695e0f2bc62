package httpapi

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
)

const operationKey = "operation"

// accessLevel is what an operation requires of its caller.
type accessLevel int

// From accessSignedIn on, each level includes the one before it.
const (
	accessPublic accessLevel = iota
	accessStation
	accessSignedIn
	accessConsented
	accessMember
	accessOperator
)

// operation is what the middleware needs to know about one operation of the contract.
type operation struct {
	id               string
	route            *routers.Route
	access           accessLevel
	acceptsMultipart bool
	isRevalidatable  bool
}

var unmatchedOperation = &operation{id: "unmatched"}

// operationIndex is keyed by method and Gin path, such as "GET /devices/:id".
type operationIndex map[string]*operation

func indexOperations(contract *openapi3.T) (operationIndex, error) {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	index := operationIndex{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			access, err := readAccessLevel(definition)
			if err != nil {
				return nil, err
			}
			index[method+" "+toGinPath.Replace(path)] = &operation{
				id:               definition.OperationID,
				route:            &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				access:           access,
				acceptsMultipart: definition.RequestBody != nil && definition.RequestBody.Value.Content[gin.MIMEMultipartPOSTForm] != nil,
				isRevalidatable:  definition.Responses.Status(http.StatusNotModified) != nil,
			}
		}
	}
	return index, nil
}

func readAccessLevel(definition *openapi3.Operation) (accessLevel, error) {
	if security := definition.Security; security != nil {
		if len(*security) == 0 {
			return accessPublic, nil
		}
		if _, ok := (*security)[0]["stationKey"]; ok {
			return accessStation, nil
		}
	}
	switch value := definition.Extensions["x-access"]; value {
	case "signedIn":
		return accessSignedIn, nil
	case "consented":
		return accessConsented, nil
	case nil:
		return accessMember, nil
	case "operator":
		return accessOperator, nil
	default:
		return 0, fmt.Errorf("operation %s has unknown x-access %v", definition.OperationID, value)
	}
}

func (index operationIndex) resolveOperation(c *gin.Context) {
	matched, ok := index[c.Request.Method+" "+c.FullPath()]
	if !ok {
		matched = unmatchedOperation
	}
	c.Set(operationKey, matched)
}

func getOperation(c *gin.Context) *operation {
	return c.MustGet(operationKey).(*operation)
}

// Package httpapi serves api/openapi.yaml. Its handlers only translate between
// HTTP and the domain packages.
package httpapi

//go:generate go tool oapi-codegen -config ../../api/oapi-codegen.yaml ../../api/openapi.yaml

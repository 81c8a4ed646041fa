// Package api holds the types and the Gin bindings generated from openapi.yaml.
package api

//go:generate go tool oapi-codegen -config codegen.yaml ../../openapi.yaml

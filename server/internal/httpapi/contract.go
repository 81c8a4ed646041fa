// Package httpapi turns the generated handlers into a router that enforces openapi.yaml.
package httpapi

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"jalon.app/server"
)

// Values of x-access. Any other value names the one role that may call the operation.
const (
	accessPublic   = "public"
	accessOptional = "optional"
	accessUser     = "user"
)

// Contract is the parsed API description.
type Contract struct {
	Document   *openapi3.T
	operations map[string]*operation
}

type operation struct {
	route  *routers.Route
	access string
	// uploadLimit is the largest file in bytes, or 0 for an operation without an upload.
	uploadLimit int64
	// isDownload is set by x-download, for a response that may take minutes to transfer.
	isDownload bool
}

// LoadContract parses and validates the embedded openapi.yaml.
func LoadContract() (*Contract, error) {
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	if err := document.Validate(loader.Context); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]*operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, description := range pathItem.Operations() {
			access, _ := description.Extensions["x-access"].(string)
			uploadLimit, _ := description.Extensions["x-upload-limit"].(float64)
			isDownload, _ := description.Extensions["x-download"].(bool)
			// authorize checks the token; given a security requirement, the validator would buffer uploads.
			withoutSecurity := *description
			withoutSecurity.Security = &openapi3.SecurityRequirements{}
			operations[method+" "+toGinPath.Replace(path)] = &operation{
				route:       &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: &withoutSecurity},
				access:      access,
				uploadLimit: int64(uploadLimit),
				isDownload:  isDownload,
			}
		}
	}
	return &Contract{Document: document, operations: operations}, nil
}

// isTransactional reports whether the operation runs in one transaction and honours Idempotency-Key.
// Sign-in must keep its failure counters, and an upload must not hold a connection while it is read.
func (o *operation) isTransactional() bool {
	return o.route.Method != http.MethodGet && o.access != accessPublic && o.access != accessOptional &&
		o.uploadLimit == 0 && !strings.HasPrefix(o.route.Path, "/auth/")
}

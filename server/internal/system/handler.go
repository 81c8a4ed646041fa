// Package system serves the health routes and the API description.
package system

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/problem"
)

var errDatabaseUnavailable = problem.New(http.StatusServiceUnavailable, "databaseUnavailable", "PostgreSQL does not answer")

// Handler serves /healthz, /readyz and /openapi.json.
type Handler struct {
	DB       *database.DB
	Document *openapi3.T
}

// GetLiveness answers as long as the process runs.
func (h *Handler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{Status: "ok"}, nil
}

// GetReadiness checks PostgreSQL only: without Redis, the store or SMTP, most routes still work.
func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.DB.With(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, errors.Join(errDatabaseUnavailable, err)
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}

// GetOpenAPIDocument returns openapi.yaml as JSON.
func (h *Handler) GetOpenAPIDocument(context.Context, api.GetOpenAPIDocumentRequestObject) (api.GetOpenAPIDocumentResponseObject, error) {
	return documentResponse{h.Document}, nil
}

type documentResponse struct {
	document *openapi3.T
}

func (r documentResponse) VisitGetOpenAPIDocumentResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(writer).Encode(r.document)
}

package editor

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/bulk"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/httpapi"
	"jalon.app/server/internal/spreadsheet"
)

func newTarget(kind api.ImportFileKind, deckID *uuid.UUID, language *api.Language) bulk.Target {
	return bulk.Target{Kind: kind, DeckID: deckID, IsFrench: language == nil || *language == api.LanguageFr}
}

// ImportFile imports or checks an uploaded file.
func (h *Handler) ImportFile(ctx context.Context, request api.ImportFileRequestObject) (api.ImportFileResponseObject, error) {
	file, err := httpapi.ReadUpload(request.Body, spreadsheet.MaxFileSize)
	if err != nil {
		return nil, err
	}
	params := request.Params
	report, err := h.Bulk.Import(ctx, bulk.Request{
		Target: newTarget(params.Kind, params.DeckID, params.Language), Content: file,
		EditorID: account.GetCaller(ctx).ID, IsDryRun: params.DryRun != nil && *params.DryRun,
	})
	return api.ImportFile200JSONResponse(report), err
}

// GetImportTemplate returns a CSV file to fill in.
func (h *Handler) GetImportTemplate(_ context.Context, request api.GetImportTemplateRequestObject) (api.GetImportTemplateResponseObject, error) {
	file := bulk.BuildTemplate(newTarget(request.Params.Kind, nil, request.Params.Language))
	return api.GetImportTemplate200TextCsvResponse{Body: bytes.NewReader(file), ContentLength: int64(len(file))}, nil
}

// ExportFile returns stored content as CSV.
func (h *Handler) ExportFile(ctx context.Context, request api.ExportFileRequestObject) (api.ExportFileResponseObject, error) {
	params := request.Params
	file, err := h.Bulk.Export(ctx, newTarget(params.Kind, params.DeckID, params.Language),
		content.ItemFilter{Query: params.Query, Exam: params.Exam, Part: params.Part, State: params.State})
	return api.ExportFile200TextCsvResponse{Body: bytes.NewReader(file), ContentLength: int64(len(file))}, err
}

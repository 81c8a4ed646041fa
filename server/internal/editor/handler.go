// Package editor serves the editor console: content forms, question lists, imports and exports.
package editor

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/bulk"
	"jalon.app/server/internal/content"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/problem"
)

// Handler serves the console. Every write goes through content.Importer.
type Handler struct {
	DB    *database.DB
	Media *media.Service
	Bulk  *bulk.Service
}

// GetEditorOverview counts the content.
func (h *Handler) GetEditorOverview(ctx context.Context, _ api.GetEditorOverviewRequestObject) (api.GetEditorOverviewResponseObject, error) {
	var overview api.EditorOverview
	err := h.DB.With(ctx).Raw(`SELECT
		count(*) FILTER (WHERE status = 'published') AS published_question_count,
		count(*) FILTER (WHERE status = 'draft' AND NOT awaits_audio) AS draft_question_count,
		count(*) FILTER (WHERE awaits_audio) AS awaiting_audio_question_count,
		(SELECT count(*) FROM subjects) AS subject_count,
		(SELECT count(*) FROM notes) AS note_count,
		(SELECT count(*) FROM cards WHERE external_id IS NOT NULL) AS card_count
		FROM questions WHERE ` + content.IsListedSQL).Scan(&overview).Error
	if err != nil {
		return nil, fmt.Errorf("count content: %w", err)
	}
	return api.GetEditorOverview200JSONResponse(overview), nil
}

func (h *Handler) getImporter() content.Importer { return content.Importer{DB: h.DB} }

func (h *Handler) getAttacher(ctx context.Context) content.Attacher {
	return content.Attacher{Media: h.Media, EditorID: account.GetCaller(ctx).ID}
}

// saveBatch converts the importer's errors to field errors of the request.
func (h *Handler) saveBatch(ctx context.Context, batch content.Batch) error {
	_, err := h.getImporter().Import(ctx, batch)
	itemErrors, isInvalid := errors.AsType[content.ValidationErrors](err)
	if !isInvalid {
		return err
	}
	fieldErrors := make([]api.FieldError, len(itemErrors))
	for index, itemError := range itemErrors {
		field := getRequestField(itemError)
		fieldErrors[index] = api.FieldError{Field: field, Code: string(itemError.Code), Detail: field + " " + itemError.Message}
	}
	return problem.NewValidationError(fieldErrors...)
}

func getRequestField(itemError content.ItemError) string {
	name, _, _ := strings.Cut(itemError.Field, ".")
	switch name {
	case "questions":
		return "prompts" + strings.TrimPrefix(itemError.Field, name)
	case "stem", "options", "explanation":
		return "prompts.0." + itemError.Field
	default:
		return itemError.Field
	}
}

func newUnknownMediaError(field string) error {
	return problem.NewFieldError(field, "unknownMedia", field+" must refer to a public /media file of the caller or of Jalon, of the right type")
}

// cleanText gives typed text the form of an imported cell, so that its export imports unchanged.
func cleanText(text string) string {
	return norm.NFC.String(strings.TrimSpace(strings.ReplaceAll(text, "\r\n", "\n")))
}

func cleanOptionalText(text *string) string {
	if text == nil {
		return ""
	}
	return cleanText(*text)
}

// loadPublic finds no private deck or card, since those have no external ID.
func loadPublic[Model any](ctx context.Context, db *database.DB, id uuid.UUID) (Model, error) {
	var row Model
	if err := db.With(ctx).Take(&row, "id = ? AND external_id IS NOT NULL", id).Error; err != nil {
		return row, fmt.Errorf("load %T %s: %w", row, id, err)
	}
	return row, nil
}

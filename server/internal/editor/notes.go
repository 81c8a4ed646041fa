package editor

import (
	"context"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/content"
)

// CreateNote appends a note or a sheet to its subject.
func (h *Handler) CreateNote(ctx context.Context, request api.CreateNoteRequestObject) (api.CreateNoteResponseObject, error) {
	externalID := content.NewExternalID()
	return api.CreateNote201JSONResponse{ID: content.DeriveID(content.KindNote, externalID)}, h.saveNote(ctx, externalID, request.Body)
}

// UpdateNote replaces a note or a sheet.
func (h *Handler) UpdateNote(ctx context.Context, request api.UpdateNoteRequestObject) (api.UpdateNoteResponseObject, error) {
	note, err := loadPublic[content.Note](ctx, h.DB, request.ID)
	if err != nil {
		return nil, err
	}
	return api.UpdateNote200JSONResponse{ID: note.ID}, h.saveNote(ctx, note.ExternalID, request.Body)
}

func (h *Handler) saveNote(ctx context.Context, externalID string, input *api.NoteInput) error {
	if isValid, err := h.getAttacher(ctx).AttachMarkdownImages(ctx, input.BodyMarkdown); err != nil {
		return err
	} else if !isValid {
		return newUnknownMediaError("bodyMarkdown")
	}
	return h.saveBatch(ctx, content.Batch{Notes: []content.NoteInput{{
		ExternalID: externalID, SubjectID: input.SubjectID, Kind: content.NoteKind(input.Kind), Title: cleanText(input.Title),
		BodyMarkdown: cleanText(input.BodyMarkdown), SheetID: input.SheetID, DeckID: input.DeckID, AuthorID: &account.GetCaller(ctx).ID,
	}}})
}

// DeleteNote deletes a note or a sheet.
func (h *Handler) DeleteNote(ctx context.Context, request api.DeleteNoteRequestObject) (api.DeleteNoteResponseObject, error) {
	return api.DeleteNote204Response{}, h.getImporter().Delete(ctx, content.KindNote, request.ID)
}

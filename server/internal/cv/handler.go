package cv

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
)

// Handler serves /cvs.
type Handler struct {
	CVs *Service
}

// ListCvs returns the caller's CVs.
func (h *Handler) ListCvs(ctx context.Context, _ api.ListCvsRequestObject) (api.ListCvsResponseObject, error) {
	cvs, err := h.CVs.List(ctx, account.GetCaller(ctx).ID)
	if err != nil {
		return nil, err
	}
	items := make([]api.Cv, len(cvs))
	for index := range cvs {
		items[index] = cvs[index].ToAPI()
	}
	return api.ListCvs200JSONResponse{Items: items}, nil
}

// GetCv returns one of the caller's CVs.
func (h *Handler) GetCv(ctx context.Context, request api.GetCvRequestObject) (api.GetCvResponseObject, error) {
	cv, err := h.CVs.load(ctx, account.GetCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetCv200JSONResponse(cv.ToAPI()), nil
}

// CreateCv stores a new CV, under the client's ID if it gives one.
func (h *Handler) CreateCv(ctx context.Context, request api.CreateCvRequestObject) (api.CreateCvResponseObject, error) {
	body := request.Body
	cv := &CV{
		ID: uuid.New(), UserID: account.GetCaller(ctx).ID, EditSessionID: body.EditSessionID,
		Title: body.Title, TemplateID: body.TemplateID, Language: body.Language, Identity: body.Identity, Sections: body.Sections,
	}
	if body.ID != nil && *body.ID != uuid.Nil {
		cv.ID = *body.ID
	}
	if err := h.CVs.create(ctx, cv, body.PhotoURL); err != nil {
		return nil, err
	}
	return api.CreateCv201JSONResponse(cv.ToAPI()), nil
}

// UpdateCv replaces a CV, unless that would overwrite an edit that the caller has not seen.
func (h *Handler) UpdateCv(ctx context.Context, request api.UpdateCvRequestObject) (api.UpdateCvResponseObject, error) {
	body := request.Body
	cv := &CV{
		ID: request.ID, UserID: account.GetCaller(ctx).ID, EditSessionID: body.EditSessionID,
		Title: body.Title, TemplateID: body.TemplateID, Language: body.Language, Identity: body.Identity, Sections: body.Sections,
	}
	if err := h.CVs.update(ctx, cv, body.PhotoURL, body.BaseVersion); err != nil {
		return nil, err
	}
	return api.UpdateCv200JSONResponse(cv.ToAPI()), nil
}

// DeleteCv deletes a CV. It also succeeds if another device already has.
func (h *Handler) DeleteCv(ctx context.Context, request api.DeleteCvRequestObject) (api.DeleteCvResponseObject, error) {
	if err := h.CVs.delete(ctx, account.GetCaller(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.DeleteCv204Response{}, nil
}

// GetCvPdf draws one of the caller's CVs.
func (h *Handler) GetCvPdf(ctx context.Context, request api.GetCvPdfRequestObject) (api.GetCvPdfResponseObject, error) {
	cv, err := h.CVs.load(ctx, account.GetCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	omit := request.Params.OmitUnsupportedCharacters
	content, err := h.CVs.render(ctx, cv, omit != nil && *omit)
	if err != nil {
		return nil, err
	}
	return api.GetCvPdf200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

package application

import (
	"bytes"
	"context"
	"fmt"

	"gorm.io/gorm"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/offer"
	"jalon.app/server/internal/pagination"
)

// Handler serves applications to students and recruiters.
type Handler struct {
	Applications *Service
}

func (h *Handler) toAPI(detail Detail) api.Application {
	return detail.toAPI(calendar.GetDate(h.Applications.Now()))
}

// CreateApplication applies to an offer.
func (h *Handler) CreateApplication(ctx context.Context, request api.CreateApplicationRequestObject) (api.CreateApplicationResponseObject, error) {
	detail, err := h.Applications.Apply(ctx, account.GetCaller(ctx).ID, *request.Body)
	return api.CreateApplication201JSONResponse(h.toAPI(detail)), err
}

// GetApplication returns an application to its author or its recruiter.
func (h *Handler) GetApplication(ctx context.Context, request api.GetApplicationRequestObject) (api.GetApplicationResponseObject, error) {
	detail, err := h.Applications.Open(ctx, account.GetCaller(ctx).ID, request.ID)
	return api.GetApplication200JSONResponse(h.toAPI(detail)), err
}

// GetApplicationPdf serves the frozen CV.
func (h *Handler) GetApplicationPdf(ctx context.Context, request api.GetApplicationPdfRequestObject) (api.GetApplicationPdfResponseObject, error) {
	detail, err := h.Applications.Open(ctx, account.GetCaller(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	content, err := h.Applications.Media.Read(ctx, detail.PDFMediaID)
	return api.GetApplicationPdf200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

// UpdateApplication records the recruiter's decision.
func (h *Handler) UpdateApplication(ctx context.Context, request api.UpdateApplicationRequestObject) (api.UpdateApplicationResponseObject, error) {
	detail, err := h.Applications.SetStatus(ctx, account.GetCaller(ctx).ID, request.ID, api.ApplicationStatus(request.Body.Status))
	return api.UpdateApplication200JSONResponse(h.toAPI(detail)), err
}

// WithdrawApplication withdraws one of the caller's applications.
func (h *Handler) WithdrawApplication(ctx context.Context, request api.WithdrawApplicationRequestObject) (api.WithdrawApplicationResponseObject, error) {
	detail, err := h.Applications.Withdraw(ctx, account.GetCaller(ctx).ID, request.ID)
	return api.WithdrawApplication200JSONResponse(h.toAPI(detail)), err
}

// ListApplications returns a page of the caller's applications.
func (h *Handler) ListApplications(ctx context.Context, request api.ListApplicationsRequestObject) (api.ListApplicationsResponseObject, error) {
	page, err := h.readPage(h.Applications.queryDetails(ctx).Where("user_id = ?", account.GetCaller(ctx).ID), request.Params.Cursor)
	return api.ListApplications200JSONResponse(page), err
}

// ListOfferApplications returns a page of the applications to one of the caller's offers.
func (h *Handler) ListOfferApplications(ctx context.Context, request api.ListOfferApplicationsRequestObject) (api.ListOfferApplicationsResponseObject, error) {
	err := h.Applications.DB.With(ctx).Select("id").Take(&offer.Offer{}, "id = ? AND recruiter_id = ?", request.ID, account.GetCaller(ctx).ID).Error
	if err != nil {
		return nil, fmt.Errorf("load own offer %s: %w", request.ID, err)
	}
	query := h.Applications.queryDetails(ctx).Where("offer_id = ?", request.ID)
	if request.Params.Status != nil {
		query = query.Where("status = ?", *request.Params.Status)
	}
	page, err := h.readPage(query, request.Params.Cursor)
	return api.ListOfferApplications200JSONResponse(page), err
}

func (h *Handler) readPage(query *gorm.DB, encodedCursor *string) (api.ApplicationPage, error) {
	cursor, err := pagination.DecodeCursor(encodedCursor)
	if err != nil {
		return api.ApplicationPage{}, err
	}
	var details []Detail
	if err := query.Scopes(pagination.OrderNewestFirst(cursor, "applications.created_at", "applications.id")).Find(&details).Error; err != nil {
		return api.ApplicationPage{}, fmt.Errorf("list applications: %w", err)
	}
	details, nextCursor := pagination.CutPage(details, func(last Detail) pagination.Cursor {
		return pagination.Cursor{Time: last.CreatedAt, ID: last.ID}
	})
	return api.ApplicationPage{Items: pagination.MapItems(details, h.toAPI), NextCursor: nextCursor}, nil
}

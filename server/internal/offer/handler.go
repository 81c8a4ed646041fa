package offer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
)

// Handler serves offers, cities and saved searches.
type Handler struct {
	Offers *Service
	// ListSkills returns the skills in a user's CVs.
	ListSkills func(ctx context.Context, userID uuid.UUID) ([]string, error)
}

func newFilter(query, city *string, contractType *api.ContractType) Filter {
	return Filter{Query: collapseSpaces(getValue(query)), City: collapseSpaces(getValue(city)), ContractType: getValue(contractType)}
}

// SearchOffers returns a page of published offers.
func (h *Handler) SearchOffers(ctx context.Context, request api.SearchOffersRequestObject) (api.SearchOffersResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	filter := newFilter(request.Params.Query, request.Params.City, request.Params.ContractType)
	page, err := h.Offers.Search(ctx, account.GetCaller(ctx).ID, filter, cursor)
	return api.SearchOffers200JSONResponse(page), err
}

// CreateOffer submits an offer to the editors.
func (h *Handler) CreateOffer(ctx context.Context, request api.CreateOfferRequestObject) (api.CreateOfferResponseObject, error) {
	created, err := h.Offers.Create(ctx, account.GetCaller(ctx), *request.Body)
	return api.CreateOffer201JSONResponse(created.toAPI(h.Offers.getToday())), err
}

// UpdateOffer replaces one of the caller's offers.
func (h *Handler) UpdateOffer(ctx context.Context, request api.UpdateOfferRequestObject) (api.UpdateOfferResponseObject, error) {
	updated, err := h.Offers.Update(ctx, account.GetCaller(ctx).ID, request.ID, *request.Body)
	return api.UpdateOffer200JSONResponse(updated.toAPI(h.Offers.getToday())), err
}

// CloseOffer closes one of the caller's offers.
func (h *Handler) CloseOffer(ctx context.Context, request api.CloseOfferRequestObject) (api.CloseOfferResponseObject, error) {
	return api.CloseOffer204Response{}, h.Offers.Close(ctx, account.GetCaller(ctx).ID, request.ID)
}

type ownOfferRow struct {
	Offer
	ApplicationCount, NewApplicationCount int
}

// ListOwnOffers returns a page of the caller's offers, with their application counts.
func (h *Handler) ListOwnOffers(ctx context.Context, request api.ListOwnOffersRequestObject) (api.ListOwnOffersResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var rows []ownOfferRow
	err = h.Offers.DB.With(ctx).Table("offers").
		Select("id, title, company_name, city, contract_type, state, rejection_reason, expires_on, created_at, counts.*").
		Joins(`CROSS JOIN LATERAL (
			SELECT count(*) AS application_count, count(*) FILTER (WHERE status = 'sent') AS new_application_count
			FROM applications WHERE offer_id = offers.id AND user_id NOT IN (SELECT id FROM users WHERE deletion_requested_at IS NOT NULL)
		) AS counts`).
		Where("recruiter_id = ?", account.GetCaller(ctx).ID).
		Scopes(pagination.OrderNewestFirst(cursor, "created_at", "id")).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list own offers: %w", err)
	}
	rows, nextCursor := pagination.CutPage(rows, func(last ownOfferRow) pagination.Cursor {
		return pagination.Cursor{Time: last.CreatedAt, ID: last.ID}
	})
	today := h.Offers.getToday()
	return api.ListOwnOffers200JSONResponse{NextCursor: nextCursor, Items: pagination.MapItems(rows, func(row ownOfferRow) api.OwnOffer {
		return api.OwnOffer{
			ID: row.ID, Title: row.Title, CompanyName: row.CompanyName, City: row.City, ContractType: row.ContractType,
			State: row.GetState(today), RejectionReason: row.RejectionReason, ExpiresOn: types.Date{Time: row.ExpiresOn},
			CreatedAt: row.CreatedAt, ApplicationCount: row.ApplicationCount, NewApplicationCount: row.NewApplicationCount,
		}
	})}, nil
}

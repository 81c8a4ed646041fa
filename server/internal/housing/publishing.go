package housing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/pagination"
)

// ListOwnHousingListings returns a page of the caller's listings.
func (h *Handler) ListOwnHousingListings(ctx context.Context, request api.ListOwnHousingListingsRequestObject) (api.ListOwnHousingListingsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	var listings []Listing
	err = h.selectListings(ctx).Where("publisher_id = ?", account.GetCaller(ctx).ID).
		Scopes(pagination.OrderNewestFirst(cursor, "created_at", "id")).Find(&listings).Error
	if err != nil {
		return nil, fmt.Errorf("list own listings: %w", err)
	}
	listings, nextCursor := pagination.CutPage(listings, func(last Listing) pagination.Cursor {
		return pagination.Cursor{Time: last.CreatedAt, ID: last.ID}
	})
	return api.ListOwnHousingListings200JSONResponse{Items: pagination.MapItems(listings, Listing.toAPI), NextCursor: nextCursor}, nil
}

// CreateHousingListing stores a pending listing.
func (h *Handler) CreateHousingListing(ctx context.Context, request api.CreateHousingListingRequestObject) (api.CreateHousingListingResponseObject, error) {
	caller := account.GetCaller(ctx)
	listing := Listing{ID: database.NewID(), PublisherID: caller.ID, PublisherName: caller.DisplayName, CreatedAt: h.Now()}
	if err := h.submitListing(ctx, &listing, request.Body); err != nil {
		return nil, err
	}
	return api.CreateHousingListing201JSONResponse(listing.toAPI()), nil
}

// UpdateHousingListing replaces a listing's details and returns it to pending, whatever its state.
func (h *Handler) UpdateHousingListing(ctx context.Context, request api.UpdateHousingListingRequestObject) (api.UpdateHousingListingResponseObject, error) {
	listing, err := h.lockOwnListing(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if err := h.submitListing(ctx, &listing, request.Body); err != nil {
		return nil, err
	}
	return api.UpdateHousingListing200JSONResponse(listing.toAPI()), nil
}

// CloseHousingListing takes a listing out of search and out of the moderation queue.
func (h *Handler) CloseHousingListing(ctx context.Context, request api.CloseHousingListingRequestObject) (api.CloseHousingListingResponseObject, error) {
	listing, err := h.lockOwnListing(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	listing.State, listing.RejectionReason = api.HousingStateClosed, ""
	if err := h.saveListing(ctx, &listing); err != nil {
		return nil, err
	}
	return api.CloseHousingListing200JSONResponse(listing.toAPI()), h.ModerationQueue.Remove(ctx, api.ModerationTargetTypeHousing, listing.ID)
}

// CloseAllOf is the account.ClosureHook that closes a user's listings.
func (h *Handler) CloseAllOf(ctx context.Context, publisherID uuid.UUID) error {
	var ids []uuid.UUID
	err := h.DB.With(ctx).Raw("UPDATE housing_listings SET state = 'closed' WHERE publisher_id = ? RETURNING id", publisherID).Scan(&ids).Error
	if err != nil {
		return fmt.Errorf("close listings of user %s: %w", publisherID, err)
	}
	return h.ModerationQueue.Remove(ctx, api.ModerationTargetTypeHousing, ids...)
}

func (h *Handler) submitListing(ctx context.Context, listing *Listing, input *api.HousingListingInput) error {
	details, err := parseDetails(input)
	if err != nil {
		return err
	}
	if err := h.Media.CheckOwnImages(ctx, "photoUrls", listing.PublisherID, api.MediaVisibilityPublic, details.PhotoURLs...); err != nil {
		return err
	}
	previousPhotoIDs := media.ParseURLs(listing.PhotoURLs)
	listing.Details, listing.State, listing.RejectionReason = details, api.HousingStatePending, ""
	if err := h.saveListing(ctx, listing); err != nil {
		return err
	}
	if err := media.DeleteUnusedImages(ctx, h.DB, previousPhotoIDs); err != nil {
		return err
	}
	return h.ModerationQueue.Add(ctx, api.ModerationTargetTypeHousing, listing.ID, moderation.CausePending)
}

func (h *Handler) lockOwnListing(ctx context.Context, id uuid.UUID) (Listing, error) {
	return takeListing(h.selectListings(ctx).Clauses(rowLock).Where("publisher_id = ?", account.GetCaller(ctx).ID), id)
}

var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

func (h *Handler) saveListing(ctx context.Context, listing *Listing) error {
	if err := h.DB.With(ctx).Save(listing).Error; err != nil {
		return fmt.Errorf("save listing %s: %w", listing.ID, err)
	}
	h.Events.PublishToUser(ctx, listing.PublisherID, topic)
	return nil
}

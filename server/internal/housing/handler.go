package housing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/media"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/realtime"
)

// topic is the query key under which the app keeps every listing.
const topic = "housing"

// hasActivePublisher is a condition on housing_listings. A closed account's listings are closed instead.
const hasActivePublisher = "publisher_id NOT IN (SELECT id FROM users WHERE suspended_at IS NOT NULL)"

// Handler serves /housing-listings.
type Handler struct {
	DB              *database.DB
	Now             calendar.Clock
	Events          *realtime.Hub
	Media           *media.Service
	ModerationQueue *moderation.Queue
}

// GetHousingListing returns a published listing, or one in any state to its publisher and to editors.
func (h *Handler) GetHousingListing(ctx context.Context, request api.GetHousingListingRequestObject) (api.GetHousingListingResponseObject, error) {
	caller := account.GetCaller(ctx)
	query := h.selectListings(ctx)
	if caller.Role != api.RoleEditor {
		query = query.Where("publisher_id = ? OR (state = 'published' AND "+hasActivePublisher+")", caller.ID)
	}
	listing, err := takeListing(query, request.ID)
	return api.GetHousingListing200JSONResponse(listing.toAPI()), err
}

func (h *Handler) selectListings(ctx context.Context) *gorm.DB {
	return h.DB.With(ctx).Model(&Listing{}).
		Select("*, (SELECT display_name FROM users WHERE users.id = publisher_id) AS publisher_name")
}

func takeListing(query *gorm.DB, id uuid.UUID) (Listing, error) {
	var listing Listing
	if err := query.Take(&listing, "id = ?", id).Error; err != nil {
		return Listing{}, fmt.Errorf("load listing %s: %w", id, err)
	}
	return listing, nil
}

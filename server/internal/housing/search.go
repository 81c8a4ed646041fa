package housing

import (
	"context"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/pagination"
)

// countCap is the count that stands for "more than 1,000".
const countCap = 1001

// SearchHousingListings returns a page of the published listings that match, newest first.
//
// Fewer than countCap matches are all read from an index on the rent, then sorted. More are frequent enough
// to be found early in an index on the date. Neither plan reads every listing.
func (h *Handler) SearchHousingListings(ctx context.Context, request api.SearchHousingListingsRequestObject) (api.SearchHousingListingsResponseObject, error) {
	cursor, err := pagination.DecodeCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	cheapestMatches := h.selectMatches(ctx, request.Params).Order("rent_euros").Limit(countCap)
	var matchCount int64
	if err := h.DB.With(ctx).Table("(?) AS matches", cheapestMatches).Count(&matchCount).Error; err != nil {
		return nil, fmt.Errorf("count listings: %w", err)
	}
	matches := h.selectMatches(ctx, request.Params)
	if matchCount < countCap {
		matches = cheapestMatches
	}
	pageIDs := h.DB.With(ctx).Table("(?) AS matches", matches).Select("id").Scopes(pagination.OrderNewestFirst(cursor, "published_at", "id"))
	var listings []Listing
	if err := h.selectListings(ctx).Where("id = ANY (ARRAY(?))", pageIDs).Order("published_at DESC, id DESC").Find(&listings).Error; err != nil {
		return nil, fmt.Errorf("search listings: %w", err)
	}
	listings, nextCursor := pagination.CutPage(listings, func(last Listing) pagination.Cursor {
		return pagination.Cursor{Time: *last.PublishedAt, ID: last.ID}
	})
	return api.SearchHousingListings200JSONResponse{
		Items: pagination.MapItems(listings, Listing.toAPI), NextCursor: nextCursor, TotalCount: int(matchCount),
	}, nil
}

func (h *Handler) selectMatches(ctx context.Context, filter api.SearchHousingListingsParams) *gorm.DB {
	query := h.DB.With(ctx).Model(&Listing{}).Select("id, published_at").
		Where("state = 'published' AND "+hasActivePublisher).
		Where("publisher_id NOT IN (SELECT blocked_id FROM user_blocks WHERE blocker_id = ?)", account.GetCaller(ctx).ID)
	if city := strings.TrimSpace(getValue(filter.City)); city != "" {
		// The subquery normalizes the city once instead of once per row.
		query = query.Where("city_key = (SELECT city_key(?))", city)
	}
	if filter.MaxRent != nil {
		query = query.Where("rent_euros <= ?", *filter.MaxRent)
	}
	return query
}

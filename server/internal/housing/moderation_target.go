package housing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/pagination"
)

// ModerationTarget lets users report listings and editors decide on them.
type ModerationTarget struct{ Listings *Handler }

// LoadItems implements moderation.Target.
func (t ModerationTarget) LoadItems(ctx context.Context, ids []uuid.UUID) ([]moderation.Item, error) {
	var listings []Listing
	if err := t.Listings.selectListings(ctx).Find(&listings, "id IN ?", ids).Error; err != nil {
		return nil, fmt.Errorf("load %d listings: %w", len(ids), err)
	}
	return pagination.MapItems(listings, func(listing Listing) moderation.Item {
		return moderation.Item{
			ID: listing.ID, AuthorID: &listing.PublisherID, Title: listing.Title, Body: listing.Description,
			Context:   fmt.Sprintf("%s · %d m² · %d €", listing.City, listing.SurfaceM2, listing.RentEuros),
			ImageURLs: listing.PhotoURLs, CreatedAt: listing.CreatedAt,
		}
	}), nil
}

// CheckReportable accepts a published listing.
func (t ModerationTarget) CheckReportable(ctx context.Context, id, _ uuid.UUID) error {
	_, err := takeListing(t.Listings.selectListings(ctx).Where("state = 'published'"), id)
	return err
}

// ApplyDecision publishes or rejects a pending listing, and keeps or removes a published one.
func (t ModerationTarget) ApplyDecision(ctx context.Context, id uuid.UUID, decision api.ModerationDecisionType, reason string) error {
	listing, err := takeListing(t.Listings.selectListings(ctx).Clauses(rowLock), id)
	if err != nil {
		return err
	}
	isPending, isPublished := listing.State == api.HousingStatePending, listing.State == api.HousingStatePublished
	switch {
	case isPending && decision == api.ModerationDecisionTypePublish:
		listing.State = api.HousingStatePublished
		if listing.PublishedAt == nil {
			listing.PublishedAt = new(t.Listings.Now())
		}
	case isPending && decision == api.ModerationDecisionTypeReject, isPublished && decision == api.ModerationDecisionTypeRemove:
		listing.State, listing.RejectionReason = api.HousingStateRejected, reason
	case isPublished && decision == api.ModerationDecisionTypeRestore:
		return nil
	default:
		return moderation.ErrDecisionNotApplicable
	}
	return t.Listings.saveListing(ctx, &listing)
}

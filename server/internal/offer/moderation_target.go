package offer

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/moderation"
	"jalon.app/server/internal/pagination"
	"jalon.app/server/internal/problem"
)

// ModerationTarget lets editors publish, reject and remove offers.
type ModerationTarget struct {
	Offers *Service
}

// LoadItems implements moderation.Target.
func (t ModerationTarget) LoadItems(ctx context.Context, ids []uuid.UUID) ([]moderation.Item, error) {
	var offers []Offer
	if err := t.Offers.queryOffers(ctx).Find(&offers, "id IN ?", ids).Error; err != nil {
		return nil, fmt.Errorf("load offers %v: %w", ids, err)
	}
	return pagination.MapItems(offers, func(current Offer) moderation.Item {
		facts := []string{current.CompanyName, current.City, current.Profession, current.Pay, current.Duration}
		return moderation.Item{
			ID: current.ID, AuthorID: &current.RecruiterID, Title: current.Title, Body: current.Description, CreatedAt: current.CreatedAt,
			Context: strings.Join(slices.DeleteFunc(facts, func(fact string) bool { return fact == "" }), " · "),
		}
	}), nil
}

// CheckReportable implements moderation.Target.
func (t ModerationTarget) CheckReportable(ctx context.Context, id, _ uuid.UUID) error {
	var reported Offer
	if err := t.Offers.queryOffers(ctx).Take(&reported, "id = ?", id).Error; err != nil {
		return fmt.Errorf("load offer %s: %w", id, err)
	}
	if !reported.isPublic() {
		return problem.ErrNotFound
	}
	return nil
}

// ApplyDecision implements moderation.Target.
func (t ModerationTarget) ApplyDecision(ctx context.Context, id uuid.UUID, decision api.ModerationDecisionType, reason string) error {
	stored, err := t.Offers.lockOffer(ctx, "id = ?", id)
	if err != nil {
		return err
	}
	isPending := stored.State == api.OfferStatePending
	switch {
	case decision == api.ModerationDecisionTypePublish && isPending:
		return t.Offers.Publish(ctx, stored)
	case decision == api.ModerationDecisionTypeRestore && stored.isPublic():
		return nil
	case decision == api.ModerationDecisionTypeReject && isPending, decision == api.ModerationDecisionTypeRemove && stored.isPublic():
		stored.State, stored.RejectionReason = api.OfferStateRejected, reason
		// A rejected edit can be corrected, so only a removal concerns the applicants.
		if decision == api.ModerationDecisionTypeRemove {
			if err := t.Offers.notifyApplicants(ctx, id); err != nil {
				return err
			}
		}
		return t.Offers.saveOffer(ctx, stored)
	default:
		return moderation.ErrDecisionNotApplicable
	}
}

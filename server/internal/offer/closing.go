package offer

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/notification"
)

const closingBatchSize = 1000

// Close closes an offer of ownerID. Closing it again changes nothing.
func (s *Service) Close(ctx context.Context, ownerID, id uuid.UUID) error {
	if _, err := s.lockOffer(ctx, "id = ? AND recruiter_id = ?", id, ownerID); err != nil {
		return err
	}
	return s.closeOffers(ctx, "id = ? AND state <> 'closed'", id)
}

// CloseExpired closes the offers whose last day has passed.
func (s *Service) CloseExpired(ctx context.Context) error {
	return s.closeOffers(ctx, "state IN ('pending', 'published') AND expires_on < ?", s.getToday())
}

// CloseAllOf closes the offers of a user whose account is closing.
func (s *Service) CloseAllOf(ctx context.Context, userID uuid.UUID) error {
	return s.closeOffers(ctx, "recruiter_id = ? AND state <> 'closed'", userID)
}

// closeOffers closes the offers that match condition, which must exclude closed ones.
func (s *Service) closeOffers(ctx context.Context, condition string, values ...any) error {
	for {
		var closed []Offer
		err := s.DB.Transaction(ctx, func(ctx context.Context) error {
			// A closed offer keeps published_at, and so stays readable, only if an editor approved its current text.
			err := s.DB.With(ctx).Raw(`
				UPDATE offers SET state = 'closed', published_at = CASE WHEN state = 'published' THEN published_at END
				WHERE id IN (SELECT id FROM offers WHERE `+condition+` LIMIT ? FOR UPDATE)
				RETURNING id, recruiter_id`, append(values, closingBatchSize)...).Scan(&closed).Error
			if err != nil {
				return fmt.Errorf("close offers: %w", err)
			}
			return s.announceClosing(ctx, closed)
		})
		if err != nil || len(closed) < closingBatchSize {
			return err
		}
	}
}

// announceClosing tells the owners and the applicants who still wait for an answer.
func (s *Service) announceClosing(ctx context.Context, closed []Offer) error {
	if len(closed) == 0 {
		return nil
	}
	ids := make([]uuid.UUID, len(closed))
	ownerIDs := map[uuid.UUID]bool{}
	for index, current := range closed {
		ids[index], ownerIDs[current.RecruiterID] = current.ID, true
	}
	for ownerID := range ownerIDs {
		s.Events.PublishToUser(ctx, ownerID, "offers")
	}
	if err := s.notifyApplicants(ctx, ids...); err != nil {
		return err
	}
	return s.ModerationQueue.Remove(ctx, api.ModerationTargetTypeOffer, ids...)
}

// notifyApplicants tells the applicants who still wait for an answer that their offer is over, once per application.
func (s *Service) notifyApplicants(ctx context.Context, offerIDs ...uuid.UUID) error {
	var notifications []notification.Notification
	err := s.DB.With(ctx).Raw(`
		SELECT user_id, ?::text AS kind, 'application' AS target_type, applications.id AS target_id, title
		FROM applications JOIN offers ON offers.id = offer_id JOIN users ON users.id = user_id
		WHERE offer_id IN ? AND status NOT IN ('rejected', 'withdrawn') AND deletion_requested_at IS NULL
			AND NOT EXISTS (SELECT FROM notifications WHERE target_id = applications.id AND kind = ?)`,
		notification.KindOfferClosed, offerIDs, notification.KindOfferClosed).Scan(&notifications).Error
	if err != nil {
		return fmt.Errorf("list applicants of %d offers: %w", len(offerIDs), err)
	}
	for _, created := range notifications {
		s.Events.PublishToUser(ctx, created.UserID, "applications", "offers/detail")
	}
	return s.Notifications.Notify(ctx, notifications...)
}

package offer

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"jalon.app/server/internal/notification"
	"jalon.app/server/internal/pagination"
)

// AlertJobName names the job that runs SendAlerts.
const AlertJobName = "offers:send-alerts"

// maxAlertsPerRun keeps a large import from flooding the owner of a saved search.
const maxAlertsPerRun = 3

type pendingOfferAlert struct {
	OfferID uuid.UUID
}

func (s *Service) queueAlerts(ctx context.Context, published []Offer) error {
	if len(published) == 0 {
		return nil
	}
	alerts := pagination.MapItems(published, func(current Offer) pendingOfferAlert { return pendingOfferAlert{OfferID: current.ID} })
	if err := s.DB.With(ctx).Create(alerts).Error; err != nil {
		return fmt.Errorf("queue alerts for %d offers: %w", len(alerts), err)
	}
	s.Queue.Trigger(ctx, AlertJobName)
	return nil
}

// SendAlerts notifies each user once of a new offer that matches any of their saved searches.
func (s *Service) SendAlerts(ctx context.Context) error {
	return s.DB.Transaction(ctx, func(ctx context.Context) error {
		var notifications []notification.Notification
		err := s.DB.With(ctx).Raw(`
			WITH claimed AS (DELETE FROM pending_offer_alerts RETURNING offer_id),
			matches AS (
				SELECT user_id, offers.id, title,
					row_number() OVER (PARTITION BY saved_searches.id ORDER BY published_at DESC, offers.id DESC) AS rank
				FROM claimed
				JOIN offers ON offers.id = offer_id AND `+isListed+`
				JOIN saved_searches ON has_alerts AND search_vector @@ search_query
					AND saved_searches.created_at <= published_at AND user_id <> recruiter_id
				JOIN users ON users.id = user_id AND deletion_requested_at IS NULL
			)
			SELECT DISTINCT user_id, ?::text AS kind, 'offer' AS target_type, id AS target_id, title FROM matches WHERE rank <= ?`,
			s.getToday(), notification.KindSavedSearchMatch, maxAlertsPerRun).Scan(&notifications).Error
		if err != nil {
			return fmt.Errorf("match new offers against saved searches: %w", err)
		}
		return s.Notifications.Notify(ctx, notifications...)
	})
}

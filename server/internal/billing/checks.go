package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"jalon.app/server/internal/api"
)

// CheckJobName names the job that runs CheckDueSubscriptions.
const CheckJobName = "billing:check-subscriptions"

const (
	checkBatchSize = 50
	// notificationRetention exceeds the week over which Apple retries a notification.
	notificationRetention = 30 * 24 * time.Hour
)

// CheckDueSubscriptions asks Google again about each subscription that is due, and acknowledges new purchases.
func (s *Service) CheckDueSubscriptions(ctx context.Context) error {
	if s.Stores.Google == nil {
		return nil
	}
	startedAt := s.Now()
	for {
		// Postponing the check claims the row, and schedules the retry if the check fails.
		var purchaseTokens []string
		err := s.DB.With(ctx).Raw(`
			WITH due AS MATERIALIZED (
				SELECT store, external_id FROM subscriptions WHERE next_check_at <= ? AND store = 'google'
				ORDER BY next_check_at LIMIT ? FOR UPDATE SKIP LOCKED)
			UPDATE subscriptions SET next_check_at = ? FROM due
			WHERE (subscriptions.store, subscriptions.external_id) = (due.store, due.external_id)
			RETURNING due.external_id`, startedAt, checkBatchSize, s.Now().Add(retryInterval)).Scan(&purchaseTokens).Error
		if err != nil {
			return fmt.Errorf("claim due subscriptions: %w", err)
		}
		for _, purchaseToken := range purchaseTokens {
			err = errors.Join(err, s.checkGoogleSubscription(ctx, purchaseToken))
		}
		if err != nil || len(purchaseTokens) < checkBatchSize {
			return err
		}
	}
}

func (s *Service) checkGoogleSubscription(ctx context.Context, purchaseToken string) error {
	purchase, err := s.Stores.Google.VerifyReceipt(ctx, purchaseToken)
	if errors.Is(err, ErrReceiptRejected) {
		// Google forgets a token some weeks after its expiry.
		return s.DB.With(ctx).Model(&subscription{Store: api.BillingStoreGoogle, ExternalID: purchaseToken}).
			Where("expires_at IS NULL OR expires_at <= ?", s.Now()).Update("next_check_at", nil).Error
	}
	if err != nil {
		return err
	}
	if purchase.NeedsAcknowledgement {
		purchase.NextCheckAt = new(s.Now().Add(retryInterval))
	}
	if err := s.recordPurchase(ctx, purchase, nil); err != nil || !purchase.NeedsAcknowledgement {
		return err
	}
	return s.acknowledgeIfDelivered(ctx, purchaseToken)
}

// acknowledgeIfDelivered leaves a purchase without an account unacknowledged, so that Google refunds it.
func (s *Service) acknowledgeIfDelivered(ctx context.Context, purchaseToken string) error {
	stored := subscription{Store: api.BillingStoreGoogle, ExternalID: purchaseToken}
	if err := s.DB.With(ctx).Take(&stored).Error; err != nil {
		return fmt.Errorf("load subscription to acknowledge: %w", err)
	}
	if stored.UserID == nil {
		return nil
	}
	return s.Stores.Google.acknowledgePurchase(ctx, purchaseToken)
}

// DeleteExpiredNotifications forgets the notifications that Apple no longer retries.
func (s *Service) DeleteExpiredNotifications(ctx context.Context) error {
	return s.DB.With(ctx).Exec("DELETE FROM apple_notifications WHERE created_at < ?", s.Now().Add(-notificationRetention)).Error
}

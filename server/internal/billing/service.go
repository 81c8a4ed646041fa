package billing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
	"jalon.app/server/internal/database"
	"jalon.app/server/internal/jobs"
	"jalon.app/server/internal/realtime"
)

// Service records verified purchases. It is the only writer of users.premium_until.
type Service struct {
	DB     *database.DB
	Now    calendar.Clock
	Stores Stores
	Events *realtime.Hub
	Queue  *jobs.Queue
}

// recordPurchase stores purchase unless a newer state is known, and updates Premium for the accounts
// concerned. claimantID is the account that sent the receipt, or nil when the store sent it.
func (s *Service) recordPurchase(ctx context.Context, purchase Purchase, claimantID *uuid.UUID) error {
	return s.DB.Transaction(ctx, func(ctx context.Context) error {
		stored, err := s.lockSubscription(ctx, purchase.Store, purchase.ExternalID)
		if err != nil {
			return err
		}
		previousOwnerID := stored.UserID
		candidateIDs := []*uuid.UUID{previousOwnerID, &purchase.AccountID, claimantID}
		if !stored.isNewerThan(purchase) {
			stored.applyPurchase(purchase)
			// Apple keeps originalTransactionId when its customer subscribes again from another account.
			candidateIDs = []*uuid.UUID{&purchase.AccountID, previousOwnerID, claimantID}
		}
		replacedOwnerID, err := s.markReplaced(ctx, purchase)
		if err != nil {
			return err
		}
		if stored.UserID, err = s.findFirstOpenAccount(ctx, append(candidateIDs, replacedOwnerID)); err != nil {
			return err
		}
		if claimantID != nil && !stored.isOwnedBy(*claimantID) {
			return errReceiptInUse
		}
		if err := s.saveSubscription(ctx, stored); err != nil {
			return err
		}
		return s.updatePremium(ctx, stored.UserID, previousOwnerID, replacedOwnerID)
	})
}

// lockSubscription returns the stored subscription, or an empty one with the given key.
func (s *Service) lockSubscription(ctx context.Context, store api.BillingStore, externalID string) (*subscription, error) {
	if err := s.DB.Lock(ctx, "subscription:"+externalID); err != nil {
		return nil, err
	}
	stored := &subscription{Store: store, ExternalID: externalID}
	if err := s.DB.With(ctx).Limit(1).Find(stored).Error; err != nil {
		return nil, fmt.Errorf("load %s subscription: %w", store, err)
	}
	return stored, nil
}

func (s *Service) saveSubscription(ctx context.Context, stored *subscription) error {
	if err := s.DB.With(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(stored).Error; err != nil {
		return fmt.Errorf("save %s subscription: %w", stored.Store, err)
	}
	return nil
}

// markReplaced revokes the subscription that purchase supersedes, and returns its owner.
func (s *Service) markReplaced(ctx context.Context, purchase Purchase) (*uuid.UUID, error) {
	if purchase.ReplacedID == "" {
		return nil, nil
	}
	replaced, err := s.lockSubscription(ctx, purchase.Store, purchase.ReplacedID)
	if err != nil {
		return nil, err
	}
	replaced.IsReplaced = true
	replaced.NextCheckAt = nil
	return replaced.UserID, s.saveSubscription(ctx, replaced)
}

// findFirstOpenAccount returns the first of candidateIDs that exists and is not closed, or nil.
func (s *Service) findFirstOpenAccount(ctx context.Context, candidateIDs []*uuid.UUID) (*uuid.UUID, error) {
	userIDs := listDistinctIDs(candidateIDs)
	var openIDs []uuid.UUID
	err := s.DB.With(ctx).Model(&account.User{}).Where("id IN ? AND deletion_requested_at IS NULL", userIDs).Pluck("id", &openIDs).Error
	if err != nil {
		return nil, fmt.Errorf("load accounts %v: %w", userIDs, err)
	}
	for _, userID := range userIDs {
		if slices.Contains(openIDs, userID) {
			return &userID, nil
		}
	}
	return nil, nil
}

// updatePremium derives premium_until from each user's subscriptions.
func (s *Service) updatePremium(ctx context.Context, userIDs ...*uuid.UUID) error {
	for _, userID := range listDistinctIDs(userIDs) {
		if err := s.DB.Lock(ctx, "premium:"+userID.String()); err != nil {
			return err
		}
		update := s.DB.With(ctx).Exec(`
			UPDATE users SET premium_until = entitlement.until
			FROM (SELECT max(greatest(expires_at, grace_expires_at)) AS until FROM subscriptions
			      WHERE user_id = ? AND expires_at IS NOT NULL AND NOT is_replaced) entitlement
			WHERE id = ? AND premium_until IS DISTINCT FROM entitlement.until`, userID, userID)
		if update.Error != nil {
			return fmt.Errorf("update premium_until of user %s: %w", userID, update.Error)
		}
		if update.RowsAffected > 0 {
			s.Events.PublishToUser(ctx, userID, "me")
		}
	}
	return nil
}

func listDistinctIDs(optionalIDs []*uuid.UUID) []uuid.UUID {
	var ids []uuid.UUID
	for _, id := range optionalIDs {
		if id != nil && !slices.Contains(ids, *id) {
			ids = append(ids, *id)
		}
	}
	return ids
}

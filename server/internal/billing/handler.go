package billing

import (
	"context"
	"crypto/subtle"
	"encoding/json"
	"fmt"

	"jalon.app/server/internal/account"
	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

// VerifyReceipt grants the caller what the store says the receipt is worth.
func (s *Service) VerifyReceipt(ctx context.Context, request api.VerifyReceiptRequestObject) (api.VerifyReceiptResponseObject, error) {
	verifier, err := s.Stores.getVerifier(request.Body.Store)
	if err != nil {
		return nil, err
	}
	purchase, err := verifier.VerifyReceipt(ctx, request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	user := account.GetCaller(ctx)
	if err := s.recordPurchase(ctx, purchase, &user.ID); err != nil {
		return nil, err
	}
	if purchase.NeedsAcknowledgement {
		s.Queue.Trigger(ctx, CheckJobName)
	}
	var updated account.User
	if err := s.DB.With(ctx).Take(&updated, "id = ?", user.ID).Error; err != nil {
		return nil, fmt.Errorf("reload user %s: %w", user.ID, err)
	}
	return api.VerifyReceipt200JSONResponse(updated.ToAPI(s.Now())), nil
}

// ReceiveAppleNotification follows a renewal, an expiry, a grace period or a refund, once per notification.
func (s *Service) ReceiveAppleNotification(ctx context.Context, request api.ReceiveAppleNotificationRequestObject) (api.ReceiveAppleNotificationResponseObject, error) {
	if s.Stores.Apple == nil {
		return nil, errStoreNotConfigured
	}
	notification, err := s.Stores.Apple.VerifyNotification(request.Body.SignedPayload)
	if err != nil || notification.Purchase == nil {
		return api.ReceiveAppleNotification200Response{}, err
	}
	return api.ReceiveAppleNotification200Response{}, s.DB.Transaction(ctx, func(ctx context.Context) error {
		insertion := s.DB.With(ctx).Exec("INSERT INTO apple_notifications VALUES (?, ?) ON CONFLICT DO NOTHING", notification.ID, s.Now())
		if insertion.Error != nil || insertion.RowsAffected == 0 {
			return insertion.Error
		}
		return s.recordPurchase(ctx, *notification.Purchase, nil)
	})
}

// ReceiveGoogleNotification reads only the purchase token of a notification, and asks Google for its state.
func (s *Service) ReceiveGoogleNotification(ctx context.Context, request api.ReceiveGoogleNotificationRequestObject) (api.ReceiveGoogleNotificationResponseObject, error) {
	google := s.Stores.Google
	if google == nil || google.NotificationToken == "" {
		return nil, errStoreNotConfigured
	}
	if subtle.ConstantTimeCompare([]byte(request.Params.Token), []byte(google.NotificationToken)) != 1 {
		return nil, problem.ErrForbidden
	}
	var notification struct {
		SubscriptionNotification   *struct{ PurchaseToken string }
		VoidedPurchaseNotification *struct{ PurchaseToken string }
	}
	if err := json.Unmarshal(request.Body.Message.Data, &notification); err != nil {
		return nil, problem.NewFieldError("message.data", "format", "message.data is not a JSON developer notification")
	}
	subject := notification.SubscriptionNotification
	if subject == nil {
		subject = notification.VoidedPurchaseNotification
	}
	if subject == nil || subject.PurchaseToken == "" {
		return api.ReceiveGoogleNotification200Response{}, nil
	}
	return api.ReceiveGoogleNotification200Response{}, s.checkGoogleSubscription(ctx, subject.PurchaseToken)
}

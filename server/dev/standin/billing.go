package standin

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/billing"
)

// FakeAppStore verifies the receipts of the app's fake store: "success/<account ID>/<RFC 3339 purchase time>".
// The subscription lasts one month and does not renew.
type FakeAppStore struct{}

// VerifyReceipt rejects any other receipt.
func (FakeAppStore) VerifyReceipt(_ context.Context, receipt string) (billing.Purchase, error) {
	fields := strings.Split(receipt, "/")
	if len(fields) != 3 || fields[0] != "success" {
		return billing.Purchase{}, billing.ErrReceiptRejected
	}
	accountID, idErr := uuid.Parse(fields[1])
	purchasedAt, timeErr := time.Parse(time.RFC3339, fields[2])
	if idErr != nil || timeErr != nil {
		return billing.Purchase{}, billing.ErrReceiptRejected
	}
	return billing.Purchase{
		Store: api.BillingStoreApple, ExternalID: accountID.String(), AccountID: accountID, Environment: "Fake",
		PeriodStartedAt: purchasedAt, SignedAt: purchasedAt, ExpiresAt: new(purchasedAt.AddDate(0, 1, 0)),
	}, nil
}

// VerifyNotification rejects every notification: the fake store sends none.
func (FakeAppStore) VerifyNotification(string) (billing.AppleNotification, error) {
	return billing.AppleNotification{}, billing.ErrReceiptRejected
}

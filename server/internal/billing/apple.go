package billing

import (
	"context"
	"crypto/x509"
	"time"

	"jalon.app/server/internal/api"
)

const (
	environmentProduction = "Production"
	// environmentSandbox is accepted in production too, because App Review buys in the sandbox.
	environmentSandbox = "Sandbox"
)

// AppStore verifies what Apple signs, without a network call.
type AppStore struct {
	Root     *x509.Certificate
	BundleID string
	StoreID  int64
}

// AppleNotification is a verified notification. Purchase is nil if it concerns no Premium subscription.
type AppleNotification struct {
	ID       string
	Purchase *Purchase
}

// Apple's dates are Unix milliseconds.
type appleTransaction struct {
	appleClaims
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	ProductID             string `json:"productId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	AppAccountToken       string `json:"appAccountToken"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

type appleRenewalInfo struct {
	appleClaims
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

type appleNotificationPayload struct {
	appleClaims
	NotificationUUID string `json:"notificationUUID"`
	Data             struct {
		AppAppleID            int64  `json:"appAppleId"`
		BundleID              string `json:"bundleId"`
		Environment           string `json:"environment"`
		SignedTransactionInfo string `json:"signedTransactionInfo"`
		SignedRenewalInfo     string `json:"signedRenewalInfo"`
	} `json:"data"`
}

// VerifyReceipt verifies a StoreKit 2 signed transaction.
func (a *AppStore) VerifyReceipt(_ context.Context, receipt string) (Purchase, error) {
	transaction, err := a.decodeTransaction(receipt)
	if err != nil {
		return Purchase{}, err
	}
	if transaction.ProductID != ProductID {
		return Purchase{}, newRejection("productId is %q; expected %q", transaction.ProductID, ProductID)
	}
	return transaction.toPurchase(), nil
}

// VerifyNotification verifies a version 2 notification and the payloads nested in it.
func (a *AppStore) VerifyNotification(signedPayload string) (AppleNotification, error) {
	var payload appleNotificationPayload
	if err := a.decodeSigned(signedPayload, &payload); err != nil {
		return AppleNotification{}, err
	}
	notification := AppleNotification{ID: payload.NotificationUUID}
	data := payload.Data
	if data.SignedTransactionInfo == "" {
		return notification, nil
	}
	if err := a.checkApp(data.BundleID, data.Environment); err != nil {
		return AppleNotification{}, err
	}
	if data.Environment == environmentProduction && data.AppAppleID != a.StoreID {
		return AppleNotification{}, newRejection("appAppleId is %d; expected %d", data.AppAppleID, a.StoreID)
	}
	transaction, err := a.decodeTransaction(data.SignedTransactionInfo)
	if err != nil || transaction.ProductID != ProductID {
		return notification, err
	}
	purchase := transaction.toPurchase()
	if data.SignedRenewalInfo != "" {
		var renewal appleRenewalInfo
		if err := a.decodeSigned(data.SignedRenewalInfo, &renewal); err != nil {
			return AppleNotification{}, err
		}
		purchase.HasRenewalInfo = true
		purchase.GraceExpiresAt = parseAppleDate(renewal.GracePeriodExpiresDate)
	}
	notification.Purchase = &purchase
	return notification, nil
}

func (a *AppStore) decodeTransaction(signed string) (appleTransaction, error) {
	var transaction appleTransaction
	if err := a.decodeSigned(signed, &transaction); err != nil {
		return transaction, err
	}
	if transaction.OriginalTransactionID == "" {
		return transaction, newRejection("originalTransactionId is missing")
	}
	return transaction, a.checkApp(transaction.BundleID, transaction.Environment)
}

func (a *AppStore) checkApp(bundleID, environment string) error {
	if bundleID != a.BundleID {
		return newRejection("bundleId is %q; expected %q", bundleID, a.BundleID)
	}
	if environment != environmentProduction && environment != environmentSandbox {
		return newRejection("environment is %q; expected %s or %s", environment, environmentProduction, environmentSandbox)
	}
	return nil
}

func (t appleTransaction) toPurchase() Purchase {
	purchase := Purchase{
		Store:           api.BillingStoreApple,
		ExternalID:      t.OriginalTransactionID,
		AccountID:       parseAccountID(t.AppAccountToken),
		Environment:     t.Environment,
		PeriodStartedAt: time.UnixMilli(t.PurchaseDate).UTC(),
		SignedAt:        t.getSignedAt(),
	}
	if t.RevocationDate == 0 {
		purchase.ExpiresAt = parseAppleDate(t.ExpiresDate)
	}
	return purchase
}

func parseAppleDate(milliseconds int64) *time.Time {
	if milliseconds == 0 {
		return nil
	}
	return new(time.UnixMilli(milliseconds).UTC())
}

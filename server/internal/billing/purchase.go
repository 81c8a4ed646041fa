// Package billing verifies store receipts and keeps each user's premiumUntil equal to what the stores say.
package billing

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/problem"
)

// ProductID is the subscription's identifier in both stores.
const ProductID = "app.jalon.premium.monthly"

// ErrReceiptRejected refuses a receipt that the store did not issue for this app and product.
var ErrReceiptRejected = problem.New(http.StatusUnprocessableEntity, "receiptRejected", "the receipt does not verify")

var (
	errReceiptInUse       = problem.New(http.StatusConflict, "receiptInUse", "the subscription belongs to another account")
	errStoreNotConfigured = problem.New(http.StatusServiceUnavailable, "storeNotConfigured", "the server has no settings for this store")
	errStoreUnavailable   = problem.New(http.StatusServiceUnavailable, "storeUnavailable", "the store did not answer")
)

// Purchase is the verified state of one store subscription.
type Purchase struct {
	Store      api.BillingStore
	ExternalID string
	// AccountID is the account that started the purchase, or uuid.Nil.
	AccountID   uuid.UUID
	Environment string
	// PeriodStartedAt, then SignedAt, order the states of one subscription.
	PeriodStartedAt time.Time
	SignedAt        time.Time
	// ExpiresAt is nil when the store grants nothing.
	ExpiresAt *time.Time
	// HasRenewalInfo is false when the source says nothing about GraceExpiresAt.
	HasRenewalInfo bool
	GraceExpiresAt *time.Time
	// ReplacedID is the ExternalID of the subscription that this one supersedes, or "".
	ReplacedID           string
	NeedsAcknowledgement bool
	NextCheckAt          *time.Time
}

// Verifier turns one store's receipt into a Purchase, or returns ErrReceiptRejected.
type Verifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// AppleVerifier also verifies App Store Server Notifications.
type AppleVerifier interface {
	Verifier
	VerifyNotification(signedPayload string) (AppleNotification, error)
}

// Stores holds the stores' clients. A nil field is a store that is not configured.
type Stores struct {
	Apple  AppleVerifier
	Google *GooglePlay
}

func (s Stores) getVerifier(store api.BillingStore) (Verifier, error) {
	switch {
	case store == api.BillingStoreApple && s.Apple != nil:
		return s.Apple, nil
	case store == api.BillingStoreGoogle && s.Google != nil:
		return s.Google, nil
	default:
		return nil, errStoreNotConfigured
	}
}

func newRejection(format string, arguments ...any) error {
	return problem.New(ErrReceiptRejected.Status, ErrReceiptRejected.Code, fmt.Sprintf(format, arguments...))
}

// parseAccountID returns uuid.Nil for a purchase made outside the app, which names no account.
func parseAccountID(accountToken string) uuid.UUID {
	accountID, err := uuid.Parse(accountToken)
	if err != nil {
		return uuid.Nil
	}
	return accountID
}

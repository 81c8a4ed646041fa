package billing

import (
	"context"
	"net/http"
	"net/url"
	"slices"
	"time"

	"jalon.app/server/internal/api"
	"jalon.app/server/internal/calendar"
)

const (
	checkInterval = 24 * time.Hour
	retryInterval = 5 * time.Minute
)

var (
	// A cancelled subscription only stops renewing: it runs until its expiryTime.
	entitledStates = []string{"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"}
	finalStates    = []string{"SUBSCRIPTION_STATE_EXPIRED", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}
)

// GooglePlay reads subscriptions from the Google Play Developer API.
type GooglePlay struct {
	Client      *http.Client
	BaseURL     string
	PackageName string
	// NotificationToken authenticates Pub/Sub pushes. With "", they are refused.
	NotificationToken string
	Now               calendar.Clock
}

type googleLineItem struct {
	ProductID  string     `json:"productId"`
	ExpiryTime *time.Time `json:"expiryTime"`
}

type googleSubscription struct {
	SubscriptionState          string           `json:"subscriptionState"`
	AcknowledgementState       string           `json:"acknowledgementState"`
	LinkedPurchaseToken        string           `json:"linkedPurchaseToken"`
	TestPurchase               *struct{}        `json:"testPurchase"`
	LineItems                  []googleLineItem `json:"lineItems"`
	ExternalAccountIdentifiers struct {
		ObfuscatedExternalAccountID string `json:"obfuscatedExternalAccountId"`
	} `json:"externalAccountIdentifiers"`
}

// VerifyReceipt asks Google for the current state of a purchase token.
func (g *GooglePlay) VerifyReceipt(ctx context.Context, purchaseToken string) (Purchase, error) {
	// Stamped before the request, so that a slow answer cannot replace a later one.
	purchase := Purchase{Store: api.BillingStoreGoogle, ExternalID: purchaseToken, Environment: environmentProduction, SignedAt: g.Now()}
	var state googleSubscription
	if err := g.sendRequest(ctx, http.MethodGet, "subscriptionsv2/tokens/"+url.PathEscape(purchaseToken), &state); err != nil {
		return Purchase{}, err
	}
	itemIndex := slices.IndexFunc(state.LineItems, func(item googleLineItem) bool { return item.ProductID == ProductID })
	if itemIndex < 0 {
		return Purchase{}, newRejection("no line item has productId %q", ProductID)
	}
	purchase.AccountID = parseAccountID(state.ExternalAccountIdentifiers.ObfuscatedExternalAccountID)
	if state.TestPurchase != nil {
		purchase.Environment = environmentSandbox
	}
	if slices.Contains(entitledStates, state.SubscriptionState) {
		purchase.ExpiresAt = state.LineItems[itemIndex].ExpiryTime
		purchase.ReplacedID = state.LinkedPurchaseToken
		purchase.NeedsAcknowledgement = state.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING"
	}
	if !slices.Contains(finalStates, state.SubscriptionState) {
		purchase.NextCheckAt = new(getNextCheckTime(purchase))
	}
	return purchase, nil
}

func getNextCheckTime(purchase Purchase) time.Time {
	now := purchase.SignedAt
	switch {
	case purchase.NeedsAcknowledgement:
		return now
	case purchase.ExpiresAt == nil:
		return now.Add(checkInterval)
	default:
		return now.Add(min(max(purchase.ExpiresAt.Sub(now), retryInterval), checkInterval))
	}
}

// acknowledgePurchase tells Google that the purchase was delivered; otherwise it is refunded after three days.
func (g *GooglePlay) acknowledgePurchase(ctx context.Context, purchaseToken string) error {
	return g.sendRequest(ctx, http.MethodPost, "subscriptions/"+ProductID+"/tokens/"+url.PathEscape(purchaseToken)+":acknowledge", nil)
}
